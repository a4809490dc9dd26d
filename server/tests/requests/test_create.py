import asyncio

import pytest

from tests.factories import build_request_body, get_error, list_alert_kinds, list_items


def test_request_reaches_the_inbox_as_typed(practice, patient, patient_client, staff_client):
    body = build_request_body(
        practice,
        text="<b>100%</b> '; DROP TABLE requests; --\nGrüße 🙂",
        patientBirthDate="1984-03-12",
        callbackPhone="0221 4710 901",
    )

    patient_client.post("/requests", json=body)

    [request] = list_items(staff_client, f"/practices/{practice.id}/requests")
    expected = body | {
        "status": "sent",
        "patientEmail": patient.email,
        "practiceName": practice.name,
    }
    assert {name: request[name] for name in expected} == expected


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"text": "x" * 1001}, "text"),
        ({"text": " ", "medicationName": None}, "body"),
        ({"patientName": " "}, "patientName"),
        ({"patientBirthDate": "2099-01-01"}, "patientBirthDate"),
        ({"callbackPhone": "call me"}, "callbackPhone"),
        ({"type": "surgery"}, "type"),
    ],
)
def test_invalid_field_is_named(practice, staff, patient_client, values, expected_field):
    response = patient_client.post("/requests", json=build_request_body(practice, **values))

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fields"]) == [expected_field]


def test_disabled_feature_is_refused(create_practice, create_user, patient_client):
    practice = create_practice(requests_enabled=False)
    create_user(practice)

    response = patient_client.post("/requests", json=build_request_body(practice))

    assert get_error(response) == (409, "feature_disabled")


def test_practice_without_staff_is_refused(practice, patient_client):
    response = patient_client.post("/requests", json=build_request_body(practice))

    assert get_error(response) == (409, "feature_disabled")


def test_repeated_call_returns_the_first_result(practice, staff, patient_client):
    body = build_request_body(practice)

    first, second = (patient_client.post("/requests", json=body) for _ in range(2))

    assert second.json() == first.json()


def test_repeated_call_alerts_once(practice, patient_client, staff_client):
    body = build_request_body(practice)

    for _ in range(2):
        patient_client.post("/requests", json=body)

    assert list_alert_kinds(staff_client) == ["request_new"]


def test_same_id_with_another_body_is_refused(practice, staff, patient_client):
    body = build_request_body(practice)
    patient_client.post("/requests", json=body)

    response = patient_client.post("/requests", json=body | {"text": "Another text"})

    assert get_error(response) == (409, "id_conflict")


def test_same_id_from_another_user_is_refused(practice, patient_client, staff_client):
    body = build_request_body(practice)
    patient_client.post("/requests", json=body)

    assert get_error(staff_client.post("/requests", json=body)) == (409, "id_conflict")


@pytest.mark.anyio
async def test_simultaneous_repeats_create_one_request(
    practice, staff, patient, create_token, create_async_client
):
    client = create_async_client(create_token(patient))
    body = build_request_body(practice)

    responses = await asyncio.gather(*(client.post("/requests", json=body) for _ in range(20)))

    assert {response.status_code for response in responses} == {201}
    assert len((await client.get("/requests")).json()["items"]) == 1
