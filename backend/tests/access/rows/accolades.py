from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.accolades import create_accolade, grant_accolade
from tests.factories.team import generate_id

DEFINITION = {"name": "First aid", "expiresMonths": 24}

add_static_row("list_accolades", Level.MEMBER)
add_static_row("list_own_accolades", Level.MEMBER)
add_static_row("create_accolade", Level.ADMIN, Call(json={"id": generate_id(), **DEFINITION}))


@add_row("update_accolade", Level.ADMIN, is_scoped=True)
async def arrange_accolade_update(team, _owner):
    return Call(path=((await create_accolade(team)).id,), json=DEFINITION)


@add_row("delete_accolade", Level.ADMIN, is_scoped=True)
async def arrange_accolade(team, _owner):
    return Call(path=((await create_accolade(team)).id,))


@add_row("grant_accolade", Level.ADMIN, is_scoped=True)
async def arrange_new_grant(team, _owner):
    accolade = await create_accolade(team)
    return Call(path=(team.member.id, accolade.id), json={"grantedOn": "2020-01-01"})


@add_row("revoke_accolade", Level.ADMIN, is_scoped=True)
async def arrange_grant(team, _owner):
    accolade = await create_accolade(team)
    await grant_accolade(team, team.member, accolade)
    return Call(path=(team.member.id, accolade.id))
