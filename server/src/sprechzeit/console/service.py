from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sprechzeit.auth.users import list_staff_ids
from sprechzeit.bookings.availability import list_schedule_days, match_days
from sprechzeit.bookings.models import Slot
from sprechzeit.clock import get_today
from sprechzeit.console.schemas import ConsoleSummary
from sprechzeit.feedback.service import summarize_feedback
from sprechzeit.forms.service import count_forms
from sprechzeit.news.models import NewsItem
from sprechzeit.requests.models import PatientRequest, RequestStatus


def get_console_summary(session: Session, practice_id: UUID) -> ConsoleSummary:
    today = get_today()
    days = list_schedule_days(session, practice_id, today, None)
    new_request_count = select(func.count()).where(
        PatientRequest.practice_id == practice_id, PatientRequest.status == RequestStatus.SENT
    )
    month_news_count = select(func.count()).where(
        NewsItem.practice_id == practice_id,
        match_days(NewsItem.published_at, today.replace(day=1), None),
    )
    slot_labels = select(Slot.label).where(
        Slot.practice_id == practice_id, match_days(Slot.start, today, None), Slot.label != ""
    )
    return ConsoleSummary(
        new_request_count=session.scalars(new_request_count).one(),
        today_booking_count=sum(day.booked_count for day in days if day.date == today),
        free_slot_count=sum(day.free_count for day in days),
        month_news_count=session.scalars(month_news_count).one(),
        form_count=count_forms(session, practice_id),
        staff_count=len(list_staff_ids(session, practice_id)),
        feedback=summarize_feedback(session, practice_id),
        slot_labels=sorted(session.scalars(slot_labels.distinct())),
    )
