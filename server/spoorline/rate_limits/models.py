from sqlalchemy.orm import Mapped, mapped_column

from spoorline.database import Model


class RateCounter(Model):
    __tablename__ = "rate_counters"

    # An email address, a client address or a user id.
    subject: Mapped[str] = mapped_column(primary_key=True)
    scope: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[int] = mapped_column(index=True)
