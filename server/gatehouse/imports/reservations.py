"""Imports future reservations at their agreed price, with tickets and without mail."""

from collections.abc import Sequence

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from gatehouse.audit.models import AuditAction
from gatehouse.billing.batch import PaymentBatch
from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import PaymentTargetType
from gatehouse.billing.tenders import add_prepayment
from gatehouse.core.context import Context
from gatehouse.core.localization import Localizer
from gatehouse.imports.customers import insert_customers, load_customer_index
from gatehouse.imports.models import ImportedReservation
from gatehouse.imports.plan import PREVIEW_RECORD_COUNT, Plan
from gatehouse.imports.reservation_rows import NewReservation, ReservationReader
from gatehouse.imports.rows import Report, Row, RowRejectedError
from gatehouse.imports.schemas import ImportField, PreviewRecord, RowErrorCode
from gatehouse.imports.timetable import describe_start, load_timetable
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import get_organization
from gatehouse.reservations.aggregate import ReservationAggregate
from gatehouse.reservations.booking import build_reservation, reserve_capacity
from gatehouse.reservations.models import Reservation, ReservationSource, ReservationStatus
from gatehouse.reservations.resources import lock_location_resources
from gatehouse.scheduling.errors import CapacityExceededError, SlotClosedError
from gatehouse.scheduling.models import Slot


def sort_by_lock_order(reservations: Sequence[NewReservation]) -> list[NewReservation]:
    return sorted(reservations, key=lambda reservation: reservation.slot.id)


def describe_refusal(row: Row, error: SlotClosedError | CapacityExceededError) -> RowRejectedError:
    start_text = describe_start(row)
    if isinstance(error, SlotClosedError):
        return RowRejectedError(row, RowErrorCode.SLOT_CLOSED, ImportField.DATE, value=start_text)
    return RowRejectedError(
        row,
        RowErrorCode.CAPACITY_EXCEEDED,
        ImportField.QUANTITY,
        value=start_text,
        available_count=error.values["availableCount"],
    )


async def check_capacity(
    context: Context, location: Location, reservations: Sequence[NewReservation], report: Report
) -> None:
    """Take each reservation's capacity as a booking would, then roll it all back."""
    savepoint = await context.db_session.begin_nested()
    await lock_location_resources(context, location.id)
    ledger = Ledger(context, location)
    for reservation in sort_by_lock_order(reservations):
        count = reservation.participant_count
        slot = await context.get_record(Slot, reservation.slot.id)
        unsaved_reservation = Reservation(participant_count=count)
        try:
            await reserve_capacity(
                ReservationAggregate(context, unsaved_reservation, slot, ledger, tickets=[]), count
            )
        except (SlotClosedError, CapacityExceededError) as error:
            report.add_error(describe_refusal(reservation.rows[0], error))
    await savepoint.rollback()
    context.changes.clear()


def build_note(reservation: NewReservation, localizer: Localizer) -> str:
    notes = [
        row.values[ImportField.NOTE] for row in reservation.rows if ImportField.NOTE in row.values
    ]
    if reference := reservation.rows[0].values.get(ImportField.REFERENCE):
        notes.insert(0, localizer.translate_text("imports.former_reference", reference=reference))
    return "\n".join(dict.fromkeys(notes))


async def write_reservation(
    context: Context, location: Location, reservation: NewReservation, note: str
) -> None:
    ledger = Ledger(context, location)
    lines = {line.ticket_type_id: line for line in reservation.lines}
    aggregate = await build_reservation(
        ledger,
        await context.get_record(Slot, reservation.slot.id),
        {ticket_type_id: line.qty for ticket_type_id, line in lines.items()},
        customer_id=reservation.customer.id,
        source=ReservationSource.STAFF,
        status=ReservationStatus.CONFIRMED,
        note=note,
    )
    for line in aggregate.lines:
        assert line.ticket_type_id, "a reservation's line always has a ticket type"
        agreed_line = lines[line.ticket_type_id]
        ledger.set_line_price(line, agreed_line.unit_cents)
        line.price_tiers = None
        if discount_cents := line.total_cents - agreed_line.total_cents:
            ledger.set_line_discount(line, discount_cents, reason=None)
    reservation_id = aggregate.reservation.id
    if reservation.prepaid_cents:
        batch = PaymentBatch(ledger, PaymentTargetType.RESERVATION, reservation_id)
        add_prepayment(batch, reservation.prepaid_cents)
    aggregate.record_event(AuditAction.RESERVATION_IMPORTED)
    context.add_record(
        ImportedReservation(
            location_id=location.id,
            source_key=reservation.source_key,
            reservation_id=reservation_id,
        )
    )
    await reserve_capacity(aggregate, reservation.participant_count)


def describe_reservation(reservation: NewReservation) -> PreviewRecord:
    return PreviewRecord(
        row_number=reservation.rows[0].number,
        name=reservation.customer.name,
        details=[
            reservation.activity_name,
            *(f"{line.qty}\u00a0×\u00a0{line.label}" for line in reservation.lines),
        ],
        amount_cents=reservation.total_cents,
        prepaid_cents=reservation.prepaid_cents,
        starts_at=reservation.slot.starts_at,
    )


async def plan_reservations(
    context: Context, location: Location, rows: Sequence[Row], report: Report
) -> Plan:
    imported_keys = await context.db_session.scalars(
        select(ImportedReservation.source_key).where(ImportedReservation.location_id == location.id)
    )
    reader = ReservationReader(
        timetable=await load_timetable(
            context, location, {row.values[ImportField.DATE].date for row in rows}
        ),
        customer_index=await load_customer_index(context, rows),
        imported_keys=set(imported_keys),
        now=context.now,
        report=report,
    )
    reservations = await run_in_threadpool(reader.read_reservations, rows)
    await check_capacity(context, location, reservations, report)

    async def write_reservations() -> None:
        customer_ids = {reservation.customer.id for reservation in reservations}
        await insert_customers(
            context, [row for row in reader.new_customers.values() if row.id in customer_ids]
        )
        localizer = Localizer((await get_organization(context)).language)
        await lock_location_resources(context, location.id)
        for reservation in sort_by_lock_order(reservations):
            note = build_note(reservation, localizer)
            await write_reservation(context, location, reservation, note)

    return Plan(
        record_count=len(reservations),
        first_records=list(map(describe_reservation, reservations[:PREVIEW_RECORD_COUNT])),
        write_records=write_reservations,
        total_cents=sum(reservation.total_cents for reservation in reservations),
        prepaid_cents=sum(reservation.prepaid_cents for reservation in reservations),
    )
