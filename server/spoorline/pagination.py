"""Keyset pagination, newest first, over `(created_at, id)`."""

from collections.abc import Sequence
from typing import Annotated, NamedTuple, Protocol
from uuid import UUID

from fastapi import Query

from spoorline.schemas import MAX_EPOCH_MS

PAGE_SIZE = 20

CursorQuery = Annotated[
    str | None,
    Query(pattern=r"^[0-9]{1,14}_[0-9a-f]{32}$", description="`nextCursor` of the previous page."),
]


class PageKey(NamedTuple):
    created_at: int
    id: UUID


class KeyedRow(Protocol):
    @property
    def created_at(self) -> int: ...
    @property
    def id(self) -> UUID: ...


def parse_cursor(cursor: str | None) -> PageKey:
    """Returns the exclusive upper bound of the page."""
    if cursor is None:
        return PageKey(MAX_EPOCH_MS + 1, UUID(int=0))
    created_at, row_id = cursor.split("_")
    return PageKey(int(created_at), UUID(row_id))


def get_next_cursor(rows: Sequence[KeyedRow]) -> str | None:
    """`rows` is the result of a query with a limit of `PAGE_SIZE + 1`."""
    if len(rows) <= PAGE_SIZE:
        return None
    last_row = rows[PAGE_SIZE - 1]
    return f"{last_row.created_at}_{last_row.id.hex}"
