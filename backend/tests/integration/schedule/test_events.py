from datetime import timedelta

import pytest

from tests.client import get_refusal
from tests.factories.accolades import create_accolade
from tests.factories.schedule import build_event_body, create_shift, list_alerts, list_events
from tests.factories.team import save_rows
from watchpost.clock import get_now


async def test_created_event_has_the_churchs_offset_and_its_shifts(team):
    accolade = await create_accolade(team)
    shifts = [
        {"roleName": "Medical", "slotCount": 1, "requiredAccoladeIds": [str(accolade.id)]},
        {"roleName": "Doors", "slotCount": 3},
    ]

    event = await team.leader.post_json(
        "/events", build_event_body(team, "2027-03-07", shifts=shifts)
    )

    assert event["startsAt"] == "2027-03-07T09:00:00-06:00"
    assert [(shift["roleName"], shift["openCount"]) for shift in event["shifts"]] == [
        ("Medical", 1),
        ("Doors", 3),
    ]
    assert event["shifts"][0]["requiredAccolades"] == [{"id": str(accolade.id), "name": "CPR"}]


async def test_retried_create_adds_no_second_series(team):
    body = build_event_body(
        team, "2027-03-07", repeat={"frequency": "weekly", "until": "2027-03-14"}
    )
    first_event = await team.leader.post_json("/events", body)

    assert await team.leader.post_json("/events", body) == first_event
    assert len(await list_events(team)) == 2


@pytest.mark.parametrize(
    ("day", "overrides", "code"),
    [
        ("2027-03-07", {"endsAt": "2027-03-07T09:00"}, "event_duration"),
        ("2027-03-07", {"endsAt": "2027-03-27T09:00"}, "event_duration"),
        ("2028-03-02", {}, "event_out_of_range"),
        ("1970-01-01", {}, "event_out_of_range"),
        (
            "2027-03-07",
            {"repeat": {"frequency": "weekly", "until": "2027-03-06"}},
            "repeat_until_before_start",
        ),
        (
            "2027-03-07",
            {"repeat": {"frequency": "monthly_by_last_weekday", "until": None}},
            "not_last_weekday",
        ),
        ("2027-03-07", {"shifts": [{"roleName": "Doors", "slotCount": 21}]}, "invalid_input"),
    ],
)
async def test_invalid_event_is_refused_and_not_stored(team, day, overrides, code):
    response = await team.leader.post("/events", json=build_event_body(team, day, **overrides))

    assert get_refusal(response) == (422, code)
    assert await list_events(team) == []


async def test_create_refuses_another_churchs_accolade(team, other_team):
    accolade = await create_accolade(other_team)
    shifts = [{"roleName": "Medical", "slotCount": 1, "requiredAccoladeIds": [str(accolade.id)]}]

    response = await team.leader.post("/events", json=build_event_body(team, shifts=shifts))

    assert get_refusal(response) == (404, "not_found")


async def test_new_event_reaches_open_apps(team, sockets):
    socket = await sockets.connect(team.member.token)

    await team.leader.post_json("/events", build_event_body(team))

    assert "schedule" in (await socket.wait_for_event("data:changed"))["topics"]


async def test_alert_for_a_moved_shift_gives_the_wall_time(team):
    shift = await create_shift(
        team, starts_at=get_now().replace(day=7, hour=15, minute=0), accepted=[team.member]
    )

    await team.leader.patch_json(
        f"/events/{shift.event_id}", {"startsAt": "2027-03-07T10:30", "endsAt": "2027-03-07T12:00"}
    )

    [alert] = await list_alerts(team, team.member)
    assert alert.body == (
        "North doors at Morning service, Sun, Mar 7 at 10:30 AM. Moved from 9:00 AM."
    )
    assert alert.subject_id == shift.event_id


async def test_change_alerts_neither_its_editor_nor_someone_who_muted_schedule(team):
    team.member.membership.muted_alert_kinds = ["schedule"]
    await save_rows(team.runtime, team.member.membership)
    people = [team.member, team.leader, team.admin]
    shift = await create_shift(team, slot_count=3, accepted=people)

    await team.leader.patch_json(f"/events/{shift.event_id}", {"title": "Early service"})

    assert [len(await list_alerts(team, person)) for person in people] == [0, 0, 1]


async def test_edit_without_a_difference_alerts_nobody(team):
    shift = await create_shift(team, accepted=[team.member])
    event = await team.leader.get_json(f"/events/{shift.event_id}")

    await team.leader.patch_json(f"/events/{shift.event_id}", event)

    assert await list_alerts(team, team.member) == []


@pytest.mark.parametrize(("day", "state"), [("2027-03-08", "accepted"), ("2027-03-09", "assigned")])
async def test_acceptance_survives_a_new_time_but_not_a_new_date(team, day, state):
    shift = await create_shift(team, accepted=[team.member])

    event = await team.leader.patch_json(
        f"/events/{shift.event_id}", {"startsAt": f"{day}T18:00", "endsAt": f"{day}T19:00"}
    )

    assert event["shifts"][0]["assignments"][0]["state"] == state


async def test_cancelling_an_event_alerts_the_people_on_it(team):
    shift = await create_shift(team, accepted=[team.member])

    await team.leader.delete(f"/events/{shift.event_id}")

    [alert] = await list_alerts(team, team.member)
    assert (alert.title, alert.subject) == ("Your shift was cancelled", "schedule")
    assert await list_events(team) == []


async def test_removing_an_ended_event_alerts_nobody(team):
    shift = await create_shift(
        team, starts_at=get_now() - timedelta(days=1), accepted=[team.member]
    )

    response = await team.leader.delete(f"/events/{shift.event_id}")

    assert response.status_code == 204
    assert await list_alerts(team, team.member) == []
