"""Image normalization. It blocks, so callers run it in a thread."""

import io
from dataclasses import dataclass
from typing import IO

from PIL import ExifTags, Image, ImageOps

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
            scaled = _scale_image(original)
            orientation = original.getexif().get(ExifTags.Base.Orientation, 1)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except TooManyPixelsError:
        raise
    except Exception as error:
        # Pillow's parsers report malformed input with many unrelated exception types.
        raise UnsupportedFileError from error

    # A new image inherits only pixels: no EXIF, XMP or comment.
    canvas = Image.new("RGB", scaled.size, "white")
    canvas.paste(scaled, mask=scaled)
    # Transposing the original would serialize its other tags, which fails on a malformed one.
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(canvas, in_place=True)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return NormalizedImage(output.getvalue(), canvas.width, canvas.height)


def _scale_image(image: Image.Image) -> Image.Image:
    """Decode `image` to RGBA within `MAX_SIDE_PIXELS`, with at least one pixel on each side."""
    scale = min(1, MAX_SIDE_PIXELS / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    # Makes the JPEG decoder skip the detail that the resize would discard.
    image.draft(None, size)
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    return image.convert("RGBA").resize(size, reducing_gap=3)
