import filecmp
import logging
from contextlib import nullcontext
from pathlib import Path
from uuid import UUID

from fastapi.responses import FileResponse
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sprechzeit.auth.sessions import authenticate_token
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError, NotFoundError
from sprechzeit.features import FeatureDisabledError
from sprechzeit.forms.files import get_download_name, store_pdf
from sprechzeit.forms.models import Form
from sprechzeit.forms.schemas import FormPage, FormResponse, FormUpdate, FormUpload
from sprechzeit.idempotency import IdConflictError, insert_record, require_same_values
from sprechzeit.pagination import PageRequest, load_page
from sprechzeit.practices.service import get_practice, lock_practice
from sprechzeit.realtime.events import EventPublisher
from sprechzeit.versions import get_next_version

MAX_FORMS_PER_PRACTICE = 50

logger = logging.getLogger(__name__)


def get_form(session: Session, practice_id: UUID, form_id: UUID) -> Form:
    form = session.scalar(select(Form).filter_by(id=form_id, practice_id=practice_id))
    if form is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"the practice has no form with the id {form_id}")
    return form


def lock_form(session: Session, practice_id: UUID, form_id: UUID) -> Form:
    lock_practice(session, practice_id)
    return get_form(session, practice_id, form_id)


def get_file_path(uploads_directory: Path, form: Form) -> Path:
    path = uploads_directory / form.file_name
    if not path.is_file():
        logger.error("The file %s is missing from the uploads directory", form.file_name)
        raise NotFoundError(ErrorCode.NOT_FOUND, f"the file of the form {form.id} is missing")
    return path


def count_forms(session: Session, practice_id: UUID) -> int:
    return session.scalars(select(func.count()).where(Form.practice_id == practice_id)).one()


def list_forms(session: Session, practice_id: UUID, page: PageRequest) -> FormPage:
    statement = select(Form).filter_by(practice_id=practice_id).order_by(Form.title, Form.id)
    return load_page(session, FormPage, statement, page)


def get_form_file(
    session: Session, uploads_directory: Path, practice_id: UUID, form_id: UUID, token: str | None
) -> FileResponse:
    """While the practice has forms turned off, only a `token` of its staff gets the file."""
    practice = get_practice(session, practice_id)
    if not practice.forms_enabled:
        user_session = authenticate_token(session, token) if token else None
        if user_session is None or user_session.user.practice_id != practice_id:
            raise FeatureDisabledError(practice, "forms")
    form = get_form(session, practice_id, form_id)
    return FileResponse(
        get_file_path(uploads_directory, form),
        media_type="application/pdf",
        filename=get_download_name(form.title),
        headers={"X-Content-Type-Options": "nosniff"},
    )


def create_form(
    session: Session,
    events: EventPublisher,
    uploads_directory: Path,
    practice_id: UUID,
    body: FormUpload,
) -> FormResponse:
    values = {**body.model_dump(by_alias=False, exclude={"file"}), "practice_id": practice_id}
    with store_pdf(uploads_directory, body.file) as path:
        lock_practice(session, practice_id)
        if existing_form := session.get(Form, body.id):
            require_same_values(existing_form, values)
            if not filecmp.cmp(
                path, get_file_path(uploads_directory, existing_form), shallow=False
            ):
                raise IdConflictError(body.id)
            path.unlink()
            return FormResponse.model_validate(existing_form)

        if count_forms(session, practice_id) >= MAX_FORMS_PER_PRACTICE:
            raise ConflictError(
                ErrorCode.FORM_LIMIT_REACHED,
                f"a practice has at most {MAX_FORMS_PER_PRACTICE} forms",
            )
        form = Form(**values, file_name=path.name, file_size=path.stat().st_size)
        insert_record(session, form)
        session.commit()
    events.publish_practice_update(practice_id)
    return FormResponse.model_validate(form)


def update_form(
    session: Session,
    events: EventPublisher,
    uploads_directory: Path,
    practice_id: UUID,
    form_id: UUID,
    body: FormUpdate,
) -> FormResponse:
    with store_pdf(uploads_directory, body.file) if body.file else nullcontext() as path:
        form = lock_form(session, practice_id, form_id)
        previous_path = uploads_directory / form.file_name
        form.version = get_next_version(form.version, body.version)
        form.title, form.description = body.title, body.description
        if path:
            form.file_name, form.file_size = path.name, path.stat().st_size
        session.commit()
    if path:
        previous_path.unlink(missing_ok=True)
    events.publish_practice_update(practice_id)
    return FormResponse.model_validate(form)


def delete_form(
    session: Session,
    events: EventPublisher,
    uploads_directory: Path,
    practice_id: UUID,
    form_id: UUID,
) -> None:
    form = lock_form(session, practice_id, form_id)
    session.delete(form)
    session.commit()
    (uploads_directory / form.file_name).unlink(missing_ok=True)
    events.publish_practice_update(practice_id)
