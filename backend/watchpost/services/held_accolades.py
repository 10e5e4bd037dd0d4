"""Who holds which accolade, and until when."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlmodel import col, select

from watchpost.database import Session
from watchpost.models.accolades import Accolade, MemberAccolade
from watchpost.models.churches import Church
from watchpost.schemas.accolades import AccoladeStatus, HeldAccoladeRead

EXPIRY_ALERT_DAYS = (60, 30, 7)


def compute_expiry_date(accolade: Accolade, granted_on: date) -> date | None:
    """Return the last valid day of a grant. A shorter month ends on its last day."""
    if accolade.expires_months is None:
        return None
    return granted_on + relativedelta(months=accolade.expires_months)


async def load_held_accolades(
    session: Session, church: Church, membership_ids: Collection[UUID]
) -> defaultdict[UUID, list[HeldAccoladeRead]]:
    """Load each membership's accolades by name, expired ones included, with one query."""
    rows = await session.exec(
        select(MemberAccolade, Accolade.name)
        .join(Accolade)
        .where(Accolade.church_id == church.id)
        .where(col(MemberAccolade.membership_id).in_(membership_ids))
        .order_by(Accolade.name)
    )
    today = church.get_today()
    held_accolades = defaultdict(list)
    for grant, name in rows:
        held_accolades[grant.membership_id].append(
            HeldAccoladeRead(
                accolade_id=grant.accolade_id,
                name=name,
                granted_on=grant.granted_on,
                expires_on=grant.expires_on,
                status=_get_status(grant.expires_on, today),
            )
        )
    return held_accolades


def _get_status(expires_on: date | None, today: date) -> AccoladeStatus:
    if expires_on is None or (expires_on - today).days > max(EXPIRY_ALERT_DAYS):
        return AccoladeStatus.VALID
    return AccoladeStatus.EXPIRED if expires_on < today else AccoladeStatus.EXPIRING
