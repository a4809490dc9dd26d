from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select, update
from sqlalchemy.orm import Session

from sprechzeit.alerts.models import STAFF_ALERT_KINDS, Alert
from sprechzeit.auth.models import User
from sprechzeit.auth.users import list_staff_ids
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ConflictError, NotFoundError
from sprechzeit.practices.service import lock_practice
from sprechzeit.realtime.events import EventPublisher
from sprechzeit.staff.models import Invitation


def delete_invitations(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching invitations and their alerts in the caller's transaction."""
    invitation_ids = select(Invitation.id).where(*conditions)
    session.execute(delete(Alert).where(Alert.subject_id.in_(invitation_ids)))
    session.execute(delete(Invitation).where(*conditions))


def link_staff_member(session: Session, user: User, practice_id: UUID) -> None:
    linked_id = session.scalar(
        update(User)
        .where(User.id == user.id, or_(User.practice_id.is_(None), User.practice_id == practice_id))
        .values(practice_id=practice_id)
        .returning(User.id)
    )
    if linked_id is None:
        raise ConflictError(ErrorCode.ALREADY_STAFF, "the user is staff of another practice")
    # An invitation that stayed open would let the user rejoin after a removal.
    delete_invitations(
        session, Invitation.practice_id == practice_id, Invitation.email == user.email
    )
    session.refresh(user)


def require_other_staff(session: Session, practice_id: UUID, user_id: UUID) -> list[UUID]:
    """Return the staff who remain without `user_id`. The caller holds the practice's lock."""
    staff_ids = [
        staff_id for staff_id in list_staff_ids(session, practice_id) if staff_id != user_id
    ]
    if not staff_ids:
        raise ConflictError(
            ErrorCode.LAST_STAFF_MEMBER,
            f"the last staff member of the practice {practice_id} cannot be removed",
        )
    return staff_ids


def revoke_sent_invitations(session: Session, practice_id: UUID, user_id: UUID) -> None:
    """A member who leaves could otherwise rejoin under another address."""
    may_be_sender = or_(Invitation.inviter_id == user_id, Invitation.inviter_id.is_(None))
    delete_invitations(session, Invitation.practice_id == practice_id, may_be_sender)


def remove_staff_member(
    session: Session, events: EventPublisher, practice_id: UUID, user_id: UUID
) -> None:
    lock_practice(session, practice_id)
    remaining_ids = require_other_staff(session, practice_id, user_id)
    removed_id = session.scalar(
        update(User)
        .filter_by(id=user_id, practice_id=practice_id)
        .values(practice_id=None)
        .returning(User.id)
    )
    if removed_id is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"the practice has no staff with the id {user_id}")
    revoke_sent_invitations(session, practice_id, user_id)
    session.execute(
        delete(Alert).where(Alert.user_id == user_id, Alert.kind.in_(STAFF_ALERT_KINDS))
    )
    session.commit()
    events.publish_account_update([user_id, *remaining_ids])
