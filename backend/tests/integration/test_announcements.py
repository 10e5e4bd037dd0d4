import asyncio

import pytest

from tests.client import get_refusal, record_queries
from tests.factories.alerts import (
    build_announcement,
    deliver_alerts,
    list_inbox,
    post_announcement,
    register_push_token,
)
from watchpost.models.members import Role


async def list_titles(person):
    return [item["title"] for item in (await person.get_json("/announcements"))["items"]]


async def edit_announcement(person, announcement, **changes):
    return await person.put_json(f"/announcements/{announcement['id']}", announcement | changes)


async def test_posted_announcement_is_listed_unread_with_its_author_and_campus(team):
    await post_announcement(team.leader, campusId=team.campus_id)

    [item] = (await team.member.get_json("/announcements"))["items"]

    assert (item["author"]["name"], item["campusName"]) == ("Omar Reyes", "Main Campus")
    assert (item["isRead"], item["canEdit"]) == (False, False)


async def test_posting_alerts_everyone_but_the_author(team):
    await post_announcement(team.leader)

    counts = [len(await list_inbox(person)) for person in (team.admin, team.leader, team.member)]

    assert counts == [1, 0, 1]


async def test_campus_announcement_skips_members_of_other_campuses(team):
    north_member = await team.add_person(campus=await team.add_campus())

    await post_announcement(team.leader, campusId=team.campus_id)

    assert (await list_titles(north_member), await list_inbox(north_member)) == ([], [])


async def test_leader_lists_the_announcements_of_every_campus(team):
    await post_announcement(team.admin, campusId=str((await team.add_campus()).id))

    assert await list_titles(team.leader) == ["East lot closed"]


async def test_concurrent_retries_post_and_alert_once(team):
    body = build_announcement()

    results = await asyncio.gather(
        *(team.leader.post_json("/announcements", body) for _ in range(3))
    )

    assert results == [results[0]] * 3
    assert len(await list_inbox(team.member)) == 1


@pytest.mark.parametrize(
    "overrides", [{"title": " "}, {"body": ""}, {"body": "a" * 5001}, {"body": "a\x00"}]
)
async def test_invalid_text_is_refused(team, overrides):
    response = await team.leader.post("/announcements", json=build_announcement(**overrides))

    assert get_refusal(response) == (422, "invalid_input")


async def test_posting_to_an_archived_campus_is_refused(team):
    campus = await team.add_campus()
    await team.admin.patch_json(f"/campuses/{campus.id}", {"isArchived": True})

    body = build_announcement(campusId=str(campus.id))

    assert get_refusal(await team.leader.post("/announcements", json=body)) == (
        409,
        "campus_archived",
    )


async def test_alert_holds_an_excerpt_of_a_long_body(team):
    await post_announcement(team.leader, body="a" * 5000)

    assert (await list_inbox(team.member))[0]["body"] == "a" * 139 + "…"


async def test_list_pages_newest_first(team):
    for title in ("First", "Second", "Third"):
        await post_announcement(team.leader, title=title)

    first_page = await team.member.get_json("/announcements", limit=2)
    second_page = await team.member.get_json("/announcements", cursor=first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert [item["title"] for item in items] == ["Third", "Second", "First"]


async def test_list_runs_two_queries(team):
    for author in (team.leader, team.admin, team.leader):
        await post_announcement(author, campusId=team.campus_id)

    with record_queries(team.runtime) as queries:
        await team.member.get_json("/announcements")

    assert len(queries) == 2


async def test_edit_is_shown_as_edited(team):
    announcement = await post_announcement(team.leader)

    edited = await edit_announcement(team.leader, announcement, title="West lot closed")

    assert edited["editedAt"] is not None
    assert await list_titles(team.member) == ["West lot closed"]


async def test_saving_without_changes_is_not_an_edit(team):
    announcement = await post_announcement(team.leader)

    assert await edit_announcement(team.leader, announcement) == announcement


async def test_edit_corrects_the_alert_without_adding_one(team):
    announcement = await post_announcement(team.leader)

    await edit_announcement(team.leader, announcement, title="West lot closed")

    assert [alert["title"] for alert in await list_inbox(team.member)] == ["West lot closed"]


async def test_changing_the_campus_moves_the_alerts(team):
    north_campus = await team.add_campus()
    north_member = await team.add_person(campus=north_campus)
    announcement = await post_announcement(team.leader, campusId=team.campus_id)

    await edit_announcement(team.leader, announcement, campusId=str(north_campus.id))

    assert [len(await list_inbox(person)) for person in (team.member, north_member)] == [0, 1]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_leader_cannot_change_another_leaders_announcement(team, method):
    announcement = await post_announcement(await team.add_person(role=Role.LEADER))

    response = await team.leader.request(
        method, f"/announcements/{announcement['id']}", json=announcement
    )

    assert get_refusal(response) == (403, "forbidden")


async def test_removal_withdraws_the_alerts_and_pending_pushes(team, push_gateway):
    await register_push_token(team.member)
    announcement = await post_announcement(team.leader)
    await team.admin.post_json(f"/announcements/{announcement['id']}/read")

    await team.leader.delete(f"/announcements/{announcement['id']}")
    await deliver_alerts(team.runtime)

    assert await list_titles(team.member) == []
    assert (await list_inbox(team.member), push_gateway.sent) == ([], [])


async def test_leader_sees_who_has_and_has_not_read(team):
    await team.add_person(campus=await team.add_campus())
    announcement = await post_announcement(team.leader, campusId=team.campus_id)
    await team.member.post_json(f"/announcements/{announcement['id']}/read")

    detail = await team.leader.get_json(f"/announcements/{announcement['id']}")

    recipients = [(one["name"], one["readAt"] is not None) for one in detail["recipients"]]
    assert recipients == [("Dana Whitlock", False), ("Maria Bell", True)]


async def test_member_does_not_see_who_has_read(team):
    announcement = await post_announcement(team.leader)

    detail = await team.member.get_json(f"/announcements/{announcement['id']}")

    assert detail["recipients"] is None


async def test_reading_again_keeps_the_first_read_time(team):
    path = f"/announcements/{(await post_announcement(team.leader))['id']}"
    await team.member.post_json(f"{path}/read")
    first_detail = await team.leader.get_json(path)

    await team.member.post_json(f"{path}/read")

    assert await team.leader.get_json(path) == first_detail


async def test_reading_marks_the_announcement_and_its_alert_read(team):
    path = f"/announcements/{(await post_announcement(team.leader))['id']}"

    await team.member.post_json(f"{path}/read")

    assert (await team.member.get_json(path))["isRead"] is True
    assert (await list_inbox(team.member))[0]["isRead"] is True


async def test_reading_refreshes_a_leaders_open_app(team, sockets):
    announcement = await post_announcement(team.leader)
    await team.runtime.wait_for_background_tasks()
    socket = await sockets.connect(team.leader.token)

    await team.member.post_json(f"/announcements/{announcement['id']}/read")

    assert await socket.wait_for_event("data:changed") == {"topics": ["announcements"]}
