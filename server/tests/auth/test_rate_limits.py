import pytest

from tests.factories import advance_clock, get_error


def test_second_code_within_a_minute_is_refused(request_code, inbox):
    request_code()

    response = request_code()

    assert get_error(response) == (429, "rate_limited")
    assert len(inbox.mails) == 1


def test_refusal_names_the_retry_delay(request_code):
    request_code()

    assert 0 < int(request_code().headers["Retry-After"]) <= 60


def test_address_gets_five_codes_an_hour(request_code, time_machine):
    statuses = []
    for _ in range(7):
        statuses.append(request_code().status_code)
        advance_clock(time_machine, minutes=11)

    assert statuses == [204, 204, 204, 204, 204, 429, 204]


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
    ],
)
def test_client_limit_counts_per_address_or_ipv6_network(
    create_client, settings, inbox, first_host, second_host, expected_status
):
    settings.sign_in_codes_per_client_hour = 1
    create_client(client=(first_host, 1)).post("/auth/code", json={"email": "anna@example.org"})
    second_client = create_client(client=(second_host, 1))

    response = second_client.post("/auth/code", json={"email": "ben@example.org"})

    assert response.status_code == expected_status


@pytest.mark.anyio
@pytest.mark.parametrize(("trusted_proxies", "expected_status"), [("127.0.0.1", 204), ("::1", 429)])
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    settings, inbox, start_server, create_async_client, trusted_proxies, expected_status
):
    settings.sign_in_codes_per_client_hour = 1
    settings.trusted_proxies = trusted_proxies
    client = create_async_client(url=start_server().url)

    for index in range(2):
        response = await client.post(
            "/auth/code",
            json={"email": f"user{index}@example.org"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        )

    assert response.status_code == expected_status
