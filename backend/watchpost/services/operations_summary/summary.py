"""What is not ready, for leaders."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import and_
from sqlmodel import col

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.schedule import AssignmentState, Event, Shift
from watchpost.schemas.base import ItemT
from watchpost.schemas.operations_summary import (
    MAX_SECTION_LENGTH,
    OperationsSummaryRead,
    SlotFillSummary,
    SummarySection,
)
from watchpost.services.actor import Actor
from watchpost.services.duty import load_duties
from watchpost.services.operations_summary import backlog, staffing, trends
from watchpost.services.schedule.slots import load_shifts
from watchpost.services.substitutions.reading import build_request, load_open_requests

SUMMARY_HORIZON = timedelta(days=7)


async def read_operations_summary(session: Session, actor: Actor) -> OperationsSummaryRead:
    church, now = actor.church, get_now()
    # Through the end of the seventh day, so that a Sunday morning shows all of next Sunday.
    horizon_end = church.get_day_start(church.get_today() + SUMMARY_HORIZON + timedelta(days=1))
    is_upcoming = and_(col(Event.ends_at) > now, col(Event.starts_at) < horizon_end)
    shifts = await load_shifts(session, church.id, is_upcoming)
    shift_ids = [shift.id for shift, _ in shifts]
    duties = await load_duties(session, church.id, col(Shift.id).in_(shift_ids))
    slot_counts = staffing.count_shift_slots(shifts, duties)
    requests = await load_open_requests(session, church, is_upcoming)
    unanswered_assignments = [
        staffing.build_assignment(church, duty)
        for duty in duties
        if duty.assignment.state == AssignmentState.ASSIGNED
        and not slot_counts[duty.shift.id].is_full
    ]
    sections: dict[str, SummarySection[Any]] = {
        "open_shifts": _build_section(
            await staffing.list_open_shifts(session, church, shifts, slot_counts)
        ),
        "unanswered_assignments": _build_section(unanswered_assignments),
        "substitution_requests": _build_section(
            [build_request(church, context) for context in requests]
        ),
        "unqualified_assignments": _build_section(
            await staffing.list_unqualified_assignments(session, church, duties)
        ),
        "unreachable_members": _build_section(
            await staffing.list_unreachable_members(session, church, duties)
        ),
        "overdue_tasks": await backlog.load_overdue_tasks(session, church),
        "unreviewed_incidents": await backlog.load_unreviewed_incidents(session, church),
    }
    return OperationsSummaryRead(
        **sections,
        total_count=sum(section.count for section in sections.values()),
        incident_months=await trends.list_incident_months(session, church),
        upcoming_slots=SlotFillSummary(
            slot_count=sum(counts.slot_count for counts in slot_counts.values()),
            accepted_count=sum(counts.accepted_count for counts in slot_counts.values()),
        ),
        past_slots=await trends.count_past_slots(session, church),
    )


def _build_section(rows: Sequence[ItemT]) -> SummarySection[ItemT]:
    return SummarySection(count=len(rows), items=list(rows[:MAX_SECTION_LENGTH]))
