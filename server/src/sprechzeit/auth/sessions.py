import hashlib
import secrets
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, bindparam, delete, or_, select, update
from sqlalchemy.orm import Session

from sprechzeit.auth.models import User, UserSession
from sprechzeit.clock import get_now

TOKEN_BYTES = 32
PATIENT_IDLE_TIMEOUT = timedelta(days=90)
STAFF_IDLE_TIMEOUT = timedelta(days=14)
# Recording every use would turn each read into a write.
USE_RECORDING_INTERVAL = timedelta(days=1)

SELECT_USER_SESSION = select(UserSession).where(UserSession.id == bindparam("session_id"))


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_token(session: Session, user: User) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTES)
    session.add(UserSession(id=hash_token(token), user_id=user.id))
    return token


def authenticate_token(session: Session, token: str) -> UserSession | None:
    """Return the unexpired session of `token` and record its use."""
    user_session = session.scalar(SELECT_USER_SESSION, {"session_id": hash_token(token)})
    if user_session is None:
        return None
    now = get_now()
    idle_time = now - user_session.last_used_at
    if idle_time > (STAFF_IDLE_TIMEOUT if user_session.user.practice_id else PATIENT_IDLE_TIMEOUT):
        return None
    if idle_time > USE_RECORDING_INTERVAL:
        session.execute(
            update(UserSession).where(UserSession.id == user_session.id).values(last_used_at=now)
        )
        session.commit()
    return user_session


def delete_sessions(session: Session, condition: ColumnElement[bool]) -> Sequence[str]:
    """Return the ids of the deleted sessions, whose sockets the caller must disconnect."""
    return session.scalars(delete(UserSession).where(condition).returning(UserSession.id)).all()


def delete_expired_sessions(session: Session) -> Sequence[str]:
    now = get_now()
    is_staff = UserSession.user_id.in_(select(User.id).where(User.practice_id.is_not(None)))
    is_expired = or_(
        UserSession.last_used_at < now - PATIENT_IDLE_TIMEOUT,
        and_(UserSession.last_used_at < now - STAFF_IDLE_TIMEOUT, is_staff),
    )
    session_ids = delete_sessions(session, is_expired)
    session.commit()
    return session_ids
