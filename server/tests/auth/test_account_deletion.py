from sqlalchemy import select

from sprechzeit.database import Base
from tests.factories import get_error, list_alert_kinds, list_items


def test_deletion_leaves_no_row_of_the_user(
    session, practice, patient, patient_client, staff_client, create_request, create_booking
):
    create_booking()
    staff_client.patch(f"/requests/{create_request().id}", json={"status": "accepted"})
    patient_client.put(f"/me/subscriptions/{practice.id}")
    patient_client.post("/feedback", json={"stars": 4})

    patient_client.delete("/me").raise_for_status()

    rows = [session.execute(select(table)).all() for table in Base.metadata.sorted_tables]
    for value in (str(patient.id), patient.email, "Anna Weber"):
        assert value not in str(rows)


def test_deletion_frees_the_booked_slots(client, practice, patient_client, create_booking):
    booking = create_booking()

    patient_client.delete("/me")

    free_slots = list_items(client, f"/practices/{practice.id}/slots")
    assert [slot["id"] for slot in free_slots] == [booking["slotId"]]


def test_deletion_removes_the_alerts_of_staff(patient_client, staff_client, create_booking):
    create_booking()

    patient_client.delete("/me")

    assert list_alert_kinds(staff_client) == []


def test_last_staff_member_cannot_delete_the_account(staff_client):
    assert get_error(staff_client.delete("/me")) == (409, "last_staff_member")


def test_deletion_keeps_the_sessions_of_other_accounts(patient_client, staff_client):
    patient_client.delete("/me")

    assert staff_client.get("/me").status_code == 200
