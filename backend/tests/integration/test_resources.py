from collections import Counter

import pytest

from tests.client import get_refusal, record_queries
from tests.factories.resources import (
    FILE_BYTES,
    build_resource,
    build_revision,
    build_sop,
    create_resource,
    list_resources,
    revise_resource,
    upload_content,
)
from tests.factories.team import save_rows
from watchpost.models.resources import Resource, ResourceKind
from watchpost.services.resources.editing import MAX_RESOURCE_COUNT


async def list_titles(client):
    return [resource["title"] for resource in await list_resources(client)]


async def get_folder_counts(client):
    return sorted(Counter(resource["folder"] for resource in await list_resources(client)).items())


async def test_library_of_a_new_church_is_empty(team, other_team):
    await create_resource(other_team.leader, isPinned=True)

    library = await team.member.get_json("/resources/offline")

    assert library == {"resources": [], "files": []}


async def test_member_reads_the_markdown_of_an_sop(team):
    await create_resource(team.leader, content=build_sop("## Steps\n\n1. **Call**"))

    [read] = await list_resources(team.member)

    assert (read["body"], read["canEdit"]) == ("## Steps\n\n1. **Call**", False)


@pytest.mark.parametrize("kind", ["pdf", "video"])
async def test_member_downloads_the_file_of_a_resource(team, kind):
    resource = await create_resource(team.leader, content=await upload_content(team.leader, kind))

    assert (await team.member.get(resource["file"]["url"])).content == FILE_BYTES[kind]


async def test_retried_create_of_a_pdf_returns_the_first_resource(team):
    body = build_resource(content=await upload_content(team.leader, "pdf"))
    first_resource = await team.leader.post_json("/resources", body)

    assert await team.leader.post_json("/resources", body) == first_resource


@pytest.mark.parametrize("url", ["http://example.org/cpr", "https://example.org/cpr?a=1#b"])
async def test_link_accepts_http_and_https(team, url):
    assert (await create_resource(team.leader, content={"kind": "link", "url": url}))["url"] == url


@pytest.mark.parametrize(
    "content",
    [
        {"kind": "link", "url": "javascript:alert(1)"},
        {"kind": "link", "url": "file:///notes.txt"},
        {"kind": "link", "url": "ftp://example.org"},
        {"kind": "link", "url": "example.org"},
        {"kind": "link", "url": "https://example.org/" + "a" * 3000},
        {"kind": "link", "body": "Text"},
        {"kind": "pdf"},
        {"kind": "audio"},
        build_sop(" "),
        build_sop("a\x00b"),
        build_sop("a" * 20_001),
    ],
)
async def test_create_refuses_invalid_content(team, content):
    response = await team.leader.post("/resources", json=build_resource(content=content))

    assert get_refusal(response) == (422, "invalid_input")


async def test_create_is_refused_at_the_resource_limit(team):
    resources = [
        Resource(
            church_id=team.church.id,
            updated_by_id=team.leader.membership.id,
            folder="Procedures",
            title="SOP",
            kind=ResourceKind.SOP,
            body="Text",
        )
        for _ in range(MAX_RESOURCE_COUNT)
    ]
    await save_rows(team.runtime, *resources)

    response = await team.leader.post("/resources", json=build_resource())

    assert get_refusal(response) == (409, "resource_limit")


async def test_folder_names_that_differ_in_case_are_one_folder(team):
    for folder in ["Training", "training", "forms"]:
        await create_resource(team.leader, folder=folder)

    assert await get_folder_counts(team.member) == [("Training", 2), ("forms", 1)]


async def test_library_is_in_case_insensitive_title_order(team):
    for title in ["Weather", "evacuation", "AED"]:
        await create_resource(team.leader, title=title)

    assert await list_titles(team.member) == ["AED", "evacuation", "Weather"]


async def test_moving_a_resource_changes_its_folder_and_keeps_its_version(team):
    resource = await create_resource(team.leader)

    moved = await team.leader.patch_json(f"/resources/{resource['id']}", {"folder": "Archive"})

    assert moved["version"] == 1
    assert await get_folder_counts(team.member) == [("Archive", 1)]


