import asyncio
from datetime import UTC, datetime

import pytest

from tests.factories import get_error, get_future_start, list_items


def build_slot_body(days=7, minutes=0, **values):
    return {"start": get_future_start(days, minutes).isoformat(), "minutes": 15, **values}


@pytest.fixture
def slots_url(practice):
    return f"/practices/{practice.id}/slots"


@pytest.mark.parametrize(
    ("values", "expected_status"),
    [
        ({"minutes": -15}, 201),
        ({"minutes": -14}, 409),
        ({"minutes": 0}, 409),
        ({"minutes": 14}, 409),
        ({"minutes": 15}, 201),
        ({"minutes": 0, "label": "Dr. Kaya"}, 201),
    ],
)
def test_slots_of_one_label_must_not_overlap(
    create_slot, staff_client, slots_url, values, expected_status
):
    create_slot()

    response = staff_client.post(slots_url, json={"slots": [build_slot_body(**values)]})

    assert response.status_code == expected_status


def test_overlap_within_a_batch_saves_nothing(staff_client, slots_url):
    slots = [build_slot_body(days=6), build_slot_body(), build_slot_body(minutes=5)]

    response = staff_client.post(slots_url, json={"slots": slots})

    assert get_error(response) == (409, "slot_overlap")
    assert list_items(staff_client, slots_url) == []


def test_past_slot_is_refused(staff_client, slots_url):
    response = staff_client.post(slots_url, json={"slots": [build_slot_body(days=-1)]})

    assert get_error(response) == (409, "slot_in_past")


def test_bulk_creation_skips_unavailable_slots(
    create_slot, create_absence, practice, staff_client, slots_url
):
    create_slot()
    absence_day = get_future_start(days=8).date()
    create_absence(practice, absence_day, absence_day)
    slots = [build_slot_body(days=days) for days in (-1, 7, 8, 9)]

    response = staff_client.post(slots_url, json={"slots": slots, "skipUnavailable": True})

    assert response.json() == {"createdCount": 1, "skippedCount": 3}


def test_preview_counts_the_slots(staff_client, slots_url):
    response = staff_client.post(f"{slots_url}/preview", json={"slots": [build_slot_body()]})

    assert response.json() == {"createdCount": 1, "skippedCount": 0}


def test_preview_saves_nothing(staff_client, slots_url):
    staff_client.post(
        f"{slots_url}/preview", json={"slots": [build_slot_body()]}
    ).raise_for_status()

    assert list_items(staff_client, slots_url) == []


@pytest.mark.parametrize(("slot_count", "expected_code"), [(5000, None), (5001, "too_many_slots")])
def test_batch_has_at_most_5000_slots(staff_client, slots_url, slot_count, expected_code):
    slots = [build_slot_body(minutes=15 * index, label="Ä" * 60) for index in range(slot_count)]

    assert staff_client.post(slots_url, json={"slots": slots}).json().get("code") == expected_code


@pytest.mark.anyio
async def test_simultaneous_batches_create_a_slot_once(
    staff, create_token, create_async_client, slots_url
):
    client = create_async_client(create_token(staff))
    body = {"slots": [build_slot_body()], "skipUnavailable": True}

    responses = await asyncio.gather(*(client.post(slots_url, json=body) for _ in range(10)))

    assert sum(response.json()["createdCount"] for response in responses) == 1


def test_public_list_has_only_bookable_slots(
    client, create_slot, create_booking, create_absence, practice, slots_url
):
    create_slot(get_future_start(days=-1))
    create_booking(get_future_start(days=1))
    absence_day = create_slot(get_future_start(days=2)).day
    create_absence(practice, absence_day, absence_day)
    free_slot = create_slot()

    [slot] = list_items(client, slots_url)

    assert slot["id"] == str(free_slot.id)


def test_public_slot_has_no_booking_fields(client, create_slot, slots_url):
    create_slot()

    [slot] = list_items(client, slots_url)

    assert set(slot) == {"id", "start", "minutes", "label"}


def test_public_list_is_refused_while_booking_is_off(session, client, staff, practice, slots_url):
    practice.booking_enabled = False
    session.commit()

    assert get_error(client.get(slots_url)) == (409, "feature_disabled")


def test_days_count_their_free_slots(client, create_slot, create_booking, practice):
    create_booking(get_future_start(days=6))
    create_booking()
    create_slot(get_future_start(minutes=15))

    assert list_items(client, f"/practices/{practice.id}/slot-days") == [
        {"date": str(get_future_start(days=6).date()), "freeCount": 0},
        {"date": str(get_future_start().date()), "freeCount": 1},
    ]


def test_slot_after_midnight_belongs_to_the_german_date(client, create_slot, slots_url):
    create_slot(datetime(2090, 7, 1, 22, 30, tzinfo=UTC))

    assert list_items(client, slots_url, date="2090-07-01") == []
    assert len(list_items(client, slots_url, date="2090-07-02")) == 1


def test_slot_keeps_its_instant_across_a_clock_change(
    time_machine, create_client, staff, practice, slots_url
):
    time_machine.move_to(datetime(2027, 10, 25, 10, tzinfo=UTC))
    staff_client = create_client(staff)
    slots = [{"start": "2027-11-02T09:00:00+01:00", "minutes": 15}]

    staff_client.post(slots_url, json={"slots": slots})

    for list_path in (slots_url, f"/practices/{practice.id}/schedule"):
        [slot] = list_items(staff_client, list_path, date="2027-11-02")
        assert slot["start"] == "2027-11-02T08:00:00Z"


def test_schedule_shows_who_booked(create_slot, create_booking, practice, staff_client):
    booking = create_booking()
    day = create_slot(get_future_start(minutes=15)).day

    slots = list_items(staff_client, f"/practices/{practice.id}/schedule", date=str(day))

    assert [slot["booking"] for slot in slots] == [booking, None]


def test_schedule_days_count_free_and_booked_slots(
    create_slot, create_booking, practice, staff_client
):
    create_booking()
    day = create_slot(get_future_start(minutes=15)).day

    days = list_items(staff_client, f"/practices/{practice.id}/schedule/days")

    assert days == [{"date": str(day), "freeCount": 1, "bookedCount": 1}]
