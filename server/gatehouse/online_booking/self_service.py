"""Lets the holder of a booking's token move or cancel it until the venue's cut-off."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from gatehouse.audit.models import AuditAction
from gatehouse.billing.tenders import check_no_pending_payment
from gatehouse.catalog.models import Activity
from gatehouse.checkout.adjustments import complete_adjustment
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.documents.models import DocumentLine
from gatehouse.online_booking.availability import IS_ONLINE_ACTIVITY, LAST_ENTRY_AT
from gatehouse.online_booking.booking import get_bookable_slot
from gatehouse.online_booking.errors import RefundAmountChangedError, SelfServiceClosedError
from gatehouse.online_booking.models import WidgetSettings
from gatehouse.online_booking.public_schemas import (
    MAX_PARTICIPANT_COUNT,
    BookingCancellation,
    BookingMove,
    PublicMovePreview,
    SelfServiceAction,
    SelfServiceOptions,
)
from gatehouse.online_booking.settings import get_widget_settings
from gatehouse.pricing.errors import check_expected_total
from gatehouse.reservations.aggregate import (
    ReservationAggregate,
    lock_reservation,
    read_reservation,
)
from gatehouse.reservations.editing import (
    apply_cancellation,
    change_booking,
    notify_customer,
    start_edit,
)
from gatehouse.reservations.mail import MailKind
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.reservations.quotes import quote_change
from gatehouse.scheduling.models import Slot


def compute_kept_amount(aggregate: ReservationAggregate) -> int:
    paid_cents = sum(line.paid_cents for line in aggregate.lines)
    return min(aggregate.reservation.kept_deposit_cents, paid_cents)


async def build_options(
    aggregate: ReservationAggregate, settings: WidgetSettings
) -> SelfServiceOptions:
    """A large party, or a booking on a quote or an invoice, is changed only by staff."""
    context, reservation = aggregate.context, aggregate.reservation
    is_on_document = exists().where(DocumentLine.line_id.in_(line.id for line in aggregate.lines))
    result = await context.db_session.execute(
        select(LAST_ENTRY_AT, IS_ONLINE_ACTIVITY, is_on_document)
        .select_from(Slot)
        .join(Activity, Activity.id == Slot.activity_id)
        .where(Slot.id == reservation.slot_id)
    )
    last_entry_at, is_sold_online, has_document = result.one()
    is_eligible = (
        reservation.status is ReservationStatus.CONFIRMED
        and reservation.participant_count <= MAX_PARTICIPANT_COUNT
        and not has_document
    )

    def build_action(cutoff_hours: int | None) -> SelfServiceAction | None:
        if cutoff_hours is None or not is_eligible:
            return None
        deadline = last_entry_at - timedelta(hours=cutoff_hours)
        return SelfServiceAction(deadline=deadline, is_open=context.now < deadline)

    has_calendar = settings.enabled and is_sold_online
    kept_cents = compute_kept_amount(aggregate)
    return SelfServiceOptions(
        activity_id=aggregate.slot.activity_id,
        slot_id=reservation.slot_id,
        participant_count=reservation.participant_count,
        move=build_action(settings.move_cutoff_hours) if has_calendar else None,
        cancel=build_action(settings.cancel_cutoff_hours),
        kept_cents=kept_cents,
        refund_cents=aggregate.bill.paid_cents - kept_cents,
    )


async def describe_options(context: Context, reservation: Reservation) -> SelfServiceOptions:
    settings = await get_widget_settings(context, reservation.location_id)
    return await build_options(await read_reservation(context, reservation.id), settings)


def check_action_open(aggregate: ReservationAggregate, action: SelfServiceAction | None) -> None:
    if action is None or not action.is_open:
        raise SelfServiceClosedError(reservation_id=aggregate.reservation.id)
    check_no_pending_payment(aggregate.ledger)


async def get_destination_slot(aggregate: ReservationAggregate, slot_id: UUID) -> Slot:
    """The slot must be one that the party could book online now."""
    context, reservation = aggregate.context, aggregate.reservation
    settings = await get_widget_settings(context, reservation.location_id)
    check_action_open(aggregate, (await build_options(aggregate, settings)).move)
    if slot_id == reservation.slot_id:
        raise InvalidFieldError(field="slotId", message="must differ from the booking's slot")
    slot = await get_bookable_slot(
        context, settings, slot_id, reservation.participant_count, reservation.id
    )
    if slot.activity_id != aggregate.slot.activity_id:
        raise InvalidFieldError(field="slotId", message="must be of the booking's activity")
    return slot


async def preview_move(
    context: Context, reservation: Reservation, slot_id: UUID
) -> PublicMovePreview:
    aggregate = await read_reservation(context, reservation.id)
    slot = await get_destination_slot(aggregate, slot_id)
    quote = await quote_change(aggregate, slot, aggregate.quantities, keep_price=False)
    total_cents = quote.total_cents
    return PublicMovePreview(
        total_cents=total_cents,
        difference_cents=total_cents - quote.previous_total_cents,
        balance_cents=total_cents - aggregate.bill.paid_cents,
    )


def start_customer_edit(aggregate: ReservationAggregate) -> None:
    """The customer confirms an amount in place of a version."""
    start_edit(aggregate, aggregate.reservation.version)
    aggregate.record_event(AuditAction.RESERVATION_CHANGE_REQUESTED)


async def move_booking(context: Context, reservation_id: UUID, request: BookingMove) -> None:
    aggregate = await lock_reservation(context, reservation_id)
    slot = await get_destination_slot(aggregate, request.slot_id)
    start_customer_edit(aggregate)
    await change_booking(aggregate, slot, aggregate.quantities, keep_price=False)
    check_expected_total(request.expected_total_cents, aggregate.bill.total_cents)
    notify_customer(aggregate, MailKind.CHANGE)
    await complete_adjustment(aggregate.ledger)


async def cancel_booking(
    context: Context, reservation_id: UUID, request: BookingCancellation
) -> None:
    """The refund becomes an overpayment, which a manager gives back."""
    aggregate = await lock_reservation(context, reservation_id)
    settings = await get_widget_settings(context, aggregate.reservation.location_id)
    options = await build_options(aggregate, settings)
    check_action_open(aggregate, options.cancel)
    if request.expected_refund_cents != options.refund_cents:
        raise RefundAmountChangedError(
            expected_cents=request.expected_refund_cents, refund_cents=options.refund_cents
        )
    start_customer_edit(aggregate)
    await apply_cancellation(aggregate, options.kept_cents)
    await complete_adjustment(aggregate.ledger)
