from datetime import datetime
from uuid import UUID

from watchpost.models.schedule import AssignmentState
from watchpost.schemas.base import Schema


class OwnShiftRead(Schema):
    """One of the caller's shifts. `id` is the shift's."""

    id: UUID
    role_name: str
    state: AssignmentState
    event_id: UUID
    event_title: str
    campus_id: UUID
    campus_name: str
    starts_at: datetime
    ends_at: datetime
