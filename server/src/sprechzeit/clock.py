from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

PRACTICE_TIME_ZONE = ZoneInfo("Europe/Berlin")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    """Return the current calendar date in the practices' time zone."""
    return datetime.now(PRACTICE_TIME_ZONE).date()
