from sqlalchemy.orm import Session

from sprechzeit.auth.users import list_staff_ids
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError
from sprechzeit.practices.models import Practice


class FeatureDisabledError(ConflictError):
    def __init__(self, practice: Practice, feature: str) -> None:
        super().__init__(
            ErrorCode.FEATURE_DISABLED, f"the practice {practice.id} does not offer {feature}"
        )


def require_staffed_feature(
    session: Session, practice: Practice, feature: str, *, is_enabled: bool
) -> None:
    """Raise unless `feature` is enabled and `practice` has staff who read what patients send."""
    if not is_enabled or not list_staff_ids(session, practice.id):
        raise FeatureDisabledError(practice, feature)
