import asyncio
from dataclasses import replace

import pytest

from tests.client import get_refusal, record_queries
from tests.factories.alerts import register_push_token
from tests.factories.duty import check_in_people, create_assignment
from tests.factories.emergencies import (
    build_emergency,
    end_emergency,
    get_recipient_ids,
    list_alert_titles,
    raise_emergency,
    reload_emergency,
    send_response,
)
from tests.factories.team import save_rows
from watchpost.models.members import Role


async def test_emergency_goes_to_those_on_duty_and_the_campus_leaders(team):
    on_duty, not_checked_in = await team.add_person(), await team.add_person()
    await team.add_person(role=Role.LEADER, campus=await team.add_campus())
    await check_in_people(team, [on_duty])
    await create_assignment(team, not_checked_in)

    emergency = await raise_emergency(team, team.member)

    assert get_recipient_ids(emergency) == {on_duty.id, team.leader.id, team.admin.id}
    assert await list_alert_titles(team, on_duty) == ["Help needed: Medical"]
    assert await list_alert_titles(team, team.member) == []


async def test_emergency_reaches_a_member_of_another_campus_who_is_on_duty(team):
    visitor = await team.add_person(campus=await team.add_campus())
    await check_in_people(team, [visitor])

    assert visitor.id in get_recipient_ids(await raise_emergency(team, team.member))


async def test_emergency_goes_to_the_campus_when_only_the_sender_is_on_duty(team):
    off_duty = await team.add_person()
    await check_in_people(team, [team.member])

    emergency = await raise_emergency(team, team.member)

    assert get_recipient_ids(emergency) == {off_duty.id, team.leader.id, team.admin.id}


async def test_emergency_goes_to_the_campus_when_those_on_duty_muted_it(team):
    muted, off_duty = await team.add_person(), await team.add_person()
    await check_in_people(team, [muted])
    muted.membership.muted_alert_kinds = ["emergency"]
    await save_rows(team.runtime, muted.membership)

    emergency = await raise_emergency(team, team.member)

    assert get_recipient_ids(emergency) == {off_duty.id, team.leader.id, team.admin.id}


async def test_emergency_at_a_campus_without_members_goes_to_all_leaders(team):
    campus = await team.add_campus()

    emergency = await raise_emergency(team, team.member, campusId=str(campus.id))

    assert get_recipient_ids(emergency) == {team.leader.id, team.admin.id}


async def test_emergency_without_any_recipient_is_recorded(team):
    await team.deactivate_person(team.leader)
    await team.deactivate_person(team.member)

    assert (await raise_emergency(team, team.admin))["recipients"] == []


async def test_raised_emergency_equals_the_stored_one(team):
    await check_in_people(team, [team.leader])

    emergency = await raise_emergency(team, team.member)

    assert emergency == await reload_emergency(team.member, emergency)


async def test_raising_runs_a_fixed_number_of_queries_before_the_commit(team):
    await check_in_people(team, [await team.add_person() for _ in range(3)])

    with record_queries(team.runtime) as statements:
        await raise_emergency(team, team.member)

    # The alerts are the last write of the transaction. Push delivery follows the commit.
    [last_index] = [i for i, sql in enumerate(statements) if "INSERT INTO alert_record" in sql]
    assert last_index + 1 <= 13


async def test_double_send_raises_one_emergency(team):
    body = build_emergency(team)

    await asyncio.gather(*(team.member.post_json("/emergencies", body) for _ in range(3)))

    assert len(await team.leader.get_json("/emergencies/active")) == 1
    assert len(await list_alert_titles(team, team.leader)) == 1


async def test_retry_does_not_reopen_an_ended_emergency(team):
    emergency = await raise_emergency(team, team.member)
    await end_emergency(team.leader, emergency)

    assert (await raise_emergency(team, team.member, id=emergency["id"]))["status"] == "resolved"


async def test_two_emergencies_at_once_are_independent(team):
    medical, fire = await asyncio.gather(
        raise_emergency(team, team.member), raise_emergency(team, team.admin, type="fire")
    )
    await send_response(team.leader, medical, "responding")
    await end_emergency(team.leader, medical)

    [active] = await team.leader.get_json("/emergencies/active")

    assert active["id"] == fire["id"]
    assert {recipient["response"] for recipient in active["recipients"]} == {None}


async def test_real_emergency_is_listed_before_a_later_drill(team):
    await raise_emergency(team, team.admin)
    await raise_emergency(team, team.leader, isDrill=True)

    emergencies = await team.member.get_json("/emergencies/active")

    assert [emergency["isDrill"] for emergency in emergencies] == [False, True]


async def test_drill_is_labelled_in_alerts_and_in_the_incident_draft(team):
    drill = await raise_emergency(team, team.leader, isDrill=True, type="fire")

    ended = await end_emergency(team.leader, drill)

    assert await list_alert_titles(team, team.member) == [
        "Drill – Help needed: Fire",
        "Drill – All clear: Fire",
    ]
    assert ended["incidentDraft"]["title"] == "Drill – Call for help: Fire"


async def test_member_cannot_run_a_drill(team):
    response = await team.member.post("/emergencies", json=build_emergency(team, isDrill=True))

    assert get_refusal(response) == (403, "forbidden")


async def test_emergency_is_refused_when_the_kind_is_off(team):
    team.church.alert_kinds = ["schedule"]
    await save_rows(team.runtime, team.church)

    response = await team.member.post("/emergencies", json=build_emergency(team))

    assert get_refusal(response) == (409, "emergency_alerts_off")


async def test_emergency_is_refused_without_a_push_relay(team):
    team.runtime.gateways = replace(team.runtime.gateways, push=None)

    response = await team.member.post("/emergencies", json=build_emergency(team))

    assert get_refusal(response) == (409, "push_relay_missing")


@pytest.mark.parametrize(
    ("role", "expected_permissions"),
    [("member", (True, False)), ("leader", (True, True)), ("sender", (False, True))],
)
async def test_socket_event_carries_the_emergency_as_its_reader_sees_it(
    team, sockets, role, expected_permissions
):
    people = {"member": team.member, "leader": team.leader, "sender": await team.add_person()}
    socket = await sockets.connect(people[role].token)

    raised = await raise_emergency(team, people["sender"])

    emergency = (await socket.wait_for_event("emergency:changed"))["emergency"]
    assert emergency == await people[role].get_json(f"/emergencies/{raised['id']}")
    assert (emergency["canRespond"], emergency["canEnd"]) == expected_permissions


async def test_member_who_was_not_alerted_cannot_see_the_emergency(team, sockets):
    north_campus = await team.add_campus()
    bystander = await team.add_person(campus=north_campus)
    socket = await sockets.connect(bystander.token)
    emergency = await raise_emergency(team, team.member)

    assert await bystander.get_json("/emergencies/active") == []
    assert (await bystander.get(f"/emergencies/{emergency['id']}")).status_code == 404
    later_emergency = await raise_emergency(team, team.member, campusId=str(north_campus.id))
    first_event = await socket.wait_for_event("emergency:changed")
    assert first_event["emergency"]["id"] == later_emergency["id"]


async def test_push_goes_out_without_a_worker(team, push_gateway):
    await register_push_token(team.leader)

    await raise_emergency(team, team.member)

    await team.runtime.wait_for_background_tasks()
    assert [push.kind for push in push_gateway.sent] == ["emergency"]
