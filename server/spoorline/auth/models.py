from sqlalchemy.orm import Mapped, mapped_column

from spoorline.database import Model, UserReference, UuidKey


class SignInCode(Model):
    __tablename__ = "sign_in_codes"

    id: Mapped[UuidKey]
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    expires_at: Mapped[int]


class AuthSession(Model):
    """A token is valid only while its row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    expires_at: Mapped[int] = mapped_column(index=True)
