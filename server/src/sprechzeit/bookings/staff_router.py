from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sprechzeit.auth.dependencies import StaffPracticeId
from sprechzeit.bookings import availability, cancellation, service, slots
from sprechzeit.bookings.models import Booking
from sprechzeit.bookings.schemas import (
    CancellationResult,
    DateRange,
    PracticeBookingPage,
    ScheduleDayPage,
    SchedulePage,
    SlotBatch,
    SlotBatchResult,
    SlotRange,
)
from sprechzeit.clock import get_today
from sprechzeit.database import DatabaseSession
from sprechzeit.pagination import Pagination, slice_page
from sprechzeit.realtime.events import Events
from sprechzeit.schemas import CalendarDate

MAX_SLOT_BATCH_BYTES = 2 * 1024 * 1024

router = APIRouter(prefix="/practices/{practice_id}", tags=["bookings"])

FirstDay = Annotated[CalendarDate | None, Query(alias="from", description="Default: today")]
LastDay = Annotated[CalendarDate | None, Query(alias="to", description="Inclusive")]


@router.post("/slots", status_code=201, max_body_size=MAX_SLOT_BATCH_BYTES)
def create_slots(
    practice_id: StaffPracticeId, body: SlotBatch, session: DatabaseSession, events: Events
) -> SlotBatchResult:
    return slots.create_slots(session, events, practice_id, body)


@router.post("/slots/preview", max_body_size=MAX_SLOT_BATCH_BYTES)
def preview_slots(
    practice_id: StaffPracticeId, body: SlotBatch, session: DatabaseSession
) -> SlotBatchResult:
    """The result that creating these slots would have. Saves nothing."""
    return slots.preview_slots(session, practice_id, body)


@router.post("/slots/delete-free")
def delete_free_slots(
    practice_id: StaffPracticeId, body: SlotRange, session: DatabaseSession, events: Events
) -> CancellationResult:
    return slots.delete_free_slots(session, events, practice_id, body)


@router.post("/slots/cancel")
def cancel_slots(
    practice_id: StaffPracticeId, body: SlotRange, session: DatabaseSession, events: Events
) -> CancellationResult:
    """Deletes the future slots of the range, cancels their bookings and alerts the patients."""
    return slots.cancel_slots(session, events, practice_id, body)


@router.delete("/slots/{slot_id}", status_code=204)
def delete_slot(
    practice_id: StaffPracticeId, slot_id: UUID, session: DatabaseSession, events: Events
) -> None:
    slots.delete_slot(session, events, practice_id, slot_id)


@router.get("/schedule")
def list_schedule(
    practice_id: StaffPracticeId, date: CalendarDate, page: Pagination, session: DatabaseSession
) -> SchedulePage:
    """All slots of one day, each with its booking."""
    return availability.list_schedule(session, practice_id, date, page)


@router.get("/schedule/days")
def list_schedule_days(
    practice_id: StaffPracticeId,
    page: Pagination,
    session: DatabaseSession,
    first_day: FirstDay = None,
    last_day: LastDay = None,
) -> ScheduleDayPage:
    days = availability.list_schedule_days(session, practice_id, first_day or get_today(), last_day)
    return slice_page(ScheduleDayPage, days, page)


@router.get("/bookings")
def list_practice_bookings(
    practice_id: StaffPracticeId,
    page: Pagination,
    session: DatabaseSession,
    first_day: FirstDay = None,
    last_day: LastDay = None,
    is_cancelled: Annotated[bool, Query(alias="cancelled")] = False,
) -> PracticeBookingPage:
    """The upcoming bookings or, with `cancelled`, those that the practice has cancelled."""
    match_status = service.match_cancelled_by_practice if is_cancelled else service.match_upcoming
    days = availability.match_days(Booking.start, first_day or get_today(), last_day)
    return service.list_practice_bookings(session, match_status(practice_id) & days, page)


@router.post("/bookings/cancel")
def cancel_practice_bookings(
    practice_id: StaffPracticeId, body: DateRange, session: DatabaseSession, events: Events
) -> CancellationResult:
    """Cancels the bookings that an absence affects and alerts the patients. The slots remain."""
    return cancellation.cancel_practice_bookings(session, events, practice_id, body)
