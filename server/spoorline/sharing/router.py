from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from spoorline.auth.dependencies import CurrentCaller
from spoorline.codes import CodeInput
from spoorline.dependencies import AppContext, DatabaseSession
from spoorline.pagination import CursorQuery, parse_cursor
from spoorline.sharing import friend_tracks, share_codes
from spoorline.sharing.schemas import (
    CopyRequest,
    FriendTrack,
    FriendTrackPage,
    ShareCodeRecord,
    ShareCodeRequest,
)
from spoorline.sync.dependencies import CallerWriter
from spoorline.tracks.schemas import TrackRecord

router = APIRouter(tags=["sharing"])

UserIdPath = Annotated[UUID, Path(alias="userId")]
TrackIdPath = Annotated[UUID, Path(alias="trackId")]
TrackIdQuery = Annotated[UUID, Query(alias="trackId")]


@router.get("/users/{userId}/tracks")
async def list_friend_tracks(
    owner_id: UserIdPath,
    caller: CurrentCaller,
    session: DatabaseSession,
    before: CursorQuery = None,
) -> FriendTrackPage:
    return await friend_tracks.list_tracks(
        session, viewer_id=caller.user_id, owner_id=owner_id, before=parse_cursor(before)
    )


@router.get("/users/{userId}/tracks/{trackId}")
async def get_friend_track(
    owner_id: UserIdPath, track_id: TrackIdPath, caller: CurrentCaller, session: DatabaseSession
) -> FriendTrack:
    return await friend_tracks.get_track(
        session, viewer_id=caller.user_id, owner_id=owner_id, track_id=track_id
    )


@router.post("/users/{userId}/tracks/{trackId}/copies")
async def copy_friend_track(
    owner_id: UserIdPath, track_id: TrackIdPath, body: CopyRequest, writer: CallerWriter
) -> TrackRecord:
    return await friend_tracks.copy_friend_track(
        writer, owner_id=owner_id, track_id=track_id, copy_id=body.copy_id
    )


@router.post("/share-codes")
async def create_share_code(body: ShareCodeRequest, writer: CallerWriter) -> ShareCodeRecord:
    """Returns a code that is valid for 30 days from now. `blind` also hides the original."""
    return await share_codes.create_code(writer, track_id=body.track_id, blind=body.blind)


@router.get("/share-codes")
async def list_share_codes(
    track_id: TrackIdQuery, caller: CurrentCaller, session: DatabaseSession
) -> list[ShareCodeRecord]:
    """Lists the caller's unexpired codes for a track."""
    return await share_codes.list_codes(session, user_id=caller.user_id, track_id=track_id)


@router.delete("/share-codes/{code}", status_code=204)
async def revoke_share_code(
    code: CodeInput, caller: CurrentCaller, session: DatabaseSession
) -> None:
    await share_codes.revoke_code(session, user_id=caller.user_id, code=code)


@router.post("/share-codes/{code}/import")
async def import_share_code(
    code: CodeInput,
    body: CopyRequest,
    caller: CurrentCaller,
    session: DatabaseSession,
    context: AppContext,
) -> TrackRecord:
    """Copies the track. A second import of the same code returns the existing copy."""
    return await share_codes.import_code(
        session, context.event_bus, user_id=caller.user_id, code=code, copy_id=body.copy_id
    )
