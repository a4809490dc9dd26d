"""Turns the cells of an import row into the values of a `Practice`."""

import re
from calendar import SUNDAY
from typing import Annotated, Any

from pydantic import ConfigDict, Field, ValidationError

from sprechzeit.practices.csv_table import WEEKDAY_COLUMNS, ImportFileError
from sprechzeit.practices.hours_text import HoursTextError, parse_day, parse_weekly_hours
from sprechzeit.practices.staff_schemas import PracticeFields

ATTRIBUTES_BY_FEATURE = {
    "requests": "requests_enabled",
    "booking": "booking_enabled",
    "forms": "forms_enabled",
    "waitingroom": "waiting_room_enabled",
}
EXPECTED_FORMATS = {
    "phone": "digits, spaces and + ( ) / . -",
    "email": "an e-mail address",
    "postal_code": "five digits",
}


class ImportedPractice(PracticeFields):
    model_config = ConfigDict(loc_by_alias=False)

    reference: Annotated[str, Field(max_length=120)] | None = None
    # Germany's bounds expose swapped columns and a decimal separator that a spreadsheet dropped.
    lat: Annotated[float, Field(ge=47, le=55.2)]
    lng: Annotated[float, Field(ge=5.5, le=15.5)]


class CellError(ImportFileError):
    def __init__(self, line_number: int, column: str, cause: str) -> None:
        super().__init__(f"line {line_number}, column {column}: {cause}")


def parse_fields(line_number: int, cells: dict[str, str]) -> dict[str, Any]:
    values: dict[str, str | None] = {
        **cells,
        "reference": cells.get("reference") or None,
        "kind": cells["kind"].lower(),
        "state": cells["state"].upper(),
        "lat": cells["lat"].replace(",", "."),
        "lng": cells["lng"].replace(",", "."),
    }
    for column in cells.keys() & {"name", "specialty", "phone", "street", "town"}:
        values[column] = " ".join(cells[column].split())
    # A spreadsheet reads 01067 as a number and saves 1067.
    if len(cells.get("postal_code", "")) == 4:
        values["postal_code"] = cells["postal_code"].zfill(5)

    try:
        practice = ImportedPractice.model_validate(values)
    except ValidationError as error:
        details = error.errors()[0]
        column, cause = str(details["loc"][0]), details["msg"]
        if details["type"] == "string_pattern_mismatch":
            cause = f"expected {EXPECTED_FORMATS[column]}"
        cause = f"{cause}, got {cells[column][:40]!r}" if cells[column] else "a value is required"
        raise CellError(line_number, column, cause) from error
    return practice.model_dump(by_alias=False, exclude_unset=True)


def parse_hours(line_number: int, cells: dict[str, str]) -> dict[str, Any]:
    day_texts = [cells.get(column, "") for column in WEEKDAY_COLUMNS]
    try:
        hours = parse_weekly_hours(day_texts)
    except HoursTextError as error:
        raise CellError(line_number, WEEKDAY_COLUMNS[error.weekday_index], str(error)) from error
    return {"hours": hours, "open_on_public_holidays": bool(parse_day(SUNDAY, day_texts[SUNDAY]))}


def parse_features(line_number: int, text: str) -> dict[str, bool]:
    features = set(re.findall(r"[^\s,;]+", text.lower())) - {"feedback"}
    if unknown := features - ATTRIBUTES_BY_FEATURE.keys():
        cause = f"expected requests, booking, forms or waitingRoom, got {min(unknown)[:40]!r}"
        raise CellError(line_number, "features", cause)
    return {name: feature in features for feature, name in ATTRIBUTES_BY_FEATURE.items()}


def parse_row(line_number: int, cells: dict[str, str]) -> dict[str, Any]:
    """Return attribute values for the columns in `cells`, so that an update keeps the others."""
    values = parse_fields(line_number, cells)
    if not cells.keys().isdisjoint(WEEKDAY_COLUMNS):
        values |= parse_hours(line_number, cells)
    if "features" in cells:
        values |= parse_features(line_number, cells["features"])
    return values
