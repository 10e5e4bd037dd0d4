from tests.client import get_refusal
from tests.factories.team import generate_id, load_rows
from watchpost.models.audit import AuditAction, AuditLog
from watchpost.models.members import Role


async def test_created_campus_is_listed_for_members(team):
    await team.admin.post_json("/campuses", {"id": generate_id(), "name": "East"})

    campuses = await team.member.get_json("/campuses")

    assert [campus["name"] for campus in campuses] == ["East", "Main Campus"]


async def test_retried_create_returns_the_first_campus(team):
    body = {"id": generate_id(), "name": "East"}
    first_campus = await team.admin.post_json("/campuses", body)

    assert await team.admin.post_json("/campuses", body) == first_campus


async def test_edited_retry_is_refused_if_the_first_attempt_was_stored(team):
    body = {"id": generate_id(), "name": "East"}
    await team.admin.post_json("/campuses", body)

    response = await team.admin.post(
        "/campuses", json=body | {"name": "West"}, headers={"If-None-Match": "*"}
    )

    assert get_refusal(response) == (412, "already_created")


async def test_create_returns_409_for_another_creators_id(team):
    second_admin = await team.add_person(role=Role.ADMIN)
    body = {"id": generate_id(), "name": "East"}
    await team.admin.post_json("/campuses", body)

    assert get_refusal(await second_admin.post("/campuses", json=body)) == (409, "id_conflict")


async def test_create_refuses_a_name_that_differs_only_in_case(team):
    response = await team.admin.post("/campuses", json={"id": generate_id(), "name": "main campus"})

    assert get_refusal(response) == (409, "campus_name_taken")


async def test_last_campus_cannot_be_archived(team):
    response = await team.admin.patch(f"/campuses/{team.campus_id}", json={"isArchived": True})

    assert get_refusal(response) == (409, "last_campus")


async def test_archiving_a_campus_is_audited(team):
    campus = await team.add_campus()

    await team.admin.patch_json(f"/campuses/{campus.id}", {"isArchived": True})

    [entry] = await load_rows(team.runtime, AuditLog)
    assert (entry.action, entry.target_id) == (AuditAction.CAMPUS_ARCHIVED, campus.id)


async def test_campus_change_reaches_open_apps(team, sockets):
    socket = await sockets.connect(team.member.token)

    await team.admin.patch_json(f"/campuses/{team.campus_id}", {"address": "120 Example Road"})

    assert "campuses" in (await socket.wait_for_event("data:changed"))["topics"]
