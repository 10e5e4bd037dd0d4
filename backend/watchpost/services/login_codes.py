"""One-time sign-in codes. No step depends on whether the address has an account."""

import asyncio
import hmac
import secrets
from collections.abc import Sequence
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlmodel import col, delete, select

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.errors import ApiError, RateLimitedError
from watchpost.gateways.mail import Mail
from watchpost.models.users import LoginCode, User
from watchpost.schemas.auth import LoginCodeVerify
from watchpost.services.records import acquire_lock
from watchpost.services.sessions import start_session

CODE_LIFETIME = timedelta(minutes=10)
RESEND_COOLDOWN = timedelta(seconds=30)
MAX_ATTEMPTS_PER_CODE = 5
ADDRESS_WINDOW = timedelta(hours=1)
MAX_CODES_PER_ADDRESS = 10
MAX_ATTEMPTS_PER_ADDRESS = 10


class CodeRefusedError(ApiError):
    status_code = 400
    code = "code_refused"
    default_message = "Code wrong or expired"


class CodeCooldownError(ApiError):
    status_code = 429
    code = "code_cooldown"
    default_message = f"A code was sent less than {RESEND_COOLDOWN.seconds} seconds ago."


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "too_many_attempts"
    default_message = f"The address had {MAX_ATTEMPTS_PER_ADDRESS} failed attempts within an hour."


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    default_message = "The SMTP server did not accept the message."


async def issue_login_code(session: Session, email: str) -> tuple[LoginCode, Mail]:
    """Store a new code, which replaces earlier ones, and return the mail that carries it."""
    recent_codes = await _lock_recent_codes(session, email)
    cooldown_start = get_now() - RESEND_COOLDOWN
    if recent_codes and _is_usable(recent_codes[0]) and recent_codes[0].created_at > cooldown_start:
        raise CodeCooldownError
    if len(recent_codes) >= MAX_CODES_PER_ADDRESS:
        raise RateLimitedError(f"An address may request {MAX_CODES_PER_ADDRESS} codes an hour.")

    code = f"{secrets.randbelow(1_000_000):06d}"
    login_code = LoginCode(
        email=email,
        code_hash=await asyncio.to_thread(pbkdf2_sha256.hash, _key_code(session, email, code)),
        expires_at=get_now() + CODE_LIFETIME,
    )
    session.add(login_code)
    mail = Mail(
        recipient=email,
        subject=f"{code} is your Watchpost code",
        body=(
            f"Your Watchpost sign-in code is {code}\n\n"
            f"It works once, for {CODE_LIFETIME.seconds // 60} minutes. "
            "If you did not ask for it, you can ignore this e-mail.\n"
        ),
    )
    return login_code, mail


async def discard_login_code(session: Session, login_code: LoginCode) -> None:
    """Withdraw a code whose mail failed. Attempts made on it still count toward the cap."""
    await _lock_address(session, login_code.email)
    stored_code = await session.get_one(LoginCode, login_code.id)
    if stored_code.failed_attempt_count or stored_code.used_at:
        stored_code.expires_at = get_now()
    else:
        await session.delete(stored_code)


async def redeem_login_code(session: Session, request: LoginCodeVerify) -> str | None:
    """Return a session token, or None for a refused code.

    A refusal does not raise, because the transaction must commit the failed attempt.
    """
    recent_codes = await _lock_recent_codes(session, request.email)
    if not recent_codes or not _is_usable(recent_codes[0]):
        return None
    login_code = recent_codes[0]
    keyed_code = _key_code(session, request.email, request.code)
    if not await asyncio.to_thread(pbkdf2_sha256.verify, keyed_code, login_code.code_hash):
        login_code.failed_attempt_count += 1
        return None
    login_code.used_at = get_now()
    user = await _get_or_create_user(session, request.email)
    return await start_session(session, user, request.device_name)


async def delete_expired_login_codes(session: Session) -> None:
    """Delete the expired codes that no longer count toward an address's limits."""
    cutoff = get_now() - ADDRESS_WINDOW
    await session.exec(delete(LoginCode).where(col(LoginCode.created_at) < cutoff))


async def _lock_address(session: Session, email: str) -> None:
    await acquire_lock(session, f"login:{email}")


async def _lock_recent_codes(session: Session, email: str) -> Sequence[LoginCode]:
    """Return the address's codes, newest first, unless it has had too many failed attempts."""
    await _lock_address(session, email)
    rows = await session.exec(
        select(LoginCode)
        .where(LoginCode.email == email, LoginCode.created_at >= get_now() - ADDRESS_WINDOW)
        .order_by(col(LoginCode.created_at).desc())
    )
    recent_codes = rows.all()
    if sum(code.failed_attempt_count for code in recent_codes) >= MAX_ATTEMPTS_PER_ADDRESS:
        raise TooManyAttemptsError
    return recent_codes


def _is_usable(login_code: LoginCode) -> bool:
    return (
        login_code.used_at is None
        and login_code.expires_at > get_now()
        and login_code.failed_attempt_count < MAX_ATTEMPTS_PER_CODE
    )


def _key_code(session: Session, email: str, code: str) -> str:
    # Six digits fall to brute force under any hash, so the hash input depends on the secret key.
    secret_key = session.runtime.settings.secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


async def _get_or_create_user(session: Session, email: str) -> User:
    user = (await session.exec(select(User).where(User.email == email))).first()
    if user is None:
        user = User(email=email)
        session.add(user)
        await session.flush()
    return user
