import asyncio
from typing import Any, Literal

from alembic import context
from sqlalchemy import Connection

from spoorline.database import TypedJson, create_database_engine
from spoorline.models import Model
from spoorline.settings import DatabaseSettings, load_settings


def render_item(item_type: str, item: Any, _autogen_context: object) -> str | Literal[False]:
    """Keeps generated migrations independent of the application's classes."""
    return "sa.JSON()" if item_type == "type" and isinstance(item, TypedJson) else False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Model.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(settings: DatabaseSettings) -> None:
    engine = create_database_engine(settings)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(
    migrate_database(context.config.attributes.get("settings") or load_settings(DatabaseSettings))
)
