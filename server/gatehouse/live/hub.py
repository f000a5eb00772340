"""Listens for committed changes and distributes them to this process's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg

from gatehouse.core.changes import CHANGES_ADAPTER, CHANNEL, Change
from gatehouse.core.database import APPLICATION_NAME_PREFIX, NETWORK_TIMEOUTS

RECONNECT_SECONDS = 1
POLL_SECONDS = 2
SELECT_PROCESS_NAMES = (
    "SELECT DISTINCT application_name FROM pg_stat_activity"
    " WHERE datname = current_database() AND starts_with(application_name, %s)"
)

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class Subscription:
    """Changes accumulate here while the socket is sending, which coalesces bursts."""

    changes: set[Change] = field(default_factory=set)
    needs_refetch: bool = True
    has_update: asyncio.Event = field(default_factory=asyncio.Event)


async def list_process_names(connection: psycopg.AsyncConnection) -> set[str]:
    """Name the API processes and workers that are connected to the database."""
    cursor = await connection.execute(SELECT_PROCESS_NAMES, [APPLICATION_NAME_PREFIX])
    return {name for (name,) in await cursor.fetchall()}


class LiveHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_to_organization(self, organization_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscription.has_update.set()
        self._subscriptions[organization_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[organization_id].remove(subscription)

    async def run_forever(self) -> None:
        while True:
            try:
                await self._listen_for_changes()
            except psycopg.OperationalError:
                logger.warning("LISTEN connection lost; reconnecting in %d s", RECONNECT_SECONDS)
                await asyncio.sleep(RECONNECT_SECONDS)

    async def _listen_for_changes(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name="gatehouse_listener",
            **NETWORK_TIMEOUTS,
        )
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            process_names = await list_process_names(connection)
            self._request_refetch()
            while True:
                async for notification in connection.notifies(timeout=POLL_SECONDS):
                    for change in CHANGES_ADAPTER.validate_json(notification.payload):
                        self._distribute_change(change)
                previous_names, process_names = process_names, await list_process_names(connection)
                # A process that ended may have committed changes that it never announced.
                if previous_names - process_names:
                    self._request_refetch()

    def _distribute_change(self, change: Change) -> None:
        for subscription in self._subscriptions.get(change.organization_id, ()):
            subscription.changes.add(change)
            subscription.has_update.set()

    def _request_refetch(self) -> None:
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.needs_refetch = True
                subscription.has_update.set()
