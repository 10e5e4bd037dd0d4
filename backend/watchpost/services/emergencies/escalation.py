"""Alerting the whole campus and all leaders when an emergency has no responder."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import exists
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.logs import log_exception
from watchpost.models.churches import Church
from watchpost.models.emergencies import (
    Emergency,
    EmergencyRecipient,
    EmergencyResponse,
    TimelineEntryKind,
)
from watchpost.runtime import Runtime
from watchpost.services.alerts import create_alerts
from watchpost.services.emergencies.audience import add_recipients, load_audience
from watchpost.services.emergencies.reading import publish_change
from watchpost.services.emergencies.timeline import build_timeline_entry
from watchpost.services.emergencies.wording import build_alert

logger = logging.getLogger(__name__)

ESCALATION_DELAY = timedelta(seconds=60)
POLL_INTERVAL_SECONDS = 2


async def poll_for_escalations(runtime: Runtime) -> None:
    """Run until cancelled, in each API process, so that no job queue can delay an escalation."""
    while True:
        try:
            async with runtime.begin_transaction() as session:
                await escalate_emergencies(session)
        except Exception as error:
            log_exception(logger, "Escalation failed", error)
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def escalate_emergencies(session: Session) -> None:
    has_responder = exists().where(
        col(EmergencyRecipient.emergency_id) == Emergency.id,
        col(EmergencyRecipient.response) == EmergencyResponse.RESPONDING,
    )
    # The lock is awaited, not skipped: recipients who mark an emergency seen hold it briefly.
    rows = await session.exec(
        select(Emergency, Church)
        .join(Church)
        .where(
            col(Emergency.ended_at).is_(None),
            col(Emergency.escalated_at).is_(None),
            Emergency.created_at <= get_now() - ESCALATION_DELAY,
            ~has_responder,
        )
        .order_by(col(Emergency.id))
        .with_for_update(key_share=True, of=Emergency)
    )
    for emergency, church in rows.all():
        await _escalate_emergency(session, church, emergency)


async def _escalate_emergency(session: Session, church: Church, emergency: Emergency) -> None:
    emergency.escalated_at = get_now()
    session.add(build_timeline_entry(emergency, TimelineEntryKind.ESCALATED, None))
    audience = await load_audience(session, emergency)
    await add_recipients(session, emergency, audience, audience.escalation_ids)
    snapshot = await publish_change(session, church, emergency)
    await create_alerts(session, church, audience.escalation_ids, build_alert(snapshot))
