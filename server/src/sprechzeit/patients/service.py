from datetime import timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError
from sprechzeit.patients.models import PatientRecord

RECORD_RETENTION = timedelta(days=365)


class IdConflictError(ConflictError):
    def __init__(self, record_id: UUID) -> None:
        super().__init__(
            ErrorCode.ID_CONFLICT, f"id {record_id} was already used with another body or user"
        )


def require_same_values(record: PatientRecord, values: dict[str, object]) -> None:
    """Raise unless a call with the column `values` repeats the one that created `record`."""
    if any(getattr(record, name) != value for name, value in values.items()):
        raise IdConflictError(record.id)


def insert_record(session: Session, record: PatientRecord) -> None:
    """Insert `record`. The caller's practice lock leaves one race: its id at another practice."""
    record_id = record.id
    session.add(record)
    try:
        session.flush()
    except IntegrityError as error:
        raise IdConflictError(record_id) from error
    session.refresh(record)
