from watchpost.schemas.base import Schema


class CalendarFeedRead(Schema):
    # Relative to the server's address. None while the member has no link.
    path: str | None
