import pytest

EMAIL = "anna@example.org"


@pytest.fixture
def anonymous_client(create_client, inbox):
    return create_client()


@pytest.fixture
def request_code(anonymous_client):
    def _request_code(email=EMAIL, **values):
        return anonymous_client.post("/auth/code", json={"email": email, **values})

    return _request_code


@pytest.fixture
def receive_code(request_code, inbox):
    def _receive_code(email=EMAIL):
        request_code(email).raise_for_status()
        return inbox.mails[0].code

    return _receive_code


@pytest.fixture
def verify_code(anonymous_client):
    def _verify_code(code, email=EMAIL):
        return anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return _verify_code
