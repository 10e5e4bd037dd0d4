from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.schedule import create_shift
from tests.factories.substitutions import build_substitution_request, request_substitution

add_static_row("list_substitution_requests", Level.MEMBER)


@add_row("create_substitution_request", Level.MEMBER, is_scoped=True)
async def arrange_own_shift(team, owner):
    return Call(json=build_substitution_request(await create_shift(team, accepted=[owner])))


@add_row("withdraw_substitution_request", Level.MEMBER, is_scoped=True)
async def arrange_own_request(team, owner):
    request = await request_substitution(owner, await create_shift(team, accepted=[owner]))
    return Call(path=(request["id"],))


@add_row("accept_substitution_request", Level.MEMBER, is_scoped=True)
async def arrange_request_of_a_teammate(team, _owner):
    return await arrange_own_request(team, await team.add_person())
