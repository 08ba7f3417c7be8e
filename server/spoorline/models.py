"""Imports every model, for Alembic and for `Model.metadata.create_all`."""

from spoorline.auth.models import AuthSession, SignInCode
from spoorline.database import Model
from spoorline.dogs.models import Dog
from spoorline.feed.models import FeedPost
from spoorline.friends.models import Friendship
from spoorline.photos.models import Photo
from spoorline.rate_limits.models import RateCounter
from spoorline.sharing.models import ShareCode
from spoorline.sync.models import AppliedChange, SyncEntry
from spoorline.tracks.models import Marker, Track
from spoorline.users.models import User
from spoorline.walks.models import Walk
from spoorline.weather.models import WeatherJob

__all__ = [
    "AppliedChange",
    "AuthSession",
    "Dog",
    "FeedPost",
    "Friendship",
    "Marker",
    "Model",
    "Photo",
    "RateCounter",
    "ShareCode",
    "SignInCode",
    "SyncEntry",
    "Track",
    "User",
    "Walk",
    "WeatherJob",
]
