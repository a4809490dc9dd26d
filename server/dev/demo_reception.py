import shutil
import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.demo_practices import get_demo_practice_id
from sprechzeit.auth.users import get_or_create_user
from sprechzeit.bookings.models import Booking, Slot
from sprechzeit.bookings.schemas import SlotBatch, SlotCreate
from sprechzeit.bookings.slots import plan_slots
from sprechzeit.clock import get_now, get_today
from sprechzeit.feedback.models import Feedback
from sprechzeit.forms.models import Form
from sprechzeit.practices.models import Practice
from sprechzeit.practices.schedule import to_instant
from sprechzeit.practices.service import get_practice
from sprechzeit.requests.models import PatientRequest

DATA_PATH = Path(__file__).with_suffix(".toml")
FORMS_DIRECTORY = Path(__file__).parent / "forms"
SLOT_DAY_COUNT = 28
SLOT_MINUTES = 15
SLOT_INTERVAL_MINUTES = 30
SLOTS_PER_BOOKING = 3

Entry = dict[str, Any]


def add_slots(session: Session, practice: Practice, labels: list[str]) -> list[Slot]:
    days = [get_today() + timedelta(days=offset) for offset in range(SLOT_DAY_COUNT)]
    bodies = [
        SlotCreate(start=to_instant(day, minute), minutes=SLOT_MINUTES, label=label)
        for day in days
        for opens, closes in practice.hours[day.weekday()]
        for minute in range(opens, closes - SLOT_MINUTES + 1, SLOT_INTERVAL_MINUTES)
        for label in labels
    ]
    if not bodies:
        return []
    slots = plan_slots(session, practice, SlotBatch(slots=bodies, skip_unavailable=True))
    session.add_all(slots)
    session.flush()
    return slots


def add_form(session: Session, uploads_directory: Path, practice: Practice, entry: Entry) -> None:
    path = uploads_directory / f"{uuid4()}.pdf"
    shutil.copyfile(FORMS_DIRECTORY / entry.pop("file"), path)
    session.add(
        Form(practice_id=practice.id, file_name=path.name, file_size=path.stat().st_size, **entry)
    )


def add_records(session: Session, practice: Practice, entry: Entry, patients: Entry) -> None:
    def build_values(patient_name: str) -> Entry:
        patient = patients[patient_name]
        return {
            "id": uuid4(),
            "practice_id": practice.id,
            "user_id": get_or_create_user(session, patient["email"]).id,
            "patient_name": patient_name,
            "patient_birth_date": patient["birth_date"],
            "callback_phone": patient["phone"],
        }

    slots = add_slots(session, practice, entry.get("slot_labels", []))
    for name, slot in zip(entry.get("booked_by", []), slots[2::SLOTS_PER_BOOKING], strict=False):
        slot.booking = Booking(
            **build_values(name),
            slot_id=slot.id,
            start=slot.start,
            minutes=slot.minutes,
            label=slot.label,
        )
    for values in entry.get("requests", []):
        created_at = get_now() - timedelta(hours=values.pop("age_hours"))
        replied_at = created_at + timedelta(minutes=40) if "reply" in values else None
        session.add(
            PatientRequest(
                **build_values(values.pop("patient")),
                **values,
                created_at=created_at,
                replied_at=replied_at,
                updated_at=replied_at or created_at,
            )
        )
    for values in entry.get("feedback", []):
        user = get_or_create_user(session, patients[values.pop("patient")]["email"])
        created_at = get_now() - timedelta(hours=values.pop("age_hours"))
        session.add(
            Feedback(practice_id=practice.id, user_id=user.id, created_at=created_at, **values)
        )


def seed_reception(session: Session, uploads_directory: Path) -> None:
    data = tomllib.loads(DATA_PATH.read_text(encoding="utf-8"))
    for number, entry in data["practices"].items():
        practice = get_practice(session, get_demo_practice_id(int(number)))
        for email in entry["staff"]:
            get_or_create_user(session, email).practice_id = practice.id
        for form in entry.get("forms", []):
            add_form(session, uploads_directory, practice, form)
        add_records(session, practice, entry, data["patients"])
