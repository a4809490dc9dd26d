from datetime import datetime
from uuid import UUID

from pydantic import Field

from sprechzeit.schemas import Schema


class FormResponse(Schema):
    id: UUID
    practice_id: UUID
    title: str
    description: str
    file_url: str = Field(description="A path relative to the server's address")
    file_size: int = Field(description="In bytes")
    updated_at: datetime
