import pytest

from tests.client import parse_success
from tests.factories.chat import create_channel, find_channel, find_channel_id, store_message
from tests.factories.team import create_token
from watchpost.services.actor import Actor
from watchpost.services.chat.summaries import list_unread_channels
from watchpost.services.chat.unread import MAX_UNREAD_COUNT


@pytest.fixture
async def channel_id(team):
    return await find_channel_id(team.member)


async def mark_read(person, channel_id, sequence):
    return await person.put_json(f"/channels/{channel_id}/read", {"sequence": sequence})


async def test_unread_count_excludes_own_and_deleted_messages(team, channel_id):
    await store_message(team, team.leader, channel_id)
    await store_message(team, team.member, channel_id)
    mistake = await store_message(team, team.leader, channel_id)
    parse_success(await team.leader.delete(f"/messages/{mistake['id']}"))

    assert (await find_channel(team.member))["unreadCount"] == 1


async def test_each_channel_has_its_own_unread_count(team, channel_id):
    campus_channel_id = await find_channel_id(team.member, "campus")
    for target_id in (channel_id, campus_channel_id) * 2:
        await store_message(team, team.leader, target_id)

    await mark_read(team.member, channel_id, 1)

    channels = await team.member.get_json("/channels")
    assert {item["kind"]: item["unreadCount"] for item in channels} == {"church": 1, "campus": 2}


async def test_unread_count_stops_at_the_maximum(team, channel_id):
    for _ in range(MAX_UNREAD_COUNT + 1):
        await store_message(team, team.leader, channel_id)

    assert (await find_channel(team.member))["unreadCount"] == MAX_UNREAD_COUNT


async def test_messages_that_predate_a_membership_are_not_unread(team, channel_id):
    await store_message(team, team.leader, channel_id)
    newcomer = await team.add_person()
    await store_message(team, team.leader, channel_id)

    channel = await find_channel(newcomer)

    assert (channel["lastReadSequence"], channel["unreadCount"]) == (1, 1)


async def test_reading_on_one_phone_clears_the_count_on_another(team, sockets, channel_id):
    await store_message(team, team.leader, channel_id)
    second_phone = await sockets.connect(await create_token(team.runtime, team.member.user))

    await mark_read(team.member, channel_id, 1)

    state = await second_phone.wait_for_event("unread")
    assert (state["id"], state["lastReadSequence"], state["unreadCount"]) == (channel_id, 1, 0)


async def test_read_marker_never_moves_back(team, channel_id):
    for _ in range(2):
        await store_message(team, team.leader, channel_id)
    await mark_read(team.member, channel_id, 2)

    assert (await mark_read(team.member, channel_id, 1))["lastReadSequence"] == 2


async def test_read_marker_does_not_cover_future_messages(team, channel_id):
    await mark_read(team.member, channel_id, 50)

    await store_message(team, team.leader, channel_id)

    assert (await find_channel(team.member))["unreadCount"] == 1


async def test_muting_keeps_the_unread_count(team, channel_id):
    await store_message(team, team.leader, channel_id)

    channel = await team.member.put_json(f"/channels/{channel_id}/mute", {"isMuted": True})

    assert (channel["isMuted"], channel["unreadCount"]) == (True, 1)


async def test_unread_channels_exclude_read_and_muted_ones(team, channel_id):
    campus_channel_id = await find_channel_id(team.member, "campus")
    custom_id = await create_channel(team.leader, team.member)
    for target_id in (channel_id, campus_channel_id, custom_id):
        await store_message(team, team.leader, target_id)
    await mark_read(team.member, channel_id, 1)
    await team.member.put_json(f"/channels/{custom_id}/mute", {"isMuted": True})

    async with team.runtime.begin_transaction() as session:
        channels = await list_unread_channels(session, Actor(team.member.membership, team.church))

    assert [(channel.name, channel.unread_count) for channel in channels] == [("Main Campus", 1)]
