from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from sprechzeit.idempotency import ClientId
from sprechzeit.pagination import Page
from sprechzeit.schemas import RequestSchema, Schema
from sprechzeit.versions import OptionalVersion


class NewsItemResponse(Schema):
    id: UUID
    practice_id: UUID
    title: str
    body: str
    published_at: datetime
    version: int


class NewsPage(Page[NewsItemResponse]):
    pass


class NewsItemFields(RequestSchema):
    title: str = Field(min_length=1, max_length=120)
    body: str = Field(min_length=1, max_length=4000)


class NewsItemCreate(NewsItemFields):
    id: ClientId = Field(default_factory=uuid4)


class NewsItemUpdate(NewsItemFields):
    version: OptionalVersion = None
