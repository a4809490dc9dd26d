"""Which slots can be booked: those in the future, on a day without absence or public holiday."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select, true
from sqlalchemy.orm import InstrumentedAttribute, Session, joinedload

from sprechzeit.bookings.models import Slot
from sprechzeit.bookings.schemas import (
    ScheduleDay,
    SchedulePage,
    SlotDayPage,
    SlotPage,
)
from sprechzeit.clock import get_now, get_today
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError
from sprechzeit.features import require_staffed_feature
from sprechzeit.pagination import PageRequest, load_page, slice_page
from sprechzeit.practices.models import Practice
from sprechzeit.practices.schedule import MINUTES_PER_DAY, Schedule, to_instant
from sprechzeit.practices.service import get_practice, load_schedule


def find_availability_error(slot: Slot, schedule: Schedule, now: datetime) -> ConflictError | None:
    if slot.start <= now:
        return ConflictError(ErrorCode.SLOT_IN_PAST, f"start {slot.start} is in the past")
    if schedule.is_day_off(slot.day):
        return ConflictError(
            ErrorCode.SLOT_IN_ABSENCE, f"{slot.day} lies in an absence or is a public holiday"
        )
    return None


def require_booking_feature(session: Session, practice: Practice) -> None:
    require_staffed_feature(session, practice, "booking", is_enabled=practice.booking_enabled)


def match_days(
    start: InstrumentedAttribute[datetime], first_day: date, last_day: date | None
) -> ColumnElement[bool]:
    """Match the instants `start` on the German dates `first_day` to `last_day`, inclusive."""
    is_before_end = start < to_instant(last_day, MINUTES_PER_DAY) if last_day else true()
    return and_(start >= to_instant(first_day, 0), is_before_end)


def count_slots_by_day(
    session: Session, practice_id: UUID, schedule: Schedule, condition: ColumnElement[bool]
) -> list[ScheduleDay]:
    is_free = and_(Slot.booking_id.is_(None), Slot.start > get_now())
    rows = session.execute(
        select(Slot.day, func.count(case((is_free, 1))), func.count(Slot.booking_id))
        .where(Slot.practice_id == practice_id, condition)
        .group_by(Slot.day)
        .order_by(Slot.day)
    )
    return [
        ScheduleDay(
            date=day,
            free_count=0 if schedule.is_day_off(day) else free_count,
            booked_count=booked_count,
        )
        for day, free_count, booked_count in rows
    ]


def list_bookable_days(
    session: Session, practice_id: UUID, first_day: date, last_day: date | None
) -> list[ScheduleDay]:
    practice = get_practice(session, practice_id)
    require_booking_feature(session, practice)
    schedule = load_schedule(session, practice, first_day)
    condition = and_(Slot.start > get_now(), match_days(Slot.start, first_day, last_day))
    days = count_slots_by_day(session, practice_id, schedule, condition)
    return [day for day in days if not schedule.is_day_off(day.date)]


def list_slot_days(
    session: Session, practice_id: UUID, first_day: date | None, page: PageRequest
) -> SlotDayPage:
    days = list_bookable_days(session, practice_id, first_day or get_today(), None)
    return slice_page(SlotDayPage, days, page)


def list_free_slots(
    session: Session, practice_id: UUID, day: date | None, page: PageRequest
) -> SlotPage:
    first_day = day or get_today()
    days = list_bookable_days(session, practice_id, first_day, day)
    free_dates = [slot_day.date for slot_day in days if slot_day.free_count]
    statement = (
        select(Slot)
        .where(
            Slot.practice_id == practice_id,
            Slot.booking_id.is_(None),
            Slot.start > get_now(),
            Slot.day.in_(free_dates[: page.fetch_count]),
            match_days(Slot.start, first_day, day),
        )
        .order_by(Slot.start, Slot.label)
    )
    return load_page(session, SlotPage, statement, page)


def list_schedule(
    session: Session, practice_id: UUID, day: date, page: PageRequest
) -> SchedulePage:
    statement = (
        select(Slot)
        .where(Slot.practice_id == practice_id, match_days(Slot.start, day, day))
        .options(joinedload(Slot.booking))
        .order_by(Slot.start, Slot.label)
    )
    return load_page(session, SchedulePage, statement, page)


def list_schedule_days(
    session: Session, practice_id: UUID, first_day: date, last_day: date | None
) -> list[ScheduleDay]:
    schedule = load_schedule(session, get_practice(session, practice_id), first_day)
    condition = match_days(Slot.start, first_day, last_day)
    return count_slots_by_day(session, practice_id, schedule, condition)
