"""Creates reservations and takes their capacity."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from gatehouse.audit.models import AuditAction
from gatehouse.billing.ledger import Ledger
from gatehouse.core.codes import REFERENCE_LENGTH, generate_code
from gatehouse.core.context import Context
from gatehouse.core.errors import VersionConflictError
from gatehouse.core.permissions import Permission
from gatehouse.customers.models import Customer
from gatehouse.organizations.service import check_location_active, get_location
from gatehouse.pricing.errors import check_expected_total
from gatehouse.promo_codes.models import PromoCode
from gatehouse.reservations.aggregate import ReservationAggregate
from gatehouse.reservations.holds import release_slot_holds
from gatehouse.reservations.mail import schedule_tickets_mail
from gatehouse.reservations.models import Reservation, ReservationSource, ReservationStatus
from gatehouse.reservations.promo_discount import apply_promo_code
from gatehouse.reservations.queries import describe_new_reservation
from gatehouse.reservations.resources import check_resources
from gatehouse.reservations.schemas import ReservationCreate, ReservationDetail, sum_quantities
from gatehouse.scheduling.capacity import change_booked_count
from gatehouse.scheduling.errors import PartyTooSmallError
from gatehouse.scheduling.models import Slot

SELECT_IS_REFERENCE_USED = select(
    exists().where(
        Reservation.organization_id == bindparam("organization_id"),
        Reservation.ref == bindparam("ref"),
    )
)


async def generate_reference(context: Context) -> str:
    """Draw references until one is unused in the organization.

    Two uncommitted bookings draw the same one once in 244 million; the second answers 503.
    """
    while True:
        reference = generate_code(REFERENCE_LENGTH)
        parameters = {"organization_id": context.actor.organization_id, "ref": reference}
        if not await context.db_session.scalar(SELECT_IS_REFERENCE_USED, parameters):
            return reference


async def build_reservation(
    ledger: Ledger,
    slot: Slot,
    quantities: Mapping[UUID, int],
    *,
    customer_id: UUID | None,
    source: ReservationSource,
    status: ReservationStatus,
    note: str = "",
    promo_code: PromoCode | None = None,
) -> ReservationAggregate:
    """Write a reservation on a new bill of `ledger`. The caller must then `reserve_capacity`."""
    context = ledger.context
    check_location_active(ledger.location)
    # Without autoflush, each row is inserted once, with its final values.
    with context.db_session.no_autoflush:
        reservation = Reservation(
            ref=await generate_reference(context),
            location_id=slot.location_id,
            slot_id=slot.id,
            starts_at=slot.starts_at,
            customer_id=customer_id,
            bill_id=ledger.add_bill().id,
            participant_count=sum(quantities.values()),
            status=status,
            source=source,
            note=note,
            version=1,
            created_at=context.now,
        )
        context.add_record(reservation)
        aggregate = ReservationAggregate(context, reservation, slot, ledger, tickets=[])
        await aggregate.set_quantities(quantities)
        if promo_code:
            apply_promo_code(aggregate, promo_code)
    aggregate.record_event(AuditAction.RESERVATION_CREATED, source=source)
    return aggregate


def check_party_size(aggregate: ReservationAggregate, *, override_capacity: bool = False) -> None:
    """The minimum applies when a party's size is chosen, not when fewer people come."""
    party_size = aggregate.reservation.participant_count
    min_party_size = aggregate.slot.min_party_size
    if party_size >= min_party_size:
        return
    if not override_capacity:
        raise PartyTooSmallError(party_size=party_size, min_party_size=min_party_size)
    aggregate.context.actor.check_permission(Permission.RESERVATION_OVERRIDE_CAPACITY)
    aggregate.record_event(
        AuditAction.RESERVATION_PARTY_SIZE_OVERRIDDEN,
        party_size=party_size,
        min_party_size=min_party_size,
    )


async def reserve_capacity(
    aggregate: ReservationAggregate, count: int, *, override_capacity: bool = False
) -> None:
    """Take `count` more of the capacity of the reservation's slot; a negative count frees it.

    A refusal writes nothing. A request that changes several slots first calls `lock_resources`.
    """
    context, slot = aggregate.context, aggregate.slot
    if override_capacity:
        context.actor.check_permission(Permission.RESERVATION_OVERRIDE_CAPACITY)
    if count <= 0:
        await change_booked_count(context, slot.id, count)
        return

    is_new_party = count == aggregate.reservation.participant_count
    read_version, checks_resources = slot.version, slot.uses_resources
    if checks_resources:
        await check_resources(
            aggregate, count, is_new_party=is_new_party, override_capacity=override_capacity
        )
    else:
        await release_slot_holds(context, slot.id, except_id=aggregate.reservation.id)
    slot = await change_booked_count(
        context, slot.id, count, is_new_party=is_new_party, override_capacity=override_capacity
    )
    if slot.uses_resources and not checks_resources:
        # The activity got its first resource during this request, which must start again.
        raise VersionConflictError(version=read_version, current_version=slot.version)
    if is_new_party and slot.is_private and slot.booked_count > count:
        aggregate.record_event(AuditAction.RESERVATION_PRIVATE_SLOT_OVERRIDDEN)
    if slot.booked_count > slot.capacity:
        aggregate.record_event(
            AuditAction.RESERVATION_CAPACITY_OVERRIDDEN,
            capacity=slot.capacity,
            booked_count=slot.booked_count,
        )


async def build_staff_reservation(
    context: Context, request: ReservationCreate, customer: Customer, promo_code: PromoCode | None
) -> ReservationAggregate:
    """Write a reservation, with its tickets unless it awaits a quote.

    The caller must then `reserve_capacity`.
    """
    if request.awaits_quote:
        context.actor.check_permission(Permission.DOCUMENT_MANAGE)
    slot = await context.get_record(Slot, request.slot_id)
    aggregate = await build_reservation(
        Ledger(context, await get_location(context, slot.location_id)),
        slot,
        sum_quantities(request.lines),
        customer_id=customer.id,
        source=ReservationSource.STAFF,
        status=ReservationStatus.PENDING if request.awaits_quote else ReservationStatus.CONFIRMED,
        note=request.note,
        promo_code=promo_code,
    )
    check_party_size(aggregate, override_capacity=request.override_capacity)
    if customer.email and not request.awaits_quote:
        schedule_tickets_mail(context, aggregate.reservation.id)
    return aggregate


async def create_staff_reservation(
    context: Context, request: ReservationCreate, promo_code: PromoCode | None = None
) -> ReservationDetail:
    """`promo_code` is the record of `request.promo_code`, whose use the caller has claimed."""
    customer = await context.get_record(Customer, request.customer_id)
    aggregate = await build_staff_reservation(context, request, customer, promo_code)
    check_expected_total(request.expected_total_cents, aggregate.bill.total_cents)
    # Built before the slot is locked, so that other bookings of this slot wait less.
    detail = await describe_new_reservation(aggregate, customer)
    await reserve_capacity(
        aggregate, detail.participant_count, override_capacity=request.override_capacity
    )
    return detail
