from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sprechzeit.auth.models import User
from sprechzeit.clock import get_now
from sprechzeit.database import Base
from sprechzeit.practices.models import Practice


class Feedback(Base):
    __tablename__ = "feedback"
    __table_args__ = (Index(None, "practice_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null for feedback on the app itself.
    practice_id: Mapped[UUID | None] = mapped_column(ForeignKey(Practice.id, ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    stars: Mapped[int]
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
