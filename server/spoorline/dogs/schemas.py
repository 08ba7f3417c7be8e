from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from spoorline import limits
from spoorline.schemas import EpochMs, LineLengthM, Schema, Trimmed, WithoutNul

DogName = Annotated[str, Trimmed, Field(max_length=limits.MAX_DOG_NAME_LENGTH), WithoutNul]
Breed = Annotated[str, Field(max_length=limits.MAX_BREED_LENGTH), WithoutNul]


class DogCreateFields(Schema):
    name: DogName
    breed: Breed | None
    birth_date: date | None
    archived: bool
    line_length_m: LineLengthM | None
    created_at: EpochMs


class DogUpdateFields(Schema):
    name: DogName | MISSING = MISSING
    breed: Breed | MISSING | None = MISSING
    birth_date: date | MISSING | None = MISSING
    archived: bool | MISSING = MISSING
    line_length_m: LineLengthM | MISSING | None = MISSING


class DogRecord(DogCreateFields):
    id: UUID
    photo_url: str | None
