"""Builders of the image files that phones produce."""

import struct
from io import BytesIO

from PIL import Image, ImageCms

RED, BLUE, WHITE = (255, 0, 0), (0, 0, 255), (255, 255, 255)
# The primaries of Display P3, adapted to D50. Its tone curve is that of sRGB.
DISPLAY_P3_COLORANTS = {
    b"rXYZ": (0.51512, 0.24120, -0.00105),
    b"gXYZ": (0.29198, 0.69225, 0.04189),
    b"bXYZ": (0.15710, 0.06657, 0.78407),
}


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_photo(size=(120, 80)):
    """Return an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1]))
    return image


def create_display_p3_profile():
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    for signature, values in DISPLAY_P3_COLORANTS.items():
        (offset,) = struct.unpack_from(">I", profile, profile.index(signature) + 4)
        struct.pack_into(">3i", profile, offset + 8, *(round(value * 65536) for value in values))
    return bytes(profile)


def upload_cover(user, content=None):
    content = encode_image(create_photo()) if content is None else content
    return user.post("/covers", files={"file": ("cover.jpg", content, "image/jpeg")})
