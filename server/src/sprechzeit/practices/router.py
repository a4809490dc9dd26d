"""The public directory.

The busy routes make one call to a worker thread, use no ORM session and serialize their own
response. `docs/performance.md` has the figures.
"""

from hashlib import sha256
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from pydantic_core import to_json

from sprechzeit.database import get_database
from sprechzeit.pagination import Pagination
from sprechzeit.practices import detail, open_list, search, towns
from sprechzeit.practices.queries import (
    OpenListQuery,
    QueryText,
    SearchQuery,
    describe_query,
    parse_query,
)
from sprechzeit.practices.schemas import (
    OpenPracticePage,
    PracticeDetail,
    PracticePage,
    SpecialtyPage,
    TownPage,
)
from sprechzeit.practices.specialties import SPECIALTIES

router = APIRouter(tags=["practices"])


def build_json_response(body: object) -> Response:
    return Response(to_json(body), media_type="application/json")


@router.get("/practices", response_model=PracticePage, openapi_extra=describe_query(SearchQuery))
async def search_practices(request: Request) -> Response:
    query = parse_query(SearchQuery, request)
    database = await get_database(request)
    return build_json_response(await database.run_query(search.search_practices, query))


@router.get(
    "/practices/open", response_model=OpenPracticePage, openapi_extra=describe_query(OpenListQuery)
)
async def list_open_practices(request: Request) -> Response:
    """Nearest first within 100 km of `lat` and `lng`, or by name in a town or postal code."""
    query = parse_query(OpenListQuery, request)
    database = await get_database(request)
    return build_json_response(await database.run_query(open_list.list_open_practices, query))


@router.get(
    "/practices/{practice_id}",
    response_model=PracticeDetail,
    responses={304: {"description": "The ETag in If-None-Match is current"}},
)
async def get_practice(practice_id: UUID, request: Request) -> Response:
    database = await get_database(request)
    content = to_json(await database.run_query(detail.load_practice_detail, practice_id))
    headers = {"ETag": f'"{sha256(content).hexdigest()[:32]}"'}
    if headers["ETag"] in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    return Response(content, headers=headers, media_type="application/json")


@router.get("/towns")
async def list_towns(
    request: Request, page: Pagination, q: Annotated[QueryText, Query()] = ""
) -> TownPage:
    database = await get_database(request)
    return await database.run_query(towns.list_towns, q, page)


@router.get("/specialties")
async def list_specialties() -> SpecialtyPage:
    """The whole catalogue, in one page."""
    return SpecialtyPage.model_validate({"items": SPECIALTIES, "next_cursor": None})
