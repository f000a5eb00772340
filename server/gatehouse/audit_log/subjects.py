"""Names the records that audit entries refer to. Entries store ids, so anonymizing reaches them."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Text, select

from gatehouse.audit.models import AuditEntry
from gatehouse.audit_log.schemas import AuditSubject, get_subject_type
from gatehouse.billing.models import Receipt
from gatehouse.catalog.models import Activity, TicketType
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.customers.models import Customer
from gatehouse.documents.models import Document
from gatehouse.inventory.models import Product
from gatehouse.organizations.models import Location, Member
from gatehouse.promo_codes.models import PromoCode
from gatehouse.reservations.models import Reservation
from gatehouse.sales.models import Sale
from gatehouse.scheduling.models import Slot
from gatehouse.tills.models import CashSession, Till

SELECT_MEMBER = select(Member.id, Member.display_name.label("name"))

# Each statement selects `id` and the fields of `AuditSubject`.
STATEMENTS_BY_SUBJECT_TYPE: dict[str, Select[Any]] = {
    "activity": select(Activity.id, Activity.name),
    "cash_session": select(CashSession.id, Till.name).join(Till, Till.id == CashSession.till_id),
    "customer": select(Customer.id, Customer.name),
    "document": select(Document.id, Document.number.label("name")).where(
        Document.number.is_not(None)
    ),
    "location": select(Location.id, Location.name),
    "member": SELECT_MEMBER,
    "product": select(Product.id, Product.name),
    "promo_code": select(PromoCode.id, PromoCode.code.label("name")),
    "reservation": select(Reservation.id, Reservation.ref.label("name")),
    "sale": select(Sale.id, Receipt.number.cast(Text).label("name")).join(
        Receipt, Receipt.id == Sale.receipt_id
    ),
    "shift": SELECT_MEMBER,
    "slot": select(Slot.id, Activity.name, Slot.starts_at).join(
        Activity, Activity.id == Slot.activity_id
    ),
    "ticket_type": select(
        TicketType.id, (Activity.name + " · " + TicketType.label).label("name")
    ).join(Activity, Activity.id == TicketType.activity_id),
    "till": select(Till.id, Till.name),
}


async def fetch_subjects(
    context: Context, entries: Iterable[AuditEntry]
) -> dict[UUID, AuditSubject]:
    """Run one query per subject type. `entries` must already be scoped to the actor."""
    ids_by_type: defaultdict[str, set[UUID]] = defaultdict(set)
    for entry in entries:
        ids_by_type[get_subject_type(entry.action)].add(entry.subject_id)
    if not context.actor.has_permission(Permission.CUSTOMER_VIEW):
        ids_by_type.pop("customer", None)

    subjects: dict[UUID, AuditSubject] = {}
    for subject_type in ids_by_type.keys() & STATEMENTS_BY_SUBJECT_TYPE.keys():
        statement = STATEMENTS_BY_SUBJECT_TYPE[subject_type]
        rows = await context.db_session.execute(
            statement.where(statement.selected_columns.id.in_(ids_by_type[subject_type]))
        )
        subjects |= {row.id: AuditSubject.model_validate(row) for row in rows}
    return subjects
