from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.rosters import build_roster_text

ROSTER_CALL = Call(files={"file": ("roster.csv", build_roster_text(1).encode())})

add_static_row("check_readiness", Level.PUBLIC)
add_static_row("preview_roster_import", Level.ADMIN, ROSTER_CALL)
add_static_row("confirm_roster_import", Level.ADMIN, ROSTER_CALL)
add_static_row("export_church_data", Level.ADMIN, Call(path=("members",)))
add_static_row("read_departure_impact", Level.MEMBER)
# Each of the two admins is the last one of their church.
add_static_row("leave_church", Level.MEMBER, admin=409, outsider=409)
add_static_row("delete_account", Level.SIGNED_IN, admin=409, outsider=409)


@add_row("read_deactivation_impact", Level.ADMIN, is_scoped=True)
async def arrange_member(team, _owner):
    return Call(path=(team.member.id,))
