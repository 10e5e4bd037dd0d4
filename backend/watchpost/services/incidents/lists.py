"""The All Reports, Submissions and Drafts tabs."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func
from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.incidents import Incident, IncidentState
from watchpost.schemas.incidents import (
    IncidentCountsRead,
    IncidentFilters,
    IncidentPage,
    IncidentSnapshot,
    IncidentSummaryRead,
    IncidentTab,
)
from watchpost.schemas.members import PersonRead
from watchpost.services.actor import Actor
from watchpost.services.campuses import load_campuses
from watchpost.services.date_ranges import match_date_range
from watchpost.services.incidents.access import match_own_drafts, match_readable_reports
from watchpost.services.incidents.reports import build_recorded_person
from watchpost.services.incidents.titles import build_display_title
from watchpost.services.pagination import Ordering, PageRequest, fetch_page
from watchpost.services.people import build_person, load_people
from watchpost.services.search import match_keywords

EXCERPT_LENGTH = 140

_KEY_ADAPTER = TypeAdapter(tuple[datetime, UUID])
_REPORT_ORDERING = Ordering(
    [col(Incident.occurred_at), col(Incident.id)], _KEY_ADAPTER, is_descending=True
)
_DRAFT_ORDERING = Ordering(
    [col(Incident.updated_at), col(Incident.id)], _KEY_ADAPTER, is_descending=True
)


async def list_incidents(
    session: Session, actor: Actor, filters: IncidentFilters, page: PageRequest
) -> IncidentPage:
    statement = select(Incident).where(*_build_filter_conditions(actor, filters))
    if filters.tab == IncidentTab.DRAFTS:
        statement = statement.where(match_own_drafts(actor))
        drafts, next_cursor = await fetch_page(session, statement, _DRAFT_ORDERING, page)
        items = await _build_draft_summaries(session, actor, drafts)
    else:
        statement = statement.where(match_readable_reports(actor))
        reports, next_cursor = await fetch_page(session, statement, _REPORT_ORDERING, page)
        items = await build_report_summaries(session, actor.church, reports)
    counts = await count_incidents(session, actor)
    return IncidentPage(items=items, next_cursor=next_cursor, counts=counts)


async def count_incidents(session: Session, actor: Actor) -> IncidentCountsRead:
    drafts = select(func.count()).where(match_own_drafts(actor))
    open_reports = select(func.count()).where(
        match_readable_reports(actor), Incident.state == IncidentState.SUBMITTED
    )
    rows = await session.exec(select(drafts.scalar_subquery(), open_reports.scalar_subquery()))
    draft_count, open_count = rows.one()
    return IncidentCountsRead(draft_count=draft_count, open_count=open_count)


async def build_report_summaries(
    session: Session, church: Church, reports: Sequence[Incident]
) -> list[IncidentSummaryRead]:
    people = await load_people(session, [report.created_by_id for report in reports])
    summaries = []
    for report in reports:
        snapshot = IncidentSnapshot.model_validate(report.snapshot)
        author = build_recorded_person(people, report.created_by_id, snapshot.submitter_name)
        summaries.append(_build_summary(church, report, author, snapshot.campus_name))
    return summaries


async def _build_draft_summaries(
    session: Session, actor: Actor, drafts: Sequence[Incident]
) -> list[IncidentSummaryRead]:
    campus_names: dict[UUID | None, str] = {
        campus.id: campus.name for campus in await load_campuses(session, actor.church.id)
    }
    author = build_person(actor.membership)
    return [
        _build_summary(actor.church, draft, author, campus_names.get(draft.campus_id))
        for draft in drafts
    ]


def _build_summary(
    church: Church, incident: Incident, author: PersonRead, campus_name: str | None
) -> IncidentSummaryRead:
    return IncidentSummaryRead(
        id=incident.id,
        state=incident.state,
        number=incident.number,
        display_title=build_display_title(incident),
        excerpt=incident.narrative[:EXCERPT_LENGTH],
        occurred_at=church.to_optional_local(incident.occurred_at),
        campus_name=campus_name,
        category=incident.category,
        severity=incident.severity,
        photo_count=len(incident.photo_ids),
        author=author,
        updated_at=church.to_local(incident.updated_at),
        revision=incident.revision,
    )


def _build_filter_conditions(actor: Actor, filters: IncidentFilters) -> list[ColumnElement[bool]]:
    conditions = [
        match_keywords(col(Incident.search_vector), filters.search),
        match_date_range(
            actor.church, col(Incident.occurred_at), filters.from_date, filters.to_date
        ),
    ]
    if filters.tab == IncidentTab.SUBMISSIONS:
        conditions.append(col(Incident.created_by_id) == actor.id)
    if filters.campus_id:
        conditions.append(col(Incident.campus_id) == filters.campus_id)
    if filters.category:
        conditions.append(col(Incident.category) == filters.category)
    if filters.severity:
        conditions.append(col(Incident.severity) == filters.severity)
    if filters.state:
        conditions.append(col(Incident.state) == IncidentState(filters.state))
    return conditions
