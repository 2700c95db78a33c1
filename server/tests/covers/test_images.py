from io import BytesIO

import pytest
from PIL import ExifTags, Image

from keepsong.covers.files import CoverSize
from keepsong.covers.images import convert_to_jpegs
from keepsong.errors import InvalidRequestError, TooLargeError
from tests.support.images import (
    BLUE,
    RED,
    WHITE,
    create_display_p3_profile,
    create_photo,
    encode_image,
)

FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
LEFT, RIGHT, TOP, BOTTOM, CENTER = (100, 512), (924, 512), (512, 100), (512, 924), (512, 512)


def convert_cover(content, size=CoverSize.FULL):
    return Image.open(BytesIO(convert_to_jpegs(BytesIO(content))[size]))


def approximate_color(color):
    return pytest.approx(color, abs=5)


@pytest.mark.parametrize("image_format", FORMATS)
def test_each_format_becomes_a_jpeg_of_the_same_picture(image_format):
    cover = convert_cover(encode_image(create_photo(), image_format))

    assert cover.format == "JPEG"
    assert cover.getpixel(LEFT) == approximate_color(RED)
    assert cover.getpixel(RIGHT) == approximate_color(BLUE)


@pytest.mark.parametrize("photo_size", [(1, 1), (4000, 3), (1024, 1024), (2251, 4001)])
def test_cover_is_1024_pixels_square(photo_size):
    assert convert_cover(encode_image(create_photo(photo_size))).size == (1024, 1024)


def test_thumbnail_is_256_pixels_square():
    assert convert_cover(encode_image(create_photo()), CoverSize.THUMBNAIL).size == (256, 256)


def test_wide_photo_is_cropped_to_its_center():
    photo = Image.new("RGB", (300, 100), BLUE)
    photo.paste(RED, (100, 0, 200, 100))

    cover = convert_cover(encode_image(photo, "PNG"))

    assert [cover.getpixel(LEFT), cover.getpixel(RIGHT)] == [approximate_color(RED)] * 2


@pytest.mark.parametrize("image_format", FORMATS)
def test_rotated_photo_is_turned_upright(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    cover = convert_cover(encode_image(create_photo(), image_format, exif=exif.tobytes()))

    assert cover.getpixel(TOP) == approximate_color(RED)
    assert cover.getpixel(BOTTOM) == approximate_color(BLUE)


@pytest.mark.parametrize("image_format", FORMATS)
def test_location_and_other_metadata_are_removed(image_format):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    metadata = {"exif": exif.tobytes(), "xmp": b"<x>private</x>", "comment": "private"}
    content = encode_image(create_photo(), image_format, **metadata)

    jpegs = convert_to_jpegs(BytesIO(content))

    assert b"private" in content
    assert b"private" not in b"".join(jpegs.values())


def test_jpeg_with_a_gain_map_uses_its_primary_image():
    gain_map = Image.new("RGB", (30, 20), WHITE)
    content = encode_image(create_photo(), "MPO", save_all=True, append_images=[gain_map])

    assert convert_cover(content).getpixel(LEFT) == approximate_color(RED)


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [
        ("RGBA", "PNG", {}),
        ("RGBA", "PNG", {"icc_profile": create_display_p3_profile()}),
        ("RGBA", "WEBP", {}),
        ("RGBA", "HEIF", {}),
        ("LA", "PNG", {}),
        ("P", "PNG", {"transparency": 0}),
        ("RGB", "PNG", {"transparency": (0, 0, 0)}),
    ],
)
def test_transparency_becomes_white(mode, image_format, options):
    content = encode_image(Image.new(mode, (64, 64)), image_format, **options)

    assert convert_cover(content).getpixel(CENTER) == approximate_color(WHITE)


@pytest.mark.parametrize(
    ("mode", "image_format", "color", "expected_color"),
    [
        ("L", "JPEG", 100, (100, 100, 100)),
        ("I;16", "PNG", 100 * 257, (100, 100, 100)),
        ("CMYK", "JPEG", (0, 255, 255, 0), RED),
    ],
)
def test_other_color_modes_keep_their_color(mode, image_format, color, expected_color):
    content = encode_image(Image.new(mode, (64, 64), color), image_format)

    assert convert_cover(content).getpixel(CENTER) == approximate_color(expected_color)


@pytest.mark.parametrize("image_format", FORMATS)
def test_display_p3_is_converted_to_srgb(image_format):
    photo = Image.new("RGB", (64, 64), (200, 100, 50))
    content = encode_image(photo, image_format, icc_profile=create_display_p3_profile())

    assert convert_cover(content).getpixel(CENTER) == approximate_color((215, 93, 31))


def test_unusable_color_profile_is_ignored():
    content = encode_image(create_photo(), icc_profile=b"not a profile")

    assert convert_cover(content).getpixel(LEFT) == approximate_color(RED)


def test_photo_of_a_50_megapixel_camera_is_accepted():
    assert convert_cover(encode_image(Image.new("L", (8192, 6144)))).size == (1024, 1024)


@pytest.mark.parametrize("photo_size", [(8192, 6145), (16320, 12240)])
def test_larger_photo_is_refused_from_its_header_alone(photo_size):
    header = encode_image(Image.new("1", photo_size), "PNG")[:100]

    with pytest.raises(TooLargeError, match="50 megapixels"):
        convert_cover(header)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(create_photo(), "GIF"), encode_image(create_photo(), "TIFF")],
    ids=["empty", "svg", "gif", "tiff"],
)
def test_other_file_types_are_refused(content):
    with pytest.raises(InvalidRequestError, match="JPEG, PNG, WebP or HEIC"):
        convert_cover(content)


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("retained_fraction", [0.02, 0.3, 0.7])
def test_truncated_file_is_refused(image_format, retained_fraction):
    content = encode_image(create_photo(), image_format)

    with pytest.raises(InvalidRequestError, match="unsupported_image"):
        convert_cover(content[: int(len(content) * retained_fraction)])
