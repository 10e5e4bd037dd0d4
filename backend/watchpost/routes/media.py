from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile
from starlette.types import Message

from watchpost.errors import InvalidInputError
from watchpost.models.media import MediaPurpose
from watchpost.routes.dependencies import CurrentRuntime, MemberActor, SessionToken, Transaction
from watchpost.routes.responses import build_media_response
from watchpost.schemas.media import MediaRead
from watchpost.services import media
from watchpost.services.sessions import authenticate_token

router = APIRouter(prefix="/media")

MULTIPART_OVERHEAD_BYTES = 4096
UPLOAD_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary"}},
    "required": ["file"],
}


@router.post(
    "",
    status_code=201,
    max_body_size=media.MAX_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}},
        }
    },
)
async def upload_media(
    request: Request,
    runtime: CurrentRuntime,
    token: SessionToken,
    media_id: Annotated[UUID, Query(alias="mediaId")],
    purpose: MediaPurpose,
) -> MediaRead:
    # FastAPI would read a declared file before any access check. Reading it here refuses early,
    # and holds no database connection while a slow upload streams to disk.
    async with runtime.begin_transaction() as session:
        actor = (await authenticate_token(session, token)).require_actor()
    media.require_upload_permission(actor, purpose)

    async with _limit_request_body(request, purpose).form(max_files=1, max_fields=0) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidInputError("The multipart body must have a part named file.")
        async with runtime.begin_transaction() as session:
            stored_media = await media.store_media(session, actor, media_id, purpose, upload.file)
    return MediaRead.model_validate(stored_media)


@router.get("/{media_id}", response_class=FileResponse)
async def download_media(session: Transaction, actor: MemberActor, media_id: UUID) -> FileResponse:
    """Serves profile photos and resource files. Other files are served by what they belong to."""
    stored_media = await media.get_church_wide_media(session, actor, media_id)
    return build_media_response(session, stored_media)


def _limit_request_body(request: Request, purpose: MediaPurpose) -> Request:
    """Refuse an oversized body by its Content-Length or, if it is chunked, as it arrives."""
    declared_byte_count = int(request.headers.get("content-length", 0))
    media.require_size_within_limit(purpose, declared_byte_count - MULTIPART_OVERHEAD_BYTES)
    received_byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal received_byte_count
        message = await request.receive()
        if message["type"] == "http.disconnect":
            # A cancelled upload is routine, and must not be logged as a server error.
            raise InvalidInputError("The client disconnected before the end of the body.")
        received_byte_count += len(message.get("body", b""))
        media.require_size_within_limit(purpose, received_byte_count - MULTIPART_OVERHEAD_BYTES)
        return message

    return Request(request.scope, receive_within_limit)
