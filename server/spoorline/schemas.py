"""The base class and the scalar types of all request and response bodies."""

import math
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from spoorline import limits

MAX_EPOCH_MS = 32_503_680_000_000  # The year 3000.


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,  # Keeps coordinates out of logged tracebacks.
    )

    def get_given_fields(self) -> dict[str, Any]:
        """Returns the fields that the request set, by attribute name, with nested models intact."""
        return {name: getattr(self, name) for name in self.model_fields_set}


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain the NUL character")
    return text


def round_fraction(value: object) -> object:
    """iOS reports fractional milliseconds, which are no reason to refuse a recording."""
    return round(value) if isinstance(value, float) and math.isfinite(value) else value


WithoutNul = AfterValidator(reject_nul)
Trimmed = StringConstraints(strip_whitespace=True, min_length=1)

EpochMs = Annotated[int, Field(ge=0, le=MAX_EPOCH_MS), BeforeValidator(round_fraction)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Percentage = Annotated[float, Field(ge=0, le=100)]
Identifier = Annotated[str, Field(max_length=100), WithoutNul]
Notes = Annotated[str, Field(max_length=limits.MAX_NOTES_LENGTH), WithoutNul]
CorridorM = Annotated[float, Field(ge=limits.MIN_CORRIDOR_M, le=limits.MAX_CORRIDOR_M)]
LineLengthM = Annotated[float, Field(ge=0, le=limits.MAX_LINE_LENGTH_M)]
