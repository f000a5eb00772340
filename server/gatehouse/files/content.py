"""Validates uploaded bytes. The client's file name and media type are never trusted."""

import subprocess
import sys
from typing import Literal, NamedTuple

from gatehouse.files import decoder
from gatehouse.files.errors import AttachmentInvalidError, ImageInvalidError, ImageTooLargeError

PDF_SIGNATURE = b"%PDF-"
DECODER_TIMEOUT_SECONDS = 60


class FileContent(NamedTuple):
    data: bytes
    media_type: str


def run_decoder(operation: Literal["normalize", "identify"], data: bytes) -> FileContent:
    """In a child process, because an image's pixels can take more memory than the whole API."""
    process = subprocess.run(
        # -P keeps the script's directory out of the import path.
        [sys.executable, "-P", decoder.__file__, operation],
        input=data,
        capture_output=True,
        timeout=DECODER_TIMEOUT_SECONDS,
        check=False,
    )
    if process.returncode == decoder.TOO_LARGE_EXIT_CODE:
        raise ImageTooLargeError(max_megapixels=decoder.MAX_MEGAPIXELS)
    if process.returncode == decoder.INVALID_EXIT_CODE:
        raise ImageInvalidError()
    process.check_returncode()
    media_type, _, content = process.stdout.partition(b"\n")
    return FileContent(content, media_type.decode())


def normalize_image(data: bytes) -> FileContent:
    return run_decoder("normalize", data)


def validate_attachment(data: bytes) -> FileContent:
    """An attachment is evidence, such as a signed order, so its bytes are stored unchanged."""
    if data.startswith(PDF_SIGNATURE):
        return FileContent(data, "application/pdf")
    try:
        return FileContent(data, run_decoder("identify", data).media_type)
    except ImageInvalidError as error:
        raise AttachmentInvalidError() from error
