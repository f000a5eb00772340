"""Changes to the line totals of existing bills."""

from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.billing.amounts import split_discount
from gatehouse.billing.ledger import Ledger
from gatehouse.checkout.schemas import ReservationDiscount
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.documents.credit_notes import credit_reduced_lines
from gatehouse.documents.offsetting import offset_overpayments
from gatehouse.reservations.editing import lock_for_edit


async def complete_adjustment(ledger: Ledger) -> None:
    """Runs once after every edit, discount, refund or cancellation that can change line totals."""
    await credit_reduced_lines(ledger)
    await offset_overpayments(ledger)
    for bill_id in ledger.bills:
        ledger.context.publish_change(Entity.BILL, bill_id, ledger.location.id)


async def discount_reservation(
    context: Context, reservation_id: UUID, request: ReservationDiscount
) -> None:
    aggregate = await lock_for_edit(context, reservation_id, request.version)
    ledger, discount = aggregate.ledger, request.discount
    lines = [line for line in aggregate.lines if line.qty and request.line_id in (None, line.id)]
    if not lines:
        raise InvalidFieldError(field="lineId", message="is not a line of the reservation")
    totals = [line.total_cents + line.discount_cents - line.promo_cents for line in lines]
    shares = split_discount(discount, totals) if discount else [0] * len(lines)
    for line, share_cents in zip(lines, shares, strict=True):
        reason = discount.reason if discount else None
        ledger.set_line_discount(line, line.promo_cents + share_cents, reason)
    ledger.rebalance_allocations()
    aggregate.record_event(AuditAction.RESERVATION_DISCOUNTED, discount_cents=sum(shares))
    await complete_adjustment(ledger)
