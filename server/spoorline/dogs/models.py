from datetime import date
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from spoorline.database import Model, UserReference, UuidKey


def build_photo_url(photo_id: UUID | None) -> str | None:
    return None if photo_id is None else f"/photos/{photo_id}"


class Dog(Model):
    __tablename__ = "dogs"

    id: Mapped[UuidKey]
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    name: Mapped[str]
    breed: Mapped[str | None]
    birth_date: Mapped[date | None]
    photo_id: Mapped[UUID | None]
    archived: Mapped[bool]
    line_length_m: Mapped[float | None]
    created_at: Mapped[int]

    @property
    def photo_url(self) -> str | None:
        return build_photo_url(self.photo_id)
