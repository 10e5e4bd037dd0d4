"""The Home screen, composed from the domains that it shows."""

from datetime import timedelta

from sqlalchemy import exists
from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.announcements import Announcement
from watchpost.models.members import Membership
from watchpost.models.schedule import Event
from watchpost.models.tasks import Task
from watchpost.schemas.home import HomeRead, SetupProgressRead
from watchpost.services.actor import Actor
from watchpost.services.alert_inbox import count_unread_alerts, list_alerts
from watchpost.services.announcements import list_announcements
from watchpost.services.chat.summaries import list_unread_channels
from watchpost.services.duty import read_current_duty
from watchpost.services.pagination import PageRequest
from watchpost.services.schedule.own_shifts import list_next_shifts
from watchpost.services.substitutions.requests import list_substitution_requests
from watchpost.services.tasks.queries import list_my_open_tasks

SECTION_SIZE = 3
# A church that never uses one of the features is not prompted for it forever.
SETUP_PERIOD = timedelta(days=30)


async def read_home(session: Session, actor: Actor) -> HomeRead:
    first_page = PageRequest(cursor=None, limit=SECTION_SIZE)
    return HomeRead(
        current_duty=await read_current_duty(session, actor),
        next_shifts=await list_next_shifts(session, actor, SECTION_SIZE),
        substitution_requests=await list_substitution_requests(session, actor),
        open_tasks=await list_my_open_tasks(session, actor, SECTION_SIZE),
        unread_channels=await list_unread_channels(session, actor),
        announcements=(await list_announcements(session, actor, first_page)).items,
        alerts=(await list_alerts(session, actor, first_page)).items,
        unread_alert_count=(await count_unread_alerts(session, actor)).unread_count,
        setup_progress=await _read_setup_progress(session, actor),
    )


async def _read_setup_progress(session: Session, actor: Actor) -> SetupProgressRead | None:
    church = actor.church
    if not actor.is_admin or get_now() - church.created_at > SETUP_PERIOD:
        return None
    rows = await session.exec(
        select(
            exists().where(
                col(Membership.church_id) == church.id,
                col(Membership.id) != actor.id,
                col(Membership.email).is_not(None),
            ),
            exists().where(col(Event.church_id) == church.id),
            exists().where(col(Task.church_id) == church.id),
            exists().where(col(Announcement.church_id) == church.id),
        )
    )
    has_member, has_event, has_task, has_announcement = steps = rows.one()
    if all(steps):
        return None
    return SetupProgressRead(
        has_invited_member=has_member,
        has_created_event=has_event,
        has_created_task=has_task,
        has_posted_announcement=has_announcement,
    )
