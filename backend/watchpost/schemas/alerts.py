from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict

from watchpost.models.alerts import AlertSubject
from watchpost.models.churches import AlertKind
from watchpost.schemas.base import Schema, ServerEvent


class AlertContent(Schema):
    """The text shows inside the app only. A push carries a fixed text for the kind."""

    model_config = ConfigDict(frozen=True)

    kind: AlertKind
    title: str
    body: str
    subject: AlertSubject
    subject_id: UUID | None
    is_drill: bool = False


class AlertReference(Schema):
    """What the app needs to open an alert and mark it read. A push carries exactly this."""

    model_config = ConfigDict(frozen=True)

    id: UUID
    kind: AlertKind
    subject: AlertSubject
    subject_id: UUID | None
    is_drill: bool


class AlertRead(AlertReference):
    title: str
    body: str
    created_at: datetime
    is_read: bool


class AlertCreated(ServerEvent, AlertRead):
    event_name = "alert:new"


class UnreadAlertCountRead(Schema):
    unread_count: int


class AlertPreferenceRead(Schema):
    kind: AlertKind
    # The member's own choice, which is kept while the church has the kind off.
    is_enabled: bool
    is_enabled_by_church: bool


class AlertPreferenceUpdate(Schema):
    is_enabled: bool
