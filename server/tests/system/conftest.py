from datetime import date
from uuid import UUID, uuid4

import pytest

from tests.factories import NEWS, get_future_start
from tests.system.rules import PRACTICE_ID


@pytest.fixture
def practice(create_practice):
    return create_practice(id=UUID(PRACTICE_ID), open_on_public_holidays=True)


@pytest.fixture
def path_values(
    inbox,
    practice,
    patient,
    staff_client,
    create_user,
    create_absence,
    create_request,
    create_slot,
    create_booking,
    create_form,
):
    """A record of `practice` or `patient` for each path parameter of the API."""
    path = f"/practices/{practice.id}"
    invitation = staff_client.post(f"{path}/staff/invitations", json={"email": patient.email})
    return {
        "practice_id": practice.id,
        "absence_id": create_absence(practice, date(2090, 3, 1), date(2090, 3, 7)).id,
        "alert_id": uuid4(),
        "booking_id": create_booking(get_future_start(days=6))["id"],
        "form_id": create_form()["id"],
        "invitation_id": invitation.json()["id"],
        "news_id": staff_client.post(f"{path}/news", json=NEWS).json()["id"],
        "request_id": create_request().id,
        "slot_id": create_slot().id,
        "user_id": create_user(practice).id,
    }
