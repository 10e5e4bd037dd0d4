from uuid import UUID

import pytest

from tests.client import get_refusal, parse_success, record_queries
from tests.factories.chat import (
    build_message,
    create_channel,
    emit_join,
    emit_message,
    find_channel_id,
    list_bodies,
    open_direct_channel,
    store_message,
)
from tests.factories.media import upload_file
from tests.factories.team import load_rows
from watchpost.models.audit import AuditAction, AuditLog
from watchpost.models.media import Media
from watchpost.services.chat.history import CHANGES_PAGE_SIZE


@pytest.fixture
async def channel_id(team):
    return await find_channel_id(team.member)


async def store_photo_message(team, sender, channel_id):
    photo_id = await upload_file(sender, "chat")
    return await store_message(team, sender, channel_id, "", photoId=photo_id), photo_id


async def test_new_message_does_not_shift_the_next_page(team, channel_id):
    for body in ("1", "2", "3"):
        await store_message(team, team.leader, channel_id, body)
    path = f"/channels/{channel_id}/messages"
    first_page = await team.member.get_json(path, limit=2)
    await store_message(team, team.leader, channel_id, "4")

    second_page = await team.member.get_json(path, limit=2, cursor=first_page["nextCursor"])

    assert [item["body"] for item in first_page["items"] + second_page["items"]] == ["3", "2", "1"]


async def test_history_starts_before_the_given_sequence(team, channel_id):
    for body in ("1", "2", "3"):
        await store_message(team, team.leader, channel_id, body)

    page = await team.member.get_json(f"/channels/{channel_id}/messages", beforeSequence=3)

    assert [item["body"] for item in page["items"]] == ["2", "1"]


async def test_history_page_takes_three_queries(team, channel_id):
    for sender in (team.admin, team.leader, team.member):
        await store_photo_message(team, sender, channel_id)

    with record_queries(team.runtime) as queries:
        await list_bodies(team.member, channel_id)

    assert len(queries) == 3


async def test_join_returns_the_sends_and_deletions_missed_offline(team, sockets, channel_id):
    await store_message(team, team.leader, channel_id, "Seen")
    mistake = await store_message(team, team.leader, channel_id, "Mistake")
    history = await team.member.get_json(f"/channels/{channel_id}/messages")
    await store_message(team, team.leader, channel_id, "Missed")
    parse_success(await team.leader.delete(f"/messages/{mistake['id']}"))
    socket = await sockets.connect(team.member.token)

    changes = await emit_join(socket, channel_id, history["revision"])

    assert [(item["sequence"], item["status"], item["body"]) for item in changes["items"]] == [
        (3, "visible", "Missed"),
        (2, "deleted", ""),
    ]
    assert (changes["revision"], changes["hasMore"]) == (4, False)


async def test_join_pages_through_a_backlog_without_a_gap(team, sockets, channel_id):
    message_count = CHANGES_PAGE_SIZE + 2
    for _ in range(message_count):
        await store_message(team, team.leader, channel_id)
    socket = await sockets.connect(team.member.token)

    first_page = await emit_join(socket, channel_id, 0)
    second_page = await emit_join(socket, channel_id, first_page["revision"])

    sequences = [item["sequence"] for item in first_page["items"] + second_page["items"]]
    assert sequences == list(range(1, message_count + 1))
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


@pytest.mark.parametrize("after_revision", [None, 1, 99])
async def test_join_without_missed_changes_returns_the_current_revision(
    team, sockets, channel_id, after_revision
):
    await store_message(team, team.leader, channel_id)
    socket = await sockets.connect(team.member.token)

    changes = await emit_join(socket, channel_id, after_revision)

    assert changes == {"items": [], "revision": 1, "hasMore": False}


async def test_deletion_reaches_open_apps(team, sockets, channel_id):
    message = await store_message(team, team.member, channel_id)
    socket = await sockets.connect(team.leader.token)

    parse_success(await team.member.delete(f"/messages/{message['id']}"))

    expected = {**message, "status": "deleted", "body": "", "revision": 2}
    assert await socket.wait_for_event("message:deleted") == expected


async def test_leaders_removal_is_audited_once_without_the_text(team, channel_id):
    message = await store_message(team, team.member, channel_id)

    for _ in range(2):
        parse_success(await team.leader.delete(f"/messages/{message['id']}"))

    [entry] = await load_rows(team.runtime, AuditLog)
    assert (entry.action, entry.actor_name, entry.target_label) == (
        AuditAction.MESSAGE_REMOVED,
        "Omar Reyes",
        "Maria Bell in Grace Fellowship",
    )


async def test_deleting_ones_own_message_is_not_audited(team, channel_id):
    message = await store_message(team, team.leader, channel_id)

    parse_success(await team.leader.delete(f"/messages/{message['id']}"))

    assert await load_rows(team.runtime, AuditLog) == []


async def test_member_cannot_delete_anothers_message(team, channel_id):
    message = await store_message(team, team.leader, channel_id)

    assert get_refusal(await team.member.delete(f"/messages/{message['id']}")) == (403, "forbidden")


async def test_leader_cannot_remove_a_direct_message(team):
    direct_id = await open_direct_channel(team.member, team.leader)
    message = await store_message(team, team.member, direct_id)

    assert get_refusal(await team.leader.delete(f"/messages/{message['id']}")) == (403, "forbidden")


async def test_photo_is_served_to_channel_members_only(team):
    custom_id = await create_channel(team.leader, team.member)
    message, photo_id = await store_photo_message(team, team.leader, custom_id)
    photo = message["photo"]

    assert (photo["width"], photo["height"]) == (40, 30)
    assert (await team.member.get(photo["url"])).headers["content-type"] == "image/jpeg"
    assert (await team.admin.get(photo["url"])).status_code == 404
    assert (await team.admin.get(f"/media/{photo_id}")).status_code == 404


async def test_deletion_withdraws_the_photo(team, channel_id):
    message, photo_id = await store_photo_message(team, team.member, channel_id)

    parse_success(await team.member.delete(f"/messages/{message['id']}"))

    assert (await team.leader.get(message["photo"]["url"])).status_code == 404
    [media] = await load_rows(team.runtime, Media, Media.id == UUID(photo_id))
    assert media.unattached_since is not None


async def test_watchlist_photo_cannot_be_sent(team, sockets, channel_id):
    photo_id = await upload_file(team.leader, "watchlist")
    socket = await sockets.connect(team.leader.token)

    acknowledgement = await emit_message(socket, build_message(channel_id, photoId=photo_id))

    assert acknowledgement["code"] == "not_found"
    assert await list_bodies(team.member, channel_id) == []
