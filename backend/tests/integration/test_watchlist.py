import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import text

from tests.client import get_refusal, record_queries
from tests.factories.chat import build_message, emit_message, find_channel_id, list_bodies
from tests.factories.incidents import build_save, save_draft
from tests.factories.media import upload_file
from tests.factories.team import generate_id, load_rows
from tests.factories.watchlist import (
    ALIAS,
    build_subject,
    create_subject,
    create_subject_with_photo,
    demote_leader,
)
from watchpost.clock import get_now
from watchpost.models.audit import AuditLog


async def list_aliases(client, **params):
    page = await client.get_json("/watchlist/subjects", **params)
    return [item["alias"] for item in page["items"]]


@pytest.fixture
async def subject(team):
    return await create_subject_with_photo(team.leader)


@pytest.fixture
def subject_path(subject):
    return f"/watchlist/subjects/{subject['id']}"


@pytest.fixture
def photo(subject):
    return subject["photos"][0]


async def test_member_is_forbidden_whether_or_not_the_subject_exists(team, subject):
    for subject_id in [subject["id"], generate_id()]:
        response = await team.member.get(f"/watchlist/subjects/{subject_id}")

        assert get_refusal(response) == (403, "forbidden")


async def test_viewing_a_subject_shows_it_and_records_the_view(team, subject, subject_path):
    viewed_subject = await team.admin.get_json(subject_path)

    [entry] = (await team.admin.get_json("/audit-log", actorId=team.admin.id))["items"]
    assert viewed_subject["alias"] == ALIAS
    assert (entry["action"], entry["targetId"]) == ("subject_viewed", subject["id"])


async def test_every_operation_is_audited_without_watchlist_text(team, subject_path, photo):
    await list_aliases(team.leader)
    await list_aliases(team.leader, search="beard")
    await team.leader.get(photo["url"])
    await team.leader.patch_json(subject_path, {"alias": "Blue cap"})
    await team.leader.post_json(f"{subject_path}/notes", {"id": generate_id(), "body": "Seen"})
    await team.leader.post_json(f"{subject_path}/archive")
    await team.leader.post_json(f"{subject_path}/restore")

    entries = sorted(await load_rows(team.runtime, AuditLog), key=lambda entry: entry.created_at)

    assert [entry.action for entry in entries] == [
        "subject_created",
        "watchlist_listed",
        "watchlist_searched",
        "subject_photo_viewed",
        "subject_updated",
        "subject_note_added",
        "subject_archived",
        "subject_restored",
    ]
    assert {entry.target_label for entry in entries} == {""}


async def test_nothing_is_returned_when_the_audit_entry_cannot_be_stored(team, subject_path, photo):
    async def alter_audit_log(action):
        async with team.runtime.engine.begin() as connection:
            await connection.execute(text(f"ALTER TABLE audit_log {action}"))

    await alter_audit_log("ADD CONSTRAINT refuse_insert CHECK (false) NOT VALID")
    try:
        for path in ["/watchlist/subjects", subject_path, photo["url"]]:
            assert get_refusal(await team.leader.get(path)) == (500, "internal_error")
    finally:
        await alter_audit_log("DROP CONSTRAINT refuse_insert")


async def test_search_covers_alias_description_and_notes(team, subject_path):
    await create_subject(team.leader, alias="Blue cap", description="")
    await team.leader.post_json(f"{subject_path}/notes", {"id": generate_id(), "body": "At café"})

    for keywords in ["hood", "BEARD", "cafe"]:
        assert await list_aliases(team.leader, search=keywords) == [ALIAS]


async def test_archived_subject_is_listed_separately_until_restored(team, subject_path):
    await team.leader.post_json(f"{subject_path}/archive")
    assert await list_aliases(team.leader) == []
    assert await list_aliases(team.leader, status="archived") == [ALIAS]

    await team.leader.post_json(f"{subject_path}/restore")

    assert await list_aliases(team.leader) == [ALIAS]


async def test_list_omits_another_churchs_subjects(other_team, subject):
    assert await list_aliases(other_team.leader) == []


async def test_list_runs_four_queries(team):
    for _ in range(3):
        await create_subject_with_photo(team.leader)

    with record_queries(team.runtime) as queries:
        await list_aliases(team.leader)

    assert len(queries) == 4


async def test_retried_create_adds_one_subject(team):
    body = build_subject(photoIds=[await upload_file(team.leader, "watchlist")])

    for _ in range(2):
        await team.leader.post_json("/watchlist/subjects", body)

    assert await list_aliases(team.leader) == [ALIAS]


