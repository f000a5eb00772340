"""Announces committed changes to every API process through PostgreSQL NOTIFY."""

import asyncio
import logging
from collections.abc import Collection
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, func, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine

CHANNEL = "gatehouse_changes"
COALESCE_SECONDS = 0.05
RETRY_SECONDS = 1
# A change takes under 160 bytes, and a NOTIFY payload must stay under 8,000.
CHANGES_PER_NOTIFICATION = 45

logger = logging.getLogger(__name__)


class Entity(StrEnum):
    # A change to who may do what: open sockets authenticate again.
    ACCESS = "access"
    ACTIVITY = "activity"
    BILL = "bill"
    CUSTOMER = "customer"
    DATA_REQUEST = "data_request"
    DOCUMENT = "document"
    GIFT_CARD = "gift_card"
    LOCATION = "location"
    ONLINE_BOOKING = "online_booking"
    ORGANIZATION = "organization"
    PAYMENT = "payment"
    PAYMENT_LINK = "payment_link"
    PRODUCT = "product"
    PROMO_CODE = "promo_code"
    RESERVATION = "reservation"
    RESOURCE = "resource"
    SALE = "sale"
    SHIFT = "shift"
    SLOT = "slot"
    SUPPLIER = "supplier"
    TICKET = "ticket"
    TILL = "till"


class Change(NamedTuple):
    organization_id: UUID
    # None addresses every member of the organization.
    location_id: UUID | None
    entity: Entity
    id: UUID


CHANGES_ADAPTER = TypeAdapter(list[Change])
NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


async def notify_changes(engine: AsyncEngine, changes: Collection[Change]) -> None:
    """Notify in a separate transaction: NOTIFY in the writing one would serialize all commits."""
    change_list = list(changes)
    async with engine.begin() as connection:
        for index in range(0, len(change_list), CHANGES_PER_NOTIFICATION):
            batch = change_list[index : index + CHANGES_PER_NOTIFICATION]
            payload = CHANGES_ADAPTER.dump_json(batch).decode()
            await connection.execute(NOTIFY, {"payload": payload})


class ChangePublisher:
    """Coalesces the changes of concurrent requests, and notifies off the request path."""

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._pending_changes: set[Change] = set()
        self._has_pending_changes = asyncio.Event()

    def add_changes(self, changes: Collection[Change]) -> None:
        if changes:
            self._pending_changes.update(changes)
            self._has_pending_changes.set()

    async def run_forever(self) -> None:
        while True:
            await self._has_pending_changes.wait()
            self._has_pending_changes.clear()
            changes, self._pending_changes = self._pending_changes, set()
            try:
                await notify_changes(self._engine, changes)
            except SQLAlchemyError:
                logger.warning("NOTIFY failed for change_count=%d; retrying", len(changes))
                self.add_changes(changes)
                await asyncio.sleep(RETRY_SECONDS)
            await asyncio.sleep(COALESCE_SECONDS)
