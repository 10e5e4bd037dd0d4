"""Whether a person suits a shift, for the picker, assigning, rotations and auto-fill.

Load once with `load_required_accolades` and `load_person_profiles`, describe each shift with
`build_shift_profile`, and then call `find_warnings`, which runs no query. After choosing a person,
call `PersonProfile.record_assignment`, so that later checks count that shift.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.accolades import Accolade
from watchpost.models.availability import ALL_WEEKS, ServingPreference, Unavailability
from watchpost.models.churches import Church
from watchpost.models.schedule import (
    Event,
    Shift,
    ShiftAssignment,
    ShiftRequirement,
)
from watchpost.schemas.accolades import AccoladeStatus, HeldAccoladeRead
from watchpost.schemas.eligibility import (
    AssignmentWarning,
    ExpiredAccoladeWarning,
    MissingAccoladeWarning,
    MonthlyMaximumWarning,
    OffWeekWarning,
    OverlappingShiftWarning,
    UnavailableWarning,
)
from watchpost.services.held_accolades import load_held_accolades
from watchpost.services.schedule.slots import IS_UNDECLINED


@dataclass(frozen=True)
class ShiftProfile:
    """What the checks need of a shift. Times and dates are the church's."""

    shift_id: UUID
    role_name: str
    event_title: str
    starts_at: datetime
    ends_at: datetime
    # The date that weeks, monthly counts and accolade expiry refer to.
    first_day: date
    last_day: date
    required_accolades: Sequence[Accolade]

    def shares_day(self, other: "ShiftProfile") -> bool:
        return self.first_day <= other.last_day and other.first_day <= self.last_day

    def overlaps(self, other: "ShiftProfile") -> bool:
        # Datetimes of one zone compare by wall time, which repeats when the clocks go back.
        return (
            self.shares_day(other)
            and self.starts_at.timestamp() < other.ends_at.timestamp()
            and other.starts_at.timestamp() < self.ends_at.timestamp()
        )


@dataclass
class PersonProfile:
    """What the checks need of a person, within the date range that was loaded."""

    # By accolade id.
    accolades: dict[UUID, HeldAccoladeRead] = field(default_factory=dict)
    unavailabilities: list[Unavailability] = field(default_factory=list)
    weeks: Collection[int] = ALL_WEEKS
    monthly_maximum: int | None = None
    # By shift id: undeclined assignments, and those from `record_assignment`.
    shifts: dict[UUID, ShiftProfile] = field(default_factory=dict)

    def holds_accolade(self, accolade_id: UUID, day: date) -> bool:
        held = self.accolades.get(accolade_id)
        return held is not None and (held.expires_on is None or day <= held.expires_on)

    def serves_on_day_of(self, shift: ShiftProfile) -> bool:
        return any(shift.shares_day(other) for other in self.shifts.values())

    def record_assignment(self, shift: ShiftProfile) -> None:
        """Count `shift` in later checks. Nothing is stored."""
        self.shifts[shift.shift_id] = shift

    def discard_assignment(self, shift_id: UUID) -> None:
        """Stop counting a shift that the caller is about to take from the person."""
        self.shifts.pop(shift_id, None)


def build_shift_profile(
    church: Church, event: Event, shift: Shift, required_accolades: Sequence[Accolade] = ()
) -> ShiftProfile:
    starts_at = church.to_local(event.starts_at)
    return ShiftProfile(
        shift_id=shift.id,
        role_name=shift.role_name,
        event_title=event.title,
        starts_at=starts_at,
        ends_at=church.to_local(event.ends_at),
        first_day=starts_at.date(),
        # An event that ends at midnight takes no part of the following day.
        last_day=church.to_local(event.ends_at - timedelta.resolution).date(),
        required_accolades=required_accolades,
    )


def find_warnings(person: PersonProfile, shift: ShiftProfile) -> list[AssignmentWarning]:
    """List the reasons against `person` on `shift`. Their own slot on it is not counted."""
    return [*find_accolade_warnings(person, shift), *find_availability_warnings(person, shift)]


def find_accolade_warnings(person: PersonProfile, shift: ShiftProfile) -> list[AssignmentWarning]:
    warnings: list[AssignmentWarning] = []
    for accolade in shift.required_accolades:
        held = person.accolades.get(accolade.id)
        if held is None:
            warnings.append(
                MissingAccoladeWarning(kind="missing_accolade", accolade_name=accolade.name)
            )
        elif held.expires_on and not person.holds_accolade(accolade.id, shift.first_day):
            warnings.append(
                ExpiredAccoladeWarning(
                    kind="expired_accolade",
                    accolade_name=accolade.name,
                    expires_on=held.expires_on,
                    has_expired=held.status == AccoladeStatus.EXPIRED,
                )
            )
    return warnings


