from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sprechzeit.auth.dependencies import CurrentUser, StaffPracticeId
from sprechzeit.database import DatabaseSession
from sprechzeit.pagination import Pagination
from sprechzeit.realtime.events import Events
from sprechzeit.requests import service
from sprechzeit.requests.models import RequestStatus, RequestType
from sprechzeit.requests.schemas import (
    RequestCreate,
    RequestOrder,
    RequestPage,
    RequestResponse,
    RequestUpdate,
)
from sprechzeit.settings import AppSettings

router = APIRouter(tags=["requests"])

StatusFilter = Annotated[list[RequestStatus], Query(alias="status", default_factory=list)]


@router.post("/requests", status_code=201)
def create_request(
    body: RequestCreate,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    events: Events,
) -> RequestResponse:
    return service.create_request(session, events, settings, user, body)


@router.get("/requests")
def list_my_requests(
    user: CurrentUser,
    statuses: StatusFilter,
    page: Pagination,
    session: DatabaseSession,
    practice_id: Annotated[UUID | None, Query(alias="practiceId")] = None,
) -> RequestPage:
    """The caller's own requests, newest first."""
    return service.list_user_requests(session, user, statuses, practice_id, page)


@router.get("/requests/{request_id}")
def get_request(request_id: UUID, user: CurrentUser, session: DatabaseSession) -> RequestResponse:
    return RequestResponse.model_validate(service.get_request(session, user, request_id))


@router.patch("/requests/{request_id}")
def update_request(
    request_id: UUID,
    body: RequestUpdate,
    user: CurrentUser,
    session: DatabaseSession,
    events: Events,
) -> RequestResponse:
    """The sender withdraws; the practice's staff accept, decline or complete."""
    return service.update_request(session, events, user, request_id, body)


@router.get("/practices/{practice_id}/requests")
def list_practice_requests(
    practice_id: StaffPracticeId,
    statuses: StatusFilter,
    page: Pagination,
    session: DatabaseSession,
    request_type: Annotated[RequestType | None, Query(alias="type")] = None,
    order: RequestOrder = RequestOrder.OLDEST,
) -> RequestPage:
    return service.list_practice_requests(session, practice_id, statuses, request_type, order, page)
