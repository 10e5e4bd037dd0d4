import asyncio

from tests.client import get_refusal, parse_success, record_queries
from tests.factories.chat import (
    create_channel,
    find_channel,
    find_channel_id,
    open_direct_channel,
    store_message,
)
from tests.factories.team import generate_id, load_rows
from watchpost.models.chat import Channel


async def list_names(person, path="/channels"):
    return [item["name"] for item in await person.get_json(path)]


async def test_member_is_in_the_church_channel_and_their_campus_channel(team):
    await team.add_campus("North Campus")

    assert sorted(await list_names(team.member)) == ["Grace Fellowship", "Main Campus"]


async def test_concurrent_first_lists_create_each_channel_once(team):
    await team.add_campus()

    await asyncio.gather(*(team.member.get_json("/channels") for _ in range(8)))

    assert len(await load_rows(team.runtime, Channel)) == 3


async def test_campus_channel_follows_a_change_of_campus(team):
    main_channel_id = await find_channel_id(team.member, "campus")
    north = await team.add_campus("North Campus")

    await team.admin.patch_json(f"/members/{team.member.id}", {"campusIds": [str(north.id)]})

    assert (await find_channel(team.member, "campus"))["name"] == "North Campus"
    assert (await team.member.get(f"/channels/{main_channel_id}/messages")).status_code == 404


async def test_campus_channel_takes_the_campus_name(team):
    await find_channel(team.member, "campus")

    await team.admin.patch_json(f"/campuses/{team.campus_id}", {"name": "Downtown"})

    assert (await find_channel(team.member, "campus"))["name"] == "Downtown"


async def test_list_puts_the_latest_message_first(team):
    await create_channel(team.leader, team.member)
    message = await store_message(team, team.leader, await find_channel_id(team.leader, "campus"))

    first_channel, *_ = await team.member.get_json("/channels")

    assert (first_channel["name"], first_channel["lastMessage"]) == ("Main Campus", message)


async def test_list_query_count_does_not_depend_on_the_channel_count(team):
    await team.member.get_json("/channels")
    with record_queries(team.runtime) as short_list_queries:
        await team.member.get_json("/channels")
    for _ in range(3):
        sender = await team.add_person()
        await store_message(team, sender, await open_direct_channel(sender, team.member))

    with record_queries(team.runtime) as long_list_queries:
        await team.member.get_json("/channels")

    assert len(short_list_queries) == len(long_list_queries) == 3


async def test_custom_channel_is_hidden_from_an_admin_who_is_not_in_it(team):
    channel_id = await create_channel(team.leader, team.member)

    assert "Parking team" not in await list_names(team.admin)
    for suffix in ("", "/messages", "/members"):
        assert (await team.admin.get(f"/channels/{channel_id}{suffix}")).status_code == 404


async def test_leader_cannot_add_themselves_to_another_leaders_channel(team):
    channel_id = await create_channel(team.admin, team.member)

    response = await team.leader.post(
        f"/channels/{channel_id}/members", json={"memberIds": [team.leader.id]}
    )

    assert get_refusal(response) == (404, "not_found")


async def test_retried_create_returns_the_first_channel(team):
    body = {"id": generate_id(), "name": "Medical", "memberIds": []}
    first_channel = await team.leader.post_json("/channels", body)

    assert await team.leader.post_json("/channels", body) == first_channel


async def test_retried_create_applies_the_edited_name_and_members(team):
    body = {"id": generate_id(), "name": "Medical", "memberIds": [team.member.id]}
    await team.leader.post_json("/channels", body)

    edited_body = {**body, "name": "Medics", "memberIds": [team.admin.id]}
    channel = await team.leader.post_json("/channels", edited_body)

    member_names = await list_names(team.leader, f"/channels/{channel['id']}/members")
    assert (channel["name"], member_names) == ("Medics", ["Dana Whitlock", "Omar Reyes"])


