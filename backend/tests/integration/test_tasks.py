import asyncio
from datetime import timedelta

import pytest
import time_machine

from tests.client import get_refusal
from tests.factories.tasks import (
    build_checklist,
    build_task,
    create_task,
    list_column_titles,
    mark_item_done,
    move_task,
)
from tests.factories.team import generate_id
from watchpost.clock import get_now

DUPLICATED_ITEM = build_checklist("Lobby")[0]


async def list_items(client, task):
    checklist = (await client.get_json(f"/tasks/{task['id']}"))["checklist"]
    return [(item["text"], item["isDone"]) for item in checklist]


async def test_task_embeds_its_campus_and_people(team):
    task = await create_task(team.member, campusId=team.campus_id, assigneeId=team.leader.id)

    assert task["campusName"] == "Main Campus"
    assert (task["createdBy"]["name"], task["assignee"]["name"]) == ("Maria Bell", "Omar Reyes")


async def test_due_time_without_an_offset_is_church_wall_time(team):
    task = await create_task(team.member, dueAt="2027-07-04T18:00")

    assert task["dueAt"] == "2027-07-04T18:00:00-05:00"


@pytest.mark.parametrize(
    ("offset_hours", "expected"), [(-1, "overdue"), (11, "due_today"), (13, "upcoming")]
)
async def test_due_state_follows_the_church_day(team, offset_hours, expected):
    local_noon = team.church.to_local(get_now()).replace(hour=12, minute=0)
    due_at = local_noon + timedelta(hours=offset_hours)

    with time_machine.travel(local_noon.timestamp()):
        task = await create_task(team.member, dueAt=due_at.isoformat())

    assert task["dueState"] == expected


async def test_retried_create_returns_the_first_task(team):
    body = build_task()
    first_task = await team.member.post_json("/tasks", body)

    assert await team.member.post_json("/tasks", body) == first_task


@pytest.mark.parametrize(
    "overrides",
    [
        {"title": " "},
        {"title": None},
        {"details": "a" * 5001},
        {"dueAt": "9999-12-31T23:59"},
        {"checklist": build_checklist(*["Lobby"] * 51)},
        {"checklist": build_checklist("a\x00b")},
        {"checklist": [DUPLICATED_ITEM, DUPLICATED_ITEM]},
    ],
)
async def test_create_refuses_invalid_input(team, overrides):
    response = await team.member.post("/tasks", json=build_task(**overrides))

    assert get_refusal(response) == (422, "invalid_input")


async def test_assignee_of_another_church_is_not_found(team, other_team):
    response = await team.member.post("/tasks", json=build_task(assigneeId=other_team.member.id))

    assert get_refusal(response) == (404, "not_found")


async def test_update_clears_null_fields_and_keeps_omitted_ones(team):
    task = await create_task(
        team.leader, campusId=team.campus_id, assigneeId=team.member.id, dueAt="2027-07-04T18:00"
    )

    updated = await team.member.patch_json(
        f"/tasks/{task['id']}", {"assigneeId": None, "dueAt": None}
    )

    assert (updated["assignee"], updated["dueAt"]) == (None, None)
    assert (updated["title"], updated["campusId"]) == (task["title"], team.campus_id)


async def test_task_of_an_archived_campus_stays_editable(team):
    campus_id = str((await team.add_campus()).id)
    task = await create_task(team.member, campusId=campus_id)
    await team.admin.patch_json(f"/campuses/{campus_id}", {"isArchived": True})

    body = {"title": "Collect keys", "campusId": campus_id}

    assert (await team.member.patch_json(f"/tasks/{task['id']}", body))["title"] == "Collect keys"


async def test_concurrent_updates_of_different_items_are_all_kept(team):
    task = await create_task(team.leader, checklist=build_checklist(*"ABCDEF"))
    people = [team.member, team.leader] * 3

    await asyncio.gather(
        *(mark_item_done(person, task, index) for index, person in enumerate(people))
    )

    assert await list_items(team.member, task) == [(text, True) for text in "ABCDEF"]


async def test_editing_the_checklist_keeps_an_item_done(team):
    task = await create_task(team.leader, checklist=build_checklist("Lobby", "Gym"))
    await mark_item_done(team.member, task, 0)
    stale_item = {**task["checklist"][0], "text": "Main lobby"}

    checklist = [*build_checklist("Nursery"), stale_item]
    await team.leader.patch_json(f"/tasks/{task['id']}", {"checklist": checklist})

    assert await list_items(team.member, task) == [("Nursery", False), ("Main lobby", True)]


async def test_done_item_can_be_reset(team):
    task = await create_task(team.leader, checklist=build_checklist("Lobby"))
    await mark_item_done(team.member, task, 0)

    path = f"/tasks/{task['id']}/checklist/{task['checklist'][0]['id']}"
    await team.member.patch_json(path, {"isDone": False})

    assert await list_items(team.member, task) == [("Lobby", False)]


async def test_updating_a_removed_item_returns_404(team):
    task = await create_task(team.leader)

    path = f"/tasks/{task['id']}/checklist/{generate_id()}"

    assert get_refusal(await team.member.patch(path, json={"isDone": True})) == (404, "not_found")


async def test_task_records_its_first_completion(team):
    task = await create_task(team.leader)
    completed = (await move_task(team.member, task, "done"))["task"]

    repeated = (await move_task(team.leader, task, "done"))["task"]

    assert repeated["completedBy"]["name"] == "Maria Bell"
    assert repeated["completedAt"] == completed["completedAt"] is not None


async def test_reopening_clears_the_completion(team):
    task = await create_task(team.leader)
    await move_task(team.member, task, "done")

    reopened = (await move_task(team.member, task, "in_progress"))["task"]

    assert (reopened["completedBy"], reopened["completedAt"]) == (None, None)


async def test_member_cannot_delete_another_creators_task(team):
    path = f"/tasks/{(await create_task(team.leader))['id']}"

    assert (await team.member.get_json(path))["canDelete"] is False
    assert get_refusal(await team.member.delete(path)) == (403, "forbidden")


async def test_leader_deletes_a_members_task(team):
    task = await create_task(team.member)

    await team.leader.delete(f"/tasks/{task['id']}")

    assert await list_column_titles(team.member, "todo") == []
