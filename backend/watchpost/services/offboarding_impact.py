"""Previews of deactivating a member and of leaving. They change nothing."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import select

from watchpost.database import Session
from watchpost.models.incidents import Incident, IncidentState
from watchpost.models.members import LEADER_ROLES, Membership
from watchpost.models.schedule import RotationMember
from watchpost.schemas.offboarding import (
    DeactivationImpactRead,
    DepartureImpactRead,
    OffboardingImpactRead,
    ReleasedShiftRead,
)
from watchpost.services.actor import Actor
from watchpost.services.members import is_last_admin
from watchpost.services.people import list_active_member_ids
from watchpost.services.records import get_record
from watchpost.services.schedule.release import list_future_shifts
from watchpost.services.tasks import count_open_tasks

MAX_LISTED_SHIFT_COUNT = 10


async def read_deactivation_impact(
    session: Session, actor: Actor, member_id: UUID
) -> DeactivationImpactRead:
    membership = await get_record(session, actor, Membership, member_id)
    impact = await _read_impact(session, actor, membership)
    return DeactivationImpactRead(**dict(impact), has_audit_trail=membership.role in LEADER_ROLES)


async def read_departure_impact(session: Session, actor: Actor) -> DepartureImpactRead:
    impact = await _read_impact(session, actor, actor.membership)
    is_only_member = await list_active_member_ids(session, actor.church.id) == [actor.id]
    if is_only_member:
        impact.requires_handover = False
    draft_counts = await session.exec(
        select(func.count()).where(
            Incident.created_by_id == actor.id, Incident.state == IncidentState.DRAFT
        )
    )
    return DepartureImpactRead(
        **dict(impact), draft_count=draft_counts.one(), is_only_member=is_only_member
    )


async def _read_impact(
    session: Session, actor: Actor, membership: Membership
) -> OffboardingImpactRead:
    shifts = await list_future_shifts(session, membership)
    rotation_counts = await session.exec(
        select(func.count()).where(RotationMember.membership_id == membership.id)
    )
    return OffboardingImpactRead(
        future_shifts=[
            ReleasedShiftRead(
                id=shift.id,
                role_name=shift.role_name,
                event_id=event.id,
                event_title=event.title,
                starts_at=actor.church.to_local(event.starts_at),
            )
            for shift, event in shifts[:MAX_LISTED_SHIFT_COUNT]
        ],
        future_shift_count=len(shifts),
        rotation_count=rotation_counts.one(),
        open_task_count=await count_open_tasks(session, membership),
        requires_handover=await is_last_admin(session, membership),
    )
