from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprechzeit.database import Base
from sprechzeit.patients.models import PatientRecord
from sprechzeit.practices.models import Practice


class BookingStatus(StrEnum):
    BOOKED = "booked"
    CANCELLED = "cancelled"


class BookingParty(StrEnum):
    PATIENT = "patient"
    PRACTICE = "practice"


class Booking(PatientRecord):
    """Copies the values of its slot, because a cancelled booking can outlive the slot."""

    __tablename__ = "bookings"
    __table_args__ = (Index(None, "practice_id", "start", "status", "user_id"),)

    slot_id: Mapped[UUID]
    start: Mapped[datetime]
    minutes: Mapped[int]
    label: Mapped[str]
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.BOOKED)
    cancelled_by: Mapped[BookingParty | None]


class Slot(Base):
    __tablename__ = "slots"
    __table_args__ = (Index(None, "practice_id", "start", "day", "booking_id", "label"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    practice_id: Mapped[UUID] = mapped_column(ForeignKey(Practice.id, ondelete="CASCADE"))
    start: Mapped[datetime]
    # The German date of `start`, which SQLite cannot compute.
    day: Mapped[date]
    minutes: Mapped[int]
    label: Mapped[str] = mapped_column(default="")
    booking_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Booking.id, ondelete="SET NULL"), unique=True
    )

    booking: Mapped[Booking | None] = relationship()

    @property
    def end(self) -> datetime:
        return self.start + timedelta(minutes=self.minutes)
