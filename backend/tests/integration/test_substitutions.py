import asyncio
from datetime import timedelta

import pytest
import time_machine

from tests.client import get_refusal, record_queries
from tests.factories.accolades import create_accolade, grant_accolade, require_accolade
from tests.factories.availability import create_unavailability
from tests.factories.emergencies import list_alert_titles
from tests.factories.schedule import create_shift
from tests.factories.substitutions import build_substitution_request, request_substitution
from tests.factories.team import load_rows
from watchpost.clock import get_now
from watchpost.models.members import Role
from watchpost.models.schedule import AssignmentState, ShiftAssignment


@pytest.fixture
def starts_at():
    return get_now() + timedelta(days=3)


@pytest.fixture
async def shift(team, starts_at):
    return await create_shift(team, starts_at=starts_at, slot_count=1, accepted=[team.member])


async def list_accepted_ids(team):
    assignments = await load_rows(
        team.runtime, ShiftAssignment, ShiftAssignment.state == AssignmentState.ACCEPTED
    )
    return [str(assignment.membership_id) for assignment in assignments]


async def accept_request(person, request):
    return await person.post(f"/substitution-requests/{request['id']}/accept")


async def test_only_qualified_free_teammates_of_the_campus_are_alerted(team, shift, starts_at):
    free, away, busy, lapsed = [await team.add_person() for _ in range(4)]
    elsewhere = await team.add_person(campus=await team.add_campus())
    cpr, day = await create_accolade(team), team.church.to_local(starts_at).date()
    await require_accolade(team, shift, cpr)
    for person in (free, away, busy, elsewhere):
        await grant_accolade(team, person, cpr)
    await grant_accolade(team, lapsed, cpr, day - timedelta(days=1))
    await create_unavailability(team, away, day)
    await create_shift(team, starts_at=starts_at, accepted=[busy])

    request = await request_substitution(team.member, shift)

    assert request["alertedCount"] == 1
    assert await list_alert_titles(team, free) == ["Can you cover for Maria Bell?"]


async def test_leader_is_told_when_nobody_can_be_asked(team, shift):
    await require_accolade(team, shift, await create_accolade(team))

    await request_substitution(team.member, shift)

    assert await list_alert_titles(team, team.leader) == [
        "Maria Bell needs cover, and nobody could be asked"
    ]


async def test_asking_twice_alerts_once_and_keeps_the_slot(team, shift):
    first, second = await asyncio.gather(
        request_substitution(team.member, shift), request_substitution(team.member, shift)
    )

    assert first["id"] == second["id"]
    assert len(await list_alert_titles(team, team.admin)) == 1
    assert await list_accepted_ids(team) == [team.member.id]


async def test_member_who_is_not_on_the_shift_cannot_ask(team, shift):
    body = build_substitution_request(shift)

    response = await team.admin.post("/substitution-requests", json=body)

    assert get_refusal(response) == (409, "not_assigned")


async def test_unanswered_member_of_a_full_shift_cannot_ask(team):
    shift = await create_shift(team, slot_count=1, accepted=[team.admin], assigned=[team.member])

    response = await team.member.post(
        "/substitution-requests", json=build_substitution_request(shift)
    )

    assert get_refusal(response) == (409, "shift_full")


async def test_list_separates_own_requests_from_available_ones(team, shift):
    request = await request_substitution(team.member, shift)

    assert await team.member.get_json("/substitution-requests") == {
        "own": [request],
        "available": [],
        "others": [],
    }
    assert await team.admin.get_json("/substitution-requests") == {
        "own": [],
        "available": [request],
        "others": [],
    }


async def test_only_leaders_see_a_request_that_they_cannot_accept(team, shift):
    await require_accolade(team, shift, await create_accolade(team))
    teammate = await team.add_person()
    request = await request_substitution(team.member, shift)

    assert (await team.leader.get_json("/substitution-requests"))["others"] == [request]
    assert (await teammate.get_json("/substitution-requests"))["others"] == []


async def test_home_lists_the_request(team, shift):
    request = await request_substitution(team.member, shift)

    home = await team.admin.get_json("/home")

    assert home["substitutionRequests"]["available"] == [request]


