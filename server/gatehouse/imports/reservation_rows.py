"""Groups rows into reservations, and works out what each owes and has paid."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime
from uuid import UUID

from gatehouse.catalog.models import TicketType
from gatehouse.core.schemas import MAX_AMOUNT_CENTS
from gatehouse.imports.customers import CustomerIndex, CustomerValues
from gatehouse.imports.rows import Report, Row, RowRejectedError, check_same_values
from gatehouse.imports.schemas import ImportField, RowErrorCode, SkipReason
from gatehouse.imports.timetable import SlotTimes, Timetable, get_start_time

# The rows of one reference are one visit of one customer.
SHARED_FIELDS = [
    ImportField.ACTIVITY,
    ImportField.DATE,
    ImportField.TIME,
    ImportField.NAME,
    ImportField.FIRST_NAME,
]


@dataclass(frozen=True)
class NewLine:
    ticket_type_id: UUID
    label: str
    qty: int
    unit_cents: int
    total_cents: int


@dataclass(frozen=True)
class NewReservation:
    source_key: str
    rows: Sequence[Row]
    customer: CustomerValues
    activity_name: str
    slot: SlotTimes
    lines: Sequence[NewLine]
    prepaid_cents: int

    @property
    def participant_count(self) -> int:
        return sum(line.qty for line in self.lines)

    @property
    def total_cents(self) -> int:
        return sum(line.total_cents for line in self.lines)


def check_not_repeated(
    rows: Sequence[Row], name: ImportField, expected_amounts: Sequence[int]
) -> None:
    """An amount that is the same on every row can be the row's, or the whole reservation's."""
    amounts = [row.values.get(name, 0) for row in rows]
    if len(rows) > 1 and len(set(amounts)) == 1 and amounts[0] and amounts != expected_amounts:
        raise RowRejectedError(
            rows[1], RowErrorCode.REPEATED_AMOUNT, name, other_row_number=rows[0].number
        )


def compute_row_total(row: Row) -> int:
    if ImportField.UNIT_PRICE not in row.values:
        return int(row.values[ImportField.TOTAL])
    total_cents: int | None = row.values.get(ImportField.TOTAL)
    full_cents: int = row.values[ImportField.QUANTITY] * row.values[ImportField.UNIT_PRICE]
    if full_cents > MAX_AMOUNT_CENTS:
        raise RowRejectedError(row, RowErrorCode.OUT_OF_RANGE, ImportField.UNIT_PRICE)
    # A lower total is a discount. A higher one can be the total of several rows.
    if total_cents is not None and total_cents > full_cents:
        raise RowRejectedError(row, RowErrorCode.TOTAL_EXCEEDS_PRICE, ImportField.TOTAL)
    return full_cents if total_cents is None else total_cents


def build_line(row: Row, ticket_type: TicketType) -> NewLine:
    qty, total_cents = row.values[ImportField.QUANTITY], compute_row_total(row)
    # Rounded up, so that the difference from the total is a discount.
    unit_cents = row.values.get(ImportField.UNIT_PRICE, -(-total_cents // qty))
    return NewLine(ticket_type.id, ticket_type.label, qty, unit_cents, total_cents)


def build_lines(rows: Sequence[Row], ticket_types: Sequence[TicketType]) -> list[NewLine]:
    for index, ticket_type in enumerate(ticket_types):
        if (first_index := ticket_types.index(ticket_type)) != index:
            raise RowRejectedError(
                rows[index],
                RowErrorCode.REPEATED_TICKET_TYPE,
                ImportField.TICKET_TYPE,
                value=ticket_type.label,
                other_row_number=rows[first_index].number,
            )
    full_amounts = [
        row.values[ImportField.QUANTITY]
        * row.values.get(ImportField.UNIT_PRICE, ticket_type.price_cents)
        for row, ticket_type in zip(rows, ticket_types, strict=True)
    ]
    check_not_repeated(rows, ImportField.TOTAL, full_amounts)
    return list(map(build_line, rows, ticket_types))


def sum_prepaid_amounts(rows: Sequence[Row], lines: Sequence[NewLine]) -> int:
    totals = [line.total_cents for line in lines]
    check_not_repeated(rows, ImportField.PREPAID, totals)
    prepaid_cents: int = sum(row.values.get(ImportField.PREPAID, 0) for row in rows)
    if prepaid_cents > sum(totals):
        row = next(row for row in rows if row.values.get(ImportField.PREPAID))
        raise RowRejectedError(row, RowErrorCode.PREPAID_EXCEEDS_TOTAL, ImportField.PREPAID)
    return prepaid_cents


@dataclass
class ReservationReader:
    timetable: Timetable
    customer_index: CustomerIndex
    imported_keys: Collection[str]
    now: datetime
    report: Report
    # The customers that are not in the database yet.
    new_customers: dict[UUID, CustomerValues] = field(default_factory=dict)

    def read_reservations(self, rows: Sequence[Row]) -> list[NewReservation]:
        rows_by_key: defaultdict[str, list[Row]] = defaultdict(list)
        today = self.now.astimezone(self.timetable.zone).date()
        for row in rows:
            try:
                if row.values[ImportField.DATE].date < today:
                    self.report.skip_rows(SkipReason.PAST, row)
                else:
                    rows_by_key[self._create_source_key(row)].append(row)
            except RowRejectedError as error:
                self.report.add_error(error)
        reservations = []
        for source_key, group in rows_by_key.items():
            try:
                if source_key in self.imported_keys:
                    self.report.skip_rows(SkipReason.EXISTING, *group)
                elif (reservation := self._read_group(source_key, group)).slot.ends_at <= self.now:
                    self.report.skip_rows(SkipReason.PAST, *group)
                else:
                    reservations.append(reservation)
            except RowRejectedError as error:
                self.report.add_error(error)
        return reservations

    def _resolve_customer(self, row: Row) -> CustomerValues:
        customer = CustomerValues.from_row(row)
        if known_id := self.customer_index.find_id(customer):
            return replace(customer, id=known_id)
        self.customer_index.add_customer(customer)
        self.new_customers[customer.id] = customer
        return customer

    def _create_source_key(self, row: Row) -> str:
        if reference := row.values.get(ImportField.REFERENCE):
            return f"reference {reference.upper()}"
        activity, customer = self.timetable.get_activity(row), self._resolve_customer(row)
        start_date = row.values[ImportField.DATE].date
        return f"customer {customer.id} {activity.id} {start_date} {get_start_time(row)}"

    def _read_group(self, source_key: str, rows: Sequence[Row]) -> NewReservation:
        first_row = rows[0]
        if ImportField.REFERENCE in first_row.values:
            for row in rows[1:]:
                check_same_values(row, first_row, SHARED_FIELDS)
        activity = self.timetable.get_activity(first_row)
        slot = self.timetable.get_slot(first_row, activity)
        lines = build_lines(rows, [self.timetable.get_ticket_type(row, activity) for row in rows])
        return NewReservation(
            source_key=source_key,
            rows=rows,
            customer=self._resolve_customer(first_row),
            activity_name=activity.name,
            slot=slot,
            lines=lines,
            prepaid_cents=sum_prepaid_amounts(rows, lines),
        )
