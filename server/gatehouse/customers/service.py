from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import check_version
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


async def update_customer(context: Context, customer_id: UUID, request: CustomerUpdate) -> Customer:
    customer = await context.get_record(Customer, customer_id, lock=True)
    check_version(customer.version, request.version)
    for name, value in request.model_dump(exclude_unset=True, exclude={"version"}).items():
        setattr(customer, name, value)
    if context.db_session.is_modified(customer):
        customer.version += 1
        record_audit_entry(context, AuditAction.CUSTOMER_UPDATED, customer.id, None)
        context.publish_change(Entity.CUSTOMER, customer.id, None)
    return customer