async def test_retried_note_is_stored_once_with_its_author(team, subject_path):
    body = {"id": generate_id(), "body": "Seen on Sunday."}

    for _ in range(2):
        subject = await team.admin.post_json(f"{subject_path}/notes", body)

    assert [note["author"]["name"] for note in subject["notes"]] == ["Dana Whitlock"]


async def test_concurrent_edits_by_two_leaders_both_apply(team, subject_path, photo):
    photo_id = await upload_file(team.admin, "watchlist")

    await asyncio.gather(
        team.leader.patch_json(subject_path, {"riskLevel": "high"}),
        team.admin.patch_json(subject_path, {"addedPhotoIds": [photo_id]}),
    )

    subject = await team.leader.get_json(subject_path)
    assert subject["riskLevel"] == "high"
    assert [item["id"] for item in subject["photos"]] == [photo["id"], photo_id]


async def test_eleventh_photo_is_refused(team, subject_path):
    photo_ids = [await upload_file(team.leader, "watchlist") for _ in range(10)]

    response = await team.leader.patch(subject_path, json={"addedPhotoIds": photo_ids})

    assert get_refusal(response) == (409, "photo_limit")


async def test_photo_is_served_uncacheable(team, photo):
    response = await team.leader.get(photo["url"])

    assert response.headers["content-type"] == "image/jpeg"
    assert response.headers["cache-control"] == "no-store"


async def test_photo_url_expires_after_15_minutes(team, photo):
    with time_machine.travel(get_now() + timedelta(minutes=14)):
        assert (await team.leader.get(photo["url"])).status_code == 200
    with time_machine.travel(get_now() + timedelta(minutes=15, seconds=2)):
        assert get_refusal(await team.leader.get(photo["url"])) == (403, "photo_url_expired")


async def test_photo_url_fails_at_once_after_demotion(team, photo):
    await demote_leader(team, team.leader)

    assert get_refusal(await team.leader.get(photo["url"])) == (403, "forbidden")


async def test_photo_url_fails_for_another_leader(team, photo):
    assert get_refusal(await team.admin.get(photo["url"])) == (403, "photo_url_expired")


async def test_signature_is_valid_for_one_photo_only(team, photo):
    [other_photo] = (await create_subject_with_photo(team.leader))["photos"]

    response = await team.leader.get(photo["url"].replace(photo["id"], other_photo["id"]))

    assert get_refusal(response) == (403, "photo_url_expired")


@pytest.mark.parametrize("signature", ["", "a.b.c", "é.\x00.😀"])
async def test_malformed_signature_is_refused(team, photo, signature):
    path = f"/watchlist/photos/{photo['id']}"

    response = await team.leader.get(path, params={"signature": signature})

    assert get_refusal(response) == (403, "photo_url_expired")


async def test_removed_photo_is_no_longer_served(team, subject_path, photo):
    await team.leader.patch_json(subject_path, {"removedPhotoIds": [photo["id"]]})

    assert get_refusal(await team.leader.get(photo["url"])) == (404, "not_found")


@pytest.mark.parametrize("is_attached", [True, False])
async def test_photo_cannot_be_reached_by_listing_its_id_elsewhere(team, photo, is_attached):
    photo_id = photo["id"] if is_attached else await upload_file(team.leader, "watchlist")
    path = f"/incidents/{(await save_draft(team, team.leader, photoIds=[photo_id]))['id']}"

    submit_response = await team.leader.post(
        f"{path}/submit", json=build_save(team, photoIds=[photo_id])
    )

    assert get_refusal(submit_response) == (409, "photo_missing")
    for photo_path in [f"{path}/photos/{photo_id}", f"/media/{photo_id}"]:
        assert get_refusal(await team.leader.get(photo_path)) == (404, "not_found")


async def test_photo_cannot_become_a_profile_photo(team):
    photo_id = await upload_file(team.leader, "watchlist")

    response = await team.leader.put("/me/photo", json={"mediaId": photo_id})

    assert get_refusal(response) == (404, "not_found")


async def test_photo_cannot_be_sent_in_chat(team, sockets):
    photo_id = await upload_file(team.leader, "watchlist")
    channel_id = await find_channel_id(team.leader)
    socket = await sockets.connect(team.leader.token)

    acknowledgement = await emit_message(socket, build_message(channel_id, photoId=photo_id))

    assert acknowledgement["code"] == "not_found"
    assert await list_bodies(team.member, channel_id) == []
