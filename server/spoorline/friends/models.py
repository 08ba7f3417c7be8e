from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from spoorline.database import Model, UserReference, UuidKey
from spoorline.friends.schemas import FriendshipState


def build_pair_key(first_id: UUID, second_id: UUID) -> str:
    return ":".join(sorted([first_id.hex, second_id.hex]))


class Friendship(Model):
    __tablename__ = "friendships"

    id: Mapped[UuidKey]
    from_id: Mapped[UserReference] = mapped_column(index=True)
    to_id: Mapped[UserReference] = mapped_column(index=True)
    state: Mapped[FriendshipState] = mapped_column(Text)
    # The same in both directions, so that two users who add each other at once share one row.
    pair_key: Mapped[str] = mapped_column(unique=True)
