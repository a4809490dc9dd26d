"""Creating and deleting slots."""

from bisect import bisect_left, insort
from collections import defaultdict
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, true
from sqlalchemy.orm import Session

from sprechzeit.bookings.availability import find_availability_error
from sprechzeit.bookings.cancellation import cancel_bookings
from sprechzeit.bookings.models import Booking, BookingParty, Slot
from sprechzeit.bookings.schemas import (
    MAX_SLOT_MINUTES,
    MAX_SLOTS_PER_CALL,
    CancellationResult,
    SlotBatch,
    SlotBatchResult,
    SlotCreate,
    SlotRange,
)
from sprechzeit.bookings.service import SlotTakenError
from sprechzeit.clock import PRACTICE_TIME_ZONE, get_now, get_today
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError, EndBeforeStartError, InvalidInputError, NotFoundError
from sprechzeit.practices.models import Practice
from sprechzeit.practices.service import get_practice, load_schedule, lock_practice
from sprechzeit.realtime.events import EventPublisher

Interval = tuple[datetime, datetime]


def build_slot(practice_id: UUID, body: SlotCreate) -> Slot:
    return Slot(
        practice_id=practice_id,
        start=body.start.astimezone(UTC),
        day=body.start.astimezone(PRACTICE_TIME_ZONE).date(),
        minutes=body.minutes,
        label=body.label or "",
    )


def load_intervals(
    session: Session, practice_id: UUID, new_slots: list[Slot]
) -> defaultdict[str, list[Interval]]:
    """Return the sorted intervals, by label, of the slots that `new_slots` could overlap."""
    earliest_start = min(slot.start for slot in new_slots) - timedelta(minutes=MAX_SLOT_MINUTES)
    latest_start = max(slot.end for slot in new_slots)
    existing_slots = session.scalars(
        select(Slot)
        .where(Slot.practice_id == practice_id, Slot.start.between(earliest_start, latest_start))
        .order_by(Slot.start)
    )
    intervals: defaultdict[str, list[Interval]] = defaultdict(list)
    for slot in existing_slots:
        intervals[slot.label].append((slot.start, slot.end))
    return intervals


def find_overlap_error(slot: Slot, intervals: list[Interval]) -> ConflictError | None:
    # The intervals are disjoint, so only the last one that starts before the slot ends can overlap.
    index = bisect_left(intervals, slot.end, key=lambda interval: interval[0]) - 1
    if index < 0 or intervals[index][1] <= slot.start:
        return None
    return ConflictError(
        ErrorCode.SLOT_OVERLAP,
        f"the slot at {slot.start} overlaps the slot of the same label at {intervals[index][0]}",
    )


def plan_slots(session: Session, practice: Practice, batch: SlotBatch) -> list[Slot]:
    """Return the slots of `batch` that can be created."""
    if len(batch.slots) > MAX_SLOTS_PER_CALL:
        raise InvalidInputError(
            ErrorCode.TOO_MANY_SLOTS,
            f"slots must have at most {MAX_SLOTS_PER_CALL} items, got {len(batch.slots)}",
            field="slots",
        )
    now = get_now()
    schedule = load_schedule(session, practice, get_today())
    new_slots = [build_slot(practice.id, body) for body in batch.slots]
    intervals_by_label = load_intervals(session, practice.id, new_slots)
    accepted_slots = []
    for slot in new_slots:
        intervals = intervals_by_label[slot.label]
        error = find_availability_error(slot, schedule, now) or find_overlap_error(slot, intervals)
        if error is None:
            accepted_slots.append(slot)
            insort(intervals, (slot.start, slot.end))
        elif not batch.skip_unavailable:
            raise error
    return accepted_slots


def summarize_batch(batch: SlotBatch, slots: list[Slot]) -> SlotBatchResult:
    return SlotBatchResult(created_count=len(slots), skipped_count=len(batch.slots) - len(slots))


def preview_slots(session: Session, practice_id: UUID, batch: SlotBatch) -> SlotBatchResult:
    return summarize_batch(batch, plan_slots(session, get_practice(session, practice_id), batch))


def create_slots(
    session: Session, events: EventPublisher, practice_id: UUID, batch: SlotBatch
) -> SlotBatchResult:
    slots = plan_slots(session, lock_practice(session, practice_id), batch)
    session.add_all(slots)
    session.commit()
    events.publish_slots_update(practice_id)
    return summarize_batch(batch, slots)


def delete_slot(session: Session, events: EventPublisher, practice_id: UUID, slot_id: UUID) -> None:
    lock_practice(session, practice_id)
    slot = session.scalar(select(Slot).filter_by(id=slot_id, practice_id=practice_id))
    if slot is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"the practice has no slot with the id {slot_id}")
    if slot.booking_id:
        raise SlotTakenError(slot_id)
    session.delete(slot)
    session.commit()
    events.publish_slots_update(practice_id)


def match_range(model: type[Slot | Booking], slot_range: SlotRange) -> ColumnElement[bool]:
    if slot_range.end < slot_range.start:
        raise EndBeforeStartError(slot_range.start, slot_range.end)
    has_label = true() if slot_range.label is None else model.label == slot_range.label
    return and_(model.start >= slot_range.start, model.start < slot_range.end, has_label)


def delete_slots(session: Session, practice_id: UUID, *conditions: ColumnElement[bool]) -> int:
    statement = delete(Slot).where(Slot.practice_id == practice_id, *conditions)
    return session.connection().execute(statement).rowcount


def delete_free_slots(
    session: Session, events: EventPublisher, practice_id: UUID, slot_range: SlotRange
) -> CancellationResult:
    lock_practice(session, practice_id)
    slot_count = delete_slots(
        session, practice_id, match_range(Slot, slot_range), Slot.booking_id.is_(None)
    )
    session.commit()
    events.publish_slots_update(practice_id)
    return CancellationResult(deleted_slot_count=slot_count)


def cancel_slots(
    session: Session, events: EventPublisher, practice_id: UUID, slot_range: SlotRange
) -> CancellationResult:
    lock_practice(session, practice_id)
    slot_count = delete_slots(
        session, practice_id, match_range(Slot, slot_range), Slot.start > get_now()
    )
    booking_count = cancel_bookings(
        session, events, practice_id, match_range(Booking, slot_range), BookingParty.PRACTICE
    )
    return CancellationResult(deleted_slot_count=slot_count, cancelled_booking_count=booking_count)
