from datetime import datetime
from uuid import UUID

from pydantic import Field

from sprechzeit.alerts.schemas import AlertResponse
from sprechzeit.bookings.schemas import BookingResponse
from sprechzeit.error_codes import ErrorCode
from sprechzeit.news.schemas import NewsItemResponse
from sprechzeit.practices.enums import WaitingLevel
from sprechzeit.requests.schemas import RequestResponse
from sprechzeit.schemas import RequestSchema, Schema


class SocketAuth(RequestSchema):
    token: str | None = None


class RoomRequest(RequestSchema):
    """The payload of the client events `practice:join` and `practice:leave`."""

    practice_ids: list[UUID]


class RoomAcknowledgement(Schema):
    ok: bool
    code: ErrorCode | None = None


class EmptyEvent(Schema):
    pass


class PracticeEvent(Schema):
    practice_id: UUID


class NewsEvent(PracticeEvent):
    item: NewsItemResponse


class WaitingEvent(PracticeEvent):
    level: WaitingLevel
    updated_at: datetime


class ServerEvents(Schema):
    """The payload of each Socket.IO event that the server sends, by event name."""

    practice_update: PracticeEvent = Field(alias="practice:update")
    slots_update: PracticeEvent = Field(alias="slots:update")
    news_new: NewsEvent = Field(alias="news:new")
    waiting_update: WaitingEvent = Field(alias="waiting:update")
    request_new: RequestResponse = Field(alias="request:new")
    request_status: RequestResponse = Field(alias="request:status")
    booking_update: BookingResponse = Field(alias="booking:update")
    feedback_new: EmptyEvent = Field(alias="feedback:new")
    alert_new: AlertResponse = Field(alias="alert:new")
    account_update: EmptyEvent = Field(alias="account:update")
    session_end: EmptyEvent = Field(alias="session:end")
