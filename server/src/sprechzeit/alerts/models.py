from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, String, func, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from sprechzeit.auth.models import User
from sprechzeit.clock import get_now
from sprechzeit.database import Base
from sprechzeit.practices.models import Practice


class AlertKind(StrEnum):
    NEWS = "news"
    REQUEST_ACCEPTED = "request_accepted"
    REQUEST_DECLINED = "request_declined"
    REQUEST_DONE = "request_done"
    REQUEST_CANCELLED = "request_cancelled"
    BOOKING_CANCELLED_BY_PRACTICE = "booking_cancelled_by_practice"
    INVITATION = "invitation"
    REQUEST_NEW = "request_new"
    REQUEST_WITHDRAWN = "request_withdrawn"
    BOOKING_NEW = "booking_new"
    BOOKING_CANCELLED_BY_PATIENT = "booking_cancelled_by_patient"


STAFF_ALERT_KINDS = (
    AlertKind.REQUEST_NEW,
    AlertKind.REQUEST_WITHDRAWN,
    AlertKind.BOOKING_NEW,
    AlertKind.BOOKING_CANCELLED_BY_PATIENT,
)


class Alert(Base):
    """An outbox row. It is written with its cause and deleted when the app acknowledges it."""

    __tablename__ = "alerts"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    # No foreign key: the alerts about the removal of a practice outlive it.
    practice_id: Mapped[UUID] = mapped_column()
    removed_practice_name: Mapped[str | None] = mapped_column()
    kind: Mapped[AlertKind] = mapped_column(String)
    subject_id: Mapped[UUID] = mapped_column(index=True)
    detail: Mapped[str | None]
    start: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # When an instance may next claim the row. Null once the alert is sent.
    due_at: Mapped[datetime | None] = mapped_column(default=get_now, index=True)

    practice_name: Mapped[str] = column_property(
        func.coalesce(
            removed_practice_name,
            select(Practice.name).where(Practice.id == practice_id).scalar_subquery(),
        )
    )


class Subscription(Base):
    __tablename__ = "subscriptions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    practice_id: Mapped[UUID] = mapped_column(
        ForeignKey(Practice.id, ondelete="CASCADE"), primary_key=True, index=True
    )

    practice_name: Mapped[str] = column_property(
        select(Practice.name).where(Practice.id == practice_id).scalar_subquery()
    )