def find_availability_warnings(
    person: PersonProfile, shift: ShiftProfile
) -> list[AssignmentWarning]:
    other_shifts = [other for other in person.shifts.values() if other.shift_id != shift.shift_id]
    warnings: list[AssignmentWarning] = [
        UnavailableWarning(kind="unavailable", starts_on=period.starts_on, ends_on=period.ends_on)
        for period in person.unavailabilities
        if is_during_unavailability(shift, period)
    ]
    warnings.extend(
        OverlappingShiftWarning(
            kind="overlapping_shift",
            shift_id=other.shift_id,
            role_name=other.role_name,
            event_title=other.event_title,
            starts_at=other.starts_at,
            ends_at=other.ends_at,
        )
        for other in other_shifts
        if other.overlaps(shift)
    )
    week = get_week_of_month(shift.first_day)
    if week not in person.weeks:
        warnings.append(OffWeekWarning(kind="off_week", week=week))
    if person.monthly_maximum is not None and (
        count_shifts_in_month(other_shifts, shift.first_day) >= person.monthly_maximum
    ):
        warnings.append(
            MonthlyMaximumWarning(kind="monthly_maximum", monthly_maximum=person.monthly_maximum)
        )
    return warnings


def is_during_unavailability(shift: ShiftProfile, period: Unavailability) -> bool:
    return period.starts_on <= shift.last_day and shift.first_day <= period.ends_on


def get_week_of_month(day: date) -> int:
    return (day.day - 1) // 7 + 1


def count_shifts_in_month(shifts: Collection[ShiftProfile], day: date) -> int:
    return sum(
        shift.first_day.month == day.month and shift.first_day.year == day.year for shift in shifts
    )


async def load_required_accolades(
    session: Session, shift_ids: Collection[UUID]
) -> defaultdict[UUID, list[Accolade]]:
    """Load each shift's required accolades by name, with one query."""
    rows = await session.exec(
        select(ShiftRequirement.shift_id, Accolade)
        .join(Accolade)
        .where(col(ShiftRequirement.shift_id).in_(shift_ids))
        .order_by(Accolade.name)
    )
    required_accolades = defaultdict(list)
    for shift_id, accolade in rows:
        required_accolades[shift_id].append(accolade)
    return required_accolades


async def load_person_profiles(
    session: Session,
    church: Church,
    membership_ids: Collection[UUID],
    first_day: date,
    last_day: date,
) -> dict[UUID, PersonProfile]:
    """Load, with four queries, what checks of shifts from `first_day` to `last_day` need."""
    held_accolades = await load_held_accolades(session, church, membership_ids)
    people = {
        membership_id: PersonProfile(
            accolades={held.accolade_id: held for held in held_accolades[membership_id]}
        )
        for membership_id in membership_ids
    }
    # Monthly maximums count the shifts of whole months.
    range_start = first_day.replace(day=1)
    range_end = last_day + relativedelta(months=1, day=1)

    for period in await session.exec(
        select(Unavailability)
        .where(col(Unavailability.membership_id).in_(membership_ids))
        .where(Unavailability.ends_on >= range_start, Unavailability.starts_on < range_end)
        .order_by(col(Unavailability.starts_on))
    ):
        people[period.membership_id].unavailabilities.append(period)

    for preference in await session.exec(
        select(ServingPreference).where(col(ServingPreference.membership_id).in_(membership_ids))
    ):
        people[preference.membership_id].weeks = preference.weeks
        people[preference.membership_id].monthly_maximum = preference.monthly_maximum

    for membership_id, shift, event in await session.exec(
        select(ShiftAssignment.membership_id, Shift, Event)
        .select_from(ShiftAssignment)
        .join(Shift)
        .join(Event)
        .where(
            col(ShiftAssignment.membership_id).in_(membership_ids),
            IS_UNDECLINED,
            Event.church_id == church.id,
            Event.ends_at > church.get_day_start(range_start),
            Event.starts_at < church.get_day_start(range_end),
        )
        .order_by(col(Event.starts_at), col(Shift.id))
    ):
        people[membership_id].record_assignment(build_shift_profile(church, event, shift))
    return people
