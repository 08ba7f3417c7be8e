from uuid import UUID

from spoorline.geometry import Outline
from spoorline.schemas import EpochMs, Schema
from spoorline.tracks.schemas import TrackRecord, TrackType
from spoorline.walks.schemas import Outcome, WalkRecord


class Post(Schema):
    """Both outlines are null when `isHidden` is true."""

    id: UUID
    walk_id: UUID
    author_id: UUID
    author_name: str
    dog_name: str
    dog_photo_url: str | None
    created_at: EpochMs
    walk_start: EpochMs
    track_name: str
    track_origin_id: UUID
    type: TrackType
    outcome: Outcome
    held_pct: float
    age_h: float
    distance_m: float
    put_back_count: int
    is_hidden: bool
    track_outline: Outline | None
    walk_outline: Outline | None


class FeedPage(Schema):
    posts: list[Post]
    next_cursor: str | None


class PostResult(Schema):
    post: Post
    track: TrackRecord
    walk: WalkRecord
