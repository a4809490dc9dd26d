import pytest

from tests.factories import get_error, list_items


@pytest.fixture
def send_feedback(patient_client, practice):
    def _send_feedback(**values):
        body = {"practiceId": str(practice.id), "stars": 5, "text": "Friendly"} | values
        return patient_client.post("/feedback", json=body)

    return _send_feedback


def test_staff_see_feedback_without_its_author(send_feedback, practice, staff_client):
    send_feedback()

    [feedback] = list_items(staff_client, f"/practices/{practice.id}/feedback")

    assert set(feedback) == {"id", "stars", "text", "createdAt"}


def test_summary_covers_only_the_practice(send_feedback, practice, staff_client):
    for stars in (5, 5, 2):
        send_feedback(stars=stars)
    send_feedback(practiceId=None, stars=1)

    summary = staff_client.get(f"/practices/{practice.id}/feedback/summary").json()

    assert summary == {"count": 3, "average": 4.0, "distribution": [0, 1, 0, 0, 2]}


@pytest.mark.parametrize("values", [{"stars": 0}, {"stars": 6}, {"text": "x" * 1001}])
def test_value_outside_its_limits_is_refused(send_feedback, staff, values):
    assert get_error(send_feedback(**values)) == (422, "validation_failed")


def test_disabled_feature_is_refused(session, send_feedback, practice, staff):
    practice.feedback_enabled = False
    session.commit()

    assert get_error(send_feedback()) == (409, "feature_disabled")


def test_command_prints_only_app_feedback(send_feedback, staff, run_command):
    send_feedback()
    send_feedback(practiceId=None, stars=4, text="Clear")

    [line] = run_command("list-feedback").output.splitlines()

    assert line.endswith("4/5\t'Clear'")


def test_command_escapes_control_characters(send_feedback, run_command):
    send_feedback(practiceId=None, text="Schön\n\x1b[2J")

    assert "'Schön\\n\\x1b[2J'" in run_command("list-feedback").output
