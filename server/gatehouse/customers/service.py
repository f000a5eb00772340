import re
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, tuple_

from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.localization import Localizer
from gatehouse.core.pagination import Page, create_page, decode_cursor
from gatehouse.core.schemas import Name
from gatehouse.core.search import match_all_words
from gatehouse.customers.models import Customer
from gatehouse.customers.schemas import CustomerCreate, CustomerQuery, CustomerResponse
from gatehouse.organizations.service import get_organization

PHONE_SEARCH_PATTERN = re.compile(r"\+?[\d\s().-]{4,}")
SUBSCRIBER_NUMBER_LENGTH = 9
CURSOR_ADAPTER = TypeAdapter(tuple[Name, UUID])


def match_customer(search: str) -> ColumnElement[bool]:
    """Match name, company, e-mail or phone; a phone matches with or without its country code."""
    if PHONE_SEARCH_PATTERN.fullmatch(search):
        digits = re.sub(r"\D", "", search).lstrip("0")
        search = digits[-SUBSCRIBER_NUMBER_LENGTH:] or search
    return match_all_words(Customer.search_text, search)


async def create_customer(context: Context, request: CustomerCreate) -> Customer:
    customer = context.add_record(Customer(**request.model_dump(), created_at=context.now))
    context.publish_change(Entity.CUSTOMER, customer.id, None)
    await context.db_session.flush()
    return customer


async def list_customers(context: Context, query: CustomerQuery) -> Page[CustomerResponse]:
    statement = context.select_records(Customer).where(match_customer(query.search))
    if query.cursor:
        sort_key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(tuple_(Customer.name, Customer.id) > sort_key)
    customers = await context.db_session.scalars(
        statement.order_by(Customer.name, Customer.id).limit(query.limit + 1)
    )
    items = [CustomerResponse.from_record(customer) for customer in customers]
    return create_page(items, query.limit, lambda item: (item.name, item.id))


async def get_customer_localizer(context: Context, customer: Customer) -> Localizer:
    return Localizer(customer.language or (await get_organization(context)).language)
