from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib
import anyio

from spoorline.settings import Settings

SMTP_TIMEOUT_S = 8  # Below the app's 10 s, so that the app receives the error.


class MailError(Exception):
    """The mail server did not confirm the message."""


class MailRefusedError(MailError):
    """The mail server was unreachable or refused the message, so it cannot arrive."""


class Mailer(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings, timeout_s: float = SMTP_TIMEOUT_S) -> None:
        self._settings = settings
        self._timeout_s = timeout_s

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        _, sender_address = parseaddr(settings.smtp_from)
        message = EmailMessage()
        message["From"] = settings.smtp_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(body)
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        try:
            with anyio.fail_after(self._timeout_s):
                await aiosmtplib.send(
                    message,
                    recipients=[recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        # Only the class name is kept: an SMTP reply can quote the recipient's address.
        except (TimeoutError, aiosmtplib.SMTPServerDisconnected) as error:
            raise MailError(type(error).__name__) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailRefusedError(type(error).__name__) from error
