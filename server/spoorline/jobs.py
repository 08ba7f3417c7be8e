"""Background jobs. Every process runs them; each is idempotent or claims its rows."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, update

from spoorline.clock import get_now_ms
from spoorline.context import Context
from spoorline.database import DATABASE_ERRORS
from spoorline.models import AuthSession, RateCounter, ShareCode, SignInCode
from spoorline.weather.jobs import run_due_weather_jobs

WEATHER_INTERVAL_S = 1
EXPIRY_INTERVAL_S = 600

Job = Callable[[Context], Awaitable[None]]

logger = logging.getLogger(__name__)


async def remove_expired_rows(context: Context) -> None:
    now = get_now_ms()
    async with context.session_factory.begin() as session:
        for model in (SignInCode, AuthSession, RateCounter):
            await session.execute(delete(model).where(model.expires_at <= now))
        await session.execute(
            update(ShareCode)
            .where(ShareCode.expires_at <= now, ShareCode.track_id.is_not(None))
            .values(track_id=None)
        )


def create_scheduler(context: Context) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval_s in (
        (run_due_weather_jobs, WEATHER_INTERVAL_S),
        (remove_expired_rows, EXPIRY_INTERVAL_S),
    ):
        scheduler.add_job(_run_job, "interval", args=[job, context], seconds=interval_s)
    return scheduler


async def _run_job(job: Job, context: Context) -> None:
    try:
        await job(context)
    except* asyncio.CancelledError:
        logger.info("%s was cancelled by shutdown", job.__name__)
    except* DATABASE_ERRORS as errors:
        logger.warning("%s failed: %s", job.__name__, type(errors.exceptions[0]).__name__)
