import asyncio
from datetime import datetime, timedelta

from tests.client import get_refusal
from tests.factories.alerts import list_inbox
from tests.factories.chat import create_channel
from tests.factories.schedule import create_series, create_shift, list_first_shifts
from tests.factories.tasks import create_task, move_task
from tests.factories.team import load_rows
from watchpost.clock import get_now
from watchpost.models.members import Membership, MembershipStatus, Role
from watchpost.models.schedule import ShiftAssignment


async def read_impact(team, person):
    return await team.admin.get_json(f"/members/{person.id}/deactivation-impact")


async def test_impact_counts_future_shifts_and_open_tasks(team):
    await create_shift(team, starts_at=get_now() - timedelta(days=7), accepted=[team.member])
    future_shift = await create_shift(team, accepted=[team.member])
    await create_task(team.leader, assigneeId=team.member.id)
    await move_task(team.leader, await create_task(team.leader, assigneeId=team.member.id), "done")

    impact = await read_impact(team, team.member)

    assert [shift["id"] for shift in impact["futureShifts"]] == [str(future_shift.id)]
    assert (impact["futureShiftCount"], impact["openTaskCount"]) == (1, 1)


async def test_impact_offers_the_audit_trail_of_a_leader_only(team):
    impacts = [await read_impact(team, person) for person in (team.leader, team.member)]

    assert [impact["hasAuditTrail"] for impact in impacts] == [True, False]


async def test_impact_says_that_the_last_admin_must_hand_over(team):
    assert (await read_impact(team, team.admin))["requiresHandover"] is True


async def test_future_slots_reopen_and_past_ones_stay(team):
    past_shift = await create_shift(
        team, starts_at=get_now() - timedelta(days=7), accepted=[team.member]
    )
    await create_shift(team, accepted=[team.member])

    await team.deactivate_person(team.member)

    assignments = await load_rows(team.runtime, ShiftAssignment)
    assert [assignment.shift_id for assignment in assignments] == [past_shift.id]


async def test_member_is_gone_from_pickers(team):
    await team.deactivate_person(team.member)

    teammates = await team.leader.get_json("/teammates")

    assert team.member.id not in [teammate["id"] for teammate in teammates]


async def test_member_is_gone_from_rotations(team):
    await create_series(team, until=str(team.church.get_today() + timedelta(days=14)))
    shift_id = (await list_first_shifts(team))[0]["id"]
    body = {"memberIds": [team.member.id, team.leader.id]}
    await team.leader.put_json(f"/shifts/{shift_id}/rotation", body)
    impact_before = await read_impact(team, team.member)

    await team.deactivate_person(team.member)

    impact_after = await read_impact(team, team.member)
    assert (impact_before["rotationCount"], impact_after["rotationCount"]) == (1, 0)


async def test_open_tasks_are_unassigned(team):
    task = await create_task(team.leader, assigneeId=team.member.id)

    await team.deactivate_person(team.member)

    assert (await team.leader.get_json(f"/tasks/{task['id']}"))["assignee"] is None


async def test_reactivation_does_not_restore_a_custom_channel(team):
    channel_id = await create_channel(team.leader, team.member)
    await team.deactivate_person(team.member)

    await team.admin.post_json(f"/members/{team.member.id}/reactivate")

    assert channel_id not in [channel["id"] for channel in await team.member.get_json("/channels")]


async def test_calendar_feed_is_revoked(team):
    feed_before = await team.member.get_json("/me/calendar-feed")
    await team.member.put_json("/me/calendar-feed")
    await team.deactivate_person(team.member)

    await team.admin.post_json(f"/members/{team.member.id}/reactivate")

    assert await team.member.get_json("/me/calendar-feed") == feed_before


async def test_other_leaders_are_told_which_slots_reopened(team):
    bystander = await team.add_person()
    starts_at = datetime(2099, 1, 18, 9, tzinfo=team.church.zone)
    await create_shift(team, starts_at=starts_at, accepted=[team.member])

    await team.deactivate_person(team.member)

    (alert,) = await list_inbox(team.leader)
    assert (alert["title"], alert["body"]) == (
        "1 slot reopened",
        "Maria Bell is no longer on the team. Open again: North doors, Sun, Jan 18 at 9:00 AM.",
    )
    assert await list_inbox(team.admin) == await list_inbox(bystander) == []


async def test_long_list_of_reopened_slots_is_summarized(team):
    for _ in range(7):
        await create_shift(team, assigned=[team.member])

    await team.deactivate_person(team.member)

    (alert,) = await list_inbox(team.leader)
    assert alert["title"] == "7 slots reopened"
    assert alert["body"].endswith("; and 2 more.")


async def test_shift_that_stays_full_alerts_nobody(team):
    await create_shift(team, slot_count=1, accepted=[team.leader], assigned=[team.member])

    await team.deactivate_person(team.member)

    assert await list_inbox(team.leader) == []


async def test_only_admin_cannot_deactivate_themselves(team):
    response = await team.admin.post(f"/members/{team.admin.id}/deactivate")

    assert get_refusal(response) == (409, "last_admin")


async def test_two_admins_who_deactivate_each_other_leave_one(team):
    other_admin = await team.add_person(role=Role.ADMIN)

    await asyncio.gather(
        team.admin.post(f"/members/{other_admin.id}/deactivate"),
        other_admin.post(f"/members/{team.admin.id}/deactivate"),
    )

    admins = await load_rows(team.runtime, Membership, Membership.role == Role.ADMIN)
    assert [admin.status for admin in admins].count(MembershipStatus.ACTIVE) == 1
