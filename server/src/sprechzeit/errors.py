"""The one error format of the API: `{code, message, fields?}`."""

from collections.abc import Mapping
from datetime import date
from http import HTTPStatus
from typing import Any
from uuid import UUID

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, Field
from pydantic.json_schema import SkipJsonSchema
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from sprechzeit.error_codes import ErrorCode

MAX_REPORTED_FIELDS = 20
HTTP_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    fields: dict[str, str] | SkipJsonSchema[None] = Field(
        default=None, description="A message per invalid field, by path such as `hours.2.opens`"
    )


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused"},
    "5XX": {"model": ErrorResponse, "description": "The server could not complete the request"},
}


class ApiError(Exception):
    status_code = HTTPStatus.BAD_REQUEST

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = {field: message} if field else None
        self.headers = headers


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotStaffError(ForbiddenError):
    def __init__(self, practice_id: UUID) -> None:
        super().__init__(
            ErrorCode.FORBIDDEN, f"the user is not staff of the practice {practice_id}"
        )


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class EndBeforeStartError(InvalidInputError):
    def __init__(self, start: date, end: date) -> None:
        super().__init__(
            ErrorCode.END_BEFORE_START, f"to ({end}) must not be before from ({start})", field="to"
        )


class TooManyRequestsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


def build_error_response(
    status_code: int,
    code: ErrorCode,
    message: str,
    fields: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> Response:
    body = ErrorResponse(code=code, message=message, fields=fields)
    content = body.model_dump_json(exclude_none=True)
    return Response(content, status_code, headers, media_type="application/json")


def get_field_path(error: Mapping[str, Any]) -> str:
    source, *path = error["loc"]
    if error["type"] == "json_invalid" or not path:
        return str(source)
    return ".".join(map(str, path))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return build_error_response(
            error.status_code, error.code, error.message, error.fields, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # FastAPI's own handler echoes the submitted values, which may be health data.
        fields = {
            get_field_path(item): item["msg"].removeprefix("Value error, ")
            for item in error.errors()[:MAX_REPORTED_FIELDS]
        }
        message = "; ".join(f"{path}: {cause}" for path, cause in fields.items())
        return build_error_response(422, ErrorCode.VALIDATION_FAILED, message, fields)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        code = HTTP_ERROR_CODES.get(error.status_code, ErrorCode.BAD_REQUEST)
        return build_error_response(error.status_code, code, error.detail, headers=error.headers)

    # Starlette re-raises the exception after this handler, and uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, error: Exception) -> Response:
        if isinstance(error, OperationalError):
            return build_error_response(
                503, ErrorCode.DATABASE_UNAVAILABLE, "the database is unavailable"
            )
        return build_error_response(500, ErrorCode.INTERNAL_ERROR, "an unexpected error occurred")
