"""The practices that are open at an instant, by distance or by town."""

from calendar import SATURDAY
from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Boolean, Connection, Integer, String, bindparam, cast, exists, or_, select

from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import InvalidInputError
from sprechzeit.practices import geometry
from sprechzeit.practices.enums import PracticeKind
from sprechzeit.practices.models import Absence, OpenBlock, Practice
from sprechzeit.practices.public_holidays import get_states_with_holiday
from sprechzeit.practices.queries import OpenListQuery
from sprechzeit.practices.schedule import get_time_bits, to_local_time
from sprechzeit.practices.specialties import OUT_OF_HOURS_KEY, get_specialty_key
from sprechzeit.practices.summaries import load_summaries
from sprechzeit.practices.towns import build_town_condition

SEARCH_RADII_KM = (1, 5, 25, 100)
UNLISTED_KINDS = (PracticeKind.INSURER, PracticeKind.SELFHELP)
NO_HOLIDAY_STATE = "--"

# The statements hold no list parameter, for which SQLAlchemy would rewrite the SQL on each call.
OPEN_CONDITIONS = (
    OpenBlock.weekday_mask.bitwise_and(bindparam("weekday_bit")) != 0,
    OpenBlock.opens <= bindparam("minute"),
    OpenBlock.closes > bindparam("minute"),
    ~bindparam("holiday_states", type_=String).contains(OpenBlock.holiday_state),
    or_(
        bindparam("is_any_specialty", type_=Boolean),
        OpenBlock.specialty_key == bindparam("specialty_key", type_=String),
        OpenBlock.specialty_key == OUT_OF_HOURS_KEY,
    ),
    ~exists().where(
        Absence.practice_key == OpenBlock.practice_key,
        Absence.start_date <= bindparam("day"),
        Absence.end_date >= bindparam("day"),
    ),
)
SQUARED_CHORD_LENGTH = (
    (OpenBlock.x - bindparam("x")) * (OpenBlock.x - bindparam("x"))
    + (OpenBlock.y - bindparam("y")) * (OpenBlock.y - bindparam("y"))
    + (OpenBlock.z - bindparam("z")) * (OpenBlock.z - bindparam("z"))
).label("squared_chord_length")
FIRST_BAND = select(cast(bindparam("first_band"), Integer).label("band")).cte(recursive=True)
BANDS = FIRST_BAND.union_all(
    select(FIRST_BAND.c.band + 1).where(FIRST_BAND.c.band < bindparam("last_band"))
)
SELECT_NEAREST = (
    select(OpenBlock.practice_key, SQUARED_CHORD_LENGTH)
    .where(
        OpenBlock.time_block == bindparam("time_block"),
        OpenBlock.z_band.in_(select(BANDS)),
        OpenBlock.y.between(bindparam("min_y"), bindparam("max_y")),
        bindparam("squared_radius") >= SQUARED_CHORD_LENGTH,
        *OPEN_CONDITIONS,
    )
    .order_by(SQUARED_CHORD_LENGTH, OpenBlock.practice_key)
    .limit(bindparam("row_count"))
)
# Rules out most closed practices within the town index, before `IS_OPEN` looks at each.
MAY_BE_OPEN = Practice.time_mask.bitwise_and(bindparam("time_bits")) == bindparam("time_bits")
IS_OPEN = exists().where(
    OpenBlock.practice_key == Practice.key,
    # With "=", SQLite prefers the primary key and reads the whole hour for each practice.
    OpenBlock.time_block.between(bindparam("time_block"), bindparam("time_block")),
    *OPEN_CONDITIONS,
)


def get_time_block(weekday_index: int, minute: int) -> int:
    """Number the hours from 0 on working days and from 24 at the weekend, when few are open."""
    return minute // 60 + (24 if weekday_index >= SATURDAY else 0)


