import asyncio
import logging
from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement

from watchpost.gateways.push import PushFailure, PushGateway, PushPayload, PushRecipient
from watchpost.logs import log_exception
from watchpost.runtime import Runtime
from watchpost.services.alert_delivery.queue import (
    Delivery,
    lease_deliveries,
    settle_deliveries,
)
from watchpost.services.alert_delivery.text import get_notification_text
from watchpost.services.devices import clear_push_tokens, load_push_recipients

logger = logging.getLogger(__name__)

BATCH_SIZE = 200
# Longer than the relay's timeout, and short enough to recover an emergency after a crash.
LEASE_DURATION = timedelta(minutes=1)


async def deliver_push_batch(
    runtime: Runtime, gateway: PushGateway, conditions: Sequence[ColumnElement[bool]]
) -> bool:
    """Push one batch of due alerts, and return whether the batch was full."""
    async with runtime.begin_transaction() as session:
        deliveries = await lease_deliveries(session, conditions, BATCH_SIZE, LEASE_DURATION)
        if not deliveries:
            return False
        recipients_by_user = await load_push_recipients(
            session, {delivery.user_id for delivery in deliveries if delivery.user_id}
        )
    groups = _group_by_payload(deliveries, recipients_by_user)
    results = await asyncio.gather(
        *(_send_payload(gateway, list(group), payload) for payload, group in groups.items())
    )

    retries: dict[Delivery, list[UUID]] = {}
    invalid_tokens: list[str] = []
    for group, failures in zip(groups.values(), results, strict=True):
        retries |= _find_retries(group, failures)
        invalid_tokens += [
            recipient.token
            for recipient, failure in failures.items()
            if failure == PushFailure.INVALID_TOKEN
        ]
    async with runtime.begin_transaction() as session:
        await settle_deliveries(session, deliveries, retries)
        await clear_push_tokens(session, invalid_tokens)
    return len(deliveries) == BATCH_SIZE


def _group_by_payload(
    deliveries: Sequence[Delivery], recipients_by_user: Mapping[UUID, list[PushRecipient]]
) -> dict[PushPayload, dict[PushRecipient, Delivery]]:
    groups: dict[PushPayload, dict[PushRecipient, Delivery]] = defaultdict(dict)
    for delivery in deliveries:
        if not (delivery.is_deliverable and delivery.user_id):
            continue
        text = get_notification_text(delivery)
        payload = PushPayload(text.title, text.body, delivery.alert, delivery.expires_at)
        for recipient in recipients_by_user.get(delivery.user_id, []):
            if recipient.device_session_id not in delivery.delivered_device_ids:
                groups[payload][recipient] = delivery
    return groups


async def _send_payload(
    gateway: PushGateway, recipients: Sequence[PushRecipient], payload: PushPayload
) -> dict[PushRecipient, PushFailure]:
    try:
        return await gateway.send(recipients, payload.data.kind, payload)
    except Exception as error:
        # Propagating would leave the batch unsettled, and repeat the pushes that succeeded.
        log_exception(logger, "The push gateway failed", error)
        return dict.fromkeys(recipients, PushFailure.TEMPORARY)


def _find_retries(
    group: Mapping[PushRecipient, Delivery], failures: Mapping[PushRecipient, PushFailure]
) -> dict[Delivery, list[UUID]]:
    """Map each delivery with a temporary failure to the devices that it did reach."""
    retries: dict[Delivery, list[UUID]] = {
        group[recipient]: []
        for recipient, failure in failures.items()
        if failure == PushFailure.TEMPORARY
    }
    for recipient, delivery in group.items():
        if delivery in retries and recipient not in failures:
            retries[delivery].append(recipient.device_session_id)
    return retries
