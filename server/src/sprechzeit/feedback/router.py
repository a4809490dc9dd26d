from fastapi import APIRouter

from sprechzeit.auth.dependencies import CurrentUser, StaffPracticeId
from sprechzeit.database import DatabaseSession
from sprechzeit.feedback import service
from sprechzeit.feedback.schemas import (
    FeedbackCreate,
    FeedbackPage,
    FeedbackResponse,
    FeedbackSummary,
)
from sprechzeit.pagination import Pagination, load_page
from sprechzeit.realtime.events import Events
from sprechzeit.settings import AppSettings

router = APIRouter(tags=["feedback"])


@router.post("/feedback", status_code=201)
def create_feedback(
    body: FeedbackCreate,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    events: Events,
) -> FeedbackResponse:
    return service.create_feedback(session, events, settings, user, body)


@router.get("/practices/{practice_id}/feedback")
def list_feedback(
    practice_id: StaffPracticeId, page: Pagination, session: DatabaseSession
) -> FeedbackPage:
    """Newest first, without the authors."""
    return load_page(session, FeedbackPage, service.select_feedback(practice_id), page)


@router.get("/practices/{practice_id}/feedback/summary")
def get_feedback_summary(practice_id: StaffPracticeId, session: DatabaseSession) -> FeedbackSummary:
    return service.summarize_feedback(session, practice_id)
