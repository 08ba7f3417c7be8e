from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.auth.models import AuthSession
from spoorline.clock import MS_PER_DAY, MS_PER_SECOND, get_now_ms
from spoorline.errors import AccountDeletedError, UnauthorizedError
from spoorline.events.bus import EventBus
from spoorline.settings import Settings
from spoorline.users.models import User

SESSION_LIFETIME_MS = 180 * MS_PER_DAY
JWT_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 10_000

CALLER_QUERY = (
    select(User.id, User.last_revision)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"))
    .where(AuthSession.expires_at > bindparam("now"))
)


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    auth_session_id: UUID
    last_revision: int


def issue_token(session: AsyncSession, settings: Settings, *, user_id: UUID) -> str:
    expires_at = get_now_ms() + SESSION_LIFETIME_MS
    auth_session = AuthSession(id=uuid4(), user_id=user_id, expires_at=expires_at)
    session.add(auth_session)
    return encode_token(settings, auth_session)


def encode_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {
        "jti": str(auth_session.id),
        "sub": str(auth_session.user_id),
        "exp": auth_session.expires_at // MS_PER_SECOND,
    }
    return jwt.encode(claims, _load_key(settings.jwt_secret))


async def authenticate_token(session: AsyncSession, settings: Settings, *, token: str) -> Caller:
    auth_session_id, user_id = _decode_token(token, settings.jwt_secret)
    parameters = {"auth_session_id": auth_session_id, "now": get_now_ms()}
    row = (await session.execute(CALLER_QUERY, parameters)).first()
    if row is None:
        raise UnauthorizedError if await session.get(User, user_id) else AccountDeletedError
    return Caller(user_id=row.id, auth_session_id=auth_session_id, last_revision=row.last_revision)


async def revoke_session(session: AsyncSession, event_bus: EventBus, *, caller: Caller) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == caller.auth_session_id))
    await event_bus.publish(session, user_ids=[caller.user_id], event_types=["session"])


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def _decode_token(token: str, secret: SecretStr) -> tuple[UUID, UUID]:
    """Returns the session id and the user id.

    Only the signature check is cached. `CALLER_QUERY` checks expiry and revocation every time.
    """
    try:
        claims = jwt.decode(token, _load_key(secret), options={"require": ["jti", "sub"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["jti"]), UUID(claims["sub"])


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), JWT_ALGORITHM)
