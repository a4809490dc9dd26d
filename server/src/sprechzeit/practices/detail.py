from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, Executable, bindparam, exists, select

from sprechzeit.clock import get_today
from sprechzeit.forms.models import Form
from sprechzeit.news.models import NewsItem
from sprechzeit.practices.hours import to_opening_rows
from sprechzeit.practices.models import Absence, ContactPerson, Practice
from sprechzeit.practices.schemas import AbsenceResponse, CoverPractice, PracticeDetail
from sprechzeit.practices.service import STAFF_COUNT, PracticeNotFoundError, load_absence_periods
from sprechzeit.practices.specialties import get_english_label

LATEST_NEWS_COUNT = 10

# The flags save a query for each kind of child row that the practice does not have.
SELECT_PRACTICE_ROW = select(
    Practice.__table__,
    STAFF_COUNT.label("staff_count"),
    exists().where(Absence.practice_key == Practice.key).label("has_absences"),
    exists().where(ContactPerson.practice_id == Practice.id).label("has_contacts"),
    exists().where(NewsItem.practice_id == Practice.id).label("has_news"),
    exists().where(Form.practice_id == Practice.id).label("has_forms"),
).where(Practice.id == bindparam("practice_id"))
SELECT_ABSENCES = (
    select(Absence.__table__, Practice.id.label("cover_practice_id"))
    .outerjoin(Absence.cover_practice)
    .where(Absence.practice_key == bindparam("practice_key"), Absence.end_date >= bindparam("day"))
    .order_by(Absence.start_date)
)
SELECT_CONTACTS = (
    select(ContactPerson)
    .where(ContactPerson.practice_id == bindparam("practice_id"))
    .order_by(ContactPerson.sort_order)
)
SELECT_NEWS = (
    select(NewsItem)
    .where(NewsItem.practice_id == bindparam("practice_id"))
    .order_by(NewsItem.published_at.desc(), NewsItem.id)
    .limit(LATEST_NEWS_COUNT)
)
SELECT_FORMS = (
    select(Form).where(Form.practice_id == bindparam("practice_id")).order_by(Form.title, Form.id)
)


def load_rows(
    connection: Connection, statement: Executable, parameters: dict[str, Any]
) -> list[dict[str, Any]]:
    result = connection.execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def load_practice_fields(connection: Connection, practice_id: UUID) -> dict[str, Any]:
    """Return the practice's columns and the fields of `PracticeInfo`, with the switches as set."""
    rows = load_rows(connection, SELECT_PRACTICE_ROW, {"practice_id": practice_id})
    if not rows:
        raise PracticeNotFoundError(practice_id)
    fields = rows[0]
    return fields | {
        "specialty_en": get_english_label(fields["specialty_key"], fields["specialty"]),
        "hours": to_opening_rows(fields["hours"]),
        "features": {
            "requests": fields["requests_enabled"],
            "booking": fields["booking_enabled"],
            "forms": fields["forms_enabled"],
            "waiting_room": fields["waiting_room_enabled"],
            "feedback": fields["feedback_enabled"],
        },
    }


def load_public_fields(connection: Connection, practice_id: UUID) -> dict[str, Any]:
    fields = load_practice_fields(connection, practice_id)
    if fields["staff_count"] == 0:
        fields["features"] |= {"requests": False, "booking": False, "feedback": False}
    return fields


def load_cover(connection: Connection, practice_id: UUID, day: date) -> CoverPractice:
    fields = load_public_fields(connection, practice_id)
    absences = load_absence_periods(connection, [fields["key"]], day)[fields["key"]]
    return CoverPractice.model_validate(fields | {"absences": absences})


def load_absences(connection: Connection, practice_key: int) -> list[AbsenceResponse]:
    day = get_today()
    parameters = {"practice_key": practice_key, "day": day}
    rows = connection.execute(SELECT_ABSENCES, parameters).all()
    cover_ids = {row.cover_practice_id for row in rows} - {None}
    covers = {cover_id: load_cover(connection, cover_id, day) for cover_id in cover_ids}
    return [
        AbsenceResponse.model_validate(row._asdict() | {"cover": covers.get(row.cover_practice_id)})
        for row in rows
    ]


def load_contacts(connection: Connection, practice_id: UUID) -> list[dict[str, Any]]:
    return load_rows(connection, SELECT_CONTACTS, {"practice_id": practice_id})


def load_forms(connection: Connection, practice_id: UUID) -> list[Form]:
    return [
        Form(**row) for row in load_rows(connection, SELECT_FORMS, {"practice_id": practice_id})
    ]


def get_waiting_status(fields: dict[str, Any]) -> dict[str, Any] | None:
    if fields["waiting_level"] is None:
        return None
    return {"level": fields["waiting_level"], "updated_at": fields["waiting_updated_at"]}


def load_practice_detail(connection: Connection, practice_id: UUID) -> PracticeDetail:
    fields = load_public_fields(connection, practice_id)
    parameters = {"practice_id": practice_id}
    shows_forms = fields["has_forms"] and fields["forms_enabled"]
    fields |= {
        "absences": load_absences(connection, fields["key"]) if fields["has_absences"] else [],
        "contacts": load_contacts(connection, practice_id) if fields["has_contacts"] else [],
        "news": load_rows(connection, SELECT_NEWS, parameters) if fields["has_news"] else [],
        "forms": load_forms(connection, practice_id) if shows_forms else [],
        "waiting_status": get_waiting_status(fields) if fields["waiting_room_enabled"] else None,
    }
    return PracticeDetail.model_validate(fields)
