import asyncio
from datetime import timedelta

import pytest
import time_machine

from tests.client import get_refusal, record_queries
from tests.factories.duty import check_in_people, create_assignment, get_assignment_id
from tests.factories.schedule import create_shift
from tests.factories.team import load_rows, save_rows
from watchpost.clock import get_now
from watchpost.models.schedule import AssignmentState, Event, ShiftAssignment
from watchpost.services.actor import Actor
from watchpost.services.duty import read_current_duty


async def read_member_duty(team):
    async with team.runtime.begin_transaction() as session:
        return await read_current_duty(session, Actor(team.member.membership, team.church))


@pytest.mark.parametrize("minutes_ahead", [59, -89])
async def test_member_checks_in_from_an_hour_before_until_the_end(team, minutes_ahead):
    assignment_id = await create_assignment(team, team.member, minutes_ahead=minutes_ahead)

    entry = await team.member.put_json(f"/duty/check-ins/{assignment_id}")

    assert entry["checkedInAt"] is not None
    assert (entry["canCheckIn"], entry["canUndoCheckIn"]) == (False, True)


@pytest.mark.parametrize(
    ("minutes_ahead", "code"), [(62, "check_in_not_open"), (-91, "check_in_closed")]
)
async def test_check_in_outside_the_window_is_refused(team, minutes_ahead, code):
    assignment_id = await create_assignment(team, team.member, minutes_ahead=minutes_ahead)

    response = await team.member.put(f"/duty/check-ins/{assignment_id}")

    assert get_refusal(response) == (409, code)


async def test_concurrent_check_ins_record_one_time(team):
    path = f"/duty/check-ins/{await create_assignment(team, team.member)}"

    entries = await asyncio.gather(team.member.put_json(path), team.leader.put_json(path))

    assert entries[0]["checkedInAt"] == entries[1]["checkedInAt"]


async def test_leader_checks_in_a_member(team):
    assignment_id = await create_assignment(team, team.member)

    await team.leader.put_json(f"/duty/check-ins/{assignment_id}")

    assert (await read_member_duty(team)).checked_in_at is not None


async def test_member_cannot_check_in_a_teammate(team):
    assignment_id = await create_assignment(team, team.leader)

    response = await team.member.put(f"/duty/check-ins/{assignment_id}")

    assert get_refusal(response) == (403, "forbidden")


async def test_declined_assignment_cannot_be_checked_in(team):
    assignment_id = await create_assignment(team, team.member)
    [assignment] = await load_rows(team.runtime, ShiftAssignment)
    assignment.state = AssignmentState.DECLINED
    await save_rows(team.runtime, assignment)

    response = await team.member.put(f"/duty/check-ins/{assignment_id}")

    assert get_refusal(response) == (404, "not_found")


async def test_roster_shows_a_phone_number_only_while_checked_in(team):
    await team.leader.patch_json("/me", {"displayName": "Omar Reyes", "phone": "555-0100"})
    path = f"/duty/check-ins/{await create_assignment(team, team.leader)}"

    [before] = await team.member.get_json("/duty/roster")
    await team.leader.put_json(path)
    [during] = await team.member.get_json("/duty/roster")
    await team.leader.delete(path)
    [after] = await team.member.get_json("/duty/roster")

    assert [before["phone"], during["phone"], after["phone"]] == [None, "555-0100", None]


async def test_roster_is_empty_after_the_event_ends(team):
    await check_in_people(team, [team.leader])
    assert len(await team.member.get_json("/duty/roster")) == 1

    with time_machine.travel(get_now() + timedelta(minutes=91)):
        assert await team.member.get_json("/duty/roster") == []


async def test_roster_defaults_to_the_campuses_where_the_caller_serves(team):
    north_campus = await team.add_campus()
    await check_in_people(team, [team.leader], north_campus)

    assert await team.member.get_json("/duty/roster") == []
    assert len(await team.leader.get_json("/duty/roster")) == 1
    assert len(await team.member.get_json("/duty/roster", campusId=str(north_campus.id))) == 1


async def test_roster_query_count_is_fixed(team):
    await check_in_people(team, [team.member, team.leader, team.admin])
    await team.runtime.wait_for_background_tasks()

    with record_queries(team.runtime) as statements:
        await team.member.get_json("/duty/roster")

    assert len(statements) == 2


async def test_check_in_does_not_follow_an_event_to_another_day(team):
    await check_in_people(team, [team.member])
    [event] = await load_rows(team.runtime, Event)
    event.starts_at += timedelta(days=1)
    event.ends_at += timedelta(days=1)
    await save_rows(team.runtime, event)

    with time_machine.travel(event.starts_at):
        [entry] = await team.member.get_json("/duty/roster")
        checked_in = await team.member.put_json(f"/duty/check-ins/{entry['assignmentId']}")

    assert entry["checkedInAt"] is None
    assert checked_in["checkedInAt"] is not None


async def test_current_duty_is_the_next_shift_with_its_teammates(team):
    starts_at = get_now() + timedelta(hours=3)
    await create_shift(team, starts_at=starts_at + timedelta(hours=2), accepted=[team.member])
    shift = await create_shift(team, starts_at=starts_at, accepted=[team.member, team.leader])

    duty = await read_member_duty(team)

    assert str(duty.assignment_id) == await get_assignment_id(team, shift, team.member)
    assert [teammate.name for teammate in duty.teammates] == ["Omar Reyes"]
    assert duty.check_in_opens_at == team.church.to_local(starts_at - timedelta(hours=1))
    assert not duty.is_check_in_open


async def test_current_duty_is_absent_without_a_shift_in_24_hours(team):
    await create_shift(team, accepted=[team.member])

    assert await read_member_duty(team) is None


@pytest.mark.parametrize(
    ("slot_count", "expected_state"), [(2, AssignmentState.ACCEPTED), (1, AssignmentState.ASSIGNED)]
)
async def test_check_in_accepts_an_unanswered_shift_unless_it_is_full(
    team, slot_count, expected_state
):
    shift = await create_shift(
        team,
        starts_at=get_now(),
        slot_count=slot_count,
        accepted=[team.leader],
        assigned=[team.member],
    )
    assignment_id = await get_assignment_id(team, shift, team.member)

    await team.member.put_json(f"/duty/check-ins/{assignment_id}")

    [assignment] = await load_rows(
        team.runtime, ShiftAssignment, ShiftAssignment.id == assignment_id
    )
    assert assignment.state == expected_state
