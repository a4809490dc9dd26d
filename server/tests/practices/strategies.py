from datetime import date, timedelta

from hypothesis import strategies

from sprechzeit.practices.enums import FederalState
from sprechzeit.practices.schedule import AbsencePeriod, Schedule, to_instant

# These days include Christmas, New Year's Day and Epiphany.
days = strategies.dates(date(2026, 12, 20), date(2027, 1, 20))
instants = strategies.builds(to_instant, days, strategies.integers(0, 1439))

boundaries = strategies.sampled_from([0, 1440]) | strategies.integers(0, 1440)
day_ranges = (
    strategies.lists(boundaries, max_size=6, unique=True)
    .map(sorted)
    .map(lambda minutes: list(zip(minutes[::2], minutes[1::2], strict=False)))
)
weekly_hours = strategies.lists(day_ranges, min_size=7, max_size=7)
absence_periods = strategies.builds(
    lambda day, length: AbsencePeriod(day, day + timedelta(days=length)),
    days,
    strategies.integers(0, 10),
)
schedules = strategies.builds(
    Schedule,
    weekly_hours,
    strategies.sampled_from(FederalState),
    strategies.booleans(),
    strategies.lists(absence_periods, max_size=2),
)
