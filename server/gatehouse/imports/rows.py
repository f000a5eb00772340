"""Reads the mapped cells of each row, and collects what is wrong or left out."""

import re
from collections import defaultdict
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import partial
from typing import Any

from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.identifiers import VatNumber
from gatehouse.core.schemas import MAX_QUANTITY, Email, MultilineText, Name
from gatehouse.customers.schemas import Address
from gatehouse.imports import dates, values
from gatehouse.imports.headings import FIELDS_BY_KIND, REQUIRED_FIELDS_BY_KIND, suggest_fields
from gatehouse.imports.schemas import (
    ImportField,
    ImportKind,
    ImportQuery,
    RowError,
    RowErrorCode,
    SkipReason,
)
from gatehouse.imports.table import Table, TableRow
from gatehouse.imports.text import create_text_key
from gatehouse.inventory.schemas import MAX_STOCK_QUANTITY

MAX_QUOTED_LENGTH = 80
EMPTY_MARKERS = {"", "-", "–", "—", "N/A", "n/a", "NA", "NULL", "null", "\\N"}
SUMMARY_PATTERN = re.compile(
    r"(grand |sous |sub ?)?tota(l|ls|ux)( general)?( \d+( \w+)?)?"
    r"|(exported|generated|exporte|genere|edite) (on|by|le|par) .*"
)

Parser = Callable[[str], Any]

parse_name = values.create_text_parser(Name)
PARSERS: dict[ImportField, Parser] = {
    **dict.fromkeys(
        [
            ImportField.NAME,
            ImportField.FIRST_NAME,
            ImportField.COMPANY,
            ImportField.CITY,
            ImportField.COUNTRY,
        ],
        parse_name,
    ),
    **dict.fromkeys(
        [ImportField.PRODUCT_NAME, ImportField.CATEGORY, ImportField.SUPPLIER], parse_name
    ),
    **dict.fromkeys([ImportField.ACTIVITY, ImportField.TICKET_TYPE], parse_name),
    **dict.fromkeys(
        [ImportField.PRICE, ImportField.BALANCE, ImportField.INITIAL_AMOUNT], values.parse_cents
    ),
    **dict.fromkeys(
        [ImportField.UNIT_PRICE, ImportField.TOTAL, ImportField.PREPAID], values.parse_cents
    ),
    **dict.fromkeys([ImportField.POSTAL_CODE, ImportField.REFERENCE], values.unwrap_code),
    ImportField.EMAIL: values.create_text_parser(Email),
    ImportField.PHONE: values.parse_phone,
    ImportField.ADDRESS: values.create_text_parser(Address, is_multiline=True),
    ImportField.SIREN: values.parse_siren,
    ImportField.VAT_NUMBER: values.create_text_parser(VatNumber),
    ImportField.LANGUAGE: values.parse_language,
    ImportField.VAT_RATE: values.parse_vat_rate,
    ImportField.BARCODE: values.parse_barcode,
    ImportField.STOCK: partial(
        values.parse_integer, minimum=-MAX_STOCK_QUANTITY, maximum=MAX_STOCK_QUANTITY
    ),
    ImportField.REORDER_LEVEL: partial(values.parse_integer, minimum=0, maximum=MAX_STOCK_QUANTITY),
    ImportField.CODE: values.parse_gift_card_code,
    ImportField.TIME: dates.parse_time,
    ImportField.QUANTITY: partial(values.parse_integer, minimum=1, maximum=MAX_QUANTITY),
    ImportField.NOTE: values.create_text_parser(MultilineText, is_multiline=True),
    ImportField.STATUS: values.parse_is_cancelled,
}
DATE_FIELDS = [ImportField.DATE, ImportField.EXPIRY_DATE]


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    # Both hold the non-empty cells only.
    texts: dict[ImportField, str]
    values: dict[ImportField, Any]


class RowRejectedError(Exception):
    """`details` are further fields of `RowError`. The value defaults to the cell's text."""

    def __init__(
        self, row: Row, code: RowErrorCode, field: ImportField | None = None, **details: Any
    ) -> None:
        value = details.pop("value", row.texts.get(field, "") if field else "")
        self.row_error = RowError(
            row_number=row.number,
            code=code,
            field=field,
            value=value[:MAX_QUOTED_LENGTH],
            **details,
        )


