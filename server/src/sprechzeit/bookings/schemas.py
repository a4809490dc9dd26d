from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sprechzeit.bookings.models import BookingParty, BookingStatus
from sprechzeit.pagination import Page
from sprechzeit.patients.schemas import PatientRecordCreate, PatientRecordResponse
from sprechzeit.schemas import CalendarDate, Instant, RequestSchema, Schema

MAX_SLOTS_PER_CALL = 5000
MAX_SLOT_MINUTES = 480

SlotLabel = Annotated[str, Field(max_length=60)]


class BookingCreate(PatientRecordCreate):
    pass


class BookingResponse(PatientRecordResponse):
    slot_id: UUID
    start: datetime
    minutes: int
    label: str
    status: BookingStatus
    cancelled_by: BookingParty | None


class BookingPage(Page[BookingResponse]):
    pass


class PracticeBookingPage(BookingPage):
    total_count: int


class SlotResponse(Schema):
    id: UUID
    start: datetime
    minutes: int
    label: str = Field(description="Names the doctor, or is empty")


class SlotPage(Page[SlotResponse]):
    pass


class SlotDay(Schema):
    date: date
    free_count: int


class SlotDayPage(Page[SlotDay]):
    pass


class ScheduleSlot(SlotResponse):
    booking: BookingResponse | None


class SchedulePage(Page[ScheduleSlot]):
    pass


class ScheduleDay(SlotDay):
    booked_count: int


class ScheduleDayPage(Page[ScheduleDay]):
    pass


class SlotCreate(RequestSchema):
    start: Instant
    minutes: int = Field(ge=5, le=MAX_SLOT_MINUTES)
    label: SlotLabel | None = None


class SlotBatch(RequestSchema):
    slots: list[SlotCreate] = Field(
        min_length=1, json_schema_extra={"maxItems": MAX_SLOTS_PER_CALL}
    )
    skip_unavailable: bool = Field(
        default=False,
        description="Skip past slots, days off and overlaps, which otherwise refuse the batch",
    )


class SlotBatchResult(Schema):
    created_count: int
    skipped_count: int


class SlotRange(RequestSchema):
    """The slots that start at or after `from` and before `to`."""

    start: Instant = Field(alias="from")
    end: Instant = Field(alias="to")
    label: SlotLabel | None = Field(
        default=None, description="Null matches all slots, and an empty string those without label"
    )


class DateRange(RequestSchema):
    """Both dates are included."""

    first_day: CalendarDate = Field(alias="from")
    last_day: CalendarDate = Field(alias="to")


class CancellationResult(Schema):
    deleted_slot_count: int = 0
    cancelled_booking_count: int = 0
