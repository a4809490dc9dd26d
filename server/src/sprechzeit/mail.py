import asyncio
import logging
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from enum import StrEnum
from typing import Annotated, NamedTuple

from fastapi import Depends, Request

from sprechzeit.settings import Settings

MAX_CONCURRENT_DELIVERIES = 10

logger = logging.getLogger(__name__)


class Language(StrEnum):
    GERMAN = "de"
    ENGLISH = "en"


class MailTemplate(NamedTuple):
    subject: str
    body: str


class Mailer:
    """Sends mail on threads of its own, so that a hanging SMTP server blocks no other route."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.executor = ThreadPoolExecutor(MAX_CONCURRENT_DELIVERIES, "smtp")

    async def send_mail(self, recipient: str, template: MailTemplate, **values: object) -> bool:
        """Return whether the SMTP server accepted the mail. `values` fill the body only."""
        message = self.build_message(recipient, template.subject, template.body.format(**values))
        delivery = self.executor.submit(self.deliver_message, message)
        try:
            await asyncio.wait_for(
                asyncio.wrap_future(delivery), self.settings.smtp_timeout_seconds
            )
        except (OSError, UnicodeError) as error:
            # The message of an SMTP error can quote the recipient.
            logger.warning(
                "Mail delivery via %s:%d failed with %s",
                self.settings.smtp_host,
                self.settings.smtp_port,
                type(error).__name__,
            )
            return False
        return True

    def build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        _name, sender_address = parseaddr(self.settings.mail_from)
        message = EmailMessage()
        message["From"] = self.settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(body, cte="quoted-printable")
        return message

    def deliver_message(self, message: EmailMessage) -> None:
        settings = self.settings
        with self.open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        timeout = self.settings.smtp_timeout_seconds
        if self.settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=context)
        return smtplib.SMTP(host, port, timeout=timeout)


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


AppMailer = Annotated[Mailer, Depends(get_mailer)]
