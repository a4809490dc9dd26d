from datetime import datetime
from uuid import UUID

from sprechzeit.auth.schemas import EmailAddress
from sprechzeit.mail import Language
from sprechzeit.pagination import Page
from sprechzeit.schemas import RequestSchema, Schema


class InvitationCreate(RequestSchema):
    email: EmailAddress
    language: Language = Language.GERMAN


class InvitationResponse(Schema):
    id: UUID
    practice_id: UUID
    practice_name: str
    email: str
    created_at: datetime
    expires_at: datetime


class InvitationDelivery(InvitationResponse):
    is_mail_delivered: bool


class InvitationPage(Page[InvitationResponse]):
    pass


class StaffMember(Schema):
    id: UUID
    email: str


class TeamResponse(Schema):
    members: list[StaffMember]
    invitations: list[InvitationResponse]
