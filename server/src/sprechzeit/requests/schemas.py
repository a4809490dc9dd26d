from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from sprechzeit.pagination import Page
from sprechzeit.patients.schemas import PatientRecordCreate, PatientRecordResponse
from sprechzeit.requests.models import RequestStatus, RequestType
from sprechzeit.schemas import RequestSchema


class RequestOrder(StrEnum):
    OLDEST = "oldest"
    NEWEST = "newest"


class RequestCreate(PatientRecordCreate):
    practice_id: UUID
    type: RequestType
    text: str = Field(max_length=1000)
    medication_name: str | None = Field(default=None, max_length=1000)

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.medication_name:
            raise ValueError("text and medicationName must not both be empty")
        return self


class RequestUpdate(RequestSchema):
    status: RequestStatus
    reply: str | None = Field(
        default=None, max_length=1000, description="Staff only. If empty, an earlier reply stays."
    )

    @model_validator(mode="after")
    def reject_patient_reply(self) -> Self:
        if self.reply and self.status is RequestStatus.WITHDRAWN:
            raise ValueError("reply must be empty when status is withdrawn")
        return self


class RequestResponse(PatientRecordResponse):
    type: RequestType
    text: str
    medication_name: str | None
    status: RequestStatus
    reply: str | None
    replied_at: datetime | None
    updated_at: datetime


class RequestPage(Page[RequestResponse]):
    pass
