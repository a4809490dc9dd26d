"""Sign-in by one-time code. No database session is open while SMTP or bcrypt runs."""

import asyncio
import secrets
from collections.abc import Callable
from ipaddress import ip_address, ip_network
from typing import Annotated

import bcrypt
from anyio import CapacityLimiter, to_thread
from fastapi import Depends, Request
from sqlalchemy.orm import Session

from sprechzeit.auth import codes
from sprechzeit.auth.schemas import CodeRequest, CodeVerification, SessionResponse
from sprechzeit.database import Arguments, Database, Result
from sprechzeit.error_codes import ErrorCode
from sprechzeit.errors import ApiError, ServiceUnavailableError
from sprechzeit.mail import Language, Mailer, MailTemplate
from sprechzeit.settings import Settings

BCRYPT_COST = 10
MAX_CONCURRENT_HASHES = 2
CODE_MAILS = {
    Language.GERMAN: MailTemplate(
        "Ihr Anmeldecode für Sprechzeit",
        "Ihr Anmeldecode lautet:\n\n{code}\n\n"
        "Er gilt {minutes} Minuten. Geben Sie ihn an niemanden weiter.\n\n"
        "Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail löschen.\n",
    ),
    Language.ENGLISH: MailTemplate(
        "Your Sprechzeit sign-in code",
        "Your sign-in code is:\n\n{code}\n\n"
        "It is valid for {minutes} minutes. Do not share it with anyone.\n\n"
        "If you did not ask for a code, you can delete this e-mail.\n",
    ),
}


class SignInService:
    def __init__(self, settings: Settings, database: Database, mailer: Mailer) -> None:
        self.settings = settings
        self.database = database
        self.mailer = mailer
        self.hash_limiter = CapacityLimiter(MAX_CONCURRENT_HASHES)
        self.database_lock = asyncio.Lock()

    async def send_code(self, body: CodeRequest, client_address: str) -> None:
        code_id = await self.run_step(codes.reserve_code, self.settings, body.email, client_address)
        code = f"{secrets.randbelow(10**6):06}"
        is_delivered = await self.mailer.send_mail(
            body.email,
            CODE_MAILS[body.language],
            code=code,
            minutes=codes.CODE_LIFETIME // codes.MINUTE,
        )
        if not is_delivered:
            await self.run_step(codes.release_code, code_id)
            raise ServiceUnavailableError(
                ErrorCode.MAIL_DELIVERY_FAILED, "the SMTP server did not accept the mail"
            )
        code_hash = await to_thread.run_sync(
            bcrypt.hashpw, code.encode(), bcrypt.gensalt(BCRYPT_COST), limiter=self.hash_limiter
        )
        await self.run_step(codes.activate_code, body.email, codes.ActiveCode(code_id, code_hash))

    async def verify_code(self, body: CodeVerification) -> SessionResponse:
        active_code = await self.run_step(codes.count_attempt, body.email)
        is_correct = await to_thread.run_sync(
            bcrypt.checkpw, body.code.encode(), active_code.code_hash, limiter=self.hash_limiter
        )
        if not is_correct:
            raise ApiError(ErrorCode.CODE_INVALID, "code is incorrect", field="code")
        return await self.run_step(codes.redeem_code, body.email, active_code.id)

    async def run_step(
        self, step: Callable[[Session, *Arguments], Result], *arguments: *Arguments
    ) -> Result:
        # A flood of sign-ins queues here, and not ahead of other writes.
        async with self.database_lock:
            return await self.database.run_write(step, *arguments)


async def get_sign_in_service(request: Request) -> SignInService:
    service: SignInService = request.app.state.sign_in_service
    return service


async def get_client_address(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64 network, which one subscriber holds."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if address.version == 4:
        return host
    return str(address.ipv4_mapped or ip_network((address, 64), strict=False))


SignIn = Annotated[SignInService, Depends(get_sign_in_service)]
ClientAddress = Annotated[str, Depends(get_client_address)]
