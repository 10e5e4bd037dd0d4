from uuid import UUID

from watchpost.models.alerts import AlertSubject
from watchpost.models.churches import AlertKind
from watchpost.schemas.base import Schema, ServerEvent


class AlertContent(Schema):
    """The text shows inside the app only. A push carries a fixed text for the kind."""

    kind: AlertKind
    title: str
    body: str
    subject: AlertSubject
    subject_id: UUID | None
    is_drill: bool = False


class AlertCreated(ServerEvent, AlertContent):
    event_name = "alert:new"
