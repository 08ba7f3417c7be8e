from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field, field_validator

from spoorline import limits
from spoorline.geometry import Coordinate, EncodedPath, Outline
from spoorline.schemas import EpochMs, Identifier, Notes, Schema, Trimmed, WithoutNul
from spoorline.weather.schemas import Weather

TrackType = Literal["blood", "drag", "hoof"]
MarkerKind = Literal["wound", "blood", "corner", "stop", "other"]
TrackName = Annotated[str, Trimmed, Field(max_length=limits.MAX_TRACK_NAME_LENGTH), WithoutNul]
BloodMl = Annotated[int, Field(ge=0, le=limits.MAX_BLOOD_ML)]
TargetAgeH = Annotated[float, Field(ge=0, le=limits.MAX_TARGET_AGE_H)]


class MarkerRecord(Coordinate):
    id: UUID
    seq: Annotated[int, Field(ge=0, lt=2**31)]
    kind: MarkerKind
    t: EpochMs
    note: Notes | None


class TrackCreateFields(Schema):
    name: TrackName
    type: TrackType
    blood_ml: BloodMl | None
    laid_start: EpochMs
    laid_end: EpochMs
    length_m: Annotated[float, Field(ge=limits.MIN_TRACK_LENGTH_M)]
    outline: Annotated[Outline, Field(min_length=1)]
    hidden: bool
    copied_from_id: UUID | None
    origin_id: UUID | None
    lay_weather: Weather | None = None
    notes: Notes | None
    start_note: Notes | None
    dog_id: UUID | None
    target_age_h: TargetAgeH | None
    template_id: Identifier | None
    created_at: EpochMs
    path: EncodedPath
    markers: Annotated[list[MarkerRecord], Field(min_length=1, max_length=limits.MAX_MARKERS)]

    @field_validator("path")
    @classmethod
    def check_point_count(cls, path: EncodedPath) -> EncodedPath:
        if len(path.t) < 2:
            raise ValueError("must have at least 2 points")
        return path

    @field_validator("markers")
    @classmethod
    def check_unique_ids(cls, markers: list[MarkerRecord]) -> list[MarkerRecord]:
        if len({marker.id for marker in markers}) < len(markers):
            raise ValueError("ids must be unique")
        return markers


class TrackUpdateFields(Schema):
    name: TrackName | MISSING = MISSING
    type: TrackType | MISSING = MISSING
    blood_ml: BloodMl | MISSING | None = MISSING
    hidden: bool | MISSING = MISSING
    notes: Notes | MISSING | None = MISSING
    start_note: Notes | MISSING | None = MISSING
    dog_id: UUID | MISSING | None = MISSING
    target_age_h: TargetAgeH | MISSING | None = MISSING


class TrackDeleteFields(Schema):
    walk_ids: Annotated[
        list[UUID],
        Field(
            max_length=limits.MAX_DELETED_WALKS,
            description="The walks whose deletion the user confirmed.",
        ),
    ]


class TrackRecord(TrackCreateFields):
    id: UUID
    lay_weather: Weather | None
