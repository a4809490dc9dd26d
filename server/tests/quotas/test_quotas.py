import pytest
from sqlalchemy import select

from sprechzeit.quotas.models import QuotaUse
from sprechzeit.quotas.service import delete_expired_quota_uses
from tests.factories import advance_clock, build_request_body, get_error

LIMIT_ERROR = (429, "daily_limit_reached")


@pytest.fixture(autouse=True)
def lower_limits(settings):
    settings.requests_per_day = settings.feedback_per_day = settings.invitations_per_day = 1


def send_feedback(client):
    return client.post("/feedback", json={"stars": 5})


def test_requests_are_limited(practice, staff, patient_client):
    patient_client.post("/requests", json=build_request_body(practice)).raise_for_status()

    response = patient_client.post("/requests", json=build_request_body(practice))

    assert get_error(response) == LIMIT_ERROR


def test_repeated_request_is_not_counted(practice, staff, patient_client):
    body = build_request_body(practice)
    patient_client.post("/requests", json=body)

    assert patient_client.post("/requests", json=body).status_code == 201


def test_feedback_is_limited(patient_client):
    send_feedback(patient_client).raise_for_status()

    assert get_error(send_feedback(patient_client)) == LIMIT_ERROR


def test_revoked_invitation_still_counts(inbox, practice, staff_client):
    path, body = f"/practices/{practice.id}/staff/invitations", {"email": "ben@example.org"}
    staff_client.delete(f"{path}/{staff_client.post(path, json=body).json()['id']}")

    assert get_error(staff_client.post(path, json=body)) == LIMIT_ERROR


def test_each_account_has_its_own_limit(patient_client, staff_client):
    send_feedback(staff_client)

    assert send_feedback(patient_client).status_code == 201


def test_each_action_has_its_own_limit(practice, staff, patient_client):
    patient_client.post("/requests", json=build_request_body(practice))

    assert send_feedback(patient_client).status_code == 201


def test_limit_resets_on_the_next_day(patient_client, time_machine):
    send_feedback(patient_client)
    advance_clock(time_machine, hours=25)

    assert send_feedback(patient_client).status_code == 201


def test_expiry_keeps_only_the_uses_of_today(
    session, patient_client, staff, staff_client, time_machine
):
    send_feedback(patient_client)
    advance_clock(time_machine, hours=25)
    send_feedback(staff_client)

    delete_expired_quota_uses(session)

    assert session.scalars(select(QuotaUse.user_id)).all() == [staff.id]
