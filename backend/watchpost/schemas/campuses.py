from typing import Annotated
from uuid import UUID

from watchpost.schemas.base import Name, Schema, limit_text

Address = Annotated[str, limit_text(200)]


class CampusCreate(Schema):
    id: UUID
    name: Name
    address: Address = ""


class CampusUpdate(Schema):
    name: Name | None = None
    address: Address | None = None
    is_archived: bool | None = None


class CampusRead(Schema):
    id: UUID
    name: str
    address: str
    is_archived: bool
