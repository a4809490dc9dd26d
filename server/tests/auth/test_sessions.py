import pytest

from tests.factories import advance_clock, get_error
from tests.servers import build_headers


def test_unknown_token_is_refused(client):
    response = client.get("/me", headers=build_headers("unknown"))

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("client_name", "idle_days", "expected_status"),
    [
        ("patient_client", 89, 200),
        ("patient_client", 91, 401),
        ("staff_client", 13, 200),
        ("staff_client", 15, 401),
    ],
)
def test_idle_session_expires(request, time_machine, client_name, idle_days, expected_status):
    client = request.getfixturevalue(client_name)
    advance_clock(time_machine, days=idle_days)

    assert client.get("/me").status_code == expected_status


def test_use_extends_a_session(patient_client, time_machine):
    advance_clock(time_machine, days=60)
    patient_client.get("/me")
    advance_clock(time_machine, days=60)

    assert patient_client.get("/me").status_code == 200


def test_sign_out_ends_only_that_session(patient, patient_client, create_client):
    tablet_client = create_client(patient)

    patient_client.delete("/auth/session")

    assert patient_client.get("/me").status_code == 401
    assert tablet_client.get("/me").status_code == 200
