"""Imports customers, and recognizes those that exist already."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from typing import Any, Self
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import ARRAY, Select, Text, func, literal, or_, select

from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.database import generate_id
from gatehouse.core.schemas import Language
from gatehouse.customers.models import Customer
from gatehouse.customers.queries import STORED_SUBSCRIBER_NUMBER, extract_subscriber_number
from gatehouse.imports.plan import BATCH_SIZE, PREVIEW_RECORD_COUNT, Plan, insert_records
from gatehouse.imports.rows import PARSERS, Report, Row, RowRejectedError
from gatehouse.imports.schemas import ImportField, PreviewRecord, SkipReason
from gatehouse.imports.text import create_text_key, split_words
from gatehouse.imports.values import CellError
from gatehouse.organizations.models import Location


def join_values(separator: str, *parts: str | None) -> str:
    return separator.join(filter(None, parts))


def check_joined_text(row: Row, field_name: ImportField, text: str) -> None:
    """Valid cells can be too long together."""
    try:
        if text:
            PARSERS[field_name](text)
    except CellError as error:
        raise RowRejectedError(row, error.code, field_name, value=text) from error


@dataclass(frozen=True)
class CustomerValues:
    id: UUID
    name: str
    email: str | None
    phone: str | None
    company: str | None
    billing_address: str | None
    siren: str | None = None
    vat_number: str | None = None
    language: Language | None = None

    @classmethod
    def from_row(cls, row: Row) -> Self:
        get_value = row.values.get
        name = join_values(" ", get_value(ImportField.FIRST_NAME), get_value(ImportField.NAME))
        locality = join_values(" ", get_value(ImportField.POSTAL_CODE), get_value(ImportField.CITY))
        address = join_values(
            "\n", get_value(ImportField.ADDRESS), locality, get_value(ImportField.COUNTRY)
        )
        check_joined_text(row, ImportField.NAME, name)
        check_joined_text(row, ImportField.ADDRESS, address)
        return cls(
            id=generate_id(),
            name=name or row.values[ImportField.COMPANY],
            email=get_value(ImportField.EMAIL),
            phone=get_value(ImportField.PHONE),
            company=get_value(ImportField.COMPANY),
            billing_address=address or None,
            siren=get_value(ImportField.SIREN),
            vat_number=get_value(ImportField.VAT_NUMBER),
            language=get_value(ImportField.LANGUAGE),
        )


def create_name_key(name: str) -> str:
    """Ignores the order of the words, as in "ROUX Camille"."""
    return " ".join(sorted(split_words(name))) or name


@dataclass
class CustomerIndex:
    """Finds a customer by name together with e-mail address, else phone, else postal details.

    A family can share an e-mail address, and two strangers a name, so neither is enough alone.
    """

    ids_by_key: dict[tuple[str, ...], UUID] = field(default_factory=dict)

    def add_customer(self, customer: CustomerValues) -> None:
        name = create_name_key(customer.name)
        keys = [self._create_main_key(name, customer)]
        if customer.phone:
            keys.append((name, "any_phone", extract_subscriber_number(customer.phone)))
        for key in keys:
            self.ids_by_key.setdefault(key, customer.id)

    def find_id(self, customer: CustomerValues) -> UUID | None:
        """An equal phone number does not match if both have different e-mail addresses."""
        name = create_name_key(customer.name)
        customer_id = self.ids_by_key.get(self._create_main_key(name, customer))
        if customer_id is None and customer.phone:
            key_type = "phone" if customer.email else "any_phone"
            return self.ids_by_key.get((name, key_type, extract_subscriber_number(customer.phone)))
        return customer_id

    @staticmethod
    def _create_main_key(name: str, customer: CustomerValues) -> tuple[str, ...]:
        if customer.email:
            return name, "email", customer.email
        if customer.phone:
            return name, "phone", extract_subscriber_number(customer.phone)
        postal_text = f"{customer.company or ''} {customer.billing_address or ''}"
        return name, "postal", create_text_key(postal_text)


def select_values(values: Iterable[str]) -> Select[tuple[str]]:
    return select(func.unnest(literal(list(values), ARRAY(Text))))


async def load_customer_index(context: Context, rows: Sequence[Row]) -> CustomerIndex:
    """Index only the stored customers that one of `rows` could match."""
    emails = {email for row in rows if (email := row.values.get(ImportField.EMAIL))}
    phones = {phone for row in rows if (phone := row.values.get(ImportField.PHONE))}
    conditions = [Customer.email.in_(select_values(emails))]
    if phones:
        subscriber_numbers = select_values(map(extract_subscriber_number, phones))
        conditions.append(STORED_SUBSCRIBER_NUMBER.in_(subscriber_numbers))
    has_no_contact = func.concat(Customer.email, Customer.phone) == ""
    index = CustomerIndex()
    statement = (
        select(Customer.id, Customer.name, Customer.email, Customer.phone)
        .add_columns(Customer.company, Customer.billing_address)
        .where(Customer.organization_id == context.actor.organization_id)
        .where(or_(*conditions, has_no_contact))
        .order_by(Customer.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    result = await context.db_session.stream(statement)
    async for batch in result.partitions():
        for customer in batch:
            index.add_customer(CustomerValues(*customer))
    return index


async def insert_customers(context: Context, customers: Sequence[CustomerValues]) -> None:
    created_at: dict[str, Any] = {"created_at": context.now}
    await insert_records(context, Customer, [vars(customer) | created_at for customer in customers])
    if customers:
        context.publish_change(Entity.CUSTOMER, customers[0].id, None)


def select_new_customers(
    rows: Sequence[Row], index: CustomerIndex, report: Report
) -> dict[int, CustomerValues]:
    """Return the customers to create, by row number."""
    customers: dict[int, CustomerValues] = {}
    new_ids = set()
    for row in rows:
        try:
            customer = CustomerValues.from_row(row)
        except RowRejectedError as error:
            report.add_error(error)
            continue
        if known_id := index.find_id(customer):
            report.skip_rows(
                SkipReason.REPEATED if known_id in new_ids else SkipReason.EXISTING, row
            )
        else:
            index.add_customer(customer)
            new_ids.add(customer.id)
            customers[row.number] = customer
    return customers


def describe_customer(row_number: int, customer: CustomerValues) -> PreviewRecord:
    company = customer.company if customer.company != customer.name else None
    details = [company, customer.email, customer.phone, customer.billing_address]
    return PreviewRecord(
        row_number=row_number,
        name=customer.name,
        details=[text.replace("\n", ", ") for text in details if text],
    )


async def plan_customers(
    context: Context, _location: Location, rows: Sequence[Row], report: Report
) -> Plan:
    index = await load_customer_index(context, rows)
    customers = await run_in_threadpool(select_new_customers, rows, index, report)
    return Plan(
        record_count=len(customers),
        first_records=[
            describe_customer(row_number, customers[row_number])
            for row_number in list(customers)[:PREVIEW_RECORD_COUNT]
        ],
        write_records=lambda: insert_customers(context, list(customers.values())),
    )
