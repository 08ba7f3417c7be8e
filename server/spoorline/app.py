import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker

from spoorline.api import create_api
from spoorline.auth.mailer import Mailer
from spoorline.body_limit import BodyLimitMiddleware
from spoorline.context import Context
from spoorline.error_handlers import register_error_handlers
from spoorline.events.bus import EventBus
from spoorline.jobs import create_scheduler
from spoorline.logs import AccessLogMiddleware
from spoorline.settings import Settings
from spoorline.weather.provider import WeatherProvider


def create_app(
    *,
    settings: Settings,
    engine: AsyncEngine,
    mailer: Mailer,
    weather_provider: WeatherProvider,
    event_bus: EventBus,
) -> FastAPI:
    context = Context(
        settings=settings,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        mailer=mailer,
        weather_provider=weather_provider,
        event_bus=event_bus,
    )

    @asynccontextmanager
    async def run_background_tasks(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(context)
        async with asyncio.TaskGroup() as task_group:
            listener = task_group.create_task(event_bus.listen())
            scheduler.start()
            yield
            scheduler.shutdown()
            listener.cancel()
        await engine.dispose()

    app = create_api(lifespan=run_background_tasks)
    app.state.context = context
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(AccessLogMiddleware)
    return app
