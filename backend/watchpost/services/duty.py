"""Checking in. A member is on duty from their check-in until their event ends."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.sql.expression import Select, SelectOfScalar

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError, NotFoundError
from watchpost.models.churches import Campus, Church
from watchpost.models.duty import CheckIn
from watchpost.models.members import Membership, MembershipCampus, MembershipStatus
from watchpost.models.schedule import AssignmentState, Event, Shift, ShiftAssignment
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.base import Topic
from watchpost.schemas.duty import CurrentDutyRead, DutyRead, DutyRosterEntryRead
from watchpost.services.actor import Actor
from watchpost.services.people import build_person
from watchpost.services.records import get_record
from watchpost.services.schedule.slots import (
    IS_UNDECLINED,
    count_slots,
    load_assignments,
    lock_shifts,
)
from watchpost.services.statements import ACTOR_ID, NOW, bind_actor

CHECK_IN_LEAD_TIME = timedelta(hours=1)
CURRENT_DUTY_HORIZON = timedelta(hours=24)
# A check-in outlasts a short delay of its event, but not a move to another day.
MAX_CHECK_IN_AGE_AT_START = timedelta(hours=4)


class CheckInNotOpenError(ApiError):
    status_code = 409
    code = "check_in_not_open"
    default_message = "Check-in opens one hour before the event's startsAt."


class CheckInClosedError(ApiError):
    status_code = 409
    code = "check_in_closed"
    default_message = "Check-in closed at the event's endsAt."


@dataclass(frozen=True)
class Duty:
    """An assignment that is not declined, with the rows that describe it."""

    assignment: ShiftAssignment
    shift: Shift
    event: Event
    campus: Campus
    membership: Membership
    checked_in_at: datetime | None

    @property
    def check_in_opens_at(self) -> datetime:
        return self.event.starts_at - CHECK_IN_LEAD_TIME

    @property
    def is_check_in_open(self) -> bool:
        return self.check_in_opens_at <= get_now() < self.event.ends_at


def _match_current_events(lead_time: timedelta) -> ColumnElement[bool]:
    return and_(col(Event.starts_at) <= NOW + lead_time, col(Event.ends_at) > NOW)


def _select_own_events(lead_time: timedelta) -> SelectOfScalar[Event]:
    return (
        select(Event)
        .join(Shift)
        .join(ShiftAssignment)
        .where(
            ShiftAssignment.membership_id == ACTOR_ID,
            IS_UNDECLINED,
            _match_current_events(lead_time),
        )
        .correlate(None)
    )


_IS_CURRENT_CHECK_IN = and_(
    col(CheckIn.assignment_id) == ShiftAssignment.id,
    col(CheckIn.checked_in_at) >= col(Event.starts_at) - MAX_CHECK_IN_AGE_AT_START,
)
# `select` is typed for four entities at most.
_DUTY_STATEMENT = (
    Select[*tuple[Any, ...]](
        ShiftAssignment, Shift, Event, Campus, Membership, col(CheckIn.checked_in_at)
    )
    .join(Shift, col(Shift.id) == ShiftAssignment.shift_id)
    .join(Event, col(Event.id) == Shift.event_id)
    .join(Campus, col(Campus.id) == Event.campus_id)
    .join(Membership, col(Membership.id) == ShiftAssignment.membership_id)
    .outerjoin(CheckIn, _IS_CURRENT_CHECK_IN)
    .where(IS_UNDECLINED, col(Membership.status) != MembershipStatus.DEACTIVATED)
    .order_by(col(Event.starts_at), col(Event.id), Shift.role_name, Membership.name)
)
_CURRENT_EVENT_ID = (
    _select_own_events(CURRENT_DUTY_HORIZON)
    .with_only_columns(col(Event.id))
    .order_by(col(Event.starts_at), col(Event.id))
    .limit(1)
    .scalar_subquery()
)
_CURRENT_DUTIES_STATEMENT = _DUTY_STATEMENT.where(col(Event.id) == _CURRENT_EVENT_ID)


async def load_duties(
    session: Session, church_id: UUID, *conditions: ColumnElement[bool]
) -> list[Duty]:
    statement = _DUTY_STATEMENT.where(col(Event.church_id) == church_id, *conditions)
    return [Duty(*row) for row in await session.exec(statement)]


async def load_current_duties(
    session: Session, church_id: UUID, *conditions: ColumnElement[bool]
) -> list[Duty]:
    """Load the duties whose check-in is open, checked in or not."""
    return await load_duties(
        session, church_id, _match_current_events(CHECK_IN_LEAD_TIME), *conditions
    )


async def read_current_duty(session: Session, actor: Actor) -> CurrentDutyRead | None:
    """Return the actor's shift that is under way, or else the next within 24 hours."""
    rows = await session.exec(_CURRENT_DUTIES_STATEMENT, params=bind_actor(actor))
    duties = [Duty(*row) for row in rows]
    own_duties = [duty for duty in duties if duty.membership.id == actor.id]
    if not own_duties:
        return None
    own_duty = next((duty for duty in own_duties if duty.checked_in_at), own_duties[0])
    teammates = {
        duty.membership.id: build_person(duty.membership)
        for duty in duties
        if duty.membership.id != actor.id
    }
    return CurrentDutyRead(
        **dict(build_duty(actor.church, own_duty)), teammates=list(teammates.values())
    )


