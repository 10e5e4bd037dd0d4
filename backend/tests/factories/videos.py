from tests.factories.resources import MP4_BYTES

LOCATION = b"+41.8819-087.6278/"


def build_box(box_type: bytes, *contents: bytes) -> bytes:
    payload = b"".join(contents)
    return (8 + len(payload)).to_bytes(4) + box_type + payload


ANDROID_METADATA = build_box(b"udta", build_box(b"\xa9xyz", LOCATION))
SAMPLES = build_box(b"mdat", b"samples that spell udta and meta")


def build_video(
    *, movie: bytes = b"", track: bytes = b"", media: bytes = b"", trailer: bytes = b""
) -> bytes:
    """Each argument holds further boxes for that level of the file."""
    media_box = build_box(b"mdia", build_box(b"mdhd", b"timescale"), media)
    track_box = build_box(b"trak", build_box(b"tkhd", b"rotation"), media_box, track)
    movie_box = build_box(b"moov", build_box(b"mvhd", b"duration"), movie, track_box)
    return MP4_BYTES + SAMPLES + movie_box + trailer
