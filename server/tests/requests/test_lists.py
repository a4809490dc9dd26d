from tests.factories import list_items


def list_texts(client, path, **parameters):
    return [request["text"] for request in list_items(client, path, **parameters)]


def test_patient_sees_only_own_requests(create_request, create_user, patient_client):
    create_request(text="Own")
    create_request(text="Foreign", user_id=create_user().id)

    assert list_texts(patient_client, "/requests") == ["Own"]


def test_patient_sees_the_newest_request_first(create_request, patient_client):
    create_request(text="First")
    create_request(text="Second")

    assert list_texts(patient_client, "/requests") == ["Second", "First"]


def test_patient_filters_by_practice(create_request, create_practice, practice, patient_client):
    create_request(text="Here")
    create_request(text="Elsewhere", practice_id=create_practice().id)

    assert list_texts(patient_client, "/requests", practiceId=str(practice.id)) == ["Here"]


def test_inbox_has_only_its_practice(create_request, create_practice, practice, staff_client):
    create_request(text="Own")
    create_request(text="Foreign", practice_id=create_practice().id)

    assert list_texts(staff_client, f"/practices/{practice.id}/requests") == ["Own"]


def test_inbox_starts_with_the_oldest_request(create_request, practice, staff_client):
    create_request(text="First")
    create_request(text="Second")

    assert list_texts(staff_client, f"/practices/{practice.id}/requests") == ["First", "Second"]


def test_inbox_filters_by_status(create_request, practice, staff_client):
    create_request(text="Sent")
    create_request(text="Accepted", status="accepted")
    create_request(text="Done", status="done")
    path = f"/practices/{practice.id}/requests"

    assert list_texts(staff_client, path, status=["sent", "accepted"]) == ["Sent", "Accepted"]


def test_inbox_filters_by_type(create_request, practice, staff_client):
    create_request(text="Referral", type="referral")
    create_request(text="Appointment", type="appointment")
    path = f"/practices/{practice.id}/requests"

    assert list_texts(staff_client, path, type="referral") == ["Referral"]


def test_requests_stay_visible_when_the_feature_is_turned_off(
    session, create_request, practice, patient_client
):
    create_request(text="Earlier")
    practice.requests_enabled = False
    session.commit()

    assert list_texts(patient_client, "/requests") == ["Earlier"]
