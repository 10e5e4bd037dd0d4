from datetime import timedelta

import pytest

from tests.client import get_refusal
from tests.factories.schedule import (
    create_series,
    list_alerts,
    list_events,
    list_first_shifts,
    read_first_shift,
)


@pytest.fixture
async def events(team):
    """Sundays at 09:00 from March 7 to March 28, each accepted by the member."""
    series_events = await create_series(team, "2027-03-07", "2027-03-28")
    for shift in await list_first_shifts(team):
        await team.member.post_json(f"/shifts/{shift['id']}/accept")
    return series_events


async def edit_event(team, event, scope="this", **changes):
    return await team.leader.patch_json(f"/events/{event['id']}", {"scope": scope, **changes})


def build_times(day, hour=9):
    return {"startsAt": f"2027-{day}T{hour:02}:00", "endsAt": f"2027-{day}T{hour + 1:02}:30"}


async def list_starts(team):
    """List upcoming starts as `MM-DDTHH`."""
    return [event["startsAt"][5:13] for event in await list_events(team)]


@pytest.mark.parametrize(
    ("scope", "expected_starts"),
    [
        ("this", ["03-07T09", "03-14T10", "03-21T09", "03-28T09"]),
        ("following", ["03-07T09", "03-14T10", "03-21T10", "03-28T10"]),
        ("all", ["03-07T10", "03-14T10", "03-21T10", "03-28T10"]),
    ],
)
async def test_new_time_reaches_the_scope(team, events, scope, expected_starts):
    await edit_event(team, events[1], scope, **build_times("03-14", 10))

    assert await list_starts(team) == expected_starts


async def test_series_edit_keeps_assignments_and_alerts_once(team, events):
    await edit_event(team, events[0], "all", **build_times("03-07", 10))

    [alert] = await list_alerts(team, team.member)
    assert alert.body.endswith("Mar 7 at 10:00 AM. Moved from 9:00 AM. 3 more dates changed.")
    assert [shift["acceptedCount"] for shift in await list_first_shifts(team)] == [1, 1, 1, 1]


async def test_series_edit_skips_only_the_fields_of_a_one_off_edit(team, events):
    await edit_event(team, events[3], title="Easter")

    await edit_event(team, events[0], "all", title="Worship", **build_times("03-07", 10))

    easter = (await list_events(team))[3]
    assert (easter["title"], easter["startsAt"][5:13]) == ("Easter", "03-28T10")


async def test_series_edit_from_a_full_form_spreads_no_one_off_value(team, events):
    await edit_event(team, events[3], title="Easter")

    await edit_event(team, events[3], "all", title="Easter", **build_times("03-28", 10))

    assert (await list_events(team))[0]["title"] == "Morning service"


async def test_all_leaves_past_occurrences_alone(team, events, clock):
    clock.shift(timedelta(days=7))

    await edit_event(team, events[2], "all", title="Worship")

    assert (await team.leader.get_json(f"/events/{events[0]['id']}"))["title"] == "Morning service"


async def test_series_scope_is_refused_from_an_ended_occurrence(team, events, clock):
    clock.shift(timedelta(days=7))

    response = await team.leader.delete(f"/events/{events[0]['id']}", params={"scope": "all"})

    assert get_refusal(response) == (409, "event_ended")


async def test_new_weekday_moves_the_occurrences_with_their_people(team, events):
    await edit_event(team, events[1], "following", **build_times("03-13"))

    assert await list_starts(team) == ["03-07T09", "03-13T09", "03-20T09", "03-27T09"]
    states = [shift["assignments"][0]["state"] for shift in await list_first_shifts(team)]
    assert states == ["accepted", "assigned", "assigned", "assigned"]


async def test_earlier_occurrences_keep_the_old_rule_and_stay_editable_together(team, events):
    await edit_event(team, events[2], "following", **build_times("03-20"))
    first_shift = await read_first_shift(team.leader, events[0]["id"])

    event = await team.leader.patch_json(
        f"/shifts/{first_shift['id']}", {"slotCount": 5, "scope": "all"}
    )

    assert (event["repeat"]["anchorDate"], event["repeat"]["until"]) == ("2027-03-07", "2027-03-20")
    assert [event["slotCount"] for event in await list_events(team)] == [5, 5, 2, 2]


async def test_new_weekday_keeps_cancellations_and_one_off_dates_and_times(team, events):
    await team.leader.delete(f"/events/{events[1]['id']}")
    await edit_event(team, events[2], **build_times("03-21", 7))
    await edit_event(team, events[3], **build_times("03-26"))

    await edit_event(team, events[0], "all", **build_times("03-06"))

    assert await list_starts(team) == ["03-06T09", "03-20T07", "03-26T09"]


async def test_new_weekday_moves_no_occurrence_into_the_past(team, events, clock):
    clock.shift(timedelta(days=5))

    await edit_event(team, events[1], "all", **build_times("03-12"))

    assert await list_starts(team) == ["03-07T09", "03-12T09", "03-19T09", "03-26T09"]


async def test_weekly_to_monthly_keeps_the_dates_of_both_rules(team, events):
    repeat = {"frequency": "monthly_by_weekday", "until": "2027-04-30"}

    await edit_event(team, events[1], "all", repeat=repeat)

    assert await list_starts(team) == ["03-14T09", "04-11T09"]
    assert [shift["acceptedCount"] for shift in await list_first_shifts(team)] == [1, 0]
    [alert] = await list_alerts(team, team.member)
    assert alert.body.endswith("2 more dates cancelled.")


async def test_monthly_series_moves_each_month_to_the_new_weekday(team):
    events = await create_series(team, "2027-03-14", "2027-05-31", "monthly_by_weekday")

    await edit_event(team, events[0], "all", **build_times("03-13"))

    assert await list_starts(team) == ["03-13T09", "04-10T09", "05-08T09"]
    assert [event["id"] for event in await list_events(team)] == [event["id"] for event in events]


@pytest.mark.parametrize(("until", "event_count"), [("2027-03-14", 2), ("2027-04-11", 6)])
async def test_new_until_date_cancels_or_adds_occurrences(team, events, until, event_count):
    await edit_event(team, events[0], "all", repeat={"frequency": "weekly", "until": until})

    assert len(await list_events(team)) == event_count


async def test_new_repeat_is_refused_for_a_single_occurrence(team, events):
    body = {"repeat": {"frequency": "weekly", "until": None}}

    response = await team.leader.patch(f"/events/{events[0]['id']}", json=body)

    assert get_refusal(response) == (422, "repeat_needs_series_scope")


@pytest.mark.parametrize(
    ("scope", "expected_starts"),
    [("this", ["03-07T09", "03-21T09", "03-28T09"]), ("following", ["03-07T09"]), ("all", [])],
)
async def test_cancel_reaches_the_scope_with_one_alert(team, events, scope, expected_starts):
    await team.leader.delete(f"/events/{events[1]['id']}", params={"scope": scope})

    assert await list_starts(team) == expected_starts
    assert len(await list_alerts(team, team.member)) == 1