async def test_adding_members_keeps_those_already_in_the_channel(team):
    channel_id = await create_channel(team.leader, team.member)

    members = await team.leader.post_json(
        f"/channels/{channel_id}/members", {"memberIds": [team.member.id, team.admin.id]}
    )

    assert [member["name"] for member in members] == ["Dana Whitlock", "Maria Bell", "Omar Reyes"]


async def test_member_of_another_church_cannot_be_added(team, other_team):
    channel_id = await create_channel(team.leader)

    response = await team.leader.post(
        f"/channels/{channel_id}/members", json={"memberIds": [other_team.member.id]}
    )

    assert get_refusal(response) == (404, "not_found")


async def test_removed_member_is_notified_and_loses_the_channel(team, sockets):
    channel_id = await create_channel(team.leader, team.member)
    await team.runtime.wait_for_background_tasks()
    socket = await sockets.connect(team.member.token)

    parse_success(await team.leader.delete(f"/channels/{channel_id}/members/{team.member.id}"))

    assert await socket.wait_for_event("data:changed") == {"topics": ["chat"]}
    assert "Parking team" not in await list_names(team.member)


async def test_member_cannot_remove_someone_else(team):
    channel_id = await create_channel(team.leader, team.member)

    response = await team.member.delete(f"/channels/{channel_id}/members/{team.leader.id}")

    assert get_refusal(response) == (403, "forbidden")


async def test_only_leader_of_a_channel_cannot_leave_its_members(team):
    channel_id = await create_channel(team.leader, team.member)

    response = await team.leader.delete(f"/channels/{channel_id}/members/{team.leader.id}")

    assert get_refusal(response) == (409, "last_channel_leader")


async def test_renamed_channel_has_the_new_name_for_its_members(team):
    channel_id = await create_channel(team.leader, team.member)

    await team.leader.patch_json(f"/channels/{channel_id}", {"name": "Greeters"})

    assert (await find_channel(team.member, "custom"))["name"] == "Greeters"


async def test_third_person_cannot_be_added_to_a_direct_channel(team):
    channel_id = await open_direct_channel(team.leader, team.member)

    response = await team.leader.post(
        f"/channels/{channel_id}/members", json={"memberIds": [team.admin.id]}
    )

    assert get_refusal(response) == (409, "channel_kind")


async def test_pair_has_one_direct_channel_when_both_open_it_at_once(team):
    pairs = [(team.member, team.leader), (team.leader, team.member)] * 4

    channel_ids = await asyncio.gather(*(open_direct_channel(*pair) for pair in pairs))

    assert len(set(channel_ids)) == 1


async def test_direct_channel_is_named_after_the_other_member(team):
    await store_message(team, team.member, await open_direct_channel(team.member, team.leader))

    assert (await find_channel(team.member, "direct"))["name"] == "Omar Reyes"
    assert (await find_channel(team.leader, "direct"))["name"] == "Maria Bell"


async def test_empty_direct_channel_is_not_listed(team):
    await open_direct_channel(team.member, team.leader)

    assert "Maria Bell" not in await list_names(team.leader)


async def test_direct_channel_with_oneself_is_refused(team):
    response = await team.member.post("/channels/direct", json={"memberId": team.member.id})

    assert get_refusal(response) == (422, "invalid_input")


async def test_deactivated_member_leaves_every_member_list(team):
    channel_ids = [
        await find_channel_id(team.leader, "church"),
        await find_channel_id(team.leader, "campus"),
        await create_channel(team.leader, team.member),
        await open_direct_channel(team.leader, team.member),
    ]

    await team.deactivate_person(team.member)

    for channel_id in channel_ids:
        assert "Maria Bell" not in await list_names(team.leader, f"/channels/{channel_id}/members")


async def test_reactivation_does_not_restore_custom_channels(team):
    await create_channel(team.leader, team.member)
    await team.deactivate_person(team.member)

    await team.admin.post_json(f"/members/{team.member.id}/reactivate")

    assert sorted(await list_names(team.member)) == ["Grace Fellowship", "Main Campus"]
