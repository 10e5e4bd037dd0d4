"""Test logins, and the hooks that end-to-end tests use in place of a mailbox and a clock."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import select

from dev.demo import seed_demo_church
from dev.demo.team import build_login_email
from dev.fakes import FakeMailer
from watchpost.clock import get_now
from watchpost.errors import NotFoundError
from watchpost.gateways.mail import Mail
from watchpost.models.members import Membership
from watchpost.models.users import User
from watchpost.routes.dependencies import CurrentRuntime, Transaction
from watchpost.schemas.auth import SessionTokenRead
from watchpost.schemas.base import Schema
from watchpost.services.records import acquire_lock
from watchpost.services.sessions import start_session

router = APIRouter(prefix="/dev")


class TestLogin(Schema):
    first_name: str
    # Each key has its own demo church. The default is today's, so its dates are never stale.
    demo_key: str | None = None
    # False leaves a new demo church with its people and campuses only.
    with_content: bool = True


@router.post("/login")
async def sign_in_to_demo(session: Transaction, body: TestLogin) -> SessionTokenRead:
    demo_key = body.demo_key or f"{get_now():%y%m%d}"
    await acquire_lock(session, f"demo:{demo_key}")
    statement = select(User).where(User.email == build_login_email(body.first_name, demo_key))
    if (await session.exec(statement)).first() is None:
        await seed_demo_church(session, demo_key, with_content=body.with_content)
    user = (await session.exec(statement)).one()
    return SessionTokenRead(token=await start_session(session, user, "Test login"))


@router.get("/mail")
async def list_mail(runtime: CurrentRuntime, recipient: str) -> list[Mail]:
    mailer = runtime.gateways.mailer
    return mailer.list_mail_to(recipient) if isinstance(mailer, FakeMailer) else []


@router.post("/invites/{member_id}/backdate", status_code=204)
async def backdate_invite(session: Transaction, member_id: UUID, days: int) -> None:
    membership = await session.get(Membership, member_id)
    if membership is None or membership.invite_expires_at is None:
        raise NotFoundError
    membership.invite_expires_at -= timedelta(days=days)
