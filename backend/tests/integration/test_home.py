from datetime import timedelta

from tests.client import record_queries
from tests.factories.alerts import advance_clock, alert_people, post_announcement
from tests.factories.chat import find_channel_id, store_message
from tests.factories.schedule import create_shift
from tests.factories.tasks import create_task
from tests.factories.team import create_newcomer, generate_id
from watchpost.clock import get_now


async def get_section(person, name):
    return (await person.get_json("/home"))[name]


async def add_content(team):
    await create_shift(team, starts_at=get_now() + timedelta(hours=2), accepted=[team.member])
    await create_task(team.leader, assigneeId=team.member.id)
    await post_announcement(team.leader)
    await store_message(team, team.leader, await find_channel_id(team.leader))


async def test_home_of_a_new_church_is_empty_with_no_setup_step_done(app):
    admin = await create_newcomer(app)
    church = {"id": generate_id(), "name": "St Mark", "timeZone": "UTC", "campusName": "Main"}
    await admin.post_json("/churches", church)

    assert await admin.get_json("/home") == {
        "currentDuty": None,
        "nextShifts": [],
        "substitutionRequests": {"own": [], "available": [], "others": []},
        "openTasks": [],
        "unreadChannels": [],
        "announcements": [],
        "alerts": [],
        "unreadAlertCount": 0,
        "setupProgress": {
            "hasInvitedMember": False,
            "hasCreatedEvent": False,
            "hasCreatedTask": False,
            "hasPostedAnnouncement": False,
        },
    }


async def test_home_shows_each_domains_content(team):
    await add_content(team)

    home = await team.member.get_json("/home")

    assert home["currentDuty"]["roleName"] == "North doors"
    assert [task["title"] for task in home["openTasks"]] == ["Check AED pads"]
    assert [channel["unreadCount"] for channel in home["unreadChannels"]] == [1]
    assert [item["title"] for item in home["announcements"]] == ["East lot closed"]


async def test_home_shows_the_next_three_shifts(team):
    for day_count in (4, 2, 5, 3):
        starts_at = get_now() + timedelta(days=day_count)
        await create_shift(
            team, starts_at=starts_at, role_name=f"Day {day_count}", assigned=[team.member]
        )

    shifts = await get_section(team.member, "nextShifts")

    assert [shift["roleName"] for shift in shifts] == ["Day 2", "Day 3", "Day 4"]


async def test_unread_count_includes_alerts_that_home_does_not_list(team):
    for _ in range(4):
        await alert_people(team, team.member)

    home = await team.member.get_json("/home")

    assert (len(home["alerts"]), home["unreadAlertCount"]) == (3, 4)


async def test_setup_progress_follows_the_churchs_own_records(team, other_team):
    await add_content(other_team)
    await create_shift(team)

    assert await get_section(team.admin, "setupProgress") == {
        "hasInvitedMember": True,
        "hasCreatedEvent": True,
        "hasCreatedTask": False,
        "hasPostedAnnouncement": False,
    }


async def test_setup_progress_is_absent_once_every_step_is_done(team):
    await add_content(team)

    assert await get_section(team.admin, "setupProgress") is None


async def test_setup_progress_is_absent_for_an_established_church(team):
    with advance_clock(timedelta(days=31)):
        assert await get_section(team.admin, "setupProgress") is None


async def test_setup_progress_is_absent_for_a_leader(team):
    assert await get_section(team.leader, "setupProgress") is None


async def test_query_count_does_not_grow_with_content(team):
    async def count_queries():
        await team.runtime.wait_for_background_tasks()
        with record_queries(team.runtime) as queries:
            await team.member.get_json("/home")
        return len(queries)

    await add_content(team)
    first_count = await count_queries()
    for _ in range(3):
        await add_content(team)

    assert await count_queries() == first_count
