"""The `AlertRecord` rows with a `delivery_due_at`, as a work queue."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, tuple_
from sqlmodel import col, select, update

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.alerts import AlertRecord
from watchpost.models.churches import AlertKind, Church
from watchpost.models.emergencies import Emergency
from watchpost.models.members import Membership, MembershipStatus
from watchpost.schemas.alerts import AlertReference

MIN_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=15)
DEFAULT_DELIVERY_LIFETIME = timedelta(days=1)
# A late call for help would send people to something that is over.
DELIVERY_LIFETIMES = {AlertKind.EMERGENCY: timedelta(minutes=5), AlertKind.CHAT: timedelta(hours=6)}


@dataclass(frozen=True)
class Delivery:
    """One recipient's leased alert."""

    alert: AlertReference
    created_at: datetime
    expires_at: datetime
    # True for the all-clear or the false alarm of an emergency.
    is_emergency_outcome: bool
    membership_id: UUID
    user_id: UUID | None
    email: str | None
    delivered_device_ids: frozenset[UUID]
    # False if the alert is stale or read, or the recipient no longer receives its kind.
    is_deliverable: bool


async def lease_deliveries(
    session: Session, conditions: Sequence[ColumnElement[bool]], limit: int, duration: timedelta
) -> list[Delivery]:
    """Take due alerts, emergencies first. They fall due again after `duration` unless settled."""
    rows = await session.exec(
        select(AlertRecord, Membership, Church, Emergency.ended_at)
        .select_from(AlertRecord)
        .join(Membership, col(Membership.id) == AlertRecord.membership_id)
        .join(Church, col(Church.id) == Membership.church_id)
        .outerjoin(Emergency, col(Emergency.id) == AlertRecord.subject_id)
        .where(col(AlertRecord.delivery_due_at) <= get_now(), *conditions)
        .order_by(col(AlertRecord.kind) != AlertKind.EMERGENCY, col(AlertRecord.delivery_due_at))
        .limit(limit)
        .with_for_update(of=AlertRecord, skip_locked=True)
    )
    deliveries = [_build_delivery(*row) for row in rows]
    await _set_due_time(session, deliveries, get_now() + duration)
    return deliveries


async def settle_deliveries(
    session: Session,
    deliveries: Collection[Delivery],
    failures: Mapping[Delivery, Collection[UUID]],
) -> None:
    """Schedule a retry for `failures`, and finish the rest of `deliveries`.

    `failures` maps a delivery to the `DeviceSession` ids that it did reach in this attempt.
    """
    await _set_due_time(session, [item for item in deliveries if item not in failures], None)
    if not failures:
        return
    connection = await session.connection()
    await connection.execute(
        update(AlertRecord).where(
            col(AlertRecord.id) == bindparam("alert_id"),
            col(AlertRecord.membership_id) == bindparam("recipient_id"),
        ),
        [
            {
                "alert_id": delivery.alert.id,
                "recipient_id": delivery.membership_id,
                "delivery_due_at": _get_retry_time(delivery),
                "delivered_device_ids": [*delivery.delivered_device_ids, *device_ids],
            }
            for delivery, device_ids in failures.items()
        ],
    )


def _build_delivery(
    record: AlertRecord, membership: Membership, church: Church, emergency_ended_at: datetime | None
) -> Delivery:
    is_outcome = emergency_ended_at is not None and record.created_at >= emergency_ended_at
    is_superseded = emergency_ended_at is not None and not is_outcome
    expires_at = record.created_at + (
        DEFAULT_DELIVERY_LIFETIME
        if is_outcome
        else DELIVERY_LIFETIMES.get(record.kind, DEFAULT_DELIVERY_LIFETIME)
    )
    is_stale = is_superseded or get_now() >= expires_at
    return Delivery(
        alert=AlertReference.model_validate(record),
        created_at=record.created_at,
        expires_at=expires_at,
        is_emergency_outcome=is_outcome,
        membership_id=membership.id,
        user_id=membership.user_id,
        email=membership.email,
        delivered_device_ids=frozenset(record.delivered_device_ids),
        is_deliverable=(
            record.read_at is None
            and not is_stale
            and membership.status == MembershipStatus.ACTIVE
            and record.kind in church.alert_kinds
            and record.kind not in membership.muted_alert_kinds
        ),
    )


def _get_retry_time(delivery: Delivery) -> datetime:
    """Back off exponentially, by waiting half of the alert's age."""
    now = get_now()
    return now + min(max((now - delivery.created_at) / 2, MIN_RETRY_DELAY), MAX_RETRY_DELAY)


async def _set_due_time(
    session: Session, deliveries: Collection[Delivery], due_at: datetime | None
) -> None:
    if not deliveries:
        return
    keys = [(delivery.alert.id, delivery.membership_id) for delivery in deliveries]
    await session.exec(
        update(AlertRecord)
        .where(tuple_(col(AlertRecord.id), col(AlertRecord.membership_id)).in_(keys))
        .values(delivery_due_at=due_at)
        .execution_options(synchronize_session=False)
    )
