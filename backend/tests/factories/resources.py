from typing import Any

from tests.client import ApiClient
from tests.factories.media import upload_file
from tests.factories.team import generate_id

PDF_BYTES = b"%PDF-1.7\n%%EOF\n"
# A file type box, which is all that the type check reads.
MP4_BYTES = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom"
FILE_BYTES = {"pdf": PDF_BYTES, "video": MP4_BYTES}


def build_sop(body: str = "1. Call 911.\n2. Send for the AED.") -> dict[str, str]:
    return {"kind": "sop", "body": body}


def build_resource(**overrides: Any) -> dict[str, Any]:
    return {
        "id": generate_id(),
        "folder": "Procedures",
        "title": "Medical emergency",
        "content": build_sop(),
        **overrides,
    }


def build_revision(
    resource: dict[str, Any], content: dict[str, str], *, requires_retraining: bool = False
) -> dict[str, Any]:
    return {
        "revision": {
            "baseVersion": resource["version"],
            "requiresRetraining": requires_retraining,
            "content": content,
        }
    }


async def upload_content(client: ApiClient, kind: str) -> dict[str, str]:
    media_id = await upload_file(client, f"resource_{kind}", FILE_BYTES[kind])
    return {"kind": kind, "mediaId": media_id}


async def create_resource(client: ApiClient, **overrides: Any) -> dict[str, Any]:
    return await client.post_json("/resources", build_resource(**overrides))


async def list_resources(client: ApiClient) -> list[dict[str, Any]]:
    return (await client.get_json("/resources/offline"))["resources"]


async def revise_resource(
    client: ApiClient, resource: dict[str, Any], content: dict[str, str], **options: bool
) -> dict[str, Any]:
    body = build_revision(resource, content, **options)
    return await client.patch_json(f"/resources/{resource['id']}", body)


async def acknowledge_resource(client: ApiClient, resource: dict[str, Any]) -> dict[str, Any]:
    body = {"version": resource["version"]}
    return await client.put_json(f"/resources/{resource['id']}/acknowledgement", body)
