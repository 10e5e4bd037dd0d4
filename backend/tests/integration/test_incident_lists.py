from datetime import timedelta

import pytest

from tests.client import get_refusal, record_queries
from tests.factories.incidents import (
    enable_sharing,
    list_incident_ids,
    save_draft,
    submit_report,
)
from tests.factories.schedule import create_shift
from watchpost.clock import get_now


async def test_member_sees_all_reports_only_with_sharing(team):
    own_report = await submit_report(team, team.member, occurredAt="2027-01-02T09:00:00")
    other_report = await submit_report(team, team.leader)
    assert await list_incident_ids(team.member) == [own_report["id"]]

    await enable_sharing(team)

    assert await list_incident_ids(team.member) == [other_report["id"], own_report["id"]]


async def test_leader_sees_every_report_of_their_church_only(team, other_team):
    report = await submit_report(team, team.member)
    await submit_report(other_team, other_team.member)

    assert await list_incident_ids(team.leader) == [report["id"]]


async def test_submissions_holds_only_the_callers_reports(team):
    report = await submit_report(team, team.leader)
    await submit_report(team, team.member)
    await save_draft(team, team.leader)

    assert await list_incident_ids(team.leader, tab="submissions") == [report["id"]]


async def test_counts_cover_own_drafts_and_readable_open_reports(team):
    await save_draft(team, team.member)
    await submit_report(team, team.member)
    await submit_report(team, team.leader)
    closed_report = await submit_report(team, team.member)
    await team.leader.post_json(f"/incidents/{closed_report['id']}/close")

    assert (await team.member.get_json("/incidents"))["counts"] == {"draftCount": 1, "openCount": 1}
    assert await team.leader.get_json("/incidents/counts") == {"draftCount": 0, "openCount": 2}


@pytest.mark.parametrize(
    ("narrative", "keywords", "is_found"),
    [
        ("Mr O’Dell fell by the café", "o'dell", True),
        ("Mr O’Dell fell by the café", "cafe", True),
        ("Mr O’Dell fell by the café", "%", False),
        ("Mr O’Dell fell by the café", "dell CAF", True),
        ("Mr O’Dell fell by the café", "odell", True),
        ("Mr O’Dell fell by the café", "the", True),
        ("Mr O’Dell fell by the café", "afe", False),
        ("Mr O’Dell fell by the café", "cafe parking", False),
        ("Mr O’Dell fell by the café", "' | !x & (:* \\", False),
        ("Søren Łukasz, Straße", "soren lukasz strasse", True),
        ("Ο Γιώργος έπεσε", "ΓΙΩΡΓΟΣ", True),
        ("Мужчина упал", "мужч", True),
        ("سَقَطَ الرجل", "سقط", True),
        ("आदमी सीढ़ियों पर गिरा", "सीढ़ि", True),
        ("一名男子在停车场摔倒", "停车场", True),
        ("一名男子在停车场摔倒", "倒", True),
        ("一名男子在停车场摔倒", "教堂", False),
        ("男性がロビーで転倒した", "ロビー", True),
        ("주차장에서 넘어졌습니다", "주차장", True),
        pytest.param("é" * 5000, "e" * 100, True, id="long-word"),
    ],
)
async def test_search_finds_a_draft_by_its_narrative(team, narrative, keywords, is_found):
    draft = await save_draft(team, team.member, narrative=narrative)

    found_ids = await list_incident_ids(team.member, tab="drafts", search=keywords)

    assert found_ids == ([draft["id"]] if is_found else [])


async def test_search_finds_a_report_by_title_location_and_number(team):
    await submit_report(team, team.member)
    report = await submit_report(team, team.member, title="Broken window", location="Nursery")

    for keywords in ["window", "nurs", report["snapshot"]["number"]]:
        assert await list_incident_ids(team.member, search=keywords) == [report["id"]]


async def test_search_follows_an_edit(team):
    draft = await save_draft(team, team.member)

    await save_draft(team, team.member, draft["id"], revision=2, narrative="Nothing happened")

    assert await list_incident_ids(team.member, tab="drafts", search="cafe") == []


