from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.alerts import alert_people, build_announcement, list_inbox, post_announcement
from tests.factories.media import upload_file

add_static_row("read_home", Level.MEMBER)
add_static_row("list_alerts", Level.MEMBER)
add_static_row("count_unread_alerts", Level.MEMBER)
add_static_row("mark_all_alerts_read", Level.MEMBER)
add_static_row("list_alert_preferences", Level.MEMBER)
add_static_row(
    "update_alert_preference", Level.MEMBER, Call(path=("task",), json={"isEnabled": False})
)
add_static_row("list_announcements", Level.MEMBER)
add_static_row("list_devices", Level.SIGNED_IN)
add_static_row(
    "register_push_token", Level.SIGNED_IN, Call(json={"token": "abc123", "platform": "ios"})
)
add_static_row("clear_push_token", Level.SIGNED_IN)
add_static_row("remove_profile_photo", Level.MEMBER)
add_static_row("update_church", Level.ADMIN, Call(json={"name": "Grace Church"}))


@add_row("mark_alert_read", Level.MEMBER, is_scoped=True)
async def arrange_alert(team, owner):
    await alert_people(team, owner)
    return Call(path=((await list_inbox(owner))[0]["id"],))


@add_row("create_announcement", Level.LEADER, is_scoped=True)
async def arrange_new_announcement(team, _owner):
    return Call(json=build_announcement(campusId=team.campus_id))


@add_row("read_announcement", Level.MEMBER, is_scoped=True)
@add_row("mark_announcement_read", Level.MEMBER, is_scoped=True)
@add_row("delete_announcement", Level.LEADER, is_scoped=True)
async def arrange_announcement(team, _owner):
    return Call(path=((await post_announcement(team.leader))["id"],))


@add_row("update_announcement", Level.LEADER, is_scoped=True)
async def arrange_announcement_update(team, _owner):
    announcement = await post_announcement(team.leader)
    return Call(path=(announcement["id"],), json=build_announcement(title="West lot closed"))


@add_row("sign_out_device", Level.SIGNED_IN, is_scoped=True)
async def arrange_device(_team, owner):
    return Call(path=((await owner.get_json("/me/devices"))[0]["id"],))


@add_row("set_profile_photo", Level.MEMBER, is_scoped=True)
async def arrange_profile_photo(_team, owner):
    return Call(json={"mediaId": await upload_file(owner, "profile")})
