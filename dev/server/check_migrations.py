"""Runs `alembic check` on a temporary database."""

from alembic import command

from tests.support.databases import (
    build_alembic_config,
    create_temporary_database,
    get_database_url,
)

if __name__ == "__main__":
    with create_temporary_database(get_database_url()) as url:
        command.check(build_alembic_config(url))
