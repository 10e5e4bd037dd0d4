import asyncio
from collections import Counter

import pytest
import time_machine

from tests.client import parse_success
from tests.factories.chat import find_channel_id, open_direct_channel, store_message
from tests.factories.team import load_rows
from watchpost.clock import get_now
from watchpost.jobs.runner import run_job
from watchpost.models.alerts import AlertRecord
from watchpost.models.churches import AlertKind
from watchpost.services.chat.alerts import MIN_ALERT_INTERVAL, READ_GRACE_PERIOD, create_chat_alerts


@pytest.fixture(autouse=True)
def clock(team):
    with time_machine.travel(get_now(), tick=False) as traveller:
        yield traveller


@pytest.fixture
async def channel_id(team):
    return await find_channel_id(team.member)


async def count_alerts(team):
    return Counter(str(alert.membership_id) for alert in await load_rows(team.runtime, AlertRecord))


async def run_job_after(team, clock, delay=READ_GRACE_PERIOD):
    """Advance the clock, run the job, and count each member's alerts so far."""
    clock.shift(delay)
    await run_job(team.runtime, create_chat_alerts)
    return await count_alerts(team)


async def test_alert_names_the_channel_and_holds_no_message_text(team, clock):
    direct_id = await open_direct_channel(team.leader, team.member)
    await store_message(team, team.leader, direct_id, "Gate code 4821")

    assert await run_job_after(team, clock) == {team.member.id: 1}
    [alert] = await load_rows(team.runtime, AlertRecord)
    assert (alert.kind, str(alert.subject_id)) == (AlertKind.CHAT, direct_id)
    assert "Gate code" not in alert.title + alert.body


async def test_member_who_reads_the_message_is_not_alerted(team, clock, channel_id):
    await store_message(team, team.leader, channel_id)

    await team.member.put_json(f"/channels/{channel_id}/read", {"sequence": 1})

    assert await run_job_after(team, clock) == {team.admin.id: 1}


async def test_member_who_muted_the_channel_is_not_alerted(team, clock, channel_id):
    await team.member.put_json(f"/channels/{channel_id}/mute", {"isMuted": True})

    await store_message(team, team.leader, channel_id)

    assert await run_job_after(team, clock) == {team.admin.id: 1}


async def test_deleted_message_alerts_nobody(team, clock, channel_id):
    message = await store_message(team, team.leader, channel_id)

    parse_success(await team.leader.delete(f"/messages/{message['id']}"))

    assert await run_job_after(team, clock) == {}


async def test_burst_of_messages_causes_one_alert(team, clock, channel_id):
    for _ in range(5):
        await store_message(team, team.leader, channel_id)
    await run_job_after(team, clock)

    counts = await run_job_after(team, clock, MIN_ALERT_INTERVAL)

    assert counts == {team.admin.id: 1, team.member.id: 1}


async def test_message_soon_after_an_alert_is_alerted_after_the_interval(team, clock, channel_id):
    await store_message(team, team.leader, channel_id)
    await run_job_after(team, clock)

    await store_message(team, team.leader, channel_id)

    assert (await run_job_after(team, clock))[team.member.id] == 1
    assert (await run_job_after(team, clock, MIN_ALERT_INTERVAL))[team.member.id] == 2


async def test_message_sent_just_before_the_job_gets_its_own_grace_period(team, clock):
    direct_id = await open_direct_channel(team.leader, team.member)
    await store_message(team, team.leader, direct_id)
    await team.member.put_json(f"/channels/{direct_id}/read", {"sequence": 1})
    clock.shift(READ_GRACE_PERIOD)

    await store_message(team, team.leader, direct_id)

    assert await run_job_after(team, clock, delay=0) == {}
    assert await run_job_after(team, clock) == {team.member.id: 1}


async def test_concurrent_jobs_alert_each_member_once(team, clock, channel_id):
    await store_message(team, team.leader, channel_id)
    clock.shift(READ_GRACE_PERIOD)

    await asyncio.gather(*(run_job(team.runtime, create_chat_alerts) for _ in range(3)))

    assert await count_alerts(team) == {team.admin.id: 1, team.member.id: 1}
