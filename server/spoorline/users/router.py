from fastapi import APIRouter

from spoorline.auth.dependencies import CurrentCaller
from spoorline.dependencies import AppContext, DatabaseSession
from spoorline.users import deletion

router = APIRouter(tags=["users"])


@router.delete("/me", status_code=204)
async def delete_account(
    caller: CurrentCaller, session: DatabaseSession, context: AppContext
) -> None:
    """Removes every row and photo of the user and revokes all of their tokens."""
    await deletion.delete_user(session, context.event_bus, user_id=caller.user_id)
