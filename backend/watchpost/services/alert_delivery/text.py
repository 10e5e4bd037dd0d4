"""The text of pushes and e-mails. It shows on a locked phone, so it names no person or place."""

from typing import NamedTuple

from watchpost.models.churches import AlertKind
from watchpost.services.alert_delivery.queue import Delivery


class NotificationText(NamedTuple):
    title: str
    body: str


DRILL_TEXT = NotificationText("Drill", "This is only a drill. Open Watchpost for details.")
# An all-clear must not read as another call for help.
EMERGENCY_UPDATE_TEXT = NotificationText("Emergency update", "Open Watchpost for the latest.")
TEXTS = {
    AlertKind.INCIDENT: NotificationText("Incident report", "Open Watchpost to see what’s new."),
    AlertKind.SCHEDULE: NotificationText("Schedule update", "Open Watchpost to see what changed."),
    AlertKind.ANNOUNCEMENT: NotificationText("New announcement", "Open Watchpost to read it."),
    AlertKind.TASK: NotificationText("Task update", "Open Watchpost to see your tasks."),
    AlertKind.CHAT: NotificationText("New message", "Open Watchpost to read it."),
    AlertKind.EMERGENCY: NotificationText("Emergency alert", "Open Watchpost now."),
}


def get_notification_text(delivery: Delivery) -> NotificationText:
    if delivery.alert.is_drill:
        return DRILL_TEXT
    if delivery.is_emergency_outcome:
        return EMERGENCY_UPDATE_TEXT
    return TEXTS[delivery.alert.kind]
