"""The capacity of a shift, and the locks that protect it.

A transaction takes its locks in this order: membership rows, `lock_schedule`, `lock_shifts`.
"""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, any_, func
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError, NotFoundError
from watchpost.models.schedule import AssignmentState, Event, Shift, ShiftAssignment
from watchpost.services.actor import Actor
from watchpost.services.records import acquire_lock
from watchpost.services.statements import CHURCH_ID, IDS

IS_UNDECLINED = col(ShiftAssignment.state) != AssignmentState.DECLINED

_ASSIGNMENTS_STATEMENT = (
    select(ShiftAssignment)
    .where(ShiftAssignment.shift_id == any_(IDS))
    .order_by(col(ShiftAssignment.created_at), col(ShiftAssignment.id))
    .execution_options(populate_existing=True)
)
_SHIFTS_STATEMENT = (
    select(Shift, Event)
    .join(Event)
    .where(Event.church_id == CHURCH_ID)
    .order_by(col(Event.starts_at), col(Event.id), col(Shift.position), col(Shift.id))
    .execution_options(populate_existing=True)
)
_SHIFTS_BY_ID_STATEMENT = _SHIFTS_STATEMENT.where(Shift.id == any_(IDS))
_LOCK_STATEMENT = (
    select(Shift.id)
    .join(Event)
    .where(Event.church_id == CHURCH_ID)
    .order_by(col(Shift.id))
    .with_for_update(key_share=True, of=Shift)
)


class ShiftFullError(ApiError):
    status_code = 409
    code = "shift_full"
    default_message = "Shift full"


class EventEndedError(ApiError):
    status_code = 409
    code = "event_ended"
    default_message = "The event has ended."


class ScheduledShift(NamedTuple):
    shift: Shift
    event: Event


@dataclass(frozen=True)
class SlotCounts:
    slot_count: int
    accepted_count: int
    unanswered_count: int

    @property
    def is_full(self) -> bool:
        """Only this refuses an assignment or an acceptance."""
        return self.accepted_count >= self.slot_count

    @property
    def open_count(self) -> int:
        """The slots for which nobody has accepted or been asked."""
        return max(0, self.slot_count - self.accepted_count - self.unanswered_count)


def count_slots(shift: Shift, assignments: Iterable[ShiftAssignment]) -> SlotCounts:
    states = [assignment.state for assignment in assignments]
    return SlotCounts(
        slot_count=shift.slot_count,
        accepted_count=states.count(AssignmentState.ACCEPTED),
        unanswered_count=states.count(AssignmentState.ASSIGNED),
    )


def select_open_count() -> ScalarSelect[int]:
    """`SlotCounts.open_count` as a subquery, correlated to the enclosing query's `Shift`."""
    return (
        select(func.greatest(0, Shift.slot_count - func.count()))
        .where(ShiftAssignment.shift_id == Shift.id, IS_UNDECLINED)
        .correlate(Shift)
        .scalar_subquery()
    )


def has_ended(event: Event) -> bool:
    return event.ends_at <= get_now()


def require_not_ended(event: Event) -> None:
    if has_ended(event):
        raise EventEndedError


async def load_assignments(
    session: Session, shift_ids: Collection[UUID]
) -> defaultdict[UUID, list[ShiftAssignment]]:
    """Load assignments in every state, oldest first, by shift id."""
    assignments = await session.exec(_ASSIGNMENTS_STATEMENT, params={"ids": list(shift_ids)})
    assignments_by_shift_id = defaultdict(list)
    for assignment in assignments:
        assignments_by_shift_id[assignment.shift_id].append(assignment)
    return assignments_by_shift_id


async def load_shifts(
    session: Session, church_id: UUID, *conditions: ColumnElement[bool]
) -> list[ScheduledShift]:
    """Load the church's shifts, earliest first. `conditions` may use `Shift` and `Event`."""
    rows = await session.exec(_SHIFTS_STATEMENT.where(*conditions), params={"church_id": church_id})
    return [ScheduledShift(shift, event) for shift, event in rows]


async def lock_shifts(
    session: Session, church_id: UUID, *conditions: ColumnElement[bool]
) -> list[ScheduledShift]:
    """Like `load_shifts`, with row locks taken in id order. Call it once per transaction."""
    parameters = {"church_id": church_id}
    shift_ids = await session.exec(_LOCK_STATEMENT.where(*conditions), params=parameters)
    # A second statement sees the event as the previous lock holder committed it.
    rows = await session.exec(
        _SHIFTS_BY_ID_STATEMENT, params={**parameters, "ids": shift_ids.all()}
    )
    return [ScheduledShift(shift, event) for shift, event in rows]


async def get_shift(
    session: Session, actor: Actor, shift_id: UUID, *, lock: bool = False
) -> ScheduledShift:
    load = lock_shifts if lock else load_shifts
    shifts = await load(session, actor.church.id, col(Shift.id) == shift_id)
    if not shifts:
        raise NotFoundError(f"Shift {shift_id} does not exist.")
    return shifts[0]


async def lock_schedule(session: Session, church_id: UUID) -> None:
    """Serialize changes to the church's events, shifts, series and rotations."""
    await acquire_lock(session, f"schedule:{church_id}")
