from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from spoorline import limits
from spoorline.error_handlers import render_error
from spoorline.errors import TooLargeError

MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized body before it is parsed, with an error that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self._app(scope, receive, send)
            return
        max_bytes, refusal = _get_limit(scope)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        messages = None if declared_bytes > max_bytes else await _read_body(receive, max_bytes)
        if messages is None:
            await render_error(refusal)(scope, receive, send)
            return
        buffered_messages = iter(messages)

        async def receive_buffered() -> Message:
            return next(buffered_messages, None) or await receive()

        await self._app(scope, receive_buffered, send)


def _get_limit(scope: Scope) -> tuple[int, TooLargeError]:
    if scope["method"] == "PUT" and scope["path"].endswith("/photo"):
        refusal = TooLargeError("A photo can be at most 10 MB.", field="file")
        return limits.MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES, refusal
    return limits.MAX_JSON_BYTES, TooLargeError("A request can be at most 4 MB.", field="body")


async def _read_body(receive: Receive, max_bytes: int) -> list[Message] | None:
    """Returns None as soon as the body exceeds `max_bytes`; a chunked one declares no length."""
    messages = []
    received_bytes = 0
    while received_bytes <= max_bytes:
        message = await receive()
        messages.append(message)
        received_bytes += len(message.get("body", b""))
        if not message.get("more_body"):
            break
    return messages if received_bytes <= max_bytes else None
