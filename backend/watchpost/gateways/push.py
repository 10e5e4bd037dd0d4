from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from watchpost.models.churches import AlertKind


class PushGateway(Protocol):
    async def send(
        self, user_ids: Sequence[UUID], kind: AlertKind, payload: dict[str, str]
    ) -> None: ...
