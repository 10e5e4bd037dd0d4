import asyncio

import pytest

from tests.client import get_refusal
from tests.factories.sign_in import SignInClient
from tests.factories.team import create_newcomer, generate_email, generate_id, load_rows
from watchpost.models.audit import AuditAction, AuditLog
from watchpost.models.churches import Church


def build_church(**overrides):
    return {
        "id": generate_id(),
        "name": "Riverside Church",
        "timeZone": "America/Chicago",
        "campusName": "Downtown",
        **overrides,
    }


@pytest.fixture
async def newcomer(app):
    return await create_newcomer(app)


async def test_creator_is_the_admin_and_serves_at_the_first_campus(newcomer):
    membership = (await newcomer.post_json("/churches", build_church()))["membership"]

    [campus] = await newcomer.get_json("/campuses")
    assert (membership["role"], membership["church"]["name"]) == ("admin", "Riverside Church")
    assert (campus["name"], membership["campusIds"]) == ("Downtown", [campus["id"]])


async def test_new_church_has_only_its_creator(team, newcomer):
    await newcomer.post_json("/churches", build_church())

    assert [person["name"] for person in await newcomer.get_json("/teammates")] == ["Pat Lee"]


async def test_creation_is_audited(newcomer, runtime):
    await newcomer.post_json("/churches", build_church())

    [entry] = await load_rows(runtime, AuditLog)
    assert (entry.action, entry.target_label) == (AuditAction.CHURCH_CREATED, "Riverside Church")


async def test_retried_create_returns_the_first_result(newcomer):
    body = build_church()

    first, second = await asyncio.gather(*(newcomer.post_json("/churches", body) for _ in range(2)))

    assert first == second


async def test_concurrent_creates_give_a_user_one_church(newcomer, runtime):
    responses = await asyncio.gather(
        *(newcomer.post("/churches", json=build_church()) for _ in range(3))
    )

    refusals = [get_refusal(response) for response in responses if response.is_error]
    assert refusals == [(409, "already_in_church")] * 2
    assert len(await load_rows(runtime, Church)) == 1


async def test_concurrent_use_of_one_id_by_other_users_returns_409(app):
    newcomers = [await create_newcomer(app) for _ in range(4)]
    body = build_church()

    responses = await asyncio.gather(*(each.post("/churches", json=body) for each in newcomers))

    refusals = [get_refusal(response) for response in responses if response.is_error]
    assert refusals == [(409, "id_conflict")] * 3


async def test_user_without_a_name_cannot_create_a_church(app):
    client = await SignInClient(app).sign_in(generate_email())

    assert get_refusal(await client.post("/churches", json=build_church())) == (
        409,
        "name_required",
    )


async def test_deactivated_member_can_create_a_church(team):
    await team.deactivate_person(team.member)

    account = await team.member.post_json("/churches", build_church())

    assert account["membership"]["church"]["name"] == "Riverside Church"


@pytest.mark.parametrize("time_zone", ["", "Mars/Olympus", "america/chicago", "localtime"])
async def test_unknown_time_zone_is_refused(newcomer, time_zone):
    response = await newcomer.post("/churches", json=build_church(timeZone=time_zone))

    assert get_refusal(response) == (422, "invalid_input")


async def test_time_zones_are_listed_with_their_offsets(newcomer):
    zones = await newcomer.get_json("/time-zones")

    assert {"name": "Asia/Kolkata", "aliases": ["Asia/Calcutta"], "utcOffsetMinutes": 330} in zones


async def test_time_zone_list_has_current_names_only(newcomer):
    names = {zone["name"] for zone in await newcomer.get_json("/time-zones")}

    assert {"America/Detroit", "Europe/Amsterdam", "UTC"} <= names
    assert not {"US/Michigan", "Chile/EasterIsland", "Etc/GMT+5"} & names
