from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from sprechzeit.auth.models import UserRole
from sprechzeit.mail import Language
from sprechzeit.schemas import RequestSchema, Schema


def normalize_email(value: str) -> str:
    """Return the lower-case ASCII form of the address `value`, or raise `ValueError`."""
    # A mail header would decode "=?...?=" as an RFC 2047 encoded word, changing the recipient.
    if "=?" in value:
        raise ValueError('email must not contain "=?"')
    address = validate_email(
        value.strip(), allow_smtputf8=False, check_deliverability=False, test_environment=True
    )
    return str(address.ascii_email).lower()


EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(RequestSchema):
    email: EmailAddress
    language: Language = Language.GERMAN


class CodeVerification(RequestSchema):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class UserResponse(Schema):
    id: UUID
    email: str
    role: UserRole
    practice_id: UUID | None
    practice_name: str | None


class SessionResponse(Schema):
    token: str
    user: UserResponse
