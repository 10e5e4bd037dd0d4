import asyncio
from datetime import timedelta

import pytest

from tests.factories.alerts import (
    add_phone,
    advance_clock,
    alert_people,
    deliver_alerts,
    list_inbox,
    register_push_token,
)
from tests.factories.emergencies import end_emergency, raise_emergency
from watchpost.gateways.push import PushFailure
from watchpost.jobs.runner import run_job
from watchpost.models.churches import AlertKind
from watchpost.services.alert_delivery import deliver_pending_alerts, push, queue

RETRY_DELAY = timedelta(seconds=30)


def list_pushed_tokens(push_gateway):
    return [recorded.token for recorded in push_gateway.sent]


async def test_alert_is_pushed_once_to_each_phone(team, push_gateway):
    phones = [team.member, await add_phone(team, team.member)]
    tokens = [await register_push_token(phone) for phone in phones]
    await alert_people(team, team.member)

    await deliver_alerts(team.runtime)
    await deliver_alerts(team.runtime, after=timedelta(hours=1))

    assert sorted(list_pushed_tokens(push_gateway)) == sorted(tokens)


async def test_push_data_names_the_alert_and_its_subject(team, push_gateway):
    await register_push_token(team.member)
    content = await alert_people(team, team.member)

    await deliver_alerts(team.runtime)

    assert push_gateway.sent[0].payload.data.model_dump(mode="json") == {
        "id": (await list_inbox(team.member))[0]["id"],
        "kind": "schedule",
        "subject": "event",
        "subjectId": str(content.subject_id),
        "isDrill": False,
    }


@pytest.mark.parametrize("kind", AlertKind)
async def test_push_carries_none_of_the_alerts_text(team, push_gateway, kind):
    await register_push_token(team.member)
    await alert_people(team, team.member, kind=kind, title="Secret title", body="Secret body")

    await deliver_alerts(team.runtime)

    [recorded] = push_gateway.sent
    assert "Secret" not in repr(recorded)


async def test_failing_recipient_delays_no_other(team, push_gateway):
    push_gateway.failures_by_token[await register_push_token(team.member)] = PushFailure.TEMPORARY
    leader_token = await register_push_token(team.leader)
    await alert_people(team, team.member, team.leader)

    await deliver_alerts(team.runtime)

    assert list_pushed_tokens(push_gateway) == [leader_token]


async def test_retry_reaches_only_the_phone_that_failed(team, push_gateway):
    failing_token = await register_push_token(team.member)
    await register_push_token(await add_phone(team, team.member))
    await register_push_token(team.leader)
    push_gateway.failures_by_token[failing_token] = PushFailure.TEMPORARY
    await alert_people(team, team.member, team.leader)
    await deliver_alerts(team.runtime)
    await deliver_alerts(team.runtime, after=RETRY_DELAY)

    push_gateway.failures_by_token.clear()
    await deliver_alerts(team.runtime, after=RETRY_DELAY * 2)

    assert list_pushed_tokens(push_gateway)[2:] == [failing_token]


async def test_gateway_exception_repeats_no_other_alert(team, push_gateway, monkeypatch):
    await register_push_token(team.member)
    await alert_people(team, team.member, kind=AlertKind.TASK)
    await alert_people(team, team.member, kind=AlertKind.SCHEDULE)
    send = push_gateway.send

    async def fail_for_tasks(recipients, kind, payload):
        if kind == AlertKind.TASK:
            raise RuntimeError("gateway failure")
        return await send(recipients, kind, payload)

    with monkeypatch.context() as patch:
        patch.setattr(push_gateway, "send", fail_for_tasks)
        await deliver_alerts(team.runtime)
    await deliver_alerts(team.runtime, after=timedelta(minutes=10))

    assert [recorded.kind for recorded in push_gateway.sent] == ["schedule", "task"]


async def test_concurrent_jobs_push_each_alert_once(team, push_gateway, monkeypatch):
    monkeypatch.setattr(push, "BATCH_SIZE", 2)
    people = [await team.add_person() for _ in range(9)]
    tokens = [await register_push_token(person) for person in people]
    await alert_people(team, *people)

    await asyncio.gather(*(run_job(team.runtime, deliver_pending_alerts) for _ in range(3)))

    assert sorted(list_pushed_tokens(push_gateway)) == sorted(tokens)


