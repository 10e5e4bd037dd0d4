import pytest

from tests.client import get_refusal
from tests.factories.accolades import create_accolade
from tests.factories.schedule import (
    build_event_body,
    create_series,
    create_shift,
    list_alerts,
    list_events,
    list_first_shifts,
)
from tests.factories.team import generate_id


@pytest.fixture
async def shifts(team):
    """A two-slot shift on March 7, 14 and 21."""
    await create_series(team, "2027-03-07", "2027-03-21")
    return await list_first_shifts(team)


async def add_fourth_occurrence(team):
    [event, *_] = await list_events(team)
    repeat = {"frequency": "weekly", "until": "2027-03-28"}
    await team.leader.patch_json(f"/events/{event['id']}", {"scope": "all", "repeat": repeat})


async def list_slot_counts(team):
    return [event["slotCount"] for event in await list_events(team)]


@pytest.mark.parametrize(
    ("scope", "slot_counts"),
    [("this", [2, 3, 2, 2]), ("following", [2, 3, 3, 3]), ("all", [3, 3, 3, 3])],
)
async def test_added_shift_reaches_the_scope(team, shifts, scope, slot_counts):
    event = (await list_events(team))[1]
    body = {"id": generate_id(), "roleName": "Medical", "slotCount": 1, "scope": scope}

    await team.leader.post_json(f"/events/{event['id']}/shifts", body)
    await team.leader.post_json(f"/events/{event['id']}/shifts", body)

    await add_fourth_occurrence(team)
    assert await list_slot_counts(team) == slot_counts


@pytest.mark.parametrize(
    ("scope", "slot_counts"),
    [("this", [2, 5, 2, 2]), ("following", [2, 5, 5, 5]), ("all", [5, 5, 5, 5])],
)
async def test_shift_edit_reaches_the_scope(team, shifts, scope, slot_counts):
    await team.leader.patch_json(f"/shifts/{shifts[1]['id']}", {"slotCount": 5, "scope": scope})

    await add_fourth_occurrence(team)
    assert await list_slot_counts(team) == slot_counts


@pytest.mark.parametrize(
    ("scope", "slot_counts"),
    [("this", [2, 0, 2, 2]), ("following", [2, 0, 0, 0]), ("all", [0, 0, 0, 0])],
)
async def test_shift_removal_reaches_the_scope(team, shifts, scope, slot_counts):
    await team.leader.delete(f"/shifts/{shifts[1]['id']}", params={"scope": scope})

    await add_fourth_occurrence(team)
    assert await list_slot_counts(team) == slot_counts


async def test_series_edit_keeps_a_one_off_slot_count(team, shifts):
    await team.leader.patch_json(f"/shifts/{shifts[2]['id']}", {"slotCount": 9})

    await team.leader.patch_json(f"/shifts/{shifts[0]['id']}", {"slotCount": 3, "scope": "all"})

    assert await list_slot_counts(team) == [3, 3, 9]


async def test_new_requirement_repeats_and_alerts_once(team, shifts):
    accolade = await create_accolade(team)
    for shift in shifts:
        await team.member.post_json(f"/shifts/{shift['id']}/accept")

    await team.leader.patch_json(
        f"/shifts/{shifts[0]['id']}", {"requiredAccoladeIds": [str(accolade.id)], "scope": "all"}
    )

    await add_fourth_occurrence(team)
    assert [len(shift["requiredAccolades"]) for shift in await list_first_shifts(team)] == [1] * 4
    [alert] = await list_alerts(team, team.member)
    assert "It now requires CPR." in alert.body


async def test_slot_count_below_the_accepted_count_is_refused(team):
    shift = await create_shift(team, accepted=[team.member, team.admin])

    response = await team.leader.patch(f"/shifts/{shift.id}", json={"slotCount": 1})

    assert get_refusal(response) == (409, "slots_below_accepted")


async def test_fewer_slots_in_a_series_removes_nobody_who_accepted(team, shifts):
    for person in (team.member, team.admin):
        await person.post_json(f"/shifts/{shifts[1]['id']}/accept")

    await team.leader.patch_json(f"/shifts/{shifts[0]['id']}", {"slotCount": 1, "scope": "all"})

    assert await list_slot_counts(team) == [1, 2, 1]


async def test_removing_a_shift_alerts_the_people_on_it(team):
    shift = await create_shift(team, assigned=[team.member])

    await team.leader.delete(f"/shifts/{shift.id}")

    [alert] = await list_alerts(team, team.member)
    assert alert.title == "Your shift was cancelled"


async def test_thirty_first_shift_is_refused(team):
    draft = {"roleName": "Doors", "slotCount": 1}
    event = await team.leader.post_json("/events", build_event_body(team, shifts=[draft] * 30))

    response = await team.leader.post(
        f"/events/{event['id']}/shifts", json={"id": generate_id(), **draft}
    )

    assert get_refusal(response) == (409, "shift_limit")
