"""The events that a client emits. Each is published in OpenAPI under `ClientEvents`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

from watchpost.database import Session
from watchpost.schemas.base import Schema
from watchpost.schemas.chat import ChannelJoin, MessageChangesRead, MessageCreate, MessageRead
from watchpost.services.actor import Actor
from watchpost.services.chat.history import list_message_changes
from watchpost.services.chat.messages import send_message


@dataclass(frozen=True)
class ClientEvent:
    name: str
    request_schema: type[Schema]
    # A refusal is acknowledged with `ErrorRead` instead.
    acknowledgement_schema: type[Schema]
    service_function: Callable[[Session, Actor, Any], Awaitable[Schema]]


CLIENT_EVENTS = [
    ClientEvent("join", ChannelJoin, MessageChangesRead, list_message_changes),
    ClientEvent("message:send", MessageCreate, MessageRead, send_message),
]
