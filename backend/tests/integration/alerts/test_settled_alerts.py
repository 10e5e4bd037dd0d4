"""Doing what an alert asks for marks it read."""

import pytest

from tests.factories.alerts import list_inbox
from tests.factories.schedule import create_shift
from tests.factories.tasks import create_task, move_task


async def list_unread_titles(person):
    return [alert["title"] for alert in await list_inbox(person) if not alert["isRead"]]


async def assign_member(team):
    shift = await create_shift(team)
    await team.leader.post(f"/shifts/{shift.id}/assignments", json={"memberId": team.member.id})
    assert await list_unread_titles(team.member) == ["You’re asked to serve"]
    return shift


@pytest.mark.parametrize("answer", ["accept", "decline"])
async def test_answering_a_shift_marks_the_request_read(team, answer):
    shift = await assign_member(team)

    await team.member.post(f"/shifts/{shift.id}/{answer}")

    assert await list_unread_titles(team.member) == []


async def test_accepting_a_shift_leaves_an_alert_about_its_change_unread(team):
    shift = await assign_member(team)
    await team.leader.patch(f"/shifts/{shift.id}", json={"roleName": "Roof"})

    await team.member.post(f"/shifts/{shift.id}/accept")

    assert await list_unread_titles(team.member) == ["Your shift changed"]


async def test_finishing_a_task_marks_its_alert_read(team):
    task = await create_task(team.leader, assigneeId=team.member.id)

    await move_task(team.member, task, "done")

    assert [alert["isRead"] for alert in await list_inbox(team.member)] == [True]
