from datetime import timedelta

import icalendar
import pytest

from tests.factories.schedule import create_shift
from tests.factories.team import load_rows, save_rows
from watchpost.models.schedule import Event


@pytest.fixture
async def feed_path(team):
    return (await team.member.put_json("/me/calendar-feed"))["path"]


async def download_events(client, feed_path):
    response = await client.get(feed_path)
    assert response.headers["content-type"] == "text/calendar; charset=utf-8"
    return icalendar.Calendar.from_ical(response.content).walk("VEVENT")


async def test_member_has_no_link_until_they_create_one(team):
    assert await team.member.get_json("/me/calendar-feed") == {"path": None}


async def test_creating_twice_keeps_the_link(team, feed_path):
    assert await team.member.put_json("/me/calendar-feed") == {"path": feed_path}


async def test_feed_holds_only_the_members_undeclined_shifts(team, anonymous, feed_path):
    await create_shift(team, role_name="Medical", accepted=[team.member])
    await create_shift(team, role_name="Parking lot", assigned=[team.member])
    await create_shift(team, role_name="Lobby", accepted=[team.leader])
    declined_shift = await create_shift(team, assigned=[team.member])
    await team.member.post_json(f"/shifts/{declined_shift.id}/decline")

    events = await download_events(anonymous, feed_path)

    assert [(event["summary"], event["status"]) for event in events] == [
        ("Medical – Morning service", "CONFIRMED"),
        ("Parking lot – Morning service", "TENTATIVE"),
    ]


async def test_moved_shift_keeps_its_uid(team, anonymous, feed_path):
    await create_shift(team, accepted=[team.member])
    [before] = await download_events(anonymous, feed_path)
    [event] = await load_rows(team.runtime, Event)
    event.starts_at += timedelta(minutes=30)
    await save_rows(team.runtime, event)

    [after] = await download_events(anonymous, feed_path)

    assert after["uid"] == before["uid"]
    assert after.start == event.starts_at.replace(microsecond=0)


@pytest.mark.parametrize("text", ["Café; gate, 2\nEND:VEVENT\nBEGIN:VEVENT", r"East\North \new"])
async def test_users_text_stays_text(team, anonymous, feed_path, text):
    team.campus.address = text
    await save_rows(team.runtime, team.campus)
    await create_shift(team, accepted=[team.member])

    [event] = await download_events(anonymous, feed_path)

    assert event["location"] == f"Main Campus, {text}"


async def test_revoked_link_stays_dead_after_a_new_one_is_created(team, anonymous, feed_path):
    await team.member.delete("/me/calendar-feed")
    await team.member.put_json("/me/calendar-feed")

    assert (await anonymous.get(feed_path)).status_code == 404


async def test_link_does_not_come_back_on_reactivation(team, anonymous, feed_path):
    await team.deactivate_person(team.member)

    await team.admin.post_json(f"/members/{team.member.id}/reactivate")

    assert (await anonymous.get(feed_path)).status_code == 404
