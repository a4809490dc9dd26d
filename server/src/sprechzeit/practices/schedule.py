"""Open status. The app implements the same rules, and both run `open-status-cases.json`."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from functools import lru_cache
from typing import NamedTuple

from sprechzeit.clock import PRACTICE_TIME_ZONE
from sprechzeit.practices.enums import FederalState, OpenState
from sprechzeit.practices.public_holidays import get_states_with_holiday

MINUTES_PER_DAY = 24 * 60
CLOSING_LOOKAHEAD_DAYS = 7
OPENING_LOOKAHEAD_DAYS = 366
ONE_DAY = timedelta(days=1)

# Seven days from Monday, each with its sorted (opens, closes) pairs in minutes since midnight.
WeeklyHours = Sequence[Sequence[Sequence[int]]]


class AbsencePeriod(NamedTuple):
    start_date: date
    end_date: date
    cover_name: str | None = None


class Schedule(NamedTuple):
    hours: WeeklyHours
    state: FederalState
    open_on_public_holidays: bool
    absences: Sequence[AbsencePeriod]

    def find_absence(self, day: date) -> AbsencePeriod | None:
        for absence in self.absences:
            if absence.start_date <= day <= absence.end_date:
                return absence
        return None

    def is_closed_for_holiday(self, day: date) -> bool:
        return not self.open_on_public_holidays and self.state in get_states_with_holiday(day)

    def is_day_off(self, day: date) -> bool:
        return self.is_closed_for_holiday(day) or self.find_absence(day) is not None

    def get_ranges(self, day: date) -> Sequence[Sequence[int]]:
        """Return the (opens, closes) pairs of `day`, which are none on a day off."""
        ranges = self.hours[day.weekday()]
        return ranges if ranges and not self.is_day_off(day) else ()


class OpenStatus(NamedTuple):
    state: OpenState
    closes_at: datetime | None = None
    opens_at: datetime | None = None
    cover_name: str | None = None


@lru_cache(maxsize=4096)
def to_instant(day: date, minute: int) -> datetime:
    """Return the UTC instant at which German clocks show `minute` (0-1440) on `day`."""
    midnight = datetime(day.year, day.month, day.day, tzinfo=PRACTICE_TIME_ZONE)
    return (midnight + timedelta(minutes=minute)).astimezone(UTC)


def get_time_bits(weekday_index: int, hour: int) -> int:
    return (1 << (24 + weekday_index)) | (1 << hour)


def build_time_mask(hours: WeeklyHours) -> int:
    """Return a bit for each hour of the day and for each weekday that has an opening range."""
    mask = 0
    for weekday_index, ranges in enumerate(hours):
        for opens, closes in ranges:
            for hour in range(opens // 60, (closes - 1) // 60 + 1):
                mask |= get_time_bits(weekday_index, hour)
    return mask


def to_local_time(instant: datetime) -> tuple[date, int]:
    """Return the German date and minute of the day at `instant`."""
    local_time = instant.astimezone(PRACTICE_TIME_ZONE)
    return local_time.date(), local_time.hour * 60 + local_time.minute


def find_closing_time(schedule: Schedule, day: date, minute: int) -> datetime | None:
    for _ in range(CLOSING_LOOKAHEAD_DAYS + 1):
        for opens, closes in schedule.get_ranges(day):
            if opens <= minute < closes:
                minute = closes
        if minute < MINUTES_PER_DAY:
            return to_instant(day, minute)
        day, minute = day + ONE_DAY, 0
    return None


def find_opening_time(schedule: Schedule, day: date, minute: int) -> datetime | None:
    for _ in range(OPENING_LOOKAHEAD_DAYS + 1):
        for opens, _closes in schedule.get_ranges(day):
            if opens >= minute:
                return to_instant(day, opens)
        day, minute = day + ONE_DAY, 0
    return None


def get_open_status(schedule: Schedule, day: date, minute: int) -> OpenStatus:
    for opens, closes in schedule.get_ranges(day):
        if opens <= minute < closes:
            return OpenStatus(OpenState.OPEN, find_closing_time(schedule, day, minute))

    has_hours = any(schedule.hours)
    opens_at = find_opening_time(schedule, day, minute) if has_hours else None
    if absence := schedule.find_absence(day):
        return OpenStatus(OpenState.ABSENT, None, opens_at, absence.cover_name)
    if not has_hours:
        return OpenStatus(OpenState.UNKNOWN)
    if schedule.is_closed_for_holiday(day):
        return OpenStatus(OpenState.PUBLIC_HOLIDAY, None, opens_at)
    return OpenStatus(OpenState.CLOSED, None, opens_at)
