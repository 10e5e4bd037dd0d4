from datetime import date, timedelta

import pytest

from tests.client import get_refusal
from tests.factories.availability import create_serving_preference, create_unavailability
from tests.factories.schedule import (
    create_series,
    create_shift,
    list_alerts,
    list_events,
    list_first_shifts,
)
from watchpost.jobs.runner import run_job
from watchpost.services.schedule.expansion import extend_event_series


@pytest.fixture
async def shifts(team):
    """A two-slot shift on each Sunday of March."""
    await create_series(team, "2027-03-07", "2027-03-28")
    return await list_first_shifts(team)


async def save_rotation(team, shift, people, **options):
    body = {"memberIds": [person.id for person in people], **options}
    await team.leader.put_json(f"/shifts/{shift['id']}/rotation", body)


async def list_initials(team):
    """List the first initials of each upcoming event's people: Dana, Maria or Omar."""
    return [
        "".join(sorted(person["name"][0] for person in event["people"]))
        for event in await list_events(team)
    ]


async def test_people_take_turns_and_get_one_alert(team, shifts):
    await save_rotation(team, shifts[0], [team.member, team.admin])

    assert await list_initials(team) == ["M", "D", "M", "D"]
    [alert] = await list_alerts(team, team.member)
    assert alert.body.endswith("1 more date added.")


async def test_a_turn_can_take_several_people(team, shifts):
    await save_rotation(team, shifts[1], [team.member, team.admin, team.leader], peoplePerTurn=2)

    assert await list_initials(team) == ["", "DM", "MO", "DO"]


async def test_preview_explains_an_open_turn_and_stores_nothing(team, shifts):
    await create_unavailability(team, team.admin, date(2027, 3, 14))

    turns = await team.leader.post_json(
        f"/shifts/{shifts[0]['id']}/rotation/preview",
        {"memberIds": [team.member.id, team.admin.id]},
    )

    assert [turn["outcome"] for turn in turns] == ["assigned", "has_warnings", *["assigned"] * 2]
    assert turns[1]["warnings"][0]["kind"] == "unavailable"
    assert await list_initials(team) == [""] * 4


async def test_turn_on_an_unavailable_date_stays_open(team, shifts):
    await create_unavailability(team, team.admin, date(2027, 3, 14))

    await save_rotation(team, shifts[0], [team.member, team.admin])

    assert await list_initials(team) == ["M", "", "M", "D"]


@pytest.mark.parametrize(
    ("preference", "initials"),
    [({"weeks": [2, 4]}, ["", "M", "", "M"]), ({"monthly_maximum": 2}, ["M", "M", "", ""])],
)
async def test_rotation_respects_serving_preferences(team, shifts, preference, initials):
    await create_serving_preference(team, team.member, **preference)

    await save_rotation(team, shifts[0], [team.member])

    assert await list_initials(team) == initials


async def test_rotation_skips_a_shift_without_an_open_slot(team, shifts):
    for person in (team.admin, team.leader):
        await team.leader.post_json(
            f"/shifts/{shifts[0]['id']}/assignments", {"memberId": person.id}
        )

    await save_rotation(team, shifts[0], [team.member])

    assert await list_initials(team) == ["DO", "M", "M", "M"]


async def test_new_rotation_replaces_only_unanswered_turns(team, shifts):
    await save_rotation(team, shifts[0], [team.member])
    await team.member.post_json(f"/shifts/{shifts[0]['id']}/accept")

    await save_rotation(team, shifts[0], [team.admin])

    assert await list_initials(team) == ["DM", "D", "D", "D"]


async def test_saving_the_same_rotation_again_alerts_nobody(team, shifts):
    await create_serving_preference(team, team.member, monthly_maximum=2)
    await save_rotation(team, shifts[0], [team.member])

    await save_rotation(team, shifts[0], [team.member])

    assert len(await list_alerts(team, team.member)) == 1


async def test_deleting_a_rotation_removes_its_later_unanswered_turns(team, shifts):
    await save_rotation(team, shifts[0], [team.member])

    await team.leader.delete(f"/shifts/{shifts[2]['id']}/rotation")

    assert await list_initials(team) == ["M", "M", "", ""]
    assert (await list_first_shifts(team))[0]["rotation"] is None


async def test_job_continues_the_order(team, clock):
    events = await create_series(team, "2028-02-20")
    shift = (await list_first_shifts(team))[0]
    await save_rotation(team, shift, [team.member, team.admin, team.leader])

    for _ in events:
        clock.shift(timedelta(days=7))
        await run_job(team.runtime, extend_event_series)

    assert await list_initials(team) == ["M", "D", "O", "M"]


async def test_deactivated_person_drops_out_of_the_rotation(team, clock):
    await create_series(team, "2028-02-20")
    shift = (await list_first_shifts(team))[0]
    await save_rotation(team, shift, [team.member, team.admin])

    await team.deactivate_person(team.member)
    clock.shift(timedelta(days=14))
    await run_job(team.runtime, extend_event_series)

    assert await list_initials(team) == ["", "D", "D", "D"]


async def test_rotation_stays_on_both_sides_of_a_new_repeat_rule(team, shifts):
    await save_rotation(team, shifts[0], [team.member])
    body = {"scope": "following", "startsAt": "2027-03-20T09:00", "endsAt": "2027-03-20T10:30"}

    await team.leader.patch_json(f"/events/{(await list_events(team))[2]['id']}", body)

    assert all(shift["rotation"] for shift in await list_first_shifts(team))


async def test_one_off_shift_cannot_have_a_rotation(team):
    shift = await create_shift(team)

    response = await team.leader.put(
        f"/shifts/{shift.id}/rotation", json={"memberIds": [team.member.id]}
    )

    assert get_refusal(response) == (409, "shift_not_repeating")
