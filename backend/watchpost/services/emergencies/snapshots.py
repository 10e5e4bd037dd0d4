"""An emergency as the app shows it, before the permissions of a viewer are set."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import func, or_
from sqlmodel import col, select
from sqlmodel.sql.expression import Select

from watchpost.database import Session
from watchpost.models.accolades import Accolade, MemberAccolade
from watchpost.models.churches import Campus, Church
from watchpost.models.emergencies import (
    Emergency,
    EmergencyRecipient,
    EmergencyResponse,
    EmergencyTimelineEntry,
)
from watchpost.models.members import Membership
from watchpost.schemas.emergencies import (
    EmergencyRead,
    EmergencyRecipientRead,
    EmergencyTimelineEntryRead,
)
from watchpost.schemas.members import PersonRead
from watchpost.services.emergencies.wording import build_incident_draft
from watchpost.services.people import build_person, build_photo_url

RESPONSE_ORDER = [EmergencyResponse.RESPONDING, EmergencyResponse.ACKNOWLEDGED, None]


async def load_snapshots(
    session: Session, church: Church, emergencies: Sequence[Emergency]
) -> list[EmergencyRead]:
    if not emergencies:
        return []
    emergency_ids = [emergency.id for emergency in emergencies]
    rosters = await load_rosters(session, church, emergency_ids)
    timelines = await _load_timelines(session, church, emergency_ids)
    rows = await session.exec(
        select(Emergency.id, Campus, Membership)
        .join(Campus, col(Campus.id) == Emergency.campus_id)
        .join(Membership, col(Membership.id) == Emergency.created_by_id)
        .where(col(Emergency.id).in_(emergency_ids))
    )
    origins = {emergency_id: (campus, sender) for emergency_id, campus, sender in rows}
    return [
        build_snapshot(
            church,
            emergency,
            *origins[emergency.id],
            roster=rosters[emergency.id],
            timeline=timelines[emergency.id],
        )
        for emergency in emergencies
    ]


def build_snapshot(
    church: Church,
    emergency: Emergency,
    campus: Campus,
    sender: Membership,
    *,
    roster: Sequence[EmergencyRecipientRead],
    timeline: list[EmergencyTimelineEntryRead],
) -> EmergencyRead:
    incident_draft = (
        build_incident_draft(church, emergency, timeline) if emergency.ended_at else None
    )
    return EmergencyRead(
        id=emergency.id,
        revision=emergency.revision,
        type=emergency.type,
        status=emergency.status,
        is_drill=emergency.is_drill,
        location=emergency.location,
        campus_id=campus.id,
        campus_name=campus.name,
        campus_address=campus.address,
        emergency_number=church.emergency_number,
        raised_by=build_person(sender),
        raised_at=church.to_local(emergency.created_at),
        escalated_at=church.to_optional_local(emergency.escalated_at),
        ended_at=church.to_optional_local(emergency.ended_at),
        seen_count=sum(recipient.seen_at is not None for recipient in roster),
        recipients=sorted(roster, key=_rank_recipient),
        timeline=timeline,
        incident_draft=incident_draft,
        can_respond=False,
        can_end=False,
    )


def build_timeline_entry_read(
    church: Church, entry: EmergencyTimelineEntry, author: Membership | None
) -> EmergencyTimelineEntryRead:
    return EmergencyTimelineEntryRead(
        id=entry.id,
        kind=entry.kind,
        author=build_person(author) if author else None,
        body=entry.body,
        created_at=church.to_local(entry.created_at),
    )


async def load_rosters(
    session: Session, church: Church, emergency_ids: Sequence[UUID]
) -> defaultdict[UUID, list[EmergencyRecipientRead]]:
    """Select columns in one query, because building ORM entities would delay a call for help."""
    expires_on = col(MemberAccolade.expires_on)
    valid_accolade_names = (
        select(Accolade.name)
        .join(MemberAccolade)
        .where(
            MemberAccolade.membership_id == Membership.id,
            or_(expires_on.is_(None), expires_on >= church.get_today()),
        )
        .order_by(Accolade.name)
    )
    # `select` is typed for four columns at most.
    rows = await session.exec(
        Select[*tuple[Any, ...]](
            col(EmergencyRecipient.emergency_id),
            col(EmergencyRecipient.membership_id),
            col(EmergencyRecipient.role_name),
            col(EmergencyRecipient.seen_at),
            col(EmergencyRecipient.response),
            col(Membership.name),
            col(Membership.photo_id),
            func.array(valid_accolade_names.scalar_subquery()),
        )
        .join_from(EmergencyRecipient, Membership)
        .where(col(EmergencyRecipient.emergency_id).in_(emergency_ids))
    )
    rosters = defaultdict(list)
    for row in rows:
        emergency_id, membership_id, role_name, seen_at, response, name, photo_id, accolades = row
        rosters[emergency_id].append(
            EmergencyRecipientRead(
                person=PersonRead(id=membership_id, name=name, photo_url=build_photo_url(photo_id)),
                role_name=role_name,
                accolade_names=accolades,
                seen_at=church.to_optional_local(seen_at),
                response=response,
            )
        )
    return rosters


def _rank_recipient(recipient: EmergencyRecipientRead) -> tuple[int, bool, str]:
    return RESPONSE_ORDER.index(recipient.response), not recipient.seen_at, recipient.person.name


async def _load_timelines(
    session: Session, church: Church, emergency_ids: Sequence[UUID]
) -> defaultdict[UUID, list[EmergencyTimelineEntryRead]]:
    rows = await session.exec(
        select(EmergencyTimelineEntry, Membership)
        .outerjoin(Membership, col(Membership.id) == EmergencyTimelineEntry.created_by_id)
        .where(col(EmergencyTimelineEntry.emergency_id).in_(emergency_ids))
        .order_by(col(EmergencyTimelineEntry.created_at), col(EmergencyTimelineEntry.id))
    )
    timelines = defaultdict(list)
    for entry, author in rows:
        timelines[entry.emergency_id].append(build_timeline_entry_read(church, entry, author))
    return timelines
