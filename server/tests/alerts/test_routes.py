from uuid import uuid4

from tests.factories import get_error, list_alert_kinds, list_items


def test_acknowledged_alert_is_not_listed_again(create_booking, staff_client):
    create_booking()
    [alert] = list_items(staff_client, "/me/alerts")

    staff_client.delete(f"/me/alerts/{alert['id']}")

    assert list_alert_kinds(staff_client) == []


def test_another_user_cannot_acknowledge_an_alert(create_booking, patient_client, staff_client):
    create_booking()
    [alert] = list_items(staff_client, "/me/alerts")

    patient_client.delete(f"/me/alerts/{alert['id']}")

    assert list_items(staff_client, "/me/alerts") == [alert]


def test_subscribing_twice_gives_one_subscription(practice, patient_client):
    for _ in range(2):
        patient_client.put(f"/me/subscriptions/{practice.id}").raise_for_status()

    assert list_items(patient_client, "/me/subscriptions") == [
        {"practiceId": str(practice.id), "practiceName": practice.name}
    ]


def test_subscriptions_are_private(practice, patient_client, staff_client):
    patient_client.put(f"/me/subscriptions/{practice.id}")

    assert list_items(staff_client, "/me/subscriptions") == []


def test_unsubscribing_keeps_the_subscription_of_another_user(
    practice, patient_client, staff_client
):
    patient_client.put(f"/me/subscriptions/{practice.id}")

    staff_client.delete(f"/me/subscriptions/{practice.id}")

    assert len(list_items(patient_client, "/me/subscriptions")) == 1


def test_unknown_practice_cannot_be_subscribed(patient_client):
    response = patient_client.put(f"/me/subscriptions/{uuid4()}")

    assert get_error(response) == (404, "practice_not_found")
