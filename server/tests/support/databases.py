"""Creates, migrates and drops databases on the PostgreSQL server of `DATABASE_URL`."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config

from spoorline.settings import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/spoorline_dev"
SERVER_DIRECTORY = Path(__file__).parents[2]
CONNECT_TIMEOUT_S = 5


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(url: str, name: str) -> str:
    parts = urlsplit(url)
    return f"{parts.scheme}://{parts.netloc}/{name}?{parts.query}".removesuffix("?")


def build_alembic_config(url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml",
        attributes={"settings": DatabaseSettings(database_url=url)},
    )


def prepare_database(url: str) -> None:
    """Creates the database if it is missing, and applies all migrations."""
    try:
        execute_statement(url, "SELECT 1")
    except asyncpg.InvalidCatalogNameError:
        with suppress(asyncpg.DuplicateDatabaseError):  # Another process was faster.
            _execute_on_server(url, "CREATE DATABASE {name}")
    command.upgrade(build_alembic_config(url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yields the URL of a migrated database with a unique name, and drops it afterwards."""
    url = replace_database_name(server_url, f"spoorline_test_{uuid4().hex}")
    prepare_database(url)
    try:
        yield url
    finally:
        _execute_on_server(url, "DROP DATABASE {name} WITH (FORCE)")


def execute_statement(url: str, statement: str) -> None:
    async def connect_and_execute() -> None:
        connection = await asyncpg.connect(url, timeout=CONNECT_TIMEOUT_S)
        try:
            await connection.execute(statement)
        finally:
            await connection.close()

    asyncio.run(connect_and_execute())


def _execute_on_server(url: str, template: str) -> None:
    name = urlsplit(url).path.removeprefix("/").replace('"', '""')
    execute_statement(replace_database_name(url, "postgres"), template.format(name=f'"{name}"'))
