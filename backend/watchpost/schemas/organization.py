from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from watchpost.models.churches import AlertKind
from watchpost.schemas.base import Name, Schema


def _normalize_alert_kinds(kinds: list[AlertKind]) -> list[AlertKind]:
    return [kind for kind in AlertKind if kind in kinds]


AlertKinds = Annotated[
    list[AlertKind], Field(max_length=len(AlertKind)), AfterValidator(_normalize_alert_kinds)
]
EmergencyNumber = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=30, pattern=r"^\+?\(?[0-9][0-9(). -]*[0-9]$"
    ),
]


class ChurchUpdate(Schema):
    name: Name | None = None
    allow_profile_photos: bool | None = None
    share_reports_team_wide: bool | None = None
    alert_kinds: AlertKinds | None = None
    emergency_number: EmergencyNumber | None = None
