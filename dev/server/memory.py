"""The database and the event bus of the in-memory stand-in."""

import asyncio
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import AsyncAdaptedQueuePool, Connection, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from spoorline.events.bus import EventBus, EventType
from spoorline.models import Model


async def create_memory_engine() -> AsyncEngine:
    # Requests queue for the one connection. With StaticPool they would share it, and one
    # request's rollback would undo another's work.
    engine = create_async_engine(
        "sqlite+aiosqlite://", poolclass=AsyncAdaptedQueuePool, pool_size=1, max_overflow=0
    )

    @event.listens_for(engine.sync_engine, "connect")
    def configure_connection(connection: DBAPIConnection, _record: object) -> None:
        connection.isolation_level = None  # sqlite3's implicit BEGIN breaks savepoints.
        connection.cursor().execute("PRAGMA foreign_keys = ON")

    @event.listens_for(engine.sync_engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql("BEGIN")

    async with engine.begin() as connection:
        await connection.run_sync(Model.metadata.create_all)
    return engine


class InProcessEventBus(EventBus):
    async def publish(
        self,
        session: AsyncSession,
        *,
        user_ids: Collection[UUID],
        event_types: Collection[EventType],
    ) -> None:
        """Delivers at once: a reader queues for the connection until `session` has committed."""
        for user_id in user_ids:
            self._deliver(user_id, event_types)

    async def listen(self) -> None:
        await asyncio.Event().wait()
