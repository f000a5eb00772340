from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import check_version
from gatehouse.core.permissions import Permission
from gatehouse.customers.models import Customer
from gatehouse.customers.schemas import (
    CustomerCreate,
    CustomerUpdate,
)


async def create_customer(context: Context, request: CustomerCreate) -> Customer:
    customer = context.add_record(Customer(**request.model_dump(), created_at=context.now))
    context.publish_change(Entity.CUSTOMER, customer.id, None)
    await context.db_session.flush()
    return customer


def record_customer_update(context: Context, customer: Customer) -> None:
    customer.version += 1
    record_audit_entry(context, AuditAction.CUSTOMER_UPDATED, customer.id, None)
    context.publish_change(Entity.CUSTOMER, customer.id, None)


async def update_customer(context: Context, customer_id: UUID, request: CustomerUpdate) -> Customer:
    customer = await context.get_record(Customer, customer_id, lock=True)
    check_version(customer.version, request.version)
    for name, value in request.model_dump(exclude_unset=True, exclude={"version"}).items():
        setattr(customer, name, value)
    if context.db_session.is_modified(customer):
        record_customer_update(context, customer)
    return customer


async def save_customer_email(context: Context, customer_id: UUID, email: str) -> None:
    """Store the address that a member typed while sending a mail to the customer."""
    customer = await context.get_record(Customer, customer_id, lock=True)
    if email != customer.email:
        context.actor.check_permission(Permission.CUSTOMER_EDIT)
        customer.email = email
        record_customer_update(context, customer)
