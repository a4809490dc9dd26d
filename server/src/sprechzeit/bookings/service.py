"""Bookings. Every change to a practice's slots or bookings holds the lock of that practice."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select
from sqlalchemy.orm import Session

from sprechzeit.alerts.models import AlertKind
from sprechzeit.alerts.outbox import add_alerts
from sprechzeit.auth.models import User
from sprechzeit.auth.users import list_staff_ids
from sprechzeit.bookings.availability import (
    find_availability_error,
    require_booking_feature,
)
from sprechzeit.bookings.models import Booking, BookingParty, BookingStatus, Slot
from sprechzeit.bookings.schemas import (
    BookingCreate,
    BookingPage,
    BookingResponse,
    PracticeBookingPage,
)
from sprechzeit.clock import get_now
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError
from sprechzeit.idempotency import insert_record, require_same_values
from sprechzeit.pagination import PageRequest, fetch_page, load_page
from sprechzeit.patients.models import RECORD_RETENTION
from sprechzeit.practices.models import Practice
from sprechzeit.practices.service import load_schedule, lock_practice
from sprechzeit.realtime.events import EventPublisher

MAX_UPCOMING_BOOKINGS = 5


class SlotTakenError(ConflictError):
    def __init__(self, slot_id: UUID) -> None:
        super().__init__(ErrorCode.SLOT_TAKEN, f"the slot {slot_id} is no longer free")


def match_upcoming(practice_id: UUID) -> ColumnElement[bool]:
    return and_(
        Booking.practice_id == practice_id,
        Booking.status == BookingStatus.BOOKED,
        Booking.start > get_now(),
    )


def match_cancelled_by_practice(practice_id: UUID) -> ColumnElement[bool]:
    return and_(Booking.practice_id == practice_id, Booking.cancelled_by == BookingParty.PRACTICE)


def count_bookings(session: Session, *conditions: ColumnElement[bool]) -> int:
    return session.scalars(select(func.count()).select_from(Booking).where(*conditions)).one()


def require_bookable(session: Session, practice: Practice, slot: Slot, user: User) -> None:
    require_booking_feature(session, practice)
    schedule = load_schedule(session, practice, slot.day)
    if error := find_availability_error(slot, schedule, get_now()):
        raise error
    booking_count = count_bookings(session, match_upcoming(practice.id), Booking.user_id == user.id)
    if booking_count >= MAX_UPCOMING_BOOKINGS:
        raise ConflictError(
            ErrorCode.BOOKING_LIMIT_REACHED,
            f"an account holds at most {MAX_UPCOMING_BOOKINGS} future bookings per practice",
        )


def book_slot(
    session: Session, events: EventPublisher, user: User, slot_id: UUID, body: BookingCreate
) -> BookingResponse:
    values = {**body.model_dump(by_alias=False), "user_id": user.id, "slot_id": slot_id}
    practice_id = session.scalar(select(Slot.practice_id).where(Slot.id == slot_id))
    practice = lock_practice(session, practice_id) if practice_id else None
    if existing_booking := session.get(Booking, body.id):
        require_same_values(existing_booking, values)
        return BookingResponse.model_validate(existing_booking)

    slot = session.get(Slot, slot_id)
    if practice is None or slot is None or slot.booking_id:
        raise SlotTakenError(slot_id)
    require_bookable(session, practice, slot, user)
    booking = Booking(
        **values, practice_id=practice.id, start=slot.start, minutes=slot.minutes, label=slot.label
    )
    insert_record(session, booking)
    slot.booking_id = booking.id
    commit_changes(session, events, practice.id, [booking], AlertKind.BOOKING_NEW)
    return BookingResponse.model_validate(booking)


def commit_changes(
    session: Session,
    events: EventPublisher,
    practice_id: UUID,
    bookings: Sequence[Booking],
    alert_kind: AlertKind,
) -> None:
    """Commit with an alert per booking for the other party, and publish the new state to both."""
    staff_ids = list_staff_ids(session, practice_id)
    is_patient_alert = alert_kind is AlertKind.BOOKING_CANCELLED_BY_PRACTICE
    for booking in bookings:
        add_alerts(
            session,
            [booking.user_id] if is_patient_alert else staff_ids,
            alert_kind,
            practice_id=practice_id,
            subject_id=booking.id,
            start=booking.start,
        )
    session.commit()
    for booking in bookings:
        response = BookingResponse.model_validate(booking)
        events.publish_booking_update(response, [booking.user_id, *staff_ids])
    events.publish_slots_update(practice_id)


def list_user_bookings(
    session: Session,
    user: User,
    booking_ids: list[UUID],
    practice_id: UUID | None,
    page: PageRequest,
    *,
    is_upcoming: bool,
) -> BookingPage:
    statement = select(Booking).filter_by(user_id=user.id).order_by(Booking.start, Booking.id)
    if practice_id:
        statement = statement.filter_by(practice_id=practice_id)
    if is_upcoming:
        statement = statement.where(Booking.start > get_now())
    if booking_ids:
        statement = statement.where(Booking.id.in_(booking_ids))
        # The app takes a missing id for a deleted booking, so the reply is never cut short.
        page = PageRequest(limit=len(booking_ids))
    return load_page(session, BookingPage, statement, page)


def list_practice_bookings(
    session: Session, condition: ColumnElement[bool], page: PageRequest
) -> PracticeBookingPage:
    statement = select(Booking).where(condition).order_by(Booking.start, Booking.id)
    bookings, next_cursor = fetch_page(session, statement, page)
    return PracticeBookingPage(
        items=[BookingResponse.model_validate(booking) for booking in bookings],
        next_cursor=next_cursor,
        total_count=count_bookings(session, condition),
    )


def delete_expired_bookings(session: Session) -> None:
    cutoff = get_now() - RECORD_RETENTION
    session.execute(delete(Slot).where(Slot.start < cutoff))
    session.execute(delete(Booking).where(Booking.start < cutoff))
    session.commit()
