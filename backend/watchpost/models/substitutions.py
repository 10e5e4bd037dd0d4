from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from watchpost.models.base import ChurchRecord


class SubstitutionStatus(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    WITHDRAWN = "withdrawn"


class SubstitutionRequest(ChurchRecord, table=True):
    """Changed only under the shift's row lock. `created_by_id` is the requester.

    A trigger withdraws an open request when its assignment is declined.
    """

    __tablename__ = "substitution_request"
    __table_args__ = (
        Index(None, "assignment_id"),
        Index(
            None,
            "church_id",
            "assignment_id",
            unique=True,
            postgresql_where=text("status = 'OPEN'"),
        ),
        CheckConstraint(
            "(status = 'ACCEPTED') = (substitute_id IS NOT NULL)", name="accepted_has_substitute"
        ),
    )

    assignment_id: UUID = Field(foreign_key="shift_assignment.id", ondelete="CASCADE")
    note: str
    status: SubstitutionStatus = SubstitutionStatus.OPEN
    alerted_count: int = 0
    substitute_id: UUID | None = Field(default=None, foreign_key="membership.id")
