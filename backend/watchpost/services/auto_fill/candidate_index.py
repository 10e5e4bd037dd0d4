"""Which people auto-fill may put on a shift, and why none."""

from collections import defaultdict
from collections.abc import Callable, Collection, Hashable, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from watchpost.schemas.auto_fill import UnfilledReason
from watchpost.services.eligibility import (
    PersonProfile,
    ShiftProfile,
    find_availability_warnings,
)


@dataclass(frozen=True)
class Volunteer:
    id: UUID
    campus_ids: Collection[UUID]
    profile: PersonProfile


@dataclass(frozen=True)
class OpenShift:
    profile: ShiftProfile
    campus_id: UUID
    open_count: int
    declined_ids: Collection[UUID] = ()


class CandidateIndex:
    """Sets of indexes into `volunteers`, valid until an assignment is recorded for one of them.

    Shifts share campuses, dates and requirements, so each rule runs once per distinct input.
    """

    def __init__(self, volunteers: Sequence[Volunteer]) -> None:
        self._volunteers = volunteers
        self._indexes_by_id = {volunteer.id: index for index, volunteer in enumerate(volunteers)}
        self._matches: dict[Hashable, frozenset[int]] = {}
        self._indexes_by_warning_kind: dict[Hashable, defaultdict[str, set[int]]] = {}

    def find_candidates(self, shift: OpenShift) -> frozenset[int]:
        candidates = self._find_campus_members(shift)
        for _, excluded_indexes in self._list_exclusions(shift):
            candidates -= excluded_indexes
        return candidates

    def find_unfilled_reason(self, shift: OpenShift) -> UnfilledReason:
        """Name the rule that excludes the last remaining people. `shift` has no candidate."""
        reason = UnfilledReason.NO_CAMPUS_MEMBERS
        remaining = self._find_campus_members(shift) - {
            index
            for index in self._find_same_day_indexes(shift.profile)
            if shift.profile.shift_id in self._volunteers[index].profile.shifts
        }
        for exclusion_reason, excluded_indexes in self._list_exclusions(shift):
            if remaining:
                reason = exclusion_reason
                remaining -= excluded_indexes
        return reason

    def _list_exclusions(self, shift: OpenShift) -> list[tuple[UnfilledReason, frozenset[int]]]:
        profile = shift.profile
        warned_indexes = self._group_by_warning_kind(profile)
        declined_indexes = frozenset(
            self._indexes_by_id[membership_id]
            for membership_id in shift.declined_ids
            if membership_id in self._indexes_by_id
        )
        unavailable_indexes = declined_indexes.union(
            warned_indexes["unavailable"], warned_indexes["off_week"]
        )
        return [
            (UnfilledReason.NOBODY_QUALIFIED, self._find_unqualified_indexes(profile)),
            (UnfilledReason.NOBODY_AVAILABLE, unavailable_indexes),
            (UnfilledReason.ALREADY_SERVING, self._find_same_day_indexes(profile)),
            (UnfilledReason.MONTHLY_MAXIMUM, frozenset(warned_indexes["monthly_maximum"])),
        ]

    def _find_campus_members(self, shift: OpenShift) -> frozenset[int]:
        return self._match(
            ("campus", shift.campus_id), lambda volunteer: shift.campus_id in volunteer.campus_ids
        )

    def _find_unqualified_indexes(self, shift: ShiftProfile) -> frozenset[int]:
        return frozenset().union(
            *(self._find_non_holders(item.id, shift.first_day) for item in shift.required_accolades)
        )

    def _find_non_holders(self, accolade_id: UUID, day: date) -> frozenset[int]:
        return self._match(
            ("non_holder", accolade_id, day),
            lambda volunteer: not volunteer.profile.holds_accolade(accolade_id, day),
        )

    def _find_same_day_indexes(self, shift: ShiftProfile) -> frozenset[int]:
        return self._match(
            ("same_day", shift.first_day, shift.last_day),
            lambda volunteer: volunteer.profile.serves_on_day_of(shift),
        )

    def _match(self, key: Hashable, predicate: Callable[[Volunteer], bool]) -> frozenset[int]:
        if key not in self._matches:
            self._matches[key] = frozenset(
                index for index, volunteer in enumerate(self._volunteers) if predicate(volunteer)
            )
        return self._matches[key]

    def _group_by_warning_kind(self, shift: ShiftProfile) -> defaultdict[str, set[int]]:
        # Warnings differ between shifts of the same days only for people who already serve on
        # those days, and the same-day rule excludes them.
        key = (shift.first_day, shift.last_day)
        if key not in self._indexes_by_warning_kind:
            indexes_by_kind = self._indexes_by_warning_kind[key] = defaultdict(set)
            for index, volunteer in enumerate(self._volunteers):
                for warning in find_availability_warnings(volunteer.profile, shift):
                    indexes_by_kind[warning.kind].add(index)
        return self._indexes_by_warning_kind[key]
