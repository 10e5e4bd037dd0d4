"""The demo church. Each domain adds its content, dated relative to today."""

from dev.demo.accolades import seed_accolades
from dev.demo.announcements import seed_announcements
from dev.demo.availability import seed_availability
from dev.demo.chat import seed_chat
from dev.demo.duty import seed_duty
from dev.demo.incidents import seed_incidents
from dev.demo.resources import seed_resources
from dev.demo.schedule import seed_schedule
from dev.demo.tasks import seed_tasks
from dev.demo.team import seed_team
from dev.demo.watchlist import seed_watchlist
from watchpost.database import Session

CONTENT_SEEDERS = [
    seed_accolades,
    seed_schedule,
    seed_availability,
    seed_announcements,
    seed_chat,
    seed_incidents,
    seed_watchlist,
    seed_tasks,
    seed_resources,
    seed_duty,
]


async def seed_demo_church(session: Session, demo_key: str, *, with_content: bool) -> None:
    team = await seed_team(session, demo_key)
    if with_content:
        for seed_content in CONTENT_SEEDERS:
            await seed_content(session, team)
            await session.flush()
