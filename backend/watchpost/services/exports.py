"""CSV exports. Times are the church's wall time, in a form that spreadsheets read as dates."""

import asyncio
from collections import defaultdict
from collections.abc import Awaitable, Callable, Iterator, Sequence
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.accolades import Accolade
from watchpost.models.audit import AuditAction
from watchpost.models.churches import Campus, Church
from watchpost.models.incidents import SEVERITY_NAMES, Incident, IncidentFollowUp, IncidentState
from watchpost.models.members import Membership
from watchpost.models.schedule import Event, Shift, ShiftAssignment
from watchpost.models.tasks import Task, TaskStatus
from watchpost.schemas.exports import ExportKind
from watchpost.schemas.incidents import IncidentSnapshot
from watchpost.services.actor import Actor
from watchpost.services.audit import record_audit_entry
from watchpost.services.campuses import load_campuses
from watchpost.services.csv_format import CellValue, build_csv
from watchpost.services.held_accolades import load_held_accolades
from watchpost.services.people import load_campus_ids, load_people

# The header, then the data. Rows are formatted when they are iterated, off the event loop.
Rows = Iterator[Sequence[CellValue]]

MEMBER_HEADER = ("Name", "E-mail", "Phone", "Role", "Status", "Campuses")
SCHEDULE_HEADER = ("Event", "Type", "Campus", "Starts", "Ends", "Role", "Slots", "Person", "Answer")
TASK_HEADER = (
    *("Title", "Status", "Assignee", "Campus", "Due", "Repeats", "Details", "Checklist"),
    *("Created", "Completed", "Completed by"),
)
REPORT_HEADER = (
    *("Number", "Title", "Occurred", "Campus", "Shift", "Category", "Severity", "Location"),
    *("Narrative", "People involved", "Photos", "Submitted", "Submitted by", "Status"),
)


async def export_csv(session: Session, actor: Actor, kind: ExportKind) -> bytes:
    rows = await _ROW_LOADERS[kind](session, actor.church)
    record_audit_entry(session, actor, AuditAction.DATA_EXPORTED, target_label=_format_label(kind))
    return await asyncio.to_thread(build_csv, rows)


async def _load_member_rows(session: Session, church: Church) -> Rows:
    """Has the columns that the roster import reads."""
    membership_rows = await session.exec(
        select(Membership)
        .where(Membership.church_id == church.id, col(Membership.email).is_not(None))
        .order_by(Membership.name)
    )
    memberships = membership_rows.all()
    membership_ids = [membership.id for membership in memberships]
    campus_names = await _load_campus_names(session, church)
    campus_ids = await load_campus_ids(session, membership_ids)
    held_accolades = await load_held_accolades(session, church, membership_ids)
    accolade_rows = await session.exec(
        select(Accolade).where(Accolade.church_id == church.id).order_by(Accolade.name)
    )
    accolades = accolade_rows.all()

    def format_accolades(membership_id: UUID) -> Iterator[CellValue]:
        grants = {grant.accolade_id: grant for grant in held_accolades[membership_id]}
        for accolade in accolades:
            grant = grants.get(accolade.id)
            yield _format_date(grant.granted_on) if grant else None
            yield _format_date(grant.expires_on) if grant else None

    def format_rows() -> Rows:
        yield (
            *MEMBER_HEADER,
            *(f"{item.name} {suffix}" for item in accolades for suffix in ("granted", "expires")),
        )
        for membership in memberships:
            yield (
                membership.name,
                membership.email,
                membership.phone,
                _format_label(membership.role),
                _format_label(membership.status),
                "; ".join(sorted(campus_names[id_] for id_ in campus_ids[membership.id])),
                *format_accolades(membership.id),
            )

    return format_rows()


async def _load_schedule_rows(session: Session, church: Church) -> Rows:
    """One row for each assignment, and one for a shift or an event that has none."""
    records = await session.exec(
        select(  # type: ignore[call-overload]  # SQLModel types at most four columns.
            *(Event.title, Event.type, Campus.name, Event.starts_at, Event.ends_at),
            *(Shift.role_name, Shift.slot_count, Membership.name, ShiftAssignment.state),
        )
        .select_from(Event)
        .join(Campus, Campus.id == Event.campus_id)
        .outerjoin(Shift, Shift.event_id == Event.id)
        .outerjoin(ShiftAssignment, ShiftAssignment.shift_id == Shift.id)
        .outerjoin(Membership, Membership.id == ShiftAssignment.membership_id)
        .where(Event.church_id == church.id)
        .order_by(Event.starts_at, Event.id, Shift.position, Shift.id, Membership.name)
    )

    def format_rows() -> Rows:
        yield SCHEDULE_HEADER
        for title, event_type, campus_name, starts_at, ends_at, *assignment, state in records:
            yield (
                title,
                _format_label(event_type),
                campus_name,
                _format_time(church, starts_at),
                _format_time(church, ends_at),
                *assignment,
                _format_label(state) if state else None,
            )

    return format_rows()


