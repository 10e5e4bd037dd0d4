from typing import Annotated

from fastapi import APIRouter, Form, UploadFile
from pydantic import Json

from watchpost.errors import InvalidInputError
from watchpost.routes.dependencies import AdminActor, Transaction
from watchpost.routes.media import MULTIPART_OVERHEAD_BYTES
from watchpost.schemas.base import Topic
from watchpost.schemas.roster_import import RosterImportOptions, RosterImportRead, RosterPreviewRead
from watchpost.services.roster_import.confirmation import import_roster
from watchpost.services.roster_import.preview import preview_roster
from watchpost.services.roster_import.tables import MAX_FILE_BYTES

MAX_OPTIONS_BYTES = 32 * 1024
MAX_BODY_BYTES = MAX_FILE_BYTES + MAX_OPTIONS_BYTES + MULTIPART_OVERHEAD_BYTES

router = APIRouter(
    prefix="/roster-import",
    tags=[Topic.MEMBERS],
    max_body_size=MAX_BODY_BYTES,
    form_limits={"max_part_size": MAX_BODY_BYTES},
)

TextField = Annotated[str | None, Form()]
OptionsField = Annotated[Json[RosterImportOptions] | None, Form()]


@router.post("/preview")
async def preview_roster_import(
    session: Transaction,
    actor: AdminActor,
    file: UploadFile | None = None,
    text: TextField = None,
    options: OptionsField = None,
) -> RosterPreviewRead:
    """Saves and sends nothing. Takes a CSV or XLSX `file`, or pasted `text`; `options` is JSON."""
    content = await _read_content(file, text)
    return await preview_roster(session, actor, content, options or RosterImportOptions())


@router.post("/confirm")
async def confirm_roster_import(
    session: Transaction,
    actor: AdminActor,
    file: UploadFile | None = None,
    text: TextField = None,
    options: OptionsField = None,
) -> RosterImportRead:
    """Takes the fields of the last preview. Repeating it invites nobody twice."""
    content = await _read_content(file, text)
    return await import_roster(session, actor, content, options or RosterImportOptions())


async def _read_content(file: UploadFile | None, text: str | None) -> bytes:
    if file is not None and text is None:
        return await file.read()
    if file is None and text is not None:
        return text.encode()
    raise InvalidInputError("Exactly one of file and text is required.")
