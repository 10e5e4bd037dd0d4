from dateutil.relativedelta import relativedelta

from dev.demo.team import DemoTeam
from watchpost.database import Session
from watchpost.models.accolades import Accolade, MemberAccolade
from watchpost.services.held_accolades import compute_expiry_date

EXPIRES_MONTHS = {"CPR": 24, "First aid": 24, "De-escalation": None, "Background check": 36}

# For each accolade, how many months ago each holder was granted it.
MONTHS_SINCE_GRANT = {
    "CPR": {
        "dana": 5,
        "omar": 25,
        "ruth": 9,
        "maria": 3,
        "jon": 11,
        "lena": 7,
        "priya": 23,
        "marcus": 4,
    },
    "First aid": {"dana": 5, "ruth": 9, "maria": 3, "priya": 8, "helen": 6},
    "De-escalation": {"dana": 30, "omar": 14, "ruth": 20, "walter": 10, "samuel": 2},
    "Background check": {
        "dana": 12,
        "omar": 15,
        "ruth": 18,
        "maria": 6,
        "jon": 20,
        "lena": 9,
        "walter": 22,
        "priya": 13,
        "samuel": 2,
        "evelyn": 16,
        "helen": 7,
    },
}


async def seed_accolades(session: Session, team: DemoTeam) -> None:
    accolades = [
        Accolade(
            church_id=team.church.id,
            created_by_id=team.people["dana"].id,
            name=name,
            expires_months=expires_months,
        )
        for name, expires_months in EXPIRES_MONTHS.items()
    ]
    session.add_all(accolades)
    await session.flush()
    for accolade in accolades:
        for first_name, month_count in MONTHS_SINCE_GRANT[accolade.name].items():
            granted_on = team.get_day(0) - relativedelta(months=month_count)
            session.add(
                MemberAccolade(
                    membership_id=team.people[first_name].id,
                    accolade_id=accolade.id,
                    granted_on=granted_on,
                    expires_on=compute_expiry_date(accolade, granted_on),
                )
            )
