from uuid import uuid4

import pytest

from tests.factories import NEWS, build_booking_body, build_request_body

pytestmark = pytest.mark.anyio


@pytest.fixture
async def sockets(
    server_url, connect_socket, create_token, create_user, create_practice, practice, patient, staff
):
    """One socket per kind of user, each in the room of `practice`."""
    users = {
        "anonymous": None,
        "other_patient": create_user(),
        "other_staff": create_user(create_practice()),
        "patient": patient,
        "colleague": create_user(practice),
    }
    sockets = {}
    for name, user in users.items():
        sockets[name] = await connect_socket(server_url, user and create_token(user))
        sockets[name].user = user
        await sockets[name].join_practices(practice.id)
    return sockets


@pytest.fixture
def list_recipients(sockets, staff_async_client, practice):
    async def list_names(event_name):
        # A socket receives events in order, so a later public one marks the end of the earlier.
        await staff_async_client.post(f"/practices/{practice.id}/news", json=NEWS)
        for socket in sockets.values():
            await socket.wait_for_event("news:new")
        return {name for name, socket in sockets.items() if socket.list_payloads(event_name)}

    return list_names


async def test_new_request_reaches_only_the_staff(patient_async_client, practice, list_recipients):
    await patient_async_client.post("/requests", json=build_request_body(practice))

    assert await list_recipients("request:new") == {"colleague"}


async def test_new_feedback_reaches_only_the_staff(patient_async_client, practice, list_recipients):
    await patient_async_client.post("/feedback", json={"practiceId": str(practice.id), "stars": 4})

    assert await list_recipients("feedback:new") == {"colleague"}


async def test_status_change_reaches_only_sender_and_staff(
    staff_async_client, create_request, list_recipients
):
    await staff_async_client.patch(f"/requests/{create_request().id}", json={"status": "accepted"})

    assert await list_recipients("request:status") == {"patient", "colleague"}


async def test_booking_reaches_only_patient_and_staff(
    patient_async_client, create_slot, list_recipients
):
    await patient_async_client.post(f"/slots/{create_slot().id}/book", json=build_booking_body())

    assert await list_recipients("booking:update") == {"patient", "colleague"}


async def test_practice_room_learns_of_a_booking_without_the_patient(
    patient_async_client, create_slot, practice, sockets
):
    await patient_async_client.post(f"/slots/{create_slot().id}/book", json=build_booking_body())

    await sockets["anonymous"].wait_for_event("slots:update")
    assert sockets["anonymous"].events == [("slots:update", {"practiceId": str(practice.id)})]


async def test_removed_member_gets_no_more_staff_events(
    patient_async_client, staff_async_client, practice, sockets, list_recipients
):
    await staff_async_client.delete(
        f"/practices/{practice.id}/staff/{sockets['colleague'].user.id}"
    )

    await patient_async_client.post("/requests", json=build_request_body(practice))

    assert await list_recipients("request:new") == set()


async def test_removal_reaches_only_the_team(
    staff_async_client, practice, sockets, list_recipients
):
    await staff_async_client.delete(
        f"/practices/{practice.id}/staff/{sockets['colleague'].user.id}"
    )

    assert await list_recipients("account:update") == {"colleague"}


async def test_event_without_recipients_is_not_broadcast(
    server_url, create_async_client, create_token, create_user, list_recipients
):
    await create_async_client(create_token(create_user()), server_url).delete("/me")

    assert await list_recipients("account:update") == set()


async def test_joining_a_user_id_does_not_enter_the_user_room(
    patient, staff_async_client, create_request, sockets, list_recipients
):
    await sockets["anonymous"].join_practices(patient.id)
    await sockets["anonymous"].join_practices(f"user:{patient.id}")

    await staff_async_client.patch(f"/requests/{create_request().id}", json={"status": "accepted"})

    assert "anonymous" not in await list_recipients("request:status")


async def test_alert_reaches_only_the_registered_session(
    server_url,
    connect_socket,
    create_async_client,
    create_token,
    patient,
    staff_async_client,
    create_request,
    list_recipients,
):
    token = create_token(patient)
    await create_async_client(token, server_url).put("/me/push-token", json={"token": "phone"})
    socket = await connect_socket(server_url, token)

    await staff_async_client.patch(f"/requests/{create_request().id}", json={"status": "accepted"})

    assert (await socket.wait_for_event("alert:new"))["kind"] == "request_accepted"
    assert await list_recipients("alert:new") == set()


async def test_leaving_a_room_stops_its_events(
    server_url, connect_socket, staff_async_client, practice, sockets
):
    socket = await connect_socket(server_url)
    await socket.join_practices(practice.id)
    await socket.call("practice:leave", {"practiceIds": [str(practice.id)]})

    await staff_async_client.post(f"/practices/{practice.id}/news", json=NEWS)

    await sockets["anonymous"].wait_for_event("news:new")
    await socket.join_practices(uuid4())
    assert socket.events == []
