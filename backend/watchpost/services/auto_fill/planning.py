"""Choosing people for open shifts. CPU-bound, and free of database access."""

from collections import Counter, defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from watchpost.schemas.auto_fill import UnfilledReason
from watchpost.services.auto_fill.candidate_index import CandidateIndex, OpenShift, Volunteer
from watchpost.services.auto_fill.flow import SlotGroup, Workload
from watchpost.services.eligibility import PersonProfile

# `flow.choose_people`, wherever the caller runs it.
Solver = Callable[[Sequence[SlotGroup], Sequence[Workload]], list[list[int]]]


@dataclass
class ShiftPlan:
    shift: OpenShift
    membership_ids: list[UUID] = field(default_factory=list)
    unfilled_reason: UnfilledReason | None = None

    @property
    def unfilled_count(self) -> int:
        return self.shift.open_count - len(self.membership_ids)


def plan_shifts(
    shifts: Sequence[OpenShift],
    volunteers: Sequence[Volunteer],
    starts_on: date,
    ends_on: date,
    solve: Solver,
) -> list[ShiftPlan]:
    """Fill as many slots as possible, then even out the load from `starts_on` to `ends_on`.

    Each choice is recorded in the volunteer's profile.
    """
    plans = [ShiftPlan(shift) for shift in shifts]
    # A flow sees only the first day of a shift that runs past midnight. A choice that conflicts
    # with one on its later days is dropped, and its slot is solved again.
    has_dropped_choice = True
    while has_dropped_choice:
        has_dropped_choice = False
        for plan, volunteer in _solve_unfilled_slots(plans, volunteers, starts_on, ends_on, solve):
            if volunteer.profile.serves_on_day_of(plan.shift.profile):
                has_dropped_choice = True
            else:
                volunteer.profile.record_assignment(plan.shift.profile)
                plan.membership_ids.append(volunteer.id)

    candidate_index = CandidateIndex(volunteers)
    for plan in plans:
        if plan.unfilled_count:
            plan.unfilled_reason = candidate_index.find_unfilled_reason(plan.shift)
    return plans


def count_shifts_in_range(person: PersonProfile, starts_on: date, ends_on: date) -> int:
    return sum(starts_on <= shift.first_day <= ends_on for shift in person.shifts.values())


def _solve_unfilled_slots(
    plans: Sequence[ShiftPlan],
    volunteers: Sequence[Volunteer],
    starts_on: date,
    ends_on: date,
    solve: Solver,
) -> list[tuple[ShiftPlan, Volunteer]]:
    """Return one choice per filled slot, those with the fewest alternatives first."""
    candidate_index = CandidateIndex(volunteers)
    slots_by_group_key: defaultdict[tuple[date, frozenset[int]], list[ShiftPlan]]
    slots_by_group_key = defaultdict(list)
    for plan in plans:
        if plan.unfilled_count:
            key = (plan.shift.profile.first_day, candidate_index.find_candidates(plan.shift))
            slots_by_group_key[key].extend([plan] * plan.unfilled_count)
    keys = sorted(slots_by_group_key, key=lambda key: len(key[1]))
    groups = [
        SlotGroup(day, len(slots_by_group_key[day, indexes]), indexes) for day, indexes in keys
    ]
    workloads = [_build_workload(volunteer.profile, starts_on, ends_on) for volunteer in volunteers]
    return [
        (plan, volunteers[person_index])
        for key, person_indexes in zip(keys, solve(groups, workloads), strict=True)
        for plan, person_index in zip(slots_by_group_key[key], person_indexes, strict=False)
    ]


def _build_workload(person: PersonProfile, starts_on: date, ends_on: date) -> Workload:
    return Workload(
        shift_count=count_shifts_in_range(person, starts_on, ends_on),
        month_shift_counts=Counter(
            shift.first_day.replace(day=1) for shift in person.shifts.values()
        ),
        monthly_maximum=person.monthly_maximum,
    )
