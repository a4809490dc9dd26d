from uuid import uuid4

import pytest

from tests.factories import NEWS, get_error, list_alert_kinds, list_items


@pytest.fixture
def news_url(practice):
    return f"/practices/{practice.id}/news"


@pytest.fixture
def subscriber_client(patient_client, practice):
    patient_client.put(f"/me/subscriptions/{practice.id}").raise_for_status()
    return patient_client


def test_feed_starts_with_the_newest_item(client, staff_client, news_url):
    for title in ("Older", "Newer"):
        staff_client.post(news_url, json=NEWS | {"title": title})

    assert [item["title"] for item in list_items(client, news_url)] == ["Newer", "Older"]


def test_creating_alerts_the_subscriber(subscriber_client, staff_client, news_url):
    item = staff_client.post(news_url, json=NEWS).json()

    [alert] = list_items(subscriber_client, "/me/alerts")
    assert (alert["subjectId"], alert["detail"]) == (item["id"], item["title"])


def test_each_subscriber_gets_a_separate_alert(subscriber_client, staff_client, practice, news_url):
    staff_client.put(f"/me/subscriptions/{practice.id}")

    staff_client.post(news_url, json=NEWS)

    [first], [second] = (
        list_items(client, "/me/alerts") for client in (subscriber_client, staff_client)
    )
    assert first["id"] != second["id"]


def test_creating_does_not_alert_a_subscriber_of_another_practice(
    patient_client, staff_client, create_practice, news_url
):
    patient_client.put(f"/me/subscriptions/{create_practice().id}").raise_for_status()

    staff_client.post(news_url, json=NEWS)

    assert list_alert_kinds(patient_client) == []


def test_creating_does_not_alert_a_former_subscriber(
    subscriber_client, staff_client, practice, news_url
):
    subscriber_client.delete(f"/me/subscriptions/{practice.id}")

    staff_client.post(news_url, json=NEWS)

    assert list_alert_kinds(subscriber_client) == []


def test_repeated_call_returns_the_first_result(staff_client, news_url):
    body = NEWS | {"id": str(uuid4())}

    first, second = (staff_client.post(news_url, json=body) for _ in range(2))

    assert second.json() == first.json()


def test_repeated_call_alerts_once(subscriber_client, staff_client, news_url):
    body = NEWS | {"id": str(uuid4())}

    for _ in range(2):
        staff_client.post(news_url, json=body)

    assert list_alert_kinds(subscriber_client) == ["news"]


def test_same_id_with_another_text_is_refused(staff_client, news_url):
    item = staff_client.post(news_url, json=NEWS).json()

    response = staff_client.post(news_url, json=item | {"title": "Another title"})

    assert get_error(response) == (409, "id_conflict")


def test_same_id_at_another_practice_is_refused(
    staff_client, create_practice, create_user, create_client, news_url
):
    item = staff_client.post(news_url, json=NEWS).json()
    other_staff = create_user(create_practice())

    response = create_client(other_staff).post(
        f"/practices/{other_staff.practice_id}/news", json=item
    )

    assert get_error(response) == (409, "id_conflict")


def test_editing_changes_the_item(staff_client, news_url):
    item = staff_client.post(news_url, json=NEWS).json()

    staff_client.put(f"{news_url}/{item['id']}", json=NEWS | {"title": "Corrected"})

    assert list_items(staff_client, news_url) == [item | {"title": "Corrected", "version": 2}]


def test_edit_of_an_outdated_version_is_refused(staff_client, news_url):
    item = staff_client.post(news_url, json=NEWS).json()
    staff_client.put(f"{news_url}/{item['id']}", json=item | {"title": "First"})

    response = staff_client.put(f"{news_url}/{item['id']}", json=item | {"title": "Second"})

    assert get_error(response) == (409, "version_conflict")


def test_editing_corrects_the_title_of_a_pending_alert(subscriber_client, staff_client, news_url):
    item = staff_client.post(news_url, json=NEWS).json()

    staff_client.put(f"{news_url}/{item['id']}", json=NEWS | {"title": "Corrected"})

    alerts = list_items(subscriber_client, "/me/alerts")
    assert [alert["detail"] for alert in alerts] == ["Corrected"]


def test_unsubscribing_removes_only_the_pending_news_alerts(
    subscriber_client, staff_client, create_request, practice, news_url
):
    staff_client.post(news_url, json=NEWS)
    staff_client.patch(f"/requests/{create_request().id}", json={"status": "accepted"})

    subscriber_client.delete(f"/me/subscriptions/{practice.id}")

    assert list_alert_kinds(subscriber_client) == ["request_accepted"]


def test_deleting_removes_the_item(staff_client, news_url):
    item = staff_client.post(news_url, json=NEWS).json()

    staff_client.delete(f"{news_url}/{item['id']}")

    assert list_items(staff_client, news_url) == []


def test_deleting_removes_the_pending_alerts(subscriber_client, staff_client, news_url):
    item = staff_client.post(news_url, json=NEWS).json()

    staff_client.delete(f"{news_url}/{item['id']}")

    assert list_alert_kinds(subscriber_client) == []


@pytest.mark.parametrize("values", [{"title": " "}, {"title": "x" * 121}, {"body": "x" * 4001}])
def test_text_outside_its_limits_is_refused(staff_client, news_url, values):
    assert get_error(staff_client.post(news_url, json=NEWS | values)) == (422, "validation_failed")