async def test_each_filter_narrows_the_list(team):
    campus_id = str((await team.add_campus()).id)
    await submit_report(team, team.member)
    report = await submit_report(
        team, team.member, campusId=campus_id, category="theft", severity=1
    )
    await team.leader.post_json(f"/incidents/{report['id']}/close")

    filters = {"campusId": campus_id, "category": "theft", "severity": 1, "state": "closed"}
    for name, value in filters.items():
        assert await list_incident_ids(team.leader, **{name: value}) == [report["id"]]


async def test_date_filter_uses_the_churchs_days(team):
    wall_times = ["03-15T00:00", "03-14T23:59", "03-14T00:00", "03-13T23:59"]
    report_ids = [
        (await submit_report(team, team.member, occurredAt=f"2027-{wall_time}"))["id"]
        for wall_time in wall_times
    ]

    found_ids = await list_incident_ids(team.member, fromDate="2027-03-14", toDate="2027-03-14")

    assert found_ids == report_ids[1:3]


@pytest.mark.parametrize(
    "params", [{"severity": 2**70}, {"toDate": "9999-12-31"}, {"search": "\x00"}]
)
async def test_invalid_filter_is_refused(team, params):
    assert get_refusal(await team.member.get("/incidents", params=params)) == (422, "invalid_input")


@pytest.mark.parametrize(("tab", "create"), [("all", submit_report), ("drafts", save_draft)])
async def test_pages_hold_each_incident_once(team, tab, create):
    expected_ids = {(await create(team, team.member))["id"] for _ in range(3)}

    page = await team.member.get_json("/incidents", tab=tab, limit=2)
    remaining_ids = await list_incident_ids(team.member, tab=tab, cursor=page["nextCursor"])

    assert sorted([item["id"] for item in page["items"]] + remaining_ids) == sorted(expected_ids)


async def test_list_runs_four_queries(team):
    for author in [team.member, team.leader, team.admin]:
        await submit_report(team, author)

    with record_queries(team.runtime) as queries:
        await team.leader.get_json("/incidents", search="cafe")

    assert len(queries) == 4


async def test_form_defaults_to_the_current_shift_and_its_campus(team):
    campus = await team.add_campus()
    now = get_now()
    await create_shift(team, starts_at=now + timedelta(minutes=50), accepted=[team.member])
    shift = await create_shift(team, starts_at=now, campus=campus, accepted=[team.member])

    defaults = await team.member.get_json("/incidents/form-defaults")

    assert (defaults["shiftId"], defaults["campusId"]) == (str(shift.id), str(campus.id))


async def test_form_defaults_to_the_members_campus_off_duty(team):
    await team.add_campus("East Campus")
    await create_shift(team, starts_at=get_now(), accepted=[team.leader])

    defaults = await team.member.get_json("/incidents/form-defaults")

    assert (defaults["shiftId"], defaults["campusId"]) == (None, team.campus_id)


async def test_form_offers_own_recent_shifts_then_the_teams_current_ones(team):
    last_week = get_now() - timedelta(days=7)
    own_shift = await create_shift(team, starts_at=last_week, accepted=[team.member])
    team_shift = await create_shift(team, starts_at=get_now())
    await create_shift(team, starts_at=last_week)
    await create_shift(team, accepted=[team.member])

    defaults = await team.member.get_json("/incidents/form-defaults")

    assert [shift["id"] for shift in defaults["shifts"]] == [str(own_shift.id), str(team_shift.id)]


async def test_audience_follows_the_sharing_setting(team):
    await team.add_person()
    report = await submit_report(team, team.member)
    assert report["audience"] == {"isTeamWide": False, "readerCount": 3}

    await enable_sharing(team)

    defaults = await team.member.get_json("/incidents/form-defaults")
    assert defaults["audience"] == {"isTeamWide": True, "readerCount": 4}


async def test_sharing_impact_counts_reports_and_not_drafts(team):
    await submit_report(team, team.member)
    await submit_report(team, team.leader)
    await save_draft(team, team.admin)

    impact = await team.admin.get_json("/incidents/sharing-impact")

    assert impact == {"reportCount": 2, "memberCount": 1}
