from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.database import build_upsert
from spoorline.errors import ApiError, ConflictError, NotFoundError
from spoorline.events.bus import EventBus
from spoorline.friends.models import Friendship, build_pair_key
from spoorline.friends.schemas import Friend, FriendRequestResult, FriendshipState
from spoorline.rate_limits.service import CODE_LOOKUP_LIMIT, count_attempt, refund_attempt
from spoorline.users.models import PUBLIC_NAME, User


async def list_friends(session: AsyncSession, *, user_id: UUID) -> list[Friend]:
    friends = await _query_friends(session, user_id, Friendship.state != "declined")
    return sorted(friends, key=lambda friend: friend.display_name.casefold())


async def add_friend(
    session: AsyncSession, event_bus: EventBus, *, user_id: UUID, code: str
) -> FriendRequestResult:
    other_id = await _look_up_code(session, user_id=user_id, code=code)
    new_id = uuid4()
    pair_key = build_pair_key(user_id, other_id)
    # On a conflict the no-op update locks and returns the pair's existing row.
    result = await session.scalars(
        build_upsert(session, Friendship)
        .values(id=new_id, from_id=user_id, to_id=other_id, state="pending", pair_key=pair_key)
        .on_conflict_do_update(index_elements=[Friendship.pair_key], set_={"pair_key": pair_key})
        .returning(Friendship)
    )
    friendship = result.one()
    previous_state = None if friendship.id == new_id else friendship.state

    if friendship.state == "declined":
        friendship.set_fields({"from_id": user_id, "to_id": other_id, "state": "pending"})
    elif friendship.state == "pending" and friendship.to_id == user_id:
        friendship.state = "accepted"

    await _notify_pair(session, event_bus, friendship)
    [friend] = await _query_friends(session, user_id, Friendship.id == friendship.id)
    return FriendRequestResult(**dict(friend), already_existed=friendship.state == previous_state)


async def answer_request(
    session: AsyncSession,
    event_bus: EventBus,
    *,
    user_id: UUID,
    friendship_id: UUID,
    state: FriendshipState,
) -> Friend:
    friendship = await _lock_friendship(session, friendship_id, Friendship.to_id == user_id)
    if friendship.state not in ("pending", state):
        raise ConflictError("You have already answered this request.")
    friendship.state = state
    await _notify_pair(session, event_bus, friendship)
    [friend] = await _query_friends(session, user_id, Friendship.id == friendship.id)
    return friend


async def remove_friend(
    session: AsyncSession, event_bus: EventBus, *, user_id: UUID, friendship_id: UUID
) -> None:
    friendship = await _lock_friendship(session, friendship_id, _match_user(user_id))
    await session.delete(friendship)
    await _notify_pair(session, event_bus, friendship)


async def _look_up_code(session: AsyncSession, *, user_id: UUID, code: str) -> UUID:
    await count_attempt(session, CODE_LOOKUP_LIMIT, subject=str(user_id))
    other_id = await session.scalar(select(User.id).where(User.friend_code == code))
    if other_id is None:
        raise NotFoundError("Nobody has that friend code.", code="unknown_code", field="code")
    if other_id == user_id:
        raise ApiError("That's your own friend code.", code="own_code", field="code")
    await refund_attempt(session, CODE_LOOKUP_LIMIT, subject=str(user_id))
    return other_id


def _match_user(user_id: UUID) -> ColumnElement[bool]:
    return (Friendship.from_id == user_id) | (Friendship.to_id == user_id)


async def _lock_friendship(
    session: AsyncSession, friendship_id: UUID, access_filter: ColumnElement[bool]
) -> Friendship:
    friendship = await session.scalar(
        select(Friendship).where(Friendship.id == friendship_id, access_filter).with_for_update()
    )
    if friendship is None:
        raise NotFoundError("That friend request no longer exists.")
    return friendship


async def _query_friends(
    session: AsyncSession, user_id: UUID, row_filter: ColumnElement[bool]
) -> list[Friend]:
    is_outgoing = Friendship.from_id == user_id
    rows = await session.execute(
        select(
            Friendship.id,
            Friendship.state,
            User.id.label("user_id"),
            PUBLIC_NAME.label("display_name"),
            case((is_outgoing, "outgoing"), else_="incoming").label("direction"),
        )
        .join(User, User.id == case((is_outgoing, Friendship.to_id), else_=Friendship.from_id))
        .where(_match_user(user_id), row_filter)
    )
    return [Friend.model_validate(row) for row in rows]


async def _notify_pair(session: AsyncSession, event_bus: EventBus, friendship: Friendship) -> None:
    user_ids = [friendship.from_id, friendship.to_id]
    await event_bus.publish(session, user_ids=user_ids, event_types=["friends", "feed"])
