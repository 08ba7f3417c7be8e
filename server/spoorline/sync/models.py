from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from spoorline.database import Model, UserReference, UuidKey
from spoorline.sync.entities import Entity


class SyncEntry(Model):
    """One row per synced id: its owner, its latest revision and, once deleted, its tombstone."""

    __tablename__ = "sync_entries"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    id: Mapped[UuidKey]
    owner_id: Mapped[UserReference]
    entity: Mapped[Entity] = mapped_column(Text)
    revision: Mapped[int] = mapped_column(default=0)
    is_deleted: Mapped[bool] = mapped_column(default=False)
    # The size of the record's JSON, so that a pull plans its page without reading any path.
    size_bytes: Mapped[int] = mapped_column(default=0)


class AppliedChange(Model):
    __tablename__ = "applied_changes"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    id: Mapped[UuidKey]
