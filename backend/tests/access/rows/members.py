from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.team import create_team

add_static_row("list_teammates", Level.MEMBER)
add_static_row("list_members", Level.LEADER)


@add_row("read_member", Level.LEADER, is_scoped=True)
@add_row("deactivate_member", Level.ADMIN, is_scoped=True)
@add_row("reactivate_member", Level.ADMIN, is_scoped=True)
async def arrange_member(team, _owner):
    return Call(path=(team.member.id,))


@add_row("update_member", Level.ADMIN, is_scoped=True)
async def arrange_member_update(team, _owner):
    return Call(path=(team.member.id,), json={"role": "leader"})


@add_row("create_invite", Level.ADMIN, is_scoped=True)
async def arrange_new_invite(team, _owner):
    return Call(json=team.build_invite())


@add_row("resend_invite", Level.ADMIN, is_scoped=True)
@add_row("cancel_invite", Level.ADMIN, is_scoped=True)
async def arrange_invite(team, _owner):
    return Call(path=((await team.invite_person())["id"],))


@add_row(
    "accept_invite",
    Level.SIGNED_IN,
    is_scoped=False,
    member=409,
    leader=409,
    admin=409,
    outsider=400,
)
async def arrange_invite_from_another_church(team, owner):
    inviting_team = await create_team(team.app, "St Mark")
    invitee = await inviting_team.invite_person(email=owner.user.email)
    return Call(json={"code": invitee["invite"]["code"]})
