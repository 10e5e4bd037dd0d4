from collections.abc import Sequence
from datetime import date

from tests.factories.team import Person, Team, save_rows
from watchpost.models.availability import ALL_WEEKS, ServingPreference, Unavailability


async def create_unavailability(
    team: Team, person: Person, starts_on: date, ends_on: date | None = None
) -> Unavailability:
    unavailability = Unavailability(
        church_id=team.church.id,
        created_by_id=person.membership.id,
        membership_id=person.membership.id,
        starts_on=starts_on,
        ends_on=ends_on or starts_on,
    )
    await save_rows(team.runtime, unavailability)
    return unavailability


async def create_serving_preference(
    team: Team,
    person: Person,
    *,
    weeks: Sequence[int] = ALL_WEEKS,
    monthly_maximum: int | None = None,
) -> None:
    preference = ServingPreference(
        membership_id=person.membership.id, weeks=list(weeks), monthly_maximum=monthly_maximum
    )
    await save_rows(team.runtime, preference)
