import asyncio
from datetime import datetime, timedelta

import pytest
import time_machine

from tests.factories.tasks import (
    build_checklist,
    create_task,
    get_column,
    mark_item_done,
    move_task,
)
from watchpost.clock import get_now


async def complete_task(client, task):
    """Return the successor."""
    return (await move_task(client, task, "done"))["successor"]


async def count_todo_tasks(client):
    return (await get_column(client, "todo"))["totalCount"]


async def test_completed_weekly_task_is_done_and_has_a_successor_a_week_later(team):
    task = await create_task(team.member, repeatRule="weekly", dueAt="2027-01-14T18:00")

    await complete_task(team.member, task)

    [done_task] = (await get_column(team.member, "done"))["items"]
    [successor] = (await get_column(team.member, "todo"))["items"]
    assert (done_task["id"], successor["dueAt"]) == (task["id"], "2027-01-21T18:00:00-06:00")


@pytest.mark.parametrize(
    ("rule", "first_due_at", "expected"),
    [
        ("monthly", "2027-01-31T18:00", ["02-28T18:00", "03-31T18:00", "04-30T18:00"]),
        ("weekly", "2027-03-07T09:00", ["03-14T09:00", "03-21T09:00"]),
        ("daily", "2027-11-06T23:30", ["11-07T23:30", "11-08T23:30"]),
        # 02:30 does not exist on 03-14.
        ("daily", "2027-03-13T02:30", ["03-14T03:30", "03-15T02:30"]),
    ],
)
async def test_successors_keep_the_day_and_wall_time(team, rule, first_due_at, expected):
    task = await create_task(team.member, repeatRule=rule, dueAt=first_due_at)

    due_times = []
    for _ in expected:
        task = await complete_task(team.member, task)
        due_times.append(f"{datetime.fromisoformat(task['dueAt']):%m-%dT%H:%M}")

    assert due_times == expected


@pytest.mark.parametrize(
    ("edited_due_at", "expected"),
    [
        ("2027-02-28T18:00", "2027-03-31T18:00:00-05:00"),
        ("2027-02-15T09:00", "2027-03-15T09:00:00-05:00"),
    ],
)
async def test_only_a_changed_due_time_starts_a_new_series(team, edited_due_at, expected):
    task = await create_task(team.member, repeatRule="monthly", dueAt="2027-01-31T18:00")
    successor = await complete_task(team.member, task)

    body = {"dueAt": edited_due_at, "repeatRule": "monthly"}
    await team.member.patch_json(f"/tasks/{successor['id']}", body)

    assert (await complete_task(team.member, successor))["dueAt"] == expected


async def test_successor_of_an_undated_task_is_due_one_period_after_today(team):
    task = await create_task(team.member, repeatRule="weekly")
    local_evening = team.church.to_local(get_now()).replace(hour=22, minute=15, second=0)

    with time_machine.travel(local_evening.timestamp(), tick=False):
        successor = await complete_task(team.member, task)

    assert successor["dueAt"].startswith(f"{local_evening.date() + timedelta(weeks=1)}T22:15:00")


async def test_task_without_a_repeat_rule_has_no_successor(team):
    assert await complete_task(team.member, await create_task(team.member)) is None


async def test_completing_again_after_reopening_creates_no_second_successor(team):
    task = await create_task(team.member, repeatRule="weekly")

    for status in ["done", "todo", "done"]:
        await move_task(team.member, task, status)

    assert await count_todo_tasks(team.member) == 1


async def test_concurrent_completions_create_one_successor(team):
    task = await create_task(team.member, repeatRule="weekly")

    await asyncio.gather(*(complete_task(person, task) for person in [team.member, team.admin] * 3))

    assert await count_todo_tasks(team.member) == 1


async def test_deleted_successor_is_not_created_again(team):
    task = await create_task(team.member, repeatRule="weekly")
    successor = await complete_task(team.member, task)
    await team.member.delete(f"/tasks/{successor['id']}")

    await move_task(team.member, task, "todo")
    await move_task(team.member, task, "done")

    assert await count_todo_tasks(team.member) == 0


async def test_successor_has_no_done_item_and_the_original_keeps_its_own(team):
    checklist = build_checklist("Lobby", "Gym")
    task = await create_task(team.member, repeatRule="weekly", checklist=checklist)
    await mark_item_done(team.member, task, 0)

    successor = await complete_task(team.member, task)

    original = await team.member.get_json(f"/tasks/{task['id']}")
    assert [item["isDone"] for item in original["checklist"]] == [True, False]
    assert [item["isDone"] for item in successor["checklist"]] == [False, False]


async def test_successor_keeps_the_fields_and_the_creator(team):
    task = await create_task(
        team.leader,
        repeatRule="daily",
        details="Both floors",
        campusId=team.campus_id,
        assigneeId=team.admin.id,
    )

    successor = await complete_task(team.member, task)

    fields = ["title", "details", "campusId", "assignee", "repeatRule", "createdBy"]
    assert [successor[field] for field in fields] == [task[field] for field in fields]
