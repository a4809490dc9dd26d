from datetime import UTC, datetime

import pytest

from tests.factories import NEWS, get_future_start


@pytest.mark.time_machine(datetime(2027, 2, 1, 7, tzinfo=UTC))
def test_summary_counts_the_work_of_the_practice(
    practice, staff_client, create_request, create_booking, create_slot, create_form
):
    create_request()
    create_request(status="accepted")
    create_booking(get_future_start(days=0), "Dr. Kaya")
    create_booking(get_future_start(days=1))
    create_slot(get_future_start(days=2), "Dr. Berg")
    create_slot(get_future_start(days=-1), "Dr. Retired")
    create_form()
    staff_client.post(f"/practices/{practice.id}/news", json=NEWS)

    assert staff_client.get(f"/practices/{practice.id}/summary").json() == {
        "newRequestCount": 1,
        "todayBookingCount": 1,
        "freeSlotCount": 1,
        "monthNewsCount": 1,
        "formCount": 1,
        "staffCount": 1,
        "feedback": {"count": 0, "average": None, "distribution": [0, 0, 0, 0, 0]},
        "slotLabels": ["Dr. Berg", "Dr. Kaya"],
    }
