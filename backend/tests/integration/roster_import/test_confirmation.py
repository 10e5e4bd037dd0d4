import asyncio
import re
from datetime import date

from tests.client import get_refusal, record_queries
from tests.factories.accolades import create_accolade
from tests.factories.rosters import build_roster_text, confirm_roster, preview_roster, send_roster
from tests.factories.team import create_newcomer, load_rows
from watchpost.jobs.runner import run_job
from watchpost.models.accolades import MemberAccolade
from watchpost.models.audit import AuditAction, AuditLog
from watchpost.services.invite_mail import send_pending_invites


async def list_invited(team):
    return (await team.admin.get_json("/members", status="invited", limit=200))["items"]


async def test_preview_saves_and_sends_nothing(team, mailer):
    await preview_roster(team.admin, build_roster_text(3))
    await run_job(team.runtime, send_pending_invites)

    assert (await list_invited(team), mailer.sent) == ([], [])


async def test_each_of_sixty_people_is_mailed_an_invite(team, mailer):
    await confirm_roster(team.admin, build_roster_text(60))
    await run_job(team.runtime, send_pending_invites)

    recipients = sorted(mail.recipient for mail in mailer.sent)
    assert recipients == sorted(f"person{index}@example.org" for index in range(60))


async def test_imported_person_joins_with_the_values_of_their_row(team, mailer):
    await team.add_campus()
    roster = "Name,Email,Phone,Role,Campus\nPat Lee,pat@example.org,555-0100,Team leader,Main"
    await confirm_roster(team.admin, roster)
    await run_job(team.runtime, send_pending_invites)
    code = re.search(r"code: (\w+)", mailer.sent[0].body)[1]
    newcomer = await create_newcomer(team.app, "pat@example.org")

    membership = (await newcomer.post_json("/invites/accept", {"code": code}))["membership"]

    assert (membership["role"], membership["phone"]) == ("leader", "555-0100")
    assert membership["campusIds"] == [team.campus_id]


async def test_accolades_are_granted(team):
    await create_accolade(team, "CPR", expires_months=24)

    await confirm_roster(team.admin, "Name,Email,CPR issued\nPat,pat@example.org,2024-02-29")

    (grant,) = await load_rows(team.runtime, MemberAccolade)
    assert (grant.granted_on, grant.expires_on) == (date(2024, 2, 29), date(2026, 2, 28))


async def test_existing_member_is_recognized_and_left_unchanged(team):
    await team.invite_person(email="jose@example.org", name="José M.")
    roster = "Name,Email\nJosé Müller, Jose@Example.org "

    (row,) = (await preview_roster(team.admin, roster))["rows"]
    await confirm_roster(team.admin, roster)

    assert (row["status"], row["name"]) == ("existing", "José Müller")
    assert [member["name"] for member in await list_invited(team)] == ["José M."]


async def test_simultaneous_imports_add_nobody_twice(team):
    roster = build_roster_text(5)

    results = await asyncio.gather(*(confirm_roster(team.admin, roster) for _ in range(3)))

    assert sorted(result["invitedCount"] for result in results) == [0, 0, 5]
    assert len(await list_invited(team)) == 5


async def test_wrong_rows_are_left_out(team):
    result = await confirm_roster(team.admin, build_roster_text(2) + "\nNo Address,")

    assert result == {"invitedCount": 2, "existingCount": 0, "invalidCount": 1}


async def test_open_question_refuses_the_import(team):
    await create_accolade(team, "CPR")

    response = await send_roster(
        team.admin, "confirm", "Name,Email,CPR issued\nPat,pat@example.org,03/04/2024"
    )

    assert get_refusal(response) == (409, "roster_questions_open")


async def test_import_is_audited(team):
    await confirm_roster(team.admin, build_roster_text(2))

    (entry,) = await load_rows(team.runtime, AuditLog)
    assert (entry.action, entry.target_label) == (AuditAction.ROSTER_IMPORTED, "2 invited")


async def test_query_count_does_not_depend_on_the_row_count(team, other_team):
    with record_queries(team.runtime) as few_row_queries:
        await confirm_roster(team.admin, build_roster_text(2))
    with record_queries(team.runtime) as many_row_queries:
        await confirm_roster(other_team.admin, build_roster_text(200))

    assert len(many_row_queries) == len(few_row_queries)
