from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from sprechzeit.auth.models import User
from sprechzeit.clock import get_now
from sprechzeit.database import Base
from sprechzeit.practices.models import Practice


class Invitation(Base):
    __tablename__ = "invitations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    practice_id: Mapped[UUID] = mapped_column(
        ForeignKey(Practice.id, ondelete="CASCADE"), index=True
    )
    # Null if the invitation is older than this column.
    inviter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    email: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]

    practice_name: Mapped[str] = column_property(
        select(Practice.name).where(Practice.id == practice_id).scalar_subquery()
    )
