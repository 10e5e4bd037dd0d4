from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from watchpost.models.incidents import IncidentCategory, IncidentState
from watchpost.schemas.base import Page, RequestTime, Schema, limit_text
from watchpost.schemas.campuses import CampusRead
from watchpost.schemas.members import PersonRead

MAX_PHOTO_COUNT = 10
MIN_NARRATIVE_LENGTH = 20
MAX_NARRATIVE_LENGTH = 5000
MAX_PEOPLE_INVOLVED_LENGTH = 2000
MAX_REVISION = 1_000_000_000


def _remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


PhotoIds = Annotated[
    list[UUID], Field(max_length=MAX_PHOTO_COUNT), AfterValidator(_remove_duplicates)
]
Severity = Annotated[int, Field(ge=1, le=4, description="1 low, 2 moderate, 3 high, 4 critical")]
Revision = Annotated[int, Field(ge=0, le=MAX_REVISION)]


class IncidentContent(Schema):
    """Everything on the form. An omitted field is saved as empty."""

    title: Annotated[str, limit_text(120)] = ""
    occurred_at: RequestTime | None = None
    campus_id: UUID | None = None
    shift_id: UUID | None = None
    category: IncidentCategory | None = None
    severity: Severity | None = None
    location: Annotated[str, limit_text(200)] = ""
    narrative: Annotated[str, limit_text(MAX_NARRATIVE_LENGTH, multiline=True)] = ""
    people_involved: Annotated[str, limit_text(MAX_PEOPLE_INVOLVED_LENGTH, multiline=True)] = ""
    photo_ids: PhotoIds = Field(default_factory=list)


class IncidentSave(Schema):
    base_revision: Revision = Field(
        description="The last revision that the server gave this phone; 0 for a new draft."
    )
    revision: Revision = Field(description="The phone increments it with each local change.")
    content: IncidentContent

    @model_validator(mode="after")
    def validate_revision_order(self) -> Self:
        if self.revision <= self.base_revision:
            raise ValueError("revision must be greater than baseRevision")
        return self


class DraftSaveOutcome(StrEnum):
    SAVED = "saved"
    # Another phone changed the draft first. The content is in a second draft, under `id`.
    SAVED_AS_COPY = "saved_as_copy"
    # Nothing changed, because this phone has already saved `revision`, which is not older.
    SUPERSEDED = "superseded"
    ALREADY_SUBMITTED = "already_submitted"


class DraftSaveRead(Schema):
    outcome: DraftSaveOutcome
    id: UUID = Field(description="The id to use from now on.")
    revision: int = Field(description="The baseRevision of the next save.")


class SubmissionRead(Schema):
    id: UUID = Field(description="A new id if another phone had changed the draft.")
    number: str


class IncidentShiftRead(Schema):
    id: UUID
    role_name: str
    event_title: str
    campus_id: UUID
    starts_at: datetime
    ends_at: datetime


class IncidentPhotoRead(Schema):
    id: UUID
    # None for a draft's photo that has not been uploaded yet.
    url: str | None


class IncidentDraftRead(Schema):
    id: UUID
    revision: int
    updated_at: datetime
    title: str
    occurred_at: datetime | None
    campus_id: UUID | None
    shift_id: UUID | None
    shift: IncidentShiftRead | None
    category: IncidentCategory | None
    severity: int | None
    location: str
    narrative: str
    people_involved: str
    photos: list[IncidentPhotoRead]
    # None for members, whether or not a link exists.
    is_linked_to_watchlist: bool | None


class IncidentSnapshot(Schema):
    """A report exactly as filed. Stored snapshots cannot change, so a new field needs a default."""

    number: str
    title: str
    display_title: str
    occurred_at: datetime
    campus_id: UUID
    campus_name: str
    shift: IncidentShiftRead | None
    category: IncidentCategory
    severity: int
    location: str
    narrative: str
    people_involved: str
    photo_ids: list[UUID]
    submitted_at: datetime
    submitter_id: UUID
    submitter_name: str


class IncidentAudienceRead(Schema):
    """The author, leaders and admins read a report; so does every member if `is_team_wide`."""

    is_team_wide: bool
    reader_count: int


class FollowUpCreate(Schema):
    id: UUID
    body: Annotated[str, limit_text(5000, min_length=1, multiline=True)]


class FollowUpRead(Schema):
    id: UUID
    author: PersonRead
    body: str
    created_at: datetime


class IncidentRead(Schema):
    id: UUID
    state: IncidentState
    snapshot: IncidentSnapshot
    submitter: PersonRead
    photos: list[IncidentPhotoRead]
    follow_ups: list[FollowUpRead]
    closed_at: datetime | None
    closed_by: PersonRead | None
    audience: IncidentAudienceRead
    # True if the caller may add follow-ups, close, reopen, export and link.
    can_review: bool
    # None for members, whether or not a link exists.
    is_linked_to_watchlist: bool | None


class IncidentTab(StrEnum):
    ALL = "all"
    SUBMISSIONS = "submissions"
    DRAFTS = "drafts"


@dataclass(frozen=True)
class IncidentFilters:
    tab: IncidentTab
    search: str
    campus_id: UUID | None
    category: IncidentCategory | None
    severity: int | None
    state: Literal["submitted", "closed"] | None
    from_date: date | None
    to_date: date | None


class IncidentSummaryRead(Schema):
    id: UUID
    state: IncidentState
    number: str | None
    display_title: str
    excerpt: str
    occurred_at: datetime | None
    campus_name: str | None
    category: IncidentCategory | None
    severity: int | None
    photo_count: int
    author: PersonRead
    updated_at: datetime
    revision: int = Field(description="Tells a phone whether its copy of a draft is current.")


class IncidentCountsRead(Schema):
    draft_count: int
    # The reports that the caller can read and that are not closed.
    open_count: int


class IncidentPage(Page[IncidentSummaryRead]):
    counts: IncidentCountsRead


class IncidentFormDefaultsRead(Schema):
    occurred_at: datetime
    campus_id: UUID | None
    shift_id: UUID | None
    campuses: list[CampusRead]
    shifts: list[IncidentShiftRead]
    audience: IncidentAudienceRead


class SharingImpactRead(Schema):
    """What team-wide sharing exposes, and to how many people who are not leaders or admins."""

    report_count: int
    member_count: int
