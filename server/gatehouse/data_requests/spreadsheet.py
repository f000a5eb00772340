"""CSV as Excel reads it: a BOM, and the separators of the reader's language."""

import csv
from collections.abc import Iterable, Sequence
from decimal import Decimal
from io import StringIO

from gatehouse.core.schemas import Language

BYTE_ORDER_MARK = "\ufeff"
FIELD_SEPARATORS = {Language.ENGLISH: ",", Language.FRENCH: ";"}
DECIMAL_SEPARATORS = {Language.ENGLISH: ".", Language.FRENCH: ","}
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def to_euros(amount_cents: int | Decimal) -> Decimal:
    return Decimal(amount_cents).scaleb(-2)


def format_cell(value: object, language: Language) -> object:
    if isinstance(value, Decimal):
        return f"{value:f}".replace(".", DECIMAL_SEPARATORS[language])
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        # The apostrophe keeps a spreadsheet from evaluating the text.
        return f"'{value}"
    return value


def format_rows(rows: Iterable[Sequence[object]], language: Language) -> str:
    output = StringIO()
    writer = csv.writer(output, delimiter=FIELD_SEPARATORS[language])
    writer.writerows([format_cell(value, language) for value in row] for row in rows)
    return output.getvalue()
