import pytest

from dev.processes import find_free_port
from sprechzeit.staff.invitations import MAX_OPEN_INVITATIONS, delete_expired_invitations
from tests.factories import advance_clock, get_error, list_alert_kinds, list_items


@pytest.fixture
def staff_url(practice):
    return f"/practices/{practice.id}/staff"


@pytest.fixture
def invite_colleague(staff_client, inbox, staff_url):
    return lambda email: staff_client.post(f"{staff_url}/invitations", json={"email": email})


@pytest.fixture
def invitation(invite_colleague, patient):
    return invite_colleague(patient.email).json()


def test_invitation_is_mailed(invitation, inbox, practice):
    assert practice.name in inbox.list_mails(invitation["email"])[0].body
    assert invitation["isMailDelivered"] is True


def test_invitation_is_listed_for_the_invitee(invitation, patient_client):
    del invitation["isMailDelivered"]

    assert list_items(patient_client, "/me/invitations") == [invitation]


def test_invitation_alerts_the_invitee(invitation, patient_client):
    assert list_alert_kinds(patient_client) == ["invitation"]


def test_failed_mail_is_reported(invite_colleague, settings):
    settings.smtp_port = find_free_port()

    assert invite_colleague("ben@example.org").json()["isMailDelivered"] is False


def test_failed_mail_keeps_the_invitation(invite_colleague, settings, patient, patient_client):
    settings.smtp_port = find_free_port()

    invite_colleague(patient.email)

    assert len(list_items(patient_client, "/me/invitations")) == 1


def test_practice_name_stays_out_of_the_mail_headers(session, invite_colleague, practice, inbox):
    practice.name = "Praxis {days}\r\nBcc: other@example.org"
    session.commit()

    invite_colleague("ben@example.org")

    assert [mail.to for mail in inbox.mails] == ["ben@example.org"]


def test_invitation_grants_nothing_before_it_is_accepted(invitation, patient_client, staff_url):
    assert patient_client.get(staff_url).status_code == 403


def test_accepting_joins_the_team(invitation, patient, staff, patient_client, staff_url):
    patient_client.post(f"/me/invitations/{invitation['id']}/accept")

    team = patient_client.get(staff_url).json()
    assert [member["email"] for member in team["members"]] == [patient.email, staff.email]


def test_accepting_removes_the_invitation(invitation, patient_client, staff_url):
    patient_client.post(f"/me/invitations/{invitation['id']}/accept")

    assert patient_client.get(staff_url).json()["invitations"] == []


def test_declining_removes_the_invitation(invitation, patient_client, staff_client, staff_url):
    patient_client.delete(f"/me/invitations/{invitation['id']}")

    assert staff_client.get(staff_url).json()["invitations"] == []


def test_revoked_invitation_cannot_be_accepted(invitation, patient_client, staff_client, staff_url):
    staff_client.delete(f"{staff_url}/invitations/{invitation['id']}")

    assert patient_client.post(f"/me/invitations/{invitation['id']}/accept").status_code == 404


def test_expired_invitation_cannot_be_accepted(invitation, patient_client, time_machine):
    advance_clock(time_machine, days=15)

    assert patient_client.post(f"/me/invitations/{invitation['id']}/accept").status_code == 404


def test_expired_invitation_loses_its_alert(session, invitation, patient_client, time_machine):
    advance_clock(time_machine, days=15)

    delete_expired_invitations(session)

    assert list_alert_kinds(patient_client) == []


def test_removed_member_cannot_rejoin_with_an_earlier_invitation(
    invitation, practice, patient, patient_client, staff_client, run_command, staff_url
):
    run_command("add-staff", patient.email, "--practice-id", practice.id)
    staff_client.delete(f"{staff_url}/{patient.id}").raise_for_status()

    response = patient_client.post(f"/me/invitations/{invitation['id']}/accept")

    assert get_error(response) == (404, "not_found")


def test_removal_revokes_the_invitations_that_the_member_sent(
    invitation, practice, staff, create_user, create_client, patient_client, staff_url
):
    create_client(create_user(practice)).delete(f"{staff_url}/{staff.id}").raise_for_status()

    response = patient_client.post(f"/me/invitations/{invitation['id']}/accept")

    assert get_error(response) == (404, "not_found")


def test_removal_keeps_the_invitations_that_others_sent(
    invitation, practice, create_user, staff_client, patient_client, staff_url
):
    staff_client.delete(f"{staff_url}/{create_user(practice).id}").raise_for_status()

    assert len(list_items(patient_client, "/me/invitations")) == 1


def test_deleting_the_account_of_the_inviter_removes_the_alert(
    invitation, practice, create_user, staff_client, patient_client
):
    create_user(practice)

    staff_client.delete("/me").raise_for_status()

    assert list_alert_kinds(patient_client) == []


def test_staff_of_another_practice_cannot_accept(
    invite_colleague, create_user, create_practice, create_client
):
    user = create_user(create_practice())
    invitation = invite_colleague(user.email).json()

    response = create_client(user).post(f"/me/invitations/{invitation['id']}/accept")

    assert get_error(response) == (409, "already_staff")


def test_member_cannot_be_invited(invite_colleague, staff):
    assert get_error(invite_colleague(staff.email)) == (409, "already_staff")


def test_address_cannot_be_invited_twice(invite_colleague, invitation):
    assert get_error(invite_colleague(invitation["email"].upper())) == (409, "already_invited")


def test_open_invitations_are_limited(invite_colleague):
    for index in range(MAX_OPEN_INVITATIONS):
        invite_colleague(f"colleague{index}@example.org")

    assert get_error(invite_colleague("ben@example.org")) == (409, "invitation_limit_reached")
