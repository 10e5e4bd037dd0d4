from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.chat import create_channel, find_channel_id, store_message
from tests.factories.media import upload_file
from tests.factories.team import generate_id

add_static_row("list_channels", Level.MEMBER)


@add_row("create_channel", Level.LEADER, is_scoped=True)
async def arrange_new_channel(team, _owner):
    return Call(json={"id": generate_id(), "name": "Parking team", "memberIds": [team.member.id]})


@add_row("open_direct_channel", Level.MEMBER, is_scoped=True)
async def arrange_teammate(team, _owner):
    return Call(json={"memberId": (await team.add_person()).id})


@add_row("read_channel", Level.MEMBER, is_scoped=True)
@add_row("list_channel_members", Level.MEMBER, is_scoped=True)
@add_row("list_messages", Level.MEMBER, is_scoped=True)
async def arrange_church_channel(_team, owner):
    return Call(path=(await find_channel_id(owner),))


@add_row("mark_channel_read", Level.MEMBER, is_scoped=True)
async def arrange_read_marker(_team, owner):
    return Call(path=(await find_channel_id(owner),), json={"sequence": 0})


@add_row("set_channel_mute", Level.MEMBER, is_scoped=True)
async def arrange_mute(_team, owner):
    return Call(path=(await find_channel_id(owner),), json={"isMuted": True})


@add_row("rename_channel", Level.LEADER, is_scoped=True)
async def arrange_rename(team, owner):
    return Call(path=(await create_channel(team.leader, owner),), json={"name": "Greeters"})


@add_row("add_channel_members", Level.LEADER, is_scoped=True)
async def arrange_added_member(team, owner):
    channel_id = await create_channel(team.leader, owner)
    return Call(path=(channel_id,), json={"memberIds": [team.member.id]})


@add_row("remove_channel_member", Level.MEMBER, is_scoped=True)
async def arrange_own_removal(team, owner):
    return Call(path=(await create_channel(team.leader, team.admin, owner), owner.id))


@add_row("delete_message", Level.MEMBER, is_scoped=True)
@add_row("download_message_photo", Level.MEMBER, is_scoped=True)
async def arrange_photo_message(team, owner):
    photo_id = await upload_file(owner, "chat")
    message = await store_message(team, owner, await find_channel_id(owner), photoId=photo_id)
    return Call(path=(message["id"],))
