from datetime import date

from tests.client import record_queries
from tests.factories.accolades import create_accolade, grant_accolade, require_accolade
from tests.factories.availability import create_serving_preference, create_unavailability
from tests.factories.fixed_time import fixed_start_time, get_wall_time  # noqa: F401
from tests.factories.schedule import create_shift

SECOND_SUNDAY = get_wall_time(6, 13)


async def list_candidates(team, shift):
    return (await team.leader.get_json(f"/shifts/{shift.id}/candidates"))["candidates"]


async def get_member_candidate(team, shift):
    candidates = await list_candidates(team, shift)
    return next(candidate for candidate in candidates if candidate["id"] == team.member.id)


async def get_member_warnings(team, shift):
    return (await get_member_candidate(team, shift))["warnings"]


async def create_cpr_shift(team, accolade, starts_at=SECOND_SUNDAY):
    shift = await create_shift(team, starts_at=starts_at)
    await require_accolade(team, shift, accolade)
    return shift


async def test_missing_accolade_is_flagged(team):
    shift = await create_cpr_shift(team, await create_accolade(team))

    assert await get_member_warnings(team, shift) == [
        {"kind": "missing_accolade", "accoladeName": "CPR"}
    ]


async def test_accolade_is_flagged_only_for_events_after_its_expiry(team):
    accolade = await create_accolade(team)
    await grant_accolade(team, team.member, accolade, date(2027, 6, 30))
    start_times = [get_wall_time(6, 27), get_wall_time(6, 30, 21), get_wall_time(7, 4)]
    shifts = [await create_cpr_shift(team, accolade, starts_at) for starts_at in start_times]

    warnings = [await get_member_warnings(team, shift) for shift in shifts]

    expected_warning = {
        "kind": "expired_accolade",
        "accoladeName": "CPR",
        "expiresOn": "2027-06-30",
        "hasExpired": False,
    }
    assert warnings == [[], [], [expected_warning]]


async def test_accolade_that_expired_last_month_is_flagged_as_expired(team):
    accolade = await create_accolade(team)
    await grant_accolade(team, team.member, accolade, date(2027, 5, 12))

    [warning] = await get_member_warnings(team, await create_cpr_shift(team, accolade))

    assert warning["hasExpired"] is True


async def test_unavailability_is_flagged_with_its_dates(team):
    await create_unavailability(team, team.member, date(2027, 6, 11), date(2027, 6, 13))
    shift = await create_shift(team, starts_at=SECOND_SUNDAY)

    assert await get_member_warnings(team, shift) == [
        {"kind": "unavailable", "startsOn": "2027-06-11", "endsOn": "2027-06-13"}
    ]


async def test_overlapping_shift_is_flagged_in_wall_time(team):
    await create_shift(team, starts_at=get_wall_time(6, 13, 10), assigned=[team.member])

    [warning] = await get_member_warnings(team, await create_shift(team, starts_at=SECOND_SUNDAY))

    assert warning["kind"] == "overlapping_shift"
    assert warning["startsAt"] == "2027-06-13T10:00:00-05:00"


async def test_adjacent_shift_is_not_flagged(team):
    await create_shift(team, starts_at=get_wall_time(6, 13, 10, 30), assigned=[team.member])

    assert await get_member_warnings(team, await create_shift(team, starts_at=SECOND_SUNDAY)) == []


async def test_off_week_is_flagged(team):
    await create_serving_preference(team, team.member, weeks=[1, 3])
    shift = await create_shift(team, starts_at=SECOND_SUNDAY)

    assert await get_member_warnings(team, shift) == [{"kind": "off_week", "week": 2}]


async def test_monthly_maximum_counts_the_churchs_calendar_month(team):
    await create_serving_preference(team, team.member, monthly_maximum=1)
    await create_shift(team, starts_at=get_wall_time(6, 30, 21), accepted=[team.member])
    june_shift = await create_shift(team, starts_at=SECOND_SUNDAY)
    july_shift = await create_shift(team, starts_at=get_wall_time(7, 4))

    assert await get_member_warnings(team, june_shift) == [
        {"kind": "monthly_maximum", "monthlyMaximum": 1}
    ]
    assert await get_member_warnings(team, july_shift) == []


async def test_last_served_ignores_future_shifts(team):
    for starts_at in (get_wall_time(5, 2), get_wall_time(5, 9, 21), get_wall_time(6, 6)):
        await create_shift(team, starts_at=starts_at, accepted=[team.member])

    candidate = await get_member_candidate(team, await create_shift(team, starts_at=SECOND_SUNDAY))

    assert candidate["lastServedOn"] == "2027-05-09"


async def test_best_fits_come_first_and_least_recent_first(team):
    await team.add_person("Ann Ames", campus=await team.add_campus())
    await create_unavailability(team, team.admin, date(2027, 6, 13))
    await create_shift(team, starts_at=get_wall_time(5, 30), accepted=[team.member])
    await create_shift(team, starts_at=get_wall_time(5, 2), accepted=[team.leader])

    candidates = await list_candidates(team, await create_shift(team, starts_at=SECOND_SUNDAY))

    assert [(candidate["name"], candidate["isBestFit"]) for candidate in candidates] == [
        ("Omar Reyes", True),
        ("Maria Bell", True),
        ("Dana Whitlock", False),
        ("Ann Ames", False),
    ]


async def test_assigned_and_deactivated_members_are_omitted(team):
    shift = await create_shift(team, assigned=[team.leader])
    await team.deactivate_person(team.member)

    assert [candidate["id"] for candidate in await list_candidates(team, shift)] == [team.admin.id]


async def test_query_count_is_independent_of_team_size(team):
    shift = await create_shift(team)
    with record_queries(team.runtime) as initial_queries:
        await list_candidates(team, shift)
    for _ in range(3):
        await create_shift(team, accepted=[await team.add_person()])

    with record_queries(team.runtime) as queries:
        await list_candidates(team, shift)

    assert len(queries) == len(initial_queries)
