import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement

from watchpost.gateways.mail import Mail, MailDeliveryError, Mailer
from watchpost.models.churches import AlertKind
from watchpost.runtime import Runtime
from watchpost.services.alert_delivery.queue import Delivery, lease_deliveries, settle_deliveries
from watchpost.services.alert_delivery.text import get_notification_text

logger = logging.getLogger(__name__)

# A batch is sent concurrently, and SMTP servers limit a client's connections.
BATCH_SIZE = 10
LEASE_DURATION = timedelta(minutes=3)


async def deliver_mail_batch(runtime: Runtime, conditions: Sequence[ColumnElement[bool]]) -> bool:
    """E-mail one batch of due alerts, and return whether the batch was full."""
    async with runtime.begin_transaction() as session:
        deliveries = await lease_deliveries(session, conditions, BATCH_SIZE, LEASE_DURATION)
    results = await asyncio.gather(
        *(_send_mail(runtime.gateways.mailer, delivery) for delivery in deliveries)
    )
    failures = {
        delivery: ()
        for delivery, is_finished in zip(deliveries, results, strict=True)
        if not is_finished
    }
    async with runtime.begin_transaction() as session:
        await settle_deliveries(session, deliveries, failures)
    return len(deliveries) == BATCH_SIZE


async def _send_mail(mailer: Mailer, delivery: Delivery) -> bool:
    """Return False if the delivery needs a retry."""
    if not (delivery.is_deliverable and delivery.email) or delivery.alert.kind == AlertKind.CHAT:
        return True
    text = get_notification_text(delivery)
    body = f"{text.body}\n\nYou can choose which alerts you get under Settings in the app.\n"
    try:
        await mailer.send(Mail(delivery.email, f"Watchpost: {text.title}", body))
    except MailDeliveryError as error:
        logger.warning("The alert mail to membership %s failed: %s", delivery.membership_id, error)
        return False
    return True
