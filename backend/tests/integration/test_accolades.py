from datetime import date

import pytest

from tests.client import get_refusal, record_queries
from tests.factories.accolades import create_accolade, grant_accolade, require_accolade
from tests.factories.fixed_time import fixed_start_time  # noqa: F401
from tests.factories.schedule import create_shift
from tests.factories.team import generate_id, load_rows
from watchpost.models.audit import AuditAction, AuditLog


def build_definition(**overrides):
    return {"id": generate_id(), "name": "CPR", "expiresMonths": 24, **overrides}


def build_grant_path(person, accolade):
    return f"/members/{person.id}/accolades/{accolade.id}"


async def list_audit_entries(team):
    entries = await load_rows(team.runtime, AuditLog)
    return [(entry.action, entry.target_label) for entry in entries]


async def test_created_accolade_is_listed(team):
    definition = build_definition()

    await team.admin.post_json("/accolades", definition)

    assert await team.member.get_json("/accolades") == [{**definition, "holderCount": 0}]


async def test_retried_create_returns_the_first_accolade(team):
    definition = build_definition()
    first_accolade = await team.admin.post_json("/accolades", definition)

    assert await team.admin.post_json("/accolades", definition) == first_accolade


async def test_create_refuses_a_name_that_differs_only_in_case(team):
    await create_accolade(team, "CPR")

    response = await team.admin.post("/accolades", json=build_definition(name="cpr"))

    assert get_refusal(response) == (409, "accolade_name_taken")


async def test_update_refuses_the_name_of_another_accolade(team):
    await create_accolade(team, "CPR")
    accolade = await create_accolade(team, "First aid")

    response = await team.admin.put(f"/accolades/{accolade.id}", json=build_definition())

    assert get_refusal(response) == (409, "accolade_name_taken")


async def test_holder_count_omits_deactivated_members(team):
    accolade = await create_accolade(team)
    await grant_accolade(team, team.member, accolade)
    await grant_accolade(team, team.leader, accolade)
    await team.deactivate_person(team.member)

    [listed] = await team.admin.get_json("/accolades")

    assert listed["holderCount"] == 1


@pytest.mark.parametrize(
    ("expires_months", "granted_on", "expires_on", "status"),
    [
        (None, "2020-01-01", None, "valid"),
        (24, "2027-06-01", "2029-06-01", "valid"),
        (1, "2027-05-31", "2027-06-30", "expiring"),
        (12, "2026-06-01", "2027-06-01", "expiring"),
        (12, "2026-05-31", "2027-05-31", "expired"),
    ],
)
async def test_grant_computes_expiry(team, expires_months, granted_on, expires_on, status):
    accolade = await create_accolade(team, expires_months=expires_months)

    await team.admin.put_json(build_grant_path(team.member, accolade), {"grantedOn": granted_on})

    [held] = await team.member.get_json("/me/accolades")
    assert (held["expiresOn"], held["status"]) == (expires_on, status)


async def test_second_grant_renews_the_accolade(team):
    accolade = await create_accolade(team)
    await grant_accolade(team, team.member, accolade, date(2027, 5, 1))

    await team.admin.put_json(build_grant_path(team.member, accolade), {"grantedOn": "2027-06-01"})

    [held] = await team.member.get_json("/me/accolades")
    assert held["expiresOn"] == "2029-06-01"


async def test_grant_refuses_a_future_date(team):
    path = build_grant_path(team.member, await create_accolade(team))

    response = await team.admin.put(path, json={"grantedOn": "2027-06-02"})

    assert get_refusal(response) == (422, "future_grant_date")


async def test_grant_returns_404_for_another_churchs_accolade(team, other_team):
    path = build_grant_path(team.member, await create_accolade(other_team))

    response = await team.admin.put(path, json={"grantedOn": "2027-06-01"})

    assert get_refusal(response) == (404, "not_found")


async def test_retried_grant_is_audited_once(team):
    path = build_grant_path(team.member, await create_accolade(team))

    for _ in range(2):
        await team.admin.put_json(path, {"grantedOn": "2027-06-01"})

    assert await list_audit_entries(team) == [(AuditAction.ACCOLADE_GRANTED, "Maria Bell: CPR")]


async def test_revoke_removes_the_accolade_and_is_audited(team):
    accolade = await create_accolade(team)
    await grant_accolade(team, team.member, accolade)

    await team.admin.delete(build_grant_path(team.member, accolade))

    assert await team.member.get_json("/me/accolades") == []
    assert await list_audit_entries(team) == [(AuditAction.ACCOLADE_REVOKED, "Maria Bell: CPR")]


async def test_changing_the_expiry_period_recomputes_existing_grants(team):
    accolade = await create_accolade(team, expires_months=None)
    await team.admin.put_json(build_grant_path(team.member, accolade), {"grantedOn": "2027-01-15"})

    await team.admin.put_json(f"/accolades/{accolade.id}", {"name": "CPR", "expiresMonths": 12})

    [held] = await team.member.get_json("/me/accolades")
    assert held["expiresOn"] == "2028-01-15"


async def test_renaming_keeps_expiry_dates(team):
    accolade = await create_accolade(team)
    await grant_accolade(team, team.member, accolade, date(2027, 9, 9))

    await team.admin.put_json(f"/accolades/{accolade.id}", {"name": "AED", "expiresMonths": 24})

    [held] = await team.member.get_json("/me/accolades")
    assert (held["name"], held["expiresOn"]) == ("AED", "2027-09-09")


async def test_delete_audits_a_revocation_for_each_holder(team):
    accolade = await create_accolade(team)
    await grant_accolade(team, team.member, accolade)

    await team.admin.delete(f"/accolades/{accolade.id}")

    assert await list_audit_entries(team) == [(AuditAction.ACCOLADE_REVOKED, "Maria Bell: CPR")]


async def test_delete_removes_the_requirement_from_shifts(team):
    accolade = await create_accolade(team)
    shift = await create_shift(team)
    await require_accolade(team, shift, accolade)

    await team.admin.delete(f"/accolades/{accolade.id}")

    picker = await team.leader.get_json(f"/shifts/{shift.id}/candidates")
    assert picker["requiredAccoladeNames"] == []


async def test_member_detail_shows_accolades(team):
    await grant_accolade(team, team.member, await create_accolade(team))

    member = await team.leader.get_json(f"/members/{team.member.id}")

    assert [held["name"] for held in member["accolades"]] == ["CPR"]


async def test_member_list_query_count_is_independent_of_holder_count(team):
    with record_queries(team.runtime) as initial_queries:
        await team.leader.get_json("/members")
    accolade = await create_accolade(team)
    for _ in range(3):
        await grant_accolade(team, await team.add_person(), accolade)

    with record_queries(team.runtime) as queries:
        await team.leader.get_json("/members")

    assert len(queries) == len(initial_queries)


async def test_grant_reaches_open_apps(team, sockets):
    path = build_grant_path(team.member, await create_accolade(team))
    socket = await sockets.connect(team.member.token)

    await team.admin.put_json(path, {"grantedOn": "2027-06-01"})

    assert "accolades" in (await socket.wait_for_event("data:changed"))["topics"]
