import pytest

from tests.factories import (
    advance_clock,
    get_error,
    get_future_start,
    list_alert_kinds,
    list_items,
)


def build_range(**values):
    start, end = get_future_start(), get_future_start(minutes=60)
    return {"from": start.isoformat(), "to": end.isoformat(), **values}


def list_statuses(patient_client):
    return [booking["status"] for booking in list_items(patient_client, "/me/bookings")]


def test_cancelled_slot_is_free_again(create_booking, practice, patient_client):
    booking = create_booking()

    patient_client.delete(f"/bookings/{booking['id']}")

    [slot] = list_items(patient_client, f"/practices/{practice.id}/slots")
    assert slot["id"] == booking["slotId"]


def test_repeated_cancellation_returns_the_first_result(create_booking, patient_client):
    path = f"/bookings/{create_booking()['id']}"

    responses = [patient_client.delete(path) for _ in range(2)]

    assert [response.json()["cancelledBy"] for response in responses] == ["patient", "patient"]


def test_cancellation_by_the_patient_alerts_the_staff_once(
    create_booking, patient_client, staff_client
):
    path = f"/bookings/{create_booking()['id']}"

    for _ in range(2):
        patient_client.delete(path)

    assert list_alert_kinds(staff_client) == ["booking_new", "booking_cancelled_by_patient"]


def test_offline_patient_later_finds_the_cancellation(create_booking, patient_client, staff_client):
    booking_id = create_booking()["id"]

    staff_client.delete(f"/bookings/{booking_id}")

    [booking] = list_items(patient_client, "/me/bookings", ids=[booking_id])
    assert (booking["status"], booking["cancelledBy"]) == ("cancelled", "practice")


def test_cancellation_by_staff_alerts_the_patient(create_booking, patient_client, staff_client):
    staff_client.delete(f"/bookings/{create_booking()['id']}")

    assert list_alert_kinds(patient_client) == ["booking_cancelled_by_practice"]


def test_started_booking_cannot_be_cancelled(create_booking, patient_client, time_machine):
    booking = create_booking()
    advance_clock(time_machine, days=8)

    assert get_error(patient_client.delete(f"/bookings/{booking['id']}")) == (409, "slot_in_past")


@pytest.mark.parametrize(
    ("label", "expected_statuses"),
    [
        (None, ["cancelled", "cancelled", "booked"]),
        ("Dr. Kaya", ["cancelled", "booked", "booked"]),
        ("", ["booked", "cancelled", "booked"]),
    ],
)
def test_range_cancels_one_label_or_all(
    create_booking, practice, patient_client, staff_client, label, expected_statuses
):
    create_booking(get_future_start(), "Dr. Kaya")
    create_booking(get_future_start(minutes=45))
    create_booking(get_future_start(minutes=60), "Dr. Kaya")

    staff_client.post(f"/practices/{practice.id}/slots/cancel", json=build_range(label=label))

    assert list_statuses(patient_client) == expected_statuses


def test_cancelled_range_is_not_offered_again(create_booking, create_slot, practice, staff_client):
    create_booking()
    create_slot(get_future_start(minutes=15))

    response = staff_client.post(f"/practices/{practice.id}/slots/cancel", json=build_range())

    assert response.json() == {"deletedSlotCount": 2, "cancelledBookingCount": 1}
    assert list_items(staff_client, f"/practices/{practice.id}/slots") == []


def test_range_that_ends_before_its_start_is_refused(practice, staff_client):
    body = build_range(to=get_future_start(days=1).isoformat())

    response = staff_client.post(f"/practices/{practice.id}/slots/cancel", json=body)

    assert get_error(response) == (422, "end_before_start")


def test_deleting_free_slots_keeps_the_booked_ones(
    create_booking, create_slot, practice, patient_client, staff_client
):
    create_booking()
    create_slot(get_future_start(minutes=15))

    response = staff_client.post(f"/practices/{practice.id}/slots/delete-free", json=build_range())

    assert response.json() == {"deletedSlotCount": 1, "cancelledBookingCount": 0}
    assert list_statuses(patient_client) == ["booked"]


def test_booked_slot_cannot_be_deleted(create_booking, practice, staff_client):
    response = staff_client.delete(f"/practices/{practice.id}/slots/{create_booking()['slotId']}")

    assert get_error(response) == (409, "slot_taken")


def test_cancelled_list_has_only_the_cancellations_of_the_practice(
    create_booking, practice, patient_client, staff_client
):
    ids = [create_booking(get_future_start(days=day_count))["id"] for day_count in (6, 7, 8)]
    staff_client.delete(f"/bookings/{ids[0]}")
    patient_client.delete(f"/bookings/{ids[1]}")

    bookings = list_items(staff_client, f"/practices/{practice.id}/bookings", cancelled=True)

    assert [booking["id"] for booking in bookings] == [ids[0]]


class TestBookingsInAnAbsence:
    @pytest.fixture
    def days(self, create_booking):
        for day_count in (6, 7, 8, 9):
            create_booking(get_future_start(days=day_count))
        return {"from": str(get_future_start(7).date()), "to": str(get_future_start(8).date())}

    def test_are_counted_beyond_the_page(self, days, practice, staff_client):
        page = staff_client.get(f"/practices/{practice.id}/bookings", params=days | {"limit": 1})

        assert (len(page.json()["items"]), page.json()["totalCount"]) == (1, 2)

    def test_are_cancelled(self, days, practice, patient_client, staff_client):
        staff_client.post(f"/practices/{practice.id}/bookings/cancel", json=days)

        assert list_statuses(patient_client) == ["booked", "cancelled", "cancelled", "booked"]

    def test_give_one_alert_each(self, days, practice, patient_client, staff_client):
        staff_client.post(f"/practices/{practice.id}/bookings/cancel", json=days)

        assert list_alert_kinds(patient_client) == ["booking_cancelled_by_practice"] * 2


class TestAnotherPractice:
    @pytest.fixture
    def post_as_other_staff(self, create_practice, create_user, create_client):
        practice = create_practice()
        client = create_client(create_user(practice))
        return lambda path, body: client.post(f"/practices/{practice.id}/{path}", json=body)

    @pytest.mark.parametrize("path", ["slots/cancel", "slots/delete-free"])
    def test_cannot_delete_the_slots(
        self, post_as_other_staff, create_slot, practice, staff_client, path
    ):
        create_slot()

        post_as_other_staff(path, build_range()).raise_for_status()

        assert len(list_items(staff_client, f"/practices/{practice.id}/slots")) == 1

    def test_cannot_cancel_the_bookings(self, post_as_other_staff, create_booking, patient_client):
        create_booking()

        post_as_other_staff("slots/cancel", build_range()).raise_for_status()

        assert list_statuses(patient_client) == ["booked"]
