import asyncio
import random

from tests.client import get_refusal, record_queries
from tests.factories.tasks import create_task, get_column, list_column_titles, move_task
from tests.factories.team import load_rows
from watchpost.models.tasks import Task

STATUSES = ["todo", "in_progress", "done"]


async def create_column(client, titles, **overrides):
    """Create tasks that appear in To-Do in the order of `titles`, and return them by title."""
    return {title: await create_task(client, title=title, **overrides) for title in titles[::-1]}


async def test_board_of_a_new_church_has_three_empty_columns(team, other_team):
    await create_task(other_team.member)

    board = await team.admin.get_json("/tasks/board")

    assert board["columns"] == [
        {"status": status, "totalCount": 0, "items": [], "nextCursor": None} for status in STATUSES
    ]


async def test_filters_apply_to_items_and_counts(team):
    await create_task(team.leader, title="Both", campusId=team.campus_id, assigneeId=team.member.id)
    await create_task(team.leader, campusId=team.campus_id)
    await create_task(team.leader, assigneeId=team.member.id)

    column = await get_column(
        team.member, "todo", campusId=team.campus_id, assigneeId=team.member.id
    )

    assert (column["totalCount"], [task["title"] for task in column["items"]]) == (1, ["Both"])


async def test_done_pages_from_the_most_recently_completed(team):
    titles = [f"Task {index}" for index in range(23)]
    tasks = await create_column(team.member, titles)
    for title in titles:
        await move_task(team.member, tasks[title], "done")

    column = await get_column(team.member, "done")
    page = await team.member.get_json("/tasks", status="done", cursor=column["nextCursor"])

    assert (column["totalCount"], len(column["items"]), page["nextCursor"]) == (23, 20, None)
    assert [task["title"] for task in column["items"] + page["items"]] == titles[::-1]


async def test_move_under_a_filter_keeps_the_order_of_hidden_tasks(team):
    tasks = await create_column(team.member, "AxByC")
    for title in "ABC":
        await team.member.patch_json(f"/tasks/{tasks[title]['id']}", {"campusId": team.campus_id})

    await move_task(team.member, tasks["C"], "todo", after=tasks["A"])

    assert await list_column_titles(team.member, "todo", campusId=team.campus_id) == list("ACB")
    assert await list_column_titles(team.member, "todo") == list("ACxBy")


async def test_move_is_refused_when_the_neighbor_has_left_the_column(team):
    tasks = await create_column(team.member, "ABC")
    await move_task(team.leader, tasks["B"], "done")

    body = {"status": "todo", "afterTaskId": tasks["B"]["id"]}
    response = await team.member.post(f"/tasks/{tasks['A']['id']}/move", json=body)

    assert get_refusal(response) == (409, "task_neighbor_moved")
    assert await list_column_titles(team.member, "todo") == list("AC")


async def test_order_survives_more_moves_into_one_gap_than_it_can_be_halved(team):
    tasks = await create_column(team.member, "ABCDE")

    for title, expected in [("D", "ABDCE"), ("C", "ABCDE")] * 40:
        await move_task(team.member, tasks[title], "todo", after=tasks["B"])

        assert await list_column_titles(team.member, "todo") == list(expected)


async def test_order_matches_a_list_model_after_thousands_of_moves(team, monkeypatch):
    # A small step exhausts gaps often.
    monkeypatch.setattr("watchpost.services.tasks.positions.POSITION_STEP", 4)
    tasks = await create_column(team.member, "ABCDEFGHIJKL")
    expected = {"todo": sorted(tasks), "in_progress": [], "done": []}
    generator = random.Random(0)

    for move_index in range(1, 2001):
        title, status = generator.choice(sorted(tasks)), generator.choice(STATUSES)
        next(column for column in expected.values() if title in column).remove(title)
        index = generator.randint(0, len(expected[status]))
        neighbor = tasks[expected[status][index - 1]] if index else None
        expected[status].insert(index, title)
        await move_task(team.member, tasks[title], status, after=neighbor)

        if move_index % 20 == 0:
            board = await team.member.get_json("/tasks/board")
            titles = [[task["title"] for task in column["items"]] for column in board["columns"]]
            assert titles == list(expected.values())


async def test_concurrent_moves_into_one_gap_get_distinct_positions(team):
    tasks = await create_column(team.member, "ABCDEFGH")

    await asyncio.gather(
        *(move_task(team.member, tasks[title], "todo", after=tasks["A"]) for title in "CDEFGH")
    )

    assert len({task.position for task in await load_rows(team.runtime, Task)}) == len(tasks)


async def test_board_query_count_is_independent_of_the_task_count(team):
    query_counts = []
    for person in [team.member, team.leader]:
        await create_column(person, "ABC", assigneeId=person.id, campusId=team.campus_id)
        with record_queries(team.runtime) as queries:
            await team.member.get_json("/tasks/board")
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]


async def test_move_reaches_other_open_apps(team, sockets):
    task = await create_task(team.leader)
    await team.runtime.wait_for_background_tasks()
    socket = await sockets.connect(team.member.token)

    await move_task(team.leader, task, "in_progress")

    assert await socket.wait_for_event("data:changed") == {"topics": ["tasks"]}
