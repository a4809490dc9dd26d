"""Keeps an edit from overwriting a colleague's edit that its author has not seen."""

from typing import Annotated

from pydantic import Field

from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError

Version = Annotated[int, Field(description="The version that the edit is based on")]
OptionalVersion = Annotated[
    int | None, Field(description="The version that the edit is based on. Null skips the check.")
]


def get_next_version(current_version: int, base_version: int | None) -> int:
    """The caller holds the lock of the practice."""
    if base_version not in (None, current_version):
        message = f"version must be the current version {current_version}, got {base_version}"
        raise ConflictError(ErrorCode.VERSION_CONFLICT, message)
    return current_version + 1
