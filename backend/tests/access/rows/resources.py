from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.resources import build_resource, create_resource

add_static_row("read_offline_resources", Level.MEMBER)
add_static_row("create_resource", Level.LEADER, Call(json=build_resource()))


@add_row("delete_resource", Level.LEADER, is_scoped=True)
@add_row("read_resource_training", Level.LEADER, is_scoped=True)
@add_row("withdraw_resource_acknowledgement", Level.MEMBER, is_scoped=True)
async def arrange_resource(team, _owner):
    return Call(path=((await create_resource(team.leader))["id"],))


@add_row("update_resource", Level.LEADER, is_scoped=True)
async def arrange_resource_update(team, _owner):
    return Call(path=((await create_resource(team.leader))["id"],), json={"isPinned": True})


@add_row("acknowledge_resource", Level.MEMBER, is_scoped=True)
async def arrange_acknowledgement(team, _owner):
    return Call(path=((await create_resource(team.leader))["id"],), json={"version": 1})


@add_row("rename_resource_folder", Level.LEADER, is_scoped=True)
async def arrange_folder(team, _owner):
    resource = await create_resource(team.leader)
    return Call(json={"name": resource["folder"], "newName": "Protocols"})
