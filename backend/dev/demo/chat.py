from dev.demo.team import DemoTeam
from watchpost.database import Session


async def seed_chat(session: Session, team: DemoTeam) -> None:
    pass
