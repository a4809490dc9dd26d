from datetime import datetime
from uuid import UUID

from pydantic import Field

from sprechzeit.alerts.models import AlertKind
from sprechzeit.pagination import Page
from sprechzeit.schemas import RequestSchema, Schema


class PushTokenUpdate(RequestSchema):
    token: str = Field(min_length=1, max_length=4096)


class AlertResponse(Schema):
    id: UUID
    kind: AlertKind
    practice_id: UUID
    practice_name: str
    subject_id: UUID = Field(description="The news item, request, booking or invitation")
    detail: str | None = Field(description="The news title or the practice's reply")
    start: datetime | None = Field(description="The start of the booking")
    created_at: datetime


class AlertPage(Page[AlertResponse]):
    pass


class SubscriptionResponse(Schema):
    practice_id: UUID
    practice_name: str


class SubscriptionPage(Page[SubscriptionResponse]):
    pass
