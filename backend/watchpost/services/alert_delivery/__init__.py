"""Delivering alerts by push or, on a server without a push relay, by e-mail.

A batch is leased in one transaction, sent outside any, and settled in another. A slow relay
therefore holds no database connection, and concurrent senders never take the same alert.
"""

from sqlalchemy import ColumnElement

from watchpost.database import Session
from watchpost.runtime import Runtime
from watchpost.services.alert_delivery.mail import deliver_mail_batch
from watchpost.services.alert_delivery.push import deliver_push_batch


async def deliver_pending_alerts(session: Session) -> None:
    await deliver_due_alerts(session.runtime)


async def deliver_due_alerts(runtime: Runtime, *conditions: ColumnElement[bool]) -> None:
    """Make one attempt at each due `AlertRecord` that matches `conditions`."""
    gateway = runtime.gateways.push
    is_batch_full = True
    while is_batch_full:
        is_batch_full = await (
            deliver_push_batch(runtime, gateway, conditions)
            if gateway
            else deliver_mail_batch(runtime, conditions)
        )
