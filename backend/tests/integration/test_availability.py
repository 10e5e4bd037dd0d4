from datetime import date

import pytest

from tests.client import get_refusal
from tests.factories.availability import create_unavailability
from tests.factories.fixed_time import fixed_start_time, get_wall_time  # noqa: F401
from tests.factories.schedule import create_shift
from tests.factories.team import generate_id


def build_period(starts_on="2027-06-11", ends_on="2027-06-13"):
    return {"id": generate_id(), "startsOn": starts_on, "endsOn": ends_on}


async def test_member_serves_every_week_by_default(team):
    assert await team.member.get_json("/me/availability") == {
        "weeks": [1, 2, 3, 4, 5],
        "monthlyMaximum": None,
        "unavailabilities": [],
    }


async def test_serving_preference_is_replaced(team):
    await team.member.put_json("/me/serving-preference", {"weeks": [2], "monthlyMaximum": None})

    await team.member.put_json("/me/serving-preference", {"weeks": [3, 1, 3], "monthlyMaximum": 2})

    availability = await team.member.get_json("/me/availability")
    assert (availability["weeks"], availability["monthlyMaximum"]) == ([1, 3], 2)


@pytest.mark.parametrize(("weeks", "monthly_maximum"), [([], None), ([6], None), ([1], 0)])
async def test_invalid_serving_preference_is_refused(team, weeks, monthly_maximum):
    body = {"weeks": weeks, "monthlyMaximum": monthly_maximum}

    response = await team.member.put("/me/serving-preference", json=body)

    assert get_refusal(response) == (422, "invalid_input")


async def test_retried_create_stores_one_unavailability(team):
    period = build_period()

    for _ in range(2):
        await team.member.post_json("/me/unavailabilities", period)

    availability = await team.member.get_json("/me/availability")
    assert availability["unavailabilities"] == [{**period, "conflictingShifts": []}]


async def test_conflicts_use_the_churchs_dates(team):
    evening_shift = await create_shift(
        team, starts_at=get_wall_time(6, 13, 21), accepted=[team.member]
    )
    # Ends at midnight, as the unavailability starts.
    await create_shift(team, starts_at=get_wall_time(6, 10, 22, 30), accepted=[team.member])
    await create_shift(team, starts_at=get_wall_time(6, 12), accepted=[team.leader])

    period = await team.member.post_json("/me/unavailabilities", build_period())

    assert [shift["id"] for shift in period["conflictingShifts"]] == [str(evening_shift.id)]


@pytest.mark.parametrize(
    ("starts_on", "ends_on", "code"),
    [
        ("2027-06-13", "2027-06-12", "invalid_input"),
        ("2027-06-13", "2028-06-13", "invalid_input"),
        ("2027-05-30", "2027-05-31", "past_unavailability"),
    ],
)
async def test_invalid_dates_are_refused(team, starts_on, ends_on, code):
    response = await team.member.post("/me/unavailabilities", json=build_period(starts_on, ends_on))

    assert get_refusal(response) == (422, code)


async def test_ended_unavailability_is_not_listed(team):
    await create_unavailability(team, team.member, date(2027, 5, 31))

    assert (await team.member.get_json("/me/availability"))["unavailabilities"] == []


async def test_deleted_unavailability_is_not_listed(team):
    period = await create_unavailability(team, team.member, date(2027, 6, 13))

    await team.member.delete(f"/me/unavailabilities/{period.id}")

    assert (await team.member.get_json("/me/availability"))["unavailabilities"] == []


async def test_delete_returns_404_for_a_teammates_unavailability(team):
    period = await create_unavailability(team, team.member, date(2027, 6, 13))

    response = await team.admin.delete(f"/me/unavailabilities/{period.id}")

    assert get_refusal(response) == (404, "not_found")
