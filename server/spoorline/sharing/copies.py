from uuid import UUID, uuid4

from spoorline.clock import get_now_ms
from spoorline.errors import ConflictError, NotFoundError
from spoorline.sync.writer import SyncWriter
from spoorline.tracks.models import Track
from spoorline.tracks.schemas import TrackCreateFields
from spoorline.tracks.service import create_track


async def copy_track(writer: SyncWriter, source: Track, *, copy_id: UUID, hidden: bool) -> Track:
    """Creates an independent copy of `source`, or returns the one that `copy_id` already names."""
    existing = await writer.find_referenced_record(Track, copy_id)
    if existing is not None:
        if existing.copied_from_id != source.id:
            raise ConflictError("Another of your trails has this id.", field="copyId")
        return existing
    if not source.markers:  # The owner deleted the track between its query and its markers' query.
        raise NotFoundError("That trail is no longer available.")

    fields = TrackCreateFields.model_validate(source)
    fields.markers = [marker.model_copy(update={"id": uuid4()}) for marker in fields.markers]
    fields.copied_from_id = source.id
    fields.origin_id = source.root_id
    fields.hidden = hidden
    fields.dog_id = None
    fields.created_at = get_now_ms()
    return await create_track(writer, copy_id, fields=fields)
