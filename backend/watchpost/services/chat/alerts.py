"""The `chat` push.

A member is looking if their read marker passes a message within `READ_GRACE_PERIOD`. An open
socket is no such evidence, because on a weak signal it outlives the phone's connection.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, func
from sqlmodel import col, select, update

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.job_queue import enqueue_delayed_job
from watchpost.models.alerts import AlertSubject
from watchpost.models.chat import Channel, ChannelState, Message
from watchpost.models.churches import AlertKind, Church
from watchpost.models.members import Membership
from watchpost.schemas.alerts import AlertContent
from watchpost.services.alerts import create_alerts
from watchpost.services.chat.access import IS_CHANNEL_MEMBER
from watchpost.services.chat.unread import IS_MEMBERS_STATE, IS_MUTED, build_unread_condition
from watchpost.services.records import acquire_lock

READ_GRACE_PERIOD = timedelta(seconds=3)
# A channel pushes at most once in this interval. Later messages share the next push.
MIN_ALERT_INTERVAL = timedelta(seconds=30)


def schedule_channel_alert(session: Session, channel: Channel) -> None:
    """Make an alert due for a new message, unless one already is. `channel` must be locked."""
    if channel.alert_due_at:
        return
    channel.alert_due_at = get_now() + READ_GRACE_PERIOD
    if channel.alerted_at:
        channel.alert_due_at = max(channel.alert_due_at, channel.alerted_at + MIN_ALERT_INTERVAL)
    enqueue_delayed_job(session, create_chat_alerts, channel.alert_due_at)


async def create_chat_alerts(session: Session) -> None:
    """Alert the members of each due channel, in one transaction for each channel."""
    channel_ids = await session.exec(
        select(Channel.id).where(col(Channel.alert_due_at) <= get_now())
    )
    for channel_id in channel_ids.all():
        async with session.runtime.begin_transaction() as channel_session:
            await _create_channel_alerts(channel_session, channel_id)


async def _create_channel_alerts(session: Session, channel_id: UUID) -> None:
    # An advisory lock excludes other workers. The row lock, which delays sends, is taken last.
    await acquire_lock(session, f"chat-alerts:{channel_id}")
    now = get_now()
    channel = await session.get_one(Channel, channel_id)
    if channel.alert_due_at is None or channel.alert_due_at > now:
        return
    sequences = await session.exec(
        select(func.coalesce(func.max(Message.sequence), channel.alerted_sequence)).where(
            Message.channel_id == channel.id,
            Message.sequence > channel.alerted_sequence,
            Message.created_at <= now - READ_GRACE_PERIOD,
        )
    )
    last_sequence = sequences.one()
    alerted_ids = await _alert_unread_members(session, channel, last_sequence)

    # If nobody was alerted, the next message need not wait for `MIN_ALERT_INTERVAL`.
    next_due_at = now + (MIN_ALERT_INTERVAL if alerted_ids else READ_GRACE_PERIOD)
    due_times = await session.exec(
        update(Channel)
        .where(col(Channel.id) == channel.id)
        .values(
            alerted_sequence=last_sequence,
            alerted_at=now if alerted_ids else channel.alerted_at,
            alert_due_at=case((col(Channel.last_sequence) > last_sequence, next_due_at)),
        )
        .returning(col(Channel.alert_due_at))
    )
    if due_times.scalar_one():
        enqueue_delayed_job(session, create_chat_alerts, next_due_at)


async def _alert_unread_members(
    session: Session, channel: Channel, last_sequence: int
) -> list[UUID]:
    recipient_ids = await session.exec(
        select(Membership.id)
        .join(Channel, IS_CHANNEL_MEMBER)
        .outerjoin(ChannelState, IS_MEMBERS_STATE)
        .where(
            Channel.id == channel.id,
            ~IS_MUTED,
            build_unread_condition(channel.alerted_sequence + 1, last_sequence),
        )
    )
    content = AlertContent(
        kind=AlertKind.CHAT,
        title="New message",
        body="Open Chat to read it.",
        subject=AlertSubject.CHANNEL,
        subject_id=channel.id,
    )
    church = await session.get_one(Church, channel.church_id)
    return await create_alerts(session, church, recipient_ids.all(), content)
