"""Takes every operation of the OpenAPI document through every kind of caller."""

import pytest

from tests.access.operations import OPERATIONS, build_path
from tests.access.table import ROWS, Level, Row
from tests.client import ApiClient
from tests.factories.team import Person, Team, create_team
from watchpost.models.members import Role

PERSONA_LEVELS = {
    "anonymous": Level.PUBLIC,
    "deactivated": Level.SIGNED_IN,
    "member": Level.MEMBER,
    "leader": Level.LEADER,
    "admin": Level.ADMIN,
    "outsider": Level.ADMIN,
}


def get_expected_statuses(row: Row, persona: str) -> set[int]:
    if persona in row.overrides:
        return {row.overrides[persona]}
    if PERSONA_LEVELS[persona] < row.level:
        return {401} if persona == "anonymous" else {403}
    if persona == "outsider" and row.is_scoped:
        return {404}
    return {200, 201, 204}


async def create_owner(team: Team, persona: str) -> Person:
    if persona == "deactivated":
        return await team.add_person(role=Role.ADMIN)
    return {"member": team.member, "leader": team.leader}.get(persona, team.admin)


async def create_caller(team: Team, owner: Person, persona: str) -> ApiClient:
    if persona == "anonymous":
        return ApiClient(team.app)
    if persona == "outsider":
        return (await create_team(team.app, "Hillside Chapel")).admin
    if persona == "deactivated":
        await team.deactivate_person(owner)
    return owner


def test_every_operation_has_a_row():
    assert set(ROWS) == set(OPERATIONS)


@pytest.mark.parametrize("persona", PERSONA_LEVELS)
@pytest.mark.parametrize("operation_id", sorted(ROWS))
async def test_operation_answers_persona_as_the_table_says(team, operation_id, persona):
    row = ROWS[operation_id]
    method, path_template = OPERATIONS[operation_id]
    owner = await create_owner(team, persona)
    call = await row.arrange(team, owner)
    caller = await create_caller(team, owner, persona)
    path = build_path(path_template, call)

    response = await caller.request(
        method, path, json=call.json, params=call.params, files=call.files
    )

    assert response.status_code in get_expected_statuses(row, persona), response.text
