import asyncio
from uuid import uuid4

import pytest

from sprechzeit.auth.users import find_user, list_staff_ids
from tests.factories import get_error, list_alert_kinds


def test_removed_member_loses_the_staff_routes(practice, staff_client, create_user, create_client):
    colleague = create_user(practice)
    colleague_client = create_client(colleague)

    staff_client.delete(f"/practices/{practice.id}/staff/{colleague.id}")

    assert colleague_client.get(f"/practices/{practice.id}/requests").status_code == 403


def test_removed_member_stays_a_patient(practice, staff_client, create_user, create_client):
    colleague = create_user(practice)
    colleague_client = create_client(colleague)

    staff_client.delete(f"/practices/{practice.id}/staff/{colleague.id}")

    assert colleague_client.get("/me").json()["role"] == "patient"


def test_removed_member_loses_pending_staff_alerts(
    practice, staff_client, create_user, create_client, create_booking
):
    colleague = create_user(practice)
    create_booking()

    staff_client.delete(f"/practices/{practice.id}/staff/{colleague.id}")

    assert list_alert_kinds(create_client(colleague)) == []


def test_last_member_cannot_be_removed(practice, staff, staff_client):
    response = staff_client.delete(f"/practices/{practice.id}/staff/{staff.id}")

    assert get_error(response) == (409, "last_staff_member")


@pytest.mark.anyio
async def test_two_members_cannot_remove_each_other(
    session, practice, create_user, create_token, create_async_client
):
    members = [create_user(practice), create_user(practice)]
    clients = [create_async_client(create_token(member)) for member in reversed(members)]

    await asyncio.gather(
        *(
            client.delete(f"/practices/{practice.id}/staff/{member.id}")
            for client, member in zip(clients, members, strict=True)
        )
    )

    assert len(list_staff_ids(session, practice.id)) == 1


def test_add_staff_creates_the_account(session, practice, run_command):
    run_command("add-staff", "Empfang@Example.org", "--practice-id", practice.id)

    assert find_user(session, "empfang@example.org").practice_id == practice.id


def test_add_staff_links_an_existing_account(practice, patient, patient_client, run_command):
    run_command("add-staff", patient.email, "--practice-id", practice.id)

    assert patient_client.get("/me").json()["practiceId"] == str(practice.id)


def test_add_staff_refuses_staff_of_another_practice(staff, create_practice, run_command):
    result = run_command("add-staff", staff.email, "--practice-id", create_practice().id)

    assert (result.exit_code, result.stderr) == (
        1,
        "Error: the user is staff of another practice\n",
    )


@pytest.mark.parametrize(
    ("email", "expected_cause"), [("anna", "is invalid"), ("anna@example.org", "no practice has")]
)
def test_add_staff_names_the_invalid_argument(run_command, email, expected_cause):
    result = run_command("add-staff", email, "--practice-id", uuid4())

    assert result.exit_code == 1
    assert expected_cause in result.stderr
