import asyncio
import io

import psutil
import pytest
from httpx2 import AsyncClient
from PIL import ExifTags, Image

from dev.processes import build_environment, find_free_port, run_api_process, wait_until
from tests.client import get_refusal, parse_success
from tests.factories.media import build_jpeg, send_upload, upload_file
from tests.factories.resources import MP4_BYTES, PDF_BYTES
from tests.factories.team import generate_id, load_rows
from tests.factories.videos import ANDROID_METADATA, LOCATION, SAMPLES, build_video
from watchpost.middleware import request_log
from watchpost.models.media import Media
from watchpost.services.media import MEGABYTE

IMAGE_PURPOSES = ["profile", "chat", "incident", "watchlist"]
SIZE_LIMITS = [("chat", 20), ("resource_pdf", 50), ("resource_video", 500)]


class StreamedUpload:
    """A multipart video that is generated a megabyte at a time, as the server reads it."""

    def __init__(self, megabyte_count):
        self.megabyte_count = megabyte_count
        self.sent_megabyte_count = 0

    async def generate_body(self):
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        yield MP4_BYTES
        for _ in range(self.megabyte_count):
            self.sent_megabyte_count += 1
            yield bytes(MEGABYTE)
        yield b"\r\n--boundary--\r\n"

    async def send_request(self, client, purpose, headers=None):
        return await client.post(
            "/media",
            params={"mediaId": generate_id(), "purpose": purpose},
            headers={"Content-Type": "multipart/form-data; boundary=boundary", **(headers or {})},
            content=self.generate_body(),
        )


def build_network_client(url, person):
    return AsyncClient(base_url=url, headers=person.headers, timeout=120, trust_env=False)


def read_stored_file(team, media_id):
    return team.runtime.gateways.storage.get_path(media_id).read_bytes()


@pytest.mark.parametrize("purpose", IMAGE_PURPOSES)
async def test_stored_image_has_no_gps_or_other_metadata(team, purpose):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (41.0, 52.0, 55.0)
    content = build_jpeg(exif=exif, comment=b"private", xmp=b"<x>private</x>") + b"private"

    stored = read_stored_file(team, await upload_file(team.leader, purpose, content))

    assert not Image.open(io.BytesIO(stored)).getexif()
    assert b"private" not in stored


# An upload of over a megabyte is spooled to disk, and a smaller one stays in memory.
@pytest.mark.parametrize("padding_byte_count", [0, 2 * MEGABYTE])
async def test_stored_video_has_no_location(team, padding_byte_count):
    content = build_video(movie=ANDROID_METADATA, trailer=bytes(padding_byte_count))

    stored = read_stored_file(team, await upload_file(team.leader, "resource_video", content))

    assert LOCATION not in stored
    assert (len(stored), stored.index(SAMPLES)) == (len(content), content.index(SAMPLES))


async def test_response_describes_the_normalized_image(team):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    media = parse_success(
        await send_upload(team.member, "chat", build_jpeg((3200, 800), exif=exif))
    )

    assert (media["contentType"], media["width"], media["height"]) == ("image/jpeg", 400, 1600)
    assert media["byteCount"] == len(read_stored_file(team, media["id"]))


@pytest.mark.parametrize(
    ("purpose", "declared_type", "content"),
    [
        ("chat", "image/jpeg", b"<svg xmlns='http://www.w3.org/2000/svg'/>"),
        ("chat", "image/jpeg", PDF_BYTES),
        ("chat", "image/jpeg", build_jpeg()[:300]),
        ("chat", "image/jpeg", b""),
        ("resource_pdf", "application/pdf", build_jpeg()),
        ("resource_pdf", "application/pdf", b""),
        ("resource_video", "video/mp4", build_jpeg()),
        ("resource_video", "video/mp4", PDF_BYTES),
    ],
    ids=lambda value: value if isinstance(value, str) else f"{len(value)}_bytes",
)
async def test_type_is_read_from_the_content(team, purpose, declared_type, content):
    response = await team.leader.post(
        "/media",
        params={"mediaId": generate_id(), "purpose": purpose},
        files={"file": ("upload", content, declared_type)},
    )

    assert get_refusal(response) == (415, "unsupported_file")


@pytest.mark.parametrize(
    "body",
    [
        {"json": {"file": "text"}},
        {"files": {"photo": b"text"}},
        {"content": b"text", "headers": {"Content-Type": "multipart/form-data; boundary=a"}},
    ],
)
async def test_body_without_a_file_part_is_refused(team, body):
    params = {"mediaId": generate_id(), "purpose": "chat"}

    assert (
        get_refusal(await team.member.post("/media", params=params, **body))[1] == "invalid_input"
    )


