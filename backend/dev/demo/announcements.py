from datetime import timedelta

from dev.demo.team import DemoTeam
from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.alerts import AlertRecord
from watchpost.models.announcements import Announcement, AnnouncementReceipt
from watchpost.services.announcements import build_alert_content

# Author, age in hours, for Main Campus only, title, body, readers.
ANNOUNCEMENTS = [
    (
        "omar",
        3,
        True,
        "East lot closed for repaving",
        "Send east lot traffic to the school across the road. Cones and vests are in the "
        "safety closet. The accessible spaces by the north doors stay open.",
        ["jon", "lena", "walter"],
    ),
    (
        "dana",
        50,
        False,
        "Radios move to channel 4",
        "The daycare next door now uses channel 2, so we are on channel 4 from this week. "
        "Please do a radio check when you pick yours up.",
        ["ruth", "maria", "jon", "lena", "priya", "samuel", "marcus"],
    ),
    (
        "ruth",
        170,
        False,
        "CPR and AED refresher",
        "We have room for twelve at the next refresher. If your card runs out this year, "
        "please come. Coffee and lunch are on us.",
        ["dana", "omar", "maria", "jon", "lena", "walter", "priya", "evelyn", "helen"],
    ),
]
NORTH_CAMPUS_ONLY = {"ruth", "marcus", "helen"}


async def seed_announcements(session: Session, team: DemoTeam) -> None:
    for author, age_hours, is_for_main_campus, title, body, readers in ANNOUNCEMENTS:
        announcement = Announcement(
            church_id=team.church.id,
            created_by_id=team.people[author].id,
            created_at=get_now() - timedelta(hours=age_hours),
            campus_id=team.main_campus.id if is_for_main_campus else None,
            title=title,
            body=body,
        )
        session.add(announcement)
        await session.flush()
        read_at = announcement.created_at + timedelta(minutes=40)
        session.add_all(
            AnnouncementReceipt(
                announcement_id=announcement.id, membership_id=team.people[name].id, read_at=read_at
            )
            for name in readers
        )
        excluded_names = {author, *(NORTH_CAMPUS_ONLY if is_for_main_campus else ())}
        session.add_all(
            AlertRecord(
                membership_id=person.id,
                created_at=announcement.created_at,
                read_at=read_at if name in readers else None,
                **dict(build_alert_content(announcement)),
            )
            for name, person in team.people.items()
            if name not in excluded_names
        )
