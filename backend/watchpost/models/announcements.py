from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from watchpost.models.base import ChurchRecord


class Announcement(ChurchRecord, table=True):
    __table_args__ = (Index(None, "church_id", "created_at", "id"),)

    # None addresses every campus.
    campus_id: UUID | None = Field(foreign_key="campus.id")
    title: str
    body: str
    edited_at: datetime | None = None


class AnnouncementReceipt(SQLModel, table=True):
    """Records that a member has read an announcement."""

    __tablename__ = "announcement_receipt"

    announcement_id: UUID = Field(
        foreign_key="announcement.id", ondelete="CASCADE", primary_key=True
    )
    membership_id: UUID = Field(foreign_key="membership.id", primary_key=True)
    read_at: datetime
