from datetime import timedelta

import pytest

from tests.client import get_refusal, record_queries
from tests.factories.alerts import (
    add_phone,
    advance_clock,
    alert_people,
    build_alert_content,
    list_inbox,
)
from tests.factories.team import load_rows
from watchpost.jobs.runner import run_job
from watchpost.models.alerts import AlertRecord
from watchpost.models.churches import AlertKind
from watchpost.services.alert_inbox import delete_old_alerts
from watchpost.services.alerts import create_alerts, create_personal_alerts


async def count_unread(client):
    return (await client.get_json("/alerts/unread-count"))["unreadCount"]


async def test_inbox_pages_newest_first(team):
    for title in ("First", "Second", "Third"):
        await alert_people(team, team.member, title=title)

    first_page = await team.member.get_json("/alerts", limit=2)
    second_page = await team.member.get_json("/alerts", cursor=first_page["nextCursor"])

    alerts = first_page["items"] + second_page["items"]
    assert [alert["title"] for alert in alerts] == ["Third", "Second", "First"]


async def test_alert_text_is_stored_unchanged(team):
    body = 'O’Dell said "go" \\ {now} :id 100% 🙏\nSecond line'

    await alert_people(team, team.member, body=body)

    assert [alert["body"] for alert in await list_inbox(team.member)] == [body]


async def test_socket_event_equals_the_inbox_entry(team, sockets):
    socket = await sockets.connect(team.member.token)

    await alert_people(team, team.member, team.leader)

    assert [await socket.wait_for_event("alert:new")] == await list_inbox(team.member)


async def test_marking_an_alert_read_leaves_other_recipients_unread(team):
    await alert_people(team, team.member, team.leader)
    [alert] = await list_inbox(team.member)

    result = await team.member.post_json(f"/alerts/{alert['id']}/read")

    assert result == {"unreadCount": 0}
    assert [alert["isRead"] for alert in await list_inbox(team.leader)] == [False]


async def test_marking_an_alert_read_leaves_other_alerts_unread(team):
    await alert_people(team, team.member)
    await alert_people(team, team.member)

    await team.member.post_json(f"/alerts/{(await list_inbox(team.member))[0]['id']}/read")

    assert [alert["isRead"] for alert in await list_inbox(team.member)] == [True, False]


async def test_marking_a_teammates_alert_read_returns_404(team):
    await alert_people(team, team.member)
    [alert] = await list_inbox(team.member)

    assert get_refusal(await team.admin.post(f"/alerts/{alert['id']}/read")) == (404, "not_found")


async def test_marking_all_read_clears_only_the_callers_count(team):
    await alert_people(team, team.member, team.leader)
    await alert_people(team, team.member, team.leader)

    await team.member.post_json("/alerts/read")

    assert (await count_unread(team.member), await count_unread(team.leader)) == (0, 2)


async def test_read_state_reaches_the_members_other_phone(team, sockets):
    await alert_people(team, team.member)
    socket = await sockets.connect((await add_phone(team, team.member)).token)

    await team.member.post_json("/alerts/read")

    assert await socket.wait_for_event("data:changed") == {"topics": ["alerts"]}


async def test_chat_alert_is_neither_listed_nor_counted(team):
    await alert_people(team, team.member, kind=AlertKind.CHAT)

    assert (await list_inbox(team.member), await count_unread(team.member)) == ([], 0)


async def test_personal_alerts_give_each_recipient_their_own_text(team):
    people = (team.member, team.leader)
    contents = {one.membership.id: build_alert_content(title=one.membership.name) for one in people}

    async with team.runtime.begin_transaction() as session:
        await create_personal_alerts(session, team.church, contents)

    titles = [alert["title"] for person in people for alert in await list_inbox(person)]
    assert titles == ["Maria Bell", "Omar Reyes"]


async def test_another_churchs_member_is_not_alerted(team, other_team):
    await alert_people(team, other_team.member)

    assert await list_inbox(other_team.member) == []


async def test_creating_alerts_takes_two_queries_for_any_recipient_count(team):
    people = [await team.add_person() for _ in range(8)]
    contents = {person.membership.id: build_alert_content() for person in people}

    async with team.runtime.begin_transaction() as session:
        with record_queries(team.runtime) as queries:
            recipient_ids = await create_personal_alerts(session, team.church, contents)

    assert (len(recipient_ids), len(queries)) == (8, 2)


async def test_rolled_back_change_leaves_no_alert(team):
    async def alert_then_fail():
        async with team.runtime.begin_transaction() as session:
            recipient_ids = [team.member.membership.id]
            await create_alerts(session, team.church, recipient_ids, build_alert_content())
            raise RuntimeError("rollback")

    with pytest.raises(RuntimeError, match="rollback"):
        await alert_then_fail()

    assert await list_inbox(team.member) == []


@pytest.mark.parametrize(
    ("age_days", "expected_kinds"), [(0, {"schedule", "chat"}), (2, {"schedule"}), (91, set())]
)
async def test_old_alerts_are_deleted(team, age_days, expected_kinds):
    await alert_people(team, team.member)
    await alert_people(team, team.member, kind=AlertKind.CHAT)

    with advance_clock(timedelta(days=age_days)):
        await run_job(team.runtime, delete_old_alerts)

    assert {record.kind for record in await load_rows(team.runtime, AlertRecord)} == expected_kinds
