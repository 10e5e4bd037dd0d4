import asyncio
from datetime import UTC, date, datetime, timedelta

import pytest

from tests.client import get_refusal
from tests.factories.accolades import create_accolade, grant_accolade, require_accolade
from tests.factories.availability import create_unavailability
from tests.factories.schedule import create_shift, list_alerts, read_first_shift
from tests.factories.team import load_rows
from watchpost.clock import get_now
from watchpost.models.audit import AuditAction, AuditLog


async def assign_person(team, shift, member_id, **options):
    body = {"memberId": member_id, **options}
    return await team.leader.post(f"/shifts/{shift.id}/assignments", json=body)


async def create_cpr_shift(team, accolade=None, **options):
    shift = await create_shift(team, **options)
    await require_accolade(team, shift, accolade or await create_accolade(team))
    return shift


async def test_assigned_member_is_alerted_once_and_can_accept(team):
    shift = await create_shift(team)
    await assign_person(team, shift, team.member.id)
    await assign_person(team, shift, team.member.id)

    await team.member.post_json(f"/shifts/{shift.id}/accept")

    [alert] = await list_alerts(team, team.member)
    assert alert.subject_id == shift.event_id
    assert (await read_first_shift(team.member, shift.event_id))["myState"] == "accepted"


async def test_invited_person_can_be_assigned(team):
    shift, invitee = await create_shift(team), await team.invite_person()

    await assign_person(team, shift, invitee["id"])

    [assignment] = (await read_first_shift(team.leader, shift.event_id))["assignments"]
    assert assignment["person"]["name"] == "Patricia Lee"


async def test_deactivated_person_cannot_be_assigned(team):
    shift = await create_shift(team)
    await team.deactivate_person(team.member)

    assert get_refusal(await assign_person(team, shift, team.member.id)) == (404, "not_found")


async def test_full_shift_refuses_an_assignment_despite_override(team):
    shift = await create_shift(team, slot_count=1, accepted=[team.admin])

    response = await assign_person(team, shift, team.member.id, override=True)

    assert get_refusal(response) == (409, "shift_full")


async def test_unanswered_assignments_do_not_make_a_shift_full(team):
    shift = await create_shift(team, slot_count=1, assigned=[team.admin])

    assert (await assign_person(team, shift, team.member.id)).status_code == 204


async def test_accolade_warns_only_for_a_shift_after_its_expiry(team):
    accolade = await create_accolade(team)
    await grant_accolade(team, team.member, accolade, expires_on=date(2027, 6, 30))
    june = await create_cpr_shift(team, accolade, starts_at=datetime(2027, 6, 27, 14, tzinfo=UTC))
    july = await create_cpr_shift(team, accolade, starts_at=datetime(2027, 7, 4, 14, tzinfo=UTC))

    assert (await assign_person(team, june, team.member.id)).status_code == 204
    assert get_refusal(await assign_person(team, july, team.member.id)) == (
        409,
        "assignment_warning",
    )


@pytest.mark.parametrize(("has_warning", "entry_count"), [(True, 1), (False, 0)])
async def test_override_is_audited_if_there_was_a_warning(team, has_warning, entry_count):
    shift = await (create_cpr_shift(team) if has_warning else create_shift(team))

    response = await assign_person(team, shift, team.member.id, override=True)

    assert response.status_code == 204
    action = AuditAction.ASSIGNMENT_WARNING_OVERRIDDEN
    assert len(await load_rows(team.runtime, AuditLog, AuditLog.action == action)) == entry_count


async def test_unassigning_reopens_the_slot_and_alerts_the_member(team):
    shift = await create_shift(team, accepted=[team.member])

    await team.leader.delete(f"/shifts/{shift.id}/assignments/{team.member.id}")

    assert (await read_first_shift(team.leader, shift.event_id))["openCount"] == 2
    [alert] = await list_alerts(team, team.member)
    assert alert.title == "You were taken off a shift"


async def test_accept_returns_409_when_full_and_changes_nothing(team):
    shift = await create_shift(team, accepted=[team.admin, team.leader], assigned=[team.member])
    shift_before = await read_first_shift(team.member, shift.event_id)

    response = await team.member.post(f"/shifts/{shift.id}/accept")

    assert response.status_code == 409
    assert response.json() == {"code": "shift_full", "message": "Shift full"}
    assert await read_first_shift(team.member, shift.event_id) == shift_before


