"""Proposing people for open slots. A proposal is not stored, and alerts nobody."""

from collections import Counter
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from anyio import from_thread, to_process, to_thread
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.models.churches import Campus
from watchpost.models.schedule import Event, Shift
from watchpost.schemas.auto_fill import (
    MAX_SLOT_COUNT,
    AutoFillProposalRead,
    AutoFillRequest,
    ProposedLoadRead,
    ProposedShiftRead,
)
from watchpost.services.actor import Actor
from watchpost.services.auto_fill.flow import SlotGroup, Workload, choose_people
from watchpost.services.auto_fill.loading import load_open_shifts, load_volunteers
from watchpost.services.auto_fill.planning import count_shifts_in_range, plan_shifts
from watchpost.services.campuses import get_open_campus, load_campuses
from watchpost.services.people import list_teammates
from watchpost.services.schedule.slots import load_shifts, select_open_count

# Up to this many pairs of a person and a slot group, solving is faster than starting a process.
MAX_IN_PROCESS_PAIR_COUNT = 7500


class AutoFillLimitError(ApiError):
    status_code = 422
    code = "auto_fill_limit"
    default_message = f"startsOn to endsOn must hold at most {MAX_SLOT_COUNT} open slots."


async def propose_assignments(
    session: Session, actor: Actor, request: AutoFillRequest
) -> AutoFillProposalRead:
    church = actor.church
    campuses = await _load_requested_campuses(session, actor, request.campus_id)
    conditions = [
        col(Event.campus_id).in_(campuses),
        col(Event.starts_at) > get_now(),
        col(Event.starts_at) >= church.get_day_start(request.starts_on),
        col(Event.starts_at) < church.get_day_start(request.ends_on + timedelta(days=1)),
        select_open_count() > 0,
    ]
    open_slot_counts = await session.exec(
        select(select_open_count())
        .select_from(Shift)
        .join(Event)
        .where(Event.church_id == church.id, *conditions)
        .limit(MAX_SLOT_COUNT + 1)
    )
    if sum(open_slot_counts) > MAX_SLOT_COUNT:
        raise AutoFillLimitError

    scheduled_shifts = await load_shifts(session, church.id, *conditions)
    shifts = await load_open_shifts(session, church, scheduled_shifts)
    teammates = {teammate.id: teammate for teammate in await list_teammates(session, actor)}
    days = [request.starts_on, request.ends_on, *(shift.profile.last_day for shift in shifts)]
    volunteers = await load_volunteers(session, church, teammates, days)
    plans = await to_thread.run_sync(
        plan_shifts, shifts, volunteers, request.starts_on, request.ends_on, _run_solver
    )

    proposed_counts = Counter(person_id for plan in plans for person_id in plan.membership_ids)
    return AutoFillProposalRead(
        open_count=sum(shift.open_count for shift in shifts),
        proposed_count=proposed_counts.total(),
        shifts=[
            ProposedShiftRead(
                id=shift.id,
                role_name=shift.role_name,
                event_id=event.id,
                event_title=event.title,
                campus_name=campuses[event.campus_id].name,
                starts_at=plan.shift.profile.starts_at,
                ends_at=plan.shift.profile.ends_at,
                open_count=plan.shift.open_count,
                people=[teammates[membership_id] for membership_id in plan.membership_ids],
                unfilled_reason=plan.unfilled_reason,
            )
            for (shift, event), plan in zip(scheduled_shifts, plans, strict=True)
        ],
        loads=[
            ProposedLoadRead(
                person=teammates[volunteer.id],
                proposed_count=proposed_counts[volunteer.id],
                total_count=count_shifts_in_range(
                    volunteer.profile, request.starts_on, request.ends_on
                ),
            )
            for volunteer in volunteers
            if not campuses.keys().isdisjoint(volunteer.campus_ids)
        ],
    )


def _run_solver(groups: Sequence[SlotGroup], workloads: Sequence[Workload]) -> list[list[int]]:
    """Solve a large problem in a subprocess: OR-Tools holds the GIL, even in a thread."""
    if sum(len(group.person_indexes) for group in groups) <= MAX_IN_PROCESS_PAIR_COUNT:
        return choose_people(groups, workloads)
    return from_thread.run(lambda: to_process.run_sync(choose_people, groups, workloads))


async def _load_requested_campuses(
    session: Session, actor: Actor, campus_id: UUID | None
) -> dict[UUID, Campus]:
    if campus_id:
        return {campus_id: await get_open_campus(session, actor, campus_id)}
    campuses = await load_campuses(session, actor.church.id)
    return {campus.id: campus for campus in campuses if not campus.is_archived}
