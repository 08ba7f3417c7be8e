"""Two processes of the production entry point on one database, with real SMTP and HTTP weather."""

from contextlib import ExitStack

import httpx
import pytest

from tests.support.account import sign_in_by_mail
from tests.support.databases import create_temporary_database, get_database_url
from tests.support.open_meteo_server import run_open_meteo_server
from tests.support.server_process import ServerProcess, build_environment
from tests.support.smtp_sink import run_smtp_sink

REQUEST_TIMEOUT_S = 60


@pytest.fixture(scope="package")
def shared_database_url():
    with create_temporary_database(get_database_url()) as url:
        yield url


@pytest.fixture(scope="package")
def sink():
    with run_smtp_sink() as sink:
        yield sink


@pytest.fixture(scope="package")
def servers(shared_database_url, sink, tmp_path_factory):
    log_directory = tmp_path_factory.mktemp("logs")
    with run_open_meteo_server() as weather_server, ExitStack() as exit_stack:
        environment = build_environment(
            database_url=shared_database_url, smtp_port=sink.port, weather_url=weather_server.url
        )
        servers = [
            exit_stack.enter_context(ServerProcess(environment, log_directory / name))
            for name in ("first.log", "second.log")
        ]
        for server in servers:
            server.wait_until_healthy()
        yield servers


@pytest.fixture
async def client(servers):
    async with httpx.AsyncClient(base_url=servers[0].url, timeout=REQUEST_TIMEOUT_S) as client:
        yield client


@pytest.fixture
def sign_in(client, sink):
    return lambda _name: sign_in_by_mail(client, sink)
