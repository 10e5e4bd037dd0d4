from watchpost.schemas.base import ServerEvent, Topic


class DataChanged(ServerEvent):
    event_name = "data:changed"

    topics: list[Topic]


class SessionChanged(ServerEvent):
    """The recipient's session, role or membership changed; `GET /me` says how."""

    event_name = "session:changed"
