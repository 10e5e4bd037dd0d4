import pytest

from tests.client import get_refusal
from tests.factories.team import load_rows
from watchpost.models.audit import AuditAction, AuditLog


async def read_church(person):
    return (await person.get_json("/me"))["membership"]["church"]


async def test_members_see_the_updated_settings(team):
    changes = {
        "name": "Grace Church",
        "allowProfilePhotos": False,
        "shareReportsTeamWide": True,
        "alertKinds": ["incident", "task"],
        "emergencyNumber": "(312) 555-0100",
    }

    await team.admin.patch_json("/church", changes)

    assert (await read_church(team.member)).items() >= changes.items()


async def test_update_leaves_omitted_settings_unchanged(team):
    church = await read_church(team.admin)

    updated_church = await team.admin.patch_json("/church", {"emergencyNumber": "112"})

    assert updated_church == church | {"emergencyNumber": "112"}


async def test_alert_kinds_are_stored_once_in_a_fixed_order(team):
    church = await team.admin.patch_json("/church", {"alertKinds": ["task", "incident", "task"]})

    assert church["alertKinds"] == ["incident", "task"]


@pytest.mark.parametrize(
    "changes",
    [{"name": " "}, {"alertKinds": ["other"]}, {"emergencyNumber": ""}, {"emergencyNumber": "()"}],
)
async def test_invalid_setting_is_refused(team, changes):
    assert get_refusal(await team.admin.patch("/church", json=changes)) == (422, "invalid_input")


async def test_audit_entry_describes_the_changes(team):
    kinds = ["incident", "schedule", "announcement", "task", "chat"]

    await team.admin.patch_json("/church", {"emergencyNumber": "112", "alertKinds": kinds})

    [entry] = await load_rows(team.runtime, AuditLog)
    assert entry.action == AuditAction.CHURCH_UPDATED
    assert entry.target_label == "Emergency number: 911 to 112; Emergency alerts off"


async def test_each_change_of_report_sharing_is_audited_once(team):
    for is_shared in (True, True, False):
        await team.admin.patch_json("/church", {"shareReportsTeamWide": is_shared})

    actions = sorted(entry.action for entry in await load_rows(team.runtime, AuditLog))

    assert actions == [AuditAction.REPORT_SHARING_DISABLED, AuditAction.REPORT_SHARING_ENABLED]


async def test_change_reaches_a_members_open_app(team, sockets):
    socket = await sockets.connect(team.member.token)

    await team.admin.patch_json("/church", {"shareReportsTeamWide": True})

    assert {"account", "incidents"} <= set((await socket.wait_for_event("data:changed"))["topics"])
