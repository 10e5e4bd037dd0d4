"""Alerts to holders and leaders before an accolade expires."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.accolades import Accolade, MemberAccolade
from watchpost.models.alerts import AlertSubject
from watchpost.models.churches import AlertKind, Church
from watchpost.models.members import Membership, MembershipStatus
from watchpost.schemas.alerts import AlertContent
from watchpost.services.alerts import create_personal_alerts
from watchpost.services.held_accolades import EXPIRY_ALERT_DAYS
from watchpost.services.people import list_active_member_ids
from watchpost.services.wall_time import format_day

# Hours of the church's wall time, so that no phone sounds at night.
ALERT_HOURS = range(9, 21)
MAX_LISTED_EXPIRY_COUNT = 10


@dataclass(frozen=True)
class Expiry:
    holder_id: UUID
    holder_name: str
    accolade_name: str
    expires_on: date


async def send_accolade_expiry_alerts(session: Session) -> None:
    # A church's date is within one day of the UTC date.
    earliest_date = get_now().date() - timedelta(days=1)
    latest_date = get_now().date() + timedelta(days=max(EXPIRY_ALERT_DAYS) + 1)
    rows = await session.exec(
        select(MemberAccolade, Accolade.name, Membership.name, Church)
        .select_from(MemberAccolade)
        .join(Accolade)
        .join(Membership, col(Membership.id) == MemberAccolade.membership_id)
        .join(Church, col(Church.id) == Membership.church_id)
        .where(
            col(MemberAccolade.expires_on).between(earliest_date, latest_date),
            Membership.status != MembershipStatus.DEACTIVATED,
        )
        .order_by(col(MemberAccolade.expires_on), Membership.name, Accolade.name)
        .with_for_update(of=MemberAccolade, skip_locked=True)
    )
    churches = {}
    expiries_by_church_id = defaultdict(list)
    for grant, accolade_name, holder_name, church in rows:
        if grant.expires_on and _is_alert_due(church, grant.expires_on, grant.expiry_alerted_on):
            grant.expiry_alerted_on = church.get_today()
            churches[church.id] = church
            expiries_by_church_id[church.id].append(
                Expiry(grant.membership_id, holder_name, accolade_name, grant.expires_on)
            )
    for church_id, expiries in expiries_by_church_id.items():
        await _alert_holders_and_leaders(session, churches[church_id], expiries)


def _is_alert_due(church: Church, expires_on: date, alerted_on: date | None) -> bool:
    """Whether a threshold was reached after the latest alert, today or on a missed day."""
    today = church.get_today()
    threshold_dates = [expires_on - timedelta(days=day_count) for day_count in EXPIRY_ALERT_DAYS]
    return (
        church.to_local(get_now()).hour in ALERT_HOURS
        and today <= expires_on
        and any((alerted_on or date.min) < threshold <= today for threshold in threshold_dates)
    )


async def _alert_holders_and_leaders(
    session: Session, church: Church, expiries: list[Expiry]
) -> None:
    expiries_by_recipient_id = defaultdict(list)
    for expiry in expiries:
        expiries_by_recipient_id[expiry.holder_id].append(expiry)
    for leader_id in await list_active_member_ids(session, church.id, leaders_only=True):
        expiries_by_recipient_id[leader_id] = expiries
    contents = {
        recipient_id: _build_alert(recipient_id, recipient_expiries)
        for recipient_id, recipient_expiries in expiries_by_recipient_id.items()
    }
    await create_personal_alerts(session, church, contents)


def _build_alert(recipient_id: UUID, expiries: Sequence[Expiry]) -> AlertContent:
    own_expiries = [expiry for expiry in expiries if expiry.holder_id == recipient_id]
    other_expiries = [expiry for expiry in expiries if expiry.holder_id != recipient_id]
    descriptions = [
        *((f"Your {expiry.accolade_name}", expiry.expires_on) for expiry in own_expiries),
        *(
            (f"{expiry.holder_name}’s {expiry.accolade_name}", expiry.expires_on)
            for expiry in other_expiries
        ),
    ]
    lines = [
        f"{description} expires {format_day(expires_on)}."
        for description, expires_on in descriptions[:MAX_LISTED_EXPIRY_COUNT]
    ]
    if unlisted_count := len(descriptions) - len(lines):
        lines.append(f"And {unlisted_count} more.")
    return AlertContent(
        kind=AlertKind.SCHEDULE,
        title=f"{expiries[0].accolade_name} expires soon"
        if len(expiries) == 1
        else f"{len(expiries)} accolades expire soon",
        body="\n".join(lines),
        subject=AlertSubject.MEMBER if other_expiries else AlertSubject.OWN_ACCOLADES,
        subject_id=other_expiries[0].holder_id if other_expiries else None,
    )
