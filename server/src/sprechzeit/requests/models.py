from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from sprechzeit.clock import get_now
from sprechzeit.patients.models import PatientRecord


class RequestType(StrEnum):
    APPOINTMENT = "appointment"
    PRESCRIPTION = "prescription"
    REFERRAL = "referral"


class RequestStatus(StrEnum):
    SENT = "sent"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    DONE = "done"
    WITHDRAWN = "withdrawn"


class PatientRequest(PatientRecord):
    __tablename__ = "requests"
    __table_args__ = (Index(None, "practice_id", "status", "created_at"),)

    type: Mapped[RequestType]
    text: Mapped[str]
    medication_name: Mapped[str | None]
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.SENT)
    reply: Mapped[str | None]
    replied_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_now)
