import asyncio
from uuid import UUID

import pytest

from tests.client import get_refusal, parse_success
from tests.factories.alerts import add_phone, list_inbox
from tests.factories.incidents import save_draft, submit_report
from tests.factories.media import upload_file
from tests.factories.schedule import create_shift
from tests.factories.team import create_newcomer, load_rows
from watchpost.jobs.runner import run_job
from watchpost.models.audit import AuditAction, AuditLog
from watchpost.models.incidents import Incident
from watchpost.models.members import Membership, Role
from watchpost.models.users import User
from watchpost.services.media import delete_unattached_media


async def leave_church(person):
    return await person.post("/me/leave-church")


async def delete_account(person):
    return await person.delete("/me")


each_departure = pytest.mark.parametrize("depart", [leave_church, delete_account])


async def join_team(team, person):
    invitee = await team.invite_person(email=person.user.email)
    await person.post_json("/invites/accept", {"code": invitee["invite"]["code"]})


async def remove_other_members(team):
    await team.deactivate_person(team.leader)
    await team.deactivate_person(team.member)


async def list_remaining_files(team, media_ids):
    await run_job(team.runtime, delete_unattached_media)
    storage = team.runtime.gateways.storage
    return [media_id for media_id in media_ids if storage.get_path(UUID(media_id)).exists()]


async def test_impact_counts_drafts(team):
    await save_draft(team, team.member)
    await submit_report(team, team.member)

    impact = await team.member.get_json("/me/departure-impact")

    assert (impact["draftCount"], impact["requiresHandover"]) == (1, False)


async def test_account_that_left_does_not_read_as_deactivated(team):
    parse_success(await leave_church(team.member))

    account = await team.member.get_json("/me")

    assert (account["membership"], account["isDeactivated"]) == (None, False)


async def test_leaving_supersedes_an_earlier_deactivation_by_another_church(team, other_team):
    await other_team.deactivate_person(other_team.member)
    await join_team(team, other_team.member)
    parse_success(await leave_church(other_team.member))

    assert (await other_team.member.get_json("/me"))["isDeactivated"] is False


async def test_admin_cannot_bring_back_someone_who_left(team):
    parse_success(await leave_church(team.member))

    response = await team.admin.post(f"/members/{team.member.id}/reactivate")

    assert get_refusal(response) == (409, "member_status")


async def test_someone_who_left_can_accept_a_new_invite(team):
    parse_success(await leave_church(team.member))

    await join_team(team, team.member)

    assert (await team.member.get_json("/me"))["membership"] is not None


@each_departure
async def test_leaders_are_told_of_reopened_slots(team, depart):
    await create_shift(team, accepted=[team.member])

    parse_success(await depart(team.member))

    assert [alert["title"] for alert in await list_inbox(team.admin)] == ["1 slot reopened"]


@each_departure
async def test_drafts_and_private_photos_are_deleted(team, depart):
    profile_id = await upload_file(team.member, "profile")
    draft_photo_id = await upload_file(team.member, "incident")
    filed_photo_id = await upload_file(team.member, "incident")
    await team.member.put_json("/me/photo", {"mediaId": profile_id})
    await save_draft(team, team.member, photoIds=[draft_photo_id])
    report = await submit_report(team, team.member, photoIds=[filed_photo_id])

    parse_success(await depart(team.member))

    assert [str(row.id) for row in await load_rows(team.runtime, Incident)] == [report["id"]]
    media_ids = [profile_id, draft_photo_id, filed_photo_id]
    assert await list_remaining_files(team, media_ids) == [filed_photo_id]


@each_departure
async def test_filed_report_keeps_the_name(team, depart):
    report = await submit_report(team, team.member)

    parse_success(await depart(team.member))

    report = await team.leader.get_json(f"/incidents/{report['id']}")
    assert report["snapshot"]["submitterName"] == "Maria Bell"


@pytest.mark.parametrize(
    ("depart", "action"),
    [(leave_church, AuditAction.MEMBER_LEFT), (delete_account, AuditAction.ACCOUNT_DELETED)],
)
async def test_audit_log_keeps_the_name(team, depart, action):
    parse_success(await depart(team.member))

    (entry,) = await load_rows(team.runtime, AuditLog)
    assert (entry.action, entry.actor_name) == (action, "Maria Bell")


@each_departure
async def test_last_admin_must_hand_over(team, depart):
    assert get_refusal(await depart(team.admin)) == (409, "last_admin")


@each_departure
async def test_one_of_two_admins_who_depart_at_once_stays(team, depart):
    other_admin = await team.add_person(role=Role.ADMIN)

    responses = await asyncio.gather(depart(team.admin), depart(other_admin))

    assert sorted(response.status_code for response in responses) == [204, 409]


@each_departure
async def test_only_member_departs_and_open_invites_end(team, depart):
    await remove_other_members(team)
    invitee = await team.invite_person()
    newcomer = await create_newcomer(team.app, invitee["email"])

    parse_success(await depart(team.admin))

    response = await newcomer.post("/invites/accept", json={"code": invitee["invite"]["code"]})
    assert get_refusal(response) == (400, "invite_invalid")


async def test_impact_tells_the_only_member_that_no_handover_is_needed(team):
    await remove_other_members(team)

    impact = await team.admin.get_json("/me/departure-impact")

    assert (impact["isOnlyMember"], impact["requiresHandover"]) == (True, False)


async def test_deletion_removes_the_user_and_signs_out_every_phone(team):
    other_phone = await add_phone(team, team.member)

    parse_success(await delete_account(team.member))

    assert get_refusal(await other_phone.get("/me")) == (401, "unauthenticated")
    assert await load_rows(team.runtime, User, User.email == team.member.user.email) == []


async def test_deletion_tells_open_apps(team, sockets):
    socket = await sockets.connect(team.member.token)

    parse_success(await delete_account(team.member))

    assert await socket.wait_for_event("session:changed") == {}


async def test_deletion_erases_data_in_every_church(team, other_team):
    await team.member.patch_json("/me", {"displayName": "Mae Bell", "phone": "555-0100"})
    await save_draft(team, team.member)
    await team.deactivate_person(team.member)
    await join_team(other_team, team.member)

    parse_success(await delete_account(team.member))

    memberships = await load_rows(team.runtime, Membership, Membership.name == "Mae Bell")
    assert [(row.email, row.phone, row.user_id) for row in memberships] == [(None, "", None)] * 2
    assert await load_rows(team.runtime, Incident) == []


async def test_user_without_a_church_can_delete_their_account(app):
    newcomer = await create_newcomer(app)

    parse_success(await delete_account(newcomer))

    assert get_refusal(await newcomer.get("/me")) == (401, "unauthenticated")