async def list_duty_roster(
    session: Session, actor: Actor, campus_id: UUID | None
) -> list[DutyRosterEntryRead]:
    if campus_id:
        campus = await get_record(session, actor, Campus, campus_id)
        is_at_campus = col(Event.campus_id) == campus.id
    else:
        member_campus_ids = select(MembershipCampus.campus_id).where(
            MembershipCampus.membership_id == actor.id
        )
        serving_campus_ids = (
            _select_own_events(CHECK_IN_LEAD_TIME)
            .with_only_columns(col(Event.campus_id))
            .params(bind_actor(actor))
        )
        is_at_campus = col(Event.campus_id).in_(member_campus_ids.union(serving_campus_ids))
    duties = await load_current_duties(session, actor.church.id, is_at_campus)
    return [_build_roster_entry(actor, duty) for duty in duties]


async def create_check_in(
    session: Session, actor: Actor, assignment_id: UUID
) -> DutyRosterEntryRead:
    duty = await _lock_duty(session, actor, assignment_id)
    if not duty.is_check_in_open:
        raise CheckInNotOpenError if get_now() < duty.check_in_opens_at else CheckInClosedError
    if duty.checked_in_at is None:
        values = {"checked_in_at": get_now(), "checked_in_by_id": actor.id}
        await session.exec(
            insert(CheckIn)
            .values(assignment_id=assignment_id, **values)
            .on_conflict_do_update(index_elements=["assignment_id"], set_=values)
        )
        await _accept_assignment(session, duty)
        await emit_data_changed(session, actor.church.id, Topic.DUTY)
    return _build_roster_entry(actor, await _get_duty(session, actor, assignment_id))


async def delete_check_in(session: Session, actor: Actor, assignment_id: UUID) -> None:
    await _lock_duty(session, actor, assignment_id)
    await session.exec(delete(CheckIn).where(col(CheckIn.assignment_id) == assignment_id))
    await emit_data_changed(session, actor.church.id, Topic.DUTY)


def build_duty(church: Church, duty: Duty) -> DutyRead:
    return DutyRead(
        assignment_id=duty.assignment.id,
        shift_id=duty.shift.id,
        event_id=duty.event.id,
        event_title=duty.event.title,
        role_name=duty.shift.role_name,
        campus_id=duty.campus.id,
        campus_name=duty.campus.name,
        starts_at=church.to_local(duty.event.starts_at),
        ends_at=church.to_local(duty.event.ends_at),
        check_in_opens_at=church.to_local(duty.check_in_opens_at),
        is_check_in_open=duty.is_check_in_open,
        checked_in_at=church.to_optional_local(duty.checked_in_at),
    )


def _build_roster_entry(actor: Actor, duty: Duty) -> DutyRosterEntryRead:
    is_on_duty = duty.checked_in_at is not None
    can_change = actor.is_leader or duty.membership.id == actor.id
    return DutyRosterEntryRead(
        **dict(build_duty(actor.church, duty)),
        person=build_person(duty.membership),
        phone=(duty.membership.phone or None) if is_on_duty else None,
        can_check_in=can_change and not is_on_duty,
        can_undo_check_in=can_change and is_on_duty,
    )


async def _accept_assignment(session: Session, duty: Duty) -> None:
    """A check-in answers the assignment. On a full shift the member is on duty without a slot."""
    if duty.assignment.state == AssignmentState.ACCEPTED:
        return
    assignments = await load_assignments(session, [duty.shift.id])
    if not count_slots(duty.shift, assignments[duty.shift.id]).is_full:
        duty.assignment.state = AssignmentState.ACCEPTED
        await emit_data_changed(session, duty.event.church_id, Topic.SCHEDULE)


async def _get_duty(session: Session, actor: Actor, assignment_id: UUID) -> Duty:
    duties = await load_duties(session, actor.church.id, col(ShiftAssignment.id) == assignment_id)
    if not duties:
        raise NotFoundError(f"ShiftAssignment {assignment_id} does not exist or is declined.")
    return duties[0]


async def _lock_duty(session: Session, actor: Actor, assignment_id: UUID) -> Duty:
    """Load a duty that the actor may change, under its shift's row lock."""
    shift_ids = select(ShiftAssignment.shift_id).where(ShiftAssignment.id == assignment_id)
    await lock_shifts(session, actor.church.id, col(Shift.id).in_(shift_ids))
    duty = await _get_duty(session, actor, assignment_id)
    if duty.membership.id != actor.id:
        actor.require_leader()
    return duty
