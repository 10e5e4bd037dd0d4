import asyncio
from datetime import date, timedelta

import time_machine

from tests.factories.accolades import create_accolade, grant_accolade
from tests.factories.fixed_time import fixed_start_time, get_wall_time  # noqa: F401
from tests.factories.team import load_rows
from watchpost.jobs.runner import run_job
from watchpost.models.alerts import AlertRecord, AlertSubject
from watchpost.services.accolade_expiry import send_accolade_expiry_alerts


async def run_expiry_job(team):
    await run_job(team.runtime, send_accolade_expiry_alerts)


async def run_expiry_job_at(team, instant):
    with time_machine.travel(instant.timestamp()):
        await run_expiry_job(team)


async def load_alerts(team, person):
    return await load_rows(
        team.runtime, AlertRecord, AlertRecord.membership_id == person.membership.id
    )


async def test_holder_is_alerted_60_30_and_7_days_before_expiry(team):
    expires_on = date(2027, 8, 2)
    await grant_accolade(team, team.member, await create_accolade(team), expires_on)

    for day_offset in range(65):
        await run_expiry_job_at(team, get_wall_time(6, 1) + timedelta(days=day_offset))

    alerts = await load_alerts(team, team.member)
    assert sorted((expires_on - alert.created_at.date()).days for alert in alerts) == [7, 30, 60]


async def test_alert_names_the_accolade_and_its_expiry_date(team):
    await grant_accolade(team, team.member, await create_accolade(team), date(2027, 7, 1))

    await run_expiry_job(team)

    [alert] = await load_alerts(team, team.member)
    assert (alert.title, alert.body) == ("CPR expires soon", "Your CPR expires Thu, Jul 1.")
    assert alert.subject == AlertSubject.OWN_ACCOLADES


async def test_missed_thresholds_give_one_alert(team):
    await grant_accolade(team, team.member, await create_accolade(team), date(2027, 6, 20))

    await run_expiry_job(team)
    await run_expiry_job_at(team, get_wall_time(6, 2))

    assert len(await load_alerts(team, team.member)) == 1


async def test_concurrent_runs_give_one_alert(team):
    await grant_accolade(team, team.member, await create_accolade(team), date(2027, 7, 1))

    await asyncio.gather(run_expiry_job(team), run_expiry_job(team))

    assert len(await load_alerts(team, team.member)) == 1


async def test_leader_gets_one_alert_for_all_holders(team):
    accolade = await create_accolade(team)
    for person in (team.member, team.leader, await team.add_person("Jon Tate")):
        await grant_accolade(team, person, accolade, date(2027, 7, 1))

    await run_expiry_job(team)

    [alert] = await load_alerts(team, team.leader)
    assert alert.body.splitlines() == [
        "Your CPR expires Thu, Jul 1.",
        "Jon Tate’s CPR expires Thu, Jul 1.",
        "Maria Bell’s CPR expires Thu, Jul 1.",
    ]


async def test_no_alert_is_sent_at_night(team):
    await grant_accolade(team, team.member, await create_accolade(team), date(2027, 7, 1))

    await run_expiry_job_at(team, get_wall_time(6, 2, 3))

    assert await load_rows(team.runtime, AlertRecord) == []


async def test_deactivated_holder_causes_no_alert(team):
    await grant_accolade(team, team.member, await create_accolade(team), date(2027, 7, 1))
    await team.deactivate_person(team.member)

    await run_expiry_job(team)

    assert await load_rows(team.runtime, AlertRecord) == []


async def test_corrected_grant_date_is_alerted_again(team):
    accolade = await create_accolade(team, expires_months=12)
    await grant_accolade(team, team.member, accolade, date(2027, 7, 31))
    await run_expiry_job(team)
    path = f"/members/{team.member.id}/accolades/{accolade.id}"
    await team.admin.put_json(path, {"grantedOn": "2026-06-20"})

    await run_expiry_job(team)

    assert len(await load_alerts(team, team.member)) == 2