async def test_alert_leased_by_a_crashed_worker_is_pushed_after_the_lease(team, push_gateway):
    token = await register_push_token(team.member)
    await alert_people(team, team.member)
    async with team.runtime.begin_transaction() as session:
        await queue.lease_deliveries(session, [], 1, push.LEASE_DURATION)

    await deliver_alerts(team.runtime, after=push.LEASE_DURATION * 2)

    assert list_pushed_tokens(push_gateway) == [token]


async def test_invalid_token_is_cleared(team, push_gateway):
    token = await register_push_token(team.member)
    push_gateway.failures_by_token[token] = PushFailure.INVALID_TOKEN
    await alert_people(team, team.member)

    await deliver_alerts(team.runtime)

    [device] = await team.member.get_json("/me/devices")
    assert device["hasPushToken"] is False


async def sign_out(team):
    await team.member.post_json("/auth/sign-out")


async def deactivate_member(team):
    await team.deactivate_person(team.member)


async def clear_token(team):
    await team.member.delete("/me/push-token")


async def read_inbox(team):
    await team.member.post_json("/alerts/read")


async def disable_kind(team):
    await team.member.put_json("/me/alert-preferences/schedule", {"isEnabled": False})


@pytest.mark.parametrize(
    "change", [sign_out, deactivate_member, clear_token, read_inbox, disable_kind]
)
async def test_pending_push_is_dropped_after_a_change(team, push_gateway, change):
    await register_push_token(team.member)
    leader_token = await register_push_token(team.leader)
    await alert_people(team, team.member, team.leader)

    await change(team)
    await deliver_alerts(team.runtime)

    assert list_pushed_tokens(push_gateway) == [leader_token]


async def test_idle_expired_session_gets_no_push(team, push_gateway):
    await register_push_token(team.member)

    with advance_clock(timedelta(days=91)):
        await alert_people(team, team.member)
        await deliver_alerts(team.runtime)

    assert push_gateway.sent == []


async def test_previous_user_of_a_phone_gets_no_push_on_it(team, push_gateway):
    token = await register_push_token(team.member)
    await register_push_token(await add_phone(team, team.leader), token)

    await alert_people(team, team.member)
    await deliver_alerts(team.runtime)

    assert push_gateway.sent == []


async def test_emergency_is_pushed_without_the_worker_ahead_of_older_alerts(team, push_gateway):
    await register_push_token(team.member)
    await alert_people(team, team.member)

    await alert_people(team, team.member, kind=AlertKind.EMERGENCY)

    assert [recorded.kind for recorded in push_gateway.sent] == ["emergency"]


@pytest.mark.parametrize(("age_minutes", "expected_push_count"), [(1, 1), (6, 0)])
async def test_failed_emergency_push_is_retried_until_it_is_stale(
    team, push_gateway, age_minutes, expected_push_count
):
    push_gateway.failures_by_token[await register_push_token(team.member)] = PushFailure.TEMPORARY
    await alert_people(team, team.member, kind=AlertKind.EMERGENCY)

    push_gateway.failures_by_token.clear()
    await deliver_alerts(team.runtime, after=timedelta(minutes=age_minutes))

    assert len(push_gateway.sent) == expected_push_count


async def test_all_clear_replaces_a_call_for_help_that_is_still_pending(team, push_gateway):
    push_gateway.failures_by_token[await register_push_token(team.leader)] = PushFailure.TEMPORARY
    emergency = await raise_emergency(team, team.member)
    await end_emergency(team.member, emergency, status="resolved")
    await team.runtime.wait_for_background_tasks()

    push_gateway.failures_by_token.clear()
    await deliver_alerts(team.runtime, after=RETRY_DELAY)

    assert [recorded.payload.title for recorded in push_gateway.sent] == ["Emergency update"]


async def test_drill_push_says_that_it_is_a_drill(team, push_gateway):
    await register_push_token(team.member)

    await alert_people(team, team.member, kind=AlertKind.EMERGENCY, is_drill=True)

    payload = push_gateway.sent[0].payload
    assert (payload.title, payload.data.is_drill) == ("Drill", True)


async def test_no_mail_is_sent_when_the_server_has_a_relay(team, mailer):
    await alert_people(team, team.member)

    await deliver_alerts(team.runtime)

    assert mailer.sent == []
