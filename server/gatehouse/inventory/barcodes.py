"""Reduces the standard representations of one barcode to one key."""

import re

from stdnum import ean, isbn

from gatehouse.core.codes import AZERTY_DIGITS

GTIN_LENGTH = 14
# The ISO/IEC 15424 prefix by which a scanner can name the symbology, such as "]E0".
SYMBOLOGY_IDENTIFIER_PATTERN = re.compile(r"^\][A-Z]\d")
GTIN_PATTERN = re.compile(r"\d{8}|\d{12,14}")
ISBN_10_PATTERN = re.compile(r"\d{9}[\dX]")
UPC_E_PATTERN = re.compile(r"0\d{7}")
EMBEDDED_GTIN_PATTERNS = [
    # A book's or magazine's EAN-13, followed by its 2- or 5-digit add-on.
    re.compile(r"(97[789]\d{10})(?:\d{2}|\d{5})"),
    # A GS1 element string, which can continue with a batch or a date.
    re.compile(r"(?:01|\(01\))(\d{14}).*"),
    # A GS1 Digital Link.
    re.compile(r"HTTPS?://.+/01/(\d{14}|\d{13}|\d{12}|\d{8})(?:[/?].*)?"),
]


def clean_barcode(text: str) -> str:
    """Remove whitespace, and undo a scanner that types digits on the wrong keyboard layout.

    The layout is undone only if the whole result is numeric, because "-" is both the AZERTY
    character for 6 and a separator in ISBNs and in-house codes.
    """
    barcode = "".join(text.split())
    translated = barcode.lower().translate(AZERTY_DIGITS)
    is_mistyped = translated.isdecimal() and not any(map(str.isdecimal, barcode))
    return translated if is_mistyped else barcode


def expand_upc_e(upc_e: str) -> str:
    """Restore the zeros that UPC-E suppresses from a UPC-A; the sixth data digit says where."""
    data, mode, check_digit = upc_e[1:6], upc_e[6], upc_e[7]
    if mode in "012":
        body = f"{data[:2]}{mode}0000{data[2:]}"
    elif mode in "34":
        body = f"{data[: int(mode)]}00000{data[int(mode) :]}"
    else:
        body = f"{data}0000{mode}"
    return f"0{body}{check_digit}"


def find_gtin(barcode: str) -> str | None:
    for pattern in EMBEDDED_GTIN_PATTERNS:
        if (match := pattern.fullmatch(barcode)) and ean.is_valid(match[1]):
            return match[1]
    digits = barcode.replace("-", "")
    if ISBN_10_PATTERN.fullmatch(digits) and isbn.is_valid(digits):
        return isbn.to_isbn13(digits)
    if UPC_E_PATTERN.fullmatch(digits) and ean.is_valid(upc_a := expand_upc_e(digits)):
        return upc_a
    return digits if GTIN_PATTERN.fullmatch(digits) else None


def create_barcode_key(text: str) -> str:
    """Return the GTIN-14 of a standard barcode, and any other code in upper case."""
    barcode = SYMBOLOGY_IDENTIFIER_PATTERN.sub("", clean_barcode(text).upper())
    gtin = find_gtin(barcode)
    return gtin.zfill(GTIN_LENGTH) if gtin else barcode
