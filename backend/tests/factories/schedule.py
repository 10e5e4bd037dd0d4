from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from tests.factories.team import Person, Team, generate_id, load_rows, save_rows
from watchpost.clock import get_now
from watchpost.models.alerts import AlertRecord
from watchpost.models.churches import Campus
from watchpost.models.schedule import AssignmentState, Event, EventType, Shift, ShiftAssignment


async def create_shift(
    team: Team,
    *,
    starts_at: datetime | None = None,
    slot_count: int = 2,
    role_name: str = "North doors",
    campus: Campus | None = None,
    accepted: Sequence[Person] = (),
    assigned: Sequence[Person] = (),
) -> Shift:
    """Create a 90-minute event, by default a week from now, with one shift."""
    starts_at = starts_at or get_now() + timedelta(days=7)
    event = Event(
        church_id=team.church.id,
        campus_id=(campus or team.campus).id,
        title="Morning service",
        type=EventType.SERVICE,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=90),
    )
    shift = Shift(
        church_id=team.church.id, event_id=event.id, role_name=role_name, slot_count=slot_count
    )
    people_by_state = {AssignmentState.ACCEPTED: accepted, AssignmentState.ASSIGNED: assigned}
    assignments = [
        ShiftAssignment(
            shift_id=shift.id,
            membership_id=person.membership.id,
            state=state,
            assigned_by_id=team.leader.membership.id,
        )
        for state, people in people_by_state.items()
        for person in people
    ]
    await save_rows(team.runtime, event, shift, *assignments)
    return shift


def build_event_body(team: Team, day: str | None = None, **overrides: Any) -> dict[str, Any]:
    """Build a request for a 09:00 to 10:30 event, by default a week from today."""
    day = day or str(team.church.get_today() + timedelta(days=7))
    return {
        "id": generate_id(),
        "title": "Morning service",
        "type": "service",
        "campusId": team.campus_id,
        "startsAt": f"{day}T09:00",
        "endsAt": f"{day}T10:30",
        "shifts": [{"roleName": "North doors", "slotCount": 2}],
        **overrides,
    }


async def create_series(
    team: Team,
    day: str | None = None,
    until: str | None = None,
    frequency: str = "weekly",
    **overrides: Any,
) -> list[dict[str, Any]]:
    """Create a series through the API, and return the church's upcoming events."""
    repeat = {"frequency": frequency, "until": until}
    await team.leader.post_json("/events", build_event_body(team, day, repeat=repeat, **overrides))
    return await list_events(team)


async def list_events(team: Team) -> list[dict[str, Any]]:
    return (await team.leader.get_json("/events", limit=200))["items"]


async def read_first_shift(person: Person, event_id: object) -> dict[str, Any]:
    return (await person.get_json(f"/events/{event_id}"))["shifts"][0]


async def list_first_shifts(team: Team) -> list[dict[str, Any]]:
    return [await read_first_shift(team.leader, event["id"]) for event in await list_events(team)]


async def list_alerts(team: Team, person: Person) -> list[AlertRecord]:
    alerts = await load_rows(
        team.runtime, AlertRecord, AlertRecord.membership_id == person.membership.id
    )
    return sorted(alerts, key=lambda alert: alert.created_at)
