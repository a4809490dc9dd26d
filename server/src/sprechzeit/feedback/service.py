from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from sprechzeit.auth.models import User
from sprechzeit.auth.users import list_staff_ids
from sprechzeit.features import require_staffed_feature
from sprechzeit.feedback.models import Feedback
from sprechzeit.feedback.schemas import (
    MAX_STARS,
    FeedbackCreate,
    FeedbackResponse,
    FeedbackSummary,
)
from sprechzeit.practices.service import get_practice
from sprechzeit.quotas.models import QuotaAction
from sprechzeit.quotas.service import consume_quota
from sprechzeit.realtime.events import EventPublisher
from sprechzeit.settings import Settings


def create_feedback(
    session: Session, events: EventPublisher, settings: Settings, user: User, body: FeedbackCreate
) -> FeedbackResponse:
    if body.practice_id:
        practice = get_practice(session, body.practice_id)
        require_staffed_feature(session, practice, "feedback", is_enabled=practice.feedback_enabled)
    consume_quota(session, user.id, QuotaAction.FEEDBACK, settings.feedback_per_day)
    feedback = Feedback(**body.model_dump(by_alias=False), user_id=user.id)
    session.add(feedback)
    session.commit()
    if body.practice_id:
        events.publish_new_feedback(list_staff_ids(session, body.practice_id))
    return FeedbackResponse.model_validate(feedback)


def select_feedback(practice_id: UUID | None) -> Select[Feedback]:
    """Select the feedback on a practice, or on the app if `practice_id` is None, newest first."""
    return (
        select(Feedback)
        .where(Feedback.practice_id == practice_id)
        .order_by(Feedback.created_at.desc(), Feedback.id)
    )


def summarize_feedback(session: Session, practice_id: UUID) -> FeedbackSummary:
    rows = session.execute(
        select(Feedback.stars, func.count())
        .where(Feedback.practice_id == practice_id)
        .group_by(Feedback.stars)
    )
    counts_by_stars = dict(rows.all())
    total_count = sum(counts_by_stars.values())
    total_stars = sum(stars * count for stars, count in counts_by_stars.items())
    return FeedbackSummary(
        count=total_count,
        average=total_stars / total_count if total_count else None,
        distribution=[counts_by_stars.get(stars, 0) for stars in range(1, MAX_STARS + 1)],
    )
