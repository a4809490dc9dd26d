from datetime import date
from functools import cache, lru_cache

import holidays

from sprechzeit.practices.enums import FederalState


@cache
def get_public_holidays(state: FederalState, year: int) -> frozenset[date]:
    return frozenset(holidays.country_holidays("DE", subdiv=state.value, years=year))


@lru_cache(maxsize=1024)
def get_states_with_holiday(day: date) -> frozenset[FederalState]:
    return frozenset(state for state in FederalState if day in get_public_holidays(state, day.year))
