"""The database steps of sign-in. Each is one short transaction."""

import math
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, delete, insert, select, update
from sqlalchemy.orm import Session

from sprechzeit.auth.models import SignInCode, SignInLock
from sprechzeit.auth.schemas import SessionResponse, UserResponse
from sprechzeit.auth.sessions import create_token
from sprechzeit.auth.users import get_or_create_user
from sprechzeit.clock import get_now
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ApiError, TooManyRequestsError
from sprechzeit.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)


class ActiveCode(NamedTuple):
    id: UUID
    code_hash: bytes


class CodeExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.CODE_EXPIRED,
            f"email has no active code: it expired, was used or failed {MAX_ATTEMPT_COUNT} times",
        )


def acquire_sign_in_lock(session: Session) -> None:
    """Block other callers, on any instance, until this transaction ends.

    A new address has no row to lock. Both databases make an INSERT wait for an open
    transaction that has inserted the same primary key.
    """
    session.execute(insert(SignInLock).values(id=1))
    session.execute(delete(SignInLock))


def get_retry_delay(
    session: Session, condition: ColumnElement[bool], limit: int, window: timedelta
) -> timedelta:
    """Return the time until fewer than `limit` matching requests lie within `window`."""
    created_at = session.scalar(
        select(SignInCode.created_at)
        .where(condition)
        .order_by(SignInCode.created_at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    return created_at + window - get_now() if created_at else timedelta()


def reserve_code(session: Session, settings: Settings, email: str, client_address: str) -> UUID:
    """Count a code request against the rate limits, or raise if one is reached."""
    acquire_sign_in_lock(session)
    has_email = SignInCode.email == email
    has_client_address = SignInCode.client_address == client_address
    delay = max(
        get_retry_delay(session, has_email, settings.sign_in_codes_per_minute, MINUTE),
        get_retry_delay(session, has_email, settings.sign_in_codes_per_hour, HOUR),
        get_retry_delay(session, has_client_address, settings.sign_in_codes_per_client_hour, HOUR),
    )
    if delay > timedelta():
        seconds = math.ceil(delay.total_seconds())
        raise TooManyRequestsError(
            ErrorCode.RATE_LIMITED,
            f"too many code requests; retry in {seconds} s",
            headers={"Retry-After": str(seconds)},
        )
    code = SignInCode(email=email, client_address=client_address)
    session.add(code)
    session.commit()
    return code.id


def release_code(session: Session, code_id: UUID) -> None:
    session.execute(delete(SignInCode).where(SignInCode.id == code_id))
    session.commit()


def activate_code(session: Session, email: str, code: ActiveCode) -> None:
    """Make `code` the only valid code of `email`."""
    acquire_sign_in_lock(session)
    session.execute(update(SignInCode).where(SignInCode.email == email).values(code_hash=None))
    session.execute(
        update(SignInCode).where(SignInCode.id == code.id).values(code_hash=code.code_hash)
    )
    session.commit()


def count_attempt(session: Session, email: str) -> ActiveCode:
    """Spend one attempt before the comparison, so that parallel guesses cannot exceed the limit."""
    row = session.execute(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.code_hash.is_not(None),
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
            SignInCode.created_at > get_now() - CODE_LIFETIME,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.id, SignInCode.code_hash)
    ).one_or_none()
    if row is None:
        raise CodeExpiredError
    session.commit()
    return ActiveCode(row.id, row.code_hash)


def redeem_code(session: Session, email: str, code_id: UUID) -> SessionResponse:
    redeemed_id = session.scalar(
        update(SignInCode)
        .where(SignInCode.id == code_id, SignInCode.code_hash.is_not(None))
        .values(code_hash=None)
        .returning(SignInCode.id)
    )
    if redeemed_id is None:
        raise CodeExpiredError
    user = get_or_create_user(session, email)
    token = create_token(session, user)
    session.commit()
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


def delete_expired_codes(session: Session) -> None:
    session.execute(delete(SignInCode).where(SignInCode.created_at < get_now() - HOUR))
    session.commit()
