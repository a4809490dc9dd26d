from datetime import timedelta
from uuid import uuid4

import pytest

from sprechzeit.clock import get_now
from sprechzeit.news.models import NewsItem
from tests.factories import get_error
from tests.practices.factories import get_date


@pytest.fixture
def get_detail(client):
    return lambda practice: client.get(f"/practices/{practice.id}").raise_for_status().json()


def test_detail_lists_the_opening_rows(create_practice, get_detail):
    practice = create_practice(hours=[[], [(1080, 1440)], [], [], [], [], []])

    assert get_detail(practice)["hours"] == [{"weekday": 2, "opens": "18:00", "closes": "24:00"}]


def test_unknown_id_returns_404(client):
    response = client.get(f"/practices/{uuid4()}")

    assert get_error(response) == (404, "practice_not_found")


def test_past_absence_is_left_out(practice, create_absence, get_detail):
    create_absence(practice, get_date(-5), get_date(-1))
    current = create_absence(practice, get_date(0), get_date(0))

    assert [absence["id"] for absence in get_detail(practice)["absences"]] == [str(current.id)]


def test_absence_embeds_the_cover_with_its_own_absences(
    practice, create_practice, create_absence, get_detail
):
    cover = create_practice(name="Praxis Nord", phone="0221 4710 100")
    create_absence(practice, get_date(0), get_date(5), cover_practice=cover)
    create_absence(cover, get_date(1), get_date(2), cover_practice=practice)

    embedded = get_detail(practice)["absences"][0]["cover"]

    assert (embedded["name"], embedded["phone"]) == ("Praxis Nord", "0221 4710 100")
    assert embedded["hours"] == get_detail(cover)["hours"]
    assert embedded["absences"] == [{"from": str(get_date(1)), "to": str(get_date(2))}]


def test_detail_has_the_latest_ten_news_items(session, practice, get_detail):
    for age in range(11):
        published_at = get_now() - timedelta(days=age)
        session.add(
            NewsItem(practice_id=practice.id, title=str(age), body="", published_at=published_at)
        )
    session.commit()

    assert [item["title"] for item in get_detail(practice)["news"]] == list(map(str, range(10)))


def test_features_that_need_staff_are_off_without_staff(practice, get_detail):
    features = get_detail(practice)["features"]

    assert {name for name, is_on in features.items() if is_on} == {"forms", "waitingRoom"}


def test_features_are_on_with_staff(practice, staff, get_detail):
    assert all(get_detail(practice)["features"].values())


def test_waiting_status_is_hidden_while_its_feature_is_off(create_practice, get_detail):
    practice = create_practice(
        waiting_room_enabled=False, waiting_level="high", waiting_updated_at=get_now()
    )

    assert get_detail(practice)["waitingStatus"] is None


def test_forms_are_hidden_while_their_feature_is_off(session, practice, create_form, get_detail):
    create_form()
    practice.forms_enabled = False
    session.commit()

    assert get_detail(practice)["forms"] == []


@pytest.mark.parametrize("prefix", ["", "W/"])
def test_current_etag_returns_304(client, practice, prefix):
    etag = client.get(f"/practices/{practice.id}").headers["ETag"]

    response = client.get(f"/practices/{practice.id}", headers={"If-None-Match": prefix + etag})

    assert (response.status_code, response.content) == (304, b"")


def test_etag_changes_with_the_cover(client, practice, create_practice, create_absence):
    cover = create_practice()
    create_absence(practice, get_date(0), get_date(5), cover_practice=cover)
    etag = client.get(f"/practices/{practice.id}").headers["ETag"]
    create_absence(cover, get_date(1), get_date(2))

    response = client.get(f"/practices/{practice.id}", headers={"If-None-Match": etag})

    assert response.status_code == 200
