import pytest
from sqlalchemy import func, select

from sprechzeit.alerts.models import Alert
from sprechzeit.auth.models import SignInCode, UserSession
from sprechzeit.bookings.models import Booking, Slot
from sprechzeit.jobs import delete_expired_data
from sprechzeit.requests.models import PatientRequest
from sprechzeit.staff.models import Invitation
from tests.factories import advance_clock


@pytest.fixture(autouse=True)
def create_rows(inbox, practice, staff_client, create_request, create_booking):
    create_request(status="sent")
    create_request(status="done")
    create_booking()
    body = {"email": "ben@example.org"}
    staff_client.post("/auth/code", json=body)
    staff_client.post(f"/practices/{practice.id}/staff/invitations", json=body)


@pytest.mark.anyio
@pytest.mark.parametrize(
    ("model", "checkpoints", "expected_counts"),
    [
        (SignInCode, [{"minutes": 59}, {"minutes": 2}], [1, 0]),
        (Invitation, [{"days": 13}, {"days": 2}], [1, 0]),
        (Alert, [{"days": 29}, {"days": 2}], [1, 0]),
        (UserSession, [{"days": 13}, {"days": 2}, {"days": 76}], [2, 1, 0]),
        (PatientRequest, [{"days": 364}, {"days": 2}], [2, 1]),
        (Booking, [{"days": 370}, {"days": 4}], [1, 0]),
        (Slot, [{"days": 370}, {"days": 4}], [1, 0]),
    ],
)
async def test_rows_are_deleted_when_they_expire(
    app, session, time_machine, model, checkpoints, expected_counts
):
    row_counts = []
    for duration in checkpoints:
        advance_clock(time_machine, **duration)
        await delete_expired_data(app.state.database, app.state.socket_server)
        row_counts.append(session.scalar(select(func.count()).select_from(model)))

    assert row_counts == expected_counts
