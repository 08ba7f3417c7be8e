from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.clock import get_now_ms
from spoorline.codes import generate_code
from spoorline.database import build_upsert
from spoorline.events.bus import EventBus
from spoorline.sync.writer import SyncWriter, open_writer
from spoorline.users.models import User
from spoorline.users.schemas import UserUpdateFields


async def get_or_create_user(session: AsyncSession, event_bus: EventBus, *, email: str) -> User:
    # The insert does nothing after a concurrent sign-up or a friend code collision.
    while (user := await session.scalar(select(User).where(User.email == email))) is None:
        user_id = await session.scalar(
            build_upsert(session, User)
            .values(id=uuid4(), email=email, friend_code=generate_code(), created_at=get_now_ms())
            .on_conflict_do_nothing()
            .returning(User.id)
        )
        if user_id is not None:
            async with open_writer(session, event_bus, user_id=user_id) as writer:
                await writer.register_id(User, user_id)
                await writer.mark_changed(await session.get_one(User, user_id))
    return user


async def update_user(writer: SyncWriter, user: User, *, fields: UserUpdateFields) -> None:
    user.set_fields(fields.get_given_fields())
    await writer.mark_changed(user)
    if "display_name" in fields.model_fields_set:
        writer.notify_friends("friends", "feed")
