from datetime import datetime
from enum import StrEnum

from sqlmodel import Field

from watchpost.clock import get_now
from watchpost.models.base import ChurchRecord


class MediaPurpose(StrEnum):
    PROFILE = "profile"
    CHAT = "chat"
    INCIDENT = "incident"
    WATCHLIST = "watchlist"
    RESOURCE_PDF = "resource_pdf"
    RESOURCE_VIDEO = "resource_video"


class Media(ChurchRecord, table=True):
    """An uploaded file. `created_by_id` is the uploader."""

    purpose: MediaPurpose
    content_type: str
    byte_count: int
    width: int | None = None
    height: int | None = None
    # None while a record refers to the file.
    unattached_since: datetime | None = Field(default_factory=get_now, index=True)
