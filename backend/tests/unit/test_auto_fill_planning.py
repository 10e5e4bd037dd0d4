"""Compares the planner with an exhaustive search that states the rules independently."""

import itertools
import random
from collections import Counter
from copy import deepcopy
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID, uuid4

import pytest

from watchpost.models.accolades import Accolade
from watchpost.models.availability import Unavailability
from watchpost.schemas.accolades import AccoladeStatus, HeldAccoladeRead
from watchpost.services.auto_fill.candidate_index import OpenShift, Volunteer
from watchpost.services.auto_fill.flow import choose_people
from watchpost.services.auto_fill.planning import plan_shifts
from watchpost.services.eligibility import PersonProfile, ShiftProfile

DAYS = [date(2027, 6, 20), date(2027, 6, 27), date(2027, 7, 4), date(2027, 7, 11)]
WEEKS_BY_DAY = dict(zip(DAYS, [3, 4, 1, 2], strict=True))
CAMPUS_IDS = [UUID(int=1), UUID(int=2)]
CPR = Accolade(church_id=uuid4(), name="CPR")


def build_shift(day, *, needs_cpr=False, day_count=1):
    last_day = day + timedelta(days=day_count - 1)
    return ShiftProfile(
        shift_id=uuid4(),
        role_name="North doors",
        event_title="Morning service",
        starts_at=datetime.combine(day, time(9), UTC),
        ends_at=datetime.combine(last_day, time(11), UTC),
        first_day=day,
        last_day=last_day,
        required_accolades=[CPR] if needs_cpr else [],
    )


def build_volunteer(*, has_cpr=False, expires_on=None, campus_ids=CAMPUS_IDS):
    profile = PersonProfile()
    if has_cpr:
        profile.accolades[CPR.id] = HeldAccoladeRead(
            accolade_id=CPR.id,
            name=CPR.name,
            granted_on=date(2020, 1, 1),
            expires_on=expires_on,
            status=AccoladeStatus.VALID,
        )
    return Volunteer(uuid4(), campus_ids, profile)


def generate_volunteer(generator):
    volunteer = build_volunteer(
        has_cpr=generator.random() < 0.7,
        expires_on=generator.choice([None, *DAYS]),
        campus_ids=generator.sample(CAMPUS_IDS, generator.choice([1, 2, 2])),
    )
    profile = volunteer.profile
    profile.weeks = generator.sample([1, 2, 3, 4], generator.choice([3, 4]))
    profile.monthly_maximum = generator.choice([None, 1, 2])
    for day in generator.sample(DAYS, generator.choice([0, 0, 1])):
        profile.unavailabilities.append(Unavailability(starts_on=day, ends_on=day))
    for day in generator.sample(DAYS, generator.choice([0, 0, 1, 2])):
        profile.record_assignment(build_shift(day))
    return volunteer


def generate_shift(generator, volunteers):
    return OpenShift(
        profile=build_shift(generator.choice(DAYS), needs_cpr=generator.random() < 0.4),
        campus_id=generator.choice(CAMPUS_IDS),
        open_count=generator.choice([1, 1, 2]),
        declined_ids=[volunteer.id for volunteer in volunteers if generator.random() < 0.1],
    )


def is_eligible(volunteer, shift):
    day, profile = shift.profile.first_day, volunteer.profile
    cpr = profile.accolades.get(CPR.id)
    is_qualified = cpr is not None and (cpr.expires_on or date.max) >= day
    return (
        shift.campus_id in volunteer.campus_ids
        and volunteer.id not in shift.declined_ids
        and (is_qualified or not shift.profile.required_accolades)
        and WEEKS_BY_DAY[day] in profile.weeks
        and all(period.starts_on != day for period in profile.unavailabilities)
    )


def list_shift_choices(shift, volunteers):
    eligible_ids = [volunteer.id for volunteer in volunteers if is_eligible(volunteer, shift)]
    return [
        set(choice)
        for size in range(shift.open_count + 1)
        for choice in itertools.combinations(eligible_ids, size)
    ]


def compute_score(shifts, volunteers, choices):
    """Return the filled count and the negated sum of squared loads, or None if a rule is broken."""
    squared_load_sum = 0
    for volunteer in volunteers:
        new_days = [
            shift.profile.first_day
            for shift, choice in zip(shifts, choices, strict=True)
            if volunteer.id in choice
        ]
        days = new_days + [shift.first_day for shift in volunteer.profile.shifts.values()]
        month_counts = Counter(day.month for day in days)
        maximum = volunteer.profile.monthly_maximum or len(days)
        if len(set(days)) < len(days) or any(month_counts[day.month] > maximum for day in new_days):
            return None
        squared_load_sum += len(days) ** 2
    return sum(map(len, choices)), -squared_load_sum


def run_planner(shifts, volunteers):
    plans = plan_shifts(shifts, deepcopy(volunteers), DAYS[0], DAYS[-1], choose_people)
    return [set(plan.membership_ids) for plan in plans]


@pytest.mark.parametrize("seed", range(200))
def test_plan_scores_as_well_as_the_best_of_all_assignments(seed):
    generator = random.Random(seed)
    volunteers = [generate_volunteer(generator) for _ in range(generator.randint(2, 4))]
    shifts = [generate_shift(generator, volunteers) for _ in range(generator.randint(3, 6))]
    allowed_choices = [list_shift_choices(shift, volunteers) for shift in shifts]
    scores = (
        compute_score(shifts, volunteers, choices)
        for choices in itertools.product(*allowed_choices)
    )

    choices = run_planner(shifts, volunteers)

    assert all(choice in allowed for choice, allowed in zip(choices, allowed_choices, strict=True))
    assert compute_score(shifts, volunteers, choices) == max(filter(None, scores))


def test_each_persons_shifts_are_spread_over_the_months():
    shifts = [OpenShift(build_shift(day), CAMPUS_IDS[0], 1) for day in DAYS]

    choices = run_planner(shifts, [build_volunteer(), build_volunteer()])

    assert choices[0] != choices[1]
    assert choices[2] != choices[3]


@pytest.mark.parametrize("overnight_needs_cpr", [True, False])
def test_overnight_shift_and_the_next_days_shift_get_different_people(overnight_needs_cpr):
    profiles = [
        build_shift(DAYS[0], needs_cpr=overnight_needs_cpr, day_count=2),
        build_shift(DAYS[0] + timedelta(days=1), needs_cpr=not overnight_needs_cpr),
    ]
    cpr_holder, busier_volunteer = build_volunteer(has_cpr=True), build_volunteer()
    for day in DAYS[1:]:
        busier_volunteer.profile.record_assignment(build_shift(day))

    choices = run_planner(
        [OpenShift(profile, CAMPUS_IDS[0], 1) for profile in profiles],
        [cpr_holder, busier_volunteer],
    )

    assert set.union(*choices) == {cpr_holder.id, busier_volunteer.id}
