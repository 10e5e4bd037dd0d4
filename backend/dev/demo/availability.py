from dev.demo.team import DemoTeam
from watchpost.database import Session


async def seed_availability(session: Session, team: DemoTeam) -> None:
    pass
