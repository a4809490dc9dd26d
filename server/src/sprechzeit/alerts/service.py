from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from sprechzeit.alerts.models import Alert, AlertKind, Subscription
from sprechzeit.alerts.schemas import AlertPage, SubscriptionPage
from sprechzeit.auth.models import User, UserSession
from sprechzeit.pagination import PageRequest, load_page
from sprechzeit.practices.service import lock_practice


def set_push_token(session: Session, user_session: UserSession, push_token: str | None) -> None:
    session.execute(
        update(UserSession).where(UserSession.id == user_session.id).values(push_token=push_token)
    )
    session.commit()


def list_subscriptions(session: Session, user: User, page: PageRequest) -> SubscriptionPage:
    statement = (
        select(Subscription)
        .where(Subscription.user_id == user.id)
        .order_by(Subscription.practice_id)
    )
    return load_page(session, SubscriptionPage, statement, page)


def add_subscription(session: Session, user: User, practice_id: UUID) -> None:
    lock_practice(session, practice_id)
    session.merge(Subscription(user_id=user.id, practice_id=practice_id))
    session.commit()


def remove_subscription(session: Session, user: User, practice_id: UUID) -> None:
    session.execute(delete(Subscription).filter_by(user_id=user.id, practice_id=practice_id))
    session.execute(
        delete(Alert).filter_by(user_id=user.id, practice_id=practice_id, kind=AlertKind.NEWS)
    )
    session.commit()


def list_alerts(session: Session, user: User, page: PageRequest) -> AlertPage:
    statement = select(Alert).where(Alert.user_id == user.id).order_by(Alert.created_at, Alert.id)
    return load_page(session, AlertPage, statement, page)


def acknowledge_alert(session: Session, user: User, alert_id: UUID) -> None:
    session.execute(delete(Alert).filter_by(id=alert_id, user_id=user.id))
    session.commit()
