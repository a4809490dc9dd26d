from concurrent.futures import ThreadPoolExecutor

import pytest

from sprechzeit.practices.service import lock_practice
from tests.factories import get_error
from tests.practices.factories import get_names
from tests.servers import build_headers

MONDAY_EVENING = "2027-01-11T19:00:00+01:00"


@pytest.fixture
def practice_url(practice):
    return f"/practices/{practice.id}"


@pytest.fixture
def put_profile(staff_client, practice_url):
    profile = staff_client.get(f"{practice_url}/profile").json()
    body = profile | {"version": profile["profileVersion"]}
    return lambda **values: staff_client.put(practice_url, json=body | values)


@pytest.fixture
def put_hours(staff_client, practice_url):
    def _put_hours(*ranges, version=1):
        hours = [{"weekday": 1, "opens": opens, "closes": closes} for opens, closes in ranges]
        body = {"version": version, "hours": hours, "openOnPublicHolidays": False}
        return staff_client.put(f"{practice_url}/hours", json=body)

    return _put_hours


def test_profile_edit_reaches_the_detail(client, practice_url, put_profile):
    values = {"notes": "Stufenlos erreichbar", "onCallPhone": "116 117", "postalCode": "50667"}

    put_profile(**values)

    assert values.items() <= client.get(practice_url).json().items()


def test_feature_switch_reaches_the_detail(client, practice_url, put_profile):
    features = dict.fromkeys(["requests", "forms", "waitingRoom", "feedback"], False)

    put_profile(features=features | {"booking": True})

    assert client.get(practice_url).json()["features"] == features | {"booking": True}


def test_new_name_replaces_the_old_one_in_search(put_profile, search_names):
    put_profile(name="Praxis am Rhein")

    assert (search_names("rhein"), search_names("dom")) == (["Praxis am Rhein"], [])


def test_new_position_moves_the_practice_in_the_open_list(put_profile, list_open_names):
    berlin = {"lat": 52.52, "lng": 13.4}

    put_profile(**berlin)

    assert (list_open_names(**berlin), list_open_names()) == (["Praxis am Dom"], [])


def test_new_town_replaces_the_old_suggestion(client, put_profile):
    put_profile(town="Bonn")

    assert get_names(client.get("/towns")) == ["Bonn"]


def test_outdated_profile_edit_is_refused(client, practice_url, put_profile):
    put_profile(name="First")

    response = put_profile(name="Second")

    assert get_error(response) == (409, "version_conflict")
    assert client.get(practice_url).json()["name"] == "First"


def test_lock_returns_the_current_values_of_a_loaded_practice(session, practice, put_profile):
    put_profile(name="Praxis am Rhein")

    assert lock_practice(session, practice.id).name == "Praxis am Rhein"


def test_one_of_several_concurrent_edits_wins(client, practice_url, create_token, staff):
    headers = build_headers(create_token(staff))
    body = {"version": 1, "hours": [], "openOnPublicHolidays": False}

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda _: client.put(f"{practice_url}/hours", json=body, headers=headers), range(4)
        )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "a\0"), ("email", "praxis"), ("postalCode", "123"), ("lat", 91)],
)
def test_invalid_profile_field_is_named(put_profile, field, value):
    response = put_profile(**{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_new_hours_replace_the_old_ones_in_the_open_list(put_hours, list_open_names):
    put_hours(("18:00", "24:00"))

    assert (list_open_names(openAt=MONDAY_EVENING), list_open_names()) == (["Praxis am Dom"], [])


def test_new_hours_reach_the_open_list_of_the_town(put_hours, list_open_names):
    put_hours(("18:00", "24:00"))

    assert list_open_names(town="Köln", openAt=MONDAY_EVENING) == ["Praxis am Dom"]


def test_outdated_hours_edit_is_refused(put_hours):
    put_hours(("08:00", "09:00"))

    assert put_hours(("10:00", "11:00")).json()["code"] == "version_conflict"


def test_profile_edit_does_not_outdate_an_hours_edit(put_profile, put_hours):
    put_profile(name="Praxis am Rhein")

    assert put_hours(("10:00", "11:00")).status_code == 200


@pytest.mark.parametrize(
    ("ranges", "code", "field"),
    [
        ([("08:00", "12:00"), ("11:59", "13:00")], "hours_overlap", "hours.1.opens"),
        ([("12:00", "08:00")], "end_before_start", "hours.0.closes"),
        ([("08:00", "08:00")], "end_before_start", "hours.0.closes"),
        ([("24:00", "24:00")], "validation_failed", "hours.0.opens"),
    ],
)
def test_invalid_hours_change_nothing(client, practice_url, put_hours, ranges, code, field):
    detail = client.get(practice_url).json()

    error = put_hours(*ranges).json()

    assert (error["code"], list(error["fields"])) == (code, [field])
    assert client.get(practice_url).json() == detail


def test_contacts_are_replaced_in_the_given_order(client, staff_client, practice_url):
    staff_client.put(f"{practice_url}/contacts", json={"version": 1, "contacts": [{"name": "Old"}]})
    contacts = [{"name": "Zoe", "role": "Empfang"}, {"name": "Adam", "phone": "0221 4710 100"}]

    staff_client.put(f"{practice_url}/contacts", json={"version": 2, "contacts": contacts})

    assert [contact["name"] for contact in client.get(practice_url).json()["contacts"]] == [
        "Zoe",
        "Adam",
    ]


def test_waiting_level_reaches_the_detail(client, staff_client, practice_url):
    status = staff_client.put(f"{practice_url}/waiting-status", json={"level": "high"}).json()

    assert status["level"] == "high"
    assert client.get(practice_url).json()["waitingStatus"] == status
