from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from watchpost.database import Session
from watchpost.models.churches import Campus, Church
from watchpost.models.members import Membership, MembershipCampus, MembershipStatus, Role
from watchpost.models.users import User
from watchpost.services.actor import Actor
from watchpost.services.invites import issue_invite_code

# Name, role, serves at Main Campus, serves at North Campus.
PEOPLE = [
    ("Dana Whitlock", Role.ADMIN, True, True),
    ("Omar Reyes", Role.LEADER, True, False),
    ("Ruth Okafor", Role.LEADER, False, True),
    ("Maria Bell", Role.MEMBER, True, False),
    ("Jon Tate", Role.MEMBER, True, False),
    ("Lena Park", Role.MEMBER, True, True),
    ("Walter Higgins", Role.MEMBER, True, False),
    ("Priya Nair", Role.MEMBER, True, False),
    ("Samuel Ortiz", Role.MEMBER, True, True),
    ("Evelyn Brandt", Role.MEMBER, True, False),
    ("Marcus Dunn", Role.MEMBER, False, True),
    ("Helen Castillo", Role.MEMBER, False, True),
]


@dataclass(frozen=True)
class DemoTeam:
    church: Church
    main_campus: Campus
    north_campus: Campus
    # By lowercase first name.
    people: dict[str, Actor]

    def get_day(self, days_from_today: int) -> date:
        return self.church.get_today() + timedelta(days=days_from_today)

    def get_instant(self, days_from_today: int, hour: int, minute: int = 0) -> datetime:
        wall_time = datetime.combine(self.get_day(days_from_today), time(hour, minute))
        return self.church.to_instant(wall_time)


def build_login_email(first_name: str, demo_key: str) -> str:
    return f"{first_name}+{demo_key}@example.org".lower()


async def seed_team(session: Session, demo_key: str) -> DemoTeam:
    church = Church(name="Grace Fellowship", time_zone="America/Chicago")
    session.add(church)
    await session.flush()
    main = Campus(church_id=church.id, name="Main Campus", address="120 Example Road, Springfield")
    north = Campus(church_id=church.id, name="North Campus", address="48 Sample Lane, Springfield")
    session.add_all([main, north])

    people = {}
    for index, (name, role, serves_main, serves_north) in enumerate(PEOPLE):
        first_name = name.split()[0].lower()
        user = User(email=build_login_email(first_name, demo_key), display_name=name)
        session.add(user)
        await session.flush()
        membership = Membership(
            church_id=church.id,
            user_id=user.id,
            email=user.email,
            name=name,
            phone=f"(312) 555-01{index + 10}",
            role=role,
            status=MembershipStatus.ACTIVE,
        )
        await _add_member(session, membership, [main] * serves_main + [north] * serves_north)
        people[first_name] = Actor(membership, church)

    invitee = Membership(
        church_id=church.id,
        email=build_login_email("theo", demo_key),
        name="Theo Lindqvist",
        role=Role.MEMBER,
        status=MembershipStatus.INVITED,
    )
    issue_invite_code(invitee)
    invitee.invite_mail_due_at = None
    await _add_member(session, invitee, [main])
    return DemoTeam(church, main, north, people)


async def _add_member(session: Session, membership: Membership, campuses: list[Campus]) -> None:
    session.add(membership)
    await session.flush()
    session.add_all(
        MembershipCampus(membership_id=membership.id, campus_id=campus.id) for campus in campuses
    )
    await session.flush()
