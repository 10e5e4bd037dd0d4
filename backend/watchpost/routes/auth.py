import logging

from fastapi import APIRouter, Depends, Request
from limits import RateLimitItemPerMinute

from watchpost.gateways.mail import MailDeliveryError
from watchpost.routes.dependencies import CurrentRuntime, SignedInCaller, Transaction
from watchpost.schemas.auth import LoginCodeCreate, LoginCodeRead, LoginCodeVerify, SessionTokenRead
from watchpost.services import login_codes, sessions

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/auth")

# Lets 100 people behind one church's router each request and enter a code three times.
SIGN_IN_LIMIT_PER_IP_ADDRESS = RateLimitItemPerMinute(600, 10)


async def enforce_sign_in_limit(request: Request, runtime: CurrentRuntime) -> None:
    ip_address = request.client.host if request.client else "unknown"
    await runtime.rate_limiter.enforce_limit(SIGN_IN_LIMIT_PER_IP_ADDRESS, "sign-in", ip_address)


@router.post("/code", dependencies=[Depends(enforce_sign_in_limit)])
async def request_login_code(runtime: CurrentRuntime, body: LoginCodeCreate) -> LoginCodeRead:
    # The mail goes out between transactions, so a slow SMTP server holds no database connection.
    async with runtime.begin_transaction() as session:
        login_code, mail = await login_codes.issue_login_code(session, body.email)
    try:
        await runtime.gateways.mailer.send(mail)
    except MailDeliveryError as error:
        logger.warning("The sign-in mail failed: %s", error)
        async with runtime.begin_transaction() as session:
            await login_codes.discard_login_code(session, login_code)
        raise login_codes.MailUnavailableError from error
    return LoginCodeRead(resend_after_seconds=login_codes.RESEND_COOLDOWN.seconds)


@router.post("/verify", dependencies=[Depends(enforce_sign_in_limit)])
async def verify_login_code(runtime: CurrentRuntime, body: LoginCodeVerify) -> SessionTokenRead:
    async with runtime.begin_transaction() as session:
        token = await login_codes.redeem_login_code(session, body)
    if token is None:
        raise login_codes.CodeRefusedError
    return SessionTokenRead(token=token)


@router.post("/sign-out", status_code=204)
async def sign_out(session: Transaction, caller: SignedInCaller) -> None:
    await sessions.end_session(session, caller.device_session)
