from sqlalchemy import Text, cast, func, select

from spoorline.context import Context
from spoorline.models import Model


async def count_rows(context: Context, model: type[Model]) -> int:
    async with context.session_factory() as session:
        return (await session.execute(select(func.count()).select_from(model))).scalar_one()


async def dump_tables(context: Context) -> dict[str, list[str]]:
    """Returns every row of every table as text."""
    async with context.session_factory() as session:
        return {
            name: sorted(await session.scalars(select(cast(table.table_valued(), Text))))
            for name, table in Model.metadata.tables.items()
        }
