"""Accounts, signed-in clients and the records that they create."""

from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from sprechzeit.auth import sessions
from sprechzeit.auth.models import User
from sprechzeit.bookings.schemas import SlotCreate
from sprechzeit.bookings.slots import build_slot
from sprechzeit.clock import get_now
from sprechzeit.requests.models import PatientRequest
from tests.servers import build_headers

PDF_CONTENT = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"
NEWS = {"title": "Flu vaccine has arrived", "body": "No appointment needed."}


def get_future_start(days=7, minutes=0):
    """Return 09:00 UTC in `days` days, plus `minutes`."""
    start = get_now().replace(hour=9, minute=0, second=0, microsecond=0)
    return start + timedelta(days=days, minutes=minutes)


def advance_clock(time_machine, **duration):
    time_machine.move_to(get_now() + timedelta(**duration))


def get_error(response):
    return response.status_code, response.json()["code"]


def list_items(client, path, **parameters):
    return client.get(path, params=parameters).raise_for_status().json()["items"]


def list_alert_kinds(client):
    return [alert["kind"] for alert in list_items(client, "/me/alerts")]


def build_request_body(practice, **values):
    return {
        "id": str(uuid4()),
        "practiceId": str(practice.id),
        "type": "prescription",
        "text": "My pack runs out on Friday.",
        "medicationName": "Ramipril 5 mg",
        "patientName": "Anna Weber",
    } | values


def build_booking_body(**values):
    return {"id": str(uuid4()), "patientName": "Anna Weber"} | values


@pytest.fixture
def practice(create_practice):
    """Open on public holidays, so that a slot is bookable on whichever date a test runs."""
    return create_practice(open_on_public_holidays=True)


@pytest.fixture
def create_user(session):
    def _create_user(practice=None, email=None):
        user = User(email=email or f"{uuid4().hex}@example.org")
        user.practice_id = practice.id if practice else None
        session.add(user)
        session.commit()
        return user

    return _create_user


@pytest.fixture
def create_token(session):
    def _create_token(user):
        token = sessions.create_token(session, user)
        session.commit()
        return token

    return _create_token


@pytest.fixture
def create_client(app, create_token):
    """Create a client with a new session of `user`. It starts no scheduled jobs."""

    def _create_client(user=None, **options):
        return TestClient(app, headers=build_headers(user and create_token(user)), **options)

    yield _create_client
    app.state.database.engine.dispose()


@pytest.fixture
def patient(create_user):
    return create_user(email="anna@example.org")


@pytest.fixture
def staff(create_user, practice):
    return create_user(practice, email="empfang@praxis.example")


@pytest.fixture
def patient_client(create_client, patient):
    return create_client(patient)


@pytest.fixture
def staff_client(create_client, staff):
    return create_client(staff)


@pytest.fixture
def patient_async_client(server_url, create_async_client, create_token, patient):
    return create_async_client(create_token(patient), server_url)


@pytest.fixture
def staff_async_client(server_url, create_async_client, create_token, staff):
    return create_async_client(create_token(staff), server_url)


@pytest.fixture
def create_request(session, staff, patient):
    """Create a request of `patient` to the practice of `staff`."""

    def _create_request(**values):
        defaults = {
            "id": uuid4(),
            "practice_id": staff.practice_id,
            "user_id": patient.id,
            "type": "referral",
            "text": "Referral to cardiology",
            "patient_name": "Anna Weber",
        }
        request = PatientRequest(**defaults | values)
        session.add(request)
        session.commit()
        return request

    return _create_request


@pytest.fixture
def create_slot(session, staff):
    """Create a 15-minute slot in the practice of `staff`."""

    def _create_slot(start=None, label=""):
        body = SlotCreate(start=start or get_future_start(), minutes=15, label=label)
        slot = build_slot(staff.practice_id, body)
        session.add(slot)
        session.commit()
        return slot

    return _create_slot


@pytest.fixture
def create_booking(create_slot, patient_client):
    """Book a new slot as `patient`, and return the response body."""

    def _create_booking(start=None, label=""):
        slot = create_slot(start, label)
        response = patient_client.post(f"/slots/{slot.id}/book", json=build_booking_body())
        return response.raise_for_status().json()

    return _create_booking


@pytest.fixture
def create_form(staff_client, practice):
    """Upload a form as `staff`, and return the response body."""

    def _create_form(title="Anamnesebogen"):
        response = staff_client.post(
            f"/practices/{practice.id}/forms",
            data={"title": title},
            files={"file": ("form.pdf", PDF_CONTENT)},
        )
        return response.raise_for_status().json()

    return _create_form
