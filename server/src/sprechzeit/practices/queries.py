"""The query parameters of the two lists that most requests go to."""

from typing import Annotated, Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import Field, ValidationError

from sprechzeit.clock import get_now
from sprechzeit.pagination import CURSOR_PATTERN, DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest
from sprechzeit.practices.enums import FederalState, PracticeKind
from sprechzeit.schemas import Instant, Schema

QueryText = Annotated[str, Field(max_length=200)]


class ListQuery(Schema):
    open_at: Instant = Field(default_factory=get_now, description="Defaults to now")
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE
    cursor: Annotated[str, Field(pattern=CURSOR_PATTERN)] | None = None

    @property
    def page(self) -> PageRequest:
        return PageRequest(self.limit, int(self.cursor or 0))


class SearchQuery(ListQuery):
    q: QueryText = ""
    kind: PracticeKind | None = None


class OpenListQuery(ListQuery):
    lat: Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)] | None = None
    town: QueryText = Field("", description="A name or a postal code, in place of a position")
    state: FederalState | None = Field(None, description="Tells towns of the same name apart")
    specialty: QueryText = Field("", description="An id, label or synonym from the catalogue")


QueryModel = TypeVar("QueryModel", bound=ListQuery)


def parse_query(model: type[QueryModel], request: Request) -> QueryModel:
    """Validate all parameters in one call. FastAPI inspects each one's type on every request."""
    try:
        return model.model_validate(dict(request.query_params))
    except ValidationError as error:
        errors = [item | {"loc": ("query", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from error


def describe_query(model: type[ListQuery]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that calls `parse_query`."""
    properties = model.model_json_schema(ref_template="#/components/schemas/{model}")["properties"]
    return {
        "parameters": [
            {"name": name, "in": "query", "required": False, "schema": schema}
            for name, schema in properties.items()
        ]
    }
