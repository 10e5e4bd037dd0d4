"""The people whom a leader can pick for a shift."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.schedule import AssignmentState, Event, Shift, ShiftAssignment
from watchpost.schemas.candidates import CandidateRead, ShiftCandidatesRead
from watchpost.services.actor import Actor
from watchpost.services.eligibility import (
    build_shift_profile,
    count_shifts_in_month,
    find_warnings,
    load_person_profiles,
    load_required_accolades,
)
from watchpost.services.people import list_teammates, load_campus_ids
from watchpost.services.schedule.slots import (
    IS_UNDECLINED,
    count_slots,
    get_shift,
    load_assignments,
)


async def list_shift_candidates(
    session: Session, actor: Actor, shift_id: UUID
) -> ShiftCandidatesRead:
    shift, event = await get_shift(session, actor, shift_id)
    required_accolades = (await load_required_accolades(session, [shift_id]))[shift_id]
    profile = build_shift_profile(actor.church, event, shift, required_accolades)
    assignments = (await load_assignments(session, [shift_id]))[shift_id]
    states = {assignment.membership_id: assignment.state for assignment in assignments}
    teammates = {
        teammate.id: teammate
        for teammate in await list_teammates(session, actor)
        if states.get(teammate.id) in (None, AssignmentState.DECLINED)
    }
    people = await load_person_profiles(
        session, actor.church, teammates, profile.first_day, profile.last_day
    )
    campus_ids = await load_campus_ids(session, teammates)
    last_served_dates = await _load_last_served_dates(session, actor.church, teammates)

    candidates = []
    for membership_id, person in people.items():
        warnings = find_warnings(person, profile)
        is_of_campus = event.campus_id in campus_ids[membership_id]
        has_declined = membership_id in states
        candidates.append(
            CandidateRead(
                **dict(teammates[membership_id]),
                is_best_fit=is_of_campus and not warnings and not has_declined,
                is_of_campus=is_of_campus,
                has_declined=has_declined,
                last_served_on=last_served_dates.get(membership_id),
                month_shift_count=count_shifts_in_month(person.shifts.values(), profile.first_day),
                accolades=list(person.accolades.values()),
                warnings=warnings,
            )
        )
    slot_counts = count_slots(shift, assignments)
    return ShiftCandidatesRead(
        role_name=shift.role_name,
        starts_at=profile.starts_at,
        required_accolade_names=[accolade.name for accolade in required_accolades],
        slot_count=shift.slot_count,
        open_count=slot_counts.open_count,
        is_full=slot_counts.is_full,
        candidates=sorted(candidates, key=_get_sort_key),
    )


def _get_sort_key(candidate: CandidateRead) -> tuple[bool, bool, int, int, date]:
    return (
        candidate.has_declined,
        not candidate.is_of_campus,
        len(candidate.warnings),
        candidate.month_shift_count,
        candidate.last_served_on or date.min,
    )


async def _load_last_served_dates(
    session: Session, church: Church, membership_ids: Collection[UUID]
) -> dict[UUID, date]:
    rows = await session.exec(
        select(ShiftAssignment.membership_id, func.max(Event.starts_at))
        .select_from(ShiftAssignment)
        .join(Shift)
        .join(Event)
        .where(
            col(ShiftAssignment.membership_id).in_(membership_ids),
            IS_UNDECLINED,
            Event.church_id == church.id,
            Event.starts_at <= get_now(),
        )
        .group_by(col(ShiftAssignment.membership_id))
    )
    return {membership_id: church.to_local(starts_at).date() for membership_id, starts_at in rows}
