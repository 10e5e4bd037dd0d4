import asyncio

from tests.factories.alerts import (
    alert_people,
    deliver_alerts,
    list_inbox,
    post_announcement,
    register_push_token,
)
from watchpost.models.churches import AlertKind


async def set_preference(person, kind, *, is_enabled):
    return await person.put_json(f"/me/alert-preferences/{kind}", {"isEnabled": is_enabled})


async def test_member_with_schedule_alerts_off_gets_no_push_while_others_do(team, push_gateway):
    await register_push_token(team.member)
    await register_push_token(team.leader)
    await set_preference(team.member, "schedule", is_enabled=False)

    await alert_people(team, team.member, team.leader)
    await deliver_alerts(team.runtime)

    assert [push.user_id for push in push_gateway.sent] == [team.leader.user.id]


async def test_only_the_disabled_kind_is_kept_out_of_the_inbox(team):
    await set_preference(team.member, "schedule", is_enabled=False)

    await alert_people(team, team.member, kind=AlertKind.SCHEDULE)
    await alert_people(team, team.member, kind=AlertKind.TASK)

    assert [alert["kind"] for alert in await list_inbox(team.member)] == ["task"]


async def test_kind_can_be_enabled_again(team):
    await set_preference(team.member, "schedule", is_enabled=False)
    await set_preference(team.member, "schedule", is_enabled=True)

    await alert_people(team, team.member)

    assert len(await list_inbox(team.member)) == 1


async def test_kind_that_the_church_disabled_alerts_nobody(team):
    await team.admin.patch_json("/church", {"alertKinds": ["schedule"]})

    await post_announcement(team.leader)

    assert await list_inbox(team.member) == []


async def test_preferences_show_the_members_and_the_churchs_choice(team):
    await team.admin.patch_json("/church", {"alertKinds": ["schedule"]})

    preferences = await set_preference(team.member, "schedule", is_enabled=False)

    assert preferences[:2] == [
        {"kind": "incident", "isEnabled": True, "isEnabledByChurch": False},
        {"kind": "schedule", "isEnabled": False, "isEnabledByChurch": True},
    ]


async def test_concurrent_toggles_are_all_kept(team):
    await asyncio.gather(
        *(set_preference(team.member, kind, is_enabled=False) for kind in AlertKind)
    )

    preferences = await team.member.get_json("/me/alert-preferences")

    assert {preference["isEnabled"] for preference in preferences} == {False}
