import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from tests.client import get_refusal
from tests.factories.media import build_jpeg, send_upload, upload_file
from tests.factories.resources import MP4_BYTES, build_resource, create_resource, upload_content
from tests.factories.team import load_rows, save_rows
from watchpost.clock import get_now
from watchpost.jobs.runner import run_job
from watchpost.models.media import Media, MediaPurpose
from watchpost.services.actor import Actor
from watchpost.services.media import attach_media, delete_unattached_media


async def create_attached_image(team, purpose):
    media_id = await upload_file(team.leader, purpose)
    async with team.runtime.begin_transaction() as session:
        actor = Actor(team.leader.membership, team.church)
        await attach_media(session, actor, [UUID(media_id)], MediaPurpose(purpose))
    return media_id


async def run_cleanup_job(team, days_from_now):
    with time_machine.travel(get_now() + timedelta(days=days_from_now)):
        await run_job(team.runtime, delete_unattached_media)


async def get_storage_state(team, media_id):
    """Return whether the row exists and whether the file exists."""
    rows = await load_rows(team.runtime, Media, Media.id == UUID(media_id))
    return bool(rows), team.runtime.gateways.storage.get_path(media_id).exists()


async def test_member_downloads_a_teammates_profile_photo(team):
    response = await team.member.get(f"/media/{await create_attached_image(team, 'profile')}")

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")
    assert response.headers["x-content-type-options"] == "nosniff"


@pytest.mark.parametrize("purpose", ["chat", "incident", "watchlist"])
async def test_private_purposes_are_served_to_no_role(team, purpose):
    media_id = await create_attached_image(team, purpose)

    for person in [team.member, team.leader, team.admin]:
        assert get_refusal(await person.get(f"/media/{media_id}")) == (404, "not_found")


async def test_unattached_file_is_not_served(team):
    content = await upload_content(team.leader, "pdf")

    assert get_refusal(await team.member.get(f"/media/{content['mediaId']}")) == (404, "not_found")


async def test_profile_upload_is_refused_when_the_church_disables_photos(team):
    team.church.allow_profile_photos = False
    await save_rows(team.runtime, team.church)

    response = await send_upload(team.member, "profile", build_jpeg())

    assert get_refusal(response) == (403, "profile_photos_disabled")


async def test_file_cannot_be_attached_by_another_member(team):
    body = build_resource(content=await upload_content(team.leader, "pdf"))

    assert get_refusal(await team.admin.post("/resources", json=body)) == (404, "not_found")


async def test_file_cannot_be_attached_for_another_purpose(team):
    media_id = await upload_file(team.leader, "watchlist")
    body = build_resource(content={"kind": "pdf", "mediaId": media_id})

    assert get_refusal(await team.leader.post("/resources", json=body)) == (404, "not_found")


async def test_file_is_attached_to_one_record_only(team):
    content = await upload_content(team.leader, "pdf")

    responses = await asyncio.gather(
        *(team.leader.post("/resources", json=build_resource(content=content)) for _ in range(2))
    )

    refusals = [get_refusal(response) for response in responses if response.is_error]
    assert refusals == [(409, "media_in_use")]


@pytest.mark.parametrize(
    ("byte_range", "expected_status", "expected_content"),
    [
        ("4-11", 206, MP4_BYTES[4:12]),
        ("16-", 206, MP4_BYTES[16:]),
        ("-4", 206, MP4_BYTES[-4:]),
        ("100-", 416, b""),
    ],
)
async def test_video_answers_range_requests(team, byte_range, expected_status, expected_content):
    video = await create_resource(team.leader, content=await upload_content(team.leader, "video"))

    response = await team.member.get(video["file"]["url"], headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (expected_status, expected_content)


@pytest.mark.parametrize(("day_count", "expected"), [(29, (True, True)), (31, (False, False))])
async def test_cleanup_deletes_a_file_unattached_for_30_days(team, day_count, expected):
    media_id = await upload_file(team.member, "incident")

    await run_cleanup_job(team, day_count)

    assert await get_storage_state(team, media_id) == expected


async def test_cleanup_keeps_an_attached_file(team):
    media_id = await create_attached_image(team, "incident")

    await run_cleanup_job(team, 400)

    assert await get_storage_state(team, media_id) == (True, True)


async def test_cleanup_deletes_the_file_of_a_deleted_resource(team):
    content = await upload_content(team.leader, "pdf")
    resource = await create_resource(team.leader, content=content)
    await team.leader.delete(f"/resources/{resource['id']}")

    await run_cleanup_job(team, 31)

    assert await get_storage_state(team, content["mediaId"]) == (False, False)
