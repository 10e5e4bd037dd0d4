from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from watchpost.schemas.availability import InclusiveDateRange
from watchpost.schemas.base import Schema
from watchpost.schemas.eligibility import AssignmentWarning
from watchpost.schemas.members import PersonRead, TeammateRead

# At about 120 bytes per `ProposedAssignment`, a whole proposal fits the 1 MB body limit.
MAX_SLOT_COUNT = 6000


class UnfilledReason(StrEnum):
    """The rule that excluded the last remaining people. The rules apply in this order."""

    # Nobody belongs to the campus, apart from those on the shift.
    NO_CAMPUS_MEMBERS = "no_campus_members"
    NOBODY_QUALIFIED = "nobody_qualified"
    # Unavailable, in an off week, or has declined the shift.
    NOBODY_AVAILABLE = "nobody_available"
    # Has another shift on that day.
    ALREADY_SERVING = "already_serving"
    MONTHLY_MAXIMUM = "monthly_maximum"


class SkipReason(StrEnum):
    SHIFT_REMOVED = "shift_removed"
    EVENT_STARTED = "event_started"
    MEMBER_DEACTIVATED = "member_deactivated"
    DECLINED = "declined"
    NO_OPEN_SLOT = "no_open_slot"
    WARNINGS = "warnings"
    OTHER_CAMPUS = "other_campus"
    ALREADY_SERVING = "already_serving"


class AutoFillRequest(InclusiveDateRange):
    # None for every campus that is not archived.
    campus_id: UUID | None = None


class ProposedShiftRead(Schema):
    """`unfilledReason` is set if `people` are fewer than `openCount`."""

    id: UUID
    role_name: str
    event_id: UUID
    event_title: str
    campus_name: str
    starts_at: datetime
    ends_at: datetime
    open_count: int
    people: list[TeammateRead]
    unfilled_reason: UnfilledReason | None


class ProposedLoadRead(Schema):
    """`totalCount` is the person's existing and proposed shifts in the date range."""

    person: TeammateRead
    proposed_count: int
    total_count: int


class AutoFillProposalRead(Schema):
    open_count: int
    proposed_count: int
    # Those with an open slot that have not started, earliest first.
    shifts: list[ProposedShiftRead]
    # Every member of the requested campuses, by name.
    loads: list[ProposedLoadRead]


class ProposedAssignment(Schema):
    """`override` lifts the warnings, the campus rule and the rule of one shift a day."""

    shift_id: UUID
    member_id: UUID
    override: bool = False


class AutoFillPublish(Schema):
    assignments: Annotated[list[ProposedAssignment], Field(min_length=1, max_length=MAX_SLOT_COUNT)]


class SkippedAssignmentRead(Schema):
    """If `canOverride`, publishing it again with `override` assigns the person."""

    shift_id: UUID
    person: PersonRead
    reason: SkipReason
    warnings: list[AssignmentWarning]
    can_override: bool


class AutoFillResultRead(Schema):
    """`assignedCount` includes assignments that already existed, so a retry reports the same."""

    assigned_count: int
    skipped: list[SkippedAssignmentRead]
