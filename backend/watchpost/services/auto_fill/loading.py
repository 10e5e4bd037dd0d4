"""The database state that proposing and publishing both check."""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from watchpost.database import Session
from watchpost.models.churches import Church
from watchpost.models.schedule import AssignmentState
from watchpost.services.auto_fill.candidate_index import OpenShift, Volunteer
from watchpost.services.eligibility import (
    build_shift_profile,
    load_person_profiles,
    load_required_accolades,
)
from watchpost.services.people import load_campus_ids
from watchpost.services.schedule.slots import ScheduledShift, count_slots, load_assignments


async def load_open_shifts(
    session: Session, church: Church, scheduled_shifts: Sequence[ScheduledShift]
) -> list[OpenShift]:
    shift_ids = [shift.id for shift, _ in scheduled_shifts]
    required_accolades = await load_required_accolades(session, shift_ids)
    assignments = await load_assignments(session, shift_ids)
    return [
        OpenShift(
            profile=build_shift_profile(church, event, shift, required_accolades[shift.id]),
            campus_id=event.campus_id,
            open_count=count_slots(shift, assignments[shift.id]).open_count,
            declined_ids=[
                assignment.membership_id
                for assignment in assignments[shift.id]
                if assignment.state == AssignmentState.DECLINED
            ],
        )
        for shift, event in scheduled_shifts
    ]


async def load_volunteers(
    session: Session,
    church: Church,
    membership_ids: Collection[UUID],
    days: Collection[date],
) -> list[Volunteer]:
    """Load what checks need from the earliest to the latest of `days`."""
    profiles = await load_person_profiles(session, church, membership_ids, min(days), max(days))
    campus_ids = await load_campus_ids(session, membership_ids)
    return [
        Volunteer(membership_id, campus_ids[membership_id], profile)
        for membership_id, profile in profiles.items()
    ]
