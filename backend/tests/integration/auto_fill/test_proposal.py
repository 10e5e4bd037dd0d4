import subprocess
import sys
from datetime import date

from tests.client import get_refusal, record_queries
from tests.factories.accolades import create_accolade, grant_accolade, require_accolade
from tests.factories.auto_fill import JUNE, propose_june
from tests.factories.availability import create_serving_preference, create_unavailability
from tests.factories.fixed_time import fixed_start_time, get_wall_time  # noqa: F401
from tests.factories.schedule import create_shift
from tests.factories.team import load_rows, save_rows
from watchpost.models.alerts import AlertRecord
from watchpost.models.schedule import Shift, ShiftAssignment
from watchpost.schemas.auto_fill import MAX_SLOT_COUNT

SUNDAY = get_wall_time(6, 13)


async def list_unfilled_reasons(team):
    return [shift["unfilledReason"] for shift in (await propose_june(team))["shifts"]]


async def test_proposal_stores_nothing_and_alerts_nobody(team):
    await create_shift(team, starts_at=SUNDAY)

    proposal = await propose_june(team)

    assert proposal["proposedCount"] == 2
    assert await load_rows(team.runtime, ShiftAssignment) == []
    assert await load_rows(team.runtime, AlertRecord) == []


async def test_load_is_even_when_existing_shifts_are_counted(team):
    for day in (2, 3):
        await create_shift(
            team, starts_at=get_wall_time(6, day), slot_count=1, accepted=[team.member]
        )
    for day in (6, 13, 20, 27):
        await create_shift(team, starts_at=get_wall_time(6, day), slot_count=1)

    loads = (await propose_june(team))["loads"]

    assert [(load["proposedCount"], load["totalCount"]) for load in loads] == [
        (2, 2),
        (0, 2),
        (2, 2),
    ]


async def test_only_future_open_shifts_of_the_campus_and_range_are_proposed(team):
    last_shift = await create_shift(team, starts_at=get_wall_time(6, 30, 21))
    await create_shift(team, starts_at=get_wall_time(6, 1, 9))
    await create_shift(team, starts_at=get_wall_time(7, 1, 0))
    await create_shift(team, starts_at=SUNDAY, slot_count=1, assigned=[team.member])
    await create_shift(team, starts_at=SUNDAY, campus=await team.add_campus())

    proposal = await propose_june(team, campusId=team.campus_id)

    assert [shift["id"] for shift in proposal["shifts"]] == [str(last_shift.id)]


async def test_invited_member_is_proposed(team):
    campus = await team.add_campus()
    invitee = await team.invite_person(campusIds=[str(campus.id)])
    await create_shift(team, starts_at=SUNDAY, campus=campus)

    [shift] = (await propose_june(team))["shifts"]

    assert [person["id"] for person in shift["people"]] == [invitee["id"]]


async def test_reason_when_all_campus_members_are_on_the_shift(team):
    await create_shift(team, starts_at=SUNDAY, slot_count=4)

    assert await list_unfilled_reasons(team) == ["no_campus_members"]


async def test_reason_when_the_only_accolade_expires_before_the_event(team):
    accolade = await create_accolade(team)
    await grant_accolade(team, team.member, accolade, date(2027, 6, 12))
    await require_accolade(team, await create_shift(team, starts_at=SUNDAY), accolade)

    assert await list_unfilled_reasons(team) == ["nobody_qualified"]


async def test_reason_when_everyone_is_unavailable(team):
    await create_shift(team, starts_at=SUNDAY)
    await create_unavailability(team, team.member, SUNDAY.date())
    await create_unavailability(team, team.leader, SUNDAY.date())
    await create_serving_preference(team, team.admin, weeks=[1])

    assert await list_unfilled_reasons(team) == ["nobody_available"]


async def test_reason_when_everyone_serves_on_that_day(team):
    everyone = [team.admin, team.leader, team.member]
    await create_shift(team, starts_at=get_wall_time(6, 13, 20), slot_count=3, accepted=everyone)
    await create_shift(team, starts_at=SUNDAY)

    assert await list_unfilled_reasons(team) == ["already_serving"]


async def test_reason_when_everyone_is_at_their_monthly_maximum(team):
    everyone = [team.admin, team.leader, team.member]
    for person in everyone:
        await create_serving_preference(team, person, monthly_maximum=1)
    await create_shift(team, starts_at=get_wall_time(6, 6), slot_count=3, accepted=everyone)
    await create_shift(team, starts_at=SUNDAY)

    assert await list_unfilled_reasons(team) == ["monthly_maximum"]


async def test_range_over_a_year_is_refused(team):
    response = await team.leader.post("/auto-fill/propose", json={**JUNE, "endsOn": "2028-06-30"})

    assert get_refusal(response) == (422, "invalid_input")


async def test_too_many_open_slots_are_refused(team):
    shift = await create_shift(team, starts_at=SUNDAY)
    await save_rows(
        team.runtime,
        *(
            Shift(
                church_id=team.church.id, event_id=shift.event_id, role_name="Door", slot_count=20
            )
            for _ in range(MAX_SLOT_COUNT // 20)
        ),
    )

    response = await team.leader.post("/auto-fill/propose", json=JUNE)

    assert get_refusal(response) == (422, "auto_fill_limit")


async def test_query_count_is_independent_of_shift_and_member_count(team):
    await create_shift(team, starts_at=SUNDAY)
    with record_queries(team.runtime) as initial_queries:
        await propose_june(team)
    for day in (6, 20, 27):
        await create_shift(
            team, starts_at=get_wall_time(6, day), accepted=[await team.add_person()]
        )

    with record_queries(team.runtime) as queries:
        await propose_june(team)

    assert len(queries) == len(initial_queries)


def test_importing_the_api_does_not_import_the_solver():
    script = "import sys, watchpost.api; print('ortools' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "False"


async def test_large_problem_is_solved_in_a_subprocess(team, monkeypatch):
    monkeypatch.setattr("watchpost.services.auto_fill.proposal.MAX_IN_PROCESS_PAIR_COUNT", 0)
    # Makes the import fail in this process only.
    monkeypatch.setitem(sys.modules, "ortools.graph.python", None)
    await create_shift(team, starts_at=SUNDAY)

    assert (await propose_june(team))["proposedCount"] == 2
