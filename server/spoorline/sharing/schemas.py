from uuid import UUID

from spoorline.geometry import Coordinate, EncodedPath, Outline
from spoorline.schemas import EpochMs, Schema
from spoorline.tracks.schemas import MarkerRecord, TrackType
from spoorline.weather.schemas import Weather


class FriendTrackSummary(Schema):
    """`outline` is null when the track is hidden for the viewer."""

    id: UUID
    origin_id: UUID | None
    name: str
    type: TrackType
    blood_ml: int | None
    laid_start: EpochMs
    laid_end: EpochMs
    length_m: float
    target_age_h: float | None
    created_at: EpochMs
    hidden: bool
    start: Coordinate
    start_note: str | None
    outline: Outline | None


class FriendTrackPage(Schema):
    tracks: list[FriendTrackSummary]
    next_cursor: str | None


class FriendTrack(FriendTrackSummary):
    """`path` and `notes` are null and `markers` is empty when the track is hidden."""

    lay_weather: Weather | None
    notes: str | None
    path: EncodedPath | None
    markers: list[MarkerRecord]


class CopyRequest(Schema):
    """The app chooses `copyId`, so that a retry makes no second copy."""

    copy_id: UUID


class ShareCodeRequest(Schema):
    track_id: UUID
    blind: bool


class ShareCodeRecord(Schema):
    code: str
    expires_at: EpochMs
    blind: bool
