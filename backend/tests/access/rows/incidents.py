from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.incidents import build_save, save_draft, submit_report
from tests.factories.media import upload_file
from tests.factories.team import generate_id

add_static_row("list_incidents", Level.MEMBER)
add_static_row("count_incidents", Level.MEMBER)
add_static_row("read_incident_form_defaults", Level.MEMBER)
add_static_row("read_report_sharing_impact", Level.ADMIN)
add_static_row("list_audit_entries", Level.ADMIN)
add_static_row("list_audit_actors", Level.ADMIN)


@add_row("read_incident_draft", Level.MEMBER, is_scoped=True)
async def arrange_draft(team, owner):
    return Call(path=((await save_draft(team, owner))["id"],))


# To anyone but its author, a draft is indistinguishable from one that is already deleted.
@add_row("delete_incident_draft", Level.MEMBER, is_scoped=True, outsider=204)
async def arrange_draft_deletion(team, owner):
    return Call(path=((await save_draft(team, owner))["id"],), params={"baseRevision": 1})


@add_row("save_incident_draft", Level.MEMBER, is_scoped=True, outsider=409)
@add_row("submit_incident", Level.MEMBER, is_scoped=True, outsider=409)
async def arrange_save(team, owner):
    draft = await save_draft(team, owner)
    return Call(path=(draft["id"],), json=build_save(team, base_revision=1, revision=2))


@add_row("read_incident", Level.MEMBER, is_scoped=True)
@add_row("close_incident", Level.LEADER, is_scoped=True)
@add_row("reopen_incident", Level.LEADER, is_scoped=True)
@add_row("export_incident_pdf", Level.LEADER, is_scoped=True)
async def arrange_report(team, owner):
    return Call(path=((await submit_report(team, owner))["id"],))


@add_row("create_incident_follow_up", Level.LEADER, is_scoped=True)
async def arrange_follow_up(team, owner):
    report = await submit_report(team, owner)
    return Call(path=(report["id"],), json={"id": generate_id(), "body": "Called the family."})


@add_row("download_incident_photo", Level.MEMBER, is_scoped=True)
async def arrange_photo(team, owner):
    photo_id = await upload_file(owner, "incident")
    report = await submit_report(team, owner, photoIds=[photo_id])
    return Call(path=(report["id"], photo_id))
