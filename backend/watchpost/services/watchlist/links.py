"""Links from incidents to subjects. A link writes no incident column and creates no alert."""

from uuid import UUID

from watchpost.database import Session
from watchpost.models.audit import AuditAction
from watchpost.models.incidents import Incident
from watchpost.models.watchlist import IncidentSubjectLink, WatchSubject
from watchpost.realtime.emit import emit_leader_data_changed
from watchpost.schemas.base import Topic
from watchpost.schemas.watchlist import SubjectLinkRead
from watchpost.services.actor import Actor
from watchpost.services.audit import record_audit_entry
from watchpost.services.incidents.access import get_report_or_draft
from watchpost.services.incidents.reports import build_audit_label
from watchpost.services.records import get_record
from watchpost.services.watchlist.reads import build_subject_summaries


async def read_link(session: Session, actor: Actor, incident_id: UUID) -> SubjectLinkRead:
    incident = await get_report_or_draft(session, actor, incident_id)
    link = await session.get(IncidentSubjectLink, incident.id)
    if link is None:
        return SubjectLinkRead(subject=None)
    subject = await get_record(session, actor, WatchSubject, link.subject_id)
    record_audit_entry(session, actor, AuditAction.SUBJECT_VIEWED, subject.id)
    [summary] = await build_subject_summaries(session, actor, [subject])
    return SubjectLinkRead(subject=summary)


async def link_subject(session: Session, actor: Actor, incident_id: UUID, subject_id: UUID) -> None:
    incident = await get_report_or_draft(session, actor, incident_id, lock=True)
    subject = await get_record(session, actor, WatchSubject, subject_id)
    link = await session.get(IncidentSubjectLink, incident.id)
    if link is None:
        session.add(IncidentSubjectLink(incident_id=incident.id, subject_id=subject.id))
    elif link.subject_id == subject.id:
        return
    else:
        await _record_change(
            session, actor, AuditAction.SUBJECT_UNLINKED, incident, link.subject_id
        )
        link.subject_id = subject.id
    await _record_change(session, actor, AuditAction.SUBJECT_LINKED, incident, subject.id)


async def unlink_subject(session: Session, actor: Actor, incident_id: UUID) -> None:
    incident = await get_report_or_draft(session, actor, incident_id, lock=True)
    if link := await session.get(IncidentSubjectLink, incident.id):
        await session.delete(link)
        await _record_change(
            session, actor, AuditAction.SUBJECT_UNLINKED, incident, link.subject_id
        )


async def _record_change(
    session: Session, actor: Actor, action: AuditAction, incident: Incident, subject_id: UUID
) -> None:
    record_audit_entry(session, actor, action, subject_id, build_audit_label(incident))
    if incident.snapshot:
        await emit_leader_data_changed(session, actor.church.id, Topic.WATCHLIST, Topic.INCIDENTS)
