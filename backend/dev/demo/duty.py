from datetime import timedelta
from uuid import uuid4

from sqlmodel import col

from dev.demo.team import DemoTeam
from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.schedule import Event, ShiftAssignment
from watchpost.models.users import DevicePlatform, DeviceSession
from watchpost.schemas.substitutions import SubstitutionRequestCreate
from watchpost.services.duty import create_check_in, load_current_duties, load_duties
from watchpost.services.substitutions.requests import create_substitution_request

# The test logins register a phone when they sign in. Walter shows as unreachable.
NAMES_WITHOUT_PUSH_DEVICE = {"dana", "omar", "maria", "walter"}


async def seed_duty(session: Session, team: DemoTeam) -> None:
    """Add push devices, a check-in and a substitution request, after `seed_schedule`."""
    session.add_all(
        DeviceSession(
            user_id=person.membership.user_id,
            device_name="iPhone",
            push_token=uuid4().hex,
            push_platform=DevicePlatform.IOS,
        )
        for name, person in team.people.items()
        if person.membership.user_id and name not in NAMES_WITHOUT_PUSH_DEVICE
    )

    lena, samuel = team.people["lena"], team.people["samuel"]
    is_lena = col(ShiftAssignment.membership_id) == lena.id
    for duty in await load_current_duties(session, team.church.id, is_lena):
        await create_check_in(session, lena, duty.assignment.id)

    next_duty, *_ = await load_duties(
        session,
        team.church.id,
        col(ShiftAssignment.membership_id) == samuel.id,
        col(Event.starts_at) > get_now() + timedelta(hours=3),
    )
    request = SubstitutionRequestCreate(
        id=uuid4(), shift_id=next_duty.shift.id, note="Visiting my daughter that day."
    )
    await create_substitution_request(session, samuel, request)
