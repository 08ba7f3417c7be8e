from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field

from spoorline import limits
from spoorline.schemas import CorridorM, EpochMs, Schema, Trimmed, WithoutNul

Units = Literal["km", "mi"]
DisplayName = Annotated[str, Trimmed, Field(max_length=limits.MAX_DISPLAY_NAME_LENGTH), WithoutNul]


class UserRecord(Schema):
    id: UUID
    email: str
    display_name: str | None
    friend_code: str
    units: Units
    default_corridor_m: float
    created_at: EpochMs


class UserUpdateFields(Schema):
    display_name: DisplayName | MISSING = MISSING
    units: Units | MISSING = MISSING
    default_corridor_m: CorridorM | MISSING = MISSING