async def _load_task_rows(session: Session, church: Church) -> Rows:
    task_rows = await session.exec(
        select(Task).where(Task.church_id == church.id).order_by(col(Task.created_at), col(Task.id))
    )
    tasks = task_rows.all()
    campus_names = await _load_campus_names(session, church)
    people = await load_people(
        session, (id_ for task in tasks for id_ in (task.assignee_id, task.completed_by_id))
    )

    def format_rows() -> Rows:
        yield TASK_HEADER
        for task in tasks:
            yield (
                task.title,
                "To-Do" if task.status == TaskStatus.TODO else _format_label(task.status),
                people[task.assignee_id].name if task.assignee_id else None,
                campus_names[task.campus_id] if task.campus_id else None,
                _format_time(church, task.due_at),
                _format_label(task.repeat_rule),
                task.details,
                "\n".join(
                    f"[{'x' if item['is_done'] else ' '}] {item['text']}" for item in task.checklist
                ),
                _format_time(church, task.created_at),
                _format_time(church, task.completed_at),
                people[task.completed_by_id].name if task.completed_by_id else None,
            )

    return format_rows()


async def _load_report_rows(session: Session, church: Church) -> Rows:
    """Reads snapshots only, which drafts do not have and which hold no watchlist link."""
    reports = await session.exec(
        select(Incident.id, Incident.snapshot, col(Incident.state))
        .where(Incident.church_id == church.id, Incident.state != IncidentState.DRAFT)
        .order_by(col(Incident.number_year), col(Incident.number_sequence))
    )
    follow_ups = await session.exec(
        select(IncidentFollowUp)
        .where(IncidentFollowUp.church_id == church.id)
        .order_by(col(IncidentFollowUp.created_at))
    )
    follow_up_texts = defaultdict(list)
    for follow_up in follow_ups:
        heading = f"{_format_time(church, follow_up.created_at)}, {follow_up.author_name}"
        follow_up_texts[follow_up.incident_id].append(f"{heading}: {follow_up.body}")

    # A cell each, because together they could pass Excel's limit for one cell.
    follow_up_count = max(map(len, follow_up_texts.values()), default=0)

    def format_rows() -> Rows:
        yield (*REPORT_HEADER, *(f"Follow-up {index + 1}" for index in range(follow_up_count)))
        for incident_id, stored_snapshot, state in reports:
            report = IncidentSnapshot.model_validate(stored_snapshot)
            yield (
                # Excel would read a bare 2027-004 as April 2027.
                f"#{report.number}",
                report.display_title,
                _format_time(church, report.occurred_at),
                report.campus_name,
                f"{report.shift.event_title}, {report.shift.role_name}" if report.shift else None,
                _format_label(report.category),
                SEVERITY_NAMES[report.severity],
                report.location,
                report.narrative,
                report.people_involved,
                len(report.photo_ids),
                _format_time(church, report.submitted_at),
                report.submitter_name,
                _format_label(state),
                *follow_up_texts[incident_id],
                *[None] * (follow_up_count - len(follow_up_texts[incident_id])),
            )

    return format_rows()


_ROW_LOADERS: dict[ExportKind, Callable[[Session, Church], Awaitable[Rows]]] = {
    ExportKind.MEMBERS: _load_member_rows,
    ExportKind.SCHEDULE: _load_schedule_rows,
    ExportKind.TASKS: _load_task_rows,
    ExportKind.REPORTS: _load_report_rows,
}


async def _load_campus_names(session: Session, church: Church) -> dict[UUID, str]:
    return {campus.id: campus.name for campus in await load_campuses(session, church.id)}


def _format_label(value: StrEnum) -> str:
    return value.replace("_", " ").capitalize()


def _format_date(day: date | None) -> str | None:
    return day.isoformat() if day else None


def _format_time(church: Church, instant: datetime | None) -> str | None:
    return f"{church.to_local(instant):%Y-%m-%d %H:%M}" if instant else None
