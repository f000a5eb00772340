"""Counts the uses of promo codes, and enforces their limits.

A use is a sale or a reservation that has a line discounted by the code. It is derived rather than
stored, so whatever cancels, expires or fully refunds the purchase gives the use back.
"""

from collections.abc import Collection
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, distinct, func, select

from gatehouse.billing.models import Line
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.organizations.models import Location
from gatehouse.promo_codes.errors import PromoCodeUsedUpError
from gatehouse.promo_codes.models import PromoCode
from gatehouse.promo_codes.validity import check_promo_code_live, find_promo_code, is_used_up
from gatehouse.reservations.holds import match_overdue_hold, release_overdue_holds
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.sales.aggregate import load_sale
from gatehouse.sales.models import Sale, SaleStatus

# The reservations of one sale are a single use.
USE_ID = func.coalesce(Reservation.sale_id, Sale.id, Reservation.id)


class Usage(NamedTuple):
    use_count: int = 0
    discount_cents: int = 0


def select_used_lines(promo_code_ids: Collection[UUID], *columns: Any) -> Select[Any]:
    """Includes the overdue holds and sales that are not closed yet."""
    return (
        select(*columns)
        .select_from(Line)
        .outerjoin(Reservation, Reservation.bill_id == Line.bill_id)
        .outerjoin(Sale, Sale.bill_id == Line.bill_id)
        .where(Line.promo_code_id.in_(promo_code_ids), Line.promo_cents > 0)
        .where(Reservation.status.is_distinct_from(ReservationStatus.CANCELLED))
        .where(Sale.id.is_(None) | Sale.status.in_([SaleStatus.OPEN, SaleStatus.PAID]))
    )


def match_overdue_sale(now: datetime) -> ColumnElement[bool]:
    return (Sale.status == SaleStatus.OPEN) & (Sale.expires_at <= now)


async def get_usages(context: Context, promo_code_ids: Collection[UUID]) -> dict[UUID, Usage]:
    """Leaves out overdue holds and sales, whether or not the worker has closed them."""
    usages = dict.fromkeys(promo_code_ids, Usage())
    if not usages:
        return usages
    is_overdue = match_overdue_hold(context.now) | match_overdue_sale(context.now)
    columns = Line.promo_code_id, func.count(distinct(USE_ID)), func.sum(Line.promo_cents)
    rows = await context.db_session.execute(
        select_used_lines(promo_code_ids, *columns)
        .where(is_overdue.is_not(True))
        .group_by(Line.promo_code_id)
    )
    return usages | {id_: Usage(use_count, int(cents)) for id_, use_count, cents in rows}


async def get_live_promo_code(context: Context, location: Location, text: str) -> PromoCode:
    """Takes no lock, so a purchase must also call `claim_use`."""
    promo_code = await find_promo_code(context, location, text)
    use_count = 0
    if promo_code.max_use_count is not None:
        use_count = (await get_usages(context, [promo_code.id]))[promo_code.id].use_count
    check_promo_code_live(context, location, promo_code, use_count)
    return promo_code


async def close_overdue_uses(context: Context, promo_code: PromoCode) -> None:
    """Skips any that another transaction is paying, which then still counts as a use."""
    use_ids = select_used_lines([promo_code.id], USE_ID).correlate(None)
    sale_ids = await context.db_session.scalars(
        select(Sale.id)
        .where(Sale.id.in_(use_ids), match_overdue_sale(context.now))
        .order_by(Sale.id)
        .with_for_update(key_share=True, skip_locked=True)
    )
    system_context = context.bind_system_actor(context.actor.organization_id)
    for sale_id in sale_ids.all():
        await (await load_sale(system_context, sale_id, lock=True)).close_if_overdue()
    await release_overdue_holds(context, Reservation.id.in_(use_ids))


async def has_remaining_use(context: Context, promo_code: PromoCode) -> bool:
    select_count = select_used_lines([promo_code.id], func.count(distinct(USE_ID)))
    return not is_used_up(promo_code, (await context.db_session.execute(select_count)).scalar_one())


async def claim_use(context: Context, promo_code: PromoCode) -> None:
    """Call before writing the lines, and before locking any gift card, product or slot.

    A limited code stays locked until the commit, and its uses are counted after the lock, so
    concurrent purchases see each other.
    """
    context.publish_change(Entity.PROMO_CODE, promo_code.id, promo_code.location_id)
    if promo_code.max_use_count is None:
        return
    await context.get_record(PromoCode, promo_code.id, lock=True)
    if await has_remaining_use(context, promo_code):
        return
    await close_overdue_uses(context, promo_code)
    if not await has_remaining_use(context, promo_code):
        raise PromoCodeUsedUpError(promo_code=promo_code.code)


async def claim_promo_code(
    context: Context, location: Location, text: str | None
) -> PromoCode | None:
    """Check the typed code of a purchase, if it has one, and claim a use of it."""
    if text is None:
        return None
    promo_code = await get_live_promo_code(context, location, text)
    await claim_use(context, promo_code)
    return promo_code
