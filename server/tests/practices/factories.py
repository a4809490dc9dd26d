import pytest

from sprechzeit.practices.indexing import index_practices, index_towns
from sprechzeit.practices.models import Absence, Practice

WEEKDAY_MORNINGS = [[(8 * 60, 12 * 60)]] * 5 + [[], []]


@pytest.fixture
def create_practice(session):
    """Create a practice in Köln that opens Monday to Friday 08:00-12:00, with all features on."""

    def create(**values):
        defaults = {
            "name": "Praxis am Dom",
            "kind": "doctor",
            "town": "Köln",
            "state": "NW",
            "lat": 50.94,
            "lng": 6.96,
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

    return create


@pytest.fixture
def create_absence(session):
    def create(practice, start_date, end_date, **values):
        absence = Absence(
            practice_key=practice.key,
            start_date=start_date,
            end_date=end_date,
            **{"reason": "holiday"} | values,
        )
        session.add(absence)
        session.commit()
        return absence

    return create
