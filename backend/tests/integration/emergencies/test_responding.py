import asyncio
from datetime import timedelta

import pytest
import time_machine

from dev.processes import wait_until
from tests.client import get_refusal, record_queries
from tests.factories.accolades import create_accolade, grant_accolade
from tests.factories.alerts import deliver_alerts, register_push_token
from tests.factories.duty import check_in_people
from tests.factories.emergencies import (
    end_emergency,
    list_alert_titles,
    post_update,
    raise_emergency,
    reload_emergency,
    send_response,
)
from tests.factories.team import generate_id
from watchpost.clock import get_now
from watchpost.gateways.push import PushFailure
from watchpost.models.members import Role
from watchpost.services.emergencies import responses


@pytest.fixture
async def emergency(team):
    return await raise_emergency(team, team.member)


def list_timeline_kinds(emergency):
    return [entry["kind"] for entry in emergency["timeline"]]


async def test_sender_is_told_live_who_has_seen_it(team, emergency, sockets):
    await team.runtime.wait_for_background_tasks()
    socket = await sockets.connect(team.member.token)

    await team.leader.put_json(f"/emergencies/{emergency['id']}/seen")

    changed = (await socket.wait_for_event("emergency:changed"))["emergency"]
    assert (changed["seenCount"], changed["revision"]) == (1, emergency["revision"] + 1)


async def test_burst_of_seen_marks_ends_with_the_complete_roster(team, sockets):
    people = [await team.add_person() for _ in range(8)]
    emergency = await raise_emergency(team, team.member)
    socket = await sockets.connect(team.member.token)

    await asyncio.gather(*(person.put(f"/emergencies/{emergency['id']}/seen") for person in people))

    async def has_complete_roster():
        payloads = socket.list_payloads("emergency:changed")
        return any(payload["emergency"]["seenCount"] == 8 for payload in payloads)

    await wait_until(has_complete_roster)
    assert (await reload_emergency(team.member, emergency))["seenCount"] == 8


async def test_sender_does_not_count_as_having_seen_it(team, emergency):
    await team.member.put_json(f"/emergencies/{emergency['id']}/seen")

    assert (await reload_emergency(team.member, emergency))["seenCount"] == 0


async def test_roster_lists_responders_first_with_posts_and_valid_accolades(team):
    medic = await team.add_person("Zoe Young")
    yesterday = team.church.get_today() - timedelta(days=1)
    await grant_accolade(team, medic, await create_accolade(team, "CPR"))
    await grant_accolade(team, medic, await create_accolade(team, "First aid"), yesterday)
    await check_in_people(team, [medic])
    emergency = await raise_emergency(team, team.member)
    await send_response(team.leader, emergency, "acknowledged")

    roster = (await send_response(medic, emergency, "responding"))["recipients"]

    assert [entry["response"] for entry in roster] == ["responding", "acknowledged", None]
    assert (roster[0]["roleName"], roster[0]["accoladeNames"]) == ("North doors", ["CPR"])


async def test_highest_revision_holds_every_concurrent_response(team, emergency):
    results = await asyncio.gather(
        send_response(team.leader, emergency, "responding"),
        send_response(team.admin, emergency, "responding"),
    )

    assert max(results, key=lambda result: result["revision"])["seenCount"] == 2


async def test_repeated_response_adds_one_timeline_entry(team, emergency):
    await send_response(team.leader, emergency, "responding")

    result = await send_response(team.leader, emergency, "responding")

    assert list_timeline_kinds(result) == ["raised", "responding"]


async def test_leader_of_another_campus_joins_by_responding(team, emergency):
    leader = await team.add_person(role=Role.LEADER, campus=await team.add_campus())

    result = await send_response(leader, emergency, "responding")

    assert result["recipients"][0]["person"]["id"] == leader.id


async def test_sender_cannot_respond(team, emergency):
    response = await team.member.put(
        f"/emergencies/{emergency['id']}/response", json={"response": "responding"}
    )

    assert get_refusal(response) == (403, "forbidden")


async def test_retried_update_is_stored_once(team, emergency):
    path, body = f"/emergencies/{emergency['id']}/updates", {"id": generate_id(), "body": "Awake"}
    await team.member.post_json(path, body)

    assert list_timeline_kinds(await team.member.post_json(path, body)) == ["raised", "update"]


