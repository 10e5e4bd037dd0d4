"""Who may read an incident, and who hears of a change to one."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, true
from sqlmodel import and_, col, or_, select

from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.churches import Church
from watchpost.models.incidents import Incident, IncidentState
from watchpost.models.members import LEADER_ROLES, Membership, MembershipStatus
from watchpost.models.watchlist import IncidentSubjectLink
from watchpost.realtime.emit import emit_to_members
from watchpost.schemas.base import Topic
from watchpost.schemas.incidents import IncidentAudienceRead, SharingImpactRead
from watchpost.schemas.realtime import DataChanged
from watchpost.services.actor import Actor


def match_readable_reports(actor: Actor) -> ColumnElement[bool]:
    can_read_all = actor.is_leader or actor.church.share_reports_team_wide
    return and_(
        Incident.church_id == actor.church.id,
        Incident.state != IncidentState.DRAFT,
        true() if can_read_all else Incident.created_by_id == actor.id,
    )


def match_own_drafts(actor: Actor) -> ColumnElement[bool]:
    return and_(
        Incident.church_id == actor.church.id,
        Incident.state == IncidentState.DRAFT,
        Incident.created_by_id == actor.id,
    )


async def get_report(
    session: Session, actor: Actor, incident_id: UUID, *, lock: bool = False
) -> Incident:
    return await _get_incident(session, incident_id, match_readable_reports(actor), lock=lock)


async def get_draft(session: Session, actor: Actor, incident_id: UUID) -> Incident:
    return await _get_incident(session, incident_id, match_own_drafts(actor), lock=False)


async def get_report_or_draft(
    session: Session, actor: Actor, incident_id: UUID, *, lock: bool = False
) -> Incident:
    condition = or_(match_readable_reports(actor), match_own_drafts(actor))
    return await _get_incident(session, incident_id, condition, lock=lock)


async def read_link_flag(session: Session, actor: Actor, incident: Incident) -> bool | None:
    """Tell a leader whether the incident is linked to a subject. A member always gets None."""
    if not actor.is_leader:
        return None
    return await session.get(IncidentSubjectLink, incident.id) is not None


async def read_audience(session: Session, church: Church, author_id: UUID) -> IncidentAudienceRead:
    reader_counts = await session.exec(
        select(func.count()).where(
            Membership.status == MembershipStatus.ACTIVE, _match_readers(church, author_id)
        )
    )
    return IncidentAudienceRead(
        is_team_wide=church.share_reports_team_wide, reader_count=reader_counts.one()
    )


async def read_sharing_impact(session: Session, actor: Actor) -> SharingImpactRead:
    reports = select(func.count()).where(match_readable_reports(actor))
    members = select(func.count()).where(
        Membership.church_id == actor.church.id,
        Membership.status == MembershipStatus.ACTIVE,
        col(Membership.role).not_in(LEADER_ROLES),
    )
    rows = await session.exec(select(reports.scalar_subquery(), members.scalar_subquery()))
    report_count, member_count = rows.one()
    return SharingImpactRead(report_count=report_count, member_count=member_count)


async def emit_report_changed(session: Session, church: Church, report: Incident) -> None:
    event = DataChanged(topics=[Topic.INCIDENTS])
    await emit_to_members(session, event, _match_readers(church, report.created_by_id))


def _match_readers(church: Church, author_id: UUID) -> ColumnElement[bool]:
    is_author_or_leader = or_(Membership.id == author_id, col(Membership.role).in_(LEADER_ROLES))
    return and_(
        Membership.church_id == church.id,
        true() if church.share_reports_team_wide else is_author_or_leader,
    )


async def _get_incident(
    session: Session, incident_id: UUID, condition: ColumnElement[bool], *, lock: bool
) -> Incident:
    statement = select(Incident).where(Incident.id == incident_id, condition)
    if lock:
        statement = statement.with_for_update(key_share=True)
    incident = (await session.exec(statement)).first()
    if incident is None:
        raise NotFoundError(f"Incident {incident_id} does not exist.")
    return incident
