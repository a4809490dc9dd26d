from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from sprechzeit.clock import get_now
from sprechzeit.database import Base
from sprechzeit.practices.models import Practice


class UserRole(StrEnum):
    PATIENT = "patient"
    STAFF = "staff"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    practice_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Practice.id, ondelete="SET NULL"), index=True
    )
    practice_name: Mapped[str | None] = column_property(
        select(Practice.name).where(Practice.id == practice_id).scalar_subquery()
    )

    @property
    def role(self) -> UserRole:
        return UserRole.STAFF if self.practice_id else UserRole.PATIENT


class UserSession(Base):
    """One signed-in device."""

    __tablename__ = "user_sessions"

    # The SHA-256 hash of the bearer token.
    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    push_token: Mapped[str | None]
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SignInCode(Base):
    """One code request. The row outlives its code, because the rate limits count rows."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "client_address", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(index=True)
    client_address: Mapped[str]
    # Null until the mail is delivered, and again once the code is used or replaced.
    code_hash: Mapped[bytes | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class SignInLock(Base):
    """Empty outside of a transaction: see `codes.acquire_sign_in_lock`."""

    __tablename__ = "sign_in_locks"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
