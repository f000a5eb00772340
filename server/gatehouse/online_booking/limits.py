"""Keeps one client from taking a day's capacity without paying for it."""

from datetime import timedelta
from ipaddress import IPv6Address, ip_address, ip_network
from uuid import UUID

from sqlalchemy import delete, func, select

from gatehouse.billing.models import Bill
from gatehouse.core.context import Context, Transaction
from gatehouse.core.rate_limits import RateLimit
from gatehouse.core.signing import compute_signature
from gatehouse.online_booking.errors import TooManyUnpaidBookingsError
from gatehouse.online_booking.models import BookingClient
from gatehouse.reservations.models import Reservation, ReservationStatus

REQUESTS_PER_CLIENT = RateLimit("public_requests_per_client", 30, timedelta(minutes=10))
MAX_UNPAID_BOOKING_COUNT = 3
MAX_UNPAID_PARTICIPANT_COUNT = 30
CLIENT_RETENTION = timedelta(days=1)
# One subscriber can use any address of an IPv6 /64.
IPV6_PREFIX_LENGTH = 64


def identify_subscriber(client_address: str) -> str:
    try:
        address = ip_address(client_address)
    except ValueError:
        return client_address
    if isinstance(address, IPv6Address):
        network = ip_network((int(address), IPV6_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)


def identify_client(location_id: UUID, client_address: str) -> str:
    """Return the subject of the limits, which apply to each location separately."""
    return f"{location_id}/{identify_subscriber(client_address)}"


def hash_client(context: Context, client: str) -> str:
    return compute_signature(context.settings, "booking_client", client)


async def check_unpaid_bookings(context: Context, client_hash: str, requested_count: int) -> None:
    """Counts running holds, and the last day's bookings that are free or to pay on site."""
    # Serializes the client's simultaneous requests until the commit.
    await context.db_session.execute(select(func.pg_advisory_xact_lock(int(client_hash[:15], 16))))
    is_held = (Reservation.status == ReservationStatus.PENDING) & (
        Reservation.hold_expires_at > context.now
    )
    is_unpaid = (Reservation.status == ReservationStatus.CONFIRMED) & (Bill.paid_cents == 0)
    result = await context.db_session.scalars(
        select(Reservation.participant_count)
        .join(BookingClient, BookingClient.reservation_id == Reservation.id)
        .join(Bill, Bill.id == Reservation.bill_id)
        .where(BookingClient.client_hash == client_hash, is_held | is_unpaid)
        .where(BookingClient.created_at > context.now - CLIENT_RETENTION)
    )
    counts = [*result, requested_count]
    if len(counts) > MAX_UNPAID_BOOKING_COUNT or sum(counts) > MAX_UNPAID_PARTICIPANT_COUNT:
        raise TooManyUnpaidBookingsError(
            max_booking_count=MAX_UNPAID_BOOKING_COUNT, max_count=MAX_UNPAID_PARTICIPANT_COUNT
        )


def record_booking_client(context: Context, client_hash: str, reservation: Reservation) -> None:
    context.add_record(
        BookingClient(
            location_id=reservation.location_id,
            reservation_id=reservation.id,
            client_hash=client_hash,
            created_at=context.now,
        )
    )


async def delete_expired_booking_clients(transaction: Transaction) -> None:
    await transaction.db_session.execute(
        delete(BookingClient).where(BookingClient.created_at <= transaction.now - CLIENT_RETENTION)
    )
