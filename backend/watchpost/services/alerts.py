"""Creating alerts, in the transaction of the change that causes them."""

import json
from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from datetime import datetime
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import any_, text
from sqlmodel import col, delete, select, update

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.job_queue import enqueue_job, start_after_commit
from watchpost.models.alerts import IS_IN_INBOX, AlertRecord
from watchpost.models.churches import AlertKind, Church
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.users import DeviceSession
from watchpost.realtime.emit import emit_to_devices
from watchpost.schemas.alerts import AlertContent, AlertCreated
from watchpost.services.alert_delivery import deliver_due_alerts, deliver_pending_alerts
from watchpost.services.statements import CHURCH_ID, IDS

# Each distinct content is sent once and expanded to its recipients by the database.
_INSERT_ALERTS = text("""
    INSERT INTO alert_record (
        id, created_at, delivery_due_at, delivered_device_ids,
        membership_id, kind, title, body, subject, subject_id, is_drill
    )
    SELECT
        :alert_id, :created_at, :created_at, '{}',
        unnest(membership_ids), kind, title, body, subject, subject_id, is_drill
    FROM json_to_recordset(CAST(:contents AS json)) AS content (
        membership_ids uuid[], kind alertkind, title text, body text,
        subject alertsubject, subject_id uuid, is_drill boolean
    )
""")
_RECIPIENTS_STATEMENT = (
    select(Membership.id, Membership.muted_alert_kinds, DeviceSession.id)
    .outerjoin(DeviceSession, col(DeviceSession.user_id) == Membership.user_id)
    .where(
        Membership.id == any_(IDS),
        Membership.church_id == CHURCH_ID,
        Membership.status == MembershipStatus.ACTIVE,
    )
)


async def create_alerts(
    session: Session, church: Church, recipient_ids: Iterable[UUID], content: AlertContent
) -> list[UUID]:
    """Give the same alert to each membership in `recipient_ids` that receives its kind.

    Returns the memberships that were alerted.
    """
    return await create_personal_alerts(session, church, dict.fromkeys(recipient_ids, content))


async def create_personal_alerts(
    session: Session, church: Church, contents: Mapping[UUID, AlertContent]
) -> list[UUID]:
    """Like `create_alerts`, with a separate content for each membership id."""
    device_ids_by_recipient = await _load_recipients(session, church, contents)
    if not device_ids_by_recipient:
        return []
    recipients_by_content = defaultdict(list)
    for membership_id in device_ids_by_recipient:
        recipients_by_content[contents[membership_id]].append(membership_id)

    alert_id, created_at = uuid4(), get_now()
    await _insert_alerts(session, alert_id, created_at, recipients_by_content)
    for content, recipient_ids in recipients_by_content.items():
        event = AlertCreated(
            id=alert_id, created_at=church.to_local(created_at), is_read=False, **dict(content)
        )
        device_ids = [
            device_id
            for membership_id in recipient_ids
            for device_id in device_ids_by_recipient[membership_id]
        ]
        emit_to_devices(session, device_ids, event)

    if any(content.kind == AlertKind.EMERGENCY for content in recipients_by_content):
        # Sent from this process, so it waits for neither Redis nor a busy worker.
        is_this_alert = col(AlertRecord.id) == alert_id
        start_after_commit(session, partial(deliver_due_alerts, session.runtime, is_this_alert))
    else:
        enqueue_job(session, deliver_pending_alerts)
    return list(device_ids_by_recipient)


async def rewrite_alerts(session: Session, content: AlertContent) -> None:
    """Replace the text of the inbox alerts about `content.subject_id`, without alerting again."""
    await session.exec(
        update(AlertRecord)
        .where(IS_IN_INBOX, col(AlertRecord.subject_id) == content.subject_id)
        .values(title=content.title, body=content.body)
    )


async def delete_alerts(
    session: Session, subject_id: UUID, *, except_recipient_ids: Collection[UUID] = ()
) -> None:
    """Withdraw the inbox alerts about `subject_id`, with their pending pushes."""
    await session.exec(
        delete(AlertRecord).where(
            IS_IN_INBOX,
            col(AlertRecord.subject_id) == subject_id,
            col(AlertRecord.membership_id).not_in(except_recipient_ids),
        )
    )


async def _load_recipients(
    session: Session, church: Church, contents: Mapping[UUID, AlertContent]
) -> dict[UUID, list[UUID]]:
    """Map each membership that receives its content's kind to its `DeviceSession` ids."""
    enabled_ids = [
        membership_id
        for membership_id, content in contents.items()
        if content.kind in church.alert_kinds
    ]
    if not enabled_ids:
        return {}
    parameters = {"church_id": church.id, "ids": enabled_ids}
    rows = await session.exec(_RECIPIENTS_STATEMENT, params=parameters)
    device_ids_by_recipient: dict[UUID, list[UUID]] = {}
    for membership_id, muted_kinds, device_id in rows:
        if contents[membership_id].kind not in muted_kinds:
            device_ids = device_ids_by_recipient.setdefault(membership_id, [])
            if device_id:
                device_ids.append(device_id)
    return device_ids_by_recipient


async def _insert_alerts(
    session: Session,
    alert_id: UUID,
    created_at: datetime,
    recipients_by_content: Mapping[AlertContent, list[UUID]],
) -> None:
    contents = [
        {
            **dict(content),
            "kind": content.kind.name,
            "subject": content.subject.name,
            "membership_ids": recipient_ids,
        }
        for content, recipient_ids in recipients_by_content.items()
    ]
    connection = await session.connection()
    await connection.execute(
        _INSERT_ALERTS,
        {
            "alert_id": alert_id,
            "created_at": created_at,
            "contents": json.dumps(contents, default=str),
        },
    )
