from fastapi import APIRouter

from sprechzeit.auth import service
from sprechzeit.auth.dependencies import CurrentSession, CurrentUser
from sprechzeit.auth.schemas import CodeRequest, CodeVerification, SessionResponse, UserResponse
from sprechzeit.auth.sign_in import ClientAddress, SignIn
from sprechzeit.database import DatabaseSession
from sprechzeit.realtime.events import Events

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def request_code(body: CodeRequest, client_address: ClientAddress, sign_in: SignIn) -> None:
    await sign_in.send_code(body, client_address)


@router.post("/auth/verify")
async def verify_code(body: CodeVerification, sign_in: SignIn) -> SessionResponse:
    return await sign_in.verify_code(body)


@router.delete("/auth/session", status_code=204)
def sign_out(user_session: CurrentSession, session: DatabaseSession, events: Events) -> None:
    service.sign_out(session, events, user_session)


@router.get("/me")
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.delete("/me", status_code=204)
def delete_account(user: CurrentUser, session: DatabaseSession, events: Events) -> None:
    service.delete_account(session, events, user)
