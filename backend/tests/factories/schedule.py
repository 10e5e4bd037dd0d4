from collections.abc import Sequence
from datetime import datetime, timedelta

from tests.factories.team import Person, Team, save_rows
from watchpost.clock import get_now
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
