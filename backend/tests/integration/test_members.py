import asyncio

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.client import get_refusal, record_queries
from tests.factories.team import generate_id, load_rows
from watchpost.models.audit import AuditAction, AuditLog
from watchpost.models.members import Membership, MembershipStatus, Role

LAST_ADMIN = (409, "last_admin")


async def list_names(person, **params):
    return [member["name"] for member in (await person.get_json("/members", **params))["items"]]


async def change_role(actor, person, role):
    return await actor.patch(f"/members/{person.id}", json={"role": role})


async def demote_member(actor, person):
    return await change_role(actor, person, "member")


async def deactivate_member(actor, person):
    return await actor.post(f"/members/{person.id}/deactivate")


@pytest.mark.parametrize("search", ["jose", "MÜLL", "o'dell", "JM@example"])
async def test_search_ignores_case_accents_and_apostrophe_style(team, search):
    await team.invite_person(name="José Müller-O’Dell", email="jm@example.org")

    assert await list_names(team.leader, search=search) == ["José Müller-O’Dell"]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
async def test_search_treats_wildcards_as_text(team, search):
    assert await list_names(team.leader, search=search) == []


async def test_deactivated_members_are_listed_only_on_request(team, other_team):
    await team.deactivate_person(team.member)

    assert await list_names(team.leader) == ["Dana Whitlock", "Omar Reyes"]
    assert await list_names(team.leader, status="deactivated") == ["Maria Bell"]


async def test_list_query_count_does_not_depend_on_the_member_count(team):
    with record_queries(team.runtime) as short_list_queries:
        await list_names(team.leader)
    for _ in range(10):
        await team.add_person()

    with record_queries(team.runtime) as long_list_queries:
        await list_names(team.leader)

    assert len(short_list_queries) == len(long_list_queries) <= 4


async def test_member_gets_only_names_and_photos(team):
    teammates = await team.member.get_json("/teammates")

    assert [set(teammate) for teammate in teammates] == [
        {"id", "name", "photoUrl", "hasJoined"}
    ] * 3


async def test_leader_does_not_see_invite_codes(team):
    invitee = await team.invite_person()

    assert (await team.leader.get_json(f"/members/{invitee['id']}"))["invite"] is None


async def test_role_change_applies_at_the_next_request(team):
    await demote_member(team.admin, team.leader)

    assert get_refusal(await team.leader.get("/members")) == (403, "forbidden")


async def test_role_change_is_audited(team):
    await change_role(team.admin, team.member, "leader")

    [entry] = await load_rows(team.runtime, AuditLog)
    assert (entry.action, entry.actor_name, entry.target_label) == (
        AuditAction.MEMBER_ROLE_CHANGED,
        "Dana Whitlock",
        "Maria Bell: member to leader",
    )


async def test_role_change_reaches_the_members_open_app(team, sockets):
    socket = await sockets.connect(team.member.token)

    await change_role(team.admin, team.member, "leader")

    assert await socket.wait_for_event("session:changed") == {}


async def test_campus_change_replaces_the_campuses(team):
    campus_ids = [str((await team.add_campus()).id)]

    member = await team.admin.patch_json(f"/members/{team.member.id}", {"campusIds": campus_ids})

    assert member["campusIds"] == campus_ids


async def test_another_churchs_campus_is_refused(team, other_team):
    response = await team.admin.patch(
        f"/members/{team.member.id}", json={"campusIds": [other_team.campus_id]}
    )

    assert get_refusal(response) == (404, "not_found")


@pytest.mark.parametrize("remove_admin", [demote_member, deactivate_member])
async def test_only_admin_cannot_remove_themselves(team, remove_admin):
    assert get_refusal(await remove_admin(team.admin, team.admin)) == LAST_ADMIN


async def test_invited_admin_does_not_count_as_another_admin(team):
    await team.invite_person(role="admin")

    assert get_refusal(await demote_member(team.admin, team.admin)) == LAST_ADMIN


@pytest.mark.parametrize("remove_admin", [demote_member, deactivate_member])
async def test_one_admin_remains_when_two_remove_each_other_at_once(team, remove_admin):
    second_admin = await team.add_person(role=Role.ADMIN)

    responses = await asyncio.gather(
        remove_admin(team.admin, second_admin), remove_admin(second_admin, team.admin)
    )

    assert sorted(response.status_code for response in responses) in ([200, 403], [200, 409])
    is_admin, is_active = (
        Membership.role == Role.ADMIN,
        Membership.status == MembershipStatus.ACTIVE,
    )
    assert len(await load_rows(team.runtime, Membership, is_admin, is_active)) == 1


async def test_deactivation_ends_access_at_the_next_request(team):
    await team.deactivate_person(team.member)

    assert get_refusal(await team.member.get("/teammates")) == (403, "no_membership")
    assert (await team.member.get_json("/me"))["isDeactivated"] is True


async def test_reactivation_restores_access(team):
    await team.deactivate_person(team.member)

    await team.admin.post_json(f"/members/{team.member.id}/reactivate")

    assert (await team.member.get("/teammates")).status_code == 200


@pytest.mark.parametrize(
    "statement", ["UPDATE audit_log SET actor_name = 'Nobody'", "DELETE FROM audit_log"]
)
async def test_database_refuses_changes_to_the_audit_log(team, statement):
    await change_role(team.admin, team.member, "leader")

    with pytest.raises(DBAPIError):
        async with team.runtime.engine.begin() as connection:
            await connection.execute(text(statement))

    [entry] = await load_rows(team.runtime, AuditLog)
    assert entry.actor_name == "Dana Whitlock"


async def test_archived_campus_cannot_be_added_to_a_member(team):
    campus = await team.admin.post_json("/campuses", {"id": generate_id(), "name": "East Campus"})
    await team.admin.patch_json(f"/campuses/{campus['id']}", {"isArchived": True})

    response = await team.admin.patch(
        f"/members/{team.member.id}", json={"campusIds": [campus["id"]]}
    )

    assert get_refusal(response) == (409, "campus_archived")
