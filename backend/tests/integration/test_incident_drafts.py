import asyncio

import pytest
from sqlmodel import delete

from tests.client import get_refusal
from tests.factories.incidents import (
    build_save,
    create_second_phone,
    enable_sharing,
    list_incident_ids,
    save_draft,
    submit_report,
)
from tests.factories.media import build_jpeg, send_upload, upload_file
from tests.factories.schedule import create_shift
from tests.factories.team import generate_id, load_rows
from watchpost.models.media import Media
from watchpost.models.schedule import Shift


async def read_draft(client, draft_id):
    return await client.get_json(f"/incidents/{draft_id}/draft")


async def list_draft_texts(client):
    page = await client.get_json("/incidents", tab="drafts")
    return sorted(item["excerpt"] for item in page["items"])


async def delete_draft(client, draft_id, base_revision=1):
    path = f"/incidents/{draft_id}/draft"
    return await client.delete(path, params={"baseRevision": base_revision})


@pytest.fixture
async def draft_id(team):
    return (await save_draft(team, team.member, narrative="First"))["id"]


@pytest.fixture
async def second_phone(team):
    return await create_second_phone(team, team.member)


async def test_draft_with_no_field_is_saved(team):
    body = {"baseRevision": 0, "revision": 1, "content": {}}

    saved = await team.member.put_json(f"/incidents/{generate_id()}/draft", body)

    assert await list_incident_ids(team.member, tab="drafts") == [saved["id"]]


async def test_draft_list_gives_the_current_revision(team, draft_id):
    await save_draft(team, team.member, draft_id, revision=7, narrative="Second")

    page = await team.member.get_json("/incidents", tab="drafts")

    assert [item["revision"] for item in page["items"]] == [7]


async def test_draft_time_is_read_back_in_the_church_zone(team):
    saved = await save_draft(team, team.member, occurredAt="2027-01-03T15:12:00Z")

    draft = await read_draft(team.member, saved["id"])

    assert draft["occurredAt"] == "2027-01-03T09:12:00-06:00"


async def test_concurrent_retries_create_one_draft(team):
    draft_id = generate_id()

    results = await asyncio.gather(*(save_draft(team, team.member, draft_id) for _ in range(4)))

    assert results == [{"outcome": "saved", "id": draft_id, "revision": 1}] * 4


async def test_save_after_a_lost_response_is_not_a_conflict(team, draft_id):
    await save_draft(team, team.member, draft_id, base_revision=0, revision=5, narrative="Second")

    assert await list_draft_texts(team.member) == ["Second"]


async def test_delayed_older_save_changes_nothing(team, draft_id):
    await save_draft(team, team.member, draft_id, base_revision=1, revision=3, narrative="Third")

    result = await save_draft(team, team.member, draft_id, base_revision=1, revision=2)

    assert result == {"outcome": "superseded", "id": draft_id, "revision": 3}
    assert await list_draft_texts(team.member) == ["Third"]


async def test_second_phone_continues_the_revision_that_it_read(team, draft_id, second_phone):
    await save_draft(team, second_phone, draft_id, base_revision=1, revision=2, narrative="Second")

    assert await list_draft_texts(team.member) == ["Second"]


async def test_retry_after_another_phones_edit_changes_nothing(team, draft_id, second_phone):
    await save_draft(team, second_phone, draft_id, base_revision=1, revision=2, narrative="Second")

    await save_draft(team, team.member, draft_id, narrative="First")

    assert await list_draft_texts(team.member) == ["Second"]


async def test_conflicting_edit_is_saved_as_a_second_draft(team, draft_id, second_phone):
    await save_draft(team, team.member, draft_id, base_revision=1, revision=2, narrative="A")

    result = await save_draft(
        team, second_phone, draft_id, base_revision=1, revision=2, narrative="B"
    )

    assert result["outcome"] == "saved_as_copy"
    assert (await read_draft(team.member, draft_id))["narrative"] == "A"
    assert (await read_draft(team.member, result["id"]))["narrative"] == "B"


async def test_further_conflicting_saves_go_to_the_same_copy(team, draft_id, second_phone):
    await save_draft(team, team.member, draft_id, base_revision=1, revision=2, narrative="A")

    for revision, text in [(2, "B"), (2, "B"), (3, "B again")]:
        await save_draft(
            team, second_phone, draft_id, base_revision=1, revision=revision, narrative=text
        )

    assert await list_draft_texts(team.member) == ["A", "B again"]


async def test_retry_after_signing_in_again_creates_no_copy(team, draft_id, second_phone):
    await save_draft(team, second_phone, draft_id, narrative="First")

    assert await list_draft_texts(team.member) == ["First"]


@pytest.mark.parametrize("revision", [1, 9])
async def test_autosave_after_submit_changes_nothing(team, draft_id, revision):
    report = await submit_report(team, team.member, draft_id, base_revision=1, revision=2)

    result = await save_draft(team, team.member, draft_id, revision=revision, narrative="Late")

    assert result["outcome"] == "already_submitted"
    assert await team.member.get_json(f"/incidents/{draft_id}") == report
    assert await list_draft_texts(team.member) == []


async def test_other_phones_edit_after_submit_is_kept_as_a_draft(team, draft_id, second_phone):
    report = await submit_report(team, team.member, draft_id, base_revision=1, revision=2)

    await save_draft(team, second_phone, draft_id, base_revision=1, revision=2, narrative="B")

    assert await team.member.get_json(f"/incidents/{draft_id}") == report
    assert await list_draft_texts(team.member) == ["B"]


