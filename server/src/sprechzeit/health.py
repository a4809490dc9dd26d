from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sprechzeit.database import AppDatabase
from sprechzeit.schemas import Schema

router = APIRouter(tags=["health"])

SELECT_ONE = select(1)


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(database: AppDatabase) -> HealthResponse:
    await database.run_query(lambda connection: connection.scalar(SELECT_ONE))
    return HealthResponse()
