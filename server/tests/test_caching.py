import pytest


@pytest.mark.parametrize("path", ["/practices?q=urologie", "/practices/open?lat=50.9&lng=6.9"])
def test_public_list_forbids_caching(client, path):
    response = client.get(path)

    assert response.headers["Cache-Control"] == "no-store"


def test_practice_detail_forbids_caching(client, practice):
    response = client.get(f"/practices/{practice.id}")

    assert response.headers["Cache-Control"] == "no-store"
