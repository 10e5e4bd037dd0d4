"""The text that the server writes about an emergency: its alerts and its incident draft."""

from collections.abc import Sequence

from watchpost.models.alerts import AlertSubject
from watchpost.models.churches import AlertKind, Church
from watchpost.models.emergencies import (
    Emergency,
    EmergencyStatus,
    EmergencyType,
    TimelineEntryKind,
)
from watchpost.models.incidents import IncidentCategory
from watchpost.schemas.alerts import AlertContent
from watchpost.schemas.emergencies import (
    EmergencyIncidentDraft,
    EmergencyRead,
    EmergencyTimelineEntryRead,
)
from watchpost.schemas.incidents import MAX_NARRATIVE_LENGTH, MAX_PEOPLE_INVOLVED_LENGTH
from watchpost.services.wall_time import format_time

TYPE_NAMES = {
    EmergencyType.MEDICAL: "Medical",
    EmergencyType.MISSING_CHILD: "Missing child",
    EmergencyType.DISTURBANCE: "Disturbance",
    EmergencyType.FIRE: "Fire",
    EmergencyType.OTHER: "Other emergency",
}
INCIDENT_CATEGORIES = {
    EmergencyType.MEDICAL: IncidentCategory.MEDICAL,
    EmergencyType.DISTURBANCE: IncidentCategory.DISTURBANCE,
}
TIMELINE_TEMPLATES = {
    TimelineEntryKind.RAISED: "{name} called for help.",
    TimelineEntryKind.RESPONDING: "{name} responded.",
    TimelineEntryKind.ACKNOWLEDGED: "{name} held their post.",
    TimelineEntryKind.UPDATE: "{name}: {body}",
    TimelineEntryKind.ESCALATED: "With no responder, the campus and all leaders were alerted.",
    TimelineEntryKind.RESOLVED: "{name} gave the all-clear.",
    TimelineEntryKind.FALSE_ALARM: "{name} marked it a false alarm.",
}


def build_alert(emergency: EmergencyRead) -> AlertContent:
    """Describe the emergency's current state."""
    headline = {
        EmergencyStatus.ACTIVE: "Help still needed" if emergency.escalated_at else "Help needed",
        EmergencyStatus.RESOLVED: "All clear",
        EmergencyStatus.FALSE_ALARM: "False alarm",
    }[emergency.status]
    location = ", ".join(filter(None, [emergency.location, emergency.campus_name]))
    raised_time = format_time(emergency.raised_at)
    return AlertContent(
        kind=AlertKind.EMERGENCY,
        title=_label_drill(f"{headline}: {TYPE_NAMES[emergency.type]}", emergency.is_drill),
        body=f"{location}. Raised by {emergency.raised_by.name} at {raised_time}.",
        subject=AlertSubject.EMERGENCY,
        subject_id=emergency.id,
        is_drill=emergency.is_drill,
    )


def build_incident_draft(
    church: Church, emergency: Emergency, timeline: Sequence[EmergencyTimelineEntryRead]
) -> EmergencyIncidentDraft:
    responder_names = {
        entry.author.id: entry.author.name
        for entry in timeline
        if entry.author and entry.kind == TimelineEntryKind.RESPONDING
    }
    people_involved = f"Responders: {', '.join(responder_names.values())}"
    lines = ["This was a drill."] if emergency.is_drill else []
    lines.extend(_format_timeline_entry(entry) for entry in timeline)
    return EmergencyIncidentDraft(
        title=_label_drill(f"Call for help: {TYPE_NAMES[emergency.type]}", emergency.is_drill),
        occurred_at=church.to_local(emergency.created_at),
        campus_id=emergency.campus_id,
        shift_id=emergency.shift_id,
        category=INCIDENT_CATEGORIES.get(emergency.type, IncidentCategory.OTHER),
        location=emergency.location,
        people_involved=(
            _shorten_text(people_involved, MAX_PEOPLE_INVOLVED_LENGTH) if responder_names else ""
        ),
        narrative=_shorten_text("\n".join(lines), MAX_NARRATIVE_LENGTH),
    )


def _format_timeline_entry(entry: EmergencyTimelineEntryRead) -> str:
    name = entry.author.name if entry.author else ""
    text = TIMELINE_TEMPLATES[entry.kind].format(name=name, body=entry.body)
    return f"{format_time(entry.created_at)} – {text}"


def _label_drill(title: str, is_drill: bool) -> str:
    return f"Drill – {title}" if is_drill else title


def _shorten_text(text: str, max_length: int) -> str:
    """Cut out the middle of a text past `max_length`, so that a timeline keeps its outcome."""
    if len(text) <= max_length:
        return text
    marker = "\n[Some details did not fit here.]\n"
    part_length = (max_length - len(marker)) // 2
    return f"{text[:part_length]}{marker}{text[-part_length:]}"
