from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field, SQLModel

from watchpost.clock import get_now
from watchpost.models.base import ChurchRecord


class ResourceKind(StrEnum):
    SOP = "sop"
    PDF = "pdf"
    VIDEO = "video"
    LINK = "link"


class Resource(ChurchRecord, table=True):
    __table_args__ = (
        Index(None, "church_id", "folder"),
        CheckConstraint("(kind = 'SOP') = (body IS NOT NULL)", name="sop_has_body"),
        CheckConstraint("(kind = 'LINK') = (url IS NOT NULL)", name="link_has_url"),
        CheckConstraint("(kind IN ('PDF', 'VIDEO')) = (media_id IS NOT NULL)", name="has_file"),
        CheckConstraint("required_version BETWEEN 1 AND version", name="version_range"),
    )

    # A folder is only this name, so it exists for as long as it holds a resource.
    folder: str
    title: str
    kind: ResourceKind
    # Markdown.
    body: str | None = None
    url: str | None = None
    media_id: UUID | None = Field(default=None, foreign_key="media.id", unique=True)
    # True for an emergency protocol.
    is_pinned: bool = False
    version: int = 1
    # The lowest version whose acknowledgement still counts as trained.
    required_version: int = 1
    # When and by whom the current version was saved.
    updated_at: datetime = Field(default_factory=get_now)
    updated_by_id: UUID = Field(foreign_key="membership.id")


class ResourceAcknowledgement(SQLModel, table=True):
    """A member's "Mark as trained" on one version of a resource."""

    __tablename__ = "resource_acknowledgement"

    resource_id: UUID = Field(foreign_key="resource.id", ondelete="CASCADE", primary_key=True)
    membership_id: UUID = Field(foreign_key="membership.id", primary_key=True, index=True)
    version: int = Field(primary_key=True)
    created_at: datetime = Field(default_factory=get_now)
