"""A real SMTP server on loopback that keeps the messages it receives."""

import asyncio
import email
import email.policy
import re
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from spoorline.clock import get_now_ms
from spoorline.schemas import Schema

from .ports import LOOPBACK, find_free_port

MAX_KEPT_MESSAGES = 1000
START_TIMEOUT_S = 30


class ReceivedCode(Schema):
    email: str
    code: str
    received_at: int


def extract_code(text: str) -> str:
    code: str = re.findall(r"\b\d{6}\b", text)[0]
    return code


class SmtpSink:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.delay_s = 0.0
        self.last_message: EmailMessage | None = None
        self._codes: deque[ReceivedCode] = deque(maxlen=MAX_KEPT_MESSAGES)

    def list_codes(self, address: str | None = None) -> list[ReceivedCode]:
        """Returns the newest code first."""
        return [code for code in self._codes.copy() if address in (None, code.email)]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        await asyncio.sleep(self.delay_s)
        content = envelope.original_content or b""
        self.last_message = email.message_from_bytes(content, policy=email.policy.default)
        code = extract_code(self.last_message.get_content())
        received = ReceivedCode(email=envelope.rcpt_tos[0], code=code, received_at=get_now_ms())
        self._codes.appendleft(received)
        return "250 OK"


@contextmanager
def run_smtp_sink() -> Iterator[SmtpSink]:
    sink = SmtpSink()
    controller = Controller(
        sink, LOOPBACK, sink.port, ready_timeout=START_TIMEOUT_S, server_hostname="localhost"
    )
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()
