import email_validator
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.memory import InProcessEventBus, create_memory_engine
from dev.server.weather import SimulatedWeatherProvider
from spoorline.app import create_app
from spoorline.auth.mailer import SmtpMailer
from spoorline.database import create_database_engine
from spoorline.events.postgres import PostgresEventBus
from spoorline.settings import Settings
from tests.support.ports import LOOPBACK
from tests.support.smtp_sink import ReceivedCode, SmtpSink

# Flows sign in many times an hour from one address.
SIGN_IN_LIMIT_PER_HOUR = 100_000


async def create_dev_app(database_url: str | None, sink: SmtpSink) -> FastAPI:
    """Uses in-memory SQLite when `database_url` is None."""
    email_validator.TEST_ENVIRONMENT = True  # Accepts addresses in the reserved domain .test.
    settings = Settings(
        database_url=database_url or "unused",
        jwt_secret="development-only-secret-0123456789",
        smtp_host=LOOPBACK,
        smtp_port=sink.port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        smtp_from="Spoorline <sign-in@spoorline.test>",
        weather_api_url="http://unused.invalid",
        sign_in_mails_per_address_per_hour=SIGN_IN_LIMIT_PER_HOUR,
        sign_in_requests_per_client_per_hour=SIGN_IN_LIMIT_PER_HOUR,
    )
    app = create_app(
        settings=settings,
        engine=create_database_engine(settings) if database_url else await create_memory_engine(),
        mailer=SmtpMailer(settings),
        weather_provider=SimulatedWeatherProvider(),
        event_bus=PostgresEventBus(settings) if database_url else InProcessEventBus(),
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/sign-in-codes", include_in_schema=False)
    async def list_sign_in_codes(email: str | None = None) -> list[ReceivedCode]:
        return sink.list_codes(email.strip().lower() if email else None)

    return app
