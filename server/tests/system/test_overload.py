import asyncio
import random
import socket
from collections import Counter
from contextlib import ExitStack

import pytest

from dev.processes import HOST
from sprechzeit.database import MAX_CONCURRENT_WRITES
from tests.factories import (
    NEWS,
    build_booking_body,
    build_request_body,
    get_error,
    get_future_start,
)
from tests.servers import TIMEOUT_SECONDS
from tests.system.rules import call_route

pytestmark = pytest.mark.anyio


@pytest.fixture
def hanging_smtp_server(settings):
    """Accepts connections and never sends its greeting."""
    with socket.create_server((HOST, 0)) as listener:
        settings.smtp_host, settings.smtp_port = listener.getsockname()
        yield listener


def start_code_requests(client, count):
    return [
        asyncio.create_task(client.post("/auth/code", json={"email": f"user{index}@example.org"}))
        for index in range(count)
    ]


async def test_1000_simultaneous_mixed_requests_all_complete(
    practice, staff, create_slot, create_user, create_token, create_async_client
):
    rng = random.Random(1)
    slots = [create_slot(get_future_start(minutes=15 * index)) for index in range(20)]
    clients = [create_async_client(create_token(create_user())) for _ in range(20)]
    staff_async_client = create_async_client(create_token(staff))
    path = f"/practices/{practice.id}"
    calls = [
        lambda client: client.get(path),
        lambda client: client.get("/practices", params={"q": "praxis"}),
        lambda client: client.get("/practices/open", params={"lat": 50.9, "lng": 6.9}),
        lambda client: client.get(f"{path}/slots"),
        lambda client: client.put(f"/me/subscriptions/{practice.id}"),
        lambda client: client.post("/requests", json=build_request_body(practice)),
        lambda client: client.post(
            f"/slots/{rng.choice(slots).id}/book", json=build_booking_body()
        ),
        lambda _client: staff_async_client.get(f"{path}/summary"),
        lambda _client: staff_async_client.post(f"{path}/news", json=NEWS),
        lambda _client: staff_async_client.put(f"{path}/waiting-status", json={"level": "high"}),
    ]

    async with asyncio.timeout(300):
        responses = await asyncio.gather(
            *(rng.choice(calls)(rng.choice(clients)) for _ in range(1000))
        )

    assert {response.status_code for response in responses} == {200, 201, 204, 409}


async def test_emergency_list_answers_while_smtp_hangs(
    settings, hanging_smtp_server, create_async_client
):
    settings.smtp_timeout_seconds = 300
    client = create_async_client()
    code_requests = start_code_requests(client, 60)
    connection, _address = await asyncio.to_thread(hanging_smtp_server.accept)

    responses = [await call_route(client, "list_open_practices", {}) for _ in range(60)]

    pending_count = sum(not request.done() for request in code_requests)
    connection.close()
    hanging_smtp_server.close()
    await asyncio.gather(*code_requests)
    assert {response.status_code for response in responses} == {200}
    assert pending_count == 60


async def test_write_succeeds_while_invitation_mails_hang(
    settings, hanging_smtp_server, practice, staff, create_token, create_async_client
):
    settings.smtp_timeout_seconds = 300
    client = create_async_client(create_token(staff))
    path = f"/practices/{practice.id}/staff/invitations"
    invitations = asyncio.gather(
        *(
            client.post(path, json={"email": f"user{index}@example.org"})
            for index in range(MAX_CONCURRENT_WRITES)
        )
    )
    with ExitStack() as connections:
        for _ in range(MAX_CONCURRENT_WRITES):
            connection, _address = await asyncio.to_thread(hanging_smtp_server.accept)
            connections.enter_context(connection)

        response = await asyncio.wait_for(
            client.post("/feedback", json={"stars": 5}), TIMEOUT_SECONDS
        )

    await invitations
    assert response.status_code == 201


async def test_hanging_smtp_server_is_reported(settings, hanging_smtp_server, create_async_client):
    settings.smtp_timeout_seconds = 0.1

    [response] = await asyncio.gather(*start_code_requests(create_async_client(), 1))

    assert get_error(response) == (503, "mail_delivery_failed")


async def test_emergency_list_does_not_queue_behind_a_flood_of_code_requests(
    settings, inbox, create_async_client
):
    settings.sign_in_codes_per_client_hour = 10
    client = create_async_client()
    code_requests = start_code_requests(client, 500)

    response = await asyncio.create_task(call_route(client, "list_open_practices", {}))

    pending_count = sum(not request.done() for request in code_requests)
    statuses = Counter(reply.status_code for reply in await asyncio.gather(*code_requests))
    assert response.status_code == 200
    assert pending_count > 250
    assert statuses == {204: 10, 429: 490}


@pytest.mark.parametrize(
    ("path", "expected_max_megabytes"),
    [("/requests", 1), ("/practices/{id}/slots", 3), ("/practices/{id}/forms", 11)],
)
async def test_gigabyte_body_is_refused_without_being_read(
    practice, create_async_client, path, expected_max_megabytes
):
    sent_megabytes = 0

    async def stream_body():
        nonlocal sent_megabytes
        yield b'--a\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
        while sent_megabytes < 1024:
            sent_megabytes += 1
            yield bytes(1024 * 1024)

    response = await create_async_client().post(
        path.format(id=practice.id),
        content=stream_body(),
        headers={"Content-Type": "multipart/form-data; boundary=a"},
    )

    assert get_error(response) == (413, "body_too_large")
    assert sent_megabytes <= expected_max_megabytes


@pytest.mark.parametrize("depth", [500, 30_000])
async def test_deep_json_is_refused(create_async_client, depth):
    response = await create_async_client().post(
        "/auth/code",
        content='{"email":' + "[" * depth + "]" * depth + "}",
        headers={"Content-Type": "application/json"},
    )

    assert response.json()["code"] in ("validation_failed", "bad_request")
