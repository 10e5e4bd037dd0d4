from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from watchpost.settings import GatewaySettings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The message could not be encoded, or the SMTP server was unreachable or refused it."""


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None: ...


class SmtpMailer:
    """Sends plain-text mail, and only over TLS."""

    def __init__(self, settings: GatewaySettings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=(
                    settings.smtp_password.get_secret_value() if settings.smtp_password else None
                ),
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                cert_bundle=str(settings.smtp_ca_file) if settings.smtp_ca_file else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            raise MailDeliveryError(type(error).__name__) from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = mail.recipient
        # The header parser decodes `=?utf-8?q?a?=@example.org` into another mailbox's address.
        if message["To"] != mail.recipient:
            raise ValueError("mail.recipient changes when it is parsed as a header")
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.smtp_host)
        message.set_content(mail.body)
        return message
