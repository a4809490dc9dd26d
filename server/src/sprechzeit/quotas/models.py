from datetime import date
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sprechzeit.auth.models import User
from sprechzeit.database import Base


class QuotaAction(StrEnum):
    REQUEST = "request"
    FEEDBACK = "feedback"
    INVITATION = "invitation"


class QuotaUse(Base):
    """One counted action. It outlives its subject, so revoking an invitation frees no quota."""

    __tablename__ = "quota_uses"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    action: Mapped[QuotaAction]
    day: Mapped[date]
