from httpx2 import URL

from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.incidents import submit_report
from tests.factories.team import generate_id
from tests.factories.watchlist import build_subject, create_subject, create_subject_with_photo

add_static_row("list_subjects", Level.LEADER)
add_static_row("create_subject", Level.LEADER, Call(json=build_subject()))


@add_row("read_subject", Level.LEADER, is_scoped=True)
@add_row("archive_subject", Level.LEADER, is_scoped=True)
@add_row("restore_subject", Level.LEADER, is_scoped=True)
async def arrange_subject(team, _owner):
    return Call(path=((await create_subject(team.leader))["id"],))


@add_row("update_subject", Level.LEADER, is_scoped=True)
async def arrange_update(team, _owner):
    return Call(path=((await create_subject(team.leader))["id"],), json={"riskLevel": "high"})


@add_row("create_subject_note", Level.LEADER, is_scoped=True)
async def arrange_note(team, _owner):
    subject = await create_subject(team.leader)
    return Call(path=(subject["id"],), json={"id": generate_id(), "body": "Seen on Sunday."})


@add_row("download_subject_photo", Level.LEADER, is_scoped=True)
async def arrange_photo(team, owner):
    viewer = team.leader if owner is team.member else owner
    [photo] = (await create_subject_with_photo(viewer))["photos"]
    return Call(path=(photo["id"],), params=dict(URL(photo["url"]).params))


@add_row("read_subject_link", Level.LEADER, is_scoped=True)
@add_row("unlink_subject", Level.LEADER, is_scoped=True)
async def arrange_report(team, owner):
    return Call(path=((await submit_report(team, owner))["id"],))


@add_row("link_subject", Level.LEADER, is_scoped=True)
async def arrange_link(team, owner):
    report, subject = await submit_report(team, owner), await create_subject(team.leader)
    return Call(path=(report["id"],), json={"subjectId": subject["id"]})
