from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, delete, select, update
from sqlalchemy.orm import Session

from sprechzeit.alerts.models import AlertKind
from sprechzeit.alerts.outbox import add_alerts
from sprechzeit.auth.models import User
from sprechzeit.auth.users import list_staff_ids
from sprechzeit.clock import get_now
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError, ForbiddenError, NotFoundError
from sprechzeit.features import require_staffed_feature
from sprechzeit.idempotency import insert_record, require_same_values
from sprechzeit.pagination import PageRequest, load_page
from sprechzeit.patients.models import RECORD_RETENTION
from sprechzeit.practices.service import lock_practice
from sprechzeit.quotas.models import QuotaAction
from sprechzeit.quotas.service import consume_quota
from sprechzeit.realtime.events import EventPublisher
from sprechzeit.requests.models import PatientRequest, RequestStatus, RequestType
from sprechzeit.requests.schemas import (
    RequestCreate,
    RequestOrder,
    RequestPage,
    RequestResponse,
    RequestUpdate,
)
from sprechzeit.settings import Settings


class Transition(NamedTuple):
    source_status: RequestStatus
    alert_kind: AlertKind


TRANSITIONS_BY_TARGET = {
    RequestStatus.ACCEPTED: Transition(RequestStatus.SENT, AlertKind.REQUEST_ACCEPTED),
    RequestStatus.DECLINED: Transition(RequestStatus.SENT, AlertKind.REQUEST_DECLINED),
    RequestStatus.WITHDRAWN: Transition(RequestStatus.SENT, AlertKind.REQUEST_WITHDRAWN),
    RequestStatus.DONE: Transition(RequestStatus.ACCEPTED, AlertKind.REQUEST_DONE),
}
CLOSED_STATUSES = (RequestStatus.DECLINED, RequestStatus.DONE, RequestStatus.WITHDRAWN)


class StatusConflictError(ConflictError):
    def __init__(self, current_status: RequestStatus, target_status: RequestStatus) -> None:
        super().__init__(
            ErrorCode.REQUEST_STATUS_CONFLICT,
            f"status cannot change from {current_status} to {target_status}",
        )


def create_request(
    session: Session, events: EventPublisher, settings: Settings, user: User, body: RequestCreate
) -> RequestResponse:
    values = {**body.model_dump(by_alias=False), "user_id": user.id}
    practice = lock_practice(session, body.practice_id)
    if existing_request := session.get(PatientRequest, body.id):
        require_same_values(existing_request, values)
        return RequestResponse.model_validate(existing_request)

    require_staffed_feature(session, practice, "requests", is_enabled=practice.requests_enabled)
    consume_quota(session, user.id, QuotaAction.REQUEST, settings.requests_per_day)
    request = PatientRequest(**values)
    insert_record(session, request)
    staff_ids = list_staff_ids(session, practice.id)
    add_alerts(
        session, staff_ids, AlertKind.REQUEST_NEW, practice_id=practice.id, subject_id=request.id
    )
    response = RequestResponse.model_validate(request)
    session.commit()
    events.publish_new_request(response, staff_ids)
    return response


def get_request(session: Session, user: User, request_id: UUID) -> PatientRequest:
    request = session.get(PatientRequest, request_id, populate_existing=True)
    if request is None or not request.is_visible_to(user):
        raise NotFoundError(ErrorCode.NOT_FOUND, f"no request has the id {request_id}")
    return request


def update_request(
    session: Session, events: EventPublisher, user: User, request_id: UUID, body: RequestUpdate
) -> RequestResponse:
    request = get_request(session, user, request_id)
    transition = TRANSITIONS_BY_TARGET.get(body.status)
    if transition is None:
        raise StatusConflictError(request.status, body.status)
    is_withdrawal = body.status is RequestStatus.WITHDRAWN
    if is_withdrawal and user.id != request.user_id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, "only the sender may set status to withdrawn")
    if not is_withdrawal and user.practice_id != request.practice_id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"only staff may set status to {body.status}")

    is_changed = change_status(session, request_id, transition.source_status, body)
    # Since the first read, the request may have changed or been deleted with its account.
    request = get_request(session, user, request_id)
    if not is_changed:
        raise StatusConflictError(request.status, body.status)
    staff_ids = list_staff_ids(session, request.practice_id)
    add_alerts(
        session,
        staff_ids if is_withdrawal else [request.user_id],
        transition.alert_kind,
        practice_id=request.practice_id,
        subject_id=request.id,
        detail=body.reply or None,
    )
    response = RequestResponse.model_validate(request)
    session.commit()
    events.publish_request_status(response, [request.user_id, *staff_ids])
    return response


def change_status(
    session: Session, request_id: UUID, source_status: RequestStatus, body: RequestUpdate
) -> bool:
    """Update conditionally, so that only one of two simultaneous changes succeeds."""
    now = get_now()
    statement = (
        update(PatientRequest)
        .filter_by(id=request_id, status=source_status)
        .values(status=body.status, updated_at=now)
    )
    if body.reply:
        statement = statement.values(reply=body.reply, replied_at=now)
    return session.connection().execute(statement).rowcount == 1


def select_requests(statuses: list[RequestStatus], order: RequestOrder) -> Select[PatientRequest]:
    created_at = PatientRequest.created_at
    statement = select(PatientRequest).order_by(
        created_at if order is RequestOrder.OLDEST else created_at.desc(), PatientRequest.id
    )
    return statement.where(PatientRequest.status.in_(statuses)) if statuses else statement


def list_user_requests(
    session: Session,
    user: User,
    statuses: list[RequestStatus],
    practice_id: UUID | None,
    page: PageRequest,
) -> RequestPage:
    statement = select_requests(statuses, RequestOrder.NEWEST).filter_by(user_id=user.id)
    if practice_id:
        statement = statement.filter_by(practice_id=practice_id)
    return load_page(session, RequestPage, statement, page)


def list_practice_requests(
    session: Session,
    practice_id: UUID,
    statuses: list[RequestStatus],
    request_type: RequestType | None,
    order: RequestOrder,
    page: PageRequest,
) -> RequestPage:
    statement = select_requests(statuses, order).filter_by(practice_id=practice_id)
    if request_type:
        statement = statement.filter_by(type=request_type)
    return load_page(session, RequestPage, statement, page)


def delete_expired_requests(session: Session) -> None:
    session.execute(
        delete(PatientRequest).where(
            PatientRequest.status.in_(CLOSED_STATUSES),
            PatientRequest.updated_at < get_now() - RECORD_RETENTION,
        )
    )
    session.commit()
