from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from clipband.api.dependencies import ReadConnection
from clipband.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(connection: ReadConnection) -> Health:
    """Answers 200 when the database accepts queries, and 503 otherwise."""
    await connection.execute(select(1))
    return Health(status="ok")
