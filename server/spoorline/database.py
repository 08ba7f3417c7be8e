"""Models use portable types, because the development stand-in runs them on SQLite."""

from functools import partial
from typing import Annotated, Any
from uuid import UUID

import asyncpg
import orjson
from pydantic import TypeAdapter
from sqlalchemy import JSON, BigInteger, Dialect, Double, ForeignKey, MetaData, Text, TypeDecorator
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from spoorline.settings import DatabaseSettings

CONNECT_TIMEOUT_S = 5
POOL_TIMEOUT_S = 8

# asyncpg's own errors and OSError come from opening a connection.
DATABASE_ERRORS = (DBAPIError, PoolTimeoutError, asyncpg.PostgresError, OSError)

UuidKey = Annotated[UUID, mapped_column(primary_key=True)]
UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {int: BigInteger, float: Double, str: Text}  # noqa: RUF012

    def set_fields(self, fields: dict[str, Any]) -> None:
        for name, value in fields.items():
            setattr(self, name, value)


class TypedJson(TypeDecorator[Any]):
    """A JSON column whose Python value has the Pydantic type `value_type`."""

    impl = JSON(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self._adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.validate_python(value)


async def connect_database(settings: DatabaseSettings) -> "asyncpg.Connection[asyncpg.Record]":
    """asyncpg parses the URL itself, so libpq parameters such as `sslmode` apply."""
    return await asyncpg.connect(
        settings.database_url.get_secret_value(), timeout=CONNECT_TIMEOUT_S
    )


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(connect_database, settings),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        hide_parameters=True,
        json_serializer=lambda value: orjson.dumps(value).decode(),
        json_deserializer=orjson.loads,
    )


def build_upsert(session: AsyncSession, model: type[Model]) -> postgresql.Insert | sqlite.Insert:
    """Returns an INSERT that accepts an ON CONFLICT clause in the session's dialect."""
    return postgresql.insert(model) if _is_postgresql(session) else sqlite.insert(model)


async def begin_snapshot(session: AsyncSession) -> None:
    """Commits, then starts a transaction whose statements all read one snapshot."""
    await session.commit()
    if _is_postgresql(session):  # Every SQLite transaction is serializable.
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def _is_postgresql(session: AsyncSession) -> bool:
    return session.get_bind().dialect.name == "postgresql"
