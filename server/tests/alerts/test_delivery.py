import asyncio
from uuid import uuid4

import pytest

from sprechzeit.alerts import outbox
from sprechzeit.alerts.models import AlertKind
from tests.factories import advance_clock, list_alert_kinds

pytestmark = pytest.mark.anyio


class RecordingSender:
    def __init__(self):
        self.push_tokens = []

    async def send_alert(self, recipient, _alert):
        self.push_tokens.append(recipient.push_token)


class FailingSender:
    async def send_alert(self, _recipient, _alert):
        raise ConnectionError


@pytest.fixture(autouse=True)
def register_push_token(patient_client):
    patient_client.put("/me/push-token", json={"token": "phone"}).raise_for_status()


@pytest.fixture
def add_alerts(session, patient, practice):
    def _add_alerts(count=1):
        user_ids = [patient.id] * count
        outbox.add_alerts(
            session, user_ids, AlertKind.NEWS, practice_id=practice.id, subject_id=uuid4()
        )
        session.commit()

    return _add_alerts


@pytest.fixture
def deliver_alerts(app):
    """Run the job, and return the push tokens that the sender received."""

    async def _deliver_alerts():
        sender = RecordingSender()
        await outbox.deliver_alerts(app.state.database, sender)
        return sender.push_tokens

    return _deliver_alerts


async def test_alert_goes_to_each_registered_device(
    add_alerts, deliver_alerts, create_client, patient
):
    create_client(patient).put("/me/push-token", json={"token": "tablet"})
    add_alerts()

    assert sorted(await deliver_alerts()) == ["phone", "tablet"]


async def test_unregistered_device_gets_no_alert(add_alerts, deliver_alerts, patient_client):
    patient_client.delete("/me/push-token")
    add_alerts()

    assert await deliver_alerts() == []


async def test_sent_alert_is_not_sent_again(add_alerts, deliver_alerts, time_machine):
    add_alerts()
    await deliver_alerts()
    advance_clock(time_machine, minutes=5)

    assert await deliver_alerts() == []


async def test_sent_alert_stays_listed_until_acknowledged(
    add_alerts, deliver_alerts, patient_client
):
    add_alerts()

    await deliver_alerts()

    assert list_alert_kinds(patient_client) == ["news"]


async def test_simultaneous_jobs_send_each_alert_once(add_alerts, deliver_alerts):
    alert_count = 3 * outbox.BATCH_SIZE + 1
    add_alerts(alert_count)

    results = await asyncio.gather(deliver_alerts(), deliver_alerts())

    assert sum(map(len, results)) == alert_count


async def test_claim_of_a_crashed_instance_expires(
    session, add_alerts, deliver_alerts, time_machine
):
    add_alerts()
    outbox.claim_alerts(session)

    tokens_during_claim = await deliver_alerts()
    advance_clock(time_machine, seconds=31)

    assert (tokens_during_claim, await deliver_alerts()) == ([], ["phone"])


async def test_failed_alert_is_retried(app, add_alerts, deliver_alerts, time_machine):
    add_alerts()
    await outbox.deliver_alerts(app.state.database, FailingSender())
    advance_clock(time_machine, seconds=31)

    assert await deliver_alerts() == ["phone"]
