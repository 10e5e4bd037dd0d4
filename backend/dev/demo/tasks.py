from dataclasses import dataclass
from uuid import uuid4

from dev.demo.team import DemoTeam
from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.tasks import Task, TaskRepeatRule, TaskStatus
from watchpost.services.tasks.positions import POSITION_STEP

DUE_HOUR = 20
RADIO_CHECKLIST = tuple(f"Radio {number} and its earpiece" for number in range(1, 7))


@dataclass(frozen=True)
class DemoTask:
    title: str
    assignee: str | None
    due_in_days: int | None
    details: str = ""
    status: TaskStatus = TaskStatus.TODO
    is_north_campus: bool = False
    repeat_rule: TaskRepeatRule = TaskRepeatRule.NONE
    checklist: tuple[str, ...] = ()
    done_item_count: int = 0


TASKS = [
    DemoTask(
        "Check AED pads",
        "dana",
        0,
        "Look for the green status light and read the date on each pack of pads.",
        repeat_rule=TaskRepeatRule.MONTHLY,
        checklist=("Lobby AED", "Gym AED", "Children’s wing AED", "Sign the inspection log"),
        done_item_count=2,
    ),
    DemoTask(
        "Test and charge radios",
        "omar",
        4,
        "Do a voice check from the far end of the parking lot, then dock each radio.",
        is_north_campus=True,
        repeat_rule=TaskRepeatRule.WEEKLY,
        checklist=RADIO_CHECKLIST,
    ),
    DemoTask("Replace gym exit sign", "lena", 10, "The sign over the east doors stays dark."),
    DemoTask(
        "Restock first aid kits",
        "maria",
        21,
        "Supplies are in the office closet. Tell Ruth what is running low.",
        is_north_campus=True,
        checklist=("Welcome desk", "Kitchen", "Nursery"),
        done_item_count=1,
    ),
    DemoTask(
        "Update evacuation maps",
        "omar",
        6,
        "Show the new classroom wing and the meeting point in the north lot.",
        TaskStatus.IN_PROGRESS,
        checklist=("Mark up the floor plan", "Print and laminate", "Post in every room"),
        done_item_count=1,
    ),
    DemoTask("Report the dark parking lot light", "maria", -2, status=TaskStatus.IN_PROGRESS),
    DemoTask("Get quotes for a nursery door camera", None, None, status=TaskStatus.IN_PROGRESS),
    DemoTask(
        "Test and charge radios",
        "omar",
        -3,
        status=TaskStatus.DONE,
        is_north_campus=True,
        repeat_rule=TaskRepeatRule.WEEKLY,
        checklist=RADIO_CHECKLIST,
        done_item_count=len(RADIO_CHECKLIST),
    ),
    DemoTask("Tighten the lobby handrail", "jon", -5, status=TaskStatus.DONE),
    DemoTask("Inspect fire extinguishers", "walter", -12, status=TaskStatus.DONE),
]


async def seed_tasks(session: Session, team: DemoTeam) -> None:
    tasks = [_build_task(team, demo, index) for index, demo in enumerate(TASKS)]
    open_ids_by_title = {task.title: task.id for task in tasks if task.completed_at is None}
    for task in tasks:
        if task.completed_at:
            task.successor_id = open_ids_by_title.get(task.title)
    session.add_all(tasks)


def _build_task(team: DemoTeam, demo: DemoTask, index: int) -> Task:
    assignee_id = team.people[demo.assignee].id if demo.assignee else None
    due_at = None if demo.due_in_days is None else team.get_instant(demo.due_in_days, DUE_HOUR)
    is_done = demo.status == TaskStatus.DONE
    return Task(
        church_id=team.church.id,
        created_by_id=team.people["dana"].id,
        created_at=team.get_instant(-14, 9),
        title=demo.title,
        details=demo.details,
        checklist=[
            {"id": str(uuid4()), "text": text, "is_done": item_index < demo.done_item_count}
            for item_index, text in enumerate(demo.checklist)
        ],
        campus_id=(team.north_campus if demo.is_north_campus else team.main_campus).id,
        assignee_id=assignee_id,
        status=demo.status,
        position=index * POSITION_STEP,
        due_at=due_at,
        is_due_alert_sent=due_at is not None and due_at <= get_now(),
        repeat_rule=demo.repeat_rule,
        repeat_anchor_at=due_at,
        completed_at=due_at if is_done else None,
        completed_by_id=assignee_id if is_done else None,
    )
