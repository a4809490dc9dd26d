"""What staff read and write about their own practice."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from sprechzeit.practices.enums import AbsenceReason, FederalState, PracticeKind, WaitingLevel
from sprechzeit.practices.hours import MAX_OPENING_ROWS, OpeningHour
from sprechzeit.practices.schemas import (
    ContactPersonResponse,
    PracticeFeatures,
    PracticeInfo,
    WaitingStatusResponse,
)
from sprechzeit.schemas import CalendarDate, PhoneNumber, RequestSchema
from sprechzeit.versions import OptionalVersion, Version

MAX_CONTACT_PERSONS = 30


class PracticeFields(RequestSchema):
    """The fields that both the profile form and an import file hold."""

    name: Annotated[str, Field(min_length=1, max_length=160)]
    kind: PracticeKind
    specialty: Annotated[str, Field(max_length=120)] = ""
    phone: PhoneNumber = ""
    email: Annotated[str, Field(max_length=254, pattern=r"^([^@\s]+@[^@\s]+\.[^@\s]+)?$")] = ""
    street: Annotated[str, Field(max_length=120)] = ""
    postal_code: Annotated[str, Field(pattern=r"^([0-9]{5})?$")] = ""
    town: Annotated[str, Field(min_length=1, max_length=80)]
    state: FederalState
    lat: Annotated[float, Field(ge=-90, le=90)]
    lng: Annotated[float, Field(ge=-180, le=180)]


class PracticeUpdate(PracticeFields):
    """An omitted optional field keeps its value."""

    version: Version
    features: PracticeFeatures
    on_call_phone: PhoneNumber | None = None
    services: Annotated[str, Field(max_length=4000)] = ""
    notes: Annotated[str, Field(max_length=4000)] = ""


class HoursUpdate(RequestSchema):
    version: Version
    hours: Annotated[list[OpeningHour], Field(max_length=MAX_OPENING_ROWS)]
    open_on_public_holidays: bool


class ContactPersonInput(RequestSchema):
    name: Annotated[str, Field(min_length=1, max_length=120)]
    role: Annotated[str, Field(max_length=120)] = ""
    phone: PhoneNumber | None = None


class ContactsUpdate(RequestSchema):
    version: Version
    contacts: Annotated[list[ContactPersonInput], Field(max_length=MAX_CONTACT_PERSONS)]


class AbsenceInput(RequestSchema):
    start_date: Annotated[CalendarDate, Field(alias="from")]
    end_date: Annotated[CalendarDate, Field(alias="to")]
    reason: AbsenceReason
    cover_practice_id: UUID | None = None
    cover_text: Annotated[str, Field(max_length=200)] | None = None


class AbsenceUpdate(AbsenceInput):
    version: OptionalVersion = None


class WaitingStatusUpdate(RequestSchema):
    level: WaitingLevel


class PracticeProfile(PracticeInfo):
    services: str
    notes: str
    contacts: list[ContactPersonResponse]
    waiting_status: WaitingStatusResponse | None
    profile_version: int = Field(description="For edits of the profile and the contact persons")
    hours_version: int = Field(description="For edits of the hours")
