"""Runs the server with local stand-ins: `python -m dev.server --help`."""

import argparse
import asyncio
import signal
import sys
from contextlib import ExitStack, suppress

import asyncpg
import uvicorn

from dev.server.app import create_dev_app
from spoorline.logs import configure_logging
from tests.support.databases import (
    create_temporary_database,
    get_database_url,
    prepare_database,
    replace_database_name,
)
from tests.support.smtp_sink import SmtpSink, run_smtp_sink

SHUTDOWN_TIMEOUT_S = 2


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.server")
    parser.add_argument("--host", default="127.0.0.1", help="0.0.0.0 lets a phone connect")
    parser.add_argument("--port", type=int, default=8000)
    storage = parser.add_mutually_exclusive_group()
    storage.add_argument("--memory", action="store_true", help="use in-memory SQLite")
    storage.add_argument("--database", help="replace the database name in DATABASE_URL")
    storage.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    return parser.parse_args()


def open_database(arguments: argparse.Namespace, exit_stack: ExitStack) -> str:
    """Returns the URL of a migrated PostgreSQL database."""
    url = get_database_url()
    if arguments.database:
        url = replace_database_name(url, arguments.database)
    try:
        if arguments.temporary_database:
            return exit_stack.enter_context(create_temporary_database(url))
        prepare_database(url)
    except (OSError, asyncpg.PostgresError, asyncpg.ClientConfigurationError) as error:
        reason = "did not answer" if isinstance(error, OSError) else f"refused ({error})"
        sys.exit(
            f"PostgreSQL {reason}: start it, set DATABASE_URL to its address, "
            "or run `npm run dev:memory`."
        )
    return url


async def serve(arguments: argparse.Namespace, database_url: str | None, sink: SmtpSink) -> None:
    config = uvicorn.Config(
        await create_dev_app(database_url, sink),
        host=arguments.host,
        port=arguments.port,
        access_log=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
    )
    await uvicorn.Server(config).serve()


def main() -> None:
    arguments = parse_arguments()
    configure_logging()
    # SIGTERM unwinds like Ctrl-C, so that a temporary database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), ExitStack() as exit_stack:
        database_url = None if arguments.memory else open_database(arguments, exit_stack)
        sink = exit_stack.enter_context(run_smtp_sink())
        asyncio.run(serve(arguments, database_url, sink))


if __name__ == "__main__":
    main()
