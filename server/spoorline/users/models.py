from sqlalchemy import Text, func
from sqlalchemy.orm import Mapped, mapped_column

from spoorline.database import Model, UuidKey
from spoorline.limits import DEFAULT_CORRIDOR_M
from spoorline.users.schemas import Units


class User(Model):
    __tablename__ = "users"

    id: Mapped[UuidKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    friend_code: Mapped[str] = mapped_column(unique=True)
    units: Mapped[Units] = mapped_column(Text, default="km")
    default_corridor_m: Mapped[float] = mapped_column(default=DEFAULT_CORRIDOR_M)
    created_at: Mapped[int]
    # The sync counter. Only `SyncWriter` changes it, under this row's lock.
    last_revision: Mapped[int] = mapped_column(default=0)


# The name that other users see. `display_name` is null until profile setup has been pushed.
PUBLIC_NAME = func.coalesce(User.display_name, "Handler")
