"""Who may call a route. Every check reads the database, so a revocation holds at once."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sprechzeit.auth.models import User, UserSession
from sprechzeit.auth.sessions import authenticate_token
from sprechzeit.database import AppDatabase, DatabaseSession
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import NotStaffError, UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_session(credentials: BearerCredentials, session: DatabaseSession) -> UserSession:
    user_session = authenticate_token(session, credentials.credentials) if credentials else None
    if user_session is None:
        raise UnauthorizedError(
            ErrorCode.UNAUTHORIZED,
            "the bearer token is missing, unknown or expired",
            headers={"WWW-Authenticate": "Bearer"},
        )
    return user_session


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user(user_session: CurrentSession) -> User:
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_staff(practice_id: UUID, user: CurrentUser) -> UUID:
    if user.practice_id != practice_id:
        raise NotStaffError(practice_id)
    return practice_id


# The path parameter `practice_id`, once the caller is known to be staff of that practice.
StaffPracticeId = Annotated[UUID, Depends(require_staff)]


async def get_staff_without_session(
    practice_id: UUID, credentials: BearerCredentials, database: AppDatabase
) -> User:
    user_session = await database.run_read(
        lambda session: get_current_session(credentials, session)
    )
    await require_staff(practice_id, user_session.user)
    return user_session.user


# For a route that waits for SMTP. `StaffPracticeId` holds a database semaphore until it returns.
SessionlessStaff = Annotated[User, Depends(get_staff_without_session)]
