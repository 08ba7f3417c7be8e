from collections.abc import Sequence
from itertools import accumulate

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.auth.sessions import Caller
from spoorline.database import begin_snapshot
from spoorline.dogs.models import Dog
from spoorline.sync.entities import ENTITY_BY_MODEL, Record
from spoorline.sync.models import SyncEntry
from spoorline.sync.schemas import PullPage
from spoorline.tracks.models import Track
from spoorline.users.models import User
from spoorline.walks.models import Walk

MAX_PAGE_BYTES = 256 * 1024
MAX_PAGE_RECORDS = 200


async def read_page(session: AsyncSession, *, caller: Caller, since: int) -> PullPage:
    if since == caller.last_revision:
        return await _build_page(session, entries=[], since=since, remaining_count=0)
    if since > caller.last_revision:  # The database was restored from an older backup.
        since = 0

    await begin_snapshot(session)
    is_pending = (SyncEntry.owner_id == caller.user_id) & (SyncEntry.revision > since)
    pending_count = (await session.execute(select(func.count()).where(is_pending))).scalar_one()
    candidates = await session.scalars(
        select(SyncEntry).where(is_pending).order_by(SyncEntry.revision).limit(MAX_PAGE_RECORDS)
    )
    entries = _limit_to_page_bytes(candidates.all())
    return await _build_page(
        session, entries=entries, since=since, remaining_count=pending_count - len(entries)
    )


def _limit_to_page_bytes(entries: Sequence[SyncEntry]) -> Sequence[SyncEntry]:
    """Keeps the entries that fit in `MAX_PAGE_BYTES`, and always the first."""
    running_totals = accumulate(entry.size_bytes for entry in entries)
    fitting_count = sum(total <= MAX_PAGE_BYTES for total in running_totals)
    return entries[: max(1, fitting_count)]


async def _build_page(
    session: AsyncSession, *, entries: Sequence[SyncEntry], since: int, remaining_count: int
) -> PullPage:
    users = await _load_records(session, User, entries)
    return PullPage.model_validate(
        {
            "cursor": str(entries[-1].revision if entries else since),
            "has_more": remaining_count > 0,
            "remaining_count": remaining_count,
            "user": users[0] if users else None,
            "dogs": await _load_records(session, Dog, entries),
            "tracks": await _load_records(session, Track, entries),
            "walks": await _load_records(session, Walk, entries),
            "tombstones": [entry for entry in entries if entry.is_deleted],
        }
    )


async def _load_records(
    session: AsyncSession, model: type[Record], entries: Sequence[SyncEntry]
) -> Sequence[Record]:
    entity = ENTITY_BY_MODEL[model]
    ids = [entry.id for entry in entries if entry.entity == entity and not entry.is_deleted]
    if not ids:
        return []
    return (await session.scalars(select(model).where(model.id.in_(ids)))).all()
