from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sprechzeit.auth.models import User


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
    return session.scalars(select(User.id).where(User.practice_id == practice_id)).all()
