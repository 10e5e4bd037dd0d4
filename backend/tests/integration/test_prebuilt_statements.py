"""A statement that is built once must not keep the values of an earlier request."""

import pytest

from tests.factories.alerts import post_announcement
from tests.factories.duty import check_in_people
from tests.factories.tasks import create_task


@pytest.mark.parametrize("path", ["/tasks?status=todo", "/announcements"])
async def test_list_is_scoped_to_each_callers_church(team, other_team, path):
    for admin, title in [(team.admin, "First"), (other_team.admin, "Second")]:
        await create_task(admin, title=title)
        await post_announcement(admin, title=title)

    pages = [(await admin.get(path)).json() for admin in (team.admin, other_team.admin)]

    assert [[item["title"] for item in page["items"]] for page in pages] == [["First"], ["Second"]]


async def test_event_list_gives_each_caller_their_own_state(team):
    await check_in_people(team, [team.leader])

    pages = [await person.get_json("/events") for person in (team.leader, team.member)]

    assert [page["items"][0]["myState"] for page in pages] == ["accepted", None]
