"""Requests go to the first process, and sockets connect to the second."""

import asyncio
import json
from contextlib import asynccontextmanager

import pytest
import websockets

from tests.support.databases import execute_statement

EVENT_TIMEOUT_S = 60
TERMINATE_LISTENERS = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND (query = 'SELECT 1' OR query LIKE 'LISTEN%')
"""


async def receive_type(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), EVENT_TIMEOUT_S))["type"]


async def receive_until(socket, event_type):
    """Returns the types that arrived, up to and including `event_type`."""
    event_types = [await receive_type(socket)]
    while event_types[-1] != event_type:
        event_types.append(await receive_type(socket))
    return event_types


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), EVENT_TIMEOUT_S)
    return socket.close_code


@pytest.fixture
def connect(servers):
    return lambda: websockets.connect(f"{servers[1].url.replace('http', 'ws')}/events", proxy=None)


@pytest.fixture
def subscribe(connect):
    @asynccontextmanager
    async def subscribe(account):
        async with connect() as socket:
            await socket.send(json.dumps({"token": account.token}))
            assert await receive_type(socket) == "ready"
            yield socket

    return subscribe


async def test_push_notifies_the_users_other_devices(alice, subscribe):
    async with subscribe(alice) as socket:
        await alice.create_dog()
        assert await receive_type(socket) == "sync"


async def test_friend_request_notifies_its_recipient(alice, bob, subscribe):
    async with subscribe(bob) as socket:
        await alice.add_friend(bob)
        assert await receive_until(socket, "friends") == ["feed", "friends"]


async def test_closed_walk_notifies_a_friend(alice, bob, friendship_id, subscribe):
    walk_id = await alice.create_walk(state="review")
    async with subscribe(bob) as socket:
        await alice.apply("walk.update", walk_id, {"state": "closed"})
        assert await receive_type(socket) == "feed"


async def test_new_track_notifies_a_friend(alice, bob, friendship_id, subscribe):
    async with subscribe(bob) as socket:
        await alice.create_track()
        assert await receive_type(socket) == "feed"


async def test_unrelated_user_is_not_notified(alice, bob, subscribe):
    async with subscribe(bob) as socket:
        await alice.create_walk()
        await bob.create_dog()
        assert await receive_type(socket) == "sync"


async def test_scheduled_job_delivers_weather_with_an_event(alice, subscribe):
    async with subscribe(alice) as socket:
        await alice.create_track()
        weather = None
        while weather is None:
            await receive_until(socket, "sync")
            weather = (await alice.pull())["tracks"][0]["layWeather"]
    assert weather["source"] == "Open-Meteo.com"


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "not JSON", b"\xff"])
async def test_socket_without_a_valid_token_is_closed(connect, message):
    async with connect() as socket:
        await socket.send(message)
        assert await wait_for_close_code(socket) == 4401


@pytest.mark.parametrize(("method", "url"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
async def test_revoking_the_token_closes_its_socket(alice, subscribe, method, url):
    async with subscribe(alice) as socket:
        await alice.request(method, url)
        assert await wait_for_close_code(socket) == 4401


async def test_events_resume_after_the_listener_loses_its_connection(
    alice, subscribe, shared_database_url
):
    async with subscribe(alice) as socket:
        await asyncio.to_thread(execute_statement, shared_database_url, TERMINATE_LISTENERS)
        assert await receive_until(socket, "sync") == ["feed", "friends", "sync"]

        await alice.create_dog()
        assert await receive_type(socket) == "sync"
