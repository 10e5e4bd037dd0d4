from collections.abc import Sequence
from datetime import timedelta

from tests.factories.schedule import create_shift
from tests.factories.team import Person, Team, load_rows
from watchpost.clock import get_now
from watchpost.models.churches import Campus
from watchpost.models.schedule import Shift, ShiftAssignment


async def get_assignment_id(team: Team, shift: Shift, person: Person) -> str:
    [assignment] = await load_rows(
        team.runtime,
        ShiftAssignment,
        ShiftAssignment.shift_id == shift.id,
        ShiftAssignment.membership_id == person.membership.id,
    )
    return str(assignment.id)


async def create_assignment(team: Team, person: Person, *, minutes_ahead: int = 30) -> str:
    """Give `person` an accepted 90-minute shift, and return the assignment's id."""
    starts_at = get_now() + timedelta(minutes=minutes_ahead)
    shift = await create_shift(team, starts_at=starts_at, accepted=[person])
    return await get_assignment_id(team, shift, person)


async def check_in_people(
    team: Team, people: Sequence[Person], campus: Campus | None = None
) -> Shift:
    shift = await create_shift(
        team, starts_at=get_now(), slot_count=len(people), accepted=people, campus=campus
    )
    for person in people:
        await person.put_json(f"/duty/check-ins/{await get_assignment_id(team, shift, person)}")
    return shift
