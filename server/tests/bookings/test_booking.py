import asyncio
from collections import Counter
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.factories import (
    build_booking_body,
    get_error,
    get_future_start,
    list_alert_kinds,
    list_items,
)


def book_slot(client, slot, body=None):
    return client.post(f"/slots/{slot.id}/book", json=body or build_booking_body())


def test_booking_copies_the_slot(create_slot, practice, patient_client):
    slot = create_slot(label="Dr. Kaya")

    booking = book_slot(patient_client, slot).json()

    assert datetime.fromisoformat(booking["start"]) == slot.start
    assert (booking["label"], booking["practiceName"]) == ("Dr. Kaya", practice.name)


def test_booking_is_listed_for_its_account(create_booking, patient_client):
    booking = create_booking()

    assert list_items(patient_client, "/me/bookings") == [booking]


def test_taken_slot_is_refused(create_slot, patient_client, create_client, create_user):
    slot = create_slot()
    book_slot(patient_client, slot)

    assert get_error(book_slot(create_client(create_user()), slot)) == (409, "slot_taken")


def test_deleted_slot_is_reported_as_taken(patient_client):
    response = patient_client.post(f"/slots/{uuid4()}/book", json=build_booking_body())

    assert get_error(response) == (409, "slot_taken")


def test_past_slot_is_refused(create_slot, patient_client):
    slot = create_slot(get_future_start(days=-1))

    assert get_error(book_slot(patient_client, slot)) == (409, "slot_in_past")


def test_slot_in_an_absence_is_refused(create_slot, create_absence, practice, patient_client):
    slot = create_slot()
    create_absence(practice, slot.day, slot.day)

    assert get_error(book_slot(patient_client, slot)) == (409, "slot_in_absence")


def test_slot_on_a_public_holiday_is_refused(session, create_slot, practice, patient_client):
    practice.open_on_public_holidays = False
    session.commit()
    slot = create_slot(datetime(2090, 10, 3, 9, tzinfo=UTC))

    assert get_error(book_slot(patient_client, slot)) == (409, "slot_in_absence")


def test_disabled_feature_is_refused(session, create_slot, practice, patient_client):
    practice.booking_enabled = False
    session.commit()

    assert get_error(book_slot(patient_client, create_slot())) == (409, "feature_disabled")


def test_repeated_call_returns_the_first_result(create_slot, patient_client):
    slot, body = create_slot(), build_booking_body()

    first, second = (book_slot(patient_client, slot, body) for _ in range(2))

    assert second.json() == first.json()


def test_repeated_call_alerts_once(create_slot, patient_client, staff_client):
    slot, body = create_slot(), build_booking_body()

    for _ in range(2):
        book_slot(patient_client, slot, body)

    assert list_alert_kinds(staff_client) == ["booking_new"]


def test_same_id_for_another_slot_is_refused(create_slot, patient_client):
    body = build_booking_body()
    book_slot(patient_client, create_slot(), body)

    response = book_slot(patient_client, create_slot(get_future_start(days=8)), body)

    assert get_error(response) == (409, "id_conflict")


def test_cancelled_booking_does_not_count_towards_the_limit(
    create_slot, create_booking, patient_client
):
    bookings = [create_booking(get_future_start(days=days)) for days in range(1, 6)]
    patient_client.delete(f"/bookings/{bookings[0]['id']}")

    assert book_slot(patient_client, create_slot()).status_code == 200


def test_bookings_of_another_account_do_not_count_towards_the_limit(
    create_slot, create_booking, create_client, create_user
):
    for days in range(1, 6):
        create_booking(get_future_start(days=days))

    assert book_slot(create_client(create_user()), create_slot()).status_code == 200


def test_reconciliation_returns_only_own_bookings_among_the_ids(
    create_booking, create_slot, patient_client, staff_client
):
    known_booking = create_booking(get_future_start(days=1))
    create_booking(get_future_start(days=2))
    foreign_id = book_slot(staff_client, create_slot()).json()["id"]
    ids = [known_booking["id"], foreign_id, *(str(uuid4()) for _ in range(98))]

    assert list_items(patient_client, "/me/bookings", ids=ids) == [known_booking]


@pytest.mark.anyio
async def test_200_simultaneous_bookings_have_one_winner(
    create_slot, create_user, create_token, create_async_client
):
    slot = create_slot()
    clients = [create_async_client(create_token(create_user())) for _ in range(200)]

    responses = await asyncio.gather(*(book_slot(client, slot) for client in clients))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 199}


@pytest.mark.anyio
async def test_account_holds_five_future_bookings_even_when_simultaneous(
    create_slot, patient, create_token, create_async_client
):
    slots = [create_slot(get_future_start(days=days)) for days in range(1, 11)]
    client = create_async_client(create_token(patient))

    responses = await asyncio.gather(*(book_slot(client, slot) for slot in slots))

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 5, "booking_limit_reached": 5}
