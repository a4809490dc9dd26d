from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sprechzeit.clock import get_today
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError, EndBeforeStartError, InvalidInputError, NotFoundError
from sprechzeit.practices.detail import load_cover
from sprechzeit.practices.models import Absence, Practice
from sprechzeit.practices.schemas import AbsenceResponse
from sprechzeit.practices.service import list_affected_practice_ids, lock_practice
from sprechzeit.practices.staff_schemas import AbsenceInput, AbsenceUpdate
from sprechzeit.realtime.events import EventPublisher
from sprechzeit.versions import get_next_version

MAX_UPCOMING_ABSENCES = 50


def get_absence(session: Session, practice: Practice, absence_id: UUID) -> Absence:
    absence = session.get(Absence, absence_id)
    if absence is None or absence.practice_key != practice.key:
        message = f"the practice has no absence with the id {absence_id}"
        raise NotFoundError(ErrorCode.ABSENCE_NOT_FOUND, message)
    return absence


def validate_dates(session: Session, absence: Absence, body: AbsenceInput) -> None:
    if body.end_date < body.start_date:
        raise EndBeforeStartError(body.start_date, body.end_date)

    is_other = (Absence.practice_key == absence.practice_key) & (Absence.id != absence.id)
    overlaps = (Absence.start_date <= body.end_date) & (Absence.end_date >= body.start_date)
    if other := session.scalar(select(Absence).where(is_other, overlaps).limit(1)):
        message = f"the dates overlap the absence from {other.start_date} to {other.end_date}"
        raise InvalidInputError(ErrorCode.ABSENCE_OVERLAP, message, field="from")

    count_upcoming = select(func.count()).where(is_other, Absence.end_date >= get_today())
    if session.execute(count_upcoming).scalar_one() >= MAX_UPCOMING_ABSENCES:
        message = f"a practice can have at most {MAX_UPCOMING_ABSENCES} upcoming absences"
        raise ConflictError(ErrorCode.ABSENCE_LIMIT_REACHED, message)


def find_cover_key(session: Session, absence: Absence, cover_id: UUID | None) -> int | None:
    if cover_id is None:
        return None
    cover_key = session.scalar(select(Practice.key).where(Practice.id == cover_id))
    if cover_key is None:
        message = f"no practice has the id {cover_id}"
        raise InvalidInputError(ErrorCode.COVER_NOT_FOUND, message, field="coverPracticeId")
    if cover_key == absence.practice_key:
        message = "a practice cannot cover for itself"
        raise InvalidInputError(ErrorCode.COVER_IS_SELF, message, field="coverPracticeId")
    return cover_key


def save_absence(session: Session, absence: Absence, body: AbsenceInput) -> AbsenceResponse:
    cover_id = body.cover_practice_id
    validate_dates(session, absence, body)
    absence.cover_practice_key = find_cover_key(session, absence, cover_id)
    absence.cover_text = body.cover_text or None
    absence.start_date, absence.end_date = body.start_date, body.end_date
    absence.reason = body.reason
    session.add(absence)
    cover = load_cover(session.connection(), cover_id, get_today()) if cover_id else None
    session.commit()
    saved_values = {"id": absence.id, "coverText": absence.cover_text, "version": absence.version}
    return AbsenceResponse.model_validate(body.model_dump() | saved_values | {"cover": cover})


def publish_absence_change(session: Session, events: EventPublisher, practice: Practice) -> None:
    events.publish_practice_update(*list_affected_practice_ids(session, practice))
    events.publish_slots_update(practice.id)


def create_absence(
    session: Session, events: EventPublisher, practice_id: UUID, body: AbsenceInput
) -> AbsenceResponse:
    practice = lock_practice(session, practice_id)
    response = save_absence(session, Absence(practice_key=practice.key), body)
    publish_absence_change(session, events, practice)
    return response


def update_absence(
    session: Session,
    events: EventPublisher,
    practice_id: UUID,
    absence_id: UUID,
    body: AbsenceUpdate,
) -> AbsenceResponse:
    practice = lock_practice(session, practice_id)
    absence = get_absence(session, practice, absence_id)
    absence.version = get_next_version(absence.version, body.version)
    response = save_absence(session, absence, body)
    publish_absence_change(session, events, practice)
    return response


def delete_absence(
    session: Session, events: EventPublisher, practice_id: UUID, absence_id: UUID
) -> None:
    practice = lock_practice(session, practice_id)
    session.delete(get_absence(session, practice, absence_id))
    session.commit()
    publish_absence_change(session, events, practice)
