import asyncio
import random
import signal
from collections import Counter

import httpx2
import pytest
from sqlalchemy import select

from sprechzeit.alerts.models import Alert
from sprechzeit.bookings.models import Booking, Slot
from sprechzeit.requests.models import PatientRequest
from tests.factories import build_booking_body, build_request_body, get_future_start

pytestmark = pytest.mark.anyio

KILL_COUNT = 20
CLIENT_COUNT = 8
SLOTS_PER_ROUND = 4


async def write_until_killed(server, clients, practice, slots, kill_threshold):
    """Kill the server once it has acknowledged `kill_threshold` writes, and return their ids."""
    acknowledged_ids = []

    async def send_writes(client):
        for slot in slots:
            for path, body in [
                (f"/slots/{slot.id}/book", build_booking_body()),
                ("/requests", build_request_body(practice)),
            ]:
                try:
                    response = await client.post(path, json=body)
                except httpx2.TransportError:
                    return
                assert not response.is_server_error
                if response.is_success:
                    acknowledged_ids.append(body["id"])
                if len(acknowledged_ids) >= kill_threshold:
                    server.kill()

    await asyncio.gather(*map(send_writes, clients))
    assert server.process.exitcode == -signal.SIGKILL
    return acknowledged_ids


async def test_sigkill_loses_no_acknowledged_write_or_alert(
    session, practice, create_slot, create_user, create_token, start_server, create_async_client
):
    rng = random.Random(1)
    acknowledged_ids = []

    for round_index in range(KILL_COUNT):
        server = start_server()
        slots = [
            create_slot(get_future_start(round_index + 1, 15 * slot_index))
            for slot_index in range(SLOTS_PER_ROUND)
        ]
        tokens = [create_token(create_user()) for _ in range(CLIENT_COUNT)]
        clients = [create_async_client(token, server.url) for token in tokens]
        kill_threshold = rng.randint(1, CLIENT_COUNT * (SLOTS_PER_ROUND - 1))
        acknowledged_ids += await write_until_killed(
            server, clients, practice, slots, kill_threshold
        )

    bookings = session.execute(select(Booking.slot_id, Booking.id)).all()
    booked_slots = session.execute(select(Slot.id, Slot.booking_id).join(Booking)).all()
    stored_ids = [*session.scalars(select(PatientRequest.id)), *(row.id for row in bookings)]
    assert set(acknowledged_ids) <= set(map(str, stored_ids))
    assert sorted(bookings) == sorted(booked_slots)
    assert Counter(session.scalars(select(Alert.subject_id))) == Counter(stored_ids)


async def test_alert_from_just_before_a_crash_is_collected_once(
    patient, staff, create_request, create_token, start_server, create_async_client
):
    server = start_server()
    staff_async_client = create_async_client(create_token(staff), server.url)
    await staff_async_client.patch(f"/requests/{create_request().id}", json={"status": "accepted"})
    server.kill()

    patient_async_client = create_async_client(create_token(patient), start_server().url)

    alerts = (await patient_async_client.get("/me/alerts")).json()["items"]
    assert [alert["kind"] for alert in alerts] == ["request_accepted"]
