"""The rows of the search results and the open list."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Connection, bindparam, exists, select

from sprechzeit.practices.models import Absence, Practice
from sprechzeit.practices.schedule import Schedule, get_open_status, to_local_time
from sprechzeit.practices.service import load_absence_periods
from sprechzeit.practices.specialties import get_english_label

SELECT_SUMMARIES = select(
    Practice.key,
    Practice.id,
    Practice.name,
    Practice.kind,
    Practice.specialty,
    Practice.specialty_key,
    Practice.phone,
    Practice.street,
    Practice.postal_code,
    Practice.town,
    Practice.state,
    Practice.lat,
    Practice.lng,
    Practice.hours,
    Practice.open_on_public_holidays,
    exists()
    .where(Absence.practice_key == Practice.key, Absence.end_date >= bindparam("day"))
    .label("has_absences"),
).where(Practice.key.in_(bindparam("practice_keys")))


def load_summaries(
    connection: Connection, practice_keys: Sequence[int], open_at: datetime
) -> dict[int, dict[str, Any]]:
    """Return the fields of `PracticeSummary` by practice key, in the order of `practice_keys`."""
    day, minute = to_local_time(open_at)
    result = connection.execute(SELECT_SUMMARIES, {"practice_keys": practice_keys, "day": day})
    column_names = list(result.keys())
    rows: list[dict[str, Any]] = [dict(zip(column_names, row, strict=True)) for row in result.all()]
    absent_keys = [row["key"] for row in rows if row["has_absences"]]
    absences = load_absence_periods(connection, absent_keys, day) if absent_keys else {}

    summaries = {}
    for row in rows:
        schedule = Schedule(
            row["hours"], row["state"], row["open_on_public_holidays"], absences.get(row["key"], ())
        )
        row["open_status"] = get_open_status(schedule, day, minute)
        row["specialty_en"] = get_english_label(row["specialty_key"], row["specialty"])
        summaries[row["key"]] = row
    return {key: summaries[key] for key in practice_keys if key in summaries}
