from fastapi import APIRouter

from sprechzeit.auth.dependencies import StaffPracticeId
from sprechzeit.console import service
from sprechzeit.console.schemas import ConsoleSummary
from sprechzeit.database import DatabaseSession

router = APIRouter(tags=["console"])


@router.get("/practices/{practice_id}/summary")
def get_console_summary(practice_id: StaffPracticeId, session: DatabaseSession) -> ConsoleSummary:
    return service.get_console_summary(session, practice_id)
