"""What a route declares in its signature: its transaction, its caller's role, its page."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from watchpost.database import Session
from watchpost.errors import UnauthenticatedError
from watchpost.runtime import Runtime
from watchpost.schemas.base import RequestDate
from watchpost.services.actor import Actor, Caller
from watchpost.services.pagination import PageRequest
from watchpost.services.sessions import authenticate_token

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


async def get_session(request: Request, runtime: CurrentRuntime) -> AsyncIterator[Session]:
    async with runtime.begin_transaction() as session:
        session.requires_new_record = request.headers.get("If-None-Match") == "*"
        yield session


# With the default scope the commit would follow the response, and a failed one would answer 200.
Transaction = Annotated[Session, Depends(get_session, scope="function")]


async def get_token(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> str:
    if credentials is None:
        raise UnauthenticatedError
    return credentials.credentials


SessionToken = Annotated[str, Depends(get_token)]


async def get_caller(session: Transaction, token: SessionToken) -> Caller:
    return await authenticate_token(session, token)


SignedInCaller = Annotated[Caller, Depends(get_caller)]


async def get_member(caller: SignedInCaller) -> Actor:
    return caller.require_actor()


MemberActor = Annotated[Actor, Depends(get_member)]


async def get_leader(actor: MemberActor) -> Actor:
    actor.require_leader()
    return actor


LeaderActor = Annotated[Actor, Depends(get_leader)]


async def get_admin(actor: MemberActor) -> Actor:
    actor.require_admin()
    return actor


AdminActor = Annotated[Actor, Depends(get_admin)]


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]
CampusIdQuery = Annotated[UUID | None, Query(alias="campusId")]
FromDateQuery = Annotated[RequestDate | None, Query(alias="fromDate")]
ToDateQuery = Annotated[RequestDate | None, Query(alias="toDate")]
