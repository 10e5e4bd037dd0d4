from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Column, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from watchpost.clock import get_now
from watchpost.models.base import ChurchRecord
from watchpost.models.search import build_search_field, build_search_index

SEVERITY_NAMES = {1: "Low", 2: "Moderate", 3: "High", 4: "Critical"}


class IncidentCategory(StrEnum):
    MEDICAL = "medical"
    DISTURBANCE = "disturbance"
    THEFT = "theft"
    SUSPICIOUS = "suspicious"
    OTHER = "other"


class IncidentState(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    CLOSED = "closed"


class Incident(ChurchRecord, table=True):
    """A draft or a submitted report. `created_by_id` is its author.

    Once `snapshot` is set, triggers refuse DELETE and any UPDATE other than of `state`,
    `closed_at`, `closed_by_id` and `shift_id`.
    """

    __table_args__ = (
        UniqueConstraint("church_id", "number_year", "number_sequence"),
        Index(None, "church_id", "occurred_at", "id"),
        Index(None, "created_by_id", "occurred_at", "id"),
        Index(None, "church_id", "state", "created_by_id"),
        build_search_index(),
        CheckConstraint("severity BETWEEN 1 AND 4", name="severity_range"),
        CheckConstraint("cardinality(photo_ids) <= 10", name="photo_count_limit"),
        CheckConstraint("(state = 'DRAFT') = (snapshot IS NULL)", name="submitted_has_snapshot"),
        CheckConstraint("(state = 'CLOSED') = (closed_at IS NOT NULL)", name="closed_has_time"),
        CheckConstraint(
            "state = 'DRAFT' OR num_nulls(campus_id, category, severity, occurred_at) = 0",
            name="submitted_is_complete",
        ),
        CheckConstraint(
            "state = 'DRAFT' OR num_nulls(submitted_at, number_year, number_sequence) = 0",
            name="submitted_has_number",
        ),
    )

    created_by_id: UUID = Field(foreign_key="membership.id")
    state: IncidentState = IncidentState.DRAFT
    title: str = ""
    campus_id: UUID | None = Field(default=None, foreign_key="campus.id")
    shift_id: UUID | None = Field(
        default=None, foreign_key="shift.id", ondelete="SET NULL", index=True
    )
    category: IncidentCategory | None = None
    severity: int | None = None
    occurred_at: datetime | None = None
    location: str = ""
    narrative: str = ""
    people_involved: str = ""
    # Not a link table, because a draft lists photos before they are uploaded.
    photo_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False)
    )
    search_vector: str = build_search_field()

    revision: int = 0
    # The last revision that each phone saved, by `DeviceSession` id.
    device_revisions: dict[str, int] = Field(
        default_factory=dict, sa_column=Column(JSONB, nullable=False)
    )
    updated_at: datetime = Field(default_factory=get_now)

    submitted_at: datetime | None = None
    number_year: int | None = None
    number_sequence: int | None = None
    # A serialized `IncidentSnapshot`.
    snapshot: dict[str, Any] | None = Field(
        default=None, sa_column=Column(JSONB(none_as_null=True))
    )
    closed_at: datetime | None = None
    closed_by_id: UUID | None = Field(default=None, foreign_key="membership.id")

    @property
    def number(self) -> str | None:
        """Formatted as `2027-004`; None for a draft."""
        return f"{self.number_year}-{self.number_sequence:03}" if self.number_sequence else None


class IncidentFollowUp(ChurchRecord, table=True):
    """Append-only: a trigger refuses UPDATE and DELETE. `created_by_id` is its author."""

    __tablename__ = "incident_follow_up"

    created_by_id: UUID = Field(foreign_key="membership.id")
    incident_id: UUID = Field(foreign_key="incident.id", index=True)
    author_name: str
    body: str
