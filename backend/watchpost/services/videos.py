"""Removes the metadata of an MP4 or MOV file. It blocks, so callers run it in a thread."""

import io
from typing import IO

from watchpost.services.images import UnsupportedFileError

# Bounds the time of one file. A fragmented recording can have two boxes for each frame.
MAX_BOX_COUNT = 500_000
CHUNK_BYTES = 1024 * 1024
HEADER_BYTES = 8

_CONTAINER_TYPES = {b"moov", b"trak", b"mdia"}
# Phones write a location to `udta` or `meta`, and editors copy it to XMP in `uuid`. An editor
# that appends a new `moov` may rename the previous one to `free` or `skip`, with its content.
_METADATA_TYPES = {b"udta", b"meta", b"uuid", b"free", b"skip"}


def erase_video_metadata(video: IO[bytes]) -> None:
    """Overwrite each metadata box with padding of its size, so that sample offsets stay valid."""
    ranges = [(0, video.seek(0, io.SEEK_END))]
    box_count = 0
    while ranges:
        start, parent_end = ranges.pop()
        while box := _read_box(video, start, parent_end):
            box_count += 1
            if box_count > MAX_BOX_COUNT:
                raise UnsupportedFileError(f"A video is limited to {MAX_BOX_COUNT} boxes.")
            box_type, payload_start, end = box
            if box_type in _CONTAINER_TYPES:
                ranges.append((payload_start, end))
            elif box_type in _METADATA_TYPES:
                video.seek(start + 4)
                video.write(b"free")
                _write_zeros(video, payload_start, end)
            start = end
    video.seek(0)


def _read_box(video: IO[bytes], start: int, parent_end: int) -> tuple[bytes, int, int] | None:
    """Return the box's type, payload offset and end offset, or None at the parent's end."""
    # QuickTime may end a container with four zero bytes.
    if parent_end - start < HEADER_BYTES:
        return None
    video.seek(start)
    size, box_type = int.from_bytes(video.read(4)), video.read(4)
    if size == 1:
        size = int.from_bytes(video.read(8))
    elif size == 0:
        size = parent_end - start
    payload_start, end = video.tell(), min(start + size, parent_end)
    if end < payload_start:
        # The following boxes cannot be located, so their metadata would remain.
        raise UnsupportedFileError(f"The video's box at offset {start} is smaller than its header.")
    return box_type, payload_start, end


def _write_zeros(video: IO[bytes], start: int, end: int) -> None:
    video.seek(start)
    for offset in range(start, end, CHUNK_BYTES):
        video.write(bytes(min(CHUNK_BYTES, end - offset)))
