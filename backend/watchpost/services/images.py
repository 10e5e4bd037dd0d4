"""Image normalization. It blocks, so callers run it in a thread."""

import io
from dataclasses import dataclass
from typing import IO

from PIL import Image, ImageOps

from watchpost.errors import ApiError

MAX_SIDE_PIXELS = 1600
MAX_MEGAPIXELS = 50
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


class UnsupportedFileError(ApiError):
    status_code = 415
    code = "unsupported_file"
    default_message = "The file is not a readable JPEG, PNG or WebP image."


class TooManyPixelsError(ApiError):
    status_code = 413
    code = "too_many_pixels"
    default_message = f"The image exceeds the limit of {MAX_MEGAPIXELS} megapixels."


@dataclass(frozen=True)
class NormalizedImage:
    jpeg: bytes
    width: int
    height: int


def normalize_image(source: IO[bytes]) -> NormalizedImage:
    """Re-encode `source` as an upright JPEG of at most 1600 px that carries no metadata."""
    try:
        with Image.open(source, formats=ACCEPTED_FORMATS) as original:
            if original.width * original.height > MAX_MEGAPIXELS * 1_000_000:
                raise TooManyPixelsError
            original.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
            upright = ImageOps.exif_transpose(original).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (OSError, ValueError, SyntaxError) as error:
        raise UnsupportedFileError from error

    # A new image inherits only pixels: no EXIF, XMP or comment.
    canvas = Image.new("RGB", upright.size, "white")
    canvas.paste(upright, mask=upright)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return NormalizedImage(output.getvalue(), canvas.width, canvas.height)
