"""The successor of a repeating task."""

from datetime import datetime

from dateutil.relativedelta import relativedelta

from watchpost.clock import get_now
from watchpost.models.churches import Church
from watchpost.models.tasks import Task, TaskRepeatRule


def build_successor(church: Church, task: Task) -> Task:
    """Copy `task` into To-Do with no item done, due one period after it or, if undated, now."""
    now = get_now().replace(second=0, microsecond=0)
    anchor_at = task.repeat_anchor_at or now
    return Task(
        church_id=task.church_id,
        created_by_id=task.created_by_id,
        title=task.title,
        details=task.details,
        checklist=[{**item, "is_done": False} for item in task.checklist],
        campus_id=task.campus_id,
        assignee_id=task.assignee_id,
        due_at=_add_period(church, task.repeat_rule, task.due_at or now, anchor_at),
        repeat_rule=task.repeat_rule,
        repeat_anchor_at=anchor_at,
    )


def _add_period(
    church: Church, rule: TaskRepeatRule, due_at: datetime, anchor_at: datetime
) -> datetime:
    anchor = church.to_local(anchor_at)
    periods = {
        TaskRepeatRule.DAILY: relativedelta(days=1),
        TaskRepeatRule.WEEKLY: relativedelta(weeks=1),
        # `day` is clamped to the length of the month.
        TaskRepeatRule.MONTHLY: relativedelta(months=1, day=anchor.day),
    }
    next_day = church.to_local(due_at).date() + periods[rule]
    return church.to_instant(datetime.combine(next_day, anchor.time()))
