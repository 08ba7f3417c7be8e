from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field

from spoorline import limits
from spoorline.geometry import EncodedPath, Outline, TimeRange
from spoorline.schemas import CorridorM, EpochMs, LineLengthM, Notes, Percentage, Schema
from spoorline.weather.schemas import AgeingWeather, Weather

WalkState = Literal["review", "closed"]
Outcome = Literal["found", "not_found", "broken_off"]
MarkerVerdict = Literal["worked", "passed"]
MarkerIds = Annotated[list[UUID], Field(max_length=limits.MAX_MARKERS)]
MarkerOverrides = Annotated[dict[UUID, MarkerVerdict], Field(max_length=limits.MAX_MARKERS)]
NonNegative = Annotated[float, Field(ge=0)]
VoiceIntervalM = Annotated[
    float, Field(ge=limits.MIN_VOICE_INTERVAL_M, le=limits.MAX_VOICE_INTERVAL_M)
]


class Metrics(Schema):
    held_pct: Percentage
    max_dev_m: NonNegative
    excursions: Annotated[int, Field(ge=0, le=limits.MAX_PATH_POINTS)]
    worked_marker_ids: MarkerIds
    passed_marker_ids: MarkerIds
    distance_m: NonNegative
    duration_s: NonNegative
    age_h: float


class Recording(Schema):
    """One sync field, so that metrics never pair with another device's trim."""

    path: EncodedPath
    trim: TimeRange | None
    outline: Outline
    metrics: Metrics


class WalkEvent(Schema):
    id: UUID
    kind: Literal["indicated", "put_back"]
    t: EpochMs


WalkEvents = Annotated[list[WalkEvent], Field(max_length=limits.MAX_WALK_EVENTS)]


class WalkCreateFields(Schema):
    track_id: UUID
    dog_id: UUID
    start: EpochMs
    end: EpochMs
    state: WalkState
    corridor_m: CorridorM
    voice_every_m: VoiceIntervalM | None
    auto_end: bool
    auto_ended: bool
    line_length_m: LineLengthM
    was_hidden: bool
    revealed_at: EpochMs | None
    relaid_at: EpochMs | None
    recording: Recording
    outcome: Outcome | None
    notes: Notes | None
    shared: bool
    events: WalkEvents
    marker_overrides: MarkerOverrides
    created_at: EpochMs


class WalkUpdateFields(Schema):
    dog_id: UUID | MISSING = MISSING
    line_length_m: LineLengthM | MISSING = MISSING
    recording: Recording | MISSING = MISSING
    state: WalkState | MISSING = MISSING
    outcome: Outcome | MISSING | None = MISSING
    notes: Notes | MISSING | None = MISSING
    shared: bool | MISSING = MISSING
    events: WalkEvents | MISSING = MISSING
    marker_overrides: MarkerOverrides | MISSING = MISSING


class WalkRecord(WalkCreateFields):
    id: UUID
    walk_weather: Weather | None
    ageing_weather: AgeingWeather | None
