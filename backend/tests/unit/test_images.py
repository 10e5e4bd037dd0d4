import io
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageOps

from watchpost.services.images import TooManyPixelsError, UnsupportedFileError, normalize_image

FORMATS = ["JPEG", "PNG", "WEBP"]


def encode_image(image, image_format, **save_options):
    output = io.BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def decode_normalized(content):
    return Image.open(io.BytesIO(normalize_image(io.BytesIO(content)).jpeg))


def build_oriented_image(image_format, orientation):
    """Encode a 40 x 20 image whose stored top left corner is white."""
    image = Image.new("RGB", (40, 20))
    image.paste("white", (0, 0, 10, 10))
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: orientation, ExifTags.Base.Make: "Camera"})
    return encode_image(image, image_format, exif=exif)


def find_white_region(image):
    return image.convert("L").point(lambda value: value > 127).getbbox()


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("orientation", range(1, 9))
def test_image_is_turned_upright(image_format, orientation):
    content = build_oriented_image(image_format, orientation)
    expected = ImageOps.exif_transpose(Image.open(io.BytesIO(content)))

    result = decode_normalized(content)

    assert (result.size, find_white_region(result)) == (expected.size, find_white_region(expected))
    assert not result.getexif()


def test_image_with_a_mistyped_exif_tag_is_accepted():
    make_entry, resolution_entry = b"\x01\x0f\x00\x02", b"\x01\x1b\x00\x02"
    content = build_oriented_image("JPEG", 6)
    assert make_entry in content

    assert decode_normalized(content.replace(make_entry, resolution_entry)).size == (20, 40)


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize(
    ("size", "expected"),
    [
        ((3200, 200), (1600, 100)),
        ((200, 3200), (100, 1600)),
        ((9000, 1), (1600, 1)),
        ((1600, 90), (1600, 90)),
        ((40, 30), (40, 30)),
    ],
)
def test_longer_side_is_capped_at_1600_pixels(image_format, size, expected):
    assert decode_normalized(encode_image(Image.new("RGB", size), image_format)).size == expected


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected"),
    [
        ("I;16", 32768, "PNG", 128),
        ("LA", (128, 255), "PNG", 128),
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("CMYK", (0, 0, 0, 127), "JPEG", 128),
    ],
)
def test_color_mode_is_converted_to_rgb_over_white(mode, color, image_format, expected):
    result = decode_normalized(encode_image(Image.new(mode, (8, 8), color), image_format))

    assert result.getpixel((0, 0)) == (expected,) * 3


def test_pixel_limit_is_checked_from_the_header_alone():
    header = encode_image(Image.new("1", (8000, 6251)), "PNG")[:100]

    with pytest.raises(TooManyPixelsError):
        normalize_image(io.BytesIO(header))


@pytest.mark.filterwarnings("ignore")
@settings(max_examples=300)
@given(
    image_format=st.sampled_from(FORMATS),
    mutations=st.dictionaries(st.integers(0, 120), st.integers(0, 255), min_size=1, max_size=3),
)
def test_corrupt_image_is_normalized_or_refused(image_format, mutations):
    content = bytearray(build_oriented_image(image_format, 6))
    for index, value in mutations.items():
        content[index] = value

    with suppress(UnsupportedFileError, TooManyPixelsError):
        assert decode_normalized(content).format == "JPEG"