@dataclass
class Report:
    errors: list[RowError] = field(default_factory=list)
    skipped_row_numbers: defaultdict[SkipReason, list[int]] = field(
        default_factory=lambda: defaultdict(list)
    )

    def add_error(self, error: RowRejectedError) -> None:
        self.errors.append(error.row_error)

    def skip_rows(self, reason: SkipReason, *rows: Row) -> None:
        self.skipped_row_numbers[reason] += [row.number for row in rows]


def get_comparable_value(row: Row, name: ImportField) -> object:
    value = row.values.get(name)
    return create_text_key(value) if isinstance(value, str) else value


def check_same_values(row: Row, first_row: Row, fields: Sequence[ImportField]) -> None:
    """Two rows that describe one record must not disagree, or one value would be lost."""
    for name in fields:
        if get_comparable_value(row, name) != get_comparable_value(first_row, name):
            raise RowRejectedError(
                row, RowErrorCode.CONFLICTING_ROW, name, other_row_number=first_row.number
            )


def resolve_columns(table: Table, query: ImportQuery) -> dict[ImportField, int]:
    """Return the index of each mapped field's column."""
    fields = query.columns or suggest_fields(query.kind, table.headings)
    if len(fields) != len(table.headings):
        message = f"expected one field for each of column_count={len(table.headings)}"
        raise InvalidFieldError(field="columns", message=message)
    indexes: dict[ImportField, int] = {
        name: index for index, name in enumerate(fields) if name is not ImportField.IGNORED
    }
    for name in indexes:
        if name not in FIELDS_BY_KIND[query.kind] or fields.count(name) > 1:
            message = f"field={name} is repeated, or does not apply to kind={query.kind}"
            raise InvalidFieldError(field="columns", message=message)
    for alternatives in REQUIRED_FIELDS_BY_KIND[query.kind]:
        if indexes.keys().isdisjoint(alternatives):
            message = f"no column is mapped to field={' or '.join(alternatives)}"
            raise InvalidFieldError(field="columns", message=message)
    return indexes


def select_cells(table_row: TableRow, indexes: Mapping[ImportField, int]) -> Row:
    cells = table_row.cells
    texts = {
        name: cells[index]
        for name, index in indexes.items()
        if index < len(cells) and cells[index] not in EMPTY_MARKERS
    }
    return Row(table_row.number, texts, {})


def is_summary(table_row: TableRow) -> bool:
    first_text = next(filter(None, table_row.cells))
    has_email = any("@" in cell for cell in table_row.cells)
    return not has_email and SUMMARY_PATTERN.fullmatch(create_text_key(first_text)) is not None


def has_extra_cells(table: Table, table_row: TableRow) -> bool:
    extra_cells = table_row.cells[len(table.headings) :]
    # An unquoted decimal comma shifts the cells after it, and the last of them can be empty.
    return bool(extra_cells) if table.delimiter == "," else any(extra_cells)


def parse_cells(
    row: Row, kind: ImportKind, parsers: Mapping[ImportField, Parser]
) -> list[RowError]:
    """Fill `row.values`, and return the errors of its cells."""
    errors = []
    for name, text in row.texts.items():
        try:
            row.values[name] = parsers[name](text)
        except values.CellError as error:
            errors.append(RowRejectedError(row, error.code, name).row_error)
    for alternatives in REQUIRED_FIELDS_BY_KIND[kind]:
        if row.texts.keys().isdisjoint(alternatives):
            errors.append(RowRejectedError(row, RowErrorCode.MISSING, alternatives[0]).row_error)
    return errors


def parse_rows(table: Table, query: ImportQuery, timezone: str, report: Report) -> list[Row]:
    """Return the rows whose cells are all valid. The others go to `report`."""
    indexes = resolve_columns(table, query)
    rows = [select_cells(table_row, indexes) for table_row in table.rows]
    date_order = query.date_order or dates.infer_date_order(
        row.texts[name] for row in rows for name in DATE_FIELDS if name in row.texts
    )
    parse_date = partial(dates.parse_date, order=date_order, timezone=timezone)
    parsers = PARSERS | dict.fromkeys(DATE_FIELDS, parse_date)
    valid_rows = []
    for table_row, row in zip(table.rows, rows, strict=True):
        if is_summary(table_row):
            report.skip_rows(SkipReason.SUMMARY, row)
        elif has_extra_cells(table, table_row):
            report.add_error(RowRejectedError(row, RowErrorCode.EXTRA_CELLS))
        else:
            errors = parse_cells(row, query.kind, parsers)
            if row.values.get(ImportField.STATUS):
                report.skip_rows(SkipReason.CANCELLED, row)
            elif errors:
                report.errors += errors
            else:
                valid_rows.append(row)
    return valid_rows