async def test_update_past_the_limit_is_refused(team, emergency, monkeypatch):
    monkeypatch.setattr(responses, "MAX_UPDATE_COUNT", 1)
    await post_update(team.member, emergency, "Awake")

    response = await team.member.post(
        f"/emergencies/{emergency['id']}/updates", json={"id": generate_id(), "body": "Sitting up"}
    )

    assert get_refusal(response) == (409, "emergency_update_limit")


async def test_response_after_the_all_clear_is_refused(team, emergency):
    await end_emergency(team.member, emergency)

    response = await team.leader.put(
        f"/emergencies/{emergency['id']}/response", json={"response": "responding"}
    )

    assert get_refusal(response) == (409, "emergency_ended")


async def test_member_cannot_end_the_emergency_of_another(team):
    emergency = await raise_emergency(team, team.leader)

    response = await team.member.post(f"/emergencies/{emergency['id']}/end", json={})

    assert get_refusal(response) == (403, "forbidden")


async def test_first_outcome_stands(team, emergency):
    await end_emergency(team.leader, emergency, isFalseAlarm=True)

    result = await end_emergency(team.member, emergency)

    assert result["status"] == "false_alarm"
    assert await list_alert_titles(team, team.member) == ["False alarm: Medical"]


async def test_all_clear_reaches_a_recipient_who_muted_incident_alerts(team, push_gateway):
    await register_push_token(team.leader)
    await team.leader.put_json("/me/alert-preferences/incident", {"isEnabled": False})
    emergency = await raise_emergency(team, team.member)
    await team.runtime.wait_for_background_tasks()

    await end_emergency(team.member, emergency)
    await team.runtime.wait_for_background_tasks()

    assert (await list_alert_titles(team, team.leader))[-1] == "All clear: Medical"
    titles = [recorded.payload.title for recorded in push_gateway.sent]
    assert titles == ["Emergency alert", "Emergency update"]


async def test_all_clear_push_outlasts_the_lifetime_of_a_call_for_help(team, push_gateway):
    push_gateway.failures_by_token[await register_push_token(team.leader)] = PushFailure.TEMPORARY
    await end_emergency(team.member, await raise_emergency(team, team.member))
    await team.runtime.wait_for_background_tasks()

    push_gateway.failures_by_token.clear()
    await deliver_alerts(team.runtime, after=timedelta(minutes=30))

    assert [recorded.payload.title for recorded in push_gateway.sent] == ["Emergency update"]


async def test_incident_draft_holds_the_timeline_in_church_wall_time(team):
    start = team.church.to_local(get_now() + timedelta(days=1)).replace(hour=9, minute=40, second=0)
    with time_machine.travel(start.timestamp()) as clock:
        shift = await check_in_people(team, [team.member])
        emergency = await raise_emergency(team, team.member)
        await send_response(team.leader, emergency, "responding")
        await post_update(team.leader, emergency, "She is {awake}")
        clock.shift(timedelta(minutes=12))
        draft = (await end_emergency(team.leader, emergency))["incidentDraft"]

    assert draft.pop("narrative").splitlines() == [
        "9:40 AM – Maria Bell called for help.",
        "9:40 AM – Omar Reyes responded.",
        "9:40 AM – Omar Reyes: She is {awake}",
        "9:52 AM – Omar Reyes gave the all-clear.",
    ]
    assert draft == {
        "title": "Call for help: Medical",
        "occurredAt": emergency["raisedAt"],
        "campusId": team.campus_id,
        "shiftId": str(shift.id),
        "category": "medical",
        "location": "Lobby steps",
        "peopleInvolved": "Responders: Omar Reyes",
    }


async def test_long_timeline_is_saved_as_a_draft_with_its_outcome(team, emergency):
    for _ in range(20):
        await post_update(team.member, emergency, "x" * 280)
    content = (await end_emergency(team.member, emergency))["incidentDraft"]

    response = await team.member.put(
        f"/incidents/{generate_id()}/draft",
        json={"baseRevision": 0, "revision": 1, "content": content},
    )

    assert response.is_success, response.text
    assert content["narrative"].endswith("Maria Bell gave the all-clear.")


async def test_active_list_query_count_does_not_grow(team, emergency):
    await team.runtime.wait_for_background_tasks()
    with record_queries(team.runtime) as one_emergency:
        await team.leader.get_json("/emergencies/active")
    await raise_emergency(team, await team.add_person())
    await team.runtime.wait_for_background_tasks()

    with record_queries(team.runtime) as two_emergencies:
        await team.leader.get_json("/emergencies/active")

    assert len(two_emergencies) == len(one_emergency)
