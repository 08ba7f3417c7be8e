from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.clock import MS_PER_DAY, get_now_ms
from spoorline.codes import generate_code
from spoorline.errors import GoneError, NotFoundError
from spoorline.events.bus import EventBus
from spoorline.rate_limits.service import CODE_LOOKUP_LIMIT, count_attempt, refund_attempt
from spoorline.sharing.copies import copy_track
from spoorline.sharing.models import ShareCode
from spoorline.sharing.schemas import ShareCodeRecord
from spoorline.sync.writer import SyncWriter, open_writer
from spoorline.tracks.models import Track
from spoorline.tracks.schemas import TrackRecord, TrackUpdateFields
from spoorline.tracks.service import update_track
from spoorline.tracks.visibility import build_is_hidden

SHARE_CODE_LIFETIME_MS = 30 * MS_PER_DAY


async def create_code(writer: SyncWriter, *, track_id: UUID, blind: bool) -> ShareCodeRecord:
    """Renews the track's unexpired code with the same `blind`, so a retry adds no second code."""
    track = await writer.find_record(Track, track_id)
    if track is None:
        raise NotFoundError("This trail isn't backed up yet.", field="trackId")
    if blind and not track.hidden:
        await update_track(writer, track, fields=TrackUpdateFields(hidden=True))

    share_code = await writer.session.scalar(
        _select_active_codes(writer.user_id, track_id).where(ShareCode.blind == blind)
    ) or ShareCode(code=generate_code(), track_id=track_id, created_by=writer.user_id, blind=blind)
    share_code.expires_at = get_now_ms() + SHARE_CODE_LIFETIME_MS
    writer.session.add(share_code)
    return ShareCodeRecord.model_validate(share_code)


async def list_codes(
    session: AsyncSession, *, user_id: UUID, track_id: UUID
) -> list[ShareCodeRecord]:
    query = _select_active_codes(user_id, track_id).order_by(ShareCode.expires_at.desc())
    return [ShareCodeRecord.model_validate(row) for row in await session.scalars(query)]


async def revoke_code(session: AsyncSession, *, user_id: UUID, code: str) -> None:
    """Succeeds for any code, so a retry is safe and the route cannot be used to guess codes."""
    await session.execute(
        delete(ShareCode).where(ShareCode.code == code, ShareCode.created_by == user_id)
    )


async def import_code(
    session: AsyncSession, event_bus: EventBus, *, user_id: UUID, code: str, copy_id: UUID
) -> TrackRecord:
    await count_attempt(session, CODE_LOOKUP_LIMIT, subject=str(user_id))
    async with open_writer(session, event_bus, user_id=user_id) as writer:
        copy = await session.scalar(
            select(Track).where(Track.owner_id == user_id, Track.imported_code == code)
        )
        if copy is None:
            source, is_hidden = await _load_source(session, viewer_id=user_id, code=code)
            copy = await copy_track(writer, source, copy_id=copy_id, hidden=is_hidden)
            copy.imported_code = code
    await refund_attempt(session, CODE_LOOKUP_LIMIT, subject=str(user_id))
    return TrackRecord.model_validate(copy)


def _select_active_codes(user_id: UUID, track_id: UUID) -> Select[ShareCode]:
    return select(ShareCode).where(
        ShareCode.created_by == user_id,
        ShareCode.track_id == track_id,
        ShareCode.expires_at > get_now_ms(),
    )


async def _load_source(session: AsyncSession, *, viewer_id: UUID, code: str) -> tuple[Track, bool]:
    """Returns the code's track and whether its copy must be hidden."""
    result = await session.execute(
        select(ShareCode, Track, build_is_hidden(viewer_id))
        .outerjoin_from(ShareCode, Track)
        .where(ShareCode.code == code)
    )
    row = result.first()
    if row is None:
        raise NotFoundError("No trail has that code.", code="unknown_code", field="code")
    share_code, track, is_hidden = row
    if share_code.track_id is None or share_code.expires_at <= get_now_ms():
        raise GoneError("This code has expired. Codes last 30 days, so ask for a new one.")
    return track, share_code.blind or is_hidden
