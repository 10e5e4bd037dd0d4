from typing import Any

from tests.factories.team import Team

JUNE = {"startsOn": "2027-06-01", "endsOn": "2027-06-30"}


async def propose_june(team: Team, **overrides: Any) -> Any:
    return await team.leader.post_json("/auto-fill/propose", {**JUNE, **overrides})
