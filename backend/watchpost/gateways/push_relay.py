"""Push through a relay that accepts Gorush's `POST /api/push`."""

import asyncio
import logging
from collections.abc import Sequence
from typing import Any

import httpx2
from pydantic import BaseModel, ValidationError

from watchpost.clock import get_now
from watchpost.gateways.push import PushFailure, PushPayload, PushRecipient
from watchpost.models.churches import AlertKind
from watchpost.models.users import DevicePlatform
from watchpost.settings import GatewaySettings

logger = logging.getLogger(__name__)

RELAY_TIMEOUT_SECONDS = 20
# The default of Gorush's `core.max_notification`.
MAX_NOTIFICATIONS_PER_REQUEST = 100
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
HIGH_PRIORITY_KINDS = {AlertKind.EMERGENCY, AlertKind.CHAT}
# APNs reasons and FCM messages, which the relay passes through.
INVALID_TOKEN_ERRORS = (
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
)


class RelayLogEntry(BaseModel):
    notif_id: str
    error: str


class RelayResponse(BaseModel):
    counts: int
    # Holds failed pushes only.
    logs: list[RelayLogEntry]


class RelayPushGateway:
    def __init__(self, settings: GatewaySettings) -> None:
        self._url = str(settings.push_relay_url)
        self._ios_bundle_id = settings.push_ios_bundle_id
        self._ssl_context = httpx2.create_ssl_context()

    async def send(
        self, recipients: Sequence[PushRecipient], kind: AlertKind, payload: PushPayload
    ) -> dict[PushRecipient, PushFailure]:
        # A client belongs to one event loop, and each Celery task has its own.
        async with httpx2.AsyncClient(
            verify=self._ssl_context, timeout=RELAY_TIMEOUT_SECONDS, trust_env=False
        ) as client:
            results = await asyncio.gather(
                *(
                    self._send_batch(client, batch, kind, payload)
                    for batch in _split_into_batches(recipients)
                )
            )
        return {recipient: failure for result in results for recipient, failure in result.items()}

    async def _send_batch(
        self,
        client: httpx2.AsyncClient,
        recipients: Sequence[PushRecipient],
        kind: AlertKind,
        payload: PushPayload,
    ) -> dict[PushRecipient, PushFailure]:
        notifications = [
            self._build_notification(recipient, kind, payload) for recipient in recipients
        ]
        try:
            response = await client.post(self._url, json={"notifications": notifications})
            result = RelayResponse.model_validate_json(response.raise_for_status().content)
        except (httpx2.HTTPError, ValidationError) as error:
            logger.warning("The push relay request failed: %s", type(error).__name__)
            return dict.fromkeys(recipients, PushFailure.TEMPORARY)
        if result.counts == 0:
            logger.warning("The push relay has platform %s disabled", recipients[0].platform)
            return dict.fromkeys(recipients, PushFailure.TEMPORARY)
        errors = {entry.notif_id: entry.error for entry in result.logs}
        return {
            recipient: _classify_error(errors[str(recipient.device_session_id)])
            for recipient in recipients
            if str(recipient.device_session_id) in errors
        }

    def _build_notification(
        self, recipient: PushRecipient, kind: AlertKind, payload: PushPayload
    ) -> dict[str, Any]:
        return {
            # The relay masks tokens in its response, so each token is its own notification.
            "notif_id": str(recipient.device_session_id),
            "tokens": [recipient.token],
            "platform": PLATFORM_CODES[recipient.platform],
            "title": payload.title,
            "message": payload.body,
            "priority": "high" if kind in HIGH_PRIORITY_KINDS else "normal",
            "sound": "default",
            **(
                self._build_ios_fields(kind, payload)
                if recipient.platform == DevicePlatform.IOS
                else _build_android_fields(kind, payload)
            ),
        }

    def _build_ios_fields(self, kind: AlertKind, payload: PushPayload) -> dict[str, Any]:
        return {
            "topic": self._ios_bundle_id,
            "push_type": "alert",
            "collapse_id": _get_collapse_key(kind, payload),
            "expiration": int(payload.expires_at.timestamp()),
            "interruption_level": "time-sensitive" if kind == AlertKind.EMERGENCY else "active",
            # expo-notifications reads tap data from a top-level `body` object.
            "data": {"body": payload.data.model_dump(mode="json")},
        }


def _build_android_fields(kind: AlertKind, payload: PushPayload) -> dict[str, Any]:
    ttl_seconds = max(0, int((payload.expires_at - get_now()).total_seconds()))
    return {
        "android": {
            "ttl": f"{ttl_seconds}s",
            "notification": {"channel_id": kind.value, "tag": _get_collapse_key(kind, payload)},
        },
        # expo-notifications reads tap data from a JSON string in `body`.
        "data": {
            "title": payload.title,
            "message": payload.body,
            "channelId": kind.value,
            "body": payload.data.model_dump_json(),
        },
    }


def _get_collapse_key(kind: AlertKind, payload: PushPayload) -> str:
    """A phone shows one notification per key: one per conversation, otherwise one per alert.

    A push that is repeated because the relay's response was lost therefore replaces the first.
    """
    return str(payload.data.subject_id if kind == AlertKind.CHAT else payload.data.id)


def _split_into_batches(recipients: Sequence[PushRecipient]) -> list[list[PushRecipient]]:
    """Batch by platform, because the relay reports a disabled platform only through `counts`."""
    batches = []
    for platform in DevicePlatform:
        matching = [recipient for recipient in recipients if recipient.platform == platform]
        for start in range(0, len(matching), MAX_NOTIFICATIONS_PER_REQUEST):
            batches.append(matching[start : start + MAX_NOTIFICATIONS_PER_REQUEST])
    return batches


def _classify_error(error: str) -> PushFailure:
    is_invalid_token = any(text in error for text in INVALID_TOKEN_ERRORS)
    return PushFailure.INVALID_TOKEN if is_invalid_token else PushFailure.TEMPORARY
