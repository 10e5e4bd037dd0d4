import codecs
import csv
import io
from datetime import date, datetime

import pytest

from tests.client import record_queries
from tests.factories.accolades import create_accolade, grant_accolade
from tests.factories.chat import open_direct_channel, store_message
from tests.factories.incidents import add_follow_up, save_draft, submit_report
from tests.factories.rosters import preview_roster
from tests.factories.schedule import create_shift
from tests.factories.tasks import build_checklist, create_task, mark_item_done
from tests.factories.team import load_rows
from tests.factories.watchlist import create_subject, link_subject
from watchpost.models.audit import AuditAction, AuditLog
from watchpost.schemas.exports import ExportKind


async def download_export(team, kind):
    return (await team.admin.get(f"/exports/{kind}")).raise_for_status()


async def export_rows(team, kind):
    text = (await download_export(team, kind)).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def select_cells(row, *headers):
    return [row[header] for header in headers]


async def add_records(team):
    person = await team.add_person()
    await create_shift(team, accepted=[person])
    await create_task(team.leader, assigneeId=person.id)
    await add_follow_up(team.leader, (await submit_report(team, person))["id"])


async def test_file_is_a_download_that_excel_reads_as_utf_8(team):
    response = await download_export(team, "members")

    file_name = f"watchpost-members-{team.church.get_today()}.csv"
    assert response.headers["Content-Disposition"] == f'attachment; filename="{file_name}"'
    assert response.content.startswith(codecs.BOM_UTF8 + b'"Name","E-mail"')


@pytest.mark.parametrize(
    "text", ["=1+1", "+1 555 0100", "-2+3", "@SUM(A1)", "＝1+1", "0123456789", "447700900123"]
)
async def test_cell_that_a_spreadsheet_would_convert_is_escaped(team, text):
    await create_task(team.leader, title=text)

    (row,) = await export_rows(team, "tasks")

    assert row["Title"] == f"'{text}"


async def test_header_from_an_accolade_name_is_escaped(team):
    await create_accolade(team, "=CPR")

    assert "'=CPR granted" in (await export_rows(team, "members"))[0]


async def test_members_export_imports_into_another_church(team, other_team):
    await team.leader.patch_json("/me", {"displayName": "Omar Réyes", "phone": "+1 555 0100"})
    await grant_accolade(team, team.leader, await create_accolade(team), date(2030, 5, 6))
    await create_accolade(other_team)
    export = await download_export(team, "members")

    preview = await preview_roster(other_team.admin, export.content)

    row = preview["rows"][2]
    (grant,) = row["accolades"]
    assert preview["newCount"] == 3
    assert select_cells(row, "name", "phone", "role") == ["Omar Réyes", "+1 555 0100", "leader"]
    assert (grant["grantedOn"], grant["expiresOn"]) == ("2020-01-01", "2030-05-06")


async def test_schedule_has_a_row_for_each_assignment_and_empty_shift(team):
    zone = team.church.zone
    await create_shift(
        team,
        starts_at=datetime(2027, 3, 7, 9, tzinfo=zone),
        accepted=[team.member],
        assigned=[team.leader],
    )
    await create_shift(team, starts_at=datetime(2027, 3, 14, 9, tzinfo=zone))

    rows = await export_rows(team, "schedule")

    assert [select_cells(row, "Starts", "Role", "Person", "Answer") for row in rows] == [
        ["2027-03-07 09:00", "North doors", "Maria Bell", "Accepted"],
        ["2027-03-07 09:00", "North doors", "Omar Reyes", "Assigned"],
        ["2027-03-14 09:00", "North doors", "", ""],
    ]


async def test_task_keeps_its_text_and_checklist(team):
    details = 'Ask "Pat", then\n=wait'
    task = await create_task(
        team.leader,
        details=details,
        assigneeId=team.member.id,
        checklist=build_checklist("Pads", "Battery"),
    )
    await mark_item_done(team.leader, task, 0)

    (row,) = await export_rows(team, "tasks")

    cells = select_cells(row, "Status", "Assignee", "Details", "Checklist")
    assert cells == ["To-Do", "Maria Bell", details, "[x] Pads\n[ ] Battery"]


async def test_report_is_exported_as_filed_with_its_follow_ups(team):
    report = await submit_report(team, team.member)
    await add_follow_up(team.leader, report["id"], "Called the family.")
    await team.member.patch_json("/me", {"displayName": "Maria Stone"})
    await team.admin.patch_json(f"/campuses/{team.campus_id}", {"name": "Downtown"})

    (row,) = await export_rows(team, "reports")

    cells = select_cells(row, "Submitted by", "Campus", "Occurred", "Narrative")
    assert cells == ["Maria Bell", "Main Campus", "2027-01-03 09:12", "Mr O’Dell fell by the café"]
    assert row["Follow-up 1"].endswith("Omar Reyes: Called the family.")


@pytest.mark.parametrize("kind", ExportKind)
async def test_export_holds_no_draft_direct_message_or_watchlist_data(team, kind):
    await save_draft(team, team.admin, narrative="Confidential draft")
    channel_id = await open_direct_channel(team.admin, team.member)
    await store_message(team, team.admin, channel_id, "Confidential message")
    subject = await create_subject(team.admin, alias="Confidential alias")
    await link_subject(team.admin, (await submit_report(team, team.admin))["id"], subject["id"])

    text = (await download_export(team, kind)).text

    assert "Confidential" not in text
    assert subject["id"] not in text


@pytest.mark.parametrize("kind", ExportKind)
async def test_export_holds_nothing_of_another_church(team, other_team, kind):
    expected_rows = await export_rows(team, kind)

    await add_records(other_team)

    assert await export_rows(team, kind) == expected_rows


async def test_export_is_audited(team):
    await download_export(team, "reports")

    (entry,) = await load_rows(team.runtime, AuditLog)
    assert (entry.action, entry.target_label) == (AuditAction.DATA_EXPORTED, "Reports")


@pytest.mark.parametrize("kind", ExportKind)
async def test_query_count_does_not_depend_on_the_row_count(team, kind):
    query_counts = []
    for _ in range(2):
        await add_records(team)
        await team.runtime.wait_for_background_tasks()
        with record_queries(team.runtime) as queries:
            await download_export(team, kind)
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]
