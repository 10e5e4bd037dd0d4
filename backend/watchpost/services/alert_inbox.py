"""A member's own alerts. Chat alerts are left out, because chat has its own unread counts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, delete, or_, select, update

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.alerts import IS_IN_INBOX, AlertRecord
from watchpost.models.churches import AlertKind
from watchpost.realtime.emit import emit_own_data_changed
from watchpost.schemas.alerts import AlertRead, UnreadAlertCountRead
from watchpost.schemas.base import Page, Topic
from watchpost.services.actor import Actor
from watchpost.services.pagination import TIME_KEY_ADAPTER, Ordering, PageRequest, fetch_page
from watchpost.services.statements import ACTOR_ID, bind_actor

ALERT_RETENTION = timedelta(days=90)
CHAT_ALERT_RETENTION = timedelta(days=1)

NEWEST_FIRST = Ordering(
    [col(AlertRecord.created_at), col(AlertRecord.id)], TIME_KEY_ADAPTER, is_descending=True
)
_UNREAD_COUNT_STATEMENT = select(func.count()).where(
    AlertRecord.membership_id == ACTOR_ID, col(AlertRecord.read_at).is_(None), IS_IN_INBOX
)


async def list_alerts(session: Session, actor: Actor, page: PageRequest) -> Page[AlertRead]:
    statement = select(AlertRecord).where(AlertRecord.membership_id == actor.id, IS_IN_INBOX)
    records, next_cursor = await fetch_page(session, statement, NEWEST_FIRST, page)
    return Page(items=[_build_alert(actor, record) for record in records], next_cursor=next_cursor)


async def count_unread_alerts(session: Session, actor: Actor) -> UnreadAlertCountRead:
    counts = await session.exec(_UNREAD_COUNT_STATEMENT, params=bind_actor(actor))
    return UnreadAlertCountRead(unread_count=counts.one())


async def mark_alert_read(session: Session, actor: Actor, alert_id: UUID) -> UnreadAlertCountRead:
    if await session.get(AlertRecord, {"id": alert_id, "membership_id": actor.id}) is None:
        raise NotFoundError(f"AlertRecord {alert_id} does not exist.")
    await mark_alerts_read(session, actor, col(AlertRecord.id) == alert_id)
    return await count_unread_alerts(session, actor)


async def mark_all_alerts_read(session: Session, actor: Actor) -> UnreadAlertCountRead:
    await mark_alerts_read(session, actor)
    return await count_unread_alerts(session, actor)


async def mark_alerts_read(
    session: Session, actor: Actor, *conditions: ColumnElement[bool]
) -> None:
    """Mark the actor's inbox alerts that match `conditions` read, on all of their phones."""
    result = await session.exec(
        update(AlertRecord)
        .where(
            col(AlertRecord.membership_id) == actor.id,
            col(AlertRecord.read_at).is_(None),
            IS_IN_INBOX,
            *conditions,
        )
        .values(read_at=get_now())
        .execution_options(synchronize_session=False)
    )
    if result.rowcount:
        await emit_own_data_changed(session, actor.id, Topic.ALERTS)


async def delete_old_alerts(session: Session) -> None:
    created_at = col(AlertRecord.created_at)
    is_chat = col(AlertRecord.kind) == AlertKind.CHAT
    await session.exec(
        delete(AlertRecord).where(
            or_(
                created_at < get_now() - ALERT_RETENTION,
                is_chat & (created_at < get_now() - CHAT_ALERT_RETENTION),
            )
        )
    )


def _build_alert(actor: Actor, record: AlertRecord) -> AlertRead:
    return AlertRead(
        id=record.id,
        kind=record.kind,
        subject=record.subject,
        subject_id=record.subject_id,
        is_drill=record.is_drill,
        title=record.title,
        body=record.body,
        created_at=actor.church.to_local(record.created_at),
        is_read=record.read_at is not None,
    )
