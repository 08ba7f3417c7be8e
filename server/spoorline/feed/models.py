from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from spoorline.database import Model, UserReference, UuidKey


class FeedPost(Model):
    """Exists while its walk is closed and shared. Its summary is read from the walk."""

    __tablename__ = "feed_posts"
    # With `walk_id` the index holds every column, so that a page is an index-only scan.
    __table_args__ = (Index(None, "author_id", "created_at", "id", "walk_id"),)

    id: Mapped[UuidKey]
    walk_id: Mapped[UUID] = mapped_column(ForeignKey("walks.id", ondelete="CASCADE"), unique=True)
    author_id: Mapped[UserReference]
    created_at: Mapped[int]
