import asyncio
from collections import Counter

from tests.client import get_refusal, record_queries
from tests.factories.auto_fill import propose_june
from tests.factories.availability import create_serving_preference, create_unavailability
from tests.factories.fixed_time import fixed_start_time, get_wall_time  # noqa: F401
from tests.factories.schedule import create_shift
from tests.factories.team import generate_id, load_rows, save_rows
from watchpost.models.alerts import AlertRecord
from watchpost.models.audit import AuditAction, AuditLog
from watchpost.models.schedule import AssignmentState, ShiftAssignment
from watchpost.schemas.auto_fill import MAX_SLOT_COUNT

SUNDAY = get_wall_time(6, 13)


def build_assignment(shift_id, member_id, override=False):
    return {"shiftId": str(shift_id), "memberId": member_id, "override": override}


async def publish_assignments(team, *assignments):
    return await team.admin.post_json("/auto-fill/publish", {"assignments": assignments})


async def list_skip_reasons(team, *assignments):
    return [item["reason"] for item in (await publish_assignments(team, *assignments))["skipped"]]


async def create_proposed_assignments(team):
    for day in (6, 13, 20):
        await create_shift(team, starts_at=get_wall_time(6, day))
    return [
        build_assignment(shift["id"], person["id"])
        for shift in (await propose_june(team))["shifts"]
        for person in shift["people"]
    ]


async def test_published_proposal_leaves_nothing_to_propose(team):
    result = await publish_assignments(team, *await create_proposed_assignments(team))

    assert result == {"assignedCount": 6, "skipped": []}
    assert (await propose_june(team))["shifts"] == []


async def test_publishing_gives_each_other_person_one_alert(team):
    await publish_assignments(team, *await create_proposed_assignments(team))

    alerts = await load_rows(team.runtime, AlertRecord)
    assert Counter(str(alert.membership_id) for alert in alerts) == {
        team.leader.id: 1,
        team.member.id: 1,
    }


async def test_concurrent_retries_assign_and_alert_once(team):
    assignments = await create_proposed_assignments(team)

    results = await asyncio.gather(*(publish_assignments(team, *assignments) for _ in range(3)))

    assert results == [{"assignedCount": 6, "skipped": []}] * 3
    assert len(await load_rows(team.runtime, ShiftAssignment)) == 6
    assert len(await load_rows(team.runtime, AlertRecord)) == 2


async def test_concurrent_proposals_do_not_overfill_a_shift(team):
    shift = await create_shift(team, starts_at=SUNDAY, slot_count=1)

    reasons = await asyncio.gather(
        list_skip_reasons(team, build_assignment(shift.id, team.member.id)),
        list_skip_reasons(team, build_assignment(shift.id, team.leader.id, override=True)),
    )

    assert sorted(reasons) == [[], ["no_open_slot"]]


async def test_new_unavailability_skips_only_that_assignment(team):
    shift = await create_shift(team, starts_at=SUNDAY)
    await create_unavailability(team, team.member, SUNDAY.date())

    result = await publish_assignments(
        team, build_assignment(shift.id, team.member.id), build_assignment(shift.id, team.leader.id)
    )

    [skipped] = result["skipped"]
    assert (skipped["person"]["name"], skipped["canOverride"]) == ("Maria Bell", True)
    assert [warning["kind"] for warning in skipped["warnings"]] == ["unavailable"]
    [assignment] = await load_rows(team.runtime, ShiftAssignment)
    assert str(assignment.membership_id) == team.leader.id


async def test_override_assigns_despite_a_warning_and_is_audited(team):
    shift = await create_shift(team, starts_at=SUNDAY)
    await create_unavailability(team, team.member, SUNDAY.date())

    assert await list_skip_reasons(team, build_assignment(shift.id, team.member.id, True)) == []
    [entry] = await load_rows(team.runtime, AuditLog)
    assert entry.action == AuditAction.ASSIGNMENT_WARNING_OVERRIDDEN


async def test_assignments_of_one_request_count_toward_the_monthly_maximum(team):
    await create_serving_preference(team, team.member, monthly_maximum=1)
    shifts = [await create_shift(team, starts_at=get_wall_time(6, day)) for day in (6, 13)]

    assignments = [build_assignment(shift.id, team.member.id) for shift in shifts]

    assert await list_skip_reasons(team, *assignments) == ["warnings"]


async def test_second_shift_of_a_day_is_skipped(team):
    await create_shift(team, starts_at=get_wall_time(6, 13, 18), accepted=[team.member])
    shift = await create_shift(team, starts_at=SUNDAY)

    reasons = await list_skip_reasons(team, build_assignment(shift.id, team.member.id))

    assert reasons == ["already_serving"]


async def test_member_of_another_campus_is_skipped(team):
    shift = await create_shift(team, starts_at=SUNDAY, campus=await team.add_campus())

    reasons = await list_skip_reasons(team, build_assignment(shift.id, team.member.id))

    assert reasons == ["other_campus"]


async def test_deactivated_member_is_skipped_despite_override(team):
    shift = await create_shift(team, starts_at=SUNDAY)
    await team.deactivate_person(team.member)

    reasons = await list_skip_reasons(team, build_assignment(shift.id, team.member.id, True))

    assert reasons == ["member_deactivated"]


async def test_member_who_declined_is_skipped(team):
    shift = await create_shift(team, starts_at=SUNDAY)
    declined = ShiftAssignment(
        shift_id=shift.id, membership_id=team.member.membership.id, state=AssignmentState.DECLINED
    )
    await save_rows(team.runtime, declined)

    assert await list_skip_reasons(team, build_assignment(shift.id, team.member.id)) == ["declined"]


async def test_started_event_is_skipped(team):
    shift = await create_shift(team, starts_at=get_wall_time(6, 1, 11))

    reasons = await list_skip_reasons(team, build_assignment(shift.id, team.member.id))

    assert reasons == ["event_started"]


async def test_another_churchs_shift_is_reported_as_removed(team, other_team):
    shift = await create_shift(other_team, starts_at=SUNDAY)

    reasons = await list_skip_reasons(team, build_assignment(shift.id, team.member.id))

    assert reasons == ["shift_removed"]


async def test_largest_proposal_fits_the_body_limit(team):
    assignments = [build_assignment(generate_id(), team.member.id) for _ in range(MAX_SLOT_COUNT)]

    assert len(await list_skip_reasons(team, *assignments)) == MAX_SLOT_COUNT


async def test_another_churchs_member_returns_404(team, other_team):
    shift = await create_shift(team, starts_at=SUNDAY)
    body = {"assignments": [build_assignment(shift.id, other_team.member.id)]}

    response = await team.admin.post("/auto-fill/publish", json=body)

    assert get_refusal(response) == (404, "not_found")


async def test_query_count_does_not_grow_with_assignments_or_alerts(team):
    async def count_queries(day, people):
        shifts = [await create_shift(team, starts_at=get_wall_time(6, day)) for _ in people]
        assignments = [
            build_assignment(shift.id, person.id)
            for shift, person in zip(shifts, people, strict=True)
        ]
        with record_queries(team.runtime) as queries:
            await publish_assignments(team, *assignments)
        return len(queries)

    people = [await team.add_person() for _ in range(5)]

    assert await count_queries(6, people[:1]) == await count_queries(13, people)