async def test_request_of_the_sole_campus_leader_reaches_other_leaders(team, starts_at):
    campus = await team.add_campus()
    campus_leader = await team.add_person("Ruth Okafor", Role.LEADER, campus)
    shift = await create_shift(team, starts_at=starts_at, campus=campus)
    await campus_leader.post_json(f"/shifts/{shift.id}/accept")

    await request_substitution(campus_leader, shift)

    assert await list_alert_titles(team, team.admin) == [
        "Ruth Okafor needs cover, and nobody could be asked"
    ]


async def test_acceptance_moves_the_slot_and_tells_the_requester_and_the_leader(team, shift):
    request = await request_substitution(team.member, shift)

    await accept_request(team.admin, request)

    assert await list_accepted_ids(team) == [team.admin.id]
    assert await list_alert_titles(team, team.member) == ["Dana Whitlock is covering for you"]
    assert "Dana Whitlock is covering for Maria Bell" in await list_alert_titles(team, team.leader)


async def test_concurrent_acceptances_leave_exactly_one_on_the_shift(team, shift):
    people = [await team.add_person() for _ in range(6)]
    request = await request_substitution(team.member, shift)

    responses = await asyncio.gather(*(accept_request(person, request) for person in people))

    winner_ids = [person.id for person, r in zip(people, responses, strict=True) if r.is_success]
    refusals = [get_refusal(response) for response in responses if response.is_error]
    assert await list_accepted_ids(team) == winner_ids
    assert refusals == [(409, "substitution_taken")] * 5


async def test_repeated_acceptance_succeeds_without_a_second_alert(team, shift):
    request = await request_substitution(team.member, shift)
    await accept_request(team.admin, request)

    assert (await accept_request(team.admin, request)).is_success
    assert len(await list_alert_titles(team, team.member)) == 1


async def test_original_holder_can_cover_for_their_substitute(team, shift):
    await accept_request(team.admin, await request_substitution(team.member, shift))

    await accept_request(team.member, await request_substitution(team.admin, shift))

    assert await list_accepted_ids(team) == [team.member.id]


async def test_unqualified_member_neither_sees_nor_accepts_the_request(team, shift):
    await require_accolade(team, shift, await create_accolade(team))
    request = await request_substitution(team.member, shift)

    assert (await team.admin.get_json("/substitution-requests"))["available"] == []
    assert get_refusal(await accept_request(team.admin, request)) == (409, "not_qualified")


async def test_member_cannot_cover_two_simultaneous_shifts(team, shift, starts_at):
    other_shift = await create_shift(team, starts_at=starts_at, accepted=[team.leader])
    requests = [
        await request_substitution(team.member, shift),
        await request_substitution(team.leader, other_shift),
    ]

    responses = await asyncio.gather(*(accept_request(team.admin, request) for request in requests))

    refusals = [get_refusal(response) for response in responses if response.is_error]
    assert refusals == [(409, "shift_overlap")]


async def test_requester_cannot_accept_their_own_request(team, shift):
    request = await request_substitution(team.member, shift)

    assert get_refusal(await accept_request(team.member, request)) == (409, "substitute_on_shift")


async def test_withdrawn_request_cannot_be_accepted(team, shift):
    request = await request_substitution(team.member, shift)

    await team.member.post_json(f"/substitution-requests/{request['id']}/withdraw")

    assert get_refusal(await accept_request(team.admin, request)) == (409, "substitution_withdrawn")


async def test_teammate_cannot_withdraw_a_request(team, shift):
    request = await request_substitution(team.member, shift)

    response = await team.admin.post(f"/substitution-requests/{request['id']}/withdraw")

    assert get_refusal(response) == (403, "forbidden")


async def test_declining_the_shift_withdraws_the_request(team, shift):
    request = await request_substitution(team.member, shift)

    await team.member.post_json(f"/shifts/{shift.id}/decline")

    assert get_refusal(await accept_request(team.admin, request)) == (409, "substitution_withdrawn")


async def test_request_expires_with_its_event(team, shift, starts_at):
    request = await request_substitution(team.member, shift)

    with time_machine.travel(starts_at + timedelta(hours=2)):
        assert (await team.member.get_json("/substitution-requests"))["own"] == []
        assert get_refusal(await accept_request(team.admin, request)) == (409, "event_ended")


async def test_list_query_count_does_not_grow(team, shift):
    query_counts = []
    for requested_shift in (shift, await create_shift(team, accepted=[team.member])):
        await request_substitution(team.member, requested_shift)
        await team.runtime.wait_for_background_tasks()
        with record_queries(team.runtime) as statements:
            await team.admin.get_json("/substitution-requests")
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
