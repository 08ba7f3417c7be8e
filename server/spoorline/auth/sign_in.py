import logging
import secrets
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.auth.hashing import hash_code, matches_hash
from spoorline.auth.mailer import MailError, MailRefusedError
from spoorline.auth.models import SignInCode
from spoorline.auth.rate_limits import (
    GUESS_LIMIT,
    RESEND_LIMIT,
    build_address_limit,
    build_client_limit,
)
from spoorline.auth.schemas import SignInResult
from spoorline.auth.sessions import issue_token
from spoorline.clock import MS_PER_MINUTE, get_now_ms
from spoorline.context import Context
from spoorline.errors import ApiError, UnavailableError
from spoorline.rate_limits.service import (
    check_not_exhausted,
    count_attempt,
    refund_attempt,
    reset_counter,
)
from spoorline.users.schemas import UserRecord
from spoorline.users.service import get_or_create_user

CODE_LIFETIME_MS = 10 * MS_PER_MINUTE
MAIL_SUBJECT = "{code} is your Spoorline code"
MAIL_BODY = """Your Spoorline sign-in code is {code}.

It works once, for 10 minutes. If you did not ask for it, ignore this mail.
"""

logger = logging.getLogger(__name__)


async def send_code(
    session: AsyncSession, context: Context, *, email: str, client_address: str
) -> None:
    await count_attempt(session, build_client_limit(context.settings), subject=client_address)
    await check_not_exhausted(session, GUESS_LIMIT, subject=email)
    await count_attempt(session, RESEND_LIMIT, subject=email)
    address_limit = build_address_limit(context.settings)
    await count_attempt(session, address_limit, subject=email)

    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = await hash_code(code)
    expires_at = get_now_ms() + CODE_LIFETIME_MS
    code_id = uuid4()
    session.add(SignInCode(id=code_id, email=email, code_hash=code_hash, expires_at=expires_at))
    await session.commit()

    try:
        await context.mailer.send_mail(
            recipient=email,
            subject=MAIL_SUBJECT.format(code=code),
            body=MAIL_BODY.format(code=code),
        )
    except MailError as error:
        logger.warning("SMTP delivery failed: %s", error)
        # After a timeout the message can still arrive, so its code stays valid and counted.
        if isinstance(error, MailRefusedError):
            await session.execute(delete(SignInCode).where(SignInCode.id == code_id))
            await refund_attempt(session, address_limit, subject=email)
        await reset_counter(session, RESEND_LIMIT, subject=email)
        await session.commit()
        raise UnavailableError(
            "We couldn't send the code. Try again.", code="mail_failed"
        ) from None


async def redeem_code(
    session: AsyncSession, context: Context, *, email: str, code: str, client_address: str
) -> SignInResult:
    await count_attempt(session, build_client_limit(context.settings), subject=client_address)
    await count_attempt(session, GUESS_LIMIT, subject=email)

    code_id = await _find_code_id(session, email=email, code=code)
    # Of parallel requests with the same code, only one deletes the row.
    deletion = delete(SignInCode).where(SignInCode.id == code_id).returning(SignInCode.id)
    if await session.scalar(deletion) is None:
        raise ApiError("Wrong or expired code", code="wrong_code", field="code")

    await reset_counter(session, GUESS_LIMIT, subject=email)
    await reset_counter(session, RESEND_LIMIT, subject=email)
    user = await get_or_create_user(session, context.event_bus, email=email)
    token = issue_token(session, context.settings, user_id=user.id)
    return SignInResult(token=token, user=UserRecord.model_validate(user))


async def _find_code_id(session: AsyncSession, *, email: str, code: str) -> UUID | None:
    candidates = await session.scalars(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.expires_at > get_now_ms())
        .order_by(SignInCode.expires_at.desc())
    )
    await session.commit()  # Releases the connection before hashing.
    for candidate in candidates:
        if await matches_hash(code, candidate.code_hash):
            return candidate.id
    return None
