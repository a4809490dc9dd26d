"""Conversion between the API's opening rows and the stored weekly hours."""

from collections.abc import Iterable, Sequence
from itertools import pairwise
from typing import Annotated

from pydantic import Field

from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import InvalidInputError
from sprechzeit.practices.schedule import MINUTES_PER_DAY, WeeklyHours
from sprechzeit.schemas import Schema

MAX_OPENING_ROWS = 70
TIME_LABELS = [f"{minute // 60:02}:{minute % 60:02}" for minute in range(MINUTES_PER_DAY + 1)]
MINUTES_BY_LABEL = {label: minute for minute, label in enumerate(TIME_LABELS)}


class OpeningHour(Schema):
    """Includes `opens` and excludes `closes`. No row crosses midnight."""

    weekday: Annotated[int, Field(ge=1, le=7, description="1 is Monday")]
    opens: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    closes: Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]


def format_range(time_range: Sequence[int]) -> str:
    return "-".join(TIME_LABELS[minute] for minute in time_range)


def describe_overlap(ranges: Iterable[Sequence[int]]) -> str | None:
    for earlier, later in pairwise(sorted(ranges, key=tuple)):
        if later[0] < earlier[1]:
            return f"{format_range(later)} overlaps {format_range(earlier)}"
    return None


def to_weekly_hours(rows: Iterable[OpeningHour]) -> WeeklyHours:
    days: list[list[list[int]]] = [[] for _ in range(7)]
    for index, row in enumerate(rows):
        if row.closes <= row.opens:
            message = f"closes must be after opens, got {row.opens}-{row.closes}"
            field = f"hours.{index}.closes"
            raise InvalidInputError(ErrorCode.END_BEFORE_START, message, field=field)
        ranges = days[row.weekday - 1]
        ranges.append([MINUTES_BY_LABEL[row.opens], MINUTES_BY_LABEL[row.closes]])
        if overlap := describe_overlap(ranges):
            message = f"{overlap} on weekday {row.weekday}"
            raise InvalidInputError(ErrorCode.HOURS_OVERLAP, message, field=f"hours.{index}.opens")
    return [sorted(ranges) for ranges in days]


def to_opening_rows(hours: WeeklyHours) -> list[dict[str, int | str]]:
    return [
        {"weekday": weekday, "opens": TIME_LABELS[opens], "closes": TIME_LABELS[closes]}
        for weekday, ranges in enumerate(hours, start=1)
        for opens, closes in ranges
    ]
