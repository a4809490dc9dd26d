from uuid import UUID

from fastapi import APIRouter

from sprechzeit.auth.dependencies import StaffPracticeId
from sprechzeit.database import DatabaseSession
from sprechzeit.practices import absences, profile
from sprechzeit.practices.schemas import AbsenceResponse, WaitingStatusResponse
from sprechzeit.practices.staff_schemas import (
    AbsenceInput,
    AbsenceUpdate,
    ContactsUpdate,
    HoursUpdate,
    PracticeProfile,
    PracticeUpdate,
    WaitingStatusUpdate,
)
from sprechzeit.realtime.events import Events

router = APIRouter(prefix="/practices/{practice_id}", tags=["practices"])


@router.get("/profile")
def get_practice_profile(practice_id: StaffPracticeId, session: DatabaseSession) -> PracticeProfile:
    return profile.load_profile(session, practice_id)


@router.put("")
def update_practice(
    practice_id: StaffPracticeId, body: PracticeUpdate, session: DatabaseSession, events: Events
) -> PracticeProfile:
    return profile.update_profile(session, events, practice_id, body)


@router.put("/hours")
def update_hours(
    practice_id: StaffPracticeId, body: HoursUpdate, session: DatabaseSession, events: Events
) -> PracticeProfile:
    return profile.update_hours(session, events, practice_id, body)


@router.put("/contacts")
def update_contacts(
    practice_id: StaffPracticeId, body: ContactsUpdate, session: DatabaseSession, events: Events
) -> PracticeProfile:
    return profile.update_contacts(session, events, practice_id, body)


@router.put("/waiting-status")
def update_waiting_status(
    practice_id: StaffPracticeId,
    body: WaitingStatusUpdate,
    session: DatabaseSession,
    events: Events,
) -> WaitingStatusResponse:
    return profile.update_waiting_status(session, events, practice_id, body.level)


@router.post("/absences", status_code=201)
def create_absence(
    practice_id: StaffPracticeId, body: AbsenceInput, session: DatabaseSession, events: Events
) -> AbsenceResponse:
    return absences.create_absence(session, events, practice_id, body)


@router.put("/absences/{absence_id}")
def update_absence(
    practice_id: StaffPracticeId,
    absence_id: UUID,
    body: AbsenceUpdate,
    session: DatabaseSession,
    events: Events,
) -> AbsenceResponse:
    return absences.update_absence(session, events, practice_id, absence_id, body)


@router.delete("/absences/{absence_id}", status_code=204)
def delete_absence(
    practice_id: StaffPracticeId, absence_id: UUID, session: DatabaseSession, events: Events
) -> None:
    absences.delete_absence(session, events, practice_id, absence_id)
