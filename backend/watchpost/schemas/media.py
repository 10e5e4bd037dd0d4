from uuid import UUID

from watchpost.schemas.base import Schema


class MediaRead(Schema):
    id: UUID
    content_type: str
    byte_count: int
    width: int | None
    height: int | None
