from datetime import UTC, datetime, timedelta

from tests.factories.schedule import create_shift, list_alerts
from watchpost.jobs.runner import run_job
from watchpost.services.schedule.reminders import send_shift_reminders

SUNDAY_MORNING = datetime(2027, 3, 7, 15, tzinfo=UTC)


async def list_reminder_times(team, clock, person):
    """Run the job every 6 hours for a week, and list each alert's local day and hour."""
    for _ in range(28):
        await run_job(team.runtime, send_shift_reminders)
        clock.shift(timedelta(hours=6))
    alerts = await list_alerts(team, person)
    return [f"{team.church.to_local(alert.created_at):%a %H}" for alert in alerts]


async def test_accepted_shift_is_reminded_once_in_the_daytime_of_the_day_before(team, clock):
    await create_shift(team, starts_at=SUNDAY_MORNING, accepted=[team.member])

    assert await list_reminder_times(team, clock, team.member) == ["Sat 12"]


async def test_unanswered_shift_is_also_reminded_three_days_before(team, clock):
    await create_shift(team, starts_at=SUNDAY_MORNING, assigned=[team.member])

    assert await list_reminder_times(team, clock, team.member) == ["Thu 12", "Sat 12"]


async def test_declined_shift_is_not_reminded(team, clock):
    shift = await create_shift(team, starts_at=SUNDAY_MORNING, assigned=[team.member])
    await team.member.post_json(f"/shifts/{shift.id}/decline")

    assert await list_reminder_times(team, clock, team.member) == []


async def test_unanswered_shift_that_others_filled_is_not_reminded(team, clock):
    await create_shift(
        team, starts_at=SUNDAY_MORNING, slot_count=1, accepted=[team.admin], assigned=[team.member]
    )

    assert await list_reminder_times(team, clock, team.member) == []


async def test_two_shifts_on_one_day_share_a_reminder(team, clock):
    for hours, role_name in [(0, "Doors"), (2, "Medical")]:
        starts_at = SUNDAY_MORNING + timedelta(hours=hours)
        await create_shift(team, starts_at=starts_at, role_name=role_name, accepted=[team.member])
    clock.shift(timedelta(days=5))

    await run_job(team.runtime, send_shift_reminders)

    [alert] = await list_alerts(team, team.member)
    assert alert.body == (
        "Doors at Morning service, Sun, Mar 7 at 9:00 AM. "
        "Medical at Morning service, Sun, Mar 7 at 11:00 AM."
    )
