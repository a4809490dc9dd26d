from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from sprechzeit.alerts.models import AlertKind
from sprechzeit.auth.models import User
from sprechzeit.bookings.availability import (
    match_days,
)
from sprechzeit.bookings.models import Booking, BookingParty, BookingStatus, Slot
from sprechzeit.bookings.schemas import (
    BookingResponse,
    CancellationResult,
    DateRange,
)
from sprechzeit.bookings.service import commit_changes, match_upcoming
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError, EndBeforeStartError, NotFoundError
from sprechzeit.practices.service import lock_practice
from sprechzeit.realtime.events import EventPublisher


def cancel_bookings(
    session: Session,
    events: EventPublisher,
    practice_id: UUID,
    condition: ColumnElement[bool],
    party: BookingParty,
) -> int:
    """Cancel the upcoming bookings that match `condition`, free their slots and commit."""
    rows = session.execute(
        select(Booking, Slot)
        .outerjoin(Slot, Slot.booking_id == Booking.id)
        .where(match_upcoming(practice_id), condition)
    )
    bookings = []
    for booking, slot in rows.all():
        booking.status, booking.cancelled_by = BookingStatus.CANCELLED, party
        bookings.append(booking)
        if slot:
            slot.booking_id = None
    alert_kind = (
        AlertKind.BOOKING_CANCELLED_BY_PATIENT
        if party is BookingParty.PATIENT
        else AlertKind.BOOKING_CANCELLED_BY_PRACTICE
    )
    commit_changes(session, events, practice_id, bookings, alert_kind)
    return len(bookings)


def cancel_booking(
    session: Session, events: EventPublisher, user: User, booking_id: UUID
) -> BookingResponse:
    booking = session.get(Booking, booking_id)
    if booking is None or not booking.is_visible_to(user):
        raise NotFoundError(ErrorCode.NOT_FOUND, f"no booking has the id {booking_id}")
    lock_practice(session, booking.practice_id)
    party = BookingParty.PATIENT if booking.user_id == user.id else BookingParty.PRACTICE
    if not cancel_bookings(session, events, booking.practice_id, Booking.id == booking_id, party):
        session.refresh(booking)
    if booking.status is BookingStatus.BOOKED:
        raise ConflictError(ErrorCode.SLOT_IN_PAST, f"the booking {booking_id} has already started")
    return BookingResponse.model_validate(booking)


def cancel_practice_bookings(
    session: Session, events: EventPublisher, practice_id: UUID, days: DateRange
) -> CancellationResult:
    if days.last_day < days.first_day:
        raise EndBeforeStartError(days.first_day, days.last_day)
    lock_practice(session, practice_id)
    condition = match_days(Booking.start, days.first_day, days.last_day)
    booking_count = cancel_bookings(session, events, practice_id, condition, BookingParty.PRACTICE)
    return CancellationResult(cancelled_booking_count=booking_count)
