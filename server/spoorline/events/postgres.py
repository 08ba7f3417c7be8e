import asyncio
import logging
from collections.abc import Collection
from typing import get_args
from uuid import UUID

import asyncpg
import orjson
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.database import connect_database
from spoorline.events.bus import EventBus, EventType
from spoorline.settings import DatabaseSettings

CHANNEL = "spoorline_events"
PING_INTERVAL_S = 2
PING_TIMEOUT_S = 5
RECONNECT_DELAY_S = 1

# One notification per user keeps each payload far below PostgreSQL's 8,000 bytes.
NOTIFY_STATEMENT = text(
    f"SELECT pg_notify('{CHANNEL}', payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)

logger = logging.getLogger(__name__)


class PostgresEventBus(EventBus):
    """Carries events between server processes with LISTEN and NOTIFY."""

    def __init__(self, settings: DatabaseSettings) -> None:
        super().__init__()
        self._settings = settings

    async def publish(
        self,
        session: AsyncSession,
        *,
        user_ids: Collection[UUID],
        event_types: Collection[EventType],
    ) -> None:
        payloads = [orjson.dumps([str(user_id), *event_types]).decode() for user_id in user_ids]
        await session.execute(NOTIFY_STATEMENT, {"payloads": payloads})

    async def listen(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except (
                OSError,
                asyncpg.PostgresError,
                asyncpg.InterfaceError,
                asyncpg.InternalClientError,
            ) as error:
                logger.warning("LISTEN connection failed: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def _listen_until_disconnected(self) -> None:
        connection = await connect_database(self._settings)
        try:
            await connection.add_listener(CHANNEL, self._handle_notification)
            # Notifications that were sent while there was no listener are lost.
            for user_id in self._subscriptions:
                self._deliver(user_id, get_args(EventType))
            while True:
                await asyncio.sleep(PING_INTERVAL_S)
                await connection.execute("SELECT 1", timeout=PING_TIMEOUT_S)
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _pid: int, _channel: str, payload: object
    ) -> None:
        user_id, *event_types = orjson.loads(str(payload))
        self._deliver(UUID(user_id), event_types)
