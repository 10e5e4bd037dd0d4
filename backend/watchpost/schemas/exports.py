from enum import StrEnum


class ExportKind(StrEnum):
    MEMBERS = "members"
    SCHEDULE = "schedule"
    TASKS = "tasks"
    REPORTS = "reports"
