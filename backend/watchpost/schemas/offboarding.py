from datetime import datetime
from uuid import UUID

from watchpost.schemas.base import Schema


class ReleasedShiftRead(Schema):
    id: UUID
    role_name: str
    event_id: UUID
    event_title: str
    starts_at: datetime


class OffboardingImpactRead(Schema):
    """What ending a membership would change."""

    # The earliest of `future_shift_count`.
    future_shifts: list[ReleasedShiftRead]
    future_shift_count: int
    rotation_count: int
    open_task_count: int
    # True for the last admin, whose membership cannot end until someone else is an admin.
    requires_handover: bool


class DeactivationImpactRead(OffboardingImpactRead):
    # True for a leader or an admin: link to the audit log, filtered to this member.
    has_audit_trail: bool


class DepartureImpactRead(OffboardingImpactRead):
    # The drafts that would be deleted.
    draft_count: int
    # True if nobody would have access to the church afterwards. Its open invites are cancelled.
    is_only_member: bool
