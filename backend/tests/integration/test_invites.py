import asyncio
from datetime import timedelta

import pytest
import time_machine

from tests.client import get_refusal, parse_success
from tests.factories.team import create_newcomer
from watchpost.clock import get_now
from watchpost.jobs.runner import run_job
from watchpost.services.invite_mail import MAX_RUN_DURATION, RETRY_DELAY, send_pending_invites

EMAIL = "pat.lee@example.org"
INVITE_INVALID = (400, "invite_invalid")


@pytest.fixture
def clock():
    with time_machine.travel(get_now(), tick=False) as traveller:
        yield traveller


@pytest.fixture
async def invitee(team, clock):
    return await team.invite_person(email=EMAIL)


@pytest.fixture
async def newcomer(app):
    return await create_newcomer(app, EMAIL)


async def post_code(client, invitee):
    return await client.post("/invites/accept", json={"code": invitee["invite"]["code"]})


async def test_accepting_activates_the_invited_membership(team, invitee, newcomer):
    membership = parse_success(await post_code(newcomer, invitee))["membership"]

    assert (membership["id"], membership["campusIds"]) == (invitee["id"], [team.campus_id])
    member = await team.admin.get_json(f"/members/{invitee['id']}")
    assert (member["status"], member["invite"]) == ("active", None)


async def test_code_is_accepted_in_lowercase_with_separators(invitee, newcomer):
    code = invitee["invite"]["code"].lower()

    response = await newcomer.post("/invites/accept", json={"code": f" {code[:4]}-{code[4:]} "})

    assert response.status_code == 200


async def test_8_day_old_invite_is_expired(invitee, newcomer, clock):
    clock.shift(timedelta(days=8))

    response = await post_code(newcomer, invitee)

    assert response.status_code == 410
    assert response.json() == {"code": "invite_expired", "message": "Invite expired."}


async def test_invite_works_until_the_end_of_its_seventh_day(invitee, newcomer, clock):
    clock.shift(timedelta(days=7, minutes=-1))

    assert (await post_code(newcomer, invitee)).status_code == 200


async def test_invite_is_bound_to_its_address(app, invitee):
    assert get_refusal(await post_code(await create_newcomer(app), invitee)) == INVITE_INVALID


async def test_used_code_does_not_readmit_a_deactivated_member(team, invitee, newcomer):
    parse_success(await post_code(newcomer, invitee))
    await team.admin.post_json(f"/members/{invitee['id']}/deactivate")

    assert get_refusal(await post_code(newcomer, invitee)) == INVITE_INVALID


async def test_code_works_once(invitee, newcomer):
    parse_success(await post_code(newcomer, invitee))

    assert get_refusal(await post_code(newcomer, invitee)) == INVITE_INVALID


async def test_concurrent_acceptances_join_one_church(invitee, other_team, newcomer):
    invitees = [invitee, await other_team.invite_person(email=EMAIL)]

    responses = await asyncio.gather(*(post_code(newcomer, each) for each in invitees))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_resend_replaces_an_expired_code(team, invitee, newcomer, clock):
    clock.shift(timedelta(days=8))

    reinvited = await team.admin.post_json(f"/invites/{invitee['id']}/resend")

    assert get_refusal(await post_code(newcomer, invitee)) == INVITE_INVALID
    assert (await post_code(newcomer, reinvited)).status_code == 200


async def test_active_member_has_no_invite_to_resend_or_cancel(team):
    path = f"/invites/{team.member.id}"

    assert get_refusal(await team.admin.post(f"{path}/resend")) == (409, "member_status")
    assert get_refusal(await team.admin.delete(path)) == (409, "member_status")


async def test_cancelled_invite_is_refused(team, invitee, newcomer):
    parse_success(await team.admin.delete(f"/invites/{invitee['id']}"))

    assert get_refusal(await post_code(newcomer, invitee)) == INVITE_INVALID


async def test_address_can_be_invited_again_after_a_cancellation(team, invitee, newcomer):
    parse_success(await team.admin.delete(f"/invites/{invitee['id']}"))

    second_invitee = await team.invite_person(email=EMAIL)

    assert (await post_code(newcomer, second_invitee)).status_code == 200


async def test_retried_create_returns_the_first_invite(team):
    body = team.build_invite()
    first_invitee = await team.admin.post_json("/invites", body)

    assert await team.admin.post_json("/invites", body) == first_invitee


async def test_concurrent_invites_of_one_address_create_one_membership(team):
    bodies = [team.build_invite(email=email) for email in (EMAIL, EMAIL.upper())]

    responses = await asyncio.gather(*(team.admin.post("/invites", json=body) for body in bodies))

    refusals = [get_refusal(response) for response in responses if response.is_error]
    assert refusals == [(409, "already_member")]


async def test_inviting_a_deactivated_member_says_to_reactivate(team):
    await team.deactivate_person(team.member)

    body = team.build_invite(email=team.member.user.email)

    assert get_refusal(await team.admin.post("/invites", json=body)) == (409, "invitee_deactivated")


async def test_invite_reveals_nothing_about_an_existing_account(team, invitee, other_team):
    known_invitee = await team.invite_person(email=other_team.member.user.email)

    differing_fields = {name for name in invitee if invitee[name] != known_invitee[name]}
    assert differing_fields == {"id", "email", "invite"}


async def test_job_mails_the_code_once(invitee, runtime, mailer):
    await asyncio.gather(*(run_job(runtime, send_pending_invites) for _ in range(3)))

    [mail] = mailer.list_mail_to(EMAIL)
    assert invitee["invite"]["code"] in mail.body
    assert "Grace Fellowship" in mail.body


async def test_job_does_not_mail_a_cancelled_invite(team, invitee, mailer):
    parse_success(await team.admin.delete(f"/invites/{invitee['id']}"))

    await run_job(team.runtime, send_pending_invites)

    assert mailer.sent == []


async def test_failed_mail_does_not_block_other_invites(team, invitee, mailer):
    mailer.failing_recipients.add(EMAIL)
    other_invitee = await team.invite_person()

    await run_job(team.runtime, send_pending_invites)

    assert [mail.recipient for mail in mailer.sent] == [other_invitee["email"]]
    assert (await team.admin.get_json(f"/members/{invitee['id']}"))["invite"]["isMailPending"]


async def test_failed_mail_is_retried(invitee, runtime, mailer, clock):
    mailer.failing_recipients.add(EMAIL)
    await run_job(runtime, send_pending_invites)
    mailer.failing_recipients.clear()
    clock.shift(RETRY_DELAY)

    await run_job(runtime, send_pending_invites)

    assert len(mailer.list_mail_to(EMAIL)) == 1


async def test_slow_mail_server_does_not_prolong_a_job_run(team, mailer, clock, monkeypatch):
    for _ in range(2):
        await team.invite_person()

    async def send_slowly(mail):
        clock.shift(MAX_RUN_DURATION)
        mailer.sent.append(mail)

    monkeypatch.setattr(mailer, "send", send_slowly)

    for expected_mail_count in (1, 2):
        await run_job(team.runtime, send_pending_invites)
        assert len(mailer.sent) == expected_mail_count
