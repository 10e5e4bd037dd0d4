"""A member's own shifts as an iCalendar feed, behind a secret path."""

import secrets
from datetime import UTC, timedelta

import icalendar
from sqlmodel import col, delete, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import NotFoundError
from watchpost.models.calendar_feed import CalendarFeed
from watchpost.models.churches import Church
from watchpost.models.members import Membership, MembershipStatus
from watchpost.models.schedule import AssignmentState, Event, ShiftAssignment
from watchpost.schemas.calendar_feed import CalendarFeedRead
from watchpost.services.actor import Actor
from watchpost.services.duty import Duty, load_duties
from watchpost.services.own_membership import lock_own_membership

HISTORY_DURATION = timedelta(days=90)
REFRESH_INTERVAL = timedelta(hours=1)


class CalendarText(icalendar.vText):
    """Escapes backslashes itself, because `vText` turns one before an N into a line break."""

    def to_ical(self) -> bytes:
        return rb"\\".join(icalendar.vText(part).to_ical() for part in self.split("\\"))


async def read_calendar_feed(session: Session, actor: Actor) -> CalendarFeedRead:
    feed = await session.get(CalendarFeed, actor.id)
    return CalendarFeedRead(path=f"/calendar-feeds/{feed.token}.ics" if feed else None)


async def create_calendar_feed(session: Session, actor: Actor) -> CalendarFeedRead:
    """Create the actor's link, or return the existing one."""
    # Without the lock, a link created during a deactivation would escape its revocation.
    await lock_own_membership(session, actor)
    if await session.get(CalendarFeed, actor.id) is None:
        session.add(CalendarFeed(membership_id=actor.id, token=secrets.token_urlsafe(32)))
        await session.flush()
    return await read_calendar_feed(session, actor)


async def revoke_calendar_feed(session: Session, membership: Membership) -> None:
    await session.exec(delete(CalendarFeed).where(col(CalendarFeed.membership_id) == membership.id))


async def render_calendar_feed(session: Session, token: str) -> bytes:
    owners = await session.exec(
        select(Membership.id, Church)
        .join(CalendarFeed)
        .join(Church)
        .where(CalendarFeed.token == token, Membership.status == MembershipStatus.ACTIVE)
    )
    if (owner := owners.first()) is None:
        raise NotFoundError("The calendar feed does not exist or was revoked.")
    membership_id, church = owner
    duties = await load_duties(
        session,
        church.id,
        col(ShiftAssignment.membership_id) == membership_id,
        col(Event.starts_at) > get_now() - HISTORY_DURATION,
    )
    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Watchpost//Shifts//EN")
    calendar.add("version", "2.0")
    calendar.add("x-wr-calname", CalendarText(f"{church.name} shifts"))
    calendar.add("refresh-interval", icalendar.vDuration(REFRESH_INTERVAL), {"VALUE": "DURATION"})
    for duty in duties:
        calendar.add_component(_build_calendar_event(duty))
    content: bytes = calendar.to_ical()
    return content


def _build_calendar_event(duty: Duty) -> icalendar.Event:
    is_accepted = duty.assignment.state == AssignmentState.ACCEPTED
    event = icalendar.Event()
    event.add("uid", f"{duty.shift.id}.{duty.membership.id}@watchpost")
    event.add("dtstamp", get_now())
    event.add("dtstart", duty.event.starts_at.astimezone(UTC))
    event.add("dtend", duty.event.ends_at.astimezone(UTC))
    event.add("summary", CalendarText(f"{duty.shift.role_name} – {duty.event.title}"))
    location = ", ".join(filter(None, [duty.campus.name, duty.campus.address]))
    event.add("location", CalendarText(location))
    event.add("status", "CONFIRMED" if is_accepted else "TENTATIVE")
    return event
