import logging
from datetime import timedelta

from sqlmodel import col, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.gateways.mail import Mail, MailDeliveryError
from watchpost.models.churches import Church
from watchpost.models.members import Membership
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.base import Topic

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=5)
# A slow SMTP server must not occupy the worker that also delivers alerts. The next run continues.
MAX_RUN_DURATION = timedelta(seconds=20)


async def send_pending_invites(session: Session) -> None:
    """E-mail each due invite in its own transaction, so that a crash repeats at most one."""
    church_ids = set()
    deadline = get_now() + MAX_RUN_DURATION
    while get_now() < deadline:
        async with session.runtime.begin_transaction() as invite_session:
            church = await _send_next_invite(invite_session)
        if church is None:
            break
        church_ids.add(church.id)
    for church_id in church_ids:
        await emit_data_changed(session, church_id, Topic.MEMBERS)


async def _send_next_invite(session: Session) -> Church | None:
    """Try to send one invite and return its church, or None when no invite is due."""
    rows = await session.exec(
        select(Membership, Church)
        .join(Church, col(Church.id) == Membership.church_id)
        .where(
            col(Membership.invite_mail_due_at) <= get_now(),
            col(Membership.invite_expires_at) > get_now(),
        )
        .order_by(col(Membership.invite_mail_due_at))
        .limit(1)
        .with_for_update(of=Membership, key_share=True, skip_locked=True)
    )
    row = rows.first()
    if row is None:
        return None
    membership, church = row
    try:
        await session.runtime.gateways.mailer.send(_build_invite_mail(membership, church))
        membership.invite_mail_due_at = None
    except MailDeliveryError as error:
        logger.warning("The invite mail of membership %s failed: %s", membership.id, error)
        membership.invite_mail_due_at = get_now() + RETRY_DELAY
    return church


def _build_invite_mail(membership: Membership, church: Church) -> Mail:
    if membership.email is None or membership.invite_expires_at is None:
        raise ValueError(f"Membership {membership.id} has no invite")
    expiry = church.to_local(membership.invite_expires_at)
    return Mail(
        recipient=membership.email,
        subject="You're invited to a safety team on Watchpost",
        body=(
            f"Hello {membership.name},\n\n"
            f"{church.name} has invited you to its safety team.\n\n"
            "1. Install the Watchpost app on your phone. "
            "Your team’s admin can tell you where to get it.\n"
            f"2. Open it and enter this address: {membership.email}\n"
            "   We’ll e-mail you a separate 6-digit code to sign in.\n"
            f"3. When the app asks for it, enter this invite code: {membership.invite_code}\n\n"
            f"The invite code works once, until {expiry:%A, %B} {expiry.day}.\n"
        ),
    )
