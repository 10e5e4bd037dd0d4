from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.emergencies import build_emergency, raise_emergency
from tests.factories.team import generate_id

add_static_row("list_active_emergencies", Level.MEMBER)
add_static_row("read_operations_summary", Level.LEADER)


async def receive_emergency(team) -> tuple[str]:
    return ((await raise_emergency(team, await team.add_person()))["id"],)


@add_row("raise_emergency", Level.MEMBER, is_scoped=True)
async def arrange_new_emergency(team, _owner):
    return Call(json=build_emergency(team))


@add_row("read_emergency", Level.MEMBER, is_scoped=True)
@add_row("mark_emergency_seen", Level.MEMBER, is_scoped=True)
async def arrange_emergency(team, _owner):
    return Call(path=await receive_emergency(team))


@add_row("respond_to_emergency", Level.MEMBER, is_scoped=True)
async def arrange_response(team, _owner):
    return Call(path=await receive_emergency(team), json={"response": "responding"})


@add_row("create_emergency_update", Level.MEMBER, is_scoped=True)
async def arrange_update(team, _owner):
    return Call(path=await receive_emergency(team), json={"id": generate_id(), "body": "On my way"})


@add_row("end_emergency", Level.MEMBER, is_scoped=True)
async def arrange_own_emergency(team, owner):
    return Call(path=((await raise_emergency(team, owner))["id"],), json={})
