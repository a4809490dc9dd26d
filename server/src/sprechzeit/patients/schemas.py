from datetime import date, datetime
from uuid import UUID

from pydantic import Field, field_validator

from sprechzeit.clock import get_today
from sprechzeit.idempotency import ClientId
from sprechzeit.schemas import PhoneNumber, RequestSchema, Schema

MIN_BIRTH_DATE = date(1900, 1, 1)


class PatientRecordCreate(RequestSchema):
    id: ClientId
    patient_name: str = Field(min_length=1, max_length=120)
    patient_birth_date: date | None = None
    callback_phone: PhoneNumber | None = None

    @field_validator("patient_birth_date")
    @classmethod
    def validate_birth_date(cls, value: date | None) -> date | None:
        if value and not MIN_BIRTH_DATE <= value <= get_today():
            raise ValueError(f"patientBirthDate must lie between {MIN_BIRTH_DATE} and today")
        return value


class PatientRecordResponse(Schema):
    id: UUID
    practice_id: UUID
    practice_name: str
    patient_name: str
    patient_birth_date: date | None
    patient_email: str
    callback_phone: str | None
    created_at: datetime
