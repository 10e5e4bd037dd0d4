import asyncio
from collections import Counter
from datetime import timedelta

import pytest
import time_machine
from limits import RateLimitItemPerMinute

from tests.client import ApiClient, get_refusal
from tests.factories.sign_in import SignInClient
from tests.factories.team import generate_email, load_rows
from watchpost.clock import get_now
from watchpost.gateways.mail import MailDeliveryError
from watchpost.jobs.runner import run_job
from watchpost.models.members import Membership
from watchpost.models.users import LoginCode, User
from watchpost.services.login_codes import RESEND_COOLDOWN, delete_expired_login_codes

EMAIL = "pat.lee@example.org"
CODE_REFUSED = (400, "code_refused")
TOO_MANY_ATTEMPTS = (429, "too_many_attempts")


@pytest.fixture
def phone(app):
    return SignInClient(app)


@pytest.fixture
def clock():
    with time_machine.travel(get_now(), tick=False) as traveller:
        yield traveller


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def fail_attempts(phone, code, attempt_count):
    for _ in range(attempt_count):
        assert get_refusal(await phone.post_code(EMAIL, build_wrong_code(code))) == CODE_REFUSED


async def test_first_sign_in_has_no_name_and_no_church(phone):
    account = await (await phone.sign_in(EMAIL)).get_json("/me")

    assert (account["email"], account["displayName"], account["membership"]) == (EMAIL, None, None)


async def test_address_matches_its_invite_despite_case_and_spaces(team, phone):
    invitee = await team.invite_person(email="Pat.Lee@Example.org", role="leader")
    client = await phone.sign_in("pat.lee@example.org ")

    account = await client.post_json("/invites/accept", {"code": invitee["invite"]["code"]})

    assert account["membership"]["role"] == "leader"
    assert len(await load_rows(team.runtime, User, User.email == EMAIL)) == 1
    assert len(await load_rows(team.runtime, Membership, Membership.email == EMAIL)) == 1


async def test_pasted_code_keeps_its_leading_zero(phone, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 42917)

    assert await phone.request_code(EMAIL) == "042917"
    assert (await phone.post_code(EMAIL, " 042917")).status_code == 200


async def test_code_works_once_under_concurrency(phone):
    code = await phone.request_code(EMAIL)

    responses = await asyncio.gather(*(phone.post_code(EMAIL, code) for _ in range(4)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 3}


async def test_code_is_bound_to_its_address(phone, monkeypatch):
    codes = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(codes))
    other_code = await phone.request_code(generate_email())
    await phone.request_code(EMAIL)

    assert get_refusal(await phone.post_code(EMAIL, other_code)) == CODE_REFUSED


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_expires_after_ten_minutes(phone, clock, age_seconds, expected_status):
    code = await phone.request_code(EMAIL)

    clock.shift(age_seconds)

    assert (await phone.post_code(EMAIL, code)).status_code == expected_status


async def test_concurrent_requests_send_one_mail_within_the_cooldown(phone, mailer, clock):
    responses = await asyncio.gather(*(phone.post_code_request(EMAIL) for _ in range(3)))

    refusals = [get_refusal(response) for response in responses if response.is_error]
    assert (refusals, len(mailer.sent)) == ([(429, "code_cooldown")] * 2, 1)


async def test_resent_code_replaces_the_first(phone, clock, monkeypatch):
    codes = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(codes))
    first_code = await phone.request_code(EMAIL)
    clock.shift(RESEND_COOLDOWN)

    second_code = await phone.request_code(EMAIL)

    assert get_refusal(await phone.post_code(EMAIL, first_code)) == CODE_REFUSED
    assert (await phone.post_code(EMAIL, second_code)).status_code == 200


async def test_address_gets_ten_codes_an_hour(phone, clock):
    for _ in range(10):
        await phone.request_code(EMAIL)
        clock.shift(RESEND_COOLDOWN)

    assert get_refusal(await phone.post_code_request(EMAIL)) == (429, "rate_limited")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(phone, failure_count, expected_status):
    code = await phone.request_code(EMAIL)

    await fail_attempts(phone, code, failure_count)

    assert (await phone.post_code(EMAIL, code)).status_code == expected_status


async def test_concurrent_attempts_do_not_exceed_the_cap(phone, runtime):
    wrong_code = build_wrong_code(await phone.request_code(EMAIL))

    await asyncio.gather(*(phone.post_code(EMAIL, wrong_code) for _ in range(20)))

    [login_code] = await load_rows(runtime, LoginCode)
    assert login_code.failed_attempt_count == 5


