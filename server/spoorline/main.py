"""The production entry point: `uvicorn --factory spoorline.main:create_production_app`."""

import sys

import httpx
from fastapi import FastAPI
from uvicorn.config import STARTUP_FAILURE

from spoorline.app import create_app
from spoorline.auth.mailer import SmtpMailer
from spoorline.database import create_database_engine
from spoorline.events.postgres import PostgresEventBus
from spoorline.logs import configure_logging
from spoorline.settings import Settings, load_settings
from spoorline.weather.open_meteo import OpenMeteoProvider


def create_production_app() -> FastAPI:
    configure_logging()
    try:
        settings = load_settings(Settings)
    except SystemExit as refusal:
        print(refusal, file=sys.stderr)
        sys.exit(STARTUP_FAILURE)  # With any other status, `--workers` restarts the worker forever.
    # The provider applies its own deadline to the whole request.
    weather_client = httpx.AsyncClient(base_url=str(settings.weather_api_url), timeout=None)
    return create_app(
        settings=settings,
        engine=create_database_engine(settings),
        mailer=SmtpMailer(settings),
        weather_provider=OpenMeteoProvider(weather_client),
        event_bus=PostgresEventBus(settings),
    )
