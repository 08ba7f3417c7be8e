"""Fixed-window counters in the database, shared by all server processes."""

import math
from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, case, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.clock import MS_PER_HOUR, MS_PER_SECOND, get_now_ms
from spoorline.database import build_upsert
from spoorline.errors import RateLimitedError
from spoorline.rate_limits.models import RateCounter


@dataclass(frozen=True)
class RateLimit:
    scope: str
    max_attempts: int
    window_ms: int
    message: str
    code: str = "rate_limited"
    # When true, the last allowed attempt restarts the window, which makes it a full lockout.
    is_lockout: bool = False


CODE_LOOKUP_LIMIT = RateLimit(
    scope="code_lookup",
    max_attempts=30,
    window_ms=MS_PER_HOUR,
    message="Too many unknown codes. The limit is 30 an hour, so try again later.",
)


async def count_attempt(session: AsyncSession, limit: RateLimit, *, subject: str) -> None:
    """Counts and commits before the attempt is made, so parallel attempts cannot pass `limit`."""
    now = get_now_ms()
    is_expired = RateCounter.expires_at <= now
    next_count = RateCounter.attempt_count + 1
    restarts_window = is_expired
    if limit.is_lockout:
        restarts_window = is_expired | (next_count == limit.max_attempts)
    result = await session.execute(
        build_upsert(session, RateCounter)
        .values(
            subject=subject, scope=limit.scope, attempt_count=1, expires_at=now + limit.window_ms
        )
        .on_conflict_do_update(
            index_elements=[RateCounter.subject, RateCounter.scope],
            set_={
                "attempt_count": case((is_expired, 1), else_=next_count),
                "expires_at": case(
                    (restarts_window, now + limit.window_ms), else_=RateCounter.expires_at
                ),
            },
        )
        .returning(RateCounter.attempt_count, RateCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    await session.commit()
    if attempt_count > limit.max_attempts:
        raise _build_refusal(limit, expires_at)


async def check_not_exhausted(session: AsyncSession, limit: RateLimit, *, subject: str) -> None:
    """Raises what the next `count_attempt` would raise, without counting."""
    expires_at = await session.scalar(
        select(RateCounter.expires_at).where(
            _match_counter(limit, subject),
            RateCounter.attempt_count >= limit.max_attempts,
            RateCounter.expires_at > get_now_ms(),
        )
    )
    if expires_at is not None:
        raise _build_refusal(limit, expires_at)


async def refund_attempt(session: AsyncSession, limit: RateLimit, *, subject: str) -> None:
    """Takes back an attempt that turned out not to count, such as a successful look-up."""
    await session.execute(
        update(RateCounter)
        .where(_match_counter(limit, subject))
        .values(attempt_count=RateCounter.attempt_count - 1)
    )


async def reset_counter(session: AsyncSession, limit: RateLimit, *, subject: str) -> None:
    await session.execute(delete(RateCounter).where(_match_counter(limit, subject)))


def _match_counter(limit: RateLimit, subject: str) -> ColumnElement[bool]:
    return and_(RateCounter.subject == subject, RateCounter.scope == limit.scope)


def _build_refusal(limit: RateLimit, expires_at: int) -> RateLimitedError:
    retry_after_s = max(1, math.ceil((expires_at - get_now_ms()) / MS_PER_SECOND))
    return RateLimitedError(limit.message, code=limit.code, retry_after_s=retry_after_s)
