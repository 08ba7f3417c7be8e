from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends

from spoorline.auth.dependencies import CurrentCaller
from spoorline.dependencies import AppContext, DatabaseSession
from spoorline.sync.writer import SyncWriter, open_writer


async def open_caller_writer(
    caller: CurrentCaller, session: DatabaseSession, context: AppContext
) -> AsyncIterator[SyncWriter]:
    async with open_writer(session, context.event_bus, user_id=caller.user_id) as writer:
        yield writer


CallerWriter = Annotated[SyncWriter, Depends(open_caller_writer, scope="function")]
