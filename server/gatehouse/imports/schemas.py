from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gatehouse.core.schemas import RequestModel, ResponseModel, VatRate

MAX_COLUMN_COUNT = 200


class ImportKind(StrEnum):
    CUSTOMERS = "customers"
    PRODUCTS = "products"
    GIFT_CARDS = "gift_cards"
    RESERVATIONS = "reservations"


class ImportField(StrEnum):
    IGNORED = "ignored"

    NAME = "name"
    FIRST_NAME = "first_name"
    EMAIL = "email"
    PHONE = "phone"
    COMPANY = "company"
    ADDRESS = "address"
    POSTAL_CODE = "postal_code"
    CITY = "city"
    COUNTRY = "country"
    SIREN = "siren"
    VAT_NUMBER = "vat_number"
    LANGUAGE = "language"

    PRODUCT_NAME = "product_name"
    PRICE = "price"
    VAT_RATE = "vat_rate"
    BARCODE = "barcode"
    CATEGORY = "category"
    STOCK = "stock"
    REORDER_LEVEL = "reorder_level"
    SUPPLIER = "supplier"

    CODE = "code"
    BALANCE = "balance"
    INITIAL_AMOUNT = "initial_amount"
    EXPIRY_DATE = "expiry_date"

    REFERENCE = "reference"
    ACTIVITY = "activity"
    DATE = "date"
    TIME = "time"
    TICKET_TYPE = "ticket_type"
    QUANTITY = "quantity"
    UNIT_PRICE = "unit_price"
    TOTAL = "total"
    PREPAID = "prepaid"
    NOTE = "note"
    STATUS = "status"


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class RowErrorCode(StrEnum):
    MISSING = "missing"
    EXTRA_CELLS = "extra_cells"
    INVALID_VALUE = "invalid_value"
    INVALID_NUMBER = "invalid_number"
    INVALID_DATE = "invalid_date"
    INVALID_TIME = "invalid_time"
    OUT_OF_RANGE = "out_of_range"
    SCIENTIFIC_NOTATION = "scientific_notation"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    AMBIGUOUS_RATE = "ambiguous_rate"
    AMBIGUOUS_DATE = "ambiguous_date"
    AMBIGUOUS_NAME = "ambiguous_name"
    AMBIGUOUS_TIME = "ambiguous_time"
    REPEATED_AMOUNT = "repeated_amount"
    REPEATED_TICKET_TYPE = "repeated_ticket_type"
    CONFLICTING_ROW = "conflicting_row"
    UNKNOWN_STATUS = "unknown_status"
    UNKNOWN_ACTIVITY = "unknown_activity"
    UNKNOWN_TICKET_TYPE = "unknown_ticket_type"
    UNKNOWN_SLOT = "unknown_slot"
    SLOT_CLOSED = "slot_closed"
    CAPACITY_EXCEEDED = "capacity_exceeded"
    TOTAL_EXCEEDS_PRICE = "total_exceeds_price"
    PREPAID_EXCEEDS_TOTAL = "prepaid_exceeds_total"


class SkipReason(StrEnum):
    EXISTING = "existing"
    REPEATED = "repeated"
    SUMMARY = "summary"
    CANCELLED = "cancelled"
    SPENT = "spent"
    PAST = "past"


class ColumnsQuery(RequestModel):
    kind: ImportKind


class ImportQuery(ColumnsQuery):
    location_id: UUID
    columns: list[ImportField] = Field(
        default=[],
        max_length=MAX_COLUMN_COUNT,
        description="The field of each column, in order. Defaults to the suggested fields.",
    )
    date_order: Annotated[
        DateOrder | None, Field(description="Needed when no date of the file shows the order.")
    ] = None


class ImportColumn(ResponseModel):
    heading: str
    examples: list[str]
    suggested_field: ImportField


class ImportColumns(ResponseModel):
    row_count: int
    columns: list[ImportColumn]
    fields: list[ImportField]
    required_fields: Annotated[
        list[list[ImportField]], Field(description="One field of each list needs a column.")
    ]


class RowError(ResponseModel):
    row_number: Annotated[int, Field(description="As a spreadsheet numbers it.")]
    code: RowErrorCode
    field: ImportField | None = None
    value: str = ""
    other_row_number: int | None = None
    available_count: int | None = None


class SkippedRows(ResponseModel):
    reason: SkipReason
    row_count: int
    first_row_numbers: list[int]


class PreviewRecord(ResponseModel):
    row_number: int
    name: str
    details: list[str] = Field(default=[])
    amount_cents: int | None = None
    prepaid_cents: int | None = None
    vat_rate: VatRate | None = None
    stock_qty: int | None = None
    starts_at: datetime | None = None
    expires_on: date | None = None


class ImportResult(ResponseModel):
    record_count: int
    skipped_row_count: int
    total_cents: Annotated[
        int | None, Field(description="The gift cards' balances, or the reservations' totals.")
    ]
    prepaid_cents: int | None


class ImportPreview(ImportResult):
    first_records: list[PreviewRecord]
    error_count: int
    first_errors: list[RowError]
    skipped_rows: list[SkippedRows]
