from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from watchpost.models.users import DevicePlatform
from watchpost.schemas.base import Schema


class DeviceRead(Schema):
    id: UUID
    name: str
    signed_in_at: datetime
    # Accurate to an hour.
    last_used_at: datetime
    is_current: bool
    has_push_token: bool


class PushTokenUpdate(Schema):
    # The alphabet of APNs and FCM tokens. The relay puts an APNs token into a URL path.
    token: Annotated[str, StringConstraints(max_length=1024, pattern=r"^[A-Za-z0-9_:-]+$")]
    platform: DevicePlatform
