"""The operator's tasks on the directory."""

from collections.abc import Iterator
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from sprechzeit.bookings.service import count_bookings, match_upcoming
from sprechzeit.forms.models import Form
from sprechzeit.practices.indexing import index_towns
from sprechzeit.practices.models import Absence, Practice
from sprechzeit.practices.search import find_practice_keys
from sprechzeit.practices.search_index import remove_documents
from sprechzeit.practices.service import STAFF_COUNT, lock_practice
from sprechzeit.practices.text import split_words
from sprechzeit.settings import Settings

BATCH_SIZE = 1000


class RemovedPractice(NamedTuple):
    name: str
    upcoming_booking_count: int


def find_practices(session: Session, query: str) -> Iterator[tuple[Practice, int]]:
    """Yield every practice that matches `query`, with its staff count."""
    practice_count = session.execute(select(func.count(Practice.key))).scalar_one()
    keys = find_practice_keys(session.connection(), split_words(query), None, practice_count)
    for start in range(0, len(keys), BATCH_SIZE):
        in_batch = Practice.key.in_(keys[start : start + BATCH_SIZE])
        statement = select(Practice, STAFF_COUNT).where(in_batch).order_by(Practice.key)
        yield from session.execute(statement)


def remove_practice(session: Session, settings: Settings, practice_id: UUID) -> RemovedPractice:
    """Delete the practice with its records and files."""
    practice = lock_practice(session, practice_id)
    upcoming_booking_count = count_bookings(session, match_upcoming(practice_id))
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
    session.commit()
    for file_name in file_names:
        (settings.uploads_directory / file_name).unlink(missing_ok=True)
    return RemovedPractice(practice.name, upcoming_booking_count)
