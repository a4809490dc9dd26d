import pytest

EMAIL = "anna@example.org"


@pytest.fixture
def anonymous_client(create_client, inbox):
    return create_client()


@pytest.fixture
def request_code(anonymous_client):
    def request(email=EMAIL, **values):
        return anonymous_client.post("/auth/code", json={"email": email, **values})

    return request


@pytest.fixture
def receive_code(request_code, inbox):
    def receive(email=EMAIL):
        request_code(email).raise_for_status()
        return inbox.mails[0].code

    return receive


@pytest.fixture
def verify_code(anonymous_client):
    def verify(code, email=EMAIL):
        return anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return verify
