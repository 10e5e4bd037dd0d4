from datetime import timedelta

from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.schedule import build_event_body, create_series, create_shift, read_first_shift
from tests.factories.team import generate_id

add_static_row("list_upcoming_events", Level.MEMBER)
add_static_row(
    "list_calendar_events",
    Level.MEMBER,
    Call(params={"firstDay": "2027-03-01", "lastDay": "2027-03-31"}),
)


@add_row("create_event", Level.LEADER, is_scoped=True)
async def arrange_new_event(team, _owner):
    return Call(json=build_event_body(team))


@add_row("read_event", Level.MEMBER, is_scoped=True)
@add_row("cancel_event", Level.LEADER, is_scoped=True)
async def arrange_event(team, _owner):
    return Call(path=((await create_shift(team)).event_id,))


@add_row("update_event", Level.LEADER, is_scoped=True)
async def arrange_event_update(team, _owner):
    return Call(path=((await create_shift(team)).event_id,), json={"title": "Early service"})


@add_row("create_shift", Level.LEADER, is_scoped=True)
async def arrange_new_shift(team, _owner):
    body = {"id": generate_id(), "roleName": "Medical", "slotCount": 1}
    return Call(path=((await create_shift(team)).event_id,), json=body)


@add_row("update_shift", Level.LEADER, is_scoped=True)
async def arrange_shift_update(team, _owner):
    return Call(path=((await create_shift(team)).id,), json={"slotCount": 3})


@add_row("delete_shift", Level.LEADER, is_scoped=True)
@add_row("accept_shift", Level.MEMBER, is_scoped=True)
@add_row("decline_shift", Level.MEMBER, is_scoped=True)
async def arrange_own_shift(team, owner):
    return Call(path=((await create_shift(team, assigned=[owner])).id,))


@add_row("assign_member", Level.LEADER, is_scoped=True)
async def arrange_new_assignment(team, _owner):
    return Call(path=((await create_shift(team)).id,), json={"memberId": team.member.id})


@add_row("unassign_member", Level.LEADER, is_scoped=True)
async def arrange_assignment(team, _owner):
    return Call(path=((await create_shift(team, assigned=[team.member])).id, team.member.id))


@add_row("preview_rotation", Level.LEADER, is_scoped=True)
@add_row("save_rotation", Level.LEADER, is_scoped=True)
async def arrange_rotation(team, owner):
    call = await arrange_repeating_shift(team, owner)
    return Call(path=call.path, json={"memberIds": [team.member.id]})


@add_row("delete_rotation", Level.LEADER, is_scoped=True)
async def arrange_repeating_shift(team, _owner):
    events = await create_series(team, until=str(team.church.get_today() + timedelta(days=14)))
    return Call(path=((await read_first_shift(team.leader, events[0]["id"]))["id"],))
