"""Base classes and field types that the request and response bodies of all domains share."""

from datetime import date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2099


class Schema(BaseModel):
    """A camelCase response body. Fields with a default are still `required` in OpenAPI."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    """A camelCase request body, with trimmed text and finite numbers."""

    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)

    @field_validator("*")
    @classmethod
    def reject_null_character(cls, value: object) -> object:
        # PostgreSQL cannot store U+0000.
        if isinstance(value, str) and "\0" in value:
            raise ValueError("text must not contain the character U+0000")
        return value


def validate_year(value: date | datetime) -> date | datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be {MIN_YEAR}-{MAX_YEAR}, got {value.year}")
    return value


# The bounds keep date arithmetic and time zone conversion from overflowing.
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year)]
PhoneNumber = Annotated[str, StringConstraints(max_length=40, pattern=r"^[0-9+()/ .–-]*$")]
