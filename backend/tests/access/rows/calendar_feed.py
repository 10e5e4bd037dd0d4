from pathlib import PurePosixPath

from tests.access.table import Call, Level, add_row, add_static_row

add_static_row("read_calendar_feed", Level.MEMBER)
add_static_row("create_calendar_feed", Level.MEMBER)
add_static_row("revoke_calendar_feed", Level.MEMBER)


@add_row("download_calendar_feed", Level.PUBLIC, is_scoped=False, deactivated=404)
async def arrange_feed(_team, owner):
    feed = await owner.put_json("/me/calendar-feed")
    return Call(path=(PurePosixPath(feed["path"]).stem,))
