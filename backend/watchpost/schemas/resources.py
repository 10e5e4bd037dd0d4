from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, HttpUrl

from watchpost.models.resources import ResourceKind
from watchpost.schemas.base import Name, Schema, Title, limit_text
from watchpost.schemas.members import PersonRead

MAX_SOP_LENGTH = 20_000

ResourceVersion = Annotated[int, Field(ge=1, lt=2**31)]


class ResourceSopContent(Schema):
    kind: Literal["sop"]
    # Markdown.
    body: Annotated[str, limit_text(MAX_SOP_LENGTH, min_length=1, multiline=True)]


class ResourceFileContent(Schema):
    """`mediaId` names an upload with the purpose `resource_pdf` or `resource_video`."""

    kind: Literal["pdf", "video"]
    media_id: UUID


class ResourceLinkContent(Schema):
    kind: Literal["link"]
    url: HttpUrl


ResourceContent = ResourceSopContent | ResourceFileContent | ResourceLinkContent


class ResourceCreate(Schema):
    id: UUID
    folder: Name
    title: Title
    is_pinned: bool = False
    content: ResourceContent = Field(discriminator="kind")


class ResourceRevision(Schema):
    """`baseVersion` is the version that the editor opened."""

    base_version: ResourceVersion
    requires_retraining: bool
    content: ResourceContent = Field(discriminator="kind")


class ResourceUpdate(Schema):
    """Omitted fields are unchanged. Only `revision` can create a version."""

    folder: Name | None = None
    title: Title | None = None
    is_pinned: bool | None = None
    revision: ResourceRevision | None = None


class ResourceFolderRename(Schema):
    """If a folder named `newName` exists, the two are merged."""

    name: Name
    new_name: Name


class ResourceAcknowledgementCreate(Schema):
    """`version` is the one that the member has on screen."""

    version: ResourceVersion


class TrainingState(StrEnum):
    UNTRAINED = "untrained"
    TRAINED = "trained"
    # Trained on an earlier version, and a leader has since required retraining.
    OUTDATED = "outdated"


class TrainingRead(Schema):
    """One member's state, with their latest acknowledgement if there is one."""

    state: TrainingState
    version: int | None
    trained_at: datetime | None


class ResourceFileRead(Schema):
    media_id: UUID
    # A path on the API, which needs the session token.
    url: str
    content_type: str
    byte_count: int


class ResourceRead(Schema):
    """Exactly one of `body`, `url` and `file` is present."""

    id: UUID
    folder: str
    title: str
    kind: ResourceKind
    is_pinned: bool
    version: int
    body: str | None
    url: str | None
    file: ResourceFileRead | None
    updated_at: datetime
    updated_by: PersonRead
    # The caller's own.
    training: TrainingRead
    can_edit: bool


class OfflineResourcesRead(Schema):
    """`resources` holds every resource. `files` holds the pinned PDFs, to download and keep."""

    resources: list[ResourceRead]
    files: list[ResourceFileRead]


class MemberTrainingRead(TrainingRead):
    person: PersonRead


class ResourceTrainingRead(Schema):
    """Every active member, by name. `untrained` includes the state `outdated`."""

    trained: list[MemberTrainingRead]
    untrained: list[MemberTrainingRead]
