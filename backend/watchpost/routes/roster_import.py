from typing import Annotated

from fastapi import APIRouter, Form, UploadFile
from pydantic import Json

from watchpost.routes.dependencies import AdminActor, Transaction
from watchpost.routes.media import MULTIPART_OVERHEAD_BYTES
from watchpost.schemas.base import Topic
from watchpost.schemas.roster_import import RosterImportOptions, RosterImportRead, RosterPreviewRead
from watchpost.services.roster_import.confirmation import import_roster
from watchpost.services.roster_import.preview import preview_roster
from watchpost.services.roster_import.tables import MAX_FILE_BYTES

router = APIRouter(prefix="/roster-import", tags=[Topic.MEMBERS])

MAX_OPTIONS_BYTES = 32 * 1024
MAX_BODY_BYTES = MAX_FILE_BYTES + MAX_OPTIONS_BYTES + MULTIPART_OVERHEAD_BYTES

OptionsField = Annotated[Json[RosterImportOptions] | None, Form()]


@router.post("/preview", max_body_size=MAX_BODY_BYTES)
async def preview_roster_import(
    session: Transaction, actor: AdminActor, file: UploadFile, options: OptionsField = None
) -> RosterPreviewRead:
    """Saves and sends nothing. `file` is CSV, XLSX or pasted text; `options` is a JSON string."""
    return await preview_roster(session, actor, await file.read(), options or RosterImportOptions())


@router.post("/confirm", max_body_size=MAX_BODY_BYTES)
async def confirm_roster_import(
    session: Transaction, actor: AdminActor, file: UploadFile, options: OptionsField = None
) -> RosterImportRead:
    """Takes the `file` and `options` of the last preview. Repeating it invites nobody twice."""
    return await import_roster(session, actor, await file.read(), options or RosterImportOptions())
