from uuid import UUID

from watchpost.database import Session
from watchpost.models.audit import AuditAction, AuditLog
from watchpost.services.actor import Actor


def record_audit_entry(
    session: Session,
    actor: Actor,
    action: AuditAction,
    target_id: UUID | None = None,
    target_label: str = "",
) -> None:
    session.add(
        AuditLog(
            church_id=actor.church.id,
            actor_id=actor.id,
            actor_name=actor.membership.name,
            action=action,
            target_id=target_id,
            target_label=target_label,
        )
    )
