import asyncio
from datetime import timedelta

import pytest
import time_machine

from dev.processes import wait_until
from tests.factories.duty import check_in_people
from tests.factories.emergencies import (
    end_emergency,
    get_recipient_ids,
    list_alert_titles,
    raise_emergency,
    reload_emergency,
    run_escalation,
    send_response,
)
from watchpost.app import create_app
from watchpost.clock import get_now
from watchpost.jobs.runner import run_job
from watchpost.models.members import Role
from watchpost.services.emergencies.escalation import escalate_emergencies


@pytest.fixture
async def emergency(team):
    await check_in_people(team, [team.leader])
    return await raise_emergency(team, team.member)


async def is_escalated(team, emergency):
    return (await reload_emergency(team.member, emergency))["escalatedAt"] is not None


async def test_escalation_alerts_the_whole_campus_and_all_leaders(team, emergency, sockets):
    north_campus = await team.add_campus()
    off_duty = await team.add_person()
    north_leader = await team.add_person(role=Role.LEADER, campus=north_campus)
    await team.add_person(campus=north_campus)
    socket = await sockets.connect(off_duty.token)

    await run_escalation(team, seconds_later=61)

    escalated = (await socket.wait_for_event("emergency:changed"))["emergency"]
    assert get_recipient_ids(escalated) == {
        *get_recipient_ids(emergency),
        off_duty.id,
        north_leader.id,
    }
    assert await list_alert_titles(team, north_leader) == ["Help still needed: Medical"]


async def test_emergency_is_not_escalated_within_60_seconds(team):
    with time_machine.travel(get_now(), tick=False):
        emergency = await raise_emergency(team, team.member)
        await run_escalation(team, seconds_later=45)

    assert not await is_escalated(team, emergency)


@pytest.mark.parametrize(
    ("responses", "expected"),
    [(["responding"], False), (["acknowledged"], True), (["responding", "acknowledged"], True)],
)
async def test_only_a_current_responder_prevents_escalation(team, emergency, responses, expected):
    for response in responses:
        await send_response(team.leader, emergency, response)

    await run_escalation(team, seconds_later=61)

    assert await is_escalated(team, emergency) == expected


async def test_ended_emergency_is_not_escalated(team, emergency):
    await end_emergency(team.member, emergency)

    await run_escalation(team, seconds_later=61)

    assert not await is_escalated(team, emergency)


async def test_concurrent_pollers_escalate_once(team, emergency):
    with time_machine.travel(get_now() + timedelta(seconds=61)):
        await asyncio.gather(*(run_job(team.runtime, escalate_emergencies) for _ in range(3)))

    assert await list_alert_titles(team, team.leader) == [
        "Help needed: Medical",
        "Help still needed: Medical",
    ]


async def test_api_process_escalates_without_a_worker(team, emergency, settings):
    second_app = create_app(settings, team.runtime.gateways)

    with time_machine.travel(get_now() + timedelta(seconds=61)):
        async with second_app.router.lifespan_context(second_app):
            await wait_until(lambda: is_escalated(team, emergency))

    assert "Help still needed: Medical" in await list_alert_titles(team, team.leader)
