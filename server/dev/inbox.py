"""A local SMTP server that keeps the mail it receives, so that sign-in needs no real mailbox."""

import re
from collections import deque
from email import message_from_bytes, policy
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter

from dev.processes import HOST, find_free_port
from sprechzeit.schemas import Schema
from sprechzeit.settings import Settings

INBOX_PATH = "/dev/inbox"
MAX_MAIL_COUNT = 1000


class ReceivedMail(Schema):
    to: str
    subject: str
    body: str
    code: str | None


class Inbox:
    def __init__(self) -> None:
        self.mails: deque[ReceivedMail] = deque(maxlen=MAX_MAIL_COUNT)
        self.port = find_free_port()
        self.controller = Controller(self, HOST, self.port, server_hostname="localhost")

    def __enter__(self) -> Self:
        self.controller.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.controller.stop()

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_content()
        code = re.search(r"^[0-9]{6}\b", body, re.MULTILINE)
        for recipient in envelope.rcpt_tos:
            mail = ReceivedMail(
                to=recipient, subject=message["Subject"], body=body, code=code[0] if code else None
            )
            self.mails.appendleft(mail)
            print(f"Mail to {mail.to}: {mail.code or mail.subject}", flush=True)
        return "250 OK"

    def redirect_mail(self, settings: Settings) -> None:
        settings.smtp_host, settings.smtp_port, settings.smtp_security = HOST, self.port, "none"
        settings.smtp_username = None

    def list_mails(self, recipient: str | None = None) -> list[ReceivedMail]:
        """Return the mails to `recipient`, or all mails, newest first."""
        return [mail for mail in list(self.mails) if not recipient or mail.to == recipient.lower()]


def create_inbox_router(inbox: Inbox) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get(INBOX_PATH)
    async def list_mails(to: str | None = None) -> dict[str, list[ReceivedMail]]:
        return {"items": inbox.list_mails(to)}

    return router
