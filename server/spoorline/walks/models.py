from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from spoorline.database import Model, TypedJson, UserReference, UuidKey
from spoorline.geometry import EncodedPath, Outline, TimeRange
from spoorline.walks.schemas import (
    MarkerOverrides,
    Metrics,
    Outcome,
    Recording,
    WalkEvents,
    WalkState,
)
from spoorline.weather.schemas import AgeingWeather, Weather


class Walk(Model):
    __tablename__ = "walks"

    id: Mapped[UuidKey]
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    track_id: Mapped[UUID] = mapped_column(ForeignKey("tracks.id", ondelete="CASCADE"), index=True)
    dog_id: Mapped[UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"), index=True)
    start: Mapped[int]
    end: Mapped[int]
    state: Mapped[WalkState] = mapped_column(Text)
    corridor_m: Mapped[float]
    voice_every_m: Mapped[float | None]
    auto_end: Mapped[bool]
    auto_ended: Mapped[bool]
    line_length_m: Mapped[float]
    was_hidden: Mapped[bool]
    revealed_at: Mapped[int | None]
    relaid_at: Mapped[int | None]
    outcome: Mapped[Outcome | None] = mapped_column(Text)
    notes: Mapped[str | None]
    shared: Mapped[bool]
    created_at: Mapped[int]
    events: Mapped[WalkEvents] = mapped_column(TypedJson(WalkEvents))
    marker_overrides: Mapped[MarkerOverrides] = mapped_column(TypedJson(MarkerOverrides))
    walk_weather: Mapped[Weather | None] = mapped_column(TypedJson(Weather))
    ageing_weather: Mapped[AgeingWeather | None] = mapped_column(TypedJson(AgeingWeather))
    # The parts of `recording` are separate columns, so that the feed reads no path.
    metrics: Mapped[Metrics] = mapped_column(TypedJson(Metrics))
    trim: Mapped[TimeRange | None] = mapped_column(TypedJson(TimeRange))
    outline: Mapped[Outline] = mapped_column(TypedJson(Outline))
    path: Mapped[EncodedPath] = mapped_column(TypedJson(EncodedPath))

    @property
    def recording(self) -> Recording:
        return Recording(path=self.path, trim=self.trim, outline=self.outline, metrics=self.metrics)

    @recording.setter
    def recording(self, recording: Recording) -> None:
        self.set_fields(dict(recording))
