"""The summary's figures for the last twelve months."""

from collections import Counter
from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import ARRAY, DateTime, func, literal
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.incidents import Incident, IncidentCategory, IncidentState
from watchpost.models.schedule import AssignmentState, Event, Shift, ShiftAssignment
from watchpost.schemas.operations_summary import (
    IncidentCategoryCount,
    IncidentMonthSummary,
    SlotFillSummary,
)

MONTH_COUNT = 12


async def list_incident_months(session: Session, church: Church) -> list[IncidentMonthSummary]:
    first_month = _get_first_month(church)
    first_days = [first_month + relativedelta(months=index) for index in range(MONTH_COUNT + 1)]
    boundaries = [church.get_day_start(first_day) for first_day in first_days]
    month_number = func.width_bucket(
        Incident.occurred_at, literal(boundaries, ARRAY(DateTime(timezone=True)))
    ).label("month_number")
    rows = await session.exec(
        select(month_number, Incident.category, func.count())
        .where(
            Incident.church_id == church.id,
            Incident.state != IncidentState.DRAFT,
            col(Incident.occurred_at) >= boundaries[0],
        )
        .group_by(month_number, col(Incident.category))
    )
    counts = Counter({(number, category): count for number, category, count in rows})
    return [
        IncidentMonthSummary(
            first_day=first_day,
            total_count=sum(counts[number, category] for category in IncidentCategory),
            categories=[
                IncidentCategoryCount(category=category, count=counts[number, category])
                for category in IncidentCategory
            ],
        )
        for number, first_day in enumerate(first_days[:-1], start=1)
    ]


async def count_past_slots(session: Session, church: Church) -> SlotFillSummary:
    now = get_now()
    is_past = (
        col(Event.church_id) == church.id,
        col(Event.starts_at).between(church.get_day_start(_get_first_month(church)), now),
        col(Event.ends_at) <= now,
    )
    slot_count = select(func.coalesce(func.sum(Shift.slot_count), 0)).join(Event).where(*is_past)
    accepted_count = (
        select(func.count())
        .select_from(ShiftAssignment)
        .join(Shift)
        .join(Event)
        .where(ShiftAssignment.state == AssignmentState.ACCEPTED, *is_past)
    )
    rows = await session.exec(
        select(slot_count.scalar_subquery(), accepted_count.scalar_subquery())
    )
    counts = rows.one()
    return SlotFillSummary(slot_count=counts[0], accepted_count=counts[1])


def _get_first_month(church: Church) -> date:
    return church.get_today() + relativedelta(months=1 - MONTH_COUNT, day=1)
