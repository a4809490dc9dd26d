from uuid import uuid4

import pytest

from sprechzeit.practices.absences import MAX_UPCOMING_ABSENCES
from tests.practices.factories import MONDAY, get_date


def build_body(first_day, last_day, **values):
    dates = {"from": str(get_date(first_day)), "to": str(get_date(last_day))}
    return dates | {"reason": "holiday"} | values


@pytest.fixture
def absences_url(practice):
    return f"/practices/{practice.id}/absences"


@pytest.fixture
def list_absences(client, practice):
    return lambda: client.get(f"/practices/{practice.id}").json()["absences"]


def test_new_absence_reaches_the_detail(staff_client, absences_url, create_practice, list_absences):
    body = build_body(0, 3, coverPracticeId=str(create_practice(name="Praxis Nord").id))

    absence = staff_client.post(absences_url, json=body).json()

    assert absence["cover"]["name"] == "Praxis Nord"
    assert list_absences() == [absence]


def test_new_absence_removes_the_practice_from_the_open_list(
    staff_client, absences_url, list_open_names
):
    staff_client.post(
        absences_url, json={"from": str(MONDAY), "to": str(MONDAY), "reason": "illness"}
    )

    assert list_open_names() == []


def test_end_before_start_is_refused(staff_client, absences_url):
    assert (
        staff_client.post(absences_url, json=build_body(3, 2)).json()["code"] == "end_before_start"
    )


@pytest.mark.parametrize(("first_day", "last_day"), [(1, 5), (8, 9), (6, 7), (0, 20)])
def test_overlap_is_refused(staff_client, absences_url, first_day, last_day):
    staff_client.post(absences_url, json=build_body(5, 8))

    response = staff_client.post(absences_url, json=build_body(first_day, last_day))

    assert response.json()["code"] == "absence_overlap"


def test_absence_may_start_the_day_after_another(staff_client, absences_url):
    staff_client.post(absences_url, json=build_body(5, 8))

    assert staff_client.post(absences_url, json=build_body(9, 9)).status_code == 201


def test_practice_cannot_cover_for_itself(staff_client, absences_url, practice):
    response = staff_client.post(
        absences_url, json=build_body(0, 1, coverPracticeId=str(practice.id))
    )

    assert response.json()["code"] == "cover_is_self"


def test_unknown_cover_is_refused(staff_client, absences_url):
    response = staff_client.post(absences_url, json=build_body(0, 1, coverPracticeId=str(uuid4())))

    assert response.json()["code"] == "cover_not_found"


def test_number_of_upcoming_absences_is_limited(
    staff_client, absences_url, practice, create_absence
):
    for day in range(1, MAX_UPCOMING_ABSENCES + 1):
        create_absence(practice, get_date(day), get_date(day))

    assert (
        staff_client.post(absences_url, json=build_body(0, 0)).json()["code"]
        == "absence_limit_reached"
    )


def test_absence_can_be_extended_over_its_own_dates(staff_client, absences_url, list_absences):
    absence = staff_client.post(absences_url, json=build_body(0, 3)).json()

    staff_client.put(f"{absences_url}/{absence['id']}", json=build_body(0, 6))

    assert [absence["to"] for absence in list_absences()] == [str(get_date(6))]


def test_edit_of_an_outdated_version_is_refused(staff_client, absences_url):
    absence = staff_client.post(absences_url, json=build_body(0, 3)).json()
    staff_client.put(f"{absences_url}/{absence['id']}", json=absence | {"reason": "illness"})

    response = staff_client.put(
        f"{absences_url}/{absence['id']}", json=absence | {"reason": "other"}
    )

    assert response.json()["code"] == "version_conflict"


def test_deleted_absence_leaves_the_detail(staff_client, absences_url, list_absences):
    absence = staff_client.post(absences_url, json=build_body(0, 3)).json()

    staff_client.delete(f"{absences_url}/{absence['id']}")

    assert list_absences() == []
