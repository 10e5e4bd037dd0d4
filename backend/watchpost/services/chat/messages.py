"""Sending and deleting messages. Both lock the channel row, which orders them for everyone."""

from uuid import UUID

from watchpost.database import Session
from watchpost.errors import ApiError, ForbiddenError, IdConflictError
from watchpost.models.audit import AuditAction
from watchpost.models.chat import Channel, Message, MessageStatus
from watchpost.models.churches import Campus
from watchpost.models.media import MediaPurpose
from watchpost.models.members import Membership
from watchpost.realtime.emit import emit_to_members
from watchpost.schemas.chat import MessageCreate, MessageCreated, MessageDeleted, MessageRead
from watchpost.services.actor import Actor
from watchpost.services.audit import record_audit_entry
from watchpost.services.chat.access import build_member_condition, can_remove_messages, get_channel
from watchpost.services.chat.alerts import schedule_channel_alert
from watchpost.services.chat.history import build_message
from watchpost.services.chat.summaries import can_send, read_channel
from watchpost.services.media import attach_media, detach_media
from watchpost.services.people import build_person
from watchpost.services.records import find_retried_create, get_record


class ChannelReadOnlyError(ApiError):
    status_code = 409
    code = "channel_read_only"
    default_message = "The channel's campus is archived, or its other member is deactivated."


async def send_message(session: Session, actor: Actor, request: MessageCreate) -> MessageRead:
    sender = build_person(actor.membership)
    if retried_message := await find_retried_create(session, actor, Message, request.id):
        if retried_message.channel_id != request.channel_id:
            raise IdConflictError
        return build_message(actor, retried_message, sender)

    channel = await get_channel(session, actor, request.channel_id, lock=True)
    await _require_writable_channel(session, actor, channel)
    message = Message(
        id=request.id,
        church_id=actor.church.id,
        created_by_id=actor.id,
        channel_id=channel.id,
        sequence=channel.last_sequence + 1,
        revision=channel.last_revision + 1,
        body=request.body,
    )
    if request.photo_id:
        [photo] = await attach_media(session, actor, [request.photo_id], MediaPurpose.CHAT)
        message.photo_id = photo.id
        message.photo_width, message.photo_height = photo.width, photo.height

    sent_message = build_message(actor, message, sender)
    event = MessageCreated(**dict(sent_message))
    await emit_to_members(session, event, build_member_condition(channel.id))

    session.add(message)
    channel.last_sequence, channel.last_revision = message.sequence, message.revision
    schedule_channel_alert(session, channel)
    return sent_message


async def delete_message(session: Session, actor: Actor, message_id: UUID) -> MessageRead:
    """Erase the content, and give the tombstone a new revision so that catch-up delivers it."""
    message = await get_record(session, actor, Message, message_id, lock=True)
    channel = await get_channel(session, actor, message.channel_id, lock=True)
    is_own_message = message.created_by_id == actor.id
    if not (is_own_message or can_remove_messages(actor, channel.kind)):
        raise ForbiddenError("Only its sender, or a leader in a group channel, deletes a message.")
    sender = build_person(await get_record(session, actor, Membership, message.created_by_id))
    if message.status != MessageStatus.VISIBLE:
        return build_message(actor, message, sender)

    if not is_own_message:
        label = f"{sender.name} in {(await read_channel(session, actor, channel.id)).name}"
        record_audit_entry(session, actor, AuditAction.MESSAGE_REMOVED, message.id, label)
    if message.photo_id:
        await detach_media(session, [message.photo_id])
    channel.last_revision += 1
    message.revision = channel.last_revision
    message.status = MessageStatus.DELETED if is_own_message else MessageStatus.REMOVED
    message.body = ""
    message.photo_id = message.photo_width = message.photo_height = None

    tombstone = build_message(actor, message, sender)
    event = MessageDeleted(**dict(tombstone))
    await emit_to_members(session, event, build_member_condition(channel.id))
    return tombstone


async def _require_writable_channel(session: Session, actor: Actor, channel: Channel) -> None:
    other_member_id = (
        channel.second_member_id if channel.first_member_id == actor.id else channel.first_member_id
    )
    campus = await session.get(Campus, channel.campus_id) if channel.campus_id else None
    other_member = await session.get(Membership, other_member_id) if other_member_id else None
    if not can_send(
        is_campus_archived=campus.is_archived if campus else None,
        other_member_status=other_member.status if other_member else None,
    ):
        raise ChannelReadOnlyError
