from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from typing import Protocol
from uuid import UUID

from watchpost.models.churches import AlertKind
from watchpost.models.users import DevicePlatform
from watchpost.schemas.alerts import AlertReference


@dataclass(frozen=True)
class PushRecipient:
    """A user on one signed-in phone."""

    user_id: UUID
    device_session_id: UUID
    platform: DevicePlatform
    token: str


@dataclass(frozen=True)
class PushPayload:
    title: str
    body: str
    # The app receives it when the notification is tapped.
    data: AlertReference
    # A phone that is unreachable until then never shows the push.
    expires_at: datetime


class PushFailure(Enum):
    TEMPORARY = auto()
    INVALID_TOKEN = auto()


class PushGateway(Protocol):
    async def send(
        self, recipients: Sequence[PushRecipient], kind: AlertKind, payload: PushPayload
    ) -> dict[PushRecipient, PushFailure]:
        """Push to each recipient, and return those that were not reached."""
        ...
