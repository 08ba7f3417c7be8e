import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from spoorline.auth.sessions import Caller, authenticate_token
from spoorline.context import Context
from spoorline.database import DATABASE_ERRORS
from spoorline.dependencies import AppContext
from spoorline.errors import UnauthorizedError
from spoorline.events.bus import Subscription
from spoorline.schemas import Schema

TOKEN_TIMEOUT_S = 10
CLOSE_UNAUTHORIZED = 4401
CLOSE_TOKEN_TIMEOUT = 4408

router = APIRouter()


class TokenMessage(Schema):
    token: str


@router.websocket("/events")
async def stream_events(socket: WebSocket, context: AppContext) -> None:
    """The token arrives in the first message, which keeps it out of URLs and proxy logs."""
    await socket.accept()
    try:
        await _serve_socket(socket, context)
    except* WebSocketDisconnect:
        pass  # The client closed the socket, which is the usual end of a stream.


async def _serve_socket(socket: WebSocket, context: Context) -> None:
    with anyio.move_on_after(TOKEN_TIMEOUT_S) as timeout_scope:
        text = await _receive_text(socket)
    if timeout_scope.cancelled_caught:
        await socket.close(CLOSE_TOKEN_TIMEOUT)
        return
    try:
        token = TokenMessage.model_validate_json(text).token
        caller = await _authenticate(context, token)
        with context.event_bus.subscribe(caller.user_id) as subscription:
            await socket.send_json({"type": "ready"})
            async with anyio.create_task_group() as task_group:
                task_group.start_soon(_forward_events, socket, context, subscription, token)
                while True:
                    await _receive_text(socket)  # Raises when the client disconnects.
    except* (ValidationError, UnauthorizedError):
        await socket.close(CLOSE_UNAUTHORIZED)
    except* DATABASE_ERRORS:
        await socket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _forward_events(
    socket: WebSocket, context: Context, subscription: Subscription, token: str
) -> None:
    while True:
        event_types = await subscription.wait_for_events()
        if "session" in event_types:
            await _authenticate(context, token)
        for event_type in sorted(event_types - {"session"}):
            await socket.send_json({"type": event_type})


async def _authenticate(context: Context, token: str) -> Caller:
    # A disconnect must not cancel the query: SQLAlchemy would discard the pooled connection.
    with anyio.CancelScope(shield=True):
        async with context.session_factory() as session:
            caller = await authenticate_token(session, context.settings, token=token)
    return caller


async def _receive_text(socket: WebSocket) -> str:
    """Returns an empty string for a binary message."""
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
