"""The dependencies through which public routes get their context: a location id or a token."""

from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Request

from gatehouse.core.context import Context, Transaction
from gatehouse.core.database import OrganizationRecord
from gatehouse.core.errors import NotFoundError
from gatehouse.core.idempotency import claim_idempotency_key
from gatehouse.core.rate_limits import enforce_rate_limit
from gatehouse.core.routing import RequestTransaction, get_client_address
from gatehouse.core.signed_ids import parse_signed_id
from gatehouse.online_booking.gift_card_orders import ORDER_TOKEN_PURPOSE
from gatehouse.online_booking.limits import REQUESTS_PER_CLIENT, identify_client
from gatehouse.online_booking.models import GiftCardOrder
from gatehouse.organizations.models import Location
from gatehouse.payment_links.links import LINK_TOKEN_PURPOSE
from gatehouse.payment_links.models import PaymentLink
from gatehouse.reservations.models import Reservation
from gatehouse.reservations.private_page import BOOKING_TOKEN_PURPOSE

RecordT = TypeVar("RecordT", bound=OrganizationRecord)


@dataclass(frozen=True)
class Access(Generic[RecordT]):
    """The one record that a visitor may reach, and a context of its organization."""

    context: Context
    record: RecordT


async def load_access(
    transaction: Transaction, model: type[RecordT], record_id: UUID | None
) -> Access[RecordT]:
    record = await transaction.db_session.get(model, record_id) if record_id else None
    if record is None:
        raise NotFoundError(entity=model.__name__, id=record_id)
    return Access(transaction.bind_system_actor(record.organization_id), record)


async def get_location_access(
    location_id: UUID, transaction: RequestTransaction
) -> Access[Location]:
    return await load_access(transaction, Location, location_id)


async def get_booking_access(token: str, transaction: RequestTransaction) -> Access[Reservation]:
    reservation_id = parse_signed_id(transaction.settings, BOOKING_TOKEN_PURPOSE, token)
    return await load_access(transaction, Reservation, reservation_id)


async def get_order_access(token: str, transaction: RequestTransaction) -> Access[GiftCardOrder]:
    order_id = parse_signed_id(transaction.settings, ORDER_TOKEN_PURPOSE, token)
    return await load_access(transaction, GiftCardOrder, order_id)


async def get_link_access(token: str, transaction: Transaction) -> Access[PaymentLink]:
    link_id = parse_signed_id(transaction.settings, LINK_TOKEN_PURPOSE, token)
    return await load_access(transaction, PaymentLink, link_id)


async def admit_request(request: Request, context: Context, location_id: UUID) -> str:
    """Rate-limit a write or a costly read, claim its idempotency key, and return its client."""
    client = identify_client(location_id, await get_client_address(request))
    await enforce_rate_limit(context, REQUESTS_PER_CLIENT, client)
    # Committed apart, so that refused requests count too.
    await context.db_session.commit()
    await claim_idempotency_key(context, request, scope="public")
    return client


LocationAccess = Annotated[Access[Location], Depends(get_location_access)]
BookingAccess = Annotated[Access[Reservation], Depends(get_booking_access)]
OrderAccess = Annotated[Access[GiftCardOrder], Depends(get_order_access)]
