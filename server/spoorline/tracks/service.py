from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import load_only

from spoorline.dogs.models import Dog
from spoorline.sync.writer import SyncWriter
from spoorline.tracks.models import Marker, Track
from spoorline.tracks.schemas import TrackCreateFields, TrackUpdateFields
from spoorline.walks.models import Walk
from spoorline.weather.queue import queue_lay_weather

FEED_FIELDS = {"name", "type", "hidden"}


async def create_track(writer: SyncWriter, track_id: UUID, *, fields: TrackCreateFields) -> Track:
    columns = dict(fields)
    columns["root_id"] = columns.pop("origin_id") or track_id
    columns["dog_id"] = await _resolve_dog_id(writer, fields.dog_id)
    columns["markers"] = [Marker(**dict(marker)) for marker in fields.markers]
    track = Track(id=track_id, owner_id=writer.user_id, **columns)
    await writer.add_record(track)
    if track.lay_weather is None:
        queue_lay_weather(writer.session, track=track)
    writer.notify_friends("feed")  # The app also refreshes a friend's track list on this event.
    return track


async def update_track(writer: SyncWriter, track: Track, *, fields: TrackUpdateFields) -> None:
    columns = fields.get_given_fields()
    if "dog_id" in columns:
        columns["dog_id"] = await _resolve_dog_id(writer, columns["dog_id"])
    track.set_fields(columns)
    await writer.mark_changed(track)
    if FEED_FIELDS & columns.keys():
        writer.notify_friends("feed")


async def delete_track(writer: SyncWriter, track: Track, *, walk_ids: list[UUID]) -> None:
    """Deletes the walks in `walk_ids`. The track survives if it has any other walk."""
    confirmed_walks = await writer.session.scalars(
        select(Walk)
        .options(load_only(Walk.id, raiseload=True))
        .where(Walk.track_id == track.id, Walk.id.in_(walk_ids))
    )
    for walk in confirmed_walks:
        await writer.delete_record(walk)
    if await writer.session.scalar(select(exists().where(Walk.track_id == track.id))):
        await writer.resend(track.id)
    else:
        await writer.delete_record(track)
    writer.notify_friends("feed")


async def _resolve_dog_id(writer: SyncWriter, dog_id: UUID | None) -> UUID | None:
    """`dog_id` is a soft reference: an id that is not one of the user's dogs becomes null."""
    is_valid = dog_id is not None and await writer.find_record(Dog, dog_id) is not None
    return dog_id if is_valid else None
