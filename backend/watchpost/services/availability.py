"""A member's own unavailabilities and serving preference."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError, NotFoundError
from watchpost.models.availability import ServingPreference, Unavailability
from watchpost.models.schedule import Event, Shift, ShiftAssignment
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.availability import (
    AvailabilityRead,
    ConflictingShiftRead,
    ServingPreferenceUpdate,
    UnavailabilityCreate,
    UnavailabilityRead,
)
from watchpost.schemas.base import Topic
from watchpost.services.actor import Actor
from watchpost.services.eligibility import build_shift_profile, is_during_unavailability
from watchpost.services.records import acquire_lock, find_retried_create, get_record
from watchpost.services.schedule.slots import IS_UNDECLINED, load_shifts

MAX_UNAVAILABILITY_COUNT = 100


class PastUnavailabilityError(ApiError):
    status_code = 422
    code = "past_unavailability"
    default_message = "endsOn must not be before the church's current date."


class UnavailabilityLimitError(ApiError):
    status_code = 409
    code = "unavailability_limit"
    default_message = f"A member can have at most {MAX_UNAVAILABILITY_COUNT} unavailabilities."


async def read_availability(session: Session, actor: Actor) -> AvailabilityRead:
    preference = await _get_preference(session, actor)
    periods = await _load_upcoming_unavailabilities(session, actor)
    return AvailabilityRead(
        weeks=preference.weeks,
        monthly_maximum=preference.monthly_maximum,
        unavailabilities=await _build_unavailabilities(session, actor, periods),
    )


async def update_serving_preference(
    session: Session, actor: Actor, update: ServingPreferenceUpdate
) -> AvailabilityRead:
    await _lock_availability(session, actor)
    preference = await _get_preference(session, actor)
    preference.weeks = sorted(set(update.weeks))
    preference.monthly_maximum = update.monthly_maximum
    session.add(preference)
    await _emit_availability_changed(session, actor)
    return await read_availability(session, actor)


async def create_unavailability(
    session: Session, actor: Actor, request: UnavailabilityCreate
) -> UnavailabilityRead:
    period = await find_retried_create(session, actor, Unavailability, request.id)
    if period is None:
        if request.ends_on < actor.church.get_today():
            raise PastUnavailabilityError
        await _lock_availability(session, actor)
        if len(await _load_upcoming_unavailabilities(session, actor)) >= MAX_UNAVAILABILITY_COUNT:
            raise UnavailabilityLimitError
        period = Unavailability(
            church_id=actor.church.id,
            created_by_id=actor.id,
            membership_id=actor.id,
            **dict(request),
        )
        session.add(period)
        await _emit_availability_changed(session, actor)
    return (await _build_unavailabilities(session, actor, [period]))[0]


async def delete_unavailability(session: Session, actor: Actor, unavailability_id: UUID) -> None:
    period = await get_record(session, actor, Unavailability, unavailability_id, lock=True)
    if period.membership_id != actor.id:
        raise NotFoundError(f"Unavailability {unavailability_id} does not exist.")
    await session.delete(period)
    await _emit_availability_changed(session, actor)


async def _lock_availability(session: Session, actor: Actor) -> None:
    await acquire_lock(session, f"availability:{actor.id}")


async def _get_preference(session: Session, actor: Actor) -> ServingPreference:
    preference = await session.get(ServingPreference, actor.id)
    return preference or ServingPreference(membership_id=actor.id)


async def _load_upcoming_unavailabilities(
    session: Session, actor: Actor
) -> Sequence[Unavailability]:
    periods = await session.exec(
        select(Unavailability)
        .where(
            Unavailability.membership_id == actor.id,
            Unavailability.ends_on >= actor.church.get_today(),
        )
        .order_by(col(Unavailability.starts_on), col(Unavailability.created_at))
    )
    return periods.all()


async def _build_unavailabilities(
    session: Session, actor: Actor, periods: Sequence[Unavailability]
) -> list[UnavailabilityRead]:
    own_shift_ids = select(ShiftAssignment.shift_id).where(
        ShiftAssignment.membership_id == actor.id, IS_UNDECLINED
    )
    own_shifts = await load_shifts(
        session, actor.church.id, col(Shift.id).in_(own_shift_ids), col(Event.ends_at) > get_now()
    )
    profiles = [
        (build_shift_profile(actor.church, event, shift), event) for shift, event in own_shifts
    ]
    return [
        UnavailabilityRead(
            id=period.id,
            starts_on=period.starts_on,
            ends_on=period.ends_on,
            conflicting_shifts=[
                ConflictingShiftRead(
                    id=profile.shift_id,
                    role_name=profile.role_name,
                    event_id=event.id,
                    event_title=event.title,
                    starts_at=profile.starts_at,
                    ends_at=profile.ends_at,
                )
                for profile, event in profiles
                if is_during_unavailability(profile, period)
            ],
        )
        for period in periods
    ]


async def _emit_availability_changed(session: Session, actor: Actor) -> None:
    await emit_data_changed(session, actor.church.id, Topic.AVAILABILITY, Topic.SCHEDULE)
