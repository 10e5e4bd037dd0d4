import asyncio
from datetime import timedelta

import pytest

from tests.client import get_refusal
from tests.factories.alerts import add_phone, advance_clock, register_push_token
from tests.factories.team import load_rows
from watchpost.jobs.runner import run_job
from watchpost.models.users import DeviceSession
from watchpost.services.devices import delete_idle_sessions


async def get_current_device(client):
    return (await client.get_json("/me/devices"))[0]


async def test_devices_lists_only_the_callers_with_the_current_one_first(team):
    await add_phone(team, team.member)

    devices = await team.member.get_json("/me/devices")

    assert [device["isCurrent"] for device in devices] == [True, False]


async def test_idle_expired_device_is_not_listed(team):
    with advance_clock(timedelta(days=91)):
        new_phone = await add_phone(team, team.member)

        assert len(await new_phone.get_json("/me/devices")) == 1


async def test_remote_sign_out_revokes_only_that_phone(team):
    lost_phone = await add_phone(team, team.member)

    await team.member.delete(f"/me/devices/{(await get_current_device(lost_phone))['id']}")

    assert get_refusal(await lost_phone.get("/me")) == (401, "unauthenticated")
    assert (await team.member.get("/me")).status_code == 200


async def test_admin_cannot_sign_out_a_members_phone(team):
    device = await get_current_device(team.member)

    assert get_refusal(await team.admin.delete(f"/me/devices/{device['id']}")) == (404, "not_found")


async def test_registering_a_token_again_keeps_it(team):
    token = await register_push_token(team.member)

    await register_push_token(team.member, token)

    assert (await get_current_device(team.member))["hasPushToken"] is True


async def test_older_session_cannot_take_a_token_back(team):
    token = await register_push_token(await add_phone(team, team.leader))

    response = await team.member.put("/me/push-token", json={"token": token, "platform": "ios"})

    assert get_refusal(response) == (409, "push_token_in_use")


async def test_concurrent_registrations_leave_the_token_with_the_newest_session(team):
    phones = [await add_phone(team, team.member) for _ in range(4)]
    body = {"token": "shared", "platform": "android"}

    await asyncio.gather(*(phone.put("/me/push-token", json=body) for phone in phones))

    has_token = [(await get_current_device(phone))["hasPushToken"] for phone in phones]
    assert has_token == [False, False, False, True]


@pytest.mark.parametrize("token", ["", "a/b", "a\x00", "a" * 1025])
async def test_malformed_token_is_refused(team, token):
    response = await team.member.put("/me/push-token", json={"token": token, "platform": "ios"})

    assert get_refusal(response) == (422, "invalid_input")


async def test_job_deletes_only_idle_sessions(team):
    with advance_clock(timedelta(days=60)):
        await team.member.get_json("/me")

    with advance_clock(timedelta(days=91)):
        await run_job(team.runtime, delete_idle_sessions)

    sessions = await load_rows(team.runtime, DeviceSession)
    assert [session.user_id for session in sessions] == [team.member.user.id]
