from uuid import UUID, uuid4

from anyio import CapacityLimiter, to_thread
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.dogs.models import Dog
from spoorline.errors import NotFoundError
from spoorline.events.bus import EventBus
from spoorline.friends.access import select_visible_user_ids
from spoorline.photos.images import encode_photo
from spoorline.photos.models import Photo
from spoorline.sync.writer import SyncWriter, open_writer

# A 50-megapixel PNG takes 200 MB to decode.
DECODE_LIMITER = CapacityLimiter(2)


async def replace_photo(
    session: AsyncSession, event_bus: EventBus, *, user_id: UUID, dog_id: UUID, data: bytes
) -> str:
    """Returns the URL of the stored photo."""
    await session.commit()  # Releases the connection before decoding.
    jpeg = await to_thread.run_sync(encode_photo, data, limiter=DECODE_LIMITER)
    photo = Photo(id=uuid4(), dog_id=dog_id, jpeg=jpeg)
    async with open_writer(session, event_bus, user_id=user_id) as writer:
        dog = await _reset_photo(writer, dog_id=dog_id, photo_id=photo.id)
        session.add(photo)
    return str(dog.photo_url)


async def delete_photo(writer: SyncWriter, *, dog_id: UUID) -> None:
    await _reset_photo(writer, dog_id=dog_id, photo_id=None)


async def get_photo(session: AsyncSession, *, viewer_id: UUID, photo_id: UUID) -> bytes:
    jpeg = await session.scalar(
        select(Photo.jpeg)
        .join(Dog)
        .where(Photo.id == photo_id, Dog.owner_id.in_(select_visible_user_ids(viewer_id)))
    )
    if jpeg is None:
        raise NotFoundError("That photo is no longer available.")
    return jpeg


async def _reset_photo(writer: SyncWriter, *, dog_id: UUID, photo_id: UUID | None) -> Dog:
    """Deletes the dog's stored photo and points the dog at `photo_id`."""
    dog = await writer.find_record(Dog, dog_id)
    if dog is None:
        raise NotFoundError("That dog isn't in your account.")
    await writer.session.execute(delete(Photo).where(Photo.dog_id == dog_id))
    dog.photo_id = photo_id
    await writer.mark_changed(dog)
    writer.notify_friends("feed")
    return dog
