import pytest

from tests.practices.factories import get_date

pytestmark = pytest.mark.anyio

HOURS = {"version": 1, "hours": [], "openOnPublicHolidays": False}
ABSENCE = {"from": "2090-01-01", "to": "2090-01-02", "reason": "holiday"}


@pytest.fixture
async def socket(server_url, connect_socket):
    return await connect_socket(server_url)


@pytest.mark.parametrize(
    ("method", "path", "body"), [("PUT", "/hours", HOURS), ("POST", "/absences", ABSENCE)]
)
async def test_edit_reaches_the_practices_that_name_this_one_as_cover(
    staff_async_client, socket, practice, create_practice, create_absence, method, path, body
):
    covered = create_practice()
    create_absence(covered, get_date(0), get_date(1), cover_practice=practice)
    await socket.join_practices(covered.id)

    await staff_async_client.request(method, f"/practices/{practice.id}{path}", json=body)

    assert await socket.wait_for_event("practice:update") == {"practiceId": str(covered.id)}


async def test_waiting_level_reaches_the_practice_room(staff_async_client, socket, practice):
    await socket.join_practices(practice.id)

    await staff_async_client.put(f"/practices/{practice.id}/waiting-status", json={"level": "low"})

    assert (await socket.wait_for_event("waiting:update"))["level"] == "low"


async def test_waiting_level_is_not_sent_while_its_feature_is_off(
    session, staff_async_client, socket, practice
):
    practice.waiting_room_enabled = False
    session.commit()
    await socket.join_practices(practice.id)

    await staff_async_client.put(f"/practices/{practice.id}/waiting-status", json={"level": "low"})
    await socket.wait_for_event("practice:update")

    assert socket.list_payloads("waiting:update") == []
