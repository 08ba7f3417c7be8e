from typing import assert_never
from uuid import UUID

from sqlalchemy import select

from spoorline.dogs import service as dogs
from spoorline.dogs.models import Dog
from spoorline.errors import ApiError, ErrorBody, NotFoundError
from spoorline.sync import schemas
from spoorline.sync.entities import Record, SyncedModel
from spoorline.sync.models import AppliedChange
from spoorline.sync.schemas import Change, ChangeResult, CursorAdvance, PushResponse
from spoorline.sync.writer import SyncWriter
from spoorline.tracks import service as tracks
from spoorline.tracks.models import Track
from spoorline.users import service as users
from spoorline.users.models import User
from spoorline.walks import service as walks
from spoorline.walks.models import Walk

VERBATIM_WALK_FIELDS = {"notes", "shared", "events", "marker_overrides", "outcome"}


async def apply_changes(writer: SyncWriter, *, changes: list[Change]) -> PushResponse:
    """Each change runs in a savepoint, so a refusal undoes that change only."""
    applied_ids = set(
        await writer.session.scalars(
            select(AppliedChange.id).where(
                AppliedChange.user_id == writer.user_id,
                AppliedChange.id.in_([change.id for change in changes]),
            )
        )
    )
    since = writer.last_revision
    is_verbatim = not applied_ids and all(map(_is_stored_verbatim, changes))
    results = []
    for change in changes:
        try:
            if change.id in applied_ids:
                # After a lost reply, the device has reapplied the change over newer rows.
                await writer.resend(change.record_id)
            else:
                async with writer.session.begin_nested():
                    await _apply_change(writer, change)
                    writer.session.add(AppliedChange(user_id=writer.user_id, id=change.id))
                applied_ids.add(change.id)
        except ApiError as error:
            results.append(_build_result(change, error.body))
        else:
            results.append(_build_result(change, None))
    # Without the advance, the device's next pull would download its own walk again, path included.
    advance = CursorAdvance(since=str(since), cursor=str(writer.last_revision))
    return PushResponse(results=results, cursor_advance=advance if is_verbatim else None)


def _is_stored_verbatim(change: Change) -> bool:
    """Whether applying `change` has the same effect here as it had on the device."""
    if not isinstance(change, schemas.WalkUpdate):
        return False
    fields = change.fields
    return fields.outcome is not None and fields.get_given_fields().keys() <= VERBATIM_WALK_FIELDS


def _build_result(change: Change, refusal: ErrorBody | None) -> ChangeResult:
    return ChangeResult(
        change_id=change.id,
        status="refused" if refusal else "applied",
        code=refusal.code if refusal else None,
        message=refusal.message if refusal else None,
    )


async def _apply_change(writer: SyncWriter, change: Change) -> None:
    record_id = change.record_id
    match change:
        case schemas.UserUpdate():
            if user := await _find_update_target(writer, User, record_id):
                await users.update_user(writer, user, fields=change.fields)
        case schemas.DogCreate():
            if await _needs_insert(writer, Dog, record_id):
                await dogs.create_dog(writer, record_id, fields=change.fields)
        case schemas.DogUpdate():
            if dog := await _find_update_target(writer, Dog, record_id):
                await dogs.update_dog(writer, dog, fields=change.fields)
        case schemas.DogDelete():
            if dog := await writer.find_referenced_record(Dog, record_id):
                await dogs.delete_dog(writer, dog)
        case schemas.TrackCreate():
            if await _needs_insert(writer, Track, record_id):
                await tracks.create_track(writer, record_id, fields=change.fields)
        case schemas.TrackUpdate():
            if track := await _find_update_target(writer, Track, record_id):
                await tracks.update_track(writer, track, fields=change.fields)
        case schemas.TrackDelete():
            if track := await writer.find_referenced_record(Track, record_id):
                await tracks.delete_track(writer, track, walk_ids=change.fields.walk_ids)
        case schemas.WalkCreate():
            if await _needs_insert(writer, Walk, record_id):
                await walks.create_walk(writer, record_id, fields=change.fields)
        case schemas.WalkUpdate():
            if walk := await _find_update_target(writer, Walk, record_id):
                await walks.update_walk(writer, walk, fields=change.fields)
        case schemas.WalkDiscard():
            if walk := await writer.find_referenced_record(Walk, record_id):
                await walks.discard_walk(writer, walk)
        case _:
            assert_never(change)


async def _needs_insert(writer: SyncWriter, model: type[SyncedModel], record_id: UUID) -> bool:
    """An existing record wins over a second create."""
    entry = await writer.find_entry(model, record_id)
    if entry is None or entry.is_deleted:
        return True
    await writer.resend(record_id)
    return False


async def _find_update_target(
    writer: SyncWriter, model: type[Record], record_id: UUID
) -> Record | None:
    """A tombstone wins over an update."""
    entry = await writer.find_entry(model, record_id)
    if entry is None:
        raise NotFoundError("This record isn't backed up yet.")
    if entry.is_deleted:
        await writer.resend(record_id)
        return None
    return await writer.session.get_one(model, record_id)
