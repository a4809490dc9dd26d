from uuid import UUID

from sqlalchemy import bindparam, delete, func, insert, select
from sqlalchemy.orm import Session

from sprechzeit.clock import get_today
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import TooManyRequestsError
from sprechzeit.quotas.models import QuotaAction, QuotaUse

SELECT_USE_COUNT = select(func.count()).where(
    QuotaUse.user_id == bindparam("user_id"),
    QuotaUse.action == bindparam("action"),
    QuotaUse.day == bindparam("day"),
)


def consume_quota(session: Session, user_id: UUID, action: QuotaAction, daily_limit: int) -> None:
    """Count `action` in the caller's transaction, or raise if the user has reached the limit."""
    values = {"user_id": user_id, "action": action, "day": get_today()}
    connection = session.connection()
    if connection.scalars(SELECT_USE_COUNT, values).one() >= daily_limit:
        raise TooManyRequestsError(
            ErrorCode.DAILY_LIMIT_REACHED,
            f"the {action} limit of {daily_limit} per account and day is reached",
        )
    connection.execute(insert(QuotaUse), values)


def delete_expired_quota_uses(session: Session) -> None:
    session.execute(delete(QuotaUse).where(QuotaUse.day < get_today()))
    session.commit()
