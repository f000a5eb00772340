"""Lists and searches customers, and finds duplicates."""

import re
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, and_, false, func, literal, or_, select, true, tuple_

from gatehouse.core.context import Context
from gatehouse.core.database import disable_generic_plans, materialize_rows
from gatehouse.core.pagination import Page, create_page, decode_cursor
from gatehouse.core.schemas import Name
from gatehouse.core.search import match_all_words
from gatehouse.customers.models import Customer
from gatehouse.customers.schemas import (
    CustomerQuery,
    CustomerResponse,
    DuplicateQuery,
)

PHONE_SEARCH_PATTERN = re.compile(r"\+?[\d\s().-]{4,}")
SUBSCRIBER_NUMBER_LENGTH = 9
# `extract_subscriber_number` of a customer's phone, in SQL.
STORED_SUBSCRIBER_NUMBER = func.right(
    func.ltrim(func.regexp_replace(Customer.phone, "[^0-9]", "", "g"), "0"),
    SUBSCRIBER_NUMBER_LENGTH,
)
MAX_DUPLICATE_COUNT = 3
# How many customers a search reads in name order before it turns to the search index.
ORDERED_SCAN_SIZE = 1_000
CURSOR_ADAPTER = TypeAdapter(tuple[Name, UUID])


def extract_subscriber_number(phone: str) -> str:
    """Return the digits that do not depend on the country code or trunk prefix."""
    return re.sub(r"\D", "", phone).lstrip("0")[-SUBSCRIBER_NUMBER_LENGTH:]


def normalize_search(search: str) -> str:
    """Reduce a phone number to the digits that match with or without its country code."""
    is_phone = PHONE_SEARCH_PATTERN.fullmatch(search)
    return (extract_subscriber_number(search) or search) if is_phone else search


def match_customer(search: str) -> ColumnElement[bool]:
    """Match name, company, e-mail or phone."""
    return match_all_words(Customer.search_text, normalize_search(search))


async def list_duplicates(context: Context, query: DuplicateQuery) -> list[Customer]:
    """The search condition selects candidates by index, and the equality makes the match exact."""
    conditions = []
    if "@" in query.email:
        conditions.append(and_(match_customer(query.email), Customer.email == query.email.lower()))
    if subscriber_number := extract_subscriber_number(query.phone):
        has_same_number = STORED_SUBSCRIBER_NUMBER.in_([subscriber_number])
        conditions.append(and_(match_customer(subscriber_number), has_same_number))
    customers = await context.db_session.scalars(
        context.select_records(Customer)
        .where(or_(false(), *conditions), Customer.id != query.excluded_id)
        .order_by(Customer.created_at)
        .limit(MAX_DUPLICATE_COUNT)
    )
    return list(customers)


async def find_first_matches(
    context: Context, candidates: Select[Any], search: str, row_count: int
) -> Sequence[Customer]:
    """Return the first of `candidates` by name that match `search`.

    A common term fills the page from the first few names. Any other goes through the search index:
    without `materialize_rows`, PostgreSQL would scan every name to find "Zoé".
    """
    candidates = candidates.with_only_columns(Customer.id, Customer.sort_name, Customer.search_text)
    first = candidates.order_by(Customer.sort_name, Customer.id).limit(ORDERED_SCAN_SIZE).subquery()
    indexed = materialize_rows(candidates.where(match_customer(search)), "matches")
    is_early_match = match_all_words(first.c.search_text, normalize_search(search))
    for rows, condition in ((first, is_early_match), (indexed, true())):
        ids = select(rows.c.id).where(condition).order_by(rows.c.sort_name, rows.c.id)
        result = await context.db_session.scalars(
            select(Customer)
            .where(Customer.id.in_(ids.limit(row_count)))
            .order_by(Customer.sort_name, Customer.id)
        )
        customers = result.all()
        if len(customers) == row_count or not search:
            break
    return customers


async def list_customers(context: Context, query: CustomerQuery) -> Page[CustomerResponse]:
    await disable_generic_plans(context.db_session)
    candidates = context.select_records(Customer)
    if query.cursor:
        name, customer_id = decode_cursor(query.cursor, CURSOR_ADAPTER)
        sort_key = tuple_(func.normalize_search_text(name), literal(customer_id))
        candidates = candidates.where(tuple_(Customer.sort_name, Customer.id) > sort_key)
    customers = await find_first_matches(context, candidates, query.search, query.limit + 1)
    items = [CustomerResponse.from_record(customer) for customer in customers]
    return create_page(items, query.limit, lambda item: (item.name, item.id))
