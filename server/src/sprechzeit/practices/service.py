from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import Connection, bindparam, func, select, update
from sqlalchemy.orm import Session

from sprechzeit.auth.models import User
from sprechzeit.clock import get_today
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import NotFoundError
from sprechzeit.practices.models import Absence, Practice
from sprechzeit.practices.schedule import AbsencePeriod, Schedule

STAFF_COUNT = select(func.count()).where(User.practice_id == Practice.id).scalar_subquery()
SELECT_PRACTICE = select(Practice).where(Practice.id == bindparam("practice_id"))
# SQLite has no SELECT FOR UPDATE, but an UPDATE takes the write lock on both databases.
LOCK_PRACTICE = (
    update(Practice)
    .where(Practice.id == bindparam("practice_id"))
    .values(profile_version=Practice.profile_version)
    .returning(Practice)
    .execution_options(populate_existing=True, synchronize_session=False)
)
SELECT_ABSENCE_PERIODS = (
    select(
        Absence.practice_key,
        Absence.start_date,
        Absence.end_date,
        func.coalesce(Practice.name, Absence.cover_text),
    )
    .outerjoin(Absence.cover_practice)
    .where(
        Absence.practice_key.in_(bindparam("practice_keys")),
        Absence.end_date >= bindparam("first_date"),
    )
    .order_by(Absence.start_date)
)


class PracticeNotFoundError(NotFoundError):
    def __init__(self, practice_id: UUID) -> None:
        super().__init__(ErrorCode.PRACTICE_NOT_FOUND, f"no practice has the id {practice_id}")


def get_practice(session: Session, practice_id: UUID) -> Practice:
    practice = session.scalar(SELECT_PRACTICE, {"practice_id": practice_id})
    if practice is None:
        raise PracticeNotFoundError(practice_id)
    return practice


def lock_practice(session: Session, practice_id: UUID) -> Practice:
    """Return the current practice, and block other callers for it until the transaction ends."""
    practice = session.scalar(LOCK_PRACTICE, {"practice_id": practice_id})
    if practice is None:
        raise PracticeNotFoundError(practice_id)
    return practice


def list_affected_practice_ids(session: Session, practice: Practice) -> set[UUID]:
    """Return the id of `practice` and of those whose detail embeds it as a cover."""
    statement = (
        select(Practice.id)
        .join(Absence, Absence.practice_key == Practice.key)
        .where(Absence.cover_practice_key == practice.key, Absence.end_date >= get_today())
    )
    return {practice.id, *session.scalars(statement)}


def load_absence_periods(
    connection: Connection, practice_keys: Collection[int], first_date: date
) -> dict[int, list[AbsencePeriod]]:
    """Return the absences that end on or after `first_date`, by practice key."""
    periods: dict[int, list[AbsencePeriod]] = defaultdict(list)
    if not practice_keys:
        return periods
    parameters = {"practice_keys": list(practice_keys), "first_date": first_date}
    rows = connection.execute(SELECT_ABSENCE_PERIODS, parameters)
    for practice_key, start_date, end_date, cover_name in rows:
        periods[practice_key].append(AbsencePeriod(start_date, end_date, cover_name))
    return periods


def load_schedule(session: Session, practice: Practice, first_date: date) -> Schedule:
    """Return the schedule of `practice`, valid from `first_date` onwards."""
    absences = load_absence_periods(session.connection(), [practice.key], first_date)[practice.key]
    return Schedule(practice.hours, practice.state, practice.open_on_public_holidays, absences)
