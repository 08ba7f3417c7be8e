from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.auth.models import SignInCode
from spoorline.events.bus import EventBus
from spoorline.friends.access import select_other_user_ids
from spoorline.rate_limits.models import RateCounter
from spoorline.users.models import User


async def delete_user(session: AsyncSession, event_bus: EventBus, *, user_id: UUID) -> None:
    """Foreign keys cascade to every table except the two that are keyed by email address."""
    other_user_ids = (await session.scalars(select_other_user_ids(user_id))).all()
    email = await session.scalar(delete(User).where(User.id == user_id).returning(User.email))
    await session.execute(delete(SignInCode).where(SignInCode.email == email))
    await session.execute(delete(RateCounter).where(RateCounter.subject.in_([email, str(user_id)])))
    await event_bus.publish(session, user_ids=[user_id], event_types=["session"])
    await event_bus.publish(session, user_ids=other_user_ids, event_types=["friends", "feed"])
