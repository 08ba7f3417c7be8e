from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, raiseload

from spoorline.errors import NotFoundError
from spoorline.friends.access import select_visible_user_ids
from spoorline.geometry import Coordinate
from spoorline.pagination import PAGE_SIZE, PageKey, get_next_cursor
from spoorline.sharing.copies import copy_track
from spoorline.sharing.schemas import FriendTrack, FriendTrackPage, FriendTrackSummary
from spoorline.sync.writer import SyncWriter
from spoorline.tracks.models import Track
from spoorline.tracks.schemas import TrackRecord
from spoorline.tracks.visibility import build_is_hidden


async def list_tracks(
    session: AsyncSession, *, viewer_id: UUID, owner_id: UUID, before: PageKey
) -> FriendTrackPage:
    query = await _select_tracks(session, viewer_id=viewer_id, owner_id=owner_id)
    result = await session.execute(
        query.options(defer(Track.path, raiseload=True), raiseload(Track.markers))
        .where(tuple_(Track.created_at, Track.id) < before)
        .order_by(Track.created_at.desc(), Track.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    rows = result.all()
    return FriendTrackPage(
        tracks=[_build_summary(track, is_hidden) for track, is_hidden in rows[:PAGE_SIZE]],
        next_cursor=get_next_cursor([track for track, _ in rows]),
    )


async def get_track(
    session: AsyncSession, *, viewer_id: UUID, owner_id: UUID, track_id: UUID
) -> FriendTrack:
    track, is_hidden = await _load_track(session, viewer_id, owner_id, track_id)
    details: dict[str, Any] = (
        {"notes": None, "path": None, "markers": []}
        if is_hidden
        else {"notes": track.notes, "path": track.path, "markers": track.markers}
    )
    summary = _build_summary(track, is_hidden)
    return FriendTrack(**dict(summary), **details, lay_weather=track.lay_weather)


async def copy_friend_track(
    writer: SyncWriter, *, owner_id: UUID, track_id: UUID, copy_id: UUID
) -> TrackRecord:
    track, is_hidden = await _load_track(writer.session, writer.user_id, owner_id, track_id)
    copy = await copy_track(writer, track, copy_id=copy_id, hidden=is_hidden)
    return TrackRecord.model_validate(copy)


async def _select_tracks(
    session: AsyncSession, *, viewer_id: UUID, owner_id: UUID
) -> Select[Track, bool]:
    """Returns the query of the owner's tracks, each with whether it is hidden for the viewer."""
    if owner_id not in (await session.scalars(select_visible_user_ids(viewer_id))).all():
        raise NotFoundError("Only friends can see these trails.")
    return select(Track, build_is_hidden(viewer_id)).where(Track.owner_id == owner_id)


async def _load_track(
    session: AsyncSession, viewer_id: UUID, owner_id: UUID, track_id: UUID
) -> tuple[Track, bool]:
    query = await _select_tracks(session, viewer_id=viewer_id, owner_id=owner_id)
    row = (await session.execute(query.where(Track.id == track_id))).first()
    if row is None:
        raise NotFoundError("That trail is no longer available.")
    track, is_hidden = row
    return track, is_hidden


def _build_summary(track: Track, is_hidden: bool) -> FriendTrackSummary:
    start_lat, start_lon = track.outline[0]
    return FriendTrackSummary(
        id=track.id,
        origin_id=track.origin_id,
        name=track.name,
        type=track.type,
        blood_ml=track.blood_ml,
        laid_start=track.laid_start,
        laid_end=track.laid_end,
        length_m=track.length_m,
        target_age_h=track.target_age_h,
        created_at=track.created_at,
        hidden=is_hidden,
        start=Coordinate(lat=start_lat, lon=start_lon),
        start_note=track.start_note,
        outline=None if is_hidden else track.outline,
    )
