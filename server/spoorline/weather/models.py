from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from spoorline.database import Model, UuidKey

WeatherField = Literal["lay_weather", "walk_weather", "ageing_weather"]


class WeatherJob(Model):
    """A request to fill one weather field of a track, or of a walk on that track."""

    __tablename__ = "weather_jobs"

    id: Mapped[UuidKey] = mapped_column(default=uuid4)
    owner_id: Mapped[UUID]
    track_id: Mapped[UUID] = mapped_column(ForeignKey("tracks.id", ondelete="CASCADE"), index=True)
    walk_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("walks.id", ondelete="CASCADE"), index=True
    )
    field: Mapped[WeatherField] = mapped_column(Text)
    lat: Mapped[float]
    lon: Mapped[float]
    # Equal for the weather at one time.
    start: Mapped[int]
    end: Mapped[int]
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[int] = mapped_column(index=True)
    expires_at: Mapped[int]
