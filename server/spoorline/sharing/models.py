from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from spoorline.database import Model, UserReference


class ShareCode(Model):
    __tablename__ = "share_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    # The expiry job clears this and keeps the row, so that the code still answers 410.
    track_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tracks.id", ondelete="CASCADE"), index=True
    )
    created_by: Mapped[UserReference] = mapped_column(index=True)
    blind: Mapped[bool]
    expires_at: Mapped[int]
