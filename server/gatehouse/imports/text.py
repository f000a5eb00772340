"""Keys that compare headings and names regardless of case, accents and punctuation."""

import re
import unicodedata

COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")
WORD_PATTERN = re.compile(r"[^\W_]+")


def collapse_spaces(text: str) -> str:
    return " ".join(text.split())


def split_words(text: str) -> list[str]:
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().replace("œ", "oe")
    return WORD_PATTERN.findall(COMBINING_MARK_PATTERN.sub("", decomposed_text))


def create_text_key(text: str) -> str:
    return " ".join(split_words(text)) or text
