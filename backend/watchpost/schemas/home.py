from watchpost.schemas.alerts import AlertRead
from watchpost.schemas.announcements import AnnouncementRead
from watchpost.schemas.base import Schema
from watchpost.schemas.chat import ChannelRead
from watchpost.schemas.duty import CurrentDutyRead
from watchpost.schemas.own_shifts import OwnShiftRead
from watchpost.schemas.substitutions import SubstitutionRequestsRead
from watchpost.schemas.tasks import TaskRead


class SetupProgressRead(Schema):
    has_invited_member: bool
    has_created_event: bool
    has_created_task: bool
    has_posted_announcement: bool


class HomeRead(Schema):
    current_duty: CurrentDutyRead | None
    next_shifts: list[OwnShiftRead]
    substitution_requests: SubstitutionRequestsRead
    open_tasks: list[TaskRead]
    unread_channels: list[ChannelRead]
    announcements: list[AnnouncementRead]
    alerts: list[AlertRead]
    unread_alert_count: int
    # Present for an admin of a new church, until every step is done.
    setup_progress: SetupProgressRead | None
