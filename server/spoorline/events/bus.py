"""Events say only that something changed. The app then pulls or queries."""

import asyncio
from abc import ABC, abstractmethod
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

# "session" stays in the server: it makes the user's sockets check their tokens again.
EventType = Literal["sync", "friends", "feed", "session"]


class Subscription:
    """Holds each pending type once, so a slow socket accumulates no backlog."""

    def __init__(self) -> None:
        self._pending_types: set[EventType] = set()
        self._has_pending = asyncio.Event()

    def add_events(self, event_types: Collection[EventType]) -> None:
        self._pending_types.update(event_types)
        self._has_pending.set()

    async def wait_for_events(self) -> set[EventType]:
        await self._has_pending.wait()
        self._has_pending.clear()
        event_types, self._pending_types = self._pending_types, set()
        return event_types


class EventBus(ABC):
    """Tracks this process's subscriptions. A subclass carries events between processes."""

    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @abstractmethod
    async def publish(
        self,
        session: AsyncSession,
        *,
        user_ids: Collection[UUID],
        event_types: Collection[EventType],
    ) -> None:
        """Sends each type to each user when the transaction of `session` commits."""

    @abstractmethod
    async def listen(self) -> None:
        """Delivers published events until it is cancelled."""

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.setdefault(user_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    def _deliver(self, user_id: UUID, event_types: Collection[EventType]) -> None:
        for subscription in self._subscriptions.get(user_id, ()):
            subscription.add_events(event_types)
