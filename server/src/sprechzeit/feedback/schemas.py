from datetime import datetime
from uuid import UUID

from pydantic import Field

from sprechzeit.pagination import Page
from sprechzeit.schemas import RequestSchema, Schema

MAX_STARS = 5


class FeedbackCreate(RequestSchema):
    practice_id: UUID | None = Field(default=None, description="Null for feedback on the app")
    stars: int = Field(ge=1, le=MAX_STARS)
    text: str = Field(default="", max_length=1000)


class FeedbackResponse(Schema):
    id: UUID
    stars: int
    text: str
    created_at: datetime


class FeedbackPage(Page[FeedbackResponse]):
    pass


class FeedbackSummary(Schema):
    count: int
    average: float | None
    distribution: list[int] = Field(description="The number of ratings with 1, 2, 3, 4 and 5 stars")