def build_open_blocks(practice: Practice) -> Iterator[dict[str, object]]:
    if practice.kind in UNLISTED_KINDS:
        return
    weekday_masks: dict[tuple[int, int, int], int] = defaultdict(int)
    for weekday_index, ranges in enumerate(practice.hours):
        for opens, closes in ranges:
            first_block = get_time_block(weekday_index, opens)
            for time_block in range(first_block, get_time_block(weekday_index, closes - 1) + 1):
                weekday_masks[time_block, opens, closes] |= 1 << weekday_index

    point = geometry.to_point(practice.lat, practice.lng)
    shared_values = point._asdict() | {
        "z_band": geometry.get_band(point.z),
        "practice_key": practice.key,
        "holiday_state": NO_HOLIDAY_STATE
        if practice.open_on_public_holidays
        else str(practice.state),
        "specialty_key": practice.specialty_key,
    }
    for (time_block, opens, closes), weekday_mask in weekday_masks.items():
        yield shared_values | {
            "time_block": time_block,
            "opens": opens,
            "closes": closes,
            "weekday_mask": weekday_mask,
        }


def build_open_parameters(open_at: datetime, specialty: str) -> dict[str, Any]:
    day, minute = to_local_time(open_at)
    specialty_key = get_specialty_key(specialty)
    return {
        "day": day,
        "minute": minute,
        "time_block": get_time_block(day.weekday(), minute),
        "time_bits": get_time_bits(day.weekday(), minute // 60),
        "weekday_bit": 1 << day.weekday(),
        "holiday_states": " ".join(get_states_with_holiday(day)),
        "is_any_specialty": not specialty_key,
        "specialty_key": specialty_key,
    }


def find_nearest(
    connection: Connection, origin: geometry.Point, parameters: dict[str, Any], row_count: int
) -> Sequence[tuple[int, float | None]]:
    """Return up to `row_count` practice keys with their distance in km, nearest first."""
    for radius_km in SEARCH_RADII_KM:
        radius = geometry.to_chord_length(radius_km)
        area = origin._asdict() | {
            "first_band": geometry.get_band(origin.z - radius),
            "last_band": geometry.get_band(origin.z + radius),
            "min_y": origin.y - radius,
            "max_y": origin.y + radius,
            "squared_radius": radius**2,
            "row_count": row_count,
        }
        rows = connection.execute(SELECT_NEAREST, parameters | area).all()
        if len(rows) == row_count:
            break
    return [(key, round(geometry.to_distance_km(length), 3)) for key, length in rows]


def find_in_town(
    connection: Connection, query: OpenListQuery, parameters: dict[str, Any], row_count: int
) -> Sequence[tuple[int, float | None]]:
    statement = (
        select(Practice.key)
        .where(build_town_condition(connection, query.town, query.state), MAY_BE_OPEN, IS_OPEN)
        .order_by(Practice.town_key, Practice.name, Practice.key)
        .limit(row_count)
    )
    return [(key, None) for key in connection.scalars(statement, parameters)]


def list_open_practices(connection: Connection, query: OpenListQuery) -> dict[str, Any]:
    """Return the body of an `OpenPracticePage`."""
    page = query.page
    parameters = build_open_parameters(query.open_at, query.specialty)
    if query.lat is not None and query.lng is not None:
        origin = geometry.to_point(query.lat, query.lng)
        matches = find_nearest(connection, origin, parameters, page.fetch_count)
    elif query.lat is None and query.lng is None and query.town:
        matches = find_in_town(connection, query, parameters, page.fetch_count)
    else:
        field = "lat" if query.lat is None else "lng"
        message = f"{field} is missing: pass lat and lng together, or town"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message, field=field)

    page_matches, next_cursor = page.split_rows(matches[page.offset :])
    distances = dict(page_matches)
    summaries = load_summaries(connection, list(distances), query.open_at)
    for key, summary in summaries.items():
        summary["distanceKm"] = distances[key]
    return {"items": list(summaries.values()), "nextCursor": next_cursor}
