from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.tasks import build_checklist, build_task, create_task

add_static_row("read_task_board", Level.MEMBER)
add_static_row("list_tasks", Level.MEMBER, Call(params={"status": "done"}))


@add_row("create_task", Level.MEMBER, is_scoped=True)
async def arrange_task_creation(team, _owner):
    return Call(json=build_task(campusId=team.campus_id))


@add_row("read_task", Level.MEMBER, is_scoped=True)
@add_row("delete_task", Level.MEMBER, is_scoped=True)
async def arrange_own_task(_team, owner):
    return Call(path=((await create_task(owner))["id"],))


@add_row("update_task", Level.MEMBER, is_scoped=True)
async def arrange_task_update(team, _owner):
    return Call(path=((await create_task(team.leader))["id"],), json={"title": "Test radios"})


@add_row("move_task", Level.MEMBER, is_scoped=True)
async def arrange_task_move(team, _owner):
    return Call(path=((await create_task(team.leader))["id"],), json={"status": "done"})


@add_row("update_checklist_item", Level.MEMBER, is_scoped=True)
async def arrange_checklist_item(team, _owner):
    task = await create_task(team.leader, checklist=build_checklist("Lobby"))
    return Call(path=(task["id"], task["checklist"][0]["id"]), json={"isDone": True})
