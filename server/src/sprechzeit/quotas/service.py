from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from sprechzeit.clock import get_today
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import TooManyRequestsError
from sprechzeit.quotas.models import QuotaAction, QuotaUse


def consume_quota(session: Session, user_id: UUID, action: QuotaAction, daily_limit: int) -> None:
    """Count `action` in the caller's transaction, or raise if the user has reached the limit."""
    values = {"user_id": user_id, "action": action, "day": get_today()}
    use_count = session.scalars(select(func.count(QuotaUse.id)).filter_by(**values)).one()
    if use_count >= daily_limit:
        raise TooManyRequestsError(
            ErrorCode.DAILY_LIMIT_REACHED,
            f"the {action} limit of {daily_limit} per account and day is reached",
        )
    session.add(QuotaUse(**values))


def delete_expired_quota_uses(session: Session) -> None:
    session.execute(delete(QuotaUse).where(QuotaUse.day < get_today()))
    session.commit()
