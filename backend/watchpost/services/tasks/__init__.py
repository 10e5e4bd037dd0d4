"""The task board. These are the functions that other domains call."""

from watchpost.services.tasks.assignees import count_open_tasks, unassign_open_tasks
from watchpost.services.tasks.queries import list_my_open_tasks

__all__ = ["count_open_tasks", "list_my_open_tasks", "unassign_open_tasks"]
