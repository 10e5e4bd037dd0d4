from typing import Any

from tests.client import ApiClient
from tests.factories.media import upload_file
from tests.factories.team import Person, Team, generate_id

ALIAS = "Gray hoodie"


def build_subject(**overrides: Any) -> dict[str, Any]:
    return {
        "id": generate_id(),
        "alias": ALIAS,
        "description": "Tall, with a beard",
        "riskLevel": "medium",
        **overrides,
    }


async def create_subject(leader: ApiClient, **overrides: Any) -> dict[str, Any]:
    return await leader.post_json("/watchlist/subjects", build_subject(**overrides))


async def create_subject_with_photo(leader: ApiClient) -> dict[str, Any]:
    return await create_subject(leader, photoIds=[await upload_file(leader, "watchlist")])


async def link_subject(leader: ApiClient, incident_id: str, subject_id: str) -> None:
    await leader.put_json(f"/watchlist/links/{incident_id}", {"subjectId": subject_id})


async def demote_leader(team: Team, leader: Person) -> None:
    await team.admin.patch_json(f"/members/{leader.id}", {"role": "member"})
