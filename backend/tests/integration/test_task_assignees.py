from datetime import timedelta

from tests.factories.tasks import create_task, move_task
from watchpost.clock import get_now
from watchpost.services.actor import Actor
from watchpost.services.tasks import count_open_tasks, list_my_open_tasks, unassign_open_tasks


async def create_open_and_done_tasks(team):
    open_task = await create_task(team.leader, assigneeId=team.member.id)
    done_task = await create_task(team.leader, assigneeId=team.member.id)
    await move_task(team.member, done_task, "done")
    return open_task, done_task


async def list_open_tasks(team, limit):
    async with team.runtime.begin_transaction() as session:
        return await list_my_open_tasks(session, Actor(team.member.membership, team.church), limit)


async def test_my_open_tasks_are_overdue_first_and_undated_last(team):
    for title, day_count in [("Next week", 7), ("Overdue", -2), ("Undated", None), ("Soon", 2)]:
        due_at = day_count and (get_now() + timedelta(days=day_count)).isoformat()
        await create_task(team.leader, title=title, assigneeId=team.member.id, dueAt=due_at)

    tasks = await list_open_tasks(team, limit=10)

    assert [task.title for task in tasks] == ["Overdue", "Soon", "Next week", "Undated"]


async def test_my_open_tasks_exclude_done_tasks_and_those_of_others(team):
    open_task, _done_task = await create_open_and_done_tasks(team)
    await create_task(team.member, assigneeId=team.leader.id)

    assert [str(task.id) for task in await list_open_tasks(team, limit=10)] == [open_task["id"]]


async def test_open_task_count_excludes_done_tasks(team):
    await create_open_and_done_tasks(team)

    async with team.runtime.begin_transaction() as session:
        assert await count_open_tasks(session, team.member.membership) == 1


async def test_unassigning_clears_open_tasks_only(team):
    open_task, done_task = await create_open_and_done_tasks(team)

    async with team.runtime.begin_transaction() as session:
        assert await unassign_open_tasks(session, team.member.membership) == 1

    assert (await team.leader.get_json(f"/tasks/{open_task['id']}"))["assignee"] is None
    assignee = (await team.leader.get_json(f"/tasks/{done_task['id']}"))["assignee"]
    assert assignee["id"] == team.member.id


async def test_reopened_task_loses_its_deactivated_assignee(team):
    _open_task, done_task = await create_open_and_done_tasks(team)
    await team.deactivate_person(team.member)

    assert (await move_task(team.leader, done_task, "todo"))["task"]["assignee"] is None
