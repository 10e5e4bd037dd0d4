from tests.access.table import Call, Level, add_row
from tests.factories.schedule import create_shift


@add_row("propose_auto_fill", Level.LEADER, is_scoped=True)
async def arrange_date_range(team, _owner):
    return Call(json={"campusId": team.campus_id, "startsOn": "2027-04-01", "endsOn": "2027-06-30"})


@add_row("publish_auto_fill", Level.LEADER, is_scoped=True)
async def arrange_proposal(team, _owner):
    shift = await create_shift(team)
    return Call(json={"assignments": [{"shiftId": str(shift.id), "memberId": team.member.id}]})
