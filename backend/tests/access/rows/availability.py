from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.availability import create_unavailability
from tests.factories.schedule import create_shift
from tests.factories.team import generate_id

add_static_row("read_availability", Level.MEMBER)
add_static_row(
    "update_serving_preference", Level.MEMBER, Call(json={"weeks": [1], "monthlyMaximum": 2})
)
add_static_row(
    "create_unavailability",
    Level.MEMBER,
    Call(json={"id": generate_id(), "startsOn": "2100-01-01", "endsOn": "2100-01-02"}),
)


@add_row("delete_unavailability", Level.MEMBER, is_scoped=True)
async def arrange_unavailability(team, owner):
    return Call(path=((await create_unavailability(team, owner, team.church.get_today())).id,))


@add_row("list_shift_candidates", Level.LEADER, is_scoped=True)
async def arrange_shift(team, _owner):
    return Call(path=((await create_shift(team)).id,))
