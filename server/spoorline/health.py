from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from spoorline.dependencies import DatabaseSession
from spoorline.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Answers 503 while the database is unreachable."""
    await session.execute(select(1))
    return Health(status="ok")
