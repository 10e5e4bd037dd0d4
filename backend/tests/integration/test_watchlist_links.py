import pytest
from sqlmodel import delete

from tests.client import get_refusal
from tests.factories.incidents import (
    create_second_phone,
    enable_sharing,
    save_draft,
    submit_report,
)
from tests.factories.team import load_rows
from tests.factories.watchlist import ALIAS, create_subject, demote_leader, link_subject
from watchpost.models.alerts import AlertRecord
from watchpost.models.watchlist import IncidentSubjectLink


@pytest.fixture
async def subject_id(team):
    return (await create_subject(team.leader))["id"]


async def list_linked_ids(client, subject_id):
    subject = await client.get_json(f"/watchlist/subjects/{subject_id}")
    return [incident["id"] for incident in subject["incidents"]]


async def read_member_responses(member, incident_id):
    paths = [
        "/incidents",
        "/incidents?search=hoodie",
        "/incidents?tab=drafts",
        f"/incidents/{incident_id}",
        f"/incidents/{incident_id}/draft",
        f"/watchlist/links/{incident_id}",
    ]
    return [(await member.get(path)).text for path in paths]


async def test_report_tells_a_leader_only_that_a_link_exists(team, subject_id):
    report = await submit_report(team, team.member)
    await link_subject(team.leader, report["id"], subject_id)

    response = await team.leader.get(f"/incidents/{report['id']}")

    assert response.json()["isLinkedToWatchlist"] is True
    assert ALIAS not in response.text
    assert subject_id not in response.text


async def test_reading_a_link_reveals_the_alias_and_is_audited(team, subject_id):
    report = await submit_report(team, team.member)
    await link_subject(team.leader, report["id"], subject_id)

    link = await team.admin.get_json(f"/watchlist/links/{report['id']}")

    [entry] = (await team.admin.get_json("/audit-log", actorId=team.admin.id))["items"]
    assert link["subject"]["alias"] == ALIAS
    assert (entry["action"], entry["targetId"]) == ("subject_viewed", subject_id)


async def test_link_changes_no_response_to_a_member(team, subject_id):
    await enable_sharing(team)
    report = await submit_report(team, team.member)
    responses_before = await read_member_responses(team.member, report["id"])

    await link_subject(team.leader, report["id"], subject_id)

    assert await read_member_responses(team.member, report["id"]) == responses_before


@pytest.mark.parametrize("create", [save_draft, submit_report])
async def test_demoted_author_sees_no_sign_of_their_link(team, subject_id, create):
    incident_id = (await create(team, team.leader))["id"]
    await link_subject(team.leader, incident_id, subject_id)
    await demote_leader(team, team.leader)
    linked_responses = await read_member_responses(team.leader, incident_id)

    async with team.runtime.begin_transaction() as session:
        await session.exec(delete(IncidentSubjectLink))

    assert await read_member_responses(team.leader, incident_id) == linked_responses


async def test_link_sends_no_alert(team, subject_id):
    report = await submit_report(team, team.member)
    alert_count = len(await load_rows(team.runtime, AlertRecord))

    await link_subject(team.leader, report["id"], subject_id)

    assert len(await load_rows(team.runtime, AlertRecord)) == alert_count


async def test_watchlist_changes_reach_only_leaders_sockets(team, sockets):
    await enable_sharing(team)
    report = await submit_report(team, team.member)
    await team.runtime.wait_for_background_tasks()
    admin_socket = await sockets.connect(team.admin.token)
    member_socket = await sockets.connect(team.member.token)

    await link_subject(team.leader, report["id"], (await create_subject(team.leader))["id"])
    await team.runtime.wait_for_background_tasks()
    await team.admin.patch_json(f"/campuses/{team.campus_id}", {"address": "1 Example Road"})

    assert "watchlist" in (await admin_socket.wait_for_event("data:changed", 2))["topics"]
    assert "campuses" in (await member_socket.wait_for_event("data:changed"))["topics"]
    assert len(member_socket.events) == 1


async def test_linked_draft_shows_on_the_subject_only_once_submitted(team, subject_id):
    draft = await save_draft(team, team.leader)
    await link_subject(team.leader, draft["id"], subject_id)
    assert await list_linked_ids(team.admin, subject_id) == []

    await submit_report(team, team.leader, draft["id"])

    assert await list_linked_ids(team.admin, subject_id) == [draft["id"]]


async def test_copy_of_a_draft_keeps_its_link(team, subject_id):
    draft = await save_draft(team, team.leader)
    await link_subject(team.leader, draft["id"], subject_id)
    second_phone = await create_second_phone(team, team.leader)

    report = await submit_report(team, second_phone, draft["id"], severity=1)

    assert report["id"] != draft["id"]
    assert await list_linked_ids(team.admin, subject_id) == [report["id"]]


async def test_another_persons_draft_cannot_be_linked(team, subject_id):
    path = f"/watchlist/links/{(await save_draft(team, team.member))['id']}"

    response = await team.leader.put(path, json={"subjectId": subject_id})

    assert get_refusal(response) == (404, "not_found")


async def test_another_churchs_subject_cannot_be_linked(other_team, subject_id):
    path = f"/watchlist/links/{(await submit_report(other_team, other_team.member))['id']}"

    response = await other_team.leader.put(path, json={"subjectId": subject_id})

    assert get_refusal(response) == (404, "not_found")


async def test_replacing_and_removing_a_link_are_audited(team, subject_id):
    report = await submit_report(team, team.member)
    second_id = (await create_subject(team.leader))["id"]

    for linked_id in [subject_id, subject_id, second_id]:
        await link_subject(team.admin, report["id"], linked_id)
    await team.admin.delete(f"/watchlist/links/{report['id']}")

    entries = (await team.admin.get_json("/audit-log", actorId=team.admin.id))["items"]
    assert [(entry["action"], entry["targetId"]) for entry in reversed(entries)] == [
        ("subject_linked", subject_id),
        ("subject_unlinked", subject_id),
        ("subject_linked", second_id),
        ("subject_unlinked", second_id),
    ]
    assert await team.admin.get_json(f"/watchlist/links/{report['id']}") == {"subject": None}
