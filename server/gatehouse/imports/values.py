"""Reads the text of one cell. A value with two readings is refused."""

import re
import unicodedata
from collections.abc import Callable
from decimal import Decimal
from typing import Any

from pydantic import TypeAdapter, ValidationError

from gatehouse.core.identifiers import Siren
from gatehouse.core.schemas import MAX_AMOUNT_CENTS, Language, Phone
from gatehouse.gift_cards.codes import create_code_key
from gatehouse.imports.schemas import RowErrorCode
from gatehouse.imports.text import collapse_spaces, create_text_key, split_words
from gatehouse.inventory.schemas import Barcode

MAX_NUMBER_LENGTH = 30
MAX_CODE_LENGTH = 100
SIRET_LENGTH = 14
SIREN_LENGTH = 9

CURRENCY_PATTERN = re.compile(r"^(€|eur)\s*|\s*(€|eur|euros?)$", re.IGNORECASE)
AMBIGUOUS_NUMBER_PATTERN = re.compile(r"-?[1-9]\d{0,2}[.,]\d{3}")
# Without grouping, then grouped by spaces or apostrophes, by commas, and by points.
NUMBER_PATTERNS = [
    re.compile(r"(?P<integer>[-+]?\d+|(?=[.,]))([.,](?P<fraction>\d+))?"),
    re.compile(r"(?P<integer>-?\d{1,3}([ '’]\d{3})+)([.,](?P<fraction>\d+))?"),
    re.compile(r"(?P<integer>-?\d{1,3}(,\d{3})+)(\.(?P<fraction>\d+))?"),
    re.compile(r"(?P<integer>-?\d{1,3}(\.\d{3})+)(,(?P<fraction>\d+))?"),
]
# How a spreadsheet saves a long number, with its last digits lost.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+E\+?|E\+)\d+", re.IGNORECASE)
# ="0123" and '0123 keep leading zeros in a spreadsheet; 123.0 is a code exported as a number.
WRAPPED_CODE_PATTERN = re.compile(r"=\"(.*)\"|'(.+)|(\d{5,})[.,]0+")

LANGUAGES_BY_WORD = {
    **dict.fromkeys(["en", "eng", "english", "anglais"], Language.ENGLISH),
    **dict.fromkeys(["fr", "fra", "french", "francais"], Language.FRENCH),
}
ACTIVE_STATUS_PATTERN = re.compile(
    r"confirmed|booked|reserved|(partially |partly |un|pre|deposit )?paid|pending|active|enabled"
    r"|valid|open|ok|partially used|actif|en attente|en cours"
    r"|(confirme|reserve|valide|(partiellement |non |im|acompte )?paye|regle"
    r"|partiellement utilise)e?"
)
CANCELLED_STATUS_PATTERN = re.compile(
    r"cancell?ed|refunded|void(ed)?|deleted|disabled|inactive|inactif|blocked"
    r"|(annule|rembourse|supprime|desactive|bloque)e?"
)

PHONE_ADAPTER = TypeAdapter[str](Phone)
BARCODE_ADAPTER = TypeAdapter[str](Barcode)
SIREN_ADAPTER = TypeAdapter[str](Siren)


class CellError(Exception):
    def __init__(self, code: RowErrorCode) -> None:
        self.code = code


def validate_text(adapter: TypeAdapter[str], text: str) -> str:
    try:
        return adapter.validate_python(text)
    except ValidationError as error:
        raise CellError(RowErrorCode.INVALID_VALUE) from error


def create_text_parser(field_type: Any, *, is_multiline: bool = False) -> Callable[[str], str]:
    """The parser applies the rules of `field_type`, which the API's forms use too."""
    adapter = TypeAdapter[str](field_type)
    if is_multiline:
        return lambda text: validate_text(
            adapter, "\n".join(map(collapse_spaces, text.splitlines()))
        )
    return lambda text: validate_text(adapter, collapse_spaces(text))


def parse_decimal(text: str, *, allows_grouping: bool = True) -> Decimal:
    text = unicodedata.normalize("NFKC", text).replace("−", "-")
    if allows_grouping and AMBIGUOUS_NUMBER_PATTERN.fullmatch(text):
        raise CellError(RowErrorCode.AMBIGUOUS_NUMBER)
    for pattern in NUMBER_PATTERNS:
        if len(text) <= MAX_NUMBER_LENGTH and (match := pattern.fullmatch(text)):
            integer = re.sub(r"[ '’.,]", "", match["integer"])
            return Decimal(f"{integer}.{match['fraction'] or 0}")
    raise CellError(RowErrorCode.INVALID_NUMBER)


def to_integer(number: Decimal, minimum: int, maximum: int) -> int:
    if number != number.to_integral_value():
        raise CellError(RowErrorCode.INVALID_NUMBER)
    if not minimum <= number <= maximum:
        raise CellError(RowErrorCode.OUT_OF_RANGE)
    return int(number)


def parse_integer(text: str, *, minimum: int, maximum: int) -> int:
    return to_integer(parse_decimal(text), minimum, maximum)


def parse_cents(text: str) -> int:
    """Read an amount in euros. A fraction of a cent is refused rather than rounded."""
    euros = parse_decimal(CURRENCY_PATTERN.sub("", text))
    return to_integer(euros * 100, 0, MAX_AMOUNT_CENTS)


def parse_vat_rate(text: str) -> Decimal:
    number_text = text.removesuffix("%").rstrip()
    rate = parse_decimal(number_text, allows_grouping=False)
    # 0.2 is how a spreadsheet stores 20%, and rates below 1% exist.
    if 0 < rate < 1 and number_text == text:
        raise CellError(RowErrorCode.AMBIGUOUS_RATE)
    return Decimal(to_integer(rate * 1000, 0, 100_000)) / 1000


def unwrap_code(text: str) -> str:
    """Return an identifier as text, with its leading zeros."""
    text = unicodedata.normalize("NFKC", text)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError(RowErrorCode.SCIENTIFIC_NOTATION)
    if len(text) > MAX_CODE_LENGTH or not text.isprintable():
        raise CellError(RowErrorCode.INVALID_VALUE)
    match = WRAPPED_CODE_PATTERN.fullmatch(text)
    return "".join(match.groups("")) if match else text


def parse_phone(text: str) -> str:
    return validate_text(PHONE_ADAPTER, unwrap_code(text))


def parse_barcode(text: str) -> str:
    return validate_text(BARCODE_ADAPTER, unwrap_code(text))


def parse_gift_card_code(text: str) -> str:
    if code := create_code_key(unwrap_code(text)):
        return code
    raise CellError(RowErrorCode.INVALID_VALUE)


def parse_siren(text: str) -> str:
    """A SIRET starts with its company's SIREN."""
    digits = unwrap_code(text).replace(" ", "")
    siren = digits[:SIREN_LENGTH] if len(digits) == SIRET_LENGTH else digits
    return validate_text(SIREN_ADAPTER, siren)


def parse_language(text: str) -> Language | None:
    """A language that mail is not written in reads as None, which is the organization's."""
    return LANGUAGES_BY_WORD.get("".join(split_words(text)[:1]))


def parse_is_cancelled(text: str) -> bool:
    status = create_text_key(text)
    if CANCELLED_STATUS_PATTERN.fullmatch(status):
        return True
    if ACTIVE_STATUS_PATTERN.fullmatch(status):
        return False
    raise CellError(RowErrorCode.UNKNOWN_STATUS)
