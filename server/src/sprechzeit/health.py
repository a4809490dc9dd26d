from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sprechzeit.database import DatabaseSession
from sprechzeit.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    session.execute(select(1))
    return HealthResponse()
