from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select
from sqlalchemy.orm import Session

from sprechzeit.alerts.models import AlertKind
from sprechzeit.alerts.outbox import add_alerts, delete_subject_alerts
from sprechzeit.auth.models import User
from sprechzeit.auth.schemas import UserResponse
from sprechzeit.auth.users import find_user, list_staff_ids
from sprechzeit.clock import get_now
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError, NotFoundError, NotStaffError
from sprechzeit.mail import Language, Mailer, MailTemplate
from sprechzeit.pagination import PageRequest, load_page
from sprechzeit.practices.service import lock_practice
from sprechzeit.quotas.models import QuotaAction
from sprechzeit.quotas.service import consume_quota
from sprechzeit.realtime.events import EventPublisher
from sprechzeit.settings import Settings
from sprechzeit.staff.models import Invitation
from sprechzeit.staff.schemas import InvitationPage, InvitationResponse, TeamResponse
from sprechzeit.staff.service import delete_invitations, link_staff_member

INVITATION_LIFETIME = timedelta(days=14)
MAX_OPEN_INVITATIONS = 20
INVITATION_MAILS = {
    Language.GERMAN: MailTemplate(
        "Einladung in ein Praxisteam bei Sprechzeit",
        "{practice_name} lädt Sie in das Praxisteam bei Sprechzeit ein.\n\n"
        "Öffnen Sie die App, melden Sie sich unter „Mehr“ mit dieser E-Mail-Adresse an "
        "und nehmen Sie die Einladung an. Sie gilt {days} Tage.\n",
    ),
    Language.ENGLISH: MailTemplate(
        "Invitation to a practice team on Sprechzeit",
        "{practice_name} invites you to join its team on Sprechzeit.\n\n"
        "Open the app, sign in under “More” with this e-mail address and accept the "
        "invitation. It is valid for {days} days.\n",
    ),
}


def select_open_invitations(*conditions: ColumnElement[bool]) -> Select[Invitation]:
    return (
        select(Invitation)
        .where(Invitation.expires_at > get_now(), *conditions)
        .order_by(Invitation.created_at, Invitation.id)
    )


def get_team(session: Session, practice_id: UUID) -> TeamResponse:
    members = select(User).filter_by(practice_id=practice_id).order_by(User.email)
    invitations = select_open_invitations(Invitation.practice_id == practice_id)
    return TeamResponse.model_validate(
        {
            "members": session.scalars(members).all(),
            "invitations": session.scalars(invitations).all(),
        }
    )


def list_user_invitations(session: Session, user: User, page: PageRequest) -> InvitationPage:
    statement = select_open_invitations(Invitation.email == user.email)
    return load_page(session, InvitationPage, statement, page)


def create_invitation(
    session: Session,
    events: EventPublisher,
    settings: Settings,
    practice_id: UUID,
    inviter_id: UUID,
    email: str,
) -> InvitationResponse:
    """The result does not show whether `email` has an account."""
    lock_practice(session, practice_id)
    team = get_team(session, practice_id)
    # A removal may have been committed since the caller was authenticated.
    if all(member.id != inviter_id for member in team.members):
        raise NotStaffError(practice_id)
    if any(member.email == email for member in team.members):
        raise ConflictError(ErrorCode.ALREADY_STAFF, "email is already staff", field="email")
    if any(invitation.email == email for invitation in team.invitations):
        raise ConflictError(ErrorCode.ALREADY_INVITED, "email is already invited", field="email")
    if len(team.invitations) >= MAX_OPEN_INVITATIONS:
        raise ConflictError(
            ErrorCode.INVITATION_LIMIT_REACHED,
            f"a practice has at most {MAX_OPEN_INVITATIONS} open invitations",
        )
    consume_quota(session, inviter_id, QuotaAction.INVITATION, settings.invitations_per_day)
    invitation = Invitation(
        practice_id=practice_id,
        inviter_id=inviter_id,
        email=email,
        expires_at=get_now() + INVITATION_LIFETIME,
    )
    session.add(invitation)
    session.flush()
    response = InvitationResponse.model_validate(invitation)
    if invitee := find_user(session, email):
        add_alerts(
            session,
            [invitee.id],
            AlertKind.INVITATION,
            practice_id=practice_id,
            subject_id=invitation.id,
        )
    commit_team_change(session, events, practice_id, email)
    return response


async def send_invitation_mail(
    mailer: Mailer, invitation: InvitationResponse, language: Language
) -> bool:
    return await mailer.send_mail(
        invitation.email,
        INVITATION_MAILS[language],
        practice_name=invitation.practice_name,
        days=INVITATION_LIFETIME.days,
    )


def consume_invitation(
    session: Session, invitation_id: UUID, scope: ColumnElement[bool]
) -> Invitation:
    """Delete and return the open invitation `invitation_id` within the caller's `scope`."""
    invitation = session.scalar(
        delete(Invitation)
        .where(Invitation.id == invitation_id, Invitation.expires_at > get_now(), scope)
        .returning(Invitation)
    )
    if invitation is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"no open invitation has the id {invitation_id}")
    delete_subject_alerts(session, invitation_id)
    return invitation


def accept_invitation(
    session: Session, events: EventPublisher, user: User, invitation_id: UUID
) -> UserResponse:
    invitation = consume_invitation(session, invitation_id, Invitation.email == user.email)
    link_staff_member(session, user, invitation.practice_id)
    commit_team_change(session, events, invitation.practice_id, invitation.email)
    return UserResponse.model_validate(user)


def decline_invitation(
    session: Session, events: EventPublisher, user: User, invitation_id: UUID
) -> None:
    invitation = consume_invitation(session, invitation_id, Invitation.email == user.email)
    commit_team_change(session, events, invitation.practice_id, invitation.email)


def revoke_invitation(
    session: Session, events: EventPublisher, practice_id: UUID, invitation_id: UUID
) -> None:
    invitation = consume_invitation(session, invitation_id, Invitation.practice_id == practice_id)
    commit_team_change(session, events, practice_id, invitation.email)


def commit_team_change(
    session: Session, events: EventPublisher, practice_id: UUID, invitee_email: str
) -> None:
    session.commit()
    invitee_ids = session.scalars(select(User.id).where(User.email == invitee_email))
    events.publish_account_update([*invitee_ids, *list_staff_ids(session, practice_id)])


def delete_expired_invitations(session: Session) -> None:
    delete_invitations(session, Invitation.expires_at <= get_now())
    session.commit()
