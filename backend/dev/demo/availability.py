from dev.demo.team import DemoTeam
from watchpost.database import Session
from watchpost.models.availability import ServingPreference, Unavailability

# First name, then the first and last day, counted from the next Sunday after today.
UNAVAILABILITIES = [
    ("lena", -2, 5),
    ("maria", 26, 30),
    ("omar", 40, 44),
    ("dana", 54, 61),
    ("walter", 13, 15),
]

# First name, weeks of the month, monthly maximum.
PREFERENCES = [
    ("maria", [1, 2, 3, 4, 5], 5),
    ("walter", [1, 3, 5], None),
    ("evelyn", [2, 4], 2),
    ("helen", [1, 2, 3, 4, 5], 3),
]


async def seed_availability(session: Session, team: DemoTeam) -> None:
    days_until_sunday = 7 - team.get_day(0).isoweekday() % 7
    session.add_all(
        Unavailability(
            church_id=team.church.id,
            created_by_id=team.people[first_name].id,
            membership_id=team.people[first_name].id,
            starts_on=team.get_day(days_until_sunday + first_offset),
            ends_on=team.get_day(days_until_sunday + last_offset),
        )
        for first_name, first_offset, last_offset in UNAVAILABILITIES
    )
    session.add_all(
        ServingPreference(
            membership_id=team.people[first_name].id, weeks=weeks, monthly_maximum=monthly_maximum
        )
        for first_name, weeks, monthly_maximum in PREFERENCES
    )
