"""Turns an uploaded file into its headings and its non-empty rows."""

import csv
import re
import unicodedata
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from io import StringIO
from itertools import islice
from statistics import median_low
from typing import NamedTuple

import charset_normalizer

from gatehouse.imports.errors import (
    ImportEmptyError,
    ImportEncodingError,
    ImportHeaderMissingError,
    ImportMalformedError,
    ImportTooManyColumnsError,
    ImportTooManyRowsError,
    ImportWorkbookError,
)
from gatehouse.imports.headings import suggest_fields
from gatehouse.imports.schemas import MAX_COLUMN_COUNT, ImportField, ImportKind
from gatehouse.imports.text import WORD_PATTERN

MAX_ROW_COUNT = 50_000
HEADER_SEARCH_ROW_COUNT = 30
# By descending priority: a comma is the likeliest to be part of a value.
DELIMITERS = ";\t,|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# ZIP (.xlsx, .ods, .numbers) and OLE (.xls).
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
# An e-mail address, or a number or a date.
DATA_CELL_PATTERN = re.compile(r"\S+@\S+|[\W\d]*\d\W*")


class TableRow(NamedTuple):
    # As a spreadsheet numbers it: empty rows count, and a multi-line cell counts once.
    number: int
    cells: list[str]


class Header(NamedTuple):
    known_count: int
    filled_count: int
    delimiter: str
    row: TableRow


@dataclass(frozen=True)
class Table:
    delimiter: str
    headings: list[str]
    rows: list[TableRow]


def decode_content(content: bytes) -> str:
    # The threshold keeps the library from rejecting text that is mostly codes and symbols.
    match = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=100, preemptive_behaviour=False
    ).best()
    if match is None:
        raise ImportEncodingError()
    return unicodedata.normalize("NFC", str(match))


def read_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[TableRow]:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            # A row of punctuation only, such as "-----", is a rule between two blocks.
            if WORD_PATTERN.search("".join(cells)):
                yield TableRow(row_number, [cell.strip() for cell in cells])
    except csv.Error as error:
        raise ImportMalformedError(row_number=row_number + 1) from error


def describe_header(kind: ImportKind, delimiter: str, row: TableRow) -> Header:
    fields = suggest_fields(kind, row.cells[:MAX_COLUMN_COUNT])
    known_count = len(fields) - fields.count(ImportField.IGNORED)
    return Header(known_count, len(row.cells) - row.cells.count(""), delimiter, row)


def find_header_candidate(kind: ImportKind, text: str, delimiter: str) -> Header | None:
    """Return the first row with the most known headings, among those that are not a title."""
    candidates = []
    # With the wrong delimiter, a stray quotation mark can open a cell of any size.
    with suppress(ImportMalformedError):
        for row in islice(read_rows(text, delimiter, strict=False), HEADER_SEARCH_ROW_COUNT):
            candidates.append(describe_header(kind, delimiter, row))
    if not candidates:
        return None
    typical_count = median_low(candidate.filled_count for candidate in candidates)
    return max(
        (row for row in candidates if row.filled_count >= typical_count or row.known_count > 1),
        key=lambda candidate: candidate.known_count,
    )


def find_header(kind: ImportKind, text: str) -> Header:
    candidates = [row for item in DELIMITERS if (row := find_header_candidate(kind, text, item))]
    if not candidates:
        raise ImportEmptyError()
    if any(row.known_count for row in candidates):
        # In a file of one column, "Roux, Camille" is a value and not two unknown headings.
        candidates = [row for row in candidates if row.known_count or row.delimiter != ","]
    # A title such as "Customers" is a known heading too, so one alone does not decide.
    header = max(candidates, key=lambda row: (max(row.known_count, 1), row.filled_count))
    if len(header.row.cells) > MAX_COLUMN_COUNT:
        raise ImportTooManyColumnsError(max_column_count=MAX_COLUMN_COUNT)
    if header.known_count < 2 and any(map(DATA_CELL_PATTERN.fullmatch, header.row.cells)):
        raise ImportHeaderMissingError(row_number=header.row.number)
    return header


def read_table(kind: ImportKind, content: bytes) -> Table:
    if content.startswith(WORKBOOK_SIGNATURES):
        raise ImportWorkbookError()
    text = decode_content(content)
    header = find_header(kind, text)
    data_rows = (
        row
        for row in read_rows(text, header.delimiter, strict=True)
        if row.number > header.row.number and row.cells != header.row.cells
    )
    rows = list(islice(data_rows, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise ImportTooManyRowsError(max_row_count=MAX_ROW_COUNT)
    if not rows:
        raise ImportEmptyError()
    return Table(header.delimiter, header.row.cells, rows)