async def test_submit_leaves_another_phones_edit_as_a_draft(team, draft_id, second_phone):
    await save_draft(team, second_phone, draft_id, base_revision=1, revision=2, narrative="B")

    report = await submit_report(team, team.member, draft_id, base_revision=1, revision=2)
    retried_report = await submit_report(team, team.member, draft_id, base_revision=1, revision=2)

    assert retried_report == report
    assert await list_incident_ids(team.member) == [report["id"]]
    assert await list_draft_texts(team.member) == ["B"]


async def test_draft_whose_shift_was_deleted_is_saved_without_it(team):
    shift = await create_shift(team)
    async with team.runtime.begin_transaction() as session:
        await session.exec(delete(Shift))

    saved = await save_draft(team, team.member, shiftId=str(shift.id), narrative="Kept")

    draft = await read_draft(team.member, saved["id"])
    assert (draft["shiftId"], draft["narrative"]) == (None, "Kept")


async def test_another_churchs_campus_and_shift_are_not_stored(team, other_team):
    shift = await create_shift(other_team)

    saved = await save_draft(
        team, team.member, shiftId=str(shift.id), campusId=other_team.campus_id
    )

    draft = await read_draft(team.member, saved["id"])
    assert (draft["shiftId"], draft["campusId"]) == (None, None)


async def test_draft_is_hidden_from_admins_even_with_sharing(team):
    await enable_sharing(team)
    photo_id = await upload_file(team.member, "incident")
    draft_id = (await save_draft(team, team.member, photoIds=[photo_id]))["id"]

    for suffix in ["", "/draft", "/pdf", f"/photos/{photo_id}"]:
        assert (await team.admin.get(f"/incidents/{draft_id}{suffix}")).status_code == 404
    for tab in ["all", "submissions", "drafts"]:
        assert await list_incident_ids(team.admin, tab=tab) == []


async def test_another_member_cannot_overwrite_a_draft(team, draft_id):
    body = build_save(team, base_revision=1, revision=2)

    response = await team.admin.put(f"/incidents/{draft_id}/draft", json=body)

    assert get_refusal(response) == (409, "id_conflict")


async def test_another_member_cannot_delete_a_draft(team, draft_id):
    await delete_draft(team.admin, draft_id)

    assert await list_draft_texts(team.member) == ["First"]


async def test_delete_is_idempotent(team, draft_id):
    statuses = [(await delete_draft(team.member, draft_id)).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert await list_draft_texts(team.member) == []


async def test_delete_refuses_to_lose_another_phones_edit(team, draft_id, second_phone):
    await save_draft(team, second_phone, draft_id, base_revision=1, revision=2)

    assert get_refusal(await delete_draft(team.member, draft_id)) == (409, "draft_changed")


async def test_submitted_report_cannot_be_deleted(team):
    report = await submit_report(team, team.member)

    assert get_refusal(await delete_draft(team.member, report["id"])) == (409, "already_submitted")


async def test_photo_listed_before_its_upload_gets_a_url_after_it(team):
    photo_id = generate_id()
    draft_id = (await save_draft(team, team.member, photoIds=[photo_id]))["id"]
    assert (await read_draft(team.member, draft_id))["photos"] == [{"id": photo_id, "url": None}]

    await send_upload(team.member, "incident", build_jpeg(), photo_id)

    [photo] = (await read_draft(team.member, draft_id))["photos"]
    assert (await team.member.get(photo["url"])).headers["content-type"] == "image/jpeg"


async def test_photo_is_released_only_when_no_draft_lists_it(team):
    photo_id = await upload_file(team.member, "incident")
    drafts = [await save_draft(team, team.member, photoIds=[photo_id]) for _ in range(2)]

    is_released = []
    for draft in drafts:
        await delete_draft(team.member, draft["id"])
        [media] = await load_rows(team.runtime, Media)
        is_released.append(media.unattached_since is not None)

    assert is_released == [False, True]


async def test_submitted_copy_leaves_the_photos_of_the_original_attached(team, second_phone):
    original_id, shared_id, added_id = [
        await upload_file(team.member, "incident") for _ in range(3)
    ]
    draft = await save_draft(team, team.member, photoIds=[original_id, shared_id])

    report = await submit_report(team, second_phone, draft["id"], photoIds=[shared_id, added_id])

    assert report["id"] != draft["id"]
    assert [photo["id"] for photo in report["photos"]] == [shared_id, added_id]
    assert [media.unattached_since for media in await load_rows(team.runtime, Media)] == [None] * 3


async def test_submit_releases_a_photo_that_it_no_longer_lists(team):
    draft = await save_draft(
        team, team.member, photoIds=[await upload_file(team.member, "incident")]
    )

    await submit_report(team, team.member, draft["id"], base_revision=1, revision=2)

    [media] = await load_rows(team.runtime, Media)
    assert media.unattached_since is not None


async def test_save_reaches_the_authors_other_phone(team, second_phone, sockets):
    socket = await sockets.connect(second_phone.token)

    await save_draft(team, team.member)

    assert await socket.wait_for_event("data:changed") == {"topics": ["incidents"]}


@pytest.mark.parametrize(
    "fields",
    [
        {"narrative": "x" * 5001},
        {"narrative": "a\x00b"},
        {"severity": 5},
        {"photoIds": [generate_id() for _ in range(11)]},
        {"occurredAt": "0001-01-01T00:00:00"},
        {"base_revision": 2, "revision": 2},
        {"revision": 2**40},
    ],
)
async def test_invalid_save_is_refused(team, fields):
    path = f"/incidents/{generate_id()}/draft"

    response = await team.member.put(path, json=build_save(team, **fields))

    assert get_refusal(response) == (422, "invalid_input")
