"""A script that decodes the image on standard input: `decoder.py normalize|identify`.

It writes the media type, a newline, and for `normalize` the new image. It imports nothing from
`gatehouse`, so that it starts quickly.
"""

import math
import sys
from io import BytesIO

from PIL import Image, ImageOps

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
MAX_IMAGE_SIZE = (1600, 1600)
INVALID_EXIT_CODE = 3
TOO_LARGE_EXIT_CODE = 4


def decode_image(data: bytes, max_size: tuple[int, int]) -> Image.Image:
    """To save memory, a JPEG is decoded no larger than a thumbnail of `max_size` needs."""
    try:
        image = Image.open(BytesIO(data), formats=IMAGE_FORMATS)
        # The header gives the size; a small file can decode to gigabytes.
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            sys.exit(TOO_LARGE_EXIT_CODE)
        scale = max(image.width / max_size[0], image.height / max_size[1])
        image.draft(None, (math.ceil(image.width / scale), math.ceil(image.height / scale)))
        image.load()
    except Image.DecompressionBombError:
        sys.exit(TOO_LARGE_EXIT_CODE)
    except (OSError, SyntaxError, ValueError):
        sys.exit(INVALID_EXIT_CODE)
    return image


def normalize_image(data: bytes) -> tuple[str, bytes]:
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
    return f"image/{image_format}", output.getvalue()


def identify_image(data: bytes) -> tuple[str, bytes]:
    image = decode_image(data, max_size=(1, 1))
    # Pillow reports a camera's JPEG with embedded previews as MPO.
    image_format = "JPEG" if image.format == "MPO" else str(image.format)
    return Image.MIME[image_format], b""


if __name__ == "__main__":
    operation = {"normalize": normalize_image, "identify": identify_image}[sys.argv[1]]
    media_type, content = operation(sys.stdin.buffer.read())
    sys.stdout.buffer.write(f"{media_type}\n".encode() + content)