@pytest.mark.parametrize("are_assigned", [True, False])
async def test_one_of_eight_concurrent_acceptances_gets_the_last_slot(team, are_assigned):
    people = [await team.add_person() for _ in range(8)]
    shift = await create_shift(team, accepted=[team.member], assigned=people * are_assigned)

    responses = await asyncio.gather(
        *(person.post(f"/shifts/{shift.id}/accept") for person in people)
    )

    assert sorted(response.status_code for response in responses) == [204] + [409] * 7


async def test_accepting_twice_uses_one_slot(team):
    shift = await create_shift(team, slot_count=1)

    await asyncio.gather(*(team.member.post_json(f"/shifts/{shift.id}/accept") for _ in range(2)))

    assert len((await read_first_shift(team.member, shift.event_id))["assignments"]) == 1


async def test_unqualified_member_cannot_take_a_slot(team):
    shift = await create_cpr_shift(team)

    response = await team.member.post(f"/shifts/{shift.id}/accept")

    assert get_refusal(response) == (409, "not_qualified")
    assert not (await read_first_shift(team.member, shift.event_id))["canAccept"]


async def test_unqualified_member_can_accept_what_a_leader_assigned(team):
    shift = await create_cpr_shift(team, assigned=[team.member])

    assert (await team.member.post(f"/shifts/{shift.id}/accept")).status_code == 204


async def test_member_gets_one_of_two_overlapping_slots(team):
    shifts = [await create_shift(team), await create_shift(team)]

    responses = await asyncio.gather(
        *(team.member.post(f"/shifts/{shift.id}/accept") for shift in shifts)
    )

    refusals = [get_refusal(response) for response in responses if response.is_error]
    assert refusals == [(409, "shift_overlap")]


async def test_member_can_take_a_slot_on_their_own_unavailable_date(team):
    shift = await create_shift(team)
    await create_unavailability(team, team.member, date(2027, 3, 8))

    assert (await team.member.post(f"/shifts/{shift.id}/accept")).status_code == 204


async def test_declining_reopens_the_slot_and_alerts_the_shift_and_the_assigner(team):
    teammate = await team.add_person()
    shift = await create_shift(team, accepted=[team.member, teammate])

    await team.member.post_json(f"/shifts/{shift.id}/decline")
    await team.member.post_json(f"/shifts/{shift.id}/decline")

    assert (await read_first_shift(team.leader, shift.event_id))["openCount"] == 1
    people = [teammate, team.leader, team.member, team.admin]
    assert [len(await list_alerts(team, person)) for person in people] == [1, 1, 0, 0]


async def test_declining_a_self_taken_slot_alerts_the_campus_leaders(team):
    shift = await create_shift(team)
    await team.member.post_json(f"/shifts/{shift.id}/accept")

    await team.member.post_json(f"/shifts/{shift.id}/decline")

    [alert] = await list_alerts(team, team.admin)
    assert alert.title == "Maria Bell can’t serve"


async def test_member_can_accept_after_declining(team):
    shift = await create_shift(team, assigned=[team.member])
    await team.member.post_json(f"/shifts/{shift.id}/decline")

    await team.member.post_json(f"/shifts/{shift.id}/accept")

    assert (await read_first_shift(team.member, shift.event_id))["myState"] == "accepted"


async def test_declining_without_an_assignment_is_refused(team):
    shift = await create_shift(team)

    response = await team.member.post(f"/shifts/{shift.id}/decline")

    assert get_refusal(response) == (409, "not_assigned")


@pytest.mark.parametrize("answer", ["accept", "decline"])
async def test_ended_shift_takes_no_answer(team, answer):
    shift = await create_shift(
        team, starts_at=get_now() - timedelta(days=1), assigned=[team.member]
    )

    response = await team.member.post(f"/shifts/{shift.id}/{answer}")

    assert get_refusal(response) == (409, "event_ended")


async def test_only_leaders_see_other_peoples_warnings_and_declines(team):
    teammate = await team.add_person()
    shift = await create_cpr_shift(team, assigned=[teammate, team.admin])
    await team.admin.post_json(f"/shifts/{shift.id}/decline")

    leader_view = await read_first_shift(team.leader, shift.event_id)
    member_view = await read_first_shift(team.member, shift.event_id)

    assert [len(row["warnings"]) for row in leader_view["assignments"]] == [1, 1]
    assert [len(row["warnings"]) for row in member_view["assignments"]] == [0]
