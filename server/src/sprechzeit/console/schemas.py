from pydantic import Field

from sprechzeit.feedback.schemas import FeedbackSummary
from sprechzeit.schemas import Schema


class ConsoleSummary(Schema):
    new_request_count: int
    today_booking_count: int
    free_slot_count: int
    month_news_count: int = Field(description="Published in the current calendar month")
    form_count: int
    staff_count: int
    feedback: FeedbackSummary
    slot_labels: list[str] = Field(description="The labels of the slots from today onwards")
