from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import FileResponse

from sprechzeit.auth.dependencies import BearerCredentials, StaffPracticeId
from sprechzeit.database import DatabaseSession
from sprechzeit.forms import service
from sprechzeit.forms.files import MAX_FILE_BYTES
from sprechzeit.forms.schemas import FormPage, FormResponse, FormUpdate, FormUpload
from sprechzeit.limits import MAX_BODY_BYTES
from sprechzeit.pagination import Pagination
from sprechzeit.realtime.events import Events
from sprechzeit.settings import AppSettings

MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + MAX_BODY_BYTES

router = APIRouter(prefix="/practices/{practice_id}/forms", tags=["forms"])


@router.get("")
def list_forms(
    practice_id: StaffPracticeId, page: Pagination, session: DatabaseSession
) -> FormPage:
    """For staff, also while forms are turned off. Patients find forms in the practice detail."""
    return service.list_forms(session, practice_id, page)


@router.post("", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
def create_form(
    practice_id: StaffPracticeId,
    body: Annotated[FormUpload, Form(media_type="multipart/form-data")],
    session: DatabaseSession,
    settings: AppSettings,
    events: Events,
) -> FormResponse:
    return service.create_form(session, events, settings.uploads_directory, practice_id, body)


@router.put("/{form_id}", max_body_size=MAX_UPLOAD_BODY_BYTES)
def update_form(
    practice_id: StaffPracticeId,
    form_id: UUID,
    body: Annotated[FormUpdate, Form(media_type="multipart/form-data")],
    session: DatabaseSession,
    settings: AppSettings,
    events: Events,
) -> FormResponse:
    return service.update_form(
        session, events, settings.uploads_directory, practice_id, form_id, body
    )


@router.delete("/{form_id}", status_code=204)
def delete_form(
    practice_id: StaffPracticeId,
    form_id: UUID,
    session: DatabaseSession,
    settings: AppSettings,
    events: Events,
) -> None:
    service.delete_form(session, events, settings.uploads_directory, practice_id, form_id)


@router.get(
    "/{form_id}/file",
    response_class=FileResponse,
    responses={200: {"content": {"application/pdf": {}}}},
    openapi_extra={"security": [{}]},
)
def get_form_file(
    practice_id: UUID,
    form_id: UUID,
    credentials: BearerCredentials,
    session: DatabaseSession,
    settings: AppSettings,
) -> FileResponse:
    token = credentials.credentials if credentials else None
    return service.get_form_file(session, settings.uploads_directory, practice_id, form_id, token)
