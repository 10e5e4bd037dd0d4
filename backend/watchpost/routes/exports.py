from fastapi import APIRouter, Response

from watchpost.routes.dependencies import AdminActor, Transaction
from watchpost.schemas.exports import ExportKind
from watchpost.services import exports

router = APIRouter(prefix="/exports")


class CsvResponse(Response):
    media_type = "text/csv"


@router.get("/{kind}", response_class=CsvResponse)
async def export_church_data(
    session: Transaction, actor: AdminActor, kind: ExportKind
) -> CsvResponse:
    """Each call adds an entry to the audit log."""
    content = await exports.export_csv(session, actor, kind)
    file_name = f"watchpost-{kind}-{actor.church.get_today()}.csv"
    return CsvResponse(
        content, headers={"Content-Disposition": f'attachment; filename="{file_name}"'}
    )
