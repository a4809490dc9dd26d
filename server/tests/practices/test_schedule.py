import json
from datetime import date, datetime, timedelta
from pathlib import Path

import pytest
from hypothesis import assume, given

from sprechzeit.practices.enums import FederalState, OpenState
from sprechzeit.practices.hours import OpeningHour, to_weekly_hours
from sprechzeit.practices.schedule import AbsencePeriod, Schedule, get_open_status, to_local_time
from tests.practices.strategies import instants, schedules

CASES_PATH = Path(__file__).parents[3] / "test-data/open-status-cases.json"
CASES = json.loads(CASES_PATH.read_text(encoding="utf-8"))
ONE_MINUTE = timedelta(minutes=1)


def get_status(schedule, instant):
    return get_open_status(schedule, *to_local_time(instant))


def is_open(schedule, instant):
    return get_status(schedule, instant).state == OpenState.OPEN


def parse_instant(text):
    return text and datetime.fromisoformat(text)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_shared_case(case):
    schedule = Schedule(
        to_weekly_hours(map(OpeningHour.model_validate, case["hours"])),
        FederalState(case["state"]),
        case["openOnPublicHolidays"],
        [
            AbsencePeriod(date.fromisoformat(absence["from"]), date.fromisoformat(absence["to"]))
            for absence in case["absences"]
        ],
    )

    status = get_status(schedule, parse_instant(case["now"]))

    assert status.state == case["expected"]["state"]
    assert status.closes_at == parse_instant(case["expected"]["closesAt"])
    assert status.opens_at == parse_instant(case["expected"]["opensAt"])


@given(schedules, instants)
def test_state_changes_exactly_at_the_announced_time(schedule, now):
    status = get_status(schedule, now)
    change_time = status.closes_at or status.opens_at
    assume(change_time)

    assert change_time > now
    assert is_open(schedule, change_time - ONE_MINUTE) == is_open(schedule, now)
    assert is_open(schedule, change_time) != is_open(schedule, now)


@given(schedules, instants)
def test_absence_closes_a_practice_whatever_its_hours(schedule, now):
    day, _ = to_local_time(now)

    status = get_status(schedule._replace(absences=[AbsencePeriod(day, day)]), now)

    assert status.state == OpenState.ABSENT
