from tests.access.table import Call, Level, add_row
from tests.factories.duty import create_assignment


@add_row("list_duty_roster", Level.MEMBER, is_scoped=True)
async def arrange_campus(team, _owner):
    return Call(params={"campusId": team.campus_id})


@add_row("create_check_in", Level.MEMBER, is_scoped=True)
@add_row("delete_check_in", Level.MEMBER, is_scoped=True)
async def arrange_assignment(team, owner):
    return Call(path=(await create_assignment(team, owner),))
