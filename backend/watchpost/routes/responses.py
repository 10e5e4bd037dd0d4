from fastapi.responses import FileResponse

from watchpost.database import Session
from watchpost.models.media import Media


def build_media_response(session: Session, media: Media) -> FileResponse:
    """Serve a file that the caller may see. `FileResponse` answers range requests."""
    return FileResponse(
        session.runtime.gateways.storage.get_path(media.id),
        media_type=media.content_type,
        headers={"X-Content-Type-Options": "nosniff"},
    )
