from datetime import datetime
from typing import Annotated
from uuid import UUID

from watchpost.models.emergencies import (
    EmergencyResponse,
    EmergencyStatus,
    EmergencyType,
    TimelineEntryKind,
)
from watchpost.models.incidents import IncidentCategory
from watchpost.schemas.base import Schema, ServerEvent, limit_text
from watchpost.schemas.members import PersonRead


class EmergencyCreate(Schema):
    id: UUID
    campus_id: UUID
    type: EmergencyType
    location: Annotated[str, limit_text(120)] = ""
    is_drill: bool = False


class EmergencyResponseUpdate(Schema):
    response: EmergencyResponse


class EmergencyUpdateCreate(Schema):
    id: UUID
    body: Annotated[str, limit_text(280, min_length=1, multiline=True)]


class EmergencyEnd(Schema):
    is_false_alarm: bool = False


class EmergencyRecipientRead(Schema):
    person: PersonRead
    role_name: str | None
    # Those that have not expired.
    accolade_names: list[str]
    seen_at: datetime | None
    response: EmergencyResponse | None


class EmergencyTimelineEntryRead(Schema):
    id: UUID
    kind: TimelineEntryKind
    # None for an escalation.
    author: PersonRead | None
    # Empty unless `kind` is `update`.
    body: str
    created_at: datetime


class EmergencyIncidentDraft(Schema):
    """Initial values for an incident draft, within the limits of its fields."""

    title: str
    occurred_at: datetime
    campus_id: UUID
    shift_id: UUID | None
    category: IncidentCategory
    location: str
    people_involved: str
    narrative: str


class EmergencyRead(Schema):
    id: UUID
    # Responses and socket events can arrive out of order; the highest revision is current.
    revision: int
    type: EmergencyType
    status: EmergencyStatus
    is_drill: bool
    location: str
    campus_id: UUID
    campus_name: str
    campus_address: str
    emergency_number: str
    raised_by: PersonRead
    raised_at: datetime
    escalated_at: datetime | None
    ended_at: datetime | None
    seen_count: int
    # Responders first and those who have not seen it last. The sender is not among them.
    recipients: list[EmergencyRecipientRead]
    timeline: list[EmergencyTimelineEntryRead]
    # None while the emergency is active.
    incident_draft: EmergencyIncidentDraft | None
    can_respond: bool
    can_end: bool


class EmergencyChanged(ServerEvent):
    """Sent to the sender and the recipients when an emergency is raised, and after each change."""

    event_name = "emergency:changed"

    emergency: EmergencyRead
