import asyncio
from collections import Counter
from uuid import uuid4

import httpx2
import pytest
import socketio

from sprechzeit.auth.sessions import authenticate_token
from sprechzeit.realtime.server import MAX_PRACTICE_ROOMS
from tests.servers import SocketClient, build_headers

pytestmark = pytest.mark.anyio


@pytest.mark.parametrize("token", ["unknown", 7, "\ud800"], ids=["unknown", "number", "surrogate"])
async def test_invalid_token_is_refused(server_url, connect_socket, token):
    client = SocketClient()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(server_url, token, client)

    assert client.list_payloads("connect_error") == [{"message": "unauthorized"}]


async def test_sign_out_disconnects_only_that_session(
    server_url, connect_socket, create_async_client, create_token, patient
):
    token = create_token(patient)
    phone_socket = await connect_socket(server_url, token)
    tablet_socket = await connect_socket(server_url, create_token(patient))

    await create_async_client(token, server_url).delete("/auth/session")

    await phone_socket.wait_for_disconnect()
    assert phone_socket.events == [("session:end", {})]
    assert (await tablet_socket.join_practices(uuid4()))["ok"]


async def test_sign_out_during_the_handshake_refuses_the_socket(
    monkeypatch, server_url, connect_socket, create_token, patient
):
    def authenticate_then_sign_out(session, token):
        user_session = authenticate_token(session, token)
        with httpx2.Client(base_url=server_url, headers=build_headers(token)) as client:
            client.delete("/auth/session")
            # Gives the event loop the turns that it needs to emit `session:end`.
            client.get("/health")
        return user_session

    monkeypatch.setattr("sprechzeit.realtime.server.authenticate_token", authenticate_then_sign_out)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(server_url, create_token(patient))


async def test_account_deletion_disconnects_other_sessions(
    server_url, connect_socket, create_async_client, create_token, patient
):
    socket = await connect_socket(server_url, create_token(patient))

    await create_async_client(create_token(patient), server_url).delete("/me")

    await socket.wait_for_disconnect()
    assert socket.events == [("session:end", {})]


@pytest.mark.parametrize("payload", [None, "room", {"practiceIds": ["room"]}])
async def test_malformed_join_is_refused(server_url, connect_socket, payload):
    socket = await connect_socket(server_url)

    assert await socket.call("practice:join", payload) == {"ok": False, "code": "validation_failed"}


async def test_thousands_of_joins_are_refused_beyond_the_limit(server_url, connect_socket):
    socket = await connect_socket(server_url)

    replies = await asyncio.gather(*(socket.join_practices(uuid4()) for _ in range(3000)))

    assert Counter(reply["code"] for reply in replies) == {
        None: MAX_PRACTICE_ROOMS,
        "room_limit_reached": 3000 - MAX_PRACTICE_ROOMS,
    }


async def test_leaving_frees_capacity(server_url, connect_socket):
    socket = await connect_socket(server_url)
    practice_ids = [str(uuid4()) for _ in range(MAX_PRACTICE_ROOMS)]
    await socket.join_practices(*practice_ids)

    await socket.call("practice:leave", {"practiceIds": practice_ids[:1]})

    assert (await socket.join_practices(uuid4()))["ok"]


async def test_oversized_message_closes_the_socket(server_url, connect_socket):
    socket = await connect_socket(server_url)

    await socket.emit("practice:join", {"practiceIds": [str(uuid4()) for _ in range(1000)]})

    await socket.wait_for_disconnect()
    assert socket.events == []
