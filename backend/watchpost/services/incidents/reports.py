"""Reading a submitted report, and what leaders do with one."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import IdConflictError
from watchpost.models.alerts import AlertSubject
from watchpost.models.audit import AuditAction
from watchpost.models.churches import AlertKind
from watchpost.models.incidents import Incident, IncidentFollowUp, IncidentState
from watchpost.schemas.alerts import AlertContent
from watchpost.schemas.incidents import (
    FollowUpCreate,
    FollowUpRead,
    IncidentRead,
    IncidentSnapshot,
)
from watchpost.schemas.members import PersonRead
from watchpost.services.actor import Actor
from watchpost.services.alerts import create_alerts
from watchpost.services.audit import record_audit_entry
from watchpost.services.incidents.access import (
    emit_report_changed,
    get_report,
    read_audience,
    read_link_flag,
)
from watchpost.services.incidents.photos import build_photo_reads
from watchpost.services.people import load_people
from watchpost.services.records import find_retried_create

_FOLLOW_UPS_STATEMENT = (
    select(IncidentFollowUp)
    .where(IncidentFollowUp.incident_id == bindparam("incident_id"))
    .order_by(col(IncidentFollowUp.created_at), col(IncidentFollowUp.id))
)


async def read_report(session: Session, actor: Actor, incident_id: UUID) -> IncidentRead:
    return await build_report(session, actor, await get_report(session, actor, incident_id))


async def build_report(session: Session, actor: Actor, report: Incident) -> IncidentRead:
    church = actor.church
    snapshot = IncidentSnapshot.model_validate(report.snapshot)
    rows = await session.exec(_FOLLOW_UPS_STATEMENT, params={"incident_id": report.id})
    follow_ups = rows.all()
    author_ids = [follow_up.created_by_id for follow_up in follow_ups]
    people = await load_people(session, [snapshot.submitter_id, report.closed_by_id, *author_ids])
    return IncidentRead(
        id=report.id,
        state=report.state,
        snapshot=snapshot,
        submitter=_build_recorded_person(people, snapshot.submitter_id, snapshot.submitter_name),
        photos=build_photo_reads(report, report.photo_ids),
        follow_ups=[
            FollowUpRead(
                id=follow_up.id,
                author=_build_recorded_person(
                    people, follow_up.created_by_id, follow_up.author_name
                ),
                body=follow_up.body,
                created_at=church.to_local(follow_up.created_at),
            )
            for follow_up in follow_ups
        ],
        closed_at=church.to_optional_local(report.closed_at),
        closed_by=people[report.closed_by_id] if report.closed_by_id else None,
        audience=await read_audience(session, church, report.created_by_id),
        can_review=actor.is_leader,
        is_linked_to_watchlist=await read_link_flag(session, actor, report),
    )


def _build_recorded_person(
    people: Mapping[UUID, PersonRead], membership_id: UUID, recorded_name: str
) -> PersonRead:
    """Combine the name as it was recorded with the current photo."""
    return PersonRead(
        id=membership_id, name=recorded_name, photo_url=people[membership_id].photo_url
    )


async def create_follow_up(
    session: Session, actor: Actor, incident_id: UUID, request: FollowUpCreate
) -> IncidentRead:
    report = await get_report(session, actor, incident_id)
    retried_follow_up = await find_retried_create(session, actor, IncidentFollowUp, request.id)
    if retried_follow_up is None:
        session.add(
            IncidentFollowUp(
                id=request.id,
                church_id=actor.church.id,
                created_by_id=actor.id,
                incident_id=report.id,
                author_name=actor.membership.name,
                body=request.body,
            )
        )
        await _alert_author(session, actor, report)
        await emit_report_changed(session, actor.church, report)
    elif retried_follow_up.incident_id != report.id:
        raise IdConflictError
    return await build_report(session, actor, report)


async def close_report(session: Session, actor: Actor, incident_id: UUID) -> IncidentRead:
    report = await get_report(session, actor, incident_id, lock=True)
    if report.state != IncidentState.CLOSED:
        report.state = IncidentState.CLOSED
        report.closed_at, report.closed_by_id = get_now(), actor.id
        record_report_action(session, actor, AuditAction.INCIDENT_CLOSED, report)
        await emit_report_changed(session, actor.church, report)
    return await build_report(session, actor, report)


async def reopen_report(session: Session, actor: Actor, incident_id: UUID) -> IncidentRead:
    report = await get_report(session, actor, incident_id, lock=True)
    if report.state == IncidentState.CLOSED:
        report.state = IncidentState.SUBMITTED
        report.closed_at = report.closed_by_id = None
        record_report_action(session, actor, AuditAction.INCIDENT_REOPENED, report)
        await emit_report_changed(session, actor.church, report)
    return await build_report(session, actor, report)


def build_audit_label(incident: Incident) -> str:
    return f"Report {incident.number}" if incident.number else ""


def record_report_action(
    session: Session, actor: Actor, action: AuditAction, report: Incident
) -> None:
    record_audit_entry(session, actor, action, report.id, build_audit_label(report))


async def _alert_author(session: Session, actor: Actor, report: Incident) -> None:
    content = AlertContent(
        kind=AlertKind.INCIDENT,
        title=f"Follow-up on report {report.number}",
        body=f"{actor.membership.name} added a follow-up to your report.",
        subject=AlertSubject.INCIDENT,
        subject_id=report.id,
    )
    await create_alerts(session, actor.church, {report.created_by_id} - {actor.id}, content)
