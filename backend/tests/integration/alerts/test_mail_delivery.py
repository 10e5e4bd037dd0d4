from dataclasses import replace
from datetime import timedelta

import pytest

from tests.factories.alerts import alert_people, deliver_alerts
from watchpost.models.churches import AlertKind


@pytest.fixture(autouse=True)
def remove_push_gateway(runtime):
    runtime.gateways = replace(runtime.gateways, push=None)


async def test_mail_carries_the_fixed_text_only(team, mailer):
    await alert_people(team, team.member, title="Secret title", body="Secret body")

    await deliver_alerts(team.runtime)

    [mail] = mailer.list_mail_to(team.member.user.email)
    assert mail.subject == "Watchpost: Schedule update"
    assert "Secret" not in mail.body


async def test_chat_alert_is_not_mailed(team, mailer):
    await alert_people(team, team.member, kind=AlertKind.CHAT)

    await deliver_alerts(team.runtime)

    assert mailer.sent == []


async def test_deactivated_member_is_not_mailed(team, mailer):
    await alert_people(team, team.member)
    await team.deactivate_person(team.member)

    await deliver_alerts(team.runtime)

    assert mailer.sent == []


async def test_one_run_mails_more_than_one_batch(team, mailer):
    people = [await team.add_person() for _ in range(12)]
    await alert_people(team, *people)

    await deliver_alerts(team.runtime)

    assert len({mail.recipient for mail in mailer.sent}) == 12


async def test_retry_mails_only_the_recipient_that_failed(team, mailer):
    mailer.failing_recipients.add(team.member.user.email)
    await alert_people(team, team.member, team.leader)
    await deliver_alerts(team.runtime)

    mailer.failing_recipients.clear()
    await deliver_alerts(team.runtime, after=timedelta(minutes=10))

    recipients = [mail.recipient for mail in mailer.sent]
    assert recipients == [team.leader.user.email, team.member.user.email]
