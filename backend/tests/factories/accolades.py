from datetime import date

from tests.factories.team import Person, Team, save_rows
from watchpost.models.accolades import Accolade, MemberAccolade
from watchpost.models.schedule import Shift, ShiftRequirement


async def create_accolade(
    team: Team, name: str = "CPR", expires_months: int | None = 24
) -> Accolade:
    accolade = Accolade(church_id=team.church.id, name=name, expires_months=expires_months)
    await save_rows(team.runtime, accolade)
    return accolade


async def grant_accolade(
    team: Team, person: Person, accolade: Accolade, expires_on: date | None = None
) -> None:
    grant = MemberAccolade(
        membership_id=person.membership.id,
        accolade_id=accolade.id,
        granted_on=date(2020, 1, 1),
        expires_on=expires_on,
    )
    await save_rows(team.runtime, grant)


async def require_accolade(team: Team, shift: Shift, accolade: Accolade) -> None:
    await save_rows(team.runtime, ShiftRequirement(shift_id=shift.id, accolade_id=accolade.id))
