"""Who is alerted to an emergency."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, all_, exists, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.churches import AlertKind
from watchpost.models.emergencies import Emergency, EmergencyRecipient
from watchpost.models.members import LEADER_ROLES, Membership, MembershipCampus, MembershipStatus
from watchpost.models.schedule import Event, Shift
from watchpost.services.duty import load_current_duties


@dataclass(frozen=True)
class Audience:
    """The id sets hold active members who receive emergency alerts, other than the sender."""

    on_duty_ids: set[UUID]
    campus_member_ids: set[UUID]
    leader_ids: set[UUID]
    # The shift of everyone who is on duty at the campus, by membership id.
    shifts: dict[UUID, Shift]

    @property
    def initial_ids(self) -> set[UUID]:
        if self.on_duty_ids:
            return self.on_duty_ids | (self.leader_ids & self.campus_member_ids)
        return self.campus_member_ids or self.leader_ids

    @property
    def escalation_ids(self) -> set[UUID]:
        return self.on_duty_ids | self.campus_member_ids | self.leader_ids


async def load_audience(session: Session, emergency: Emergency) -> Audience:
    duties = await load_current_duties(
        session, emergency.church_id, col(Event.campus_id) == emergency.campus_id
    )
    shifts = {duty.membership.id: duty.shift for duty in duties if duty.checked_in_at}
    is_campus_member = exists().where(
        col(MembershipCampus.membership_id) == Membership.id,
        col(MembershipCampus.campus_id) == emergency.campus_id,
    )
    rows = await session.exec(
        select(Membership.id, Membership.role, is_campus_member).where(
            Membership.church_id == emergency.church_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.id != emergency.created_by_id,
            literal(AlertKind.EMERGENCY.value) != all_(col(Membership.muted_alert_kinds)),
        )
    )
    audience = Audience(on_duty_ids=set(), campus_member_ids=set(), leader_ids=set(), shifts=shifts)
    for membership_id, role, is_at_campus in rows:
        if membership_id in shifts:
            audience.on_duty_ids.add(membership_id)
        if is_at_campus:
            audience.campus_member_ids.add(membership_id)
        if role in LEADER_ROLES:
            audience.leader_ids.add(membership_id)
    return audience


async def add_recipients(
    session: Session, emergency: Emergency, audience: Audience, membership_ids: Collection[UUID]
) -> None:
    """Add those of `membership_ids` who are not recipients yet."""
    role_names = {member_id: shift.role_name for member_id, shift in audience.shifts.items()}
    # Array parameters keep the statement cacheable. A VALUES list is compiled on each call.
    rows = select(
        literal(emergency.id),
        func.unnest(literal(list(membership_ids), ARRAY(Uuid))),
        func.unnest(literal(list(map(role_names.get, membership_ids)), ARRAY(Text))),
    )
    await session.exec(
        insert(EmergencyRecipient)
        .from_select(["emergency_id", "membership_id", "role_name"], rows)
        .on_conflict_do_nothing()
    )
