"""The summary's rows about tasks and reports."""

from sqlalchemy import exists, func
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.incidents import Incident, IncidentFollowUp, IncidentState
from watchpost.models.members import Membership
from watchpost.models.tasks import Task
from watchpost.schemas.operations_summary import (
    MAX_SECTION_LENGTH,
    OverdueTaskSummary,
    SummarySection,
    UnreviewedIncidentSummary,
)
from watchpost.services.people import build_person


async def load_overdue_tasks(
    session: Session, church: Church
) -> SummarySection[OverdueTaskSummary]:
    rows = await session.exec(
        select(Task, Membership, func.count().over())
        .outerjoin(Membership, col(Membership.id) == Task.assignee_id)
        .where(
            Task.church_id == church.id,
            col(Task.completed_at).is_(None),
            col(Task.due_at) < get_now(),
        )
        .order_by(col(Task.due_at), col(Task.id))
        .limit(MAX_SECTION_LENGTH)
    )
    section = SummarySection[OverdueTaskSummary](count=0, items=[])
    for task, assignee, total_count in rows:
        section.count = total_count
        section.items.append(
            OverdueTaskSummary(
                task_id=task.id,
                title=task.title,
                due_at=church.to_optional_local(task.due_at),
                assignee=build_person(assignee) if assignee else None,
            )
        )
    return section


async def load_unreviewed_incidents(
    session: Session, church: Church
) -> SummarySection[UnreviewedIncidentSummary]:
    rows = await session.exec(
        select(Incident, func.count().over())
        .where(
            Incident.church_id == church.id,
            Incident.state == IncidentState.SUBMITTED,
            ~exists().where(col(IncidentFollowUp.incident_id) == Incident.id),
        )
        .order_by(col(Incident.severity).desc(), col(Incident.submitted_at), col(Incident.id))
        .limit(MAX_SECTION_LENGTH)
    )
    section = SummarySection[UnreviewedIncidentSummary](count=0, items=[])
    for incident, total_count in rows:
        section.count = total_count
        section.items.append(
            UnreviewedIncidentSummary(
                incident_id=incident.id,
                number=incident.number,
                title=incident.title,
                category=incident.category,
                severity=incident.severity,
                occurred_at=church.to_optional_local(incident.occurred_at),
            )
        )
    return section
