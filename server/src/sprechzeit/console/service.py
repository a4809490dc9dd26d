from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.orm import Session

from sprechzeit.auth.models import User
from sprechzeit.bookings.availability import list_schedule_days
from sprechzeit.bookings.models import Slot
from sprechzeit.clock import get_today
from sprechzeit.console.schemas import ConsoleSummary
from sprechzeit.feedback.service import summarize_feedback
from sprechzeit.forms.models import Form
from sprechzeit.news.models import NewsItem
from sprechzeit.practices.schedule import to_instant
from sprechzeit.requests.models import PatientRequest, RequestStatus

PRACTICE_ID = bindparam("practice_id", type_=Uuid)
SELECT_COUNTS = select(
    select(func.count())
    .where(PatientRequest.practice_id == PRACTICE_ID, PatientRequest.status == RequestStatus.SENT)
    .label("new_request_count"),
    select(func.count())
    .where(NewsItem.practice_id == PRACTICE_ID, NewsItem.published_at >= bindparam("month_start"))
    .label("month_news_count"),
    select(func.count()).where(Form.practice_id == PRACTICE_ID).label("form_count"),
    select(func.count()).where(User.practice_id == PRACTICE_ID).label("staff_count"),
)
SELECT_SLOT_LABELS = (
    select(Slot.label)
    .where(Slot.practice_id == PRACTICE_ID, Slot.start >= bindparam("day_start"), Slot.label != "")
    .distinct()
)


def get_console_summary(session: Session, practice_id: UUID) -> ConsoleSummary:
    today = get_today()
    days = list_schedule_days(session, practice_id, today, None)
    connection = session.connection()
    parameters = {
        "practice_id": practice_id,
        "day_start": to_instant(today, 0),
        "month_start": to_instant(today.replace(day=1), 0),
    }
    return ConsoleSummary(
        **connection.execute(SELECT_COUNTS, parameters).one()._asdict(),
        today_booking_count=sum(day.booked_count for day in days if day.date == today),
        free_slot_count=sum(day.free_count for day in days),
        feedback=summarize_feedback(session, practice_id),
        slot_labels=sorted(connection.scalars(SELECT_SLOT_LABELS, parameters)),
    )