@pytest.mark.parametrize(("purpose", "limit"), SIZE_LIMITS)
async def test_oversized_content_length_is_refused_before_the_body_is_read(team, purpose, limit):
    upload = StreamedUpload(limit + 1)
    headers = {"Content-Length": str((limit + 1) * MEGABYTE)}

    response = await upload.send_request(team.leader, purpose, headers)

    assert (get_refusal(response), upload.sent_megabyte_count) == ((413, "too_large"), 0)
    assert f"{limit} MB" in response.json()["message"]


@pytest.mark.parametrize(("purpose", "limit"), SIZE_LIMITS[:2])
async def test_oversized_chunked_body_is_refused_at_the_limit(team, purpose, limit):
    upload = StreamedUpload(limit * 2)

    response = await upload.send_request(team.leader, purpose)

    assert (get_refusal(response), upload.sent_megabyte_count) == ((413, "too_large"), limit + 1)


@pytest.mark.parametrize(("extra_byte_count", "expected"), [(0, 201), (1, 413)])
async def test_size_limit_is_exact(team, extra_byte_count, expected):
    content = build_jpeg().ljust(20 * MEGABYTE + extra_byte_count, b"\x00")

    assert (await send_upload(team.member, "chat", content)).status_code == expected


async def test_image_over_50_megapixels_is_refused(team):
    output = io.BytesIO()
    Image.new("1", (8000, 6251)).save(output, "PNG")

    response = await send_upload(team.member, "chat", output.getvalue())

    assert get_refusal(response) == (413, "too_many_pixels")
    assert "50 megapixels" in response.json()["message"]


@pytest.mark.parametrize("purpose", ["watchlist", "resource_pdf", "resource_video"])
async def test_member_is_refused_a_leader_purpose_before_the_body_is_read(team, purpose):
    upload = StreamedUpload(2)

    response = await upload.send_request(team.member, purpose)

    assert (get_refusal(response), upload.sent_megabyte_count) == ((403, "forbidden"), 0)


async def test_concurrent_retries_store_one_file(team):
    media_id = generate_id()

    responses = await asyncio.gather(
        *(send_upload(team.member, "chat", build_jpeg(), media_id) for _ in range(4))
    )

    assert [parse_success(response) for response in responses] == [responses[0].json()] * 4
    assert len(await load_rows(team.runtime, Media)) == 1


async def test_another_uploader_cannot_overwrite_a_file(team):
    media_id = await upload_file(team.member, "chat")
    stored = read_stored_file(team, media_id)

    response = await send_upload(team.admin, "chat", build_jpeg((8, 8)), media_id)

    assert get_refusal(response) == (409, "id_conflict")
    assert read_stored_file(team, media_id) == stored


async def test_id_cannot_be_reused_for_another_purpose(team):
    media_id = await upload_file(team.member, "chat")

    response = await send_upload(team.member, "incident", build_jpeg(), media_id)

    assert get_refusal(response) == (409, "id_conflict")


async def test_cancelled_upload_stores_nothing_and_logs_no_error(team, server_url, caplog):
    caplog.set_level("INFO", "watchpost")
    upload = StreamedUpload(400)

    async def has_started():
        return upload.sent_megabyte_count > 0

    async def has_finished():
        return any(record.name == request_log.logger.name for record in caplog.records)

    async with build_network_client(server_url, team.leader) as client:
        request = asyncio.create_task(upload.send_request(client, "resource_video"))
        await wait_until(has_started)
        request.cancel()
        await wait_until(has_finished)

    assert await load_rows(team.runtime, Media) == []
    assert [record for record in caplog.records if record.levelname == "ERROR"] == []


async def test_400_megabyte_video_grows_server_memory_by_under_50_megabytes(team, settings):
    port = find_free_port()
    async with (
        run_api_process(build_environment(settings), port) as server,
        build_network_client(f"http://127.0.0.1:{port}", team.leader) as client,
    ):
        process = psutil.Process(server.pid)
        initial_rss = peak_rss = process.memory_info().rss
        request = asyncio.create_task(StreamedUpload(400).send_request(client, "resource_video"))
        while not request.done():
            await asyncio.wait([request], timeout=0.005)
            peak_rss = max(peak_rss, process.memory_info().rss)

    stored_path = team.runtime.gateways.storage.get_path(parse_success(request.result())["id"])
    stored_byte_count = stored_path.stat().st_size
    stored_path.unlink()
    assert stored_byte_count == len(MP4_BYTES) + 400 * MEGABYTE
    assert peak_rss - initial_rss < 50 * MEGABYTE
