from typing import Any
from uuid import UUID

from spoorline.dogs.models import Dog
from spoorline.errors import InvalidInputError, NotFoundError
from spoorline.feed.posts import reconcile_post
from spoorline.sync.writer import SyncWriter
from spoorline.tracks.models import Track
from spoorline.walks.models import Walk
from spoorline.walks.schemas import WalkCreateFields, WalkUpdateFields
from spoorline.weather.queue import queue_walk_weather

FIELDS_FROZEN_WHEN_CLOSED = {"dog_id", "line_length_m", "recording", "state"}


async def create_walk(writer: SyncWriter, walk_id: UUID, *, fields: WalkCreateFields) -> None:
    track = await writer.find_referenced_record(Track, fields.track_id)
    if track is None:
        raise NotFoundError("This walk's trail isn't backed up yet.", code="missing_track")
    await _check_dog(writer, fields.dog_id)
    walk = Walk(id=walk_id, owner_id=writer.user_id, **dict(fields))
    _check_outcome(walk)
    await writer.add_record(walk)
    queue_walk_weather(writer.session, track=track, walk=walk)
    await reconcile_post(writer, walk=walk)


async def update_walk(writer: SyncWriter, walk: Walk, *, fields: WalkUpdateFields) -> None:
    columns = fields.get_given_fields()
    if walk.state == "closed":
        columns = _drop_frozen_fields(columns)
    if "dog_id" in columns:
        await _check_dog(writer, columns["dog_id"])
    walk.set_fields(columns)
    _check_outcome(walk)
    await writer.mark_changed(walk)
    await reconcile_post(writer, walk=walk)


async def discard_walk(writer: SyncWriter, walk: Walk) -> None:
    """A walk that another device has closed survives."""
    if walk.state == "review":
        await writer.delete_record(walk)
    else:
        await writer.resend(walk.id)


def _drop_frozen_fields(columns: dict[str, Any]) -> dict[str, Any]:
    """A closed walk's outcome can change, but it cannot be cleared."""
    return {
        name: value
        for name, value in columns.items()
        if name not in FIELDS_FROZEN_WHEN_CLOSED and not (name == "outcome" and value is None)
    }


async def _check_dog(writer: SyncWriter, dog_id: UUID) -> None:
    if await writer.find_referenced_record(Dog, dog_id) is None:
        raise NotFoundError("This walk's dog isn't backed up yet.", code="missing_dog")


def _check_outcome(walk: Walk) -> None:
    if walk.state == "closed" and walk.outcome is None:
        raise InvalidInputError("Choose an outcome to close the walk.", code="outcome_required")
