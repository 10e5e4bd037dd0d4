from datetime import datetime
from typing import Annotated
from uuid import UUID

from watchpost.schemas.base import Schema, Title, limit_text
from watchpost.schemas.members import PersonRead


class AnnouncementUpdate(Schema):
    title: Title
    body: Annotated[str, limit_text(5000, min_length=1, multiline=True)]
    # None addresses every campus.
    campus_id: UUID | None


class AnnouncementCreate(AnnouncementUpdate):
    id: UUID


class AnnouncementRead(Schema):
    id: UUID
    title: str
    body: str
    campus_id: UUID | None
    campus_name: str | None
    author: PersonRead
    created_at: datetime
    edited_at: datetime | None
    is_read: bool
    # Covers removal too.
    can_edit: bool


class AnnouncementRecipientRead(PersonRead):
    read_at: datetime | None


class AnnouncementDetailRead(AnnouncementRead):
    # The active members that it addresses, by name, without the author. Present for leaders only.
    recipients: list[AnnouncementRecipientRead] | None
