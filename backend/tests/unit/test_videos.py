import io
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.factories.resources import MP4_BYTES
from tests.factories.videos import ANDROID_METADATA, LOCATION, build_box, build_video
from watchpost.services.images import UnsupportedFileError
from watchpost.services.videos import MAX_BOX_COUNT, erase_video_metadata

METADATA_BOXES = {
    "android": ANDROID_METADATA,
    "3gpp": build_box(b"udta", build_box(b"loci", LOCATION)),
    "iphone": build_box(
        b"meta",
        build_box(b"keys", b"com.apple.quicktime.location.ISO6709"),
        build_box(b"ilst", LOCATION),
    ),
    "xmp": build_box(b"uuid", bytes(16), b"<exif:GPSLatitude>41,52.9N</exif:GPSLatitude>"),
    "replaced_movie_box": build_box(b"free", ANDROID_METADATA),
}


def erase_metadata(content):
    video = io.BytesIO(content)
    erase_video_metadata(video)
    return video.read()


@pytest.mark.parametrize("level", ["movie", "track", "media", "trailer"])
@pytest.mark.parametrize("writer", METADATA_BOXES)
def test_metadata_becomes_padding_and_nothing_else_changes(writer, level):
    metadata = METADATA_BOXES[writer]
    padding = build_box(b"free", bytes(len(metadata) - 8))

    assert erase_metadata(build_video(**{level: metadata})) == build_video(**{level: padding})


def test_metadata_after_a_box_with_a_64_bit_size_is_erased():
    samples = (1).to_bytes(4) + b"mdat" + (20).to_bytes(8) + b"data"

    erased = erase_metadata(MP4_BYTES + samples + build_box(b"moov", ANDROID_METADATA))

    assert erased.startswith(MP4_BYTES + samples)
    assert LOCATION not in erased


@pytest.mark.parametrize("size", [0, 10_000])
def test_last_box_is_read_to_the_end_of_the_file(size):
    content = MP4_BYTES + size.to_bytes(4) + b"moov" + ANDROID_METADATA

    assert LOCATION not in erase_metadata(content)


def test_container_may_end_with_four_zero_bytes():
    assert LOCATION not in erase_metadata(build_video(track=ANDROID_METADATA + bytes(4)))


@pytest.mark.parametrize(
    "header", [(4).to_bytes(4) + b"mvhd", (1).to_bytes(4) + b"mvhd" + bytes(8)]
)
def test_box_smaller_than_its_header_is_refused(header):
    with pytest.raises(UnsupportedFileError, match="smaller than its header"):
        erase_metadata(build_video(movie=header + ANDROID_METADATA))


def test_video_with_too_many_boxes_is_refused():
    with pytest.raises(UnsupportedFileError, match=f"{MAX_BOX_COUNT} boxes"):
        erase_metadata(MP4_BYTES + build_box(b"mdat") * MAX_BOX_COUNT)


@given(st.lists(st.sampled_from([b"moov", b"udta", *(size.to_bytes(4) for size in (0, 1, 4, 12))])))
def test_malformed_video_is_refused_or_keeps_its_length(words):
    content = MP4_BYTES + b"".join(words)

    with suppress(UnsupportedFileError):
        assert len(erase_metadata(content)) == len(content)
