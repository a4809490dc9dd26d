from datetime import datetime
from uuid import UUID

from pydantic import Field

from sprechzeit.pagination import Page
from sprechzeit.schemas import RequestSchema, Schema


class NewsItemResponse(Schema):
    id: UUID
    practice_id: UUID
    title: str
    body: str
    published_at: datetime


class NewsPage(Page[NewsItemResponse]):
    pass


class NewsItemInput(RequestSchema):
    title: str = Field(min_length=1, max_length=120)
    body: str = Field(min_length=1, max_length=4000)
