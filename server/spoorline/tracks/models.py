from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from spoorline.database import Model, TypedJson, UserReference, UuidKey
from spoorline.geometry import EncodedPath, Outline
from spoorline.tracks.schemas import MarkerKind, TrackType
from spoorline.weather.schemas import Weather


class Marker(Model):
    __tablename__ = "markers"

    track_id: Mapped[UUID] = mapped_column(
        ForeignKey("tracks.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UuidKey]
    seq: Mapped[int]
    kind: Mapped[MarkerKind] = mapped_column(Text)
    lat: Mapped[float]
    lon: Mapped[float]
    t: Mapped[int]
    note: Mapped[str | None]


class Track(Model):
    __tablename__ = "tracks"
    __table_args__ = (
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "owner_id", "root_id"),
    )

    id: Mapped[UuidKey]
    owner_id: Mapped[UserReference]
    name: Mapped[str]
    type: Mapped[TrackType] = mapped_column(Text)
    blood_ml: Mapped[int | None]
    laid_start: Mapped[int]
    laid_end: Mapped[int]
    length_m: Mapped[float]
    hidden: Mapped[bool]
    # Neither is a foreign key, because a copy outlives its original.
    copied_from_id: Mapped[UUID | None]
    # The first track in the chain of copies; the track's own id on an original.
    root_id: Mapped[UUID]
    # The share code that this copy was imported with.
    imported_code: Mapped[str | None] = mapped_column(index=True)
    notes: Mapped[str | None]
    start_note: Mapped[str | None]
    dog_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("dogs.id", ondelete="SET NULL"), index=True
    )
    target_age_h: Mapped[float | None]
    template_id: Mapped[str | None]
    created_at: Mapped[int]
    lay_weather: Mapped[Weather | None] = mapped_column(TypedJson(Weather))
    outline: Mapped[Outline] = mapped_column(TypedJson(Outline))
    path: Mapped[EncodedPath] = mapped_column(TypedJson(EncodedPath))
    markers: Mapped[list[Marker]] = relationship(
        lazy="selectin", order_by=Marker.seq, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def origin_id(self) -> UUID | None:
        return None if self.root_id == self.id else self.root_id
