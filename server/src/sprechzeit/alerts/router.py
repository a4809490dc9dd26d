from uuid import UUID

from fastapi import APIRouter

from sprechzeit.alerts import service
from sprechzeit.alerts.schemas import AlertPage, PushTokenUpdate, SubscriptionPage
from sprechzeit.auth.dependencies import CurrentSession, CurrentUser
from sprechzeit.database import DatabaseSession
from sprechzeit.pagination import Pagination

router = APIRouter(prefix="/me", tags=["alerts"])


@router.put("/push-token", status_code=204)
def register_push_token(
    body: PushTokenUpdate, user_session: CurrentSession, session: DatabaseSession
) -> None:
    service.set_push_token(session, user_session, body.token)


@router.delete("/push-token", status_code=204)
def unregister_push_token(user_session: CurrentSession, session: DatabaseSession) -> None:
    service.set_push_token(session, user_session, None)


@router.get("/subscriptions")
def list_subscriptions(
    user: CurrentUser, page: Pagination, session: DatabaseSession
) -> SubscriptionPage:
    return service.list_subscriptions(session, user, page)


@router.put("/subscriptions/{practice_id}", status_code=204)
def add_subscription(practice_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.add_subscription(session, user, practice_id)


@router.delete("/subscriptions/{practice_id}", status_code=204)
def remove_subscription(practice_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.remove_subscription(session, user, practice_id)


@router.get("/alerts")
def list_alerts(user: CurrentUser, page: Pagination, session: DatabaseSession) -> AlertPage:
    """The unacknowledged alerts, oldest first."""
    return service.list_alerts(session, user, page)


@router.delete("/alerts/{alert_id}", status_code=204)
def acknowledge_alert(alert_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.acknowledge_alert(session, user, alert_id)
