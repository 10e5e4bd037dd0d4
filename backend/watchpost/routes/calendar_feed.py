from typing import Annotated

from fastapi import APIRouter, Path, Response

from watchpost.routes.dependencies import MemberActor, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.calendar_feed import CalendarFeedRead
from watchpost.services import calendar_feed

router = APIRouter(tags=[Topic.ACCOUNT])


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.get("/me/calendar-feed")
async def read_calendar_feed(session: Transaction, actor: MemberActor) -> CalendarFeedRead:
    return await calendar_feed.read_calendar_feed(session, actor)


@router.put("/me/calendar-feed")
async def create_calendar_feed(session: Transaction, actor: MemberActor) -> CalendarFeedRead:
    return await calendar_feed.create_calendar_feed(session, actor)


@router.delete("/me/calendar-feed", status_code=204)
async def revoke_calendar_feed(session: Transaction, actor: MemberActor) -> None:
    await calendar_feed.revoke_calendar_feed(session, actor.membership)


@router.get("/calendar-feeds/{token}.ics", response_class=CalendarResponse)
async def download_calendar_feed(
    session: Transaction, token: Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,100}$")]
) -> CalendarResponse:
    """For calendar apps, which send no session token."""
    return CalendarResponse(await calendar_feed.render_calendar_feed(session, token))
