from datetime import datetime
from uuid import UUID

from sprechzeit.schemas import Schema


class NewsItemResponse(Schema):
    id: UUID
    practice_id: UUID
    title: str
    body: str
    published_at: datetime
