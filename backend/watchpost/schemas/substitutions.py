from datetime import datetime
from typing import Annotated
from uuid import UUID

from watchpost.models.substitutions import SubstitutionStatus
from watchpost.schemas.base import Schema, limit_text
from watchpost.schemas.members import PersonRead


class SubstitutionRequestCreate(Schema):
    id: UUID
    shift_id: UUID
    note: Annotated[str, limit_text(200)] = ""


class SubstitutionRequestRead(Schema):
    id: UUID
    status: SubstitutionStatus
    requester: PersonRead
    note: str
    # How many teammates were alerted when the request was made.
    alerted_count: int
    shift_id: UUID
    role_name: str
    event_id: UUID
    event_title: str
    campus_name: str
    starts_at: datetime
    ends_at: datetime


class SubstitutionRequestsRead(Schema):
    """Open requests, earliest shift first."""

    own: list[SubstitutionRequestRead]
    # Those at the caller's campuses that the caller can accept.
    available: list[SubstitutionRequestRead]
    # The rest of the church's. Empty unless the caller is a leader.
    others: list[SubstitutionRequestRead]
