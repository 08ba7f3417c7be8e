"""Paths in the delta-coded form of client/lib/domain/pathCodec.ts."""

from itertools import accumulate, compress
from typing import Annotated, Self, TypeVar

from pydantic import Field, ValidationInfo, field_validator, model_validator

from spoorline import limits
from spoorline.schemas import EpochMs, Latitude, Longitude, Schema

MICRODEGREES_PER_DEGREE = 1_000_000
MAX_DEGREES = {"lat": 90, "lon": 180}
MAX_SAFE_INTEGER = 2**53 - 1

Delta = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
ColumnLimit = Field(max_length=limits.MAX_PATH_POINTS, fail_fast=True)
Outline = Annotated[list[tuple[Latitude, Longitude]], Field(max_length=limits.MAX_OUTLINE_VERTICES)]

ColumnValue = TypeVar("ColumnValue", int, int | None)


class Coordinate(Schema):
    lat: Latitude
    lon: Longitude


class TimeRange(Schema):
    start: EpochMs
    end: EpochMs


class EncodedPath(Schema):
    """Each value is the difference from the previous non-null value in its column."""

    lat: Annotated[list[Delta], ColumnLimit, Field(description="Microdegrees.")]
    lon: Annotated[list[Delta], ColumnLimit, Field(description="Microdegrees.")]
    t: Annotated[list[Delta], ColumnLimit, Field(description="Milliseconds.")]
    acc: Annotated[list[Delta], ColumnLimit, Field(description="Metres.")]
    alt: Annotated[list[Delta | None], ColumnLimit, Field(description="Decimetres, or empty.")]
    speed: Annotated[list[Delta | None], ColumnLimit, Field(description="cm/s, or empty.")]

    @field_validator("lat", "lon")
    @classmethod
    def check_coordinate_range(cls, deltas: list[int], info: ValidationInfo) -> list[int]:
        max_degrees = MAX_DEGREES[str(info.field_name)]
        if max(map(abs, accumulate(deltas)), default=0) > max_degrees * MICRODEGREES_PER_DEGREE:
            raise ValueError(f"every point must be within ±{max_degrees} degrees")
        return deltas

    @model_validator(mode="after")
    def check_column_lengths(self) -> Self:
        point_count = len(self.t)
        if any(len(column) != point_count for column in (self.lat, self.lon, self.acc)):
            raise ValueError("lat, lon, t and acc must have the same length")
        if any(len(column) not in (0, point_count) for column in (self.alt, self.speed)):
            raise ValueError("alt and speed must be empty or have the length of t")
        return self


def slice_path(path: EncodedPath, time_range: TimeRange) -> EncodedPath:
    """Returns the points of `path` within `time_range`, bounds included."""
    mask = [time_range.start <= t <= time_range.end for t in accumulate(path.t)]
    return EncodedPath(**{name: _filter_column(deltas, mask) for name, deltas in path})


def _filter_column(deltas: list[ColumnValue], mask: list[bool]) -> list[ColumnValue]:
    values = accumulate(delta or 0 for delta in deltas)
    filtered: list[ColumnValue] = []
    previous = 0
    for delta, value in compress(zip(deltas, values, strict=True), mask):
        if delta is None:
            filtered.append(None)
        else:
            filtered.append(value - previous)
            previous = value
    return filtered
