from datetime import date, timedelta

import pytest

from sprechzeit.clock import get_today
from sprechzeit.practices.indexing import index_practices, index_towns
from sprechzeit.practices.models import Absence, Practice

WEEKDAY_MORNINGS = [[(8 * 60, 12 * 60)]] * 5 + [[], []]
MONDAY = date(2027, 1, 11)
MONDAY_MORNING = "2027-01-11T10:00:00+01:00"
CENTRE = {"lat": 50.94, "lng": 6.96}


def get_names(response):
    return [item["name"] for item in response.raise_for_status().json()["items"]]


def get_date(days):
    """Return the date `days` days from today."""
    return get_today() + timedelta(days=days)


@pytest.fixture
def create_practice(session):
    """Create a practice in Köln that opens Monday to Friday 08:00-12:00, with all features on."""

    def _create_practice(**values):
        defaults = {
            "name": "Praxis am Dom",
            "kind": "doctor",
            "town": "Köln",
            "state": "NW",
            **CENTRE,
            "hours": WEEKDAY_MORNINGS,
            "requests_enabled": True,
            "booking_enabled": True,
            "forms_enabled": True,
            "waiting_room_enabled": True,
        }
        practice = Practice(**defaults | values)
        session.add(practice)
        index_practices(session, [practice])
        index_towns(session)
        session.commit()
        return practice

    return _create_practice


@pytest.fixture
def search_names(client):
    return lambda query, **params: get_names(client.get("/practices", params={"q": query} | params))


@pytest.fixture
def list_open_names(client):
    """List the open practices around `CENTRE`, or in `town`, by default on a Monday morning."""

    def list_names(**params):
        defaults = {"openAt": MONDAY_MORNING} | ({} if "town" in params else CENTRE)
        return get_names(client.get("/practices/open", params=defaults | params))

    return list_names


@pytest.fixture
def create_absence(session):
    def _create_absence(practice, start_date, end_date, **values):
        absence = Absence(
            practice_key=practice.key,
            start_date=start_date,
            end_date=end_date,
            **{"reason": "holiday"} | values,
        )
        session.add(absence)
        session.commit()
        return absence

    return _create_absence
