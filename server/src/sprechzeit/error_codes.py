from enum import StrEnum


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    VALIDATION_FAILED = "validation_failed"
    QUERY_TOO_LONG = "query_too_long"
    BODY_TOO_LARGE = "body_too_large"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"

    PRACTICE_NOT_FOUND = "practice_not_found"
    ABSENCE_NOT_FOUND = "absence_not_found"
    VERSION_CONFLICT = "version_conflict"
    HOURS_OVERLAP = "hours_overlap"
    END_BEFORE_START = "end_before_start"
    ABSENCE_OVERLAP = "absence_overlap"
    ABSENCE_LIMIT_REACHED = "absence_limit_reached"
    COVER_IS_SELF = "cover_is_self"
    COVER_NOT_FOUND = "cover_not_found"
    INVALID_IMPORT_FILE = "invalid_import_file"
