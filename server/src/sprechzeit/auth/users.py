from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from sprechzeit.auth.models import User

SELECT_STAFF_IDS = select(User.id).where(User.practice_id == bindparam("practice_id"))


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def get_or_create_user(session: Session, email: str) -> User:
    user = find_user(session, email)
    if user is None:
        user = User(email=email)
        session.add(user)
        session.flush()
    return user


def list_staff_ids(session: Session, practice_id: UUID) -> Sequence[UUID]:
    return session.connection().scalars(SELECT_STAFF_IDS, {"practice_id": practice_id}).all()
