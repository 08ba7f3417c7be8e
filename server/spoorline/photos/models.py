from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from spoorline.database import Model, UuidKey


class Photo(Model):
    __tablename__ = "photos"

    id: Mapped[UuidKey]
    dog_id: Mapped[UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"), unique=True)
    jpeg: Mapped[bytes]
