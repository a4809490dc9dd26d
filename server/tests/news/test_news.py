import pytest

from tests.factories import get_error, list_alert_kinds, list_items

NEWS = {"title": "Flu vaccine has arrived", "body": "No appointment needed."}


@pytest.fixture
def path(practice):
    return f"/practices/{practice.id}/news"


@pytest.fixture
def subscriber_client(patient_client, practice):
    patient_client.put(f"/me/subscriptions/{practice.id}").raise_for_status()
    return patient_client


def test_feed_starts_with_the_newest_item(client, staff_client, path):
    for title in ("Older", "Newer"):
        staff_client.post(path, json=NEWS | {"title": title})

    assert [item["title"] for item in list_items(client, path)] == ["Newer", "Older"]


def test_creating_alerts_the_subscriber(subscriber_client, staff_client, path):
    item = staff_client.post(path, json=NEWS).json()

    [alert] = list_items(subscriber_client, "/me/alerts")
    assert (alert["subjectId"], alert["detail"]) == (item["id"], item["title"])


def test_creating_does_not_alert_a_subscriber_of_another_practice(
    patient_client, staff_client, create_practice, path
):
    patient_client.put(f"/me/subscriptions/{create_practice().id}").raise_for_status()

    staff_client.post(path, json=NEWS)

    assert list_alert_kinds(patient_client) == []


def test_creating_does_not_alert_a_former_subscriber(
    subscriber_client, staff_client, practice, path
):
    subscriber_client.delete(f"/me/subscriptions/{practice.id}")

    staff_client.post(path, json=NEWS)

    assert list_alert_kinds(subscriber_client) == []


def test_editing_changes_the_item(staff_client, path):
    item = staff_client.post(path, json=NEWS).json()

    staff_client.put(f"{path}/{item['id']}", json=NEWS | {"title": "Corrected"})

    assert list_items(staff_client, path) == [item | {"title": "Corrected"}]


def test_editing_corrects_the_title_of_a_pending_alert(subscriber_client, staff_client, path):
    item = staff_client.post(path, json=NEWS).json()

    staff_client.put(f"{path}/{item['id']}", json=NEWS | {"title": "Corrected"})

    alerts = list_items(subscriber_client, "/me/alerts")
    assert [alert["detail"] for alert in alerts] == ["Corrected"]


def test_unsubscribing_removes_only_the_pending_news_alerts(
    subscriber_client, staff_client, create_request, practice, path
):
    staff_client.post(path, json=NEWS)
    staff_client.patch(f"/requests/{create_request().id}", json={"status": "accepted"})

    subscriber_client.delete(f"/me/subscriptions/{practice.id}")

    assert list_alert_kinds(subscriber_client) == ["request_accepted"]


def test_deleting_removes_the_item(staff_client, path):
    item = staff_client.post(path, json=NEWS).json()

    staff_client.delete(f"{path}/{item['id']}")

    assert list_items(staff_client, path) == []


def test_deleting_removes_the_pending_alerts(subscriber_client, staff_client, path):
    item = staff_client.post(path, json=NEWS).json()

    staff_client.delete(f"{path}/{item['id']}")

    assert list_alert_kinds(subscriber_client) == []


@pytest.mark.parametrize("values", [{"title": " "}, {"title": "x" * 121}, {"body": "x" * 4001}])
def test_text_outside_its_limits_is_refused(staff_client, path, values):
    assert get_error(staff_client.post(path, json=NEWS | values)) == (422, "validation_failed")
