"""A sale together with the rows that change with it, from open to paid, cancelled or expired."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import Line, LineKind
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context, Transaction
from gatehouse.gift_cards.service import issue_gift_card
from gatehouse.inventory.models import MovementKind
from gatehouse.inventory.stock import move_stock
from gatehouse.jobs.service import schedule_job
from gatehouse.reservations.aggregate import ReservationAggregate, load_reservations
from gatehouse.reservations.editing import apply_cancellation
from gatehouse.reservations.holds import HOLD_DURATION
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.sales.errors import SaleStatusError
from gatehouse.sales.models import Sale, SaleStatus
from gatehouse.tickets.models import Ticket
from gatehouse.tickets.service import reconcile_tickets

EXPIRE_SALE_JOB = "sales.expire_sale"


@dataclass
class SaleAggregate:
    context: Context
    sale: Sale
    ledger: Ledger
    reservations: list[ReservationAggregate]
    # The tickets of `own_lines`, if the sale became paid in this transaction.
    issued_tickets: list[Ticket] = field(default_factory=list)

    @property
    def status(self) -> SaleStatus:
        return self.sale.get_status(self.context.now)

    @property
    def own_lines(self) -> list[Line]:
        """The lines that belong to no reservation."""
        return [line for line in self.ledger.lines if line.bill_id == self.sale.bill_id]

    @property
    def pending_reservations(self) -> list[ReservationAggregate]:
        """Ordered by slot id, the order in which slots are locked."""
        return [
            aggregate
            for aggregate in sorted(self.reservations, key=lambda aggregate: aggregate.slot.id)
            if aggregate.reservation.status is ReservationStatus.PENDING
        ]

    def check_open(self) -> None:
        if self.status is not SaleStatus.OPEN:
            raise SaleStatusError(status=self.status)

    async def update_status(self) -> None:
        """Call after each change to the payments: completes the sale, or restarts its expiry."""
        self._publish_change()
        if self.sale.status is not SaleStatus.OPEN:
            return
        has_payment = self.ledger.paid_cents > 0 or self.ledger.pending_cents > 0
        is_covered = self.ledger.balance_cents <= 0
        expires_at = None if has_payment or is_covered else self.context.now + HOLD_DURATION
        self.set_expiry(expires_at)
        if is_covered:
            await self._complete()

    def set_expiry(self, expires_at: datetime | None) -> None:
        self.sale.expires_at = expires_at
        for aggregate in self.pending_reservations:
            aggregate.reservation.hold_expires_at = expires_at

    async def close(self, status: SaleStatus) -> None:
        """End an open sale: nothing is owed any more, and its capacity is freed."""
        self.sale.status = status
        for line in self.own_lines:
            self.ledger.set_line_total(line, 0)
        self.ledger.rebalance_allocations()
        for aggregate in self.pending_reservations:
            await apply_cancellation(aggregate)
        self._publish_change()

    async def close_if_overdue(self) -> None:
        if self.sale.status is SaleStatus.OPEN and self.status is SaleStatus.EXPIRED:
            await self.close(SaleStatus.EXPIRED)

    async def _complete(self) -> None:
        context, sale, ledger = self.context, self.sale, self.ledger
        sale.status = SaleStatus.PAID
        sale.paid_at = context.now
        sale.business_date = ledger.business_date
        for aggregate in self.pending_reservations:
            aggregate.confirm()
        stock_changes: Counter[UUID] = Counter()
        for line in self.own_lines:
            if line.product_id:
                stock_changes[line.product_id] -= line.qty
            elif line.kind is LineKind.GIFT_CARD:
                await issue_gift_card(context, ledger.location, line.total_cents, line_id=line.id)
            else:
                reconcile_tickets(context, line, self.issued_tickets, valid_date=sale.business_date)
        if stock_changes:
            await move_stock(context, MovementKind.SALE, stock_changes, sale_id=sale.id)

    def _publish_change(self) -> None:
        self.context.publish_change(Entity.SALE, self.sale.id, self.sale.location_id)


async def load_sale(context: Context, sale_id: UUID, *, lock: bool) -> SaleAggregate:
    """With `lock`, locks the sale, then its reservations, then their bills."""
    sale = await context.get_record(Sale, sale_id, lock=lock)
    reservation_ids = await context.db_session.scalars(
        select(Reservation.id).where(Reservation.sale_id == sale.id)
    )
    ledger, reservations = await load_reservations(
        context, sale.location_id, reservation_ids.all(), [sale.bill_id], lock=lock
    )
    return SaleAggregate(context, sale, ledger, reservations)


async def expire_sale(context: Context, payload: dict[str, Any]) -> None:
    aggregate = await load_sale(context, UUID(payload["sale_id"]), lock=True)
    await aggregate.close_if_overdue()


async def schedule_sale_expiries(transaction: Transaction) -> None:
    """Each overdue sale gets a job, so that no transaction holds the locks of two sales."""
    rows = await transaction.db_session.execute(
        select(Sale.organization_id, Sale.id).where(
            Sale.status == SaleStatus.OPEN, Sale.expires_at <= transaction.now
        )
    )
    for organization_id, sale_id in rows:
        context = transaction.bind_system_actor(organization_id)
        schedule_job(context, EXPIRE_SALE_JOB, {"sale_id": sale_id})
