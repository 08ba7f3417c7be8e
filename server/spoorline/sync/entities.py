"""The models that sync, with their names and wire schemas."""

from typing import Literal, TypeVar

from spoorline.dogs.models import Dog
from spoorline.dogs.schemas import DogRecord
from spoorline.schemas import Schema
from spoorline.tracks.models import Track
from spoorline.tracks.schemas import TrackRecord
from spoorline.users.models import User
from spoorline.users.schemas import UserRecord
from spoorline.walks.models import Walk
from spoorline.walks.schemas import WalkRecord

Entity = Literal["user", "dog", "track", "walk"]
SyncedModel = User | Dog | Track | Walk
Record = TypeVar("Record", User, Dog, Track, Walk)

ENTITY_BY_MODEL: dict[type[SyncedModel], Entity] = {
    User: "user",
    Dog: "dog",
    Track: "track",
    Walk: "walk",
}
SCHEMA_BY_MODEL: dict[type[SyncedModel], type[Schema]] = {
    User: UserRecord,
    Dog: DogRecord,
    Track: TrackRecord,
    Walk: WalkRecord,
}


def measure_record_bytes(record: SyncedModel) -> int:
    return len(SCHEMA_BY_MODEL[type(record)].model_validate(record).model_dump_json().encode())
