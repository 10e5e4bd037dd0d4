import asyncio
from datetime import datetime

import pytest
import time_machine
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError
from sqlmodel import delete

from tests.client import get_refusal
from tests.factories.incidents import (
    NARRATIVE,
    add_follow_up,
    build_save,
    list_incident_ids,
    save_draft,
    submit_report,
)
from tests.factories.media import build_jpeg, send_upload, upload_file
from tests.factories.schedule import create_shift
from tests.factories.team import generate_id, load_rows, save_rows
from watchpost.models.alerts import AlertRecord
from watchpost.models.audit import AuditLog
from watchpost.models.schedule import Shift


async def send_submit(team, incident_id=None, **fields):
    path = f"/incidents/{incident_id or generate_id()}/submit"
    return await team.member.post(path, json=build_save(team, **fields))


async def list_alerted_ids(team, title_prefix):
    alerts = await load_rows(team.runtime, AlertRecord, AlertRecord.title.startswith(title_prefix))
    return sorted(str(alert.membership_id) for alert in alerts)


async def test_submit_answers_with_the_id_and_the_number(team):
    incident_id = generate_id()

    response = await send_submit(team, incident_id)

    number = f"{team.church.get_today().year}-001"
    assert response.json() == {"id": incident_id, "number": number}


async def test_follow_up_shows_below_the_unchanged_report(team):
    submitted = await submit_report(team, team.member)

    await add_follow_up(team.leader, submitted["id"], "Called the family.")

    report = await team.member.get_json(f"/incidents/{submitted['id']}")
    assert report["snapshot"] == submitted["snapshot"]
    assert report["snapshot"]["narrative"] == NARRATIVE
    assert report["submitter"]["name"] == "Maria Bell"
    assert [(item["author"]["name"], item["body"]) for item in report["followUps"]] == [
        ("Omar Reyes", "Called the family.")
    ]


async def test_snapshot_keeps_names_as_they_were(team):
    shift = await create_shift(team, role_name="North doors")
    submitted = await submit_report(team, team.member, shiftId=str(shift.id))
    team.campus.name, team.member.membership.name = "Downtown", "Maria Stone"
    await save_rows(team.runtime, team.campus, team.member.membership)
    async with team.runtime.begin_transaction() as session:
        await session.exec(delete(Shift))

    report = await team.leader.get_json(f"/incidents/{submitted['id']}")

    assert report["submitter"]["name"] == "Maria Bell"
    assert report["snapshot"]["campusName"] == "Main Campus"
    assert report["snapshot"]["shift"]["roleName"] == "North doors"


async def test_untitled_report_is_named_by_category_and_location(team):
    report = await submit_report(team, team.member)

    assert report["snapshot"]["displayTitle"] == "Medical · Lobby steps"


async def test_report_at_a_campus_archived_since_is_accepted(team):
    campus = await team.add_campus()
    await team.admin.patch_json(f"/campuses/{campus.id}", {"isArchived": True})

    report = await submit_report(team, team.member, campusId=str(campus.id))

    assert report["snapshot"]["campusName"] == "North Campus"


async def test_concurrent_retries_submit_one_report_and_alert_leaders_once(team):
    incident_id = generate_id()

    reports = await asyncio.gather(
        *(submit_report(team, team.member, incident_id) for _ in range(4))
    )

    assert reports == [reports[0]] * 4
    assert await list_alerted_ids(team, "New") == sorted([team.admin.id, team.leader.id])


async def test_second_submit_with_other_content_changes_nothing(team):
    report = await submit_report(team, team.member)

    assert await submit_report(team, team.member, report["id"], revision=2, severity=1) == report


async def test_concurrent_reports_get_consecutive_numbers(team, other_team):
    await submit_report(other_team, other_team.member)
    authors = [team.member, team.leader, team.admin] * 2

    reports = await asyncio.gather(*(submit_report(team, author) for author in authors))

    year = team.church.get_today().year
    numbers = sorted(report["snapshot"]["number"] for report in reports)
    assert numbers == [f"{year}-00{sequence}" for sequence in range(1, 7)]


async def test_numbers_restart_at_the_churchs_new_year(team):
    numbers = []
    for wall_time in ["2024-12-31T22:00", "2024-12-31T23:30", "2025-01-01T00:30"]:
        with time_machine.travel(team.church.to_instant(datetime.fromisoformat(wall_time))):
            numbers.append((await submit_report(team, team.member))["snapshot"]["number"])

    assert numbers == ["2024-001", "2024-002", "2025-001"]


@pytest.mark.parametrize(
    "fields",
    [
        {"occurredAt": None},
        {"campusId": None},
        {"category": None},
        {"severity": None},
        {"narrative": "x" * 19 + "   "},
    ],
)
async def test_incomplete_report_is_refused(team, fields):
    assert get_refusal(await send_submit(team, **fields)) == (422, "incident_incomplete")


