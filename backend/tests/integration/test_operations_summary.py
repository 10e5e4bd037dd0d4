from dataclasses import replace
from datetime import datetime, time, timedelta

from tests.client import record_queries
from tests.factories.accolades import create_accolade, grant_accolade, require_accolade
from tests.factories.alerts import register_push_token
from tests.factories.incidents import add_follow_up, save_draft, submit_report
from tests.factories.schedule import create_shift
from tests.factories.substitutions import request_substitution
from tests.factories.tasks import create_task, move_task
from tests.factories.team import save_rows
from watchpost.clock import get_now


async def read_summary(team):
    return await team.leader.get_json("/operations-summary")


def get_time_in_days(day_count):
    return get_now() + timedelta(days=day_count)


async def test_new_church_has_nothing_to_fix(team):
    summary = await read_summary(team)

    assert summary["totalCount"] == 0
    assert [month["totalCount"] for month in summary["incidentMonths"]] == [0] * 12
    assert summary["pastSlots"] == {"slotCount": 0, "acceptedCount": 0}


async def test_open_and_unanswered_slots_cover_the_next_seven_days(team):
    shift = await create_shift(team, slot_count=4, accepted=[team.admin], assigned=[team.member])
    await create_shift(team, starts_at=get_time_in_days(9), assigned=[team.member])

    summary = await read_summary(team)

    [open_shift] = summary["openShifts"]["items"]
    [unanswered] = summary["unansweredAssignments"]["items"]
    assert (open_shift["shiftId"], open_shift["openCount"]) == (str(shift.id), 2)
    assert (unanswered["shiftId"], unanswered["person"]["id"]) == (str(shift.id), team.member.id)


async def test_unanswered_assignment_to_a_full_shift_needs_no_fix(team):
    await create_shift(team, slot_count=1, accepted=[team.admin], assigned=[team.member])

    assert (await read_summary(team))["unansweredAssignments"]["count"] == 0


async def test_open_substitution_request_is_listed(team):
    request = await request_substitution(
        team.member, await create_shift(team, accepted=[team.member])
    )

    assert (await read_summary(team))["substitutionRequests"]["items"] == [request]


async def test_accolade_that_expires_before_the_event_is_listed(team):
    shift = await create_shift(team, accepted=[team.member, team.admin])
    cpr = await create_accolade(team)
    await require_accolade(team, shift, cpr)
    await grant_accolade(team, team.admin, cpr)
    await grant_accolade(team, team.member, cpr, team.church.get_today())

    [row] = (await read_summary(team))["unqualifiedAssignments"]["items"]

    assert row["person"]["id"] == team.member.id
    assert [warning["kind"] for warning in row["warnings"]] == ["expired_accolade"]


async def test_unreachable_members_are_listed_once_with_the_reason(team):
    await register_push_token(team.leader)
    team.admin.membership.muted_alert_kinds = ["emergency"]
    await save_rows(team.runtime, team.admin.membership)
    for _ in range(2):
        await create_shift(team, slot_count=3, accepted=[team.member, team.leader, team.admin])

    rows = (await read_summary(team))["unreachableMembers"]["items"]

    assert [(row["person"]["id"], row["reason"]) for row in rows] == [
        (team.admin.id, "emergency_alerts_muted"),
        (team.member.id, "no_push_device"),
    ]


async def test_member_needs_no_push_device_where_alerts_go_by_mail(team):
    team.runtime.gateways = replace(team.runtime.gateways, push=None)
    await create_shift(team, accepted=[team.member])

    assert (await read_summary(team))["unreachableMembers"]["count"] == 0


async def test_only_unfinished_tasks_past_their_due_time_are_overdue(team):
    yesterday = get_time_in_days(-1).isoformat()
    overdue_task = await create_task(team.leader, dueAt=yesterday)
    await move_task(team.leader, await create_task(team.leader, dueAt=yesterday), "done")
    await create_task(team.leader, dueAt=get_time_in_days(1).isoformat())

    rows = (await read_summary(team))["overdueTasks"]["items"]

    assert [row["taskId"] for row in rows] == [overdue_task["id"]]


async def test_report_is_unreviewed_until_it_is_followed_up_or_closed(team):
    unreviewed, followed_up, closed = [await submit_report(team, team.member) for _ in range(3)]
    await save_draft(team, team.member)
    await add_follow_up(team.leader, followed_up["id"])
    await team.leader.post_json(f"/incidents/{closed['id']}/close")

    rows = (await read_summary(team))["unreviewedIncidents"]["items"]

    assert [row["incidentId"] for row in rows] == [unreviewed["id"]]


async def test_submitted_reports_are_counted_in_the_churchs_month(team):
    month_start = datetime.combine(team.church.get_today().replace(day=1), time.min)
    previous_evening = (month_start - timedelta(hours=1)).isoformat()
    await submit_report(team, team.member, occurredAt=previous_evening, category="theft")
    await save_draft(team, team.member, occurredAt=previous_evening)

    months = (await read_summary(team))["incidentMonths"]

    assert [month["totalCount"] for month in months] == [0] * 10 + [1, 0]
    assert {"category": "theft", "count": 1} in months[-2]["categories"]
    assert months[-1]["firstDay"] == month_start.date().isoformat()


async def test_share_of_slots_filled_counts_acceptances(team):
    people = {"accepted": [team.member], "assigned": [team.admin]}
    await create_shift(team, starts_at=get_time_in_days(-30), slot_count=4, **people)
    await create_shift(team, starts_at=get_time_in_days(-400), **people)
    await create_shift(team, slot_count=3, **people)

    summary = await read_summary(team)

    assert summary["pastSlots"] == {"slotCount": 4, "acceptedCount": 1}
    assert summary["upcomingSlots"] == {"slotCount": 3, "acceptedCount": 1}


async def test_total_counts_rows_past_the_section_limit(team):
    for _ in range(51):
        await create_shift(team)

    summary = await read_summary(team)

    assert (summary["totalCount"], len(summary["openShifts"]["items"])) == (51, 50)


async def test_summary_excludes_another_church(team, other_team):
    await create_shift(other_team, assigned=[other_team.member])
    await create_task(other_team.leader, dueAt=get_time_in_days(-1).isoformat())
    await submit_report(other_team, other_team.member)

    summary = await read_summary(team)

    assert summary["totalCount"] == 0
    assert not any(month["totalCount"] for month in summary["incidentMonths"])


async def test_query_count_does_not_grow(team):
    query_counts = []
    for _ in range(2):
        await create_shift(team, assigned=[await team.add_person()])
        await team.runtime.wait_for_background_tasks()
        with record_queries(team.runtime) as statements:
            await read_summary(team)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
