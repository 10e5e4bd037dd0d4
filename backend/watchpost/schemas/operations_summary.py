from datetime import date, datetime
from enum import StrEnum
from typing import Generic
from uuid import UUID

from watchpost.models.incidents import IncidentCategory
from watchpost.schemas.base import ItemT, Schema
from watchpost.schemas.duty import DutyRead
from watchpost.schemas.eligibility import AssignmentWarning
from watchpost.schemas.members import PersonRead
from watchpost.schemas.substitutions import SubstitutionRequestRead

MAX_SECTION_LENGTH = 50


class SummarySection(Schema, Generic[ItemT]):
    """`items` holds the 50 most urgent rows at most; `count` counts them all."""

    count: int
    items: list[ItemT]


class OpenShiftSummary(Schema):
    shift_id: UUID
    role_name: str
    event_id: UUID
    event_title: str
    campus_name: str
    starts_at: datetime
    slot_count: int
    open_count: int


class AssignmentSummary(DutyRead):
    person: PersonRead
    phone: str | None


class UnqualifiedAssignmentSummary(AssignmentSummary):
    # Expired and missing accolades only.
    warnings: list[AssignmentWarning]


class UnreachableReason(StrEnum):
    NOT_JOINED = "not_joined"
    EMERGENCY_ALERTS_MUTED = "emergency_alerts_muted"
    NO_PUSH_DEVICE = "no_push_device"


class UnreachableMemberSummary(AssignmentSummary):
    """A member, with their earliest assignment."""

    reason: UnreachableReason


class OverdueTaskSummary(Schema):
    task_id: UUID
    title: str
    due_at: datetime
    assignee: PersonRead | None


class UnreviewedIncidentSummary(Schema):
    incident_id: UUID
    number: str
    title: str
    category: IncidentCategory
    severity: int
    occurred_at: datetime


class IncidentCategoryCount(Schema):
    category: IncidentCategory
    count: int


class IncidentMonthSummary(Schema):
    first_day: date
    total_count: int
    # Every category, in one order for all months.
    categories: list[IncidentCategoryCount]


class SlotFillSummary(Schema):
    slot_count: int
    accepted_count: int


class OperationsSummaryRead(Schema):
    # The sum of the sections' counts.
    total_count: int
    # These five cover the next 7 days.
    open_shifts: SummarySection[OpenShiftSummary]
    unanswered_assignments: SummarySection[AssignmentSummary]
    substitution_requests: SummarySection[SubstitutionRequestRead]
    unqualified_assignments: SummarySection[UnqualifiedAssignmentSummary]
    unreachable_members: SummarySection[UnreachableMemberSummary]
    overdue_tasks: SummarySection[OverdueTaskSummary]
    # Submitted reports that are neither closed nor followed up.
    unreviewed_incidents: SummarySection[UnreviewedIncidentSummary]
    # Twelve months, ending with the current one.
    incident_months: list[IncidentMonthSummary]
    # The next 7 days, and the ended events of those twelve months.
    upcoming_slots: SlotFillSummary
    past_slots: SlotFillSummary
