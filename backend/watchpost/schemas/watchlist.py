from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from watchpost.models.watchlist import RiskLevel, SubjectStatus
from watchpost.schemas.base import Name, Schema, limit_text
from watchpost.schemas.incidents import IncidentSummaryRead, PhotoIds
from watchpost.schemas.members import PersonRead

SubjectDescription = Annotated[str, limit_text(5000, multiline=True)]


class SubjectCreate(Schema):
    id: UUID
    alias: Name
    description: SubjectDescription = ""
    risk_level: RiskLevel
    photo_ids: PhotoIds = Field(default_factory=list)


class SubjectUpdate(Schema):
    """Holds only what changed, so that two leaders' concurrent edits both apply."""

    alias: Name | None = None
    description: SubjectDescription | None = None
    risk_level: RiskLevel | None = None
    added_photo_ids: PhotoIds = Field(default_factory=list)
    removed_photo_ids: PhotoIds = Field(default_factory=list)


class SubjectNoteCreate(Schema):
    id: UUID
    body: Annotated[str, limit_text(5000, min_length=1, multiline=True)]


class SubjectNoteRead(Schema):
    id: UUID
    author: PersonRead
    body: str
    created_at: datetime


class SubjectPhotoRead(Schema):
    id: UUID
    url: str


class SubjectSummaryRead(Schema):
    id: UUID
    alias: str
    risk_level: RiskLevel
    status: SubjectStatus
    photo_url: str | None
    updated_at: datetime


class SubjectRead(Schema):
    id: UUID
    alias: str
    description: str
    risk_level: RiskLevel
    status: SubjectStatus
    photos: list[SubjectPhotoRead]
    notes: list[SubjectNoteRead]
    incidents: list[IncidentSummaryRead]
    created_by: PersonRead
    created_at: datetime
    updated_at: datetime


class SubjectLinkUpdate(Schema):
    subject_id: UUID


class SubjectLinkRead(Schema):
    subject: SubjectSummaryRead | None
