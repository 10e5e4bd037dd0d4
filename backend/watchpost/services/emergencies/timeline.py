from uuid import UUID

from watchpost.models.emergencies import Emergency, EmergencyTimelineEntry, TimelineEntryKind


def build_timeline_entry(
    emergency: Emergency, kind: TimelineEntryKind, author_id: UUID | None
) -> EmergencyTimelineEntry:
    return EmergencyTimelineEntry(
        church_id=emergency.church_id, created_by_id=author_id, emergency_id=emergency.id, kind=kind
    )