@pytest.mark.parametrize(
    ("new_name", "expected"),
    [
        ("Paperwork", [("Paperwork", 1), ("Training", 1)]),
        ("FORMS", [("FORMS", 1), ("Training", 1)]),
        ("training", [("Training", 2)]),
    ],
)
async def test_renaming_a_folder_moves_its_resources(team, new_name, expected):
    for folder in ["Forms", "Training"]:
        await create_resource(team.leader, folder=folder)

    await team.leader.post_json("/resources/folders/rename", {"name": "Forms", "newName": new_name})

    assert await get_folder_counts(team.member) == expected


async def test_edit_of_a_stale_version_is_refused(team):
    resource = await create_resource(team.leader)
    path = f"/resources/{resource['id']}"
    await revise_resource(team.admin, resource, build_sop("First edit"))

    response = await team.leader.patch(path, json=build_revision(resource, build_sop("Second")))

    assert get_refusal(response) == (409, "resource_edit_conflict")
    assert [item["body"] for item in await list_resources(team.member)] == ["First edit"]


@pytest.mark.parametrize("requires_retraining", [False, True])
async def test_retried_edit_creates_one_version(team, requires_retraining):
    resource = await create_resource(team.leader)
    body = build_revision(resource, build_sop("Edit"), requires_retraining=requires_retraining)
    await team.leader.patch_json(f"/resources/{resource['id']}", body)

    assert (await team.leader.patch_json(f"/resources/{resource['id']}", body))["version"] == 2


async def test_another_leader_edits_a_pdf_without_uploading_it_again(team):
    content = await upload_content(team.leader, "pdf")
    resource = await create_resource(team.leader, content=content)

    revised = await revise_resource(team.admin, resource, content, requires_retraining=True)

    assert (await team.member.get(revised["file"]["url"])).status_code == 200


async def test_replaced_file_is_no_longer_served(team):
    resource = await create_resource(team.leader, content=await upload_content(team.leader, "pdf"))

    revised = await revise_resource(team.leader, resource, await upload_content(team.leader, "pdf"))

    assert (await team.member.get(resource["file"]["url"])).status_code == 404
    assert (await team.member.get(revised["file"]["url"])).status_code == 200


async def test_deleting_a_resource_stops_serving_its_file(team):
    resource = await create_resource(team.leader, content=await upload_content(team.leader, "pdf"))

    await team.leader.delete(f"/resources/{resource['id']}")

    assert await list_titles(team.member) == []
    assert (await team.member.get(resource["file"]["url"])).status_code == 404


async def test_pinning_a_resource_shows_to_members(team):
    resource = await create_resource(team.leader)

    await team.leader.patch_json(f"/resources/{resource['id']}", {"isPinned": True})

    assert [item["isPinned"] for item in await list_resources(team.member)] == [True]


async def test_offline_response_holds_the_body_of_every_sop(team):
    await create_resource(team.leader, title="A", content=build_sop("Pinned"), isPinned=True)
    await create_resource(team.leader, title="B", content=build_sop("Not pinned"))

    offline = await team.member.get_json("/resources/offline")

    assert [item["body"] for item in offline["resources"]] == ["Pinned", "Not pinned"]


async def test_offline_files_are_the_pinned_pdfs(team):
    for kind, is_pinned in [("pdf", False), ("video", True), ("pdf", True)]:
        content = await upload_content(team.leader, kind)
        resource = await create_resource(team.leader, content=content, isPinned=is_pinned)

    offline = await team.member.get_json("/resources/offline")

    assert offline["files"] == [resource["file"]]


async def test_query_count_is_independent_of_the_resource_count(team):
    query_counts = []
    for leader in [team.leader, team.admin]:
        content = await upload_content(leader, "pdf")
        await create_resource(leader, folder=leader.id, content=content, isPinned=True)
        with record_queries(team.runtime) as queries:
            await list_resources(team.member)
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]


async def test_new_resource_reaches_open_apps(team, sockets):
    socket = await sockets.connect(team.member.token)

    await create_resource(team.leader)

    assert await socket.wait_for_event("data:changed") == {"topics": ["resources"]}
