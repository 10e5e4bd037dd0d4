from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import cycle, islice
from uuid import UUID, uuid4

from sqlmodel import col, select

from dev.demo.team import DemoTeam
from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.accolades import Accolade
from watchpost.models.churches import Campus
from watchpost.models.schedule import (
    AssignmentState,
    Event,
    EventType,
    RepeatFrequency,
    Shift,
    ShiftAssignment,
)
from watchpost.schemas.events import EventCreate, EventRepeat
from watchpost.schemas.shifts import RotationUpdate, ShiftDraft
from watchpost.services.schedule.events import insert_event
from watchpost.services.schedule.rotations import save_rotation
from watchpost.services.schedule.slots import ScheduledShift, load_shifts

IMMINENT_TITLE = "Community gathering"
IMMINENT_PEOPLE = ["dana", "omar", "lena", "maria"]
ROTATED_ROLE = "Children’s wing"
ROTATION_ORDER = ["maria", "jon", "priya", "samuel"]


@dataclass(frozen=True)
class DemoShift:
    role_name: str
    slot_count: int
    # First names, which take turns.
    people: list[str]
    accolade_name: str | None = None


@dataclass(frozen=True)
class DemoEvent:
    title: str
    type: EventType
    campus: Campus
    starts_at: datetime
    minutes: int
    shifts: list[DemoShift]
    is_weekly: bool = False


async def seed_schedule(session: Session, team: DemoTeam) -> None:
    accolades = await session.exec(select(Accolade).where(Accolade.church_id == team.church.id))
    accolade_ids = {accolade.name: accolade.id for accolade in accolades}
    turn_orders: dict[tuple[str, str], Iterator[str]] = {}
    for demo_event in _list_events(team):
        request = _build_request(team, demo_event, accolade_ids)
        await insert_event(session, team.people["omar"], request)
        for demo_shift in demo_event.shifts:
            turn_orders[demo_event.title, demo_shift.role_name] = cycle(demo_shift.people)

    shifts = await load_shifts(session, team.church.id)
    _assign_people(session, team, shifts, turn_orders)
    rotated_shifts = await load_shifts(
        session,
        team.church.id,
        col(Shift.role_name) == ROTATED_ROLE,
        col(Event.starts_at) > team.get_instant(2, 0),
    )
    rotation = RotationUpdate(member_ids=[team.people[name].id for name in ROTATION_ORDER])
    await save_rotation(session, team.people["dana"], rotated_shifts[0].shift.id, rotation)


def _list_events(team: DemoTeam) -> list[DemoEvent]:
    first_sunday = -21 - team.get_day(0).isoweekday() % 7
    soon = get_now().replace(second=0, microsecond=0) + timedelta(minutes=47)
    return [
        DemoEvent(
            "Morning service",
            EventType.SERVICE,
            team.main_campus,
            team.get_instant(first_sunday, 9),
            minutes=75,
            is_weekly=True,
            shifts=[
                DemoShift("Sanctuary", 2, ["omar", "samuel", "dana", "samuel"]),
                DemoShift("Parking lot", 1, ["maria", "walter"]),
                DemoShift("Medical", 2, ["jon", "priya"], "CPR"),
            ],
        ),
        DemoEvent(
            "North Campus service",
            EventType.SERVICE,
            team.north_campus,
            team.get_instant(first_sunday, 10, 30),
            minutes=90,
            is_weekly=True,
            shifts=[
                DemoShift("Front doors", 1, ["helen", "marcus"]),
                DemoShift("Medical", 1, ["ruth", "dana", "ruth", "lena"], "CPR"),
            ],
        ),
        DemoEvent(
            "Family night",
            EventType.OTHER,
            team.main_campus,
            team.get_instant(first_sunday + 3, 18, 30),
            minutes=90,
            is_weekly=True,
            shifts=[
                DemoShift("Lobby", 1, ["omar", "dana", "evelyn"]),
                DemoShift(ROTATED_ROLE, 1, ROTATION_ORDER, "Background check"),
            ],
        ),
        DemoEvent(
            "CPR and AED refresher",
            EventType.TRAINING,
            team.main_campus,
            team.get_instant(first_sunday + 41, 9),
            minutes=180,
            shifts=[DemoShift("Attendee", 8, ["omar", "priya", "samuel", "evelyn"])],
        ),
        DemoEvent(
            IMMINENT_TITLE,
            EventType.SERVICE,
            team.main_campus,
            soon - timedelta(minutes=soon.minute % 5),
            minutes=90,
            shifts=[DemoShift("North doors", 4, IMMINENT_PEOPLE)],
        ),
    ]


def _build_request(team: DemoTeam, event: DemoEvent, accolade_ids: dict[str, UUID]) -> EventCreate:
    repeat = EventRepeat(frequency=RepeatFrequency.WEEKLY, until=team.get_day(91))
    return EventCreate(
        id=uuid4(),
        title=event.title,
        type=event.type,
        campus_id=event.campus.id,
        starts_at=event.starts_at,
        ends_at=event.starts_at + timedelta(minutes=event.minutes),
        repeat=repeat if event.is_weekly else None,
        shifts=[
            ShiftDraft(
                role_name=shift.role_name,
                slot_count=shift.slot_count,
                required_accolade_ids=(
                    [accolade_ids[shift.accolade_name]] if shift.accolade_name else []
                ),
            )
            for shift in event.shifts
        ],
    )


def _assign_people(
    session: Session,
    team: DemoTeam,
    shifts: list[ScheduledShift],
    turn_orders: dict[tuple[str, str], Iterator[str]],
) -> None:
    """Staff the past and the next four weeks, leaving some slots open or unanswered."""
    imminent = next(event for _, event in shifts if event.title == IMMINENT_TITLE)
    for shift, event in shifts:
        days_ahead = (team.church.to_local(event.starts_at).date() - team.get_day(0)).days
        if days_ahead > 28 or (shift.role_name == ROTATED_ROLE and days_ahead >= 2):
            continue
        # At any time of the week, the imminent event is the only one with people on duty.
        is_current = get_now() < event.ends_at and event.starts_at < imminent.ends_at
        if is_current and event.id != imminent.id:
            continue
        person_count = min(shift.slot_count, 4)
        if days_ahead > 0 and (shift.role_name, shift.slot_count) == ("Medical", 2):
            person_count = 1
        is_unanswered = days_ahead > 14 or (days_ahead > 0 and shift.role_name == "Parking lot")
        session.add_all(
            ShiftAssignment(
                shift_id=shift.id,
                membership_id=team.people[name].id,
                state=AssignmentState.ASSIGNED if is_unanswered else AssignmentState.ACCEPTED,
                assigned_by_id=team.people["omar"].id,
            )
            for name in islice(turn_orders[event.title, shift.role_name], person_count)
        )
