import logging

import pytest

from sprechzeit.limits import MAX_BODY_BYTES
from sprechzeit.logs import RedactingFormatter
from tests.factories import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "status_code", "code"),
    [
        ("GET", "/unknown", 404, "not_found"),
        ("DELETE", "/health", 405, "method_not_allowed"),
        ("GET", "/practices/not-a-uuid", 422, "validation_failed"),
        ("GET", "/practices?q=" + "x" * 10_000, 414, "query_too_long"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_refusal_has_the_error_format(client, method, path, status_code, code):
    response = client.request(method, path)

    assert get_error(response) == (status_code, code)


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused_with_the_limit(client, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = client.post(
        "/auth/code", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert response.status_code == 413
    assert str(MAX_BODY_BYTES) in response.json()["message"]


@pytest.mark.parametrize("value", ['"secret"', "NaN", '"secret\\ud800"'])
def test_validation_error_names_the_field_and_not_its_value(patient_client, value):
    response = patient_client.post(
        "/feedback", content=f'{{"stars": {value}}}', headers=JSON_HEADERS
    )

    assert "stars" in response.json()["fields"]
    assert "secret" not in response.text


def test_access_log_has_no_query_string_or_id(client, practice, caplog):
    with caplog.at_level(logging.INFO, "sprechzeit.access"):
        client.get(f"/practices/{practice.id}?lat=50.94")

    [record] = [record for record in caplog.records if record.name == "sprechzeit.access"]
    assert record.getMessage().startswith("GET /practices/{practice_id} 200 ")


def test_logged_exception_has_its_type_and_not_its_message():
    error = ValueError("anna@example.org")

    assert RedactingFormatter().formatException((ValueError, error, None)) == "builtins.ValueError"
