"""The public directory.

These routes serialize their own response, which saves FastAPI a second validation in a second
worker thread.
"""

from hashlib import sha256
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from pydantic import BaseModel

from sprechzeit.clock import get_now
from sprechzeit.database import DatabaseSession
from sprechzeit.pagination import Pagination
from sprechzeit.practices import detail, open_list, search, towns
from sprechzeit.practices.enums import FederalState, PracticeKind
from sprechzeit.practices.schemas import (
    OpenPracticePage,
    OpenPracticeQuery,
    PracticeDetail,
    PracticePage,
    SpecialtyPage,
    TownPage,
)
from sprechzeit.practices.specialties import SPECIALTIES
from sprechzeit.schemas import Instant

router = APIRouter(tags=["practices"])

QueryText = Annotated[str, Query(max_length=200)]
OpenAt = Annotated[Instant | None, Query(alias="openAt", description="Defaults to now")]


def build_json_response(body: BaseModel) -> Response:
    return Response(body.model_dump_json(), media_type="application/json")


@router.get("/specialties")
async def list_specialties() -> SpecialtyPage:
    """The whole catalogue, in one page."""
    return SpecialtyPage.model_validate({"items": SPECIALTIES, "next_cursor": None})


@router.get("/towns", response_model=TownPage)
def list_towns(session: DatabaseSession, page: Pagination, q: QueryText = "") -> Response:
    return build_json_response(towns.list_towns(session.connection(), q, page))


@router.get("/practices", response_model=PracticePage)
def search_practices(
    session: DatabaseSession,
    page: Pagination,
    q: QueryText = "",
    kind: PracticeKind | None = None,
    open_at: OpenAt = None,
) -> Response:
    body = search.search_practices(session.connection(), q, kind, open_at or get_now(), page)
    return build_json_response(body)


@router.get("/practices/open", response_model=OpenPracticePage)
def list_open_practices(
    session: DatabaseSession,
    page: Pagination,
    lat: Annotated[float | None, Query(ge=-90, le=90, allow_inf_nan=False)] = None,
    lng: Annotated[float | None, Query(ge=-180, le=180, allow_inf_nan=False)] = None,
    town: QueryText = "",
    state: FederalState | None = None,
    specialty: QueryText = "",
    open_at: OpenAt = None,
) -> Response:
    """Nearest first within 100 km of `lat` and `lng`, or by name in a town or postal code."""
    query = OpenPracticeQuery(lat, lng, town, state, specialty, open_at or get_now())
    return build_json_response(open_list.list_open_practices(session.connection(), query, page))


@router.get(
    "/practices/{practice_id}",
    response_model=PracticeDetail,
    responses={304: {"description": "The ETag in If-None-Match is current"}},
)
def get_practice(practice_id: UUID, request: Request, session: DatabaseSession) -> Response:
    response = build_json_response(detail.load_practice_detail(session, practice_id))
    etag = f'"{sha256(response.body).hexdigest()[:32]}"'
    if etag in request.headers.get("If-None-Match", ""):
        response = Response(status_code=304)
    response.headers.update({"ETag": etag, "Cache-Control": "no-cache"})
    return response