async def test_attempts_are_capped_per_address_across_resends(phone, clock):
    for failure_count in (4, 4, 2):
        clock.shift(RESEND_COOLDOWN)
        code = await phone.request_code(EMAIL)
        await fail_attempts(phone, code, failure_count)

    assert get_refusal(await phone.post_code(EMAIL, code)) == TOO_MANY_ATTEMPTS
    assert get_refusal(await phone.post_code_request(EMAIL)) == TOO_MANY_ATTEMPTS


async def test_capped_address_can_sign_in_after_an_hour(phone, clock):
    for _ in range(2):
        await fail_attempts(phone, await phone.request_code(EMAIL), 5)
        clock.shift(1)

    clock.shift(timedelta(hours=1))

    assert (await (await phone.sign_in(EMAIL)).get_json("/me"))["email"] == EMAIL


async def test_replies_are_the_same_for_known_and_unknown_addresses(team, phone, clock, mailer):
    async def record_replies(email):
        responses = [await phone.post_code(email, "000000")]
        responses += [await phone.post_code_request(email) for _ in range(2)]
        wrong_code = build_wrong_code(mailer.sent[-1].subject.split()[0])
        responses.append(await phone.post_code(email, wrong_code))
        return [(response.status_code, response.json()) for response in responses]

    assert await record_replies(team.member.user.email) == await record_replies(EMAIL)


async def test_mail_failure_is_reported_and_allows_an_immediate_retry(phone, mailer, clock):
    mailer.failing_recipients.add(EMAIL)
    assert get_refusal(await phone.post_code_request(EMAIL)) == (503, "mail_unavailable")

    mailer.failing_recipients.clear()

    assert (await phone.post_code_request(EMAIL)).status_code == 200


async def test_failed_resend_keeps_the_first_code_valid(phone, mailer, clock):
    code = await phone.request_code(EMAIL)
    clock.shift(RESEND_COOLDOWN)
    mailer.failing_recipients.add(EMAIL)

    await phone.post_code_request(EMAIL)

    assert (await phone.post_code(EMAIL, code)).status_code == 200


async def test_attempts_made_during_a_failing_mail_count_toward_the_cap(phone, mailer, monkeypatch):
    async def fail_after_attempts(mail):
        await fail_attempts(phone, mail.subject.split()[0], 5)
        raise MailDeliveryError

    monkeypatch.setattr(mailer, "send", fail_after_attempts)
    for _ in range(2):
        await phone.post_code_request(EMAIL)

    assert get_refusal(await phone.post_code_request(EMAIL)) == TOO_MANY_ATTEMPTS


async def test_cleanup_job_deletes_only_old_codes(phone, runtime, clock):
    await phone.request_code(generate_email())
    clock.shift(timedelta(minutes=61))
    await phone.request_code(EMAIL)

    await run_job(runtime, delete_expired_login_codes)

    assert [code.email for code in await load_rows(runtime, LoginCode)] == [EMAIL]


async def test_100_people_sign_in_together_from_one_ip_address(phone):
    clients = await asyncio.gather(*(phone.sign_in(generate_email()) for _ in range(100)))

    assert len({client.token for client in clients}) == 100


async def test_ip_address_past_its_limit_is_refused(phone, monkeypatch):
    limit = RateLimitItemPerMinute(1, 10)
    monkeypatch.setattr("watchpost.routes.auth.SIGN_IN_LIMIT_PER_IP_ADDRESS", limit)
    await phone.request_code(generate_email())

    assert get_refusal(await phone.post_code_request(EMAIL)) == (429, "rate_limited")


async def test_session_expires_after_90_idle_days(team, clock):
    clock.shift(timedelta(days=90, minutes=1))

    assert get_refusal(await team.member.get("/me")) == (401, "unauthenticated")


async def test_use_extends_the_session(team, clock):
    clock.shift(timedelta(days=89))
    await team.member.get_json("/me")

    clock.shift(timedelta(days=89))

    assert (await team.member.get("/me")).status_code == 200


async def test_sign_out_revokes_only_that_phones_token(phone):
    first_phone, second_phone = await phone.sign_in(EMAIL), await phone.sign_in(EMAIL)

    await first_phone.post_json("/auth/sign-out")

    assert (await first_phone.get("/me")).status_code == 401
    assert (await second_phone.get("/me")).status_code == 200


async def test_token_with_another_tokens_signature_is_refused(app, team):
    claims = team.admin.token.rsplit(".", 1)[0]
    signature = team.member.token.rsplit(".", 1)[1]

    response = await ApiClient(app, f"{claims}.{signature}").get("/me")

    assert get_refusal(response) == (401, "unauthenticated")
