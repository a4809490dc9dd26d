"""The rows of the search results and the open list.

They are dictionaries in the shape of `PracticeSummary`. Building a page of models would take as
long as finding the practices.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Connection, String, bindparam, exists, select, type_coerce

from sprechzeit.practices.models import Absence, Practice
from sprechzeit.practices.schedule import Schedule, get_open_status, to_local_time
from sprechzeit.practices.service import load_absence_periods
from sprechzeit.practices.specialties import get_english_label

SUMMARY_COLUMNS = {
    "id": Practice.id,
    "name": Practice.name,
    "kind": type_coerce(Practice.kind, String),
    "specialty": Practice.specialty,
    "phone": Practice.phone,
    "street": Practice.street,
    "postalCode": Practice.postal_code,
    "town": Practice.town,
    "state": type_coerce(Practice.state, String),
    "lat": Practice.lat,
    "lng": Practice.lng,
}
SELECT_SUMMARIES = select(
    exists().where(Absence.practice_key == Practice.key, Absence.end_date >= bindparam("day")),
    Practice.key,
    Practice.specialty_key,
    Practice.hours,
    Practice.open_on_public_holidays,
    *SUMMARY_COLUMNS.values(),
).where(Practice.key.in_(bindparam("practice_keys")))


def load_summaries(
    connection: Connection, practice_keys: Sequence[int], open_at: datetime
) -> dict[int, dict[str, Any]]:
    """Return the summaries by practice key, in the order of `practice_keys`."""
    day, minute = to_local_time(open_at)
    parameters = {"practice_keys": practice_keys, "day": day}
    rows: Sequence[Sequence[Any]] = connection.execute(SELECT_SUMMARIES, parameters).all()
    keys_with_absences = [key for has_absences, key, *_ in rows if has_absences]
    absences = load_absence_periods(connection, keys_with_absences, day)

    summaries = {}
    for _, key, specialty_key, hours, is_open_on_holidays, *values in rows:
        summary = summaries[key] = dict(zip(SUMMARY_COLUMNS, values, strict=True))
        schedule = Schedule(hours, summary["state"], is_open_on_holidays, absences.get(key, ()))
        status = get_open_status(schedule, day, minute)
        summary["specialtyEn"] = get_english_label(specialty_key, summary["specialty"])
        summary["openStatus"] = {
            "state": status.state,
            "closesAt": status.closes_at,
            "opensAt": status.opens_at,
            "coverName": status.cover_name,
        }
    return {key: summaries[key] for key in practice_keys if key in summaries}
