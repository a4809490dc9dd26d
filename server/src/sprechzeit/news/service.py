from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sprechzeit.alerts.models import Alert, AlertKind, Subscription
from sprechzeit.alerts.outbox import add_alerts, delete_subject_alerts
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import NotFoundError
from sprechzeit.news.models import NewsItem
from sprechzeit.news.schemas import NewsItemInput, NewsItemResponse, NewsPage
from sprechzeit.pagination import PageRequest, load_page
from sprechzeit.practices.service import get_practice, lock_practice
from sprechzeit.realtime.events import EventPublisher


def list_news(session: Session, practice_id: UUID, page: PageRequest) -> NewsPage:
    get_practice(session, practice_id)
    statement = (
        select(NewsItem)
        .where(NewsItem.practice_id == practice_id)
        .order_by(NewsItem.published_at.desc(), NewsItem.id)
    )
    return load_page(session, NewsPage, statement, page)


def create_news(
    session: Session, events: EventPublisher, practice_id: UUID, body: NewsItemInput
) -> NewsItemResponse:
    item = NewsItem(practice_id=practice_id, title=body.title, body=body.body)
    session.add(item)
    session.flush()
    add_alerts(
        session,
        session.scalars(select(Subscription.user_id).filter_by(practice_id=practice_id)),
        AlertKind.NEWS,
        practice_id=practice_id,
        subject_id=item.id,
        detail=item.title,
    )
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
    session: Session, events: EventPublisher, practice_id: UUID, news_id: UUID, body: NewsItemInput
) -> NewsItemResponse:
    item = lock_news_item(session, practice_id, news_id)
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
