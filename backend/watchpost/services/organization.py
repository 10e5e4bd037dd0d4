"""The church's settings."""

from watchpost.database import Session
from watchpost.models.audit import AuditAction
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.base import Topic
from watchpost.schemas.churches import ChurchRead
from watchpost.schemas.organization import ChurchUpdate
from watchpost.services.actor import Actor
from watchpost.services.audit import record_audit_entry


async def update_church(session: Session, actor: Actor, update: ChurchUpdate) -> ChurchRead:
    church = actor.church
    # Locked, so that the audit entries describe what this request changed.
    await session.refresh(church, with_for_update={"key_share": True})
    before = ChurchRead.model_validate(church)
    church.sqlmodel_update(update.model_dump(mode="json", exclude_none=True, by_alias=False))
    after = ChurchRead.model_validate(church)
    if after == before:
        return after

    topics = [Topic.ACCOUNT, Topic.EMERGENCIES, Topic.AUDIT]
    if after.share_reports_team_wide != before.share_reports_team_wide:
        action = (
            AuditAction.REPORT_SHARING_ENABLED
            if after.share_reports_team_wide
            else AuditAction.REPORT_SHARING_DISABLED
        )
        record_audit_entry(session, actor, action, church.id, church.name)
        topics.append(Topic.INCIDENTS)
    if changes := _describe_changes(before, after):
        record_audit_entry(
            session, actor, AuditAction.CHURCH_UPDATED, church.id, "; ".join(changes)
        )
    await emit_data_changed(session, church.id, *topics)
    return after


def _describe_changes(before: ChurchRead, after: ChurchRead) -> list[str]:
    """Describe each change but report sharing, which has its own audit actions."""
    changes = []
    if after.name != before.name:
        changes.append(f"Name: {before.name} to {after.name}")
    if after.emergency_number != before.emergency_number:
        changes.append(f"Emergency number: {before.emergency_number} to {after.emergency_number}")
    if after.allow_profile_photos != before.allow_profile_photos:
        changes.append(f"Profile photos {'on' if after.allow_profile_photos else 'off'}")
    for kind in sorted(set(before.alert_kinds) ^ set(after.alert_kinds)):
        changes.append(f"{kind.capitalize()} alerts {'on' if kind in after.alert_kinds else 'off'}")
    return changes
