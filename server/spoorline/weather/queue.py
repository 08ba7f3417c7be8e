from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.clock import MS_PER_DAY, get_now_ms
from spoorline.tracks.models import Track
from spoorline.walks.models import Walk
from spoorline.weather.models import WeatherField, WeatherJob

JOB_LIFETIME_MS = MS_PER_DAY


def queue_lay_weather(session: AsyncSession, *, track: Track) -> None:
    session.add(_build_job(track, None, "lay_weather", track.laid_start, track.laid_start))


def queue_walk_weather(session: AsyncSession, *, track: Track, walk: Walk) -> None:
    session.add(_build_job(track, walk.id, "walk_weather", walk.start, walk.start))
    laid_at = track.laid_start if walk.relaid_at is None else walk.relaid_at
    if laid_at < walk.start:
        session.add(_build_job(track, walk.id, "ageing_weather", laid_at, walk.start))


def _build_job(
    track: Track, walk_id: UUID | None, field: WeatherField, start: int, end: int
) -> WeatherJob:
    lat, lon = track.outline[0]
    now = get_now_ms()
    return WeatherJob(
        owner_id=track.owner_id,
        track_id=track.id,
        walk_id=walk_id,
        field=field,
        lat=lat,
        lon=lon,
        start=start,
        end=end,
        due_at=now,
        expires_at=now + JOB_LIFETIME_MS,
    )
