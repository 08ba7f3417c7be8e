"""Who may see whose data. Every read of another user's rows starts from these queries."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, CompoundSelect, select, union_all

from spoorline.friends.models import Friendship
from spoorline.users.models import User

UserId = UUID | BindParameter[UUID]


def select_visible_user_ids(viewer_id: UserId) -> CompoundSelect[UUID]:
    """Selects the viewer and their accepted friends."""
    return union_all(
        select(User.id).where(User.id == viewer_id).correlate(None),
        select_other_user_ids(viewer_id, Friendship.state == "accepted").subquery().select(),
    )


def select_other_user_ids(user_id: UserId, *filters: ColumnElement[bool]) -> CompoundSelect[UUID]:
    """Selects the other user of each friendship of `user_id`, in any state unless filtered."""
    return union_all(
        select(Friendship.to_id).where(Friendship.from_id == user_id, *filters),
        select(Friendship.from_id).where(Friendship.to_id == user_id, *filters),
    )
