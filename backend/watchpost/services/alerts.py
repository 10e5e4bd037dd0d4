"""Creating alerts, in the transaction of the change that causes them."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.alerts import AlertRecord
from watchpost.models.churches import Church
from watchpost.models.members import Membership, MembershipStatus
from watchpost.realtime.emit import emit_to_members
from watchpost.schemas.alerts import AlertContent, AlertCreated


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
    rows = await session.exec(
        select(Membership.id, Membership.muted_alert_kinds).where(
            col(Membership.id).in_(contents),
            Membership.church_id == church.id,
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    recipient_ids = [
        membership_id
        for membership_id, muted_kinds in rows
        if contents[membership_id].kind in set(church.alert_kinds) - set(muted_kinds)
    ]
    recipients_by_content = defaultdict(list)
    for membership_id in recipient_ids:
        session.add(AlertRecord(membership_id=membership_id, **dict(contents[membership_id])))
        recipients_by_content[contents[membership_id].model_dump_json()].append(membership_id)
    for content_json, membership_ids in recipients_by_content.items():
        event = AlertCreated.model_validate_json(content_json)
        await emit_to_members(session, event, col(Membership.id).in_(membership_ids))
    return recipient_ids
