"""Validates uploaded bytes. The client's file name and media type are never trusted."""

import math
from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageOps

from gatehouse.files.errors import AttachmentInvalidError, ImageInvalidError, ImageTooLargeError

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
MAX_IMAGE_SIZE = (1600, 1600)
PDF_SIGNATURE = b"%PDF-"


class FileContent(NamedTuple):
    data: bytes
    media_type: str


def decode_image(data: bytes, max_size: tuple[int, int]) -> Image.Image:
    """To save memory, a JPEG is decoded no larger than a thumbnail of `max_size` needs."""
    try:
        image = Image.open(BytesIO(data), formats=IMAGE_FORMATS)
        # The header gives the size; a small file can decode to gigabytes.
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise ImageTooLargeError(max_megapixels=MAX_MEGAPIXELS)
        scale = max(image.width / max_size[0], image.height / max_size[1])
        image.draft(None, (math.ceil(image.width / scale), math.ceil(image.height / scale)))
        image.load()
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(max_megapixels=MAX_MEGAPIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ImageInvalidError() from error
    return image


def normalize_image(data: bytes) -> FileContent:
    """Re-encode upright, within MAX_IMAGE_SIZE, and without metadata such as GPS coordinates."""
    source = decode_image(data, MAX_IMAGE_SIZE)
    is_lossless = source.format == "PNG" or source.has_transparency_data
    mode = "RGBA" if is_lossless else "RGB"
    image = source if source.mode == mode else source.convert(mode)
    image.thumbnail(MAX_IMAGE_SIZE)
    ImageOps.exif_transpose(image, in_place=True)
    image.info.clear()
    image_format = "png" if is_lossless else "jpeg"
    output = BytesIO()
    image.save(output, image_format, quality=85)
    return FileContent(output.getvalue(), f"image/{image_format}")


def validate_attachment(data: bytes) -> FileContent:
    """An attachment is evidence, such as a signed order, so its bytes are stored unchanged."""
    if data.startswith(PDF_SIGNATURE):
        return FileContent(data, "application/pdf")
    try:
        image = decode_image(data, max_size=(1, 1))
    except ImageInvalidError as error:
        raise AttachmentInvalidError() from error
    # Pillow reports a camera's JPEG with embedded previews as MPO.
    image_format = "JPEG" if image.format == "MPO" else str(image.format)
    return FileContent(data, Image.MIME[image_format])
