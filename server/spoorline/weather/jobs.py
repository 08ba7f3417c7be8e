import asyncio
from collections.abc import Sequence

from sqlalchemy import delete, select

from spoorline.clock import MS_PER_HOUR, MS_PER_MINUTE, get_now_ms
from spoorline.context import Context
from spoorline.errors import UnauthorizedError
from spoorline.sync.writer import open_writer
from spoorline.tracks.models import Track
from spoorline.walks.models import Walk
from spoorline.weather.models import WeatherJob
from spoorline.weather.provider import (
    WeatherOutOfRangeError,
    WeatherProvider,
    WeatherUnavailableError,
)
from spoorline.weather.schemas import AgeingWeather, Weather

BATCH_SIZE = 4
FIRST_RETRY_DELAY_MS = MS_PER_MINUTE
MAX_RETRY_DELAY_MS = MS_PER_HOUR


async def run_due_weather_jobs(context: Context) -> None:
    while jobs := await _claim_jobs(context):
        async with asyncio.TaskGroup() as task_group:
            for job in jobs:
                task_group.create_task(_run_job(context, job))


async def _claim_jobs(context: Context) -> Sequence[WeatherJob]:
    """Schedules the retry before the attempt.

    That hides the job from other processes, and repeats it if this process dies.
    """
    now = get_now_ms()
    async with context.session_factory.begin() as session:
        result = await session.scalars(
            select(WeatherJob)
            .where(WeatherJob.due_at <= now)
            .order_by(WeatherJob.due_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        jobs = result.all()
        for job in jobs:
            job.due_at = now + min(FIRST_RETRY_DELAY_MS * 2**job.attempt_count, MAX_RETRY_DELAY_MS)
            job.attempt_count += 1
    return jobs


async def _run_job(context: Context, job: WeatherJob) -> None:
    if job.expires_at <= get_now_ms():
        await _drop_job(context, job)
        return
    try:
        await _store_weather(context, job, await _fetch_weather(context.weather_provider, job))
    except WeatherOutOfRangeError:
        await _drop_job(context, job)
    except WeatherUnavailableError:
        return  # The claim has scheduled the retry.
    except UnauthorizedError:
        return  # The account was deleted during the fetch, and the job with it.


async def _fetch_weather(provider: WeatherProvider, job: WeatherJob) -> Weather | AgeingWeather:
    if job.field == "ageing_weather":
        return await provider.get_weather_range(job.lat, job.lon, job.start, job.end)
    return await provider.get_weather(job.lat, job.lon, job.start)


async def _store_weather(
    context: Context, job: WeatherJob, weather: Weather | AgeingWeather
) -> None:
    async with (
        context.session_factory.begin() as session,
        open_writer(session, context.event_bus, user_id=job.owner_id) as writer,
    ):
        deletion = delete(WeatherJob).where(WeatherJob.id == job.id).returning(WeatherJob.id)
        if await session.scalar(deletion) is None:
            return  # The record was deleted during the fetch, and the job with it.
        record: Track | Walk = (
            await session.get_one(Track, job.track_id)
            if job.walk_id is None
            else await session.get_one(Walk, job.walk_id)
        )
        record.set_fields({job.field: weather})
        await writer.mark_changed(record)


async def _drop_job(context: Context, job: WeatherJob) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(delete(WeatherJob).where(WeatherJob.id == job.id))
