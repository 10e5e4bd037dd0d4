import asyncio
from datetime import timedelta

import time_machine

from tests.factories.tasks import create_task, move_task
from tests.factories.team import load_rows
from watchpost.clock import get_now
from watchpost.jobs.runner import run_job
from watchpost.models.alerts import AlertRecord
from watchpost.services.tasks.alerts import create_task_due_alerts


def build_due_time(days_from_now):
    return (get_now() + timedelta(days=days_from_now)).isoformat()


async def create_own_task(team, **overrides):
    """Create a task that is due tomorrow. A self-assignment causes no alert."""
    return await create_task(
        team.member, assigneeId=team.member.id, dueAt=build_due_time(1), **overrides
    )


async def run_due_job(team, days_from_now, worker_count=1):
    with time_machine.travel(get_now() + timedelta(days=days_from_now)):
        await asyncio.gather(
            *(run_job(team.runtime, create_task_due_alerts) for _ in range(worker_count))
        )


async def list_alerts(team):
    alerts = await load_rows(team.runtime, AlertRecord)
    return [(str(alert.membership_id), alert.title) for alert in alerts]


async def test_assignment_alert_names_the_task_and_its_wall_time(team):
    task = await create_task(team.leader, assigneeId=team.member.id, dueAt="2027-01-31T18:00")

    [alert] = await load_rows(team.runtime, AlertRecord)

    assert (str(alert.membership_id), str(alert.subject_id)) == (team.member.id, task["id"])
    assert alert.body == "Check AED pads, due Sun, Jan 31 at 6:00 PM"


async def test_only_a_changed_assignee_is_alerted(team):
    task = await create_own_task(team)

    for _ in range(2):
        await team.leader.patch_json(f"/tasks/{task['id']}", {"assigneeId": team.admin.id})

    assert await list_alerts(team) == [(team.admin.id, "Omar Reyes assigned you a task")]


async def test_no_due_alert_precedes_the_due_time(team):
    await create_own_task(team)

    await run_due_job(team, days_from_now=0.9)

    assert await list_alerts(team) == []


async def test_due_alert_is_created_once(team):
    await create_own_task(team)

    await run_due_job(team, days_from_now=1.1, worker_count=3)
    await run_due_job(team, days_from_now=2)

    assert await list_alerts(team) == [(team.member.id, "Your task is due")]


async def test_postponed_task_gets_another_due_alert(team):
    task = await create_own_task(team)
    await run_due_job(team, days_from_now=2)

    await team.member.patch_json(f"/tasks/{task['id']}", {"dueAt": build_due_time(3)})
    await run_due_job(team, days_from_now=4)

    assert await list_alerts(team) == [(team.member.id, "Your task is due")] * 2


async def test_assigning_an_overdue_task_causes_one_alert(team):
    await create_task(team.leader, assigneeId=team.member.id, dueAt=build_due_time(-1))

    await run_due_job(team, days_from_now=0)

    assert await list_alerts(team) == [(team.member.id, "Omar Reyes assigned you a task")]


async def test_due_alert_is_for_the_successor_and_not_the_done_task(team):
    task = await create_own_task(team, repeatRule="daily")
    successor = (await move_task(team.member, task, "done"))["successor"]

    await run_due_job(team, days_from_now=3)

    [alert] = await load_rows(team.runtime, AlertRecord)
    assert str(alert.subject_id) == successor["id"]
