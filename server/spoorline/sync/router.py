from typing import Annotated

from fastapi import APIRouter, Query

from spoorline.auth.dependencies import CurrentCaller
from spoorline.dependencies import DatabaseSession
from spoorline.sync import pull, push
from spoorline.sync.dependencies import CallerWriter
from spoorline.sync.schemas import PullPage, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])

SinceQuery = Annotated[
    str | None, Query(pattern=r"^[0-9]{1,18}$", description="`cursor` of the previous page.")
]


@router.get("")
async def pull_changes(
    caller: CurrentCaller, session: DatabaseSession, since: SinceQuery = None
) -> PullPage:
    """Returns the records that changed after `since`, ordered by revision."""
    return await pull.read_page(session, caller=caller, since=int(since or 0))


@router.post("")
async def push_changes(body: PushRequest, writer: CallerWriter) -> PushResponse:
    """Applies changes in order and answers for each. A replayed change alters no data."""
    return await push.apply_changes(writer, changes=body.changes)
