import logging
from collections.abc import Collection, Iterable
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, func, insert, literal, select, update
from sqlalchemy.orm import Session

from sprechzeit.alerts.models import Alert, AlertKind, Subscription
from sprechzeit.alerts.schemas import AlertResponse
from sprechzeit.alerts.sender import AlertRecipient, AlertSender
from sprechzeit.auth.models import UserSession
from sprechzeit.clock import get_now
from sprechzeit.database import Database

BATCH_SIZE = 200
# A claim that is not completed in this time, as after a crash, passes to any instance.
CLAIM_TIMEOUT = timedelta(seconds=30)
ALERT_RETENTION = timedelta(days=30)

logger = logging.getLogger(__name__)


class Delivery(NamedTuple):
    recipient: AlertRecipient
    alert: AlertResponse


def add_alerts(
    session: Session,
    user_ids: Iterable[UUID],
    kind: AlertKind,
    *,
    practice_id: UUID,
    subject_id: UUID,
    detail: str | None = None,
    start: datetime | None = None,
) -> None:
    """Write one alert per user in the caller's transaction."""
    values = {
        "kind": kind,
        "practice_id": practice_id,
        "subject_id": subject_id,
        "detail": detail,
        "start": start,
    }
    if rows := [{"user_id": user_id, **values} for user_id in user_ids]:
        session.connection().execute(insert(Alert), rows)


def add_news_alerts(session: Session, practice_id: UUID, news_id: UUID, title: str) -> None:
    """Like `add_alerts` for all subscribers, but without loading them."""
    rows = select(
        func.gen_random_uuid().label("id"),
        Subscription.user_id,
        Subscription.practice_id,
        literal(AlertKind.NEWS.value).label("kind"),
        literal(news_id).label("subject_id"),
        literal(title).label("detail"),
    ).where(Subscription.practice_id == practice_id)
    session.connection().execute(insert(Alert).from_select(rows.selected_columns.keys(), rows))


def delete_subject_alerts(session: Session, subject_id: UUID) -> None:
    session.execute(delete(Alert).where(Alert.subject_id == subject_id))


def claim_alerts(session: Session) -> set[UUID]:
    now = get_now()
    due_ids = session.scalars(
        select(Alert.id)
        .where(Alert.due_at <= now)
        .order_by(Alert.due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    if not due_ids:
        return set()
    claimed_ids = set(
        session.scalars(
            update(Alert)
            .where(Alert.id.in_(due_ids), Alert.due_at <= now)
            .values(due_at=now + CLAIM_TIMEOUT)
            .returning(Alert.id)
        )
    )
    session.commit()
    return claimed_ids


def list_deliveries(session: Session, alert_ids: Collection[UUID]) -> list[Delivery]:
    """Pair each alert with the devices of its user that have registered a push token."""
    rows = session.execute(
        select(Alert, UserSession.id, UserSession.push_token)
        .join(UserSession, UserSession.user_id == Alert.user_id)
        .where(Alert.id.in_(alert_ids))
        .order_by(Alert.created_at)
    )
    return [
        Delivery(AlertRecipient(session_id, push_token), AlertResponse.model_validate(alert))
        for alert, session_id, push_token in rows
        if push_token
    ]


def mark_alerts_sent(session: Session, alert_ids: Collection[UUID]) -> None:
    session.execute(update(Alert).where(Alert.id.in_(alert_ids)).values(due_at=None))
    session.commit()


async def deliver_alerts(database: Database, sender: AlertSender) -> None:
    """Send every due alert. One whose sender raises is retried after `CLAIM_TIMEOUT`."""
    while alert_ids := await database.run_write(claim_alerts):
        for recipient, alert in await database.run_read(list_deliveries, alert_ids):
            try:
                await sender.send_alert(recipient, alert)
            except Exception:
                logger.exception("Sending the alert %s failed", alert.id)
                alert_ids.discard(alert.id)
        await database.run_write(mark_alerts_sent, alert_ids)


def delete_expired_alerts(session: Session) -> None:
    session.execute(delete(Alert).where(Alert.created_at < get_now() - ALERT_RETENTION))
    session.commit()