async def test_report_is_not_frozen_until_every_listed_photo_is_uploaded(team):
    photo_ids = [generate_id() for _ in range(3)]
    for photo_id in photo_ids[::2]:
        await send_upload(team.member, "incident", build_jpeg(), photo_id)
    draft_id = (await save_draft(team, team.member, photoIds=photo_ids))["id"]

    response = await send_submit(team, draft_id, photoIds=photo_ids)
    assert get_refusal(response) == (409, "photo_missing")
    assert await list_incident_ids(team.member, tab="drafts") == [draft_id]

    await send_upload(team.member, "incident", build_jpeg(), photo_ids[1])
    report = await submit_report(team, team.member, draft_id, photoIds=photo_ids)
    assert [photo["id"] for photo in report["photos"]] == photo_ids


async def test_report_is_frozen_once_the_author_removes_the_failed_photo(team):
    photo_id = await upload_file(team.member, "incident")
    draft = await save_draft(team, team.member, photoIds=[photo_id, generate_id()])

    report = await submit_report(team, team.member, draft["id"], revision=2, photoIds=[photo_id])

    assert report["snapshot"]["photoIds"] == [photo_id]


async def test_another_members_photo_cannot_be_listed(team):
    photo_id = await upload_file(team.leader, "incident")

    assert get_refusal(await send_submit(team, photoIds=[photo_id])) == (409, "photo_missing")


async def test_report_and_photo_are_hidden_from_another_member(team):
    photo_id = await upload_file(team.member, "incident")
    report = await submit_report(team, team.member, photoIds=[photo_id])
    other_member = await team.add_person()

    for path in [f"/incidents/{report['id']}", report["photos"][0]["url"], f"/media/{photo_id}"]:
        assert get_refusal(await other_member.get(path)) == (404, "not_found")


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE incident SET snapshot = '{}'",
        "UPDATE incident SET snapshot = NULL, state = 'DRAFT'",
        "UPDATE incident SET narrative = 'Changed'",
        "UPDATE incident SET number_sequence = 9",
        "DELETE FROM incident",
        "TRUNCATE incident CASCADE",
        "UPDATE incident_follow_up SET body = 'Changed'",
        "DELETE FROM incident_follow_up",
    ],
)
async def test_database_refuses_to_change_a_submitted_report(team, statement):
    await add_follow_up(team.leader, (await submit_report(team, team.member))["id"])

    with pytest.raises(IntegrityError, match="is not allowed"):
        async with team.runtime.engine.begin() as connection:
            await connection.execute(text(statement))


async def test_leader_is_not_alerted_to_their_own_report(team):
    await submit_report(team, team.leader)

    assert await list_alerted_ids(team, "New") == [team.admin.id]


async def test_retried_follow_up_is_stored_and_alerts_the_author_once(team):
    path = f"/incidents/{(await submit_report(team, team.member))['id']}/follow-ups"
    body = {"id": generate_id(), "body": "Called the family."}
    await team.leader.post_json(path, body)

    report = await team.leader.post_json(path, body)

    assert len(report["followUps"]) == 1
    assert await list_alerted_ids(team, "Follow-up") == [team.member.id]


async def test_closing_shows_who_closed_the_report(team):
    submitted = await submit_report(team, team.member)

    report = await team.leader.post_json(f"/incidents/{submitted['id']}/close")

    assert (report["state"], report["closedBy"]["name"]) == ("closed", "Omar Reyes")
    assert report["snapshot"] == submitted["snapshot"]


async def test_close_and_reopen_are_each_audited_once(team):
    submitted = await submit_report(team, team.member)

    for action in ["close", "close", "reopen", "reopen"]:
        report = await team.leader.post_json(f"/incidents/{submitted['id']}/{action}")

    assert (report["state"], report["closedAt"]) == ("submitted", None)
    actions = sorted(entry.action for entry in await load_rows(team.runtime, AuditLog))
    assert actions == ["incident_closed", "incident_reopened"]


async def test_new_report_reaches_only_the_open_apps_of_its_readers(team, sockets):
    leader_socket = await sockets.connect(team.leader.token)
    member_socket = await sockets.connect(team.member.token)

    await submit_report(team, team.admin)
    await team.runtime.wait_for_background_tasks()
    await team.admin.patch_json(f"/campuses/{team.campus_id}", {"address": "1 Example Road"})

    assert await leader_socket.wait_for_event("data:changed") == {"topics": ["incidents"]}
    assert "campuses" in (await member_socket.wait_for_event("data:changed"))["topics"]
