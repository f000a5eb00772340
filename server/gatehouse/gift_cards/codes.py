"""Matches what is typed or scanned with a card's code, which can be another supplier's."""

from sqlalchemy import ColumnElement

from gatehouse.core.codes import normalize_code
from gatehouse.gift_cards.models import GiftCard

MAX_SUFFIX_LENGTH = 4


def create_code_key(text: str) -> str:
    """Return the stored form of a code: its letters and digits, in upper case."""
    return "".join(filter(str.isalnum, text)).upper()


def match_gift_card_code(text: str) -> ColumnElement[bool]:
    """A scanner on the wrong layout types no digit. Beside one, "-" is a separator, not a 6."""
    codes = {create_code_key(text)}
    if not any(map(str.isdecimal, text)):
        codes.add(normalize_code(text))
    return GiftCard.code.in_(sorted(codes))


def get_code_suffix(code: str) -> str:
    """Return an end of `code` that is too short to spend the card."""
    return code[len(code) - min(MAX_SUFFIX_LENGTH, len(code) // 2) :]
