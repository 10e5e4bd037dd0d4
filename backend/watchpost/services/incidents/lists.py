"""The All Reports, Submissions and Drafts tabs."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func
from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.churches import Campus, Church
from watchpost.models.incidents import Incident, IncidentState
from watchpost.models.members import Membership
from watchpost.schemas.incidents import (
    IncidentCountsRead,
    IncidentFilters,
    IncidentPage,
    IncidentSummaryRead,
    IncidentTab,
)
from watchpost.schemas.members import PersonRead
from watchpost.services.actor import Actor
from watchpost.services.date_ranges import match_date_range
from watchpost.services.incidents.access import match_own_drafts, match_readable_reports
from watchpost.services.incidents.titles import build_display_title
from watchpost.services.pagination import TIME_KEY_ADAPTER, Ordering, PageRequest, fetch_page
from watchpost.services.people import build_photo_url
from watchpost.services.search import match_keywords
from watchpost.services.statements import IDS, NamedRow, select_rows

EXCERPT_LENGTH = 140

_REPORT_ORDERING = Ordering(
    [col(Incident.occurred_at), col(Incident.id)], TIME_KEY_ADAPTER, is_descending=True
)
_DRAFT_ORDERING = Ordering(
    [col(Incident.updated_at), col(Incident.id)], TIME_KEY_ADAPTER, is_descending=True
)


def _select_snapshot_field(field_name: str) -> ColumnElement[str]:
    return func.jsonb_extract_path_text(Incident.snapshot, field_name)


# A report shows the names that its snapshot recorded, and a draft the current ones.
_SUMMARY_STATEMENT = (
    select_rows(
        col(Incident.id),
        col(Incident.state),
        col(Incident.title),
        col(Incident.location),
        col(Incident.category),
        col(Incident.severity),
        col(Incident.occurred_at),
        col(Incident.updated_at),
        col(Incident.revision),
        col(Incident.created_by_id),
        func.left(Incident.narrative, EXCERPT_LENGTH).label("excerpt"),
        func.cardinality(Incident.photo_ids).label("photo_count"),
        _select_snapshot_field("number").label("number"),
        func.coalesce(_select_snapshot_field("campus_name"), Campus.name).label("campus_name"),
        func.coalesce(_select_snapshot_field("submitter_name"), Membership.name).label(
            "author_name"
        ),
        col(Membership.photo_id).label("author_photo_id"),
    )
    .select_from(Incident)
    .join(Membership, col(Membership.id) == Incident.created_by_id)
    .outerjoin(Campus, col(Campus.id) == Incident.campus_id)
    .where(Incident.id == any_(IDS))
)


async def list_incidents(
    session: Session, actor: Actor, filters: IncidentFilters, page: PageRequest
) -> IncidentPage:
    if filters.tab == IncidentTab.DRAFTS:
        is_in_tab, ordering = match_own_drafts(actor), _DRAFT_ORDERING
    else:
        is_in_tab, ordering = match_readable_reports(actor), _REPORT_ORDERING
    # A common keyword matches thousands of rows, so only their keys are sorted.
    statement = select_rows(*ordering.columns).where(
        is_in_tab, *_build_filter_conditions(actor, filters)
    )
    keys, next_cursor = await fetch_page(session, statement, ordering, page)
    return IncidentPage(
        items=await load_summaries(session, actor.church, [key.id for key in keys]),
        next_cursor=next_cursor,
        counts=await count_incidents(session, actor),
    )


async def count_incidents(session: Session, actor: Actor) -> IncidentCountsRead:
    drafts = select(func.count()).where(match_own_drafts(actor))
    open_reports = select(func.count()).where(
        match_readable_reports(actor), Incident.state == IncidentState.SUBMITTED
    )
    rows = await session.exec(select(drafts.scalar_subquery(), open_reports.scalar_subquery()))
    draft_count, open_count = rows.one()
    return IncidentCountsRead(draft_count=draft_count, open_count=open_count)


async def load_summaries(
    session: Session, church: Church, incident_ids: Sequence[UUID]
) -> list[IncidentSummaryRead]:
    """Load summaries in the order of `incident_ids`, which the caller has checked for access."""
    rows = await session.exec(_SUMMARY_STATEMENT, params={"ids": incident_ids})
    summaries = {row.id: _build_summary(church, row) for row in rows}
    return [summaries[incident_id] for incident_id in incident_ids if incident_id in summaries]


def _build_summary(church: Church, row: NamedRow) -> IncidentSummaryRead:
    return IncidentSummaryRead(
        id=row.id,
        state=row.state,
        number=row.number,
        display_title=build_display_title(row),
        excerpt=row.excerpt,
        occurred_at=church.to_optional_local(row.occurred_at),
        campus_name=row.campus_name,
        category=row.category,
        severity=row.severity,
        photo_count=row.photo_count,
        author=PersonRead(
            id=row.created_by_id,
            name=row.author_name,
            photo_url=build_photo_url(row.author_photo_id),
        ),
        updated_at=church.to_local(row.updated_at),
        revision=row.revision,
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
