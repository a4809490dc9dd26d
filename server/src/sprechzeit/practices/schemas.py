"""The public directory's responses."""

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sprechzeit.forms.schemas import FormResponse
from sprechzeit.news.schemas import NewsItemResponse
from sprechzeit.pagination import Page
from sprechzeit.practices.enums import (
    AbsenceReason,
    FederalState,
    OpenState,
    PracticeKind,
    WaitingLevel,
)
from sprechzeit.practices.hours import OpeningHour
from sprechzeit.schemas import Schema


class SpecialtyResponse(Schema):
    id: str
    de: str
    en: str


class SpecialtyPage(Page[SpecialtyResponse]):
    pass


class TownResponse(Schema):
    name: str
    state: FederalState
    postal_code: str | None = Field(description="The lowest among the matching practices")
    lat: float = Field(description="With `lng`, the centre of the matching practices")
    lng: float
    practice_count: int
    is_ambiguous: bool = Field(
        description="Only `postalCode` tells it from another town of its name and state"
    )


class TownPage(Page[TownResponse]):
    pass


class PracticeBase(Schema):
    id: UUID
    name: str
    kind: PracticeKind
    specialty: str = Field(description="As the practice wrote it")
    specialty_en: str = Field(description="The catalogue's English label, or else `specialty`")
    phone: str
    street: str
    postal_code: str
    town: str
    state: FederalState
    lat: float
    lng: float


class OpenStatusResponse(Schema):
    state: OpenState
    closes_at: datetime | None = Field(description="Null if closed, or open for over a week")
    opens_at: datetime | None = Field(description="Null if open, or closed for over a year")
    cover_name: str | None = Field(description="The covering practice or text, while absent")


class PracticeSummary(PracticeBase):
    open_status: OpenStatusResponse


class PracticePage(Page[PracticeSummary]):
    pass


class OpenPractice(PracticeSummary):
    distance_km: float | None = Field(description="Null in a list by town")


class OpenPracticePage(Page[OpenPractice]):
    pass


class PracticeFeatures(Schema):
    requests: bool
    booking: bool
    forms: bool
    waiting_room: bool
    feedback: bool = True


class PracticeInfo(PracticeBase):
    email: str
    on_call_phone: str | None
    features: PracticeFeatures
    hours: list[OpeningHour]
    open_on_public_holidays: bool


class AbsenceDates(Schema):
    """Includes both dates."""

    start_date: Annotated[date, Field(alias="from")]
    end_date: Annotated[date, Field(alias="to")]


class CoverPractice(PracticeInfo):
    absences: list[AbsenceDates]


class AbsenceResponse(AbsenceDates):
    id: UUID
    reason: AbsenceReason
    cover_practice_id: UUID | None
    cover_text: str | None
    cover: CoverPractice | None
    version: int


class ContactPersonResponse(Schema):
    id: UUID
    name: str
    role: str
    phone: str | None


class WaitingStatusResponse(Schema):
    level: WaitingLevel
    updated_at: datetime


class PracticeDetail(PracticeInfo):
    services: str
    notes: str
    absences: list[AbsenceResponse] = Field(description="Current and future, earliest first")
    contacts: list[ContactPersonResponse]
    news: list[NewsItemResponse] = Field(description="The latest ten, newest first")
    forms: list[FormResponse] = Field(description="Empty while the feature is off")
    waiting_status: WaitingStatusResponse | None
