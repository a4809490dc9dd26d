from sqlalchemy import delete, select, union
from sqlalchemy.orm import Session

from sprechzeit.alerts.models import Alert
from sprechzeit.auth.models import User, UserSession
from sprechzeit.auth.sessions import delete_sessions
from sprechzeit.bookings.models import Booking
from sprechzeit.practices.service import lock_practice
from sprechzeit.realtime.events import EventPublisher
from sprechzeit.requests.models import PatientRequest
from sprechzeit.staff.models import Invitation
from sprechzeit.staff.service import (
    delete_invitations,
    require_other_staff,
    revoke_sent_invitations,
)


def sign_out(session: Session, events: EventPublisher, user_session: UserSession) -> None:
    session_ids = delete_sessions(session, UserSession.id == user_session.id)
    session.commit()
    events.publish_session_end(session_ids)


def delete_account(session: Session, events: EventPublisher, user: User) -> None:
    """Foreign keys delete the rows that belong to `user`, and free the booked slots."""
    colleague_ids = []
    if user.practice_id:
        lock_practice(session, user.practice_id)
        colleague_ids = require_other_staff(session, user.practice_id, user.id)
        revoke_sent_invitations(session, user.practice_id, user.id)
    subjects = union(
        select(Booking.id, Booking.practice_id).where(Booking.user_id == user.id),
        select(PatientRequest.id, PatientRequest.practice_id).where(
            PatientRequest.user_id == user.id
        ),
    ).subquery()
    practice_ids = session.scalars(select(subjects.c.practice_id).distinct()).all()
    session.execute(delete(Alert).where(Alert.subject_id.in_(select(subjects.c.id))))
    delete_invitations(session, Invitation.email == user.email)
    session_ids = delete_sessions(session, UserSession.user_id == user.id)
    # Staff who answer a request lock its row before the user's. The opposite order deadlocks.
    session.execute(delete(PatientRequest).where(PatientRequest.user_id == user.id))
    session.execute(delete(User).where(User.id == user.id))
    session.commit()
    events.publish_session_end(session_ids)
    events.publish_account_update(colleague_ids)
    for practice_id in practice_ids:
        events.publish_slots_update(practice_id)
