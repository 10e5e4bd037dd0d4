from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.team import generate_email, generate_id
from watchpost.services.login_codes import issue_login_code

IN_A_CHURCH_ALREADY = {"member": 409, "leader": 409, "admin": 409, "outsider": 409}

add_static_row("check_liveness", Level.PUBLIC)
add_static_row("request_login_code", Level.PUBLIC, Call(json={"email": generate_email()}))
add_static_row("sign_out", Level.SIGNED_IN)
add_static_row("read_account", Level.SIGNED_IN)
add_static_row("update_account", Level.SIGNED_IN, Call(json={"displayName": "Pat Lee"}))
add_static_row("list_time_zones", Level.SIGNED_IN)
add_static_row(
    "create_church",
    Level.SIGNED_IN,
    Call(json={"id": generate_id(), "name": "St Mark", "timeZone": "UTC", "campusName": "Main"}),
    **IN_A_CHURCH_ALREADY,
)
add_static_row("list_campuses", Level.MEMBER)
add_static_row("create_campus", Level.ADMIN, Call(json={"id": generate_id(), "name": "East"}))


@add_row("verify_login_code", Level.PUBLIC, is_scoped=False)
async def arrange_login_code(team, _owner):
    async with team.runtime.begin_transaction() as session:
        _, mail = await issue_login_code(session, generate_email())
    return Call(json={"email": mail.recipient, "code": mail.subject[:6], "deviceName": "Phone"})


@add_row("update_campus", Level.ADMIN, is_scoped=True)
async def arrange_campus_update(team, _owner):
    return Call(path=(team.campus_id,), json={"name": "Downtown"})
