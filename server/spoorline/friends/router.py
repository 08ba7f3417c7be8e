from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from spoorline.auth.dependencies import CurrentCaller
from spoorline.dependencies import AppContext, DatabaseSession
from spoorline.friends import service
from spoorline.friends.schemas import (
    Friend,
    FriendRequest,
    FriendRequestAnswer,
    FriendRequestResult,
)

router = APIRouter(prefix="/friends", tags=["friends"])

FriendshipIdPath = Annotated[UUID, Path(alias="id")]


@router.get("")
async def list_friends(caller: CurrentCaller, session: DatabaseSession) -> list[Friend]:
    """Lists accepted friends and pending requests, by name."""
    return await service.list_friends(session, user_id=caller.user_id)


@router.post("")
async def add_friend(
    body: FriendRequest, caller: CurrentCaller, session: DatabaseSession, context: AppContext
) -> FriendRequestResult:
    """Sends a request, or accepts the pending request of the code's owner."""
    return await service.add_friend(
        session, context.event_bus, user_id=caller.user_id, code=body.code
    )


@router.patch("/{id}")
async def answer_friend_request(
    friendship_id: FriendshipIdPath,
    body: FriendRequestAnswer,
    caller: CurrentCaller,
    session: DatabaseSession,
    context: AppContext,
) -> Friend:
    return await service.answer_request(
        session,
        context.event_bus,
        user_id=caller.user_id,
        friendship_id=friendship_id,
        state=body.state,
    )


@router.delete("/{id}", status_code=204)
async def remove_friend(
    friendship_id: FriendshipIdPath,
    caller: CurrentCaller,
    session: DatabaseSession,
    context: AppContext,
) -> None:
    """Cancels a request or ends a friendship."""
    await service.remove_friend(
        session, context.event_bus, user_id=caller.user_id, friendship_id=friendship_id
    )
