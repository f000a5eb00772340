"""What a use case runs in: one database transaction, and the actor that it acts for."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from typing import Any, Self, TypeVar
from uuid import UUID

from sqlalchemy import Select, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from gatehouse.core.changes import Change, Entity
from gatehouse.core.database import LocationRecord, OrganizationRecord
from gatehouse.core.errors import LocationDeniedError, NotFoundError, PermissionDeniedError
from gatehouse.core.permissions import Permission
from gatehouse.core.services import Services
from gatehouse.core.settings import Settings

RecordT = TypeVar("RecordT", bound=OrganizationRecord)


@cache
def select_by_id(model: type[RecordT], *, lock: bool) -> Select[tuple[RecordT]]:
    """Cached, because building a statement costs more than PostgreSQL takes to run this one."""
    statement = select(model).where(
        model.organization_id == bindparam("organization_id"), model.id == bindparam("id")
    )
    if not lock:
        return statement
    # FOR NO KEY UPDATE does not block the foreign key checks of other transactions.
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)


@cache
def select_by_ids(model: type[RecordT]) -> Select[tuple[RecordT]]:
    return (
        select(model)
        .where(model.organization_id == bindparam("organization_id"))
        .where(model.id == any_(bindparam("ids")))
        .order_by(model.id)
    )


@dataclass(frozen=True)
class Actor:
    organization_id: UUID
    # None when the server acts by itself, as in a job.
    member_id: UUID | None
    permissions: frozenset[Permission]
    # None grants every location of the organization.
    location_ids: frozenset[UUID] | None
    auth_session_id: UUID | None = None
    # The till that the device is bound to.
    till_id: UUID | None = None
    # True when the member unlocked, by PIN, a device on which another member signed in.
    is_delegated: bool = False
    # The members whose PINs lent a permission to this request.
    approver_ids: Mapping[Permission, UUID] = field(default_factory=dict)

    @property
    def is_locked(self) -> bool:
        return self.till_id is not None and self.member_id is None

    def has_permission(self, permission: Permission) -> bool:
        return permission in self.permissions

    def has_location(self, location_id: UUID) -> bool:
        return self.location_ids is None or location_id in self.location_ids

    def has_access_of(self, other: Self) -> bool:
        """Whether this actor holds every permission and every location that `other` holds."""
        has_locations = self.location_ids is None or (
            other.location_ids is not None and other.location_ids <= self.location_ids
        )
        return has_locations and other.permissions <= self.permissions

    def check_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise PermissionDeniedError(permission=permission)

    def check_location(self, location_id: UUID) -> None:
        if not self.has_location(location_id):
            raise LocationDeniedError(location_id=location_id)

    def filter_amount(self, amount_cents: int) -> int | None:
        return amount_cents if self.has_permission(Permission.AMOUNT_VIEW) else None

    def filter_audit_details(self, details: dict[str, Any]) -> dict[str, Any]:
        if self.has_permission(Permission.AMOUNT_VIEW):
            return details
        return {name: value for name, value in details.items() if not name.endswith("Cents")}


@dataclass(frozen=True, kw_only=True)
class Transaction:
    db_session: AsyncSession
    settings: Settings
    services: Services
    # Read once, so that every row of the transaction carries the same time.
    now: datetime
    # Both are dispatched after the commit.
    changes: set[Change] = field(default_factory=set)
    job_ids: list[UUID] = field(default_factory=list)

    def bind_actor(self, actor: Actor) -> "Context":
        return Context(**{**vars(self), "actor": actor})

    def bind_system_actor(self, organization_id: UUID) -> "Context":
        """Act as the server itself, with every permission and location of the organization."""
        return self.bind_actor(Actor(organization_id, None, frozenset(Permission), None))


def create_transaction(engine: AsyncEngine, settings: Settings, services: Services) -> Transaction:
    """The caller commits and closes `db_session`."""
    return Transaction(
        db_session=AsyncSession(engine, expire_on_commit=False),
        settings=settings,
        services=services,
        now=services.get_current_time(),
    )


@dataclass(frozen=True, kw_only=True)
class Context(Transaction):
    actor: Actor

    def select_records(self, model: type[RecordT]) -> Select[tuple[RecordT]]:
        """Start a query that is limited to the actor's organization."""
        return select(model).where(model.organization_id == self.actor.organization_id)

    async def get_record(
        self, model: type[RecordT], record_id: UUID, *, lock: bool = False
    ) -> RecordT:
        """Load a record that the actor may reach. Another organization's record is not found."""
        record: RecordT | None = await self.db_session.scalar(
            select_by_id(model, lock=lock),
            {"organization_id": self.actor.organization_id, "id": record_id},
        )
        if record is None:
            raise NotFoundError(entity=model.__name__, id=record_id)
        if isinstance(record, LocationRecord):
            self.actor.check_location(record.location_id)
        return record

    async def get_records(
        self, model: type[RecordT], record_ids: Collection[UUID]
    ) -> dict[UUID, RecordT]:
        """Load the organization's records, by ascending id. The caller checks their location."""
        if not record_ids:
            return {}
        rows = await self.db_session.scalars(
            select_by_ids(model),
            {"organization_id": self.actor.organization_id, "ids": list(record_ids)},
        )
        records = {record.id: record for record in rows}
        if missing_ids := set(record_ids) - records.keys():
            raise NotFoundError(entity=model.__name__, id=min(missing_ids))
        return records

    def add_record(self, record: RecordT) -> RecordT:
        record.organization_id = self.actor.organization_id
        self.db_session.add(record)
        return record

    def publish_change(self, entity: Entity, record_id: UUID, location_id: UUID | None) -> None:
        self.changes.add(Change(self.actor.organization_id, location_id, entity, record_id))
