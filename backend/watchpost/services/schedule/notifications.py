"""Telling people about a change to the schedule."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import col

from watchpost.database import Session
from watchpost.models.alerts import AlertRecord, AlertSubject
from watchpost.models.churches import AlertKind, Church
from watchpost.models.schedule import AssignmentState, Event, Shift, ShiftAssignment
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.alerts import AlertContent
from watchpost.schemas.base import Topic
from watchpost.services.actor import Actor
from watchpost.services.alert_inbox import mark_alerts_read
from watchpost.services.alerts import create_personal_alerts
from watchpost.services.schedule.slots import has_ended
from watchpost.services.wall_time import format_day_and_time


class ChangeKind(StrEnum):
    """Each value completes the phrase "3 more dates ..."."""

    ADDED = "added"
    CHANGED = "changed"
    REMOVED = "removed"
    CANCELLED = "cancelled"


ALERT_TITLES = {
    ChangeKind.ADDED: "You’re asked to serve",
    ChangeKind.CHANGED: "Your shift changed",
    ChangeKind.REMOVED: "You were taken off a shift",
    ChangeKind.CANCELLED: "Your shift was cancelled",
}


@dataclass(frozen=True)
class Change:
    kind: ChangeKind
    event_id: UUID
    starts_at: datetime
    body: str


class ChangeBatch:
    """Collects the effects of one edit, so that each person gets a single alert."""

    def __init__(self, church: Church, editor_id: UUID | None) -> None:
        self._church = church
        self._editor_id = editor_id
        # By membership id, then by event id.
        self._changes: defaultdict[UUID, dict[UUID, Change]] = defaultdict(dict)

    def add_change(
        self,
        kind: ChangeKind,
        event: Event,
        shift: Shift,
        assignments: Iterable[ShiftAssignment],
        detail: str = "",
    ) -> None:
        """Record a change for the people of `assignments`, from the rows' current values."""
        if has_ended(event):
            return
        body = f"{describe_shift(self._church, event, shift)}. {detail}".strip()
        change = Change(kind, event.id, event.starts_at, body)
        for assignment in assignments:
            is_declined = assignment.state == AssignmentState.DECLINED
            if not is_declined and assignment.membership_id != self._editor_id:
                self._changes[assignment.membership_id].setdefault(event.id, change)

    async def send_alerts(self, session: Session) -> None:
        """Create the alerts, and make open apps refetch."""
        if self._changes:
            contents = {
                membership_id: _summarize_changes(changes.values())
                for membership_id, changes in self._changes.items()
            }
            await create_personal_alerts(session, self._church, contents)
        await emit_schedule_changed(session, self._church.id)


def describe_shift(church: Church, event: Event, shift: Shift) -> str:
    start_text = format_day_and_time(church.to_local(event.starts_at))
    return f"{shift.role_name} at {event.title}, {start_text}"


def build_schedule_alert(title: str, body: str, event_id: UUID | None) -> AlertContent:
    return AlertContent(
        kind=AlertKind.SCHEDULE,
        title=title,
        body=body,
        subject=AlertSubject.EVENT if event_id else AlertSubject.SCHEDULE,
        subject_id=event_id,
    )


async def mark_request_to_serve_read(session: Session, actor: Actor, event: Event) -> None:
    """An answer settles the request, but not an alert that the shift has changed."""
    await mark_alerts_read(
        session,
        actor,
        col(AlertRecord.subject_id) == event.id,
        col(AlertRecord.title) == ALERT_TITLES[ChangeKind.ADDED],
    )


async def emit_schedule_changed(session: Session, church_id: UUID) -> None:
    await emit_data_changed(session, church_id, Topic.SCHEDULE, Topic.AVAILABILITY, Topic.DUTY)


def _summarize_changes(changes: Iterable[Change]) -> AlertContent:
    first_change, *later_changes = sorted(changes, key=lambda change: change.starts_at)
    sentences = [first_change.body]
    for kind, count in Counter(change.kind for change in later_changes).items():
        sentences.append(f"{count} more {'date' if count == 1 else 'dates'} {kind}.")
    event_id = None if first_change.kind == ChangeKind.CANCELLED else first_change.event_id
    return build_schedule_alert(ALERT_TITLES[first_change.kind], " ".join(sentences), event_id)
