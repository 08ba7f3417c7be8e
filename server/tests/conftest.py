import time
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
import time_machine
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import delete

from spoorline.app import create_app
from spoorline.auth.sessions import issue_token
from spoorline.database import create_database_engine
from spoorline.events.postgres import PostgresEventBus
from spoorline.models import RateCounter, SignInCode, User
from spoorline.settings import Settings
from spoorline.users.service import get_or_create_user
from tests.support.account import Account
from tests.support.databases import create_temporary_database, get_database_url
from tests.support.fakes import FakeMailer, FakeWeatherProvider
from tests.support.server_process import JWT_SECRET

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(get_database_url()) as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        database_url=database_url,
        database_pool_size=5,
        jwt_secret=JWT_SECRET,
        smtp_host="unused.invalid",
        smtp_from="Spoorline <sign-in@example.com>",
        weather_api_url="http://unused.invalid",
        sign_in_requests_per_client_per_hour=40,
    )


@pytest.fixture(scope="session")
async def engine(settings):
    engine = create_database_engine(settings)
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
def app(settings, engine):
    """The app without its background tasks: tests run the jobs themselves."""
    return create_app(
        settings=settings,
        engine=engine,
        mailer=FakeMailer(),
        weather_provider=FakeWeatherProvider(),
        event_bus=PostgresEventBus(settings),
    )


@pytest.fixture
async def context(app):
    """The app's services, with new fakes and empty tables."""
    context = replace(
        app.state.context, mailer=FakeMailer(), weather_provider=FakeWeatherProvider()
    )
    app.state.context = context
    async with context.session_factory.begin() as session:
        for model in (User, SignInCode, RateCounter):
            await session.execute(delete(model))
    return context


@pytest.fixture
async def client(app, context):
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://api"
    ) as client:
        yield client


@pytest.fixture
def sign_in(client, context):
    """Returns a function that opens a session without the cost of hashing a code."""

    async def sign_in(name):
        email = f"{name}@example.com"
        async with context.session_factory.begin() as session:
            user = await get_or_create_user(session, context.event_bus, email=email)
            token = issue_token(session, context.settings, user_id=user.id)
        return Account(client, token, str(user.id), email, user.friend_code)

    return sign_in


@pytest.fixture
async def alice(sign_in):
    return await sign_in("alice")


@pytest.fixture
async def bob(sign_in):
    return await sign_in("bob")


@pytest.fixture
async def friendship_id(alice, bob):
    return await alice.befriend(bob)


@pytest.fixture
def advance_clock():
    """Stops the wall clock, and returns a function that moves it by `timedelta`'s arguments."""
    with time_machine.travel(time.time(), tick=False) as traveller:
        yield lambda **duration: traveller.shift(timedelta(**duration))
