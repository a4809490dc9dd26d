"""The operator's tasks on the directory."""

from collections.abc import Iterator
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from sprechzeit.alerts.models import STAFF_ALERT_KINDS, Alert, AlertKind
from sprechzeit.alerts.outbox import add_alerts
from sprechzeit.bookings.models import Booking
from sprechzeit.bookings.service import match_upcoming
from sprechzeit.forms.models import Form
from sprechzeit.practices.indexing import index_towns
from sprechzeit.practices.models import Absence, Practice
from sprechzeit.practices.search import find_practice_keys
from sprechzeit.practices.search_index import remove_documents
from sprechzeit.practices.service import STAFF_COUNT, lock_practice
from sprechzeit.practices.text import split_words
from sprechzeit.requests.models import PatientRequest
from sprechzeit.requests.service import CLOSED_STATUSES
from sprechzeit.settings import Settings

BATCH_SIZE = 1000
OBSOLETE_ALERT_KINDS = (AlertKind.NEWS, AlertKind.INVITATION, *STAFF_ALERT_KINDS)


class RemovedPractice(NamedTuple):
    name: str
    upcoming_booking_count: int
    open_request_count: int


def find_practices(session: Session, query: str) -> Iterator[tuple[Practice, int]]:
    """Yield every practice that matches `query`, with its staff count."""
    practice_count = session.execute(select(func.count(Practice.key))).scalar_one()
    keys = find_practice_keys(session.connection(), split_words(query), None, practice_count)
    for start in range(0, len(keys), BATCH_SIZE):
        in_batch = Practice.key.in_(keys[start : start + BATCH_SIZE])
        statement = select(Practice, STAFF_COUNT).where(in_batch).order_by(Practice.key)
        yield from session.execute(statement)


def alert_patients(session: Session, practice: Practice) -> RemovedPractice:
    """Alert each patient who has a future booking or an open request at `practice`."""
    bookings = session.scalars(select(Booking).where(match_upcoming(practice.id))).all()
    requests = session.scalars(
        select(PatientRequest).where(
            PatientRequest.practice_id == practice.id, PatientRequest.status.not_in(CLOSED_STATUSES)
        )
    ).all()
    for booking in bookings:
        add_alerts(
            session,
            [booking.user_id],
            AlertKind.BOOKING_CANCELLED_BY_PRACTICE,
            practice_id=practice.id,
            subject_id=booking.id,
            start=booking.start,
        )
    for request in requests:
        add_alerts(
            session,
            [request.user_id],
            AlertKind.REQUEST_CANCELLED,
            practice_id=practice.id,
            subject_id=request.id,
        )
    return RemovedPractice(practice.name, len(bookings), len(requests))


def detach_alerts(session: Session, practice: Practice) -> None:
    """Keep only the alerts about patients' requests and bookings, with the practice's name."""
    is_of_practice = Alert.practice_id == practice.id
    session.execute(delete(Alert).where(is_of_practice, Alert.kind.in_(OBSOLETE_ALERT_KINDS)))
    session.execute(update(Alert).where(is_of_practice).values(removed_practice_name=practice.name))


def remove_practice(session: Session, settings: Settings, practice_id: UUID) -> RemovedPractice:
    """Delete the practice with its records and files."""
    practice = lock_practice(session, practice_id)
    result = alert_patients(session, practice)
    file_names = session.scalars(
        select(Form.file_name).where(Form.practice_id == practice_id)
    ).all()
    # Patients of an absent practice still need to know who covers for it.
    cover_text = ", ".join(filter(None, [practice.name, practice.phone]))
    session.execute(
        update(Absence)
        .where(Absence.cover_practice_key == practice.key)
        .values(cover_text=func.coalesce(Absence.cover_text, cover_text))
    )
    remove_documents(session.connection(), [practice.key])
    session.delete(practice)
    index_towns(session, [practice.town_key])
    detach_alerts(session, practice)
    session.commit()
    for file_name in file_names:
        (settings.uploads_directory / file_name).unlink(missing_ok=True)
    return result
