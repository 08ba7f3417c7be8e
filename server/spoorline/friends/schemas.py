from typing import Literal
from uuid import UUID

from spoorline.codes import CodeInput
from spoorline.schemas import Schema

FriendshipState = Literal["pending", "accepted", "declined"]


class Friend(Schema):
    """A friendship as one of its two users sees it. `id` is the friendship's."""

    id: UUID
    user_id: UUID
    display_name: str
    state: FriendshipState
    direction: Literal["incoming", "outgoing"]


class FriendRequest(Schema):
    code: CodeInput


class FriendRequestResult(Friend):
    already_existed: bool


class FriendRequestAnswer(Schema):
    state: Literal["accepted", "declined"]
