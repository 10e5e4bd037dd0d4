from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from watchpost.models.base import Record


class AuditAction(StrEnum):
    CHURCH_CREATED = "church_created"
    CHURCH_UPDATED = "church_updated"
    REPORT_SHARING_ENABLED = "report_sharing_enabled"
    REPORT_SHARING_DISABLED = "report_sharing_disabled"
    CAMPUS_CREATED = "campus_created"
    CAMPUS_UPDATED = "campus_updated"
    CAMPUS_ARCHIVED = "campus_archived"
    CAMPUS_RESTORED = "campus_restored"
    INVITE_SENT = "invite_sent"
    INVITE_CANCELLED = "invite_cancelled"
    MEMBER_JOINED = "member_joined"
    MEMBER_ROLE_CHANGED = "member_role_changed"
    MEMBER_CAMPUSES_CHANGED = "member_campuses_changed"
    MEMBER_DEACTIVATED = "member_deactivated"
    MEMBER_REACTIVATED = "member_reactivated"
    MEMBER_LEFT = "member_left"
    ACCOUNT_DELETED = "account_deleted"
    ROSTER_IMPORTED = "roster_imported"
    DATA_EXPORTED = "data_exported"
    ACCOLADE_GRANTED = "accolade_granted"
    ACCOLADE_REVOKED = "accolade_revoked"
    ASSIGNMENT_WARNING_OVERRIDDEN = "assignment_warning_overridden"
    MESSAGE_REMOVED = "message_removed"
    INCIDENT_CLOSED = "incident_closed"
    INCIDENT_REOPENED = "incident_reopened"
    INCIDENT_EXPORTED = "incident_exported"
    WATCHLIST_LISTED = "watchlist_listed"
    WATCHLIST_SEARCHED = "watchlist_searched"
    SUBJECT_VIEWED = "subject_viewed"
    SUBJECT_PHOTO_VIEWED = "subject_photo_viewed"
    SUBJECT_CREATED = "subject_created"
    SUBJECT_UPDATED = "subject_updated"
    SUBJECT_ARCHIVED = "subject_archived"
    SUBJECT_RESTORED = "subject_restored"
    SUBJECT_NOTE_ADDED = "subject_note_added"
    SUBJECT_LINKED = "subject_linked"
    SUBJECT_UNLINKED = "subject_unlinked"


class AuditLog(Record, table=True):
    """Append-only: a trigger refuses UPDATE and DELETE."""

    __tablename__ = "audit_log"
    __table_args__ = (
        Index(None, "church_id", "created_at", "id"),
        Index(None, "actor_id", "created_at", "id"),
    )

    church_id: UUID = Field(foreign_key="church.id")
    actor_id: UUID = Field(foreign_key="membership.id")
    actor_name: str
    action: AuditAction
    target_id: UUID | None
    # The target as it was named then. Never watchlist text, which stays behind the unlock.
    target_label: str
