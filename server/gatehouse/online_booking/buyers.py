"""Turns a visitor's unverified contact details into a customer."""

from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.customers.models import Customer
from gatehouse.customers.schemas import CustomerCreate
from gatehouse.customers.service import create_customer
from gatehouse.online_booking.models import WidgetSettings
from gatehouse.online_booking.public_schemas import PublicBuyer


async def resolve_buyer(context: Context, settings: WidgetSettings, buyer: PublicBuyer) -> Customer:
    """Reuse a customer only when everything typed matches, so none is altered or revealed."""
    if settings.terms_url and not buyer.accepts_terms:
        raise InvalidFieldError(field="buyer.acceptsTerms", message="must be true")
    statement = context.select_records(Customer).where(
        Customer.name == buyer.name, Customer.email == buyer.email
    )
    if buyer.phone:
        statement = statement.where(Customer.phone == buyer.phone)
    customer = await context.db_session.scalar(statement.order_by(Customer.id).limit(1))
    return customer or await create_customer(
        context, CustomerCreate(**buyer.model_dump(exclude={"accepts_terms"}))
    )
