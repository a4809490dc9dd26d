from uuid import uuid4

from tests.factories import get_future_start, list_alert_kinds, list_items
from tests.practices.factories import get_date, get_names


def test_list_prints_id_and_staff_count_of_the_matches(run_command, create_practice, staff):
    create_practice(name="Physio Nord")

    lines = run_command("list-practices", "dom").stdout.splitlines()

    assert [line.split("\t")[:2] for line in lines[1:]] == [[str(staff.practice_id), "1"]]


def test_list_prints_no_control_characters(run_command, create_practice):
    create_practice(name="Dr.\x1b[2J\nAdler")

    assert "Dr. [2J Adler" in run_command("list-practices").stdout


def test_removed_practice_leaves_every_list(
    client, run_command, practice, create_booking, create_request, search_names, list_open_names
):
    create_booking()
    create_request()

    run_command("remove-practice", practice.id)

    assert search_names("dom") == list_open_names() == get_names(client.get("/towns")) == []


def test_removal_reports_the_number_of_future_bookings(
    run_command, practice, create_booking, patient_client
):
    bookings = [create_booking(get_future_start(days=days)) for days in (1, 2, 3)]
    patient_client.delete(f"/bookings/{bookings[0]['id']}")

    result = run_command("remove-practice", practice.id)

    assert "future bookings: 2," in result.stdout


def test_removal_alerts_the_patient_of_a_future_booking(
    run_command, practice, create_booking, patient_client
):
    booking = create_booking()

    run_command("remove-practice", practice.id)

    [alert] = list_items(patient_client, "/me/alerts")
    assert (alert["kind"], alert["practiceName"], alert["start"]) == (
        "booking_cancelled_by_practice",
        practice.name,
        booking["start"],
    )


def test_removal_alerts_the_patient_of_each_open_request(
    run_command, practice, create_request, patient_client
):
    for status in ("sent", "accepted", "done"):
        create_request(status=status)

    run_command("remove-practice", practice.id)

    assert list_alert_kinds(patient_client) == ["request_cancelled"] * 2


def test_removal_deletes_the_alerts_of_the_staff(
    run_command, practice, create_booking, staff_client
):
    create_booking()

    run_command("remove-practice", practice.id)

    assert list_alert_kinds(staff_client) == []


def test_removal_deletes_the_form_files(run_command, settings, practice, create_form):
    create_form()

    run_command("remove-practice", practice.id)

    assert list(settings.uploads_directory.iterdir()) == []


def test_removed_cover_stays_as_text(
    client, run_command, practice, create_practice, create_absence
):
    cover = create_practice(name="Praxis Nord", phone="0221 4710 100")
    create_absence(practice, get_date(0), get_date(1), cover_practice=cover)

    run_command("remove-practice", cover.id)

    [absence] = client.get(f"/practices/{practice.id}").json()["absences"]
    assert (absence["cover"], absence["coverText"]) == (None, "Praxis Nord, 0221 4710 100")


def test_removing_an_unknown_practice_fails(run_command):
    practice_id = uuid4()

    result = run_command("remove-practice", practice_id)

    assert result.exit_code == 1
    assert f"no practice has the id {practice_id}" in result.stderr
