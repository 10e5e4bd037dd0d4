"""Chat over HTTP. Sending and catch-up are socket events, in `realtime/client_events.py`."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from watchpost.routes.dependencies import LeaderActor, MemberActor, PageQuery, Transaction
from watchpost.routes.responses import build_media_response
from watchpost.schemas.base import Topic
from watchpost.schemas.chat import (
    ChannelCreate,
    ChannelMembersAdd,
    ChannelMuteUpdate,
    ChannelRead,
    ChannelUpdate,
    Counter,
    DirectChannelCreate,
    MessageHistoryRead,
    MessageRead,
    ReadMarkerUpdate,
)
from watchpost.schemas.members import TeammateRead
from watchpost.services.chat import (
    channel_members,
    channel_state,
    channels,
    history,
    messages,
    summaries,
)

router = APIRouter(tags=[Topic.CHAT])


@router.get("/channels")
async def list_channels(session: Transaction, actor: MemberActor) -> list[ChannelRead]:
    """Most recently active first. A direct channel is listed from its first message."""
    return await channels.list_channels(session, actor)


@router.post("/channels", status_code=201)
async def create_channel(
    session: Transaction, actor: LeaderActor, body: ChannelCreate
) -> ChannelRead:
    return await channels.create_channel(session, actor, body)


@router.post("/channels/direct")
async def open_direct_channel(
    session: Transaction, actor: MemberActor, body: DirectChannelCreate
) -> ChannelRead:
    return await channels.open_direct_channel(session, actor, body.member_id)


@router.get("/channels/{channel_id}")
async def read_channel(session: Transaction, actor: MemberActor, channel_id: UUID) -> ChannelRead:
    return await summaries.read_channel(session, actor, channel_id)


@router.patch("/channels/{channel_id}")
async def rename_channel(
    session: Transaction, actor: LeaderActor, channel_id: UUID, body: ChannelUpdate
) -> ChannelRead:
    return await channels.rename_channel(session, actor, channel_id, body.name)


@router.put("/channels/{channel_id}/read")
async def mark_channel_read(
    session: Transaction, actor: MemberActor, channel_id: UUID, body: ReadMarkerUpdate
) -> ChannelRead:
    return await channel_state.mark_channel_read(session, actor, channel_id, body.sequence)


@router.put("/channels/{channel_id}/mute")
async def set_channel_mute(
    session: Transaction, actor: MemberActor, channel_id: UUID, body: ChannelMuteUpdate
) -> ChannelRead:
    return await channel_state.set_channel_mute(session, actor, channel_id, body.is_muted)


@router.get("/channels/{channel_id}/members")
async def list_channel_members(
    session: Transaction, actor: MemberActor, channel_id: UUID
) -> list[TeammateRead]:
    return await channel_members.list_channel_members(session, actor, channel_id)


@router.post("/channels/{channel_id}/members")
async def add_channel_members(
    session: Transaction, actor: LeaderActor, channel_id: UUID, body: ChannelMembersAdd
) -> list[TeammateRead]:
    return await channel_members.add_channel_members(session, actor, channel_id, body.member_ids)


@router.delete("/channels/{channel_id}/members/{member_id}", status_code=204)
async def remove_channel_member(
    session: Transaction, actor: MemberActor, channel_id: UUID, member_id: UUID
) -> None:
    """A leader removes anyone from a custom channel; a member only themselves."""
    await channel_members.remove_channel_member(session, actor, channel_id, member_id)


@router.get("/channels/{channel_id}/messages")
async def list_messages(
    session: Transaction,
    actor: MemberActor,
    channel_id: UUID,
    page: PageQuery,
    before_sequence: Annotated[Counter | None, Query(alias="beforeSequence")] = None,
) -> MessageHistoryRead:
    """`beforeSequence` continues a history whose cursor the client no longer has."""
    return await history.list_messages(session, actor, channel_id, before_sequence, page)


@router.delete("/messages/{message_id}")
async def delete_message(session: Transaction, actor: MemberActor, message_id: UUID) -> MessageRead:
    return await messages.delete_message(session, actor, message_id)


@router.get("/messages/{message_id}/photo", response_class=FileResponse)
async def download_message_photo(
    session: Transaction, actor: MemberActor, message_id: UUID
) -> FileResponse:
    photo = await history.get_message_photo(session, actor, message_id)
    return build_media_response(session, photo)
