from uuid import UUID

from fastapi import APIRouter

from watchpost.routes.dependencies import LeaderActor, MemberActor, PageQuery, Transaction
from watchpost.schemas.announcements import (
    AnnouncementCreate,
    AnnouncementDetailRead,
    AnnouncementRead,
    AnnouncementUpdate,
)
from watchpost.schemas.base import Page, Topic
from watchpost.services import announcements

router = APIRouter(prefix="/announcements", tags=[Topic.ANNOUNCEMENTS])


@router.get("")
async def list_announcements(
    session: Transaction, actor: MemberActor, page: PageQuery
) -> Page[AnnouncementRead]:
    return await announcements.list_announcements(session, actor, page)


@router.post("", status_code=201)
async def create_announcement(
    session: Transaction, actor: LeaderActor, body: AnnouncementCreate
) -> AnnouncementRead:
    return await announcements.create_announcement(session, actor, body)


@router.get("/{announcement_id}")
async def read_announcement(
    session: Transaction, actor: MemberActor, announcement_id: UUID
) -> AnnouncementDetailRead:
    return await announcements.read_announcement(session, actor, announcement_id)


@router.put("/{announcement_id}")
async def update_announcement(
    session: Transaction, actor: LeaderActor, announcement_id: UUID, body: AnnouncementUpdate
) -> AnnouncementRead:
    return await announcements.update_announcement(session, actor, announcement_id, body)


@router.delete("/{announcement_id}", status_code=204)
async def delete_announcement(
    session: Transaction, actor: LeaderActor, announcement_id: UUID
) -> None:
    await announcements.delete_announcement(session, actor, announcement_id)


@router.post("/{announcement_id}/read", status_code=204)
async def mark_announcement_read(
    session: Transaction, actor: MemberActor, announcement_id: UUID
) -> None:
    """Also marks the announcement's alert read."""
    await announcements.mark_announcement_read(session, actor, announcement_id)
