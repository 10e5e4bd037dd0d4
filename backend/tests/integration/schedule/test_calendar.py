from datetime import UTC, datetime, timedelta

import pytest

from tests.client import get_refusal, record_queries
from tests.factories.schedule import build_event_body, create_series, create_shift
from tests.factories.team import generate_id
from watchpost.clock import get_now
from watchpost.services.actor import Actor
from watchpost.services.schedule.own_shifts import list_next_shifts

MARCH = {"firstDay": "2027-03-01", "lastDay": "2027-03-31"}


async def list_march_ids(person, **filters):
    return [event["id"] for event in await person.get_json("/events/calendar", **MARCH, **filters)]


async def test_summary_counts_slots_and_lists_undeclined_people(team):
    shift = await create_shift(
        team, slot_count=4, accepted=[team.admin], assigned=[team.member, team.leader]
    )
    await team.leader.post_json(f"/shifts/{shift.id}/decline")

    [event] = await team.member.get_json("/events/calendar", **MARCH)

    assert (event["slotCount"], event["filledCount"], event["openCount"]) == (4, 2, 2)
    assert {person["name"] for person in event["people"]} == {"Dana Whitlock", "Maria Bell"}
    assert (event["myState"], event["campusName"]) == ("assigned", "Main Campus")


async def test_extra_unanswered_assignments_give_no_negative_open_count(team):
    await create_shift(team, slot_count=1, assigned=[team.member, team.leader])

    [event] = await team.member.get_json("/events/calendar", **MARCH)

    assert (event["filledCount"], event["openCount"]) == (1, 0)


async def test_summary_lists_at_most_five_people(team):
    await create_shift(team, slot_count=6, accepted=[await team.add_person() for _ in range(6)])

    [event] = await team.member.get_json("/events/calendar", **MARCH)

    assert (event["filledCount"], len(event["people"])) == (6, 5)


async def test_summary_merges_one_persons_two_shifts_and_reports_the_unanswered_one(team):
    shift = await create_shift(team, accepted=[team.member])
    body = {"id": generate_id(), "roleName": "Medical", "slotCount": 1}
    await team.leader.post_json(f"/events/{shift.event_id}/shifts", body)
    await team.leader.post_json(
        f"/shifts/{body['id']}/assignments",
        {"memberId": str(team.member.membership.id), "override": True},
    )

    [event] = await team.member.get_json("/events/calendar", **MARCH)

    assert (event["slotCount"], event["openCount"], len(event["people"])) == (3, 1, 1)
    assert event["myState"] == "assigned"


async def test_range_uses_the_churchs_days_and_includes_overlaps(team):
    overnight = await create_shift(team, starts_at=datetime(2027, 3, 1, 5, 30, tzinfo=UTC))
    last_evening = await create_shift(team, starts_at=datetime(2027, 4, 1, 4, tzinfo=UTC))
    await create_shift(team, starts_at=datetime(2027, 4, 1, 5, tzinfo=UTC))

    event_ids = await list_march_ids(team.member)

    assert event_ids == [str(overnight.event_id), str(last_evening.event_id)]


async def test_each_filter_narrows_the_events(team):
    campus = await team.add_campus()
    north = await create_shift(team, campus=campus)
    own = await create_shift(team, assigned=[team.member])
    training = await team.leader.post_json("/events", build_event_body(team, type="training"))

    assert await list_march_ids(team.member, campusId=str(campus.id)) == [str(north.event_id)]
    assert await list_march_ids(team.member, mine=True) == [str(own.event_id)]
    assert await list_march_ids(team.member, type="training") == [training["id"]]


async def test_another_churchs_events_are_not_listed(team, other_team):
    await create_shift(other_team)

    assert await list_march_ids(team.member) == []


@pytest.mark.parametrize("last_day", ["2027-02-28", "2027-12-31"])
async def test_reversed_or_long_range_is_refused(team, last_day):
    response = await team.member.get("/events/calendar", params=MARCH | {"lastDay": last_day})

    assert get_refusal(response) == (422, "invalid_input")


@pytest.mark.parametrize(("path", "params"), [("/events/calendar", MARCH), ("/events", {})])
async def test_query_count_does_not_grow_with_the_events(team, path, params):
    await create_shift(team, accepted=[team.member])
    with record_queries(team.runtime) as queries_for_one:
        await team.leader.get_json(path, **params)
    await create_shift(team, accepted=[team.admin], campus=await team.add_campus())
    await create_series(team, "2027-03-07", "2027-03-28")

    with record_queries(team.runtime) as queries_for_many:
        await team.leader.get_json(path, **params)

    assert len(queries_for_many) == len(queries_for_one)


async def test_upcoming_list_pages_through_events_that_have_not_ended(team):
    starts = [get_now() + timedelta(hours=hours) for hours in (-5, -1, 3, 7)]
    event_ids = [str((await create_shift(team, starts_at=start)).event_id) for start in starts]

    first_page = await team.member.get_json("/events", limit=2)
    last_page = await team.member.get_json("/events", limit=2, cursor=first_page["nextCursor"])

    assert [event["id"] for event in first_page["items"] + last_page["items"]] == event_ids[1:]
    assert last_page["nextCursor"] is None


async def test_next_shifts_leave_out_ended_and_declined_ones(team):
    starts = [get_now() + timedelta(hours=hours) for hours in (-5, -1, 3, 7, 9)]
    shifts = [await create_shift(team, starts_at=start, assigned=[team.member]) for start in starts]
    await team.member.post_json(f"/shifts/{shifts[2].id}/decline")

    async with team.runtime.begin_transaction() as session:
        next_shifts = await list_next_shifts(session, Actor(team.member.membership, team.church), 2)

    assert [shift.id for shift in next_shifts] == [shifts[1].id, shifts[3].id]
