from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from watchpost.clock import get_now
from watchpost.models.base import ChurchRecord
from watchpost.models.search import build_search_field, build_search_index


class RiskLevel(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class SubjectStatus(StrEnum):
    ACTIVE = "active"
    ARCHIVED = "archived"


class WatchSubject(ChurchRecord, table=True):
    __tablename__ = "watch_subject"
    __table_args__ = (Index(None, "church_id", "status", "updated_at", "id"), build_search_index())

    created_by_id: UUID = Field(foreign_key="membership.id")
    alias: str
    description: str = ""
    risk_level: RiskLevel
    status: SubjectStatus = SubjectStatus.ACTIVE
    search_vector: str = build_search_field()
    updated_at: datetime = Field(default_factory=get_now)


class WatchPhoto(SQLModel, table=True):
    __tablename__ = "watch_photo"

    media_id: UUID = Field(foreign_key="media.id", primary_key=True)
    subject_id: UUID = Field(foreign_key="watch_subject.id", index=True)
    position: int


class WatchNote(ChurchRecord, table=True):
    __tablename__ = "watch_note"
    __table_args__ = (build_search_index(),)

    created_by_id: UUID = Field(foreign_key="membership.id")
    subject_id: UUID = Field(foreign_key="watch_subject.id", index=True)
    body: str
    search_vector: str = build_search_field()


class IncidentSubjectLink(SQLModel, table=True):
    """A separate table, so that no column of an incident changes when it is linked."""

    __tablename__ = "incident_subject_link"

    incident_id: UUID = Field(foreign_key="incident.id", ondelete="CASCADE", primary_key=True)
    subject_id: UUID = Field(foreign_key="watch_subject.id", index=True)
