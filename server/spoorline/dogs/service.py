from uuid import UUID

from sqlalchemy import exists, select

from spoorline.dogs.models import Dog
from spoorline.dogs.schemas import DogCreateFields, DogUpdateFields
from spoorline.sync.writer import SyncWriter
from spoorline.tracks.models import Track
from spoorline.walks.models import Walk


async def create_dog(writer: SyncWriter, dog_id: UUID, *, fields: DogCreateFields) -> None:
    await writer.add_record(Dog(id=dog_id, owner_id=writer.user_id, **dict(fields)))


async def update_dog(writer: SyncWriter, dog: Dog, *, fields: DogUpdateFields) -> None:
    dog.set_fields(fields.get_given_fields())
    await writer.mark_changed(dog)
    if "name" in fields.model_fields_set:
        writer.notify_friends("feed")


async def delete_dog(writer: SyncWriter, dog: Dog) -> None:
    """Archives `dog` instead if it has walks."""
    if await writer.session.scalar(select(exists().where(Walk.dog_id == dog.id))):
        dog.archived = True
        await writer.mark_changed(dog)
        return
    for track in await writer.session.scalars(select(Track).where(Track.dog_id == dog.id)):
        track.dog_id = None
        await writer.mark_changed(track)
    await writer.delete_record(dog)
