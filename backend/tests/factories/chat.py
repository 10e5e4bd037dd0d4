from typing import Any

from tests.factories.team import Person, Team, generate_id
from tests.sockets import RecordingSocket
from watchpost.schemas.chat import MessageCreate
from watchpost.services.chat.messages import send_message
from watchpost.services.sessions import authenticate_token


async def find_channel(person: Person, kind: str = "church") -> dict[str, Any]:
    return next(item for item in await person.get_json("/channels") if item["kind"] == kind)


async def find_channel_id(person: Person, kind: str = "church") -> str:
    return (await find_channel(person, kind))["id"]


async def create_channel(leader: Person, *members: Person, name: str = "Parking team") -> str:
    body = {"id": generate_id(), "name": name, "memberIds": [member.id for member in members]}
    return (await leader.post_json("/channels", body))["id"]


async def open_direct_channel(person: Person, other_person: Person) -> str:
    return (await person.post_json("/channels/direct", {"memberId": other_person.id}))["id"]


def build_message(channel_id: str, body: str = "Radio check", **overrides: Any) -> dict[str, Any]:
    return {"id": generate_id(), "channelId": channel_id, "body": body, **overrides}


async def store_message(
    team: Team, sender: Person, channel_id: str, body: str = "Radio check", **overrides: Any
) -> dict[str, Any]:
    """Send a message without a socket."""
    request = MessageCreate.model_validate(build_message(channel_id, body, **overrides))
    async with team.runtime.begin_transaction() as session:
        actor = (await authenticate_token(session, sender.token)).require_actor()
        message = await send_message(session, actor, request)
    return message.model_dump(mode="json")


async def emit_message(socket: RecordingSocket, message: Any) -> dict[str, Any]:
    """Emit `message:send` and return the acknowledgement."""
    return await socket.client.call("message:send", message)


async def emit_join(
    socket: RecordingSocket, channel_id: str, after_revision: int | None = None
) -> dict[str, Any]:
    payload = {"channelId": channel_id, "afterRevision": after_revision}
    return await socket.client.call("join", payload)


async def list_bodies(person: Person, channel_id: str) -> list[str]:
    """List the text of the latest messages, oldest first."""
    history = await person.get_json(f"/channels/{channel_id}/messages")
    return [message["body"] for message in reversed(history["items"])]
