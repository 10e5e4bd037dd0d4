"""Reminders the day before a shift, and three days before one that is unanswered."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, time, timedelta
from uuid import UUID

from sqlmodel import col, select, update

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.schedule import AssignmentState, Event, Shift, ShiftAssignment
from watchpost.schemas.alerts import AlertContent
from watchpost.services.alerts import create_personal_alerts
from watchpost.services.schedule.notifications import build_schedule_alert, describe_shift
from watchpost.services.schedule.recurrence import ONE_DAY
from watchpost.services.schedule.slots import IS_UNDECLINED, count_slots, lock_schedule

UNANSWERED_LEAD_TIME = timedelta(days=3)
# In the church's wall time, so that no reminder arrives at night.
EARLIEST_REMINDER_TIME = time(9)

DueAssignment = tuple[ShiftAssignment, Shift, Event]


async def send_shift_reminders(session: Session) -> None:
    now = get_now()
    church_ids = select(Event.church_id).where(
        col(Event.starts_at).between(now, now + UNANSWERED_LEAD_TIME + ONE_DAY)
    )
    for church in await session.exec(select(Church).where(col(Church.id).in_(church_ids))):
        if church.to_local(now).time() >= EARLIEST_REMINDER_TIME:
            # A transaction per church holds each schedule lock only briefly.
            async with session.runtime.begin_transaction() as church_session:
                await _send_church_reminders(church_session, church)


async def _send_church_reminders(session: Session, church: Church) -> None:
    await lock_schedule(session, church.id)
    today = church.get_today()
    result = await session.exec(
        select(ShiftAssignment, Shift, Event)
        .select_from(ShiftAssignment)
        .join(Shift)
        .join(Event)
        .where(
            Event.church_id == church.id,
            Event.starts_at >= church.get_day_start(today + ONE_DAY),
            Event.starts_at < church.get_day_start(today + UNANSWERED_LEAD_TIME + ONE_DAY),
            IS_UNDECLINED,
        )
        .order_by(col(Event.starts_at), col(Shift.position))
    )
    due_rows: defaultdict[UUID, list[DueAssignment]] = defaultdict(list)
    for assignment, shift, event in _exclude_surplus_assignments(result.all()):
        if _is_due(assignment, church.to_local(event.starts_at).date(), today):
            due_rows[assignment.membership_id].append((assignment, shift, event))
    if not due_rows:
        return

    assignment_ids = [row[0].id for member_rows in due_rows.values() for row in member_rows]
    await session.exec(
        update(ShiftAssignment)
        .where(col(ShiftAssignment.id).in_(assignment_ids))
        .values(reminded_on=today)
    )
    contents = {
        membership_id: _build_reminder(church, member_rows)
        for membership_id, member_rows in due_rows.items()
    }
    await create_personal_alerts(session, church, contents)


def _exclude_surplus_assignments(rows: Sequence[DueAssignment]) -> list[DueAssignment]:
    """Leave out unanswered assignments on full shifts, which can no longer be accepted."""
    assignments_by_shift_id = defaultdict(list)
    for assignment, shift, _ in rows:
        assignments_by_shift_id[shift.id].append(assignment)
    return [
        (assignment, shift, event)
        for assignment, shift, event in rows
        if assignment.state == AssignmentState.ACCEPTED
        or not count_slots(shift, assignments_by_shift_id[shift.id]).is_full
    ]


def _is_due(assignment: ShiftAssignment, event_day: date, today: date) -> bool:
    reminded_on = assignment.reminded_on or date.min
    if event_day == today + ONE_DAY:
        return reminded_on < today
    is_unanswered = assignment.state == AssignmentState.ASSIGNED
    return is_unanswered and reminded_on < event_day - UNANSWERED_LEAD_TIME


def _build_reminder(church: Church, rows: list[DueAssignment]) -> AlertContent:
    sentences = []
    for assignment, shift, event in rows:
        sentences.append(f"{describe_shift(church, event, shift)}.")
        if assignment.state == AssignmentState.ASSIGNED:
            sentences.append("Please accept or decline.")
    first_assignment, _, first_event = rows[0]
    is_accepted = first_assignment.state == AssignmentState.ACCEPTED
    title = "You serve tomorrow" if is_accepted else "Can you serve?"
    return build_schedule_alert(title, " ".join(sentences), first_event.id)
