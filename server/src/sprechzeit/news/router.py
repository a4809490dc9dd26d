from uuid import UUID

from fastapi import APIRouter

from sprechzeit.auth.dependencies import StaffPracticeId
from sprechzeit.database import DatabaseSession
from sprechzeit.news import service
from sprechzeit.news.schemas import NewsItemCreate, NewsItemResponse, NewsItemUpdate, NewsPage
from sprechzeit.pagination import Pagination
from sprechzeit.realtime.events import Events

router = APIRouter(prefix="/practices/{practice_id}/news", tags=["news"])


@router.get("")
def list_news(practice_id: UUID, page: Pagination, session: DatabaseSession) -> NewsPage:
    return service.list_news(session, practice_id, page)


@router.post("", status_code=201)
def create_news(
    practice_id: StaffPracticeId, body: NewsItemCreate, session: DatabaseSession, events: Events
) -> NewsItemResponse:
    """Publishes the item and alerts the subscribers."""
    return service.create_news(session, events, practice_id, body)


@router.put("/{news_id}")
def update_news(
    practice_id: StaffPracticeId,
    news_id: UUID,
    body: NewsItemUpdate,
    session: DatabaseSession,
    events: Events,
) -> NewsItemResponse:
    return service.update_news(session, events, practice_id, news_id, body)


@router.delete("/{news_id}", status_code=204)
def delete_news(
    practice_id: StaffPracticeId, news_id: UUID, session: DatabaseSession, events: Events
) -> None:
    service.delete_news(session, events, practice_id, news_id)
