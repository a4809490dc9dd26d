from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sprechzeit.alerts.models import Alert
from sprechzeit.alerts.outbox import add_news_alerts, delete_subject_alerts
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import NotFoundError
from sprechzeit.idempotency import insert_record, require_same_values
from sprechzeit.news.models import NewsItem
from sprechzeit.news.schemas import NewsItemCreate, NewsItemResponse, NewsItemUpdate, NewsPage
from sprechzeit.pagination import PageRequest, load_page
from sprechzeit.practices.service import get_practice, lock_practice
from sprechzeit.realtime.events import EventPublisher
from sprechzeit.versions import get_next_version


def list_news(session: Session, practice_id: UUID, page: PageRequest) -> NewsPage:
    get_practice(session, practice_id)
    statement = (
        select(NewsItem)
        .where(NewsItem.practice_id == practice_id)
        .order_by(NewsItem.published_at.desc(), NewsItem.id)
    )
    return load_page(session, NewsPage, statement, page)


def create_news(
    session: Session, events: EventPublisher, practice_id: UUID, body: NewsItemCreate
) -> NewsItemResponse:
    values = {**body.model_dump(by_alias=False), "practice_id": practice_id}
    lock_practice(session, practice_id)
    if existing_item := session.get(NewsItem, body.id):
        require_same_values(existing_item, values)
        return NewsItemResponse.model_validate(existing_item)

    item = NewsItem(**values)
    insert_record(session, item)
    add_news_alerts(session, practice_id, item.id, item.title)
    session.commit()
    response = NewsItemResponse.model_validate(item)
    events.publish_news(response)
    return response


def lock_news_item(session: Session, practice_id: UUID, news_id: UUID) -> NewsItem:
    lock_practice(session, practice_id)
    item = session.scalar(select(NewsItem).filter_by(id=news_id, practice_id=practice_id))
    if item is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"the practice has no news with the id {news_id}")
    return item


def update_news(
    session: Session, events: EventPublisher, practice_id: UUID, news_id: UUID, body: NewsItemUpdate
) -> NewsItemResponse:
    item = lock_news_item(session, practice_id, news_id)
    item.version = get_next_version(item.version, body.version)
    item.title, item.body = body.title, body.body
    session.execute(update(Alert).filter_by(subject_id=news_id).values(detail=body.title))
    session.commit()
    events.publish_practice_update(practice_id)
    return NewsItemResponse.model_validate(item)


def delete_news(session: Session, events: EventPublisher, practice_id: UUID, news_id: UUID) -> None:
    session.delete(lock_news_item(session, practice_id, news_id))
    delete_subject_alerts(session, news_id)
    session.commit()
    events.publish_practice_update(practice_id)
