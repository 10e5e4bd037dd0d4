import logging
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from watchpost.gateways import Gateways
from watchpost.gateways.mail import Mail, MailDeliveryError
from watchpost.gateways.push import PushFailure, PushPayload, PushRecipient
from watchpost.gateways.storage import DirectoryStorage
from watchpost.models.churches import AlertKind
from watchpost.settings import Settings

logger = logging.getLogger(__name__)


class FakeMailer:
    """Logs each mail and keeps it in memory."""

    def __init__(self) -> None:
        self.sent: list[Mail] = []
        self.failing_recipients: set[str] = set()

    async def send(self, mail: Mail) -> None:
        if mail.recipient in self.failing_recipients:
            raise MailDeliveryError("The recipient is in failing_recipients")
        self.sent.append(mail)
        logger.info("Mail to %s: %s\n%s", mail.recipient, mail.subject, mail.body)

    def list_mail_to(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.sent if mail.recipient == recipient]


@dataclass(frozen=True)
class RecordedPush:
    user_id: UUID
    token: str
    kind: AlertKind
    payload: PushPayload


class FakePushGateway:
    """Logs each push and keeps it in memory."""

    def __init__(self) -> None:
        self.sent: list[RecordedPush] = []
        self.failures_by_token: dict[str, PushFailure] = {}

    async def send(
        self, recipients: Sequence[PushRecipient], kind: AlertKind, payload: PushPayload
    ) -> dict[PushRecipient, PushFailure]:
        failures = {}
        for recipient in recipients:
            if recipient.token in self.failures_by_token:
                failures[recipient] = self.failures_by_token[recipient.token]
            else:
                self.sent.append(RecordedPush(recipient.user_id, recipient.token, kind, payload))
                logger.info("Push to user %s: %s", recipient.user_id, payload.title)
        return failures


def create_fake_gateways(settings: Settings) -> Gateways:
    return Gateways(
        mailer=FakeMailer(),
        storage=DirectoryStorage(settings.media_directory),
        push=FakePushGateway(),
    )
