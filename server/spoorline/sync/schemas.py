from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from spoorline import limits
from spoorline.dogs.schemas import DogCreateFields, DogRecord, DogUpdateFields
from spoorline.schemas import Schema
from spoorline.tracks.schemas import (
    TrackCreateFields,
    TrackDeleteFields,
    TrackRecord,
    TrackUpdateFields,
)
from spoorline.users.schemas import UserRecord, UserUpdateFields
from spoorline.walks.schemas import WalkCreateFields, WalkRecord, WalkUpdateFields


class NoFields(Schema):
    pass


class BaseChange(Schema):
    id: UUID
    record_id: UUID


class UserUpdate(BaseChange):
    kind: Literal["user.update"]
    fields: UserUpdateFields


class DogCreate(BaseChange):
    kind: Literal["dog.create"]
    fields: DogCreateFields


class DogUpdate(BaseChange):
    kind: Literal["dog.update"]
    fields: DogUpdateFields


class DogDelete(BaseChange):
    kind: Literal["dog.delete"]
    fields: NoFields


class TrackCreate(BaseChange):
    kind: Literal["track.create"]
    fields: TrackCreateFields


class TrackUpdate(BaseChange):
    kind: Literal["track.update"]
    fields: TrackUpdateFields


class TrackDelete(BaseChange):
    kind: Literal["track.delete"]
    fields: TrackDeleteFields


class WalkCreate(BaseChange):
    kind: Literal["walk.create"]
    fields: WalkCreateFields


class WalkUpdate(BaseChange):
    kind: Literal["walk.update"]
    fields: WalkUpdateFields


class WalkDiscard(BaseChange):
    kind: Literal["walk.discard"]
    fields: NoFields


Change = Annotated[
    UserUpdate
    | DogCreate
    | DogUpdate
    | DogDelete
    | TrackCreate
    | TrackUpdate
    | TrackDelete
    | WalkCreate
    | WalkUpdate
    | WalkDiscard,
    Field(discriminator="kind"),
]


class PushRequest(Schema):
    changes: Annotated[list[Change], Field(max_length=limits.MAX_CHANGES, fail_fast=True)]


class ChangeResult(Schema):
    change_id: UUID
    status: Literal["applied", "refused"]
    code: str | None
    message: str | None


class CursorAdvance(Schema):
    """A device whose pull cursor is `since` already has everything up to `cursor`."""

    since: str
    cursor: str


class PushResponse(Schema):
    results: list[ChangeResult]
    cursor_advance: CursorAdvance | None


class Tombstone(Schema):
    entity: Literal["dog", "track", "walk"]
    id: UUID


class PullPage(Schema):
    cursor: str
    has_more: bool
    remaining_count: int
    user: UserRecord | None
    dogs: list[DogRecord]
    tracks: list[TrackRecord]
    walks: list[WalkRecord]
    tombstones: list[Tombstone]
