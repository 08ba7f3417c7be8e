from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.context import Context


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]


async def open_session(context: AppContext) -> AsyncIterator[AsyncSession]:
    """Commits when the route returns and rolls back when it raises."""
    async with context.session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
