from typing import Any

from tests.client import ApiClient
from tests.factories.team import Person, Team, create_token, generate_id, save_rows

NARRATIVE = "Mr O’Dell fell by the café"


def build_save(
    team: Team, *, base_revision: int = 0, revision: int = 1, **content: Any
) -> dict[str, Any]:
    """Build the body of a save or a submit, with every field that submitting requires."""
    return {
        "baseRevision": base_revision,
        "revision": revision,
        "content": {
            "occurredAt": "2027-01-03T09:12:00",
            "campusId": team.campus_id,
            "category": "medical",
            "severity": 3,
            "location": "Lobby steps",
            "narrative": NARRATIVE,
            **content,
        },
    }


async def save_draft(
    team: Team, author: ApiClient, incident_id: str | None = None, **fields: Any
) -> dict[str, Any]:
    path = f"/incidents/{incident_id or generate_id()}/draft"
    return await author.put_json(path, build_save(team, **fields))


async def submit_report(
    team: Team, author: ApiClient, incident_id: str | None = None, **fields: Any
) -> dict[str, Any]:
    path = f"/incidents/{incident_id or generate_id()}/submit"
    submission = await author.post_json(path, build_save(team, **fields))
    return await author.get_json(f"/incidents/{submission['id']}")


async def add_follow_up(
    leader: ApiClient, incident_id: str, body: str = "Called the family."
) -> dict[str, Any]:
    path = f"/incidents/{incident_id}/follow-ups"
    return await leader.post_json(path, {"id": generate_id(), "body": body})


async def list_incident_ids(client: ApiClient, **params: Any) -> list[str]:
    return [item["id"] for item in (await client.get_json("/incidents", **params))["items"]]


async def create_second_phone(team: Team, person: Person) -> ApiClient:
    return ApiClient(team.app, await create_token(team.runtime, person.user))


async def enable_sharing(team: Team) -> None:
    team.church.share_reports_team_wide = True
    await save_rows(team.runtime, team.church)
