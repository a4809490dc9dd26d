"""Staff edits of a practice's profile, hours, contact persons and waiting status."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from sprechzeit.clock import get_now
from sprechzeit.practices.detail import get_waiting_status, load_contacts, load_practice_fields
from sprechzeit.practices.enums import WaitingLevel
from sprechzeit.practices.hours import to_weekly_hours
from sprechzeit.practices.indexing import index_hours, index_practices, index_towns
from sprechzeit.practices.models import ContactPerson, Practice
from sprechzeit.practices.schemas import WaitingStatusResponse
from sprechzeit.practices.service import list_affected_practice_ids, lock_practice
from sprechzeit.practices.staff_schemas import (
    ContactsUpdate,
    HoursUpdate,
    PracticeProfile,
    PracticeUpdate,
)
from sprechzeit.realtime.events import EventPublisher
from sprechzeit.versions import get_next_version


def load_profile(session: Session, practice_id: UUID) -> PracticeProfile:
    fields = load_practice_fields(session.connection(), practice_id)
    fields["contacts"] = load_contacts(session.connection(), practice_id)
    fields["waiting_status"] = get_waiting_status(fields)
    return PracticeProfile.model_validate(fields)


def commit_edit(session: Session, events: EventPublisher, practice: Practice) -> PracticeProfile:
    """Commit and return the result of this edit, which a later one cannot have changed."""
    session.flush()
    profile = load_profile(session, practice.id)
    events.publish_practice_update(*list_affected_practice_ids(session, practice))
    session.commit()
    return profile


def get_location(practice: Practice) -> tuple[object, ...]:
    return practice.town, practice.state, practice.postal_code, practice.lat, practice.lng


def update_profile(
    session: Session, events: EventPublisher, practice_id: UUID, body: PracticeUpdate
) -> PracticeProfile:
    practice = lock_practice(session, practice_id)
    practice.profile_version = get_next_version(practice.profile_version, body.version)
    old_location, old_town_key = get_location(practice), practice.town_key

    values = body.model_dump(by_alias=False, exclude_unset=True, exclude={"version", "features"})
    switches = body.features.model_dump(by_alias=False, exclude_unset=True)
    practice.set_values(values | {f"{name}_enabled": is_on for name, is_on in switches.items()})
    practice.on_call_phone = practice.on_call_phone or None

    index_practices(session, [practice])
    if get_location(practice) != old_location:
        index_towns(session, {old_town_key, practice.town_key})
    return commit_edit(session, events, practice)


def update_hours(
    session: Session, events: EventPublisher, practice_id: UUID, body: HoursUpdate
) -> PracticeProfile:
    hours = to_weekly_hours(body.hours)
    practice = lock_practice(session, practice_id)
    practice.hours_version = get_next_version(practice.hours_version, body.version)
    practice.hours = hours
    practice.open_on_public_holidays = body.open_on_public_holidays
    events.publish_slots_update(practice_id)
    index_hours(session, [practice])
    return commit_edit(session, events, practice)


def update_contacts(
    session: Session, events: EventPublisher, practice_id: UUID, body: ContactsUpdate
) -> PracticeProfile:
    practice = lock_practice(session, practice_id)
    practice.profile_version = get_next_version(practice.profile_version, body.version)
    session.execute(delete(ContactPerson).where(ContactPerson.practice_id == practice_id))
    session.add_all(
        ContactPerson(
            practice_id=practice_id,
            sort_order=index,
            name=contact.name,
            role=contact.role,
            phone=contact.phone or None,
        )
        for index, contact in enumerate(body.contacts)
    )
    return commit_edit(session, events, practice)


def update_waiting_status(
    session: Session, events: EventPublisher, practice_id: UUID, level: WaitingLevel
) -> WaitingStatusResponse:
    status = WaitingStatusResponse(level=level, updated_at=get_now())
    practice = lock_practice(session, practice_id)
    practice.waiting_level, practice.waiting_updated_at = status.level, status.updated_at
    session.commit()
    # Anyone can join the practice's room, so the level is only sent while it is public.
    if practice.waiting_room_enabled:
        events.publish_waiting_update(practice_id, status.level, status.updated_at)
    else:
        events.publish_practice_update(practice_id)
    return status
