from datetime import datetime
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from sprechzeit.idempotency import ClientId
from sprechzeit.pagination import Page
from sprechzeit.schemas import RequestSchema, Schema
from sprechzeit.versions import OptionalVersion


class FormResponse(Schema):
    id: UUID
    practice_id: UUID
    title: str
    description: str
    file_url: str = Field(description="A path relative to the server's address")
    file_name: str = Field(description="Generated, and different for each upload")
    file_size: int = Field(description="In bytes")
    updated_at: datetime
    version: int


class FormPage(Page[FormResponse]):
    pass


class FormFields(RequestSchema):
    title: str = Field(min_length=1, max_length=120)
    description: str = Field(default="", max_length=1000)


class FormUpload(FormFields):
    id: ClientId = Field(default_factory=uuid4)
    file: UploadFile


class FormUpdate(FormFields):
    version: OptionalVersion = None
    file: UploadFile | None = Field(default=None, description="If omitted, the form keeps its file")
