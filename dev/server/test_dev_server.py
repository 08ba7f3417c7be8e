import asyncio
import os
import subprocess
import sys

import httpx
import pytest

from dev.server.app import create_dev_app
from dev.server.weather import simulate_weather
from spoorline.clock import MS_PER_DAY
from spoorline.models import Walk
from spoorline.weather.jobs import run_due_weather_jobs
from tests.support.account import sign_in_by_mail
from tests.support.databases import SERVER_DIRECTORY
from tests.support.ports import LOOPBACK, reserve_closed_port
from tests.support.records import build_change, build_dog, create_id
from tests.support.smtp_sink import run_smtp_sink
from tests.support.tables import count_rows


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def sink():
    with run_smtp_sink() as sink:
        yield sink


@pytest.fixture
async def app(sink):
    app = await create_dev_app(None, sink)
    yield app
    await app.state.context.session_factory.kw["bind"].dispose()


@pytest.fixture
async def client(app):
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://api"
    ) as client:
        yield client


@pytest.fixture
async def alice(client, sink):
    return await sign_in_by_mail(client, sink)


async def test_sign_in_code_is_listed_by_address(client):
    for email in ("kari@spoorline.test", "ola@spoorline.test"):
        await client.post("/auth/request", json={"email": email})
    response = await client.get("/dev/sign-in-codes", params={"email": "Kari@spoorline.test"})
    assert [item["email"] for item in response.json()] == ["kari@spoorline.test"]


async def test_memory_database_serves_a_friends_post_with_weather(app, client, sink, alice):
    bob = await sign_in_by_mail(client, sink)
    await alice.befriend(bob)
    await alice.create_walk()
    await run_due_weather_jobs(app.state.context)

    [post] = await bob.list_posts()
    result = await bob.get_json(f"/feed/{post['id']}")
    assert result["walk"]["ageingWeather"]["source"] == "Spoorline simulator"


async def test_memory_database_keeps_writes_beside_failing_requests(alice):
    await asyncio.gather(
        *[request for _ in range(5) for request in (alice.create_dog(), alice.import_code("NONE"))]
    )
    assert len((await alice.pull())["dogs"]) == 5


async def test_memory_database_undoes_only_the_refused_change(alice):
    walk_id = await alice.create_walk(state="review", outcome=None)
    await alice.push(
        build_change("dog.create", create_id(), build_dog()),
        build_change("walk.update", walk_id, {"state": "closed"}),
    )
    page = await alice.pull()
    assert (len(page["dogs"]), page["walks"][0]["state"]) == (2, "review")


async def test_memory_database_cascades_account_deletion(app, alice):
    await alice.create_walk()
    await alice.request("DELETE", "/me")
    assert await count_rows(app.state.context, Walk) == 0


def test_simulated_summer_is_warmer_than_winter():
    january, july = (simulate_weather(60, 10, day * MS_PER_DAY) for day in (15, 196))
    assert july.temp_c > january.temp_c + 10


def test_unreachable_postgresql_is_reported_in_one_line():
    with reserve_closed_port() as port:
        process = subprocess.run(
            [sys.executable, "-m", "dev.server"],
            cwd=SERVER_DIRECTORY.parent,
            env={**os.environ, "DATABASE_URL": f"postgresql://{LOOPBACK}:{port}/spoorline"},
            capture_output=True,
            text=True,
        )
    [line] = process.stderr.splitlines()
    assert "DATABASE_URL" in line
    assert "npm run dev:memory" in line
