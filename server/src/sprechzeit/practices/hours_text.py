"""Opening hours as people write them, such as `8:00–12:00, 20:00-02:00`."""

import re
from collections.abc import Sequence
from functools import lru_cache

from sprechzeit.practices.hours import describe_overlap
from sprechzeit.practices.schedule import MINUTES_PER_DAY, WeeklyHours

RANGE_SEPARATOR = re.compile(r"[,;/\n]|\bund\b")
TIME = r"([0-9]{1,2})(?:[:.]([0-5][0-9]))?\s*(?:uhr)?"
TIME_RANGE = re.compile(rf"{TIME}\s*(?:[-\u2010-\u2015\u2212]|bis)\s*{TIME}")
CLOSED_WORDS = {"", "-", "–", "closed", "geschlossen"}


class HoursTextError(ValueError):
    def __init__(self, weekday_index: int, message: str) -> None:
        super().__init__(message)
        self.weekday_index = weekday_index


def parse_range(text: str) -> tuple[int, int] | None:
    """Return (opens, closes) in minutes, or None if `text` is not a time range."""
    match = TIME_RANGE.fullmatch(text)
    if not match:
        return None
    opens_hour, opens_minute, closes_hour, closes_minute = map(int, match.groups("0"))
    opens = opens_hour * 60 + opens_minute
    closes = closes_hour * 60 + closes_minute or MINUTES_PER_DAY
    is_valid = opens < MINUTES_PER_DAY and closes <= MINUTES_PER_DAY and opens != closes
    return (opens, closes) if is_valid else None


@lru_cache(maxsize=4096)
def parse_day(weekday_index: int, day_text: str) -> tuple[tuple[int, int], ...]:
    ranges = []
    for part in map(str.strip, RANGE_SEPARATOR.split(day_text.lower())):
        if time_range := parse_range(part):
            ranges.append(time_range)
        elif part not in CLOSED_WORDS:
            message = f"expected a range such as 08:00-12:00, got {part[:40]!r}"
            raise HoursTextError(weekday_index, message)
    return tuple(ranges)


def parse_weekly_hours(day_texts: Sequence[str]) -> WeeklyHours:
    """Parse seven texts from Monday. A range that crosses midnight is split over two days."""
    days: list[list[list[int]]] = [[] for _ in day_texts]
    for index, day_text in enumerate(day_texts):
        for opens, closes in parse_day(index, day_text):
            if closes < opens:
                days[(index + 1) % 7].append([0, closes])
                closes = MINUTES_PER_DAY
            days[index].append([opens, closes])

    for index, ranges in enumerate(days):
        ranges.sort()
        if overlap := describe_overlap(ranges):
            raise HoursTextError(index, overlap)
    return days
