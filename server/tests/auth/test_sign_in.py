import asyncio

import bcrypt
import pytest
from sqlalchemy import select

from dev.processes import find_free_port
from sprechzeit.auth.models import SignInCode, UserSession
from tests.auth.conftest import EMAIL
from tests.factories import advance_clock, get_error
from tests.servers import build_headers


def get_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def test_mailed_code_signs_in_a_new_patient(anonymous_client, receive_code, verify_code):
    body = verify_code(receive_code()).json()

    user = anonymous_client.get("/me", headers=build_headers(body["token"])).json()

    assert user == body["user"]
    assert (user["email"], user["role"], user["practiceId"]) == (EMAIL, "patient", None)


def test_staff_sign_in_names_the_practice(staff, practice, receive_code, verify_code):
    user = verify_code(receive_code(staff.email), staff.email).json()["user"]

    assert (user["role"], user["practiceName"]) == ("staff", practice.name)


def test_address_is_trimmed_and_case_insensitive(patient, receive_code, verify_code):
    response = verify_code(receive_code("  Anna@Example.ORG "), "ANNA@example.org")

    assert response.json()["user"]["id"] == str(patient.id)


def test_known_and_unknown_addresses_get_the_same_reply(patient, request_code):
    known, unknown = request_code(patient.email), request_code("unknown@example.org")

    assert (known.status_code, known.headers) == (unknown.status_code, unknown.headers)


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("de", "Ihr Anmeldecode für Sprechzeit"), ("en", "Your Sprechzeit sign-in code")],
)
def test_mail_is_in_the_requested_language(request_code, inbox, language, expected_subject):
    request_code(language=language)

    assert inbox.mails[0].subject == expected_subject


@pytest.mark.parametrize(
    "email",
    [
        "anna",
        "anna@example.org\r\nBcc: ben@example.org",
        "anna@example.org, ben@example.org",
        "Anna <anna@example.org>",
        "=?utf-8?q?ben?=@example.org",
        "jürgen@example.org",
    ],
)
def test_invalid_address_gets_no_mail(request_code, inbox, email):
    response = request_code(email)

    assert get_error(response) == (422, "validation_failed")
    assert not inbox.mails


def test_code_is_stored_as_a_bcrypt_hash(receive_code, session):
    code = receive_code()

    assert bcrypt.checkpw(code.encode(), session.scalar(select(SignInCode.code_hash)))


def test_token_is_not_stored(receive_code, verify_code, session):
    token = verify_code(receive_code()).json()["token"]

    assert token not in str(session.execute(select(UserSession.__table__)).one())


def test_code_works_once(receive_code, verify_code):
    code = receive_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_code_of_another_address_is_refused(receive_code, verify_code):
    assert get_error(verify_code(receive_code(), "ben@example.org")) == (400, "code_expired")


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(
    receive_code, verify_code, time_machine, minutes, expected_status
):
    code = receive_code()
    advance_clock(time_machine, minutes=minutes)

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(receive_code, verify_code, failure_count, expected_status):
    code = receive_code()
    for _ in range(failure_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_new_code_voids_the_previous_one(receive_code, verify_code, time_machine):
    previous_code = receive_code()
    advance_clock(time_machine, minutes=1)
    receive_code()

    assert get_error(verify_code(previous_code)) == (400, "code_invalid")


def test_new_code_keeps_the_code_of_another_address(receive_code, verify_code):
    code = receive_code()
    receive_code("ben@example.org")

    assert verify_code(code).status_code == 200


def test_failed_delivery_is_reported(request_code, settings):
    settings.smtp_port = find_free_port()

    assert get_error(request_code()) == (503, "mail_delivery_failed")


def test_failed_delivery_does_not_count_towards_the_limit(request_code, settings, inbox):
    settings.smtp_port = find_free_port()
    request_code()
    settings.smtp_port = inbox.port

    assert request_code().status_code == 204


def test_failed_delivery_keeps_the_previous_code(
    receive_code, request_code, verify_code, settings, time_machine
):
    code = receive_code()
    advance_clock(time_machine, minutes=1)
    settings.smtp_port = find_free_port()
    request_code()

    assert verify_code(code).status_code == 200


def test_code_is_not_sent_in_plain_text_when_starttls_is_unavailable(request_code, settings, inbox):
    settings.smtp_security = "starttls"

    assert get_error(request_code()) == (503, "mail_delivery_failed")
    assert not inbox.mails


@pytest.mark.anyio
async def test_simultaneous_uses_of_one_code_give_one_session(create_async_client, inbox, session):
    client = create_async_client()
    await client.post("/auth/code", json={"email": EMAIL})
    body = {"email": EMAIL, "code": inbox.mails[0].code}

    responses = await asyncio.gather(*(client.post("/auth/verify", json=body) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 400]
    assert len(session.scalars(select(UserSession)).all()) == 1


@pytest.mark.anyio
async def test_simultaneous_guesses_get_five_attempts(create_async_client, inbox):
    client = create_async_client()
    await client.post("/auth/code", json={"email": EMAIL})
    body = {"email": EMAIL, "code": get_wrong_code(inbox.mails[0].code)}

    responses = await asyncio.gather(*(client.post("/auth/verify", json=body) for _ in range(30)))

    assert [response.json()["code"] for response in responses].count("code_invalid") == 5
