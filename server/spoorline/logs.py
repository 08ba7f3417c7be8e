"""Logging that holds no codes, tokens, addresses or coordinates."""

import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("spoorline.access")


def configure_logging() -> None:
    logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("spoorline").setLevel(logging.INFO)
    # uvicorn logs whole URLs, which hold share codes and coordinates.
    logging.getLogger("uvicorn.access").disabled = True
    # APScheduler warns each second while a weather run is longer than its interval.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)


class AccessLogMiddleware:
    """Logs the template of the matched route in place of the URL."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start" and scope["type"] == "http":
                template = scope["route"].path if "route" in scope else "(no route)"
                duration_ms = (time.perf_counter() - started_at) * 1000
                logger.info(
                    "%s %s %d %.0f ms", scope["method"], template, message["status"], duration_ms
                )
            await send(message)

        await self._app(scope, receive, send_and_log)
