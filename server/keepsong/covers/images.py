"""Converts an uploaded photo to square sRGB JPEGs without metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from keepsong.covers.files import CoverSize
from keepsong.errors import InvalidRequestError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
# A "50 megapixel" camera writes up to 8192 × 6144 pixels, which is 50.3 million.
MAX_PIXEL_COUNT = 8192 * 6144
SIDE_PIXELS = {CoverSize.FULL: 1024, CoverSize.THUMBNAIL: 256}
JPEG_QUALITY = 88
# Pillow first shrinks by an integer factor, down to this multiple of the target size.
REDUCING_GAP = 2
SRGB_PROFILE = ImageCms.createProfile("sRGB")
# Pillow and libheif report malformed data with each of these.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)

UNSUPPORTED_MESSAGE = "We can't open that picture. Choose a JPEG, PNG, WebP or HEIC photo."
TOO_MANY_PIXELS_MESSAGE = "That photo is over 50 megapixels. Choose a smaller one."

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


def convert_to_jpegs(file: BinaryIO) -> dict[CoverSize, bytes]:
    """Return the encoded cover in each size, or raise an ApiError for the "file" field."""
    try:
        square = decode_square(file)
    except Image.DecompressionBombError as error:
        fields = {"file": TOO_MANY_PIXELS_MESSAGE}
        raise TooLargeError("too_large", TOO_MANY_PIXELS_MESSAGE, fields) from error
    except DECODING_ERRORS as error:
        fields = {"file": UNSUPPORTED_MESSAGE}
        raise InvalidRequestError("unsupported_image", UNSUPPORTED_MESSAGE, fields) from error
    cover = flatten_image(convert_to_srgb(square))
    return {size: encode_jpeg(cover, side) for size, side in SIDE_PIXELS.items()}


def decode_square(file: BinaryIO) -> Image.Image:
    """Return the upright central square of the image at full cover size."""
    side = SIDE_PIXELS[CoverSize.FULL]
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        # Image.open has read only the header.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"size {image.size} exceeds MAX_PIXEL_COUNT")
        image.draft(None, (side, side))
        square = convert_for_resampling(image).resize(
            (side, side), Image.Resampling.LANCZOS, get_central_square(image), REDUCING_GAP
        )
    return ImageOps.exif_transpose(square)


def get_central_square(image: Image.Image) -> tuple[int, int, int, int]:
    side = min(image.size)
    left, top = (image.width - side) // 2, (image.height - side) // 2
    return left, top, left + side, top + side


def convert_for_resampling(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Image.convert clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256)
    is_ready = image.mode == "RGBA" or (
        image.mode in ("RGB", "CMYK") and not image.has_transparency_data
    )
    return image if is_ready else image.convert("RGBA")


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the embedded ICC profile. As in image viewers, an unusable profile is ignored."""
    profile = image.info.get("icc_profile")
    if not profile:
        return image
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    try:
        transform = ImageCms.buildTransform(BytesIO(profile), SRGB_PROFILE, image.mode, output_mode)
    except ImageCms.PyCMSError:
        return image
    return transform.apply(image)


def flatten_image(image: Image.Image) -> Image.Image:
    """Return the pixels over white in a new image, which therefore has no metadata."""
    foreground = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(foreground, mask=foreground)
    return canvas


def encode_jpeg(image: Image.Image, side: int) -> bytes:
    buffer = BytesIO()
    # Chroma subsampling would blur the edges of coloured lettering.
    image.resize((side, side), Image.Resampling.LANCZOS).save(
        buffer, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4"
    )
    return buffer.getvalue()
