from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from sprechzeit.pagination import Page
from sprechzeit.schemas import RequestSchema, Schema


class FormResponse(Schema):
    id: UUID
    practice_id: UUID
    title: str
    description: str
    file_url: str = Field(description="A path relative to the server's address")
    file_size: int = Field(description="In bytes")
    updated_at: datetime


class FormPage(Page[FormResponse]):
    pass


class FormUpdate(RequestSchema):
    title: str = Field(min_length=1, max_length=120)
    description: str = Field(default="", max_length=1000)


class FormUpload(FormUpdate):
    file: UploadFile
