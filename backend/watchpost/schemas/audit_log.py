from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from watchpost.models.audit import AuditAction
from watchpost.schemas.base import Schema


@dataclass(frozen=True)
class AuditFilters:
    actor_id: UUID | None
    actions: list[AuditAction] | None
    from_date: date | None
    to_date: date | None


class AuditEntryRead(Schema):
    id: UUID
    created_at: datetime
    actor_id: UUID
    actor_name: str
    action: AuditAction
    target_id: UUID | None
    target_label: str
