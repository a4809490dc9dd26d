from uuid import UUID

from fastapi import APIRouter

from sprechzeit.auth.dependencies import CurrentUser, SessionlessStaff, StaffPracticeId
from sprechzeit.auth.schemas import UserResponse
from sprechzeit.database import AppDatabase, DatabaseSession
from sprechzeit.mail import AppMailer
from sprechzeit.pagination import Pagination
from sprechzeit.realtime.events import Events
from sprechzeit.settings import AppSettings
from sprechzeit.staff import invitations, service
from sprechzeit.staff.schemas import (
    InvitationCreate,
    InvitationDelivery,
    InvitationPage,
    TeamResponse,
)

router = APIRouter(tags=["staff"])


@router.get("/practices/{practice_id}/staff")
def get_team(practice_id: StaffPracticeId, session: DatabaseSession) -> TeamResponse:
    return invitations.get_team(session, practice_id)


@router.post("/practices/{practice_id}/staff/invitations", status_code=201)
async def invite_colleague(
    practice_id: UUID,
    inviter: SessionlessStaff,
    body: InvitationCreate,
    database: AppDatabase,
    settings: AppSettings,
    events: Events,
    mailer: AppMailer,
) -> InvitationDelivery:
    """The invitation appears in the colleague's app, whether or not its mail is delivered."""
    invitation = await database.run_write(
        invitations.create_invitation, events, settings, practice_id, inviter.id, body.email
    )
    is_delivered = await invitations.send_invitation_mail(mailer, invitation, body.language)
    return InvitationDelivery(**invitation.model_dump(), is_mail_delivered=is_delivered)


@router.delete("/practices/{practice_id}/staff/invitations/{invitation_id}", status_code=204)
def revoke_invitation(
    practice_id: StaffPracticeId, invitation_id: UUID, session: DatabaseSession, events: Events
) -> None:
    invitations.revoke_invitation(session, events, practice_id, invitation_id)


@router.delete("/practices/{practice_id}/staff/{user_id}", status_code=204)
def remove_staff_member(
    practice_id: StaffPracticeId, user_id: UUID, session: DatabaseSession, events: Events
) -> None:
    service.remove_staff_member(session, events, practice_id, user_id)


@router.get("/me/invitations")
def list_my_invitations(
    user: CurrentUser, page: Pagination, session: DatabaseSession
) -> InvitationPage:
    return invitations.list_user_invitations(session, user, page)


@router.post("/me/invitations/{invitation_id}/accept")
def accept_invitation(
    invitation_id: UUID, user: CurrentUser, session: DatabaseSession, events: Events
) -> UserResponse:
    return invitations.accept_invitation(session, events, user, invitation_id)


@router.delete("/me/invitations/{invitation_id}", status_code=204)
def decline_invitation(
    invitation_id: UUID, user: CurrentUser, session: DatabaseSession, events: Events
) -> None:
    invitations.decline_invitation(session, events, user, invitation_id)
