import io
from typing import Any

from httpx2 import Response
from PIL import Image

from tests.client import ApiClient, parse_success
from tests.factories.team import generate_id


def build_jpeg(size: tuple[int, int] = (40, 30), **save_options: Any) -> bytes:
    output = io.BytesIO()
    Image.new("RGB", size, "teal").save(output, "JPEG", **save_options)
    return output.getvalue()


async def send_upload(
    client: ApiClient, purpose: str, content: bytes, media_id: str | None = None
) -> Response:
    params = {"mediaId": media_id or generate_id(), "purpose": purpose}
    return await client.post("/media", params=params, files={"file": ("upload", content)})


async def upload_file(client: ApiClient, purpose: str, content: bytes | None = None) -> str:
    """Upload `content`, by default a small JPEG, and return the media id."""
    return parse_success(await send_upload(client, purpose, content or build_jpeg()))["id"]
