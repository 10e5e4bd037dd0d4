from datetime import date, datetime

from watchpost.schemas.accolades import HeldAccoladeRead
from watchpost.schemas.base import Schema
from watchpost.schemas.eligibility import AssignmentWarning
from watchpost.schemas.members import TeammateRead


class CandidateRead(TeammateRead):
    """`isBestFit` means no warning, of the event's campus, and has not declined the shift."""

    is_best_fit: bool
    is_of_campus: bool
    has_declined: bool
    last_served_on: date | None
    # Their undeclined shifts in the month of the event.
    month_shift_count: int
    accolades: list[HeldAccoladeRead]
    warnings: list[AssignmentWarning]


class ShiftCandidatesRead(Schema):
    """`candidates` holds every teammate who is not on the shift, best fits first."""

    role_name: str
    starts_at: datetime
    required_accolade_names: list[str]
    slot_count: int
    open_count: int
    is_full: bool
    candidates: list[CandidateRead]
