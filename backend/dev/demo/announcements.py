from dev.demo.team import DemoTeam
from watchpost.database import Session


async def seed_announcements(session: Session, team: DemoTeam) -> None:
    pass
