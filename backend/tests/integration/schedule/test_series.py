from datetime import UTC, datetime, timedelta

import pytest

from tests.factories.accolades import create_accolade
from tests.factories.schedule import build_event_body, create_series, list_events, read_first_shift
from watchpost.jobs.runner import run_job
from watchpost.services.schedule.expansion import extend_event_series


def list_days(events):
    return [event["startsAt"][:10] for event in events]


async def test_weekly_series_keeps_its_wall_time_across_a_clock_change(team):
    events = await create_series(team, "2027-03-07", "2027-03-14")

    starts = [datetime.fromisoformat(event["startsAt"]).astimezone(UTC) for event in events]
    assert [start.hour for start in starts] == [15, 14]


async def test_until_date_counts_for_an_evening_event(team):
    events = await create_series(
        team, until="2027-04-28", startsAt="2027-04-07T19:30", endsAt="2027-04-07T21:00"
    )

    assert list_days(events) == ["2027-04-07", "2027-04-14", "2027-04-21", "2027-04-28"]


@pytest.mark.parametrize(
    ("frequency", "expected_days"),
    [
        ("monthly_by_date", ["2027-03-31", "2027-04-30", "2027-05-31", "2027-06-30"]),
        ("monthly_by_weekday", ["2027-03-14", "2027-04-11", "2027-05-09", "2027-06-13"]),
        ("monthly_by_weekday", ["2027-03-31", "2027-06-30"]),
        ("monthly_by_last_weekday", ["2027-03-28", "2027-04-25", "2027-05-30", "2027-06-27"]),
    ],
)
async def test_monthly_series_falls_on_the_dates_of_its_rule(team, frequency, expected_days):
    events = await create_series(team, expected_days[0], "2027-06-30", frequency)

    assert list_days(events) == expected_days


async def test_expansion_stops_12_months_ahead(team):
    events = await create_series(team, "2027-03-07", "2030-01-01")

    assert list_days(events)[-1] == "2028-02-27"


async def test_job_extends_a_series_once_and_with_its_shifts(team, clock):
    accolade = await create_accolade(team)
    shifts = [{"roleName": "Medical", "slotCount": 1, "requiredAccoladeIds": [str(accolade.id)]}]
    await create_series(team, "2027-03-07", shifts=shifts)
    clock.shift(timedelta(days=14))

    await run_job(team.runtime, extend_event_series)
    await run_job(team.runtime, extend_event_series)

    events = await list_events(team)
    assert list_days(events)[-3:] == ["2028-02-27", "2028-03-05", "2028-03-12"]
    shift = await read_first_shift(team.leader, events[-1]["id"])
    assert (shift["roleName"], shift["requiredAccolades"][0]["name"]) == ("Medical", "CPR")


async def test_job_uses_the_series_edits_and_not_the_one_off_edits(team, clock):
    events = await create_series(team, "2027-03-07")
    await team.leader.patch_json(f"/events/{events[1]['id']}", {"title": "Worship", "scope": "all"})
    await team.leader.patch_json(f"/events/{events[-1]['id']}", {"title": "Baptisms"})
    clock.shift(timedelta(days=7))

    await run_job(team.runtime, extend_event_series)

    assert [event["title"] for event in await list_events(team)][-2:] == ["Baptisms", "Worship"]


@pytest.mark.parametrize(
    ("scope", "expected_days"),
    [("this", ["2028-02-20", "2028-03-05"]), ("following", ["2028-02-13", "2028-02-20"])],
)
async def test_job_restores_no_cancelled_date(team, clock, scope, expected_days):
    events = await create_series(team, "2027-03-07")
    await team.leader.delete(f"/events/{events[-1]['id']}", params={"scope": scope})
    clock.shift(timedelta(days=7))

    await run_job(team.runtime, extend_event_series)

    assert list_days(await list_events(team))[-2:] == expected_days


async def test_job_skips_an_archived_campus(team, clock):
    campus = await team.add_campus()
    await create_series(team, "2027-03-07", campusId=str(campus.id))
    await team.admin.patch_json(f"/campuses/{campus.id}", {"isArchived": True})
    clock.shift(timedelta(days=7))

    await run_job(team.runtime, extend_event_series)

    assert list_days(await list_events(team))[-1] == "2028-02-27"


async def test_one_off_event_can_start_repeating_with_its_shifts(team):
    event = await team.leader.post_json("/events", build_event_body(team, "2027-03-07"))

    await team.leader.patch_json(
        f"/events/{event['id']}", {"repeat": {"frequency": "weekly", "until": "2027-03-21"}}
    )

    assert [event["slotCount"] for event in await list_events(team)] == [2, 2, 2]
