from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from watchpost.models.schedule import AssignmentState
from watchpost.schemas.base import Name, Schema
from watchpost.schemas.eligibility import AssignmentWarning
from watchpost.schemas.members import PersonRead

MAX_SHIFTS_PER_EVENT = 30

SlotCount = Annotated[int, Field(ge=1, le=20)]
AccoladeIds = Annotated[list[UUID], Field(max_length=20)]


class EditScope(StrEnum):
    """`following` and `all` leave out the other occurrences that have already started."""

    THIS = "this"
    FOLLOWING = "following"
    ALL = "all"


class ShiftDraft(Schema):
    role_name: Name
    slot_count: SlotCount
    required_accolade_ids: AccoladeIds = Field(default_factory=list)


class ShiftCreate(ShiftDraft):
    id: UUID
    scope: EditScope = EditScope.THIS


class ShiftUpdate(Schema):
    role_name: Name | None = None
    slot_count: SlotCount | None = None
    required_accolade_ids: AccoladeIds | None = None
    scope: EditScope = EditScope.THIS


class AssignmentCreate(Schema):
    member_id: UUID
    override: bool = False


class RotationUpdate(Schema):
    # In turn order. The first turn is on the shift that the path names.
    member_ids: Annotated[list[UUID], Field(min_length=1, max_length=100)]
    people_per_turn: SlotCount = 1


class RotationRead(Schema):
    people: list[PersonRead]
    people_per_turn: int


class TurnOutcome(StrEnum):
    ASSIGNED = "assigned"
    ALREADY_ASSIGNED = "already_assigned"
    DECLINED = "declined"
    NO_OPEN_SLOT = "no_open_slot"
    HAS_WARNINGS = "has_warnings"


class RotationTurnRead(Schema):
    shift_id: UUID
    starts_at: datetime
    person: PersonRead
    outcome: TurnOutcome
    warnings: list[AssignmentWarning]


class RequiredAccoladeRead(Schema):
    id: UUID
    name: str


class AssignmentRead(Schema):
    id: UUID
    person: PersonRead
    state: AssignmentState
    # Empty unless the caller is a leader or this person.
    warnings: list[AssignmentWarning]


class ShiftRead(Schema):
    id: UUID
    role_name: str
    slot_count: int
    accepted_count: int
    open_count: int
    is_full: bool
    required_accolades: list[RequiredAccoladeRead]
    # Only leaders get other people's declined assignments.
    assignments: list[AssignmentRead]
    my_state: AssignmentState | None
    my_warnings: list[AssignmentWarning]
    can_accept: bool
    can_decline: bool
    can_assign: bool
    can_rotate: bool
    # Empty if the caller cannot edit the shift.
    edit_scopes: list[EditScope]
    # Present for leaders only.
    rotation: RotationRead | None
