from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from sprechzeit.auth.models import User
from sprechzeit.clock import get_now
from sprechzeit.database import Base
from sprechzeit.practices.models import Practice

RECORD_RETENTION = timedelta(days=365)


class PatientRecord(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True)
    practice_id: Mapped[UUID] = mapped_column(ForeignKey(Practice.id, ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    patient_name: Mapped[str]
    patient_birth_date: Mapped[date | None]
    callback_phone: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @declared_attr
    def practice_name(cls) -> Mapped[str]:  # noqa: N805
        name = select(Practice.name).where(Practice.id == cls.practice_id)
        return column_property(name.scalar_subquery(), expire_on_flush=False)

    @declared_attr
    def patient_email(cls) -> Mapped[str]:  # noqa: N805
        email = select(User.email).where(User.id == cls.user_id)
        return column_property(email.scalar_subquery(), expire_on_flush=False)

    def is_visible_to(self, user: User) -> bool:
        return user.id == self.user_id or user.practice_id == self.practice_id
