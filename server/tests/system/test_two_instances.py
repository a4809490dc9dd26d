"""Two server processes on one PostgreSQL database and one Redis server."""

import asyncio
import os
from collections import Counter

import pytest
from sqlalchemy import select

from sprechzeit.alerts.models import Alert
from tests.databases import POSTGRESQL_URL
from tests.factories import NEWS, build_booking_body, build_request_body
from tests.servers import wait_until

REDIS_URL = os.environ.get("SPRECHZEIT_TEST_REDIS_URL")

pytestmark = [
    pytest.mark.anyio,
    pytest.mark.skipif(
        not (REDIS_URL and POSTGRESQL_URL),
        reason="needs SPRECHZEIT_TEST_DATABASE_URL and SPRECHZEIT_TEST_REDIS_URL",
    ),
]


@pytest.fixture
def practice(create_practice):
    """Has its own id, because tests that run in parallel share the rooms of the Redis server."""
    return create_practice(open_on_public_holidays=True)


@pytest.fixture
def urls(settings, inbox, start_server):
    settings.redis_url = REDIS_URL
    return [start_server().url, start_server().url]


@pytest.fixture
def staff_async_client(urls, staff, create_token, create_async_client):
    """Staff on the first instance."""
    return create_async_client(create_token(staff), urls[0])


@pytest.fixture
def connect_remote_socket(urls, connect_socket):
    """Connect to the second instance."""
    return lambda token=None: connect_socket(urls[1], token)


async def test_slot_has_one_winner(
    urls, create_slot, create_user, create_token, create_async_client
):
    path = f"/slots/{create_slot().id}/book"
    clients = [create_async_client(create_token(create_user()), url) for url in urls * 20]

    responses = await asyncio.gather(
        *(client.post(path, json=build_booking_body()) for client in clients)
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 39}


async def test_event_crosses_instances(practice, staff_async_client, connect_remote_socket):
    socket = await connect_remote_socket()
    await socket.join_practices(practice.id)

    item = (await staff_async_client.post(f"/practices/{practice.id}/news", json=NEWS)).json()

    assert (await socket.wait_for_event("news:new"))["item"] == item


async def test_each_alert_is_sent_once(
    session,
    urls,
    practice,
    patient,
    create_token,
    create_async_client,
    staff_async_client,
    connect_remote_socket,
):
    token = create_token(patient)
    patient_async_client = create_async_client(token, urls[1])
    await patient_async_client.put("/me/push-token", json={"token": "phone"})
    await patient_async_client.put(f"/me/subscriptions/{practice.id}")
    socket = await connect_remote_socket(token)

    await asyncio.gather(
        *(staff_async_client.post(f"/practices/{practice.id}/news", json=NEWS) for _ in range(100))
    )

    unsent_alerts = select(Alert.id).where(Alert.due_at.is_not(None))
    await asyncio.to_thread(wait_until, lambda: session.scalar(unsent_alerts) is None)
    # Redis keeps the order of events, so this one follows every alert.
    await socket.join_practices(practice.id)
    await staff_async_client.put(f"/practices/{practice.id}/waiting-status", json={"level": "low"})
    await socket.wait_for_event("waiting:update")
    alert_ids = [alert["id"] for alert in socket.list_payloads("alert:new")]
    assert (len(alert_ids), len(set(alert_ids))) == (100, 100)


async def test_sign_in_limit_holds(urls, inbox, create_async_client):
    clients = [create_async_client(url=url) for url in urls]

    for index in range(10):
        body = {"email": f"user{index}@example.org"}
        await asyncio.gather(*(client.post("/auth/code", json=body) for client in clients * 3))

    assert Counter(Counter(mail.to for mail in inbox.mails).values()) == {1: 10}


async def test_staff_removal_holds(
    urls,
    practice,
    create_user,
    create_token,
    create_async_client,
    staff_async_client,
    connect_remote_socket,
):
    colleague = create_user(practice)
    token = create_token(colleague)
    socket = await connect_remote_socket(token)
    await socket.join_practices(practice.id)
    path = f"/practices/{practice.id}"

    await staff_async_client.delete(f"{path}/staff/{colleague.id}")

    assert (await create_async_client(token, urls[1]).get(f"{path}/requests")).status_code == 403
    await staff_async_client.post("/requests", json=build_request_body(practice))
    await staff_async_client.post(f"{path}/news", json=NEWS)
    await socket.wait_for_event("news:new")
    assert [name for name, _payload in socket.events] == ["account:update", "news:new"]


async def test_sign_out_disconnects_the_socket_on_the_other_instance(
    urls, patient, create_token, create_async_client, connect_remote_socket
):
    token = create_token(patient)
    socket = await connect_remote_socket(token)

    await create_async_client(token, urls[0]).delete("/auth/session")

    await socket.wait_for_disconnect()
    assert socket.events == [("session:end", {})]
