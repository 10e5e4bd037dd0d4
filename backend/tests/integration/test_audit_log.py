from datetime import datetime

import pytest

from tests.client import record_queries
from tests.factories.team import save_rows
from watchpost.models.audit import AuditAction, AuditLog


def build_entry(team, person, action, wall_time, label):
    return AuditLog(
        church_id=team.church.id,
        actor_id=person.membership.id,
        actor_name=person.membership.name,
        action=action,
        target_id=None,
        target_label=label,
        created_at=team.church.to_instant(datetime.fromisoformat(wall_time)),
    )


async def list_labels(team, **params):
    page = await team.admin.get_json("/audit-log", **params)
    return [entry["targetLabel"] for entry in page["items"]]


@pytest.fixture(autouse=True)
async def save_entries(team, other_team):
    await save_rows(
        team.runtime,
        build_entry(team, team.admin, AuditAction.INVITE_SENT, "2027-01-02T23:59", "first"),
        build_entry(team, team.leader, AuditAction.INCIDENT_CLOSED, "2027-01-03T23:59", "second"),
        build_entry(team, team.leader, AuditAction.INCIDENT_EXPORTED, "2027-01-04T00:00", "third"),
        build_entry(other_team, other_team.admin, AuditAction.INVITE_SENT, "2027-01-03", "other"),
    )


async def test_log_pages_through_the_churchs_entries_newest_first(team):
    page = await team.admin.get_json("/audit-log", limit=2)

    assert [entry["targetLabel"] for entry in page["items"]] == ["third", "second"]
    assert await list_labels(team, cursor=page["nextCursor"]) == ["first"]


async def test_log_filters_by_person(team):
    assert await list_labels(team, actorId=team.admin.id) == ["first"]


async def test_person_filter_does_not_reach_another_church(team, other_team):
    assert await list_labels(team, actorId=other_team.admin.id) == []


async def test_log_filters_by_several_actions(team):
    assert await list_labels(team, action=["invite_sent", "incident_closed"]) == ["second", "first"]


async def test_log_filters_by_the_churchs_dates(team):
    assert await list_labels(team, fromDate="2027-01-03", toDate="2027-01-03") == ["second"]


async def test_actors_include_people_who_have_left(team):
    await team.deactivate_person(team.leader)

    actors = await team.admin.get_json("/audit-log/actors")

    assert [actor["name"] for actor in actors] == ["Dana Whitlock", "Omar Reyes"]


async def test_log_runs_two_queries(team):
    with record_queries(team.runtime) as queries:
        await list_labels(team)

    assert len(queries) == 2
