from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import aliased

from spoorline.friends.access import UserId
from spoorline.tracks.models import Track


def build_is_hidden(viewer_id: UserId) -> ColumnElement[bool]:
    """True if `Track` is hidden, or if the viewer owns a hidden track of the same trail."""
    own_track = aliased(Track)
    # A scalar subquery is one index lookup per row; PostgreSQL may run EXISTS as a scan of
    # all the viewer's tracks.
    hidden_copy_id = (
        select(own_track.id)
        .where(own_track.owner_id == viewer_id, own_track.root_id == Track.root_id)
        .where(own_track.hidden)
        .limit(1)
        .scalar_subquery()
    )
    return Track.hidden | hidden_copy_id.is_not(None)
