"""The only way to change a synced record, for pushes, imports and jobs alike."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.database import build_upsert
from spoorline.dogs.models import Dog
from spoorline.errors import ForbiddenError, UnauthorizedError
from spoorline.events.bus import EventBus, EventType
from spoorline.friends.access import select_visible_user_ids
from spoorline.sync.entities import ENTITY_BY_MODEL, Record, SyncedModel, measure_record_bytes
from spoorline.sync.models import SyncEntry
from spoorline.tracks.models import Track
from spoorline.users.models import User
from spoorline.walks.models import Walk


class SyncWriter:
    def __init__(self, session: AsyncSession, *, user_id: UUID, last_revision: int) -> None:
        self.session = session
        self.user_id = user_id
        self.last_revision = last_revision
        self.friend_event_types: set[EventType] = set()

    async def find_entry(self, model: type[SyncedModel], record_id: UUID) -> SyncEntry | None:
        """Raises `ForbiddenError` if `record_id` belongs to another user or another entity."""
        entry = await self.session.get(SyncEntry, record_id)
        if entry and (entry.owner_id, entry.entity) != (self.user_id, ENTITY_BY_MODEL[model]):
            raise ForbiddenError("This record doesn't belong to your account.")
        return entry

    async def find_referenced_record(self, model: type[Record], record_id: UUID) -> Record | None:
        """Returns None for an unknown or deleted id, and refuses a foreign one."""
        entry = await self.find_entry(model, record_id)
        return await self.session.get(model, record_id) if entry else None

    async def find_record(self, model: type[Record], record_id: UUID) -> Record | None:
        """Returns None for an unknown, deleted or foreign id."""
        try:
            return await self.find_referenced_record(model, record_id)
        except ForbiddenError:
            return None

    async def register_id(self, model: type[SyncedModel], record_id: UUID) -> None:
        """Reserves `record_id` for the user, also against a concurrent claim by another user."""
        await self.session.execute(
            build_upsert(self.session, SyncEntry)
            .values(id=record_id, owner_id=self.user_id, entity=ENTITY_BY_MODEL[model])
            .on_conflict_do_nothing()
        )
        await self.find_entry(model, record_id)

    async def add_record(self, record: Dog | Track | Walk) -> None:
        """Inserts `record`. If its id has a tombstone, this restores it."""
        await self.register_id(type(record), record.id)
        self.session.add(record)
        await self.mark_changed(record)

    async def mark_changed(self, record: SyncedModel) -> None:
        size_bytes = measure_record_bytes(record)
        await self._revise_entry(record.id, is_deleted=False, size_bytes=size_bytes)

    async def delete_record(self, record: Dog | Track | Walk) -> None:
        await self.session.delete(record)
        await self._revise_entry(record.id, is_deleted=True, size_bytes=0)

    async def resend(self, record_id: UUID) -> None:
        """Puts an unchanged record or tombstone in the next pull, to correct a device's copy."""
        await self._revise_entry(record_id)

    def notify_friends(self, *event_types: EventType) -> None:
        """Queues events for the user and their accepted friends."""
        self.friend_event_types.update(event_types)

    async def _revise_entry(self, record_id: UUID, **values: int) -> None:
        self.last_revision += 1
        await self.session.execute(
            update(SyncEntry)
            .where(SyncEntry.id == record_id, SyncEntry.owner_id == self.user_id)
            .values(revision=self.last_revision, **values)
        )


@asynccontextmanager
async def open_writer(
    session: AsyncSession, event_bus: EventBus, *, user_id: UUID
) -> AsyncIterator[SyncWriter]:
    """Locks the user's row until the transaction ends.

    A user's revisions therefore commit in order, and a pull cannot pass over a late commit.
    """
    is_user = User.id == user_id
    first_revision = await session.scalar(
        select(User.last_revision).where(is_user).with_for_update(key_share=True)
    )
    if first_revision is None:  # The account was deleted after the request was authenticated.
        raise UnauthorizedError
    writer = SyncWriter(session, user_id=user_id, last_revision=first_revision)

    yield writer

    if writer.last_revision > first_revision:
        await session.execute(
            update(User).where(is_user).values(last_revision=writer.last_revision)
        )
        await event_bus.publish(session, user_ids=[user_id], event_types=["sync"])
    if writer.friend_event_types:
        user_ids = (await session.scalars(select_visible_user_ids(user_id))).all()
        await event_bus.publish(session, user_ids=user_ids, event_types=writer.friend_event_types)
