"""Stores and verifies PINs, and counts the wrong ones."""

import math
from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.auth.errors import (
    InvalidPinError,
    PinChangeDeniedError,
    PinLockoutError,
    PinNotSetError,
)
from gatehouse.auth.models import PinAttemptCounter
from gatehouse.core.changes import Entity
from gatehouse.core.context import Actor, Context
from gatehouse.core.executors import run_memory_intensive_call
from gatehouse.core.permissions import Permission
from gatehouse.core.signing import compute_signature
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import create_member_actor, get_location, get_organization

MAX_FAILED_ATTEMPT_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=5)
PIN_MANAGER_PERMISSIONS = {Permission.MEMBER_MANAGE, Permission.TILL_MANAGE}

# Of the equivalent Argon2id settings that OWASP recommends, the one with the least memory.
password_hasher = PasswordHasher(time_cost=5, memory_cost=7 * 1024, parallelism=1)


def derive_password(context: Context, member: Member, pin: str) -> str:
    """A PIN has too few values for a slow hash alone: guessing must also need SECRET_KEY."""
    return compute_signature(context.settings, "pin", f"{member.id}:{pin}")


async def list_location_members(context: Context, location_id: UUID) -> list[Member]:
    location = await get_location(context, location_id)
    members = await context.db_session.scalars(
        context.select_records(Member).order_by(Member.display_name, Member.id)
    )
    return [member for member in members if member.works_at(location.id)]


def can_set_pin(actor: Actor, holder: Actor) -> bool:
    """Whoever sets a PIN can act as its holder, so they must already have all of that access."""
    if actor.is_delegated:
        return False
    if actor.member_id == holder.member_id:
        return True
    return actor.has_access_of(holder) and not actor.permissions.isdisjoint(PIN_MANAGER_PERMISSIONS)


async def set_pin(context: Context, member_id: UUID, pin: str) -> None:
    member = await context.get_record(Member, member_id, lock=True)
    if not can_set_pin(context.actor, create_member_actor(await get_organization(context), member)):
        raise PinChangeDeniedError(member_id=member.id)
    password = derive_password(context, member, pin)
    member.pin_hash = await run_memory_intensive_call(password_hasher.hash, password)
    record_audit_entry(context, AuditAction.MEMBER_PIN_SET, member.id, None)
    context.publish_change(Entity.ACCESS, member.id, None)


def count_remaining_seconds(context: Context, locked_until: datetime | None) -> int:
    return max(math.ceil((locked_until - context.now).total_seconds()), 0) if locked_until else 0


async def get_lockout_seconds(context: Context, subject_ids: Collection[UUID]) -> dict[UUID, int]:
    counters = await context.db_session.scalars(
        select(PinAttemptCounter).where(PinAttemptCounter.subject_id.in_(subject_ids))
    )
    return {
        counter.subject_id: count_remaining_seconds(context, counter.locked_until)
        for counter in counters
    }


async def lock_attempt_counter(context: Context, subject_id: UUID) -> PinAttemptCounter:
    """Create the counter if needed. The no-op update locks an existing one and returns it."""
    counters = await context.db_session.scalars(
        insert(PinAttemptCounter)
        .values(subject_id=subject_id, failed_attempt_count=0)
        .on_conflict_do_update(
            index_elements=[PinAttemptCounter.subject_id],
            set_={"failed_attempt_count": PinAttemptCounter.failed_attempt_count},
        )
        .returning(PinAttemptCounter)
        .execution_options(populate_existing=True)
    )
    return counters.one()


def record_failed_attempt(
    context: Context, member: Member, counters: Collection[PinAttemptCounter]
) -> InvalidPinError:
    highest_count = 1 + max(counter.failed_attempt_count for counter in counters)
    for counter in counters:
        counter.failed_attempt_count += 1
        if counter.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
            counter.failed_attempt_count = 0
            counter.locked_until = context.now + LOCKOUT_DURATION
    remaining_attempt_count = MAX_FAILED_ATTEMPT_COUNT - highest_count
    if remaining_attempt_count == 0:
        record_audit_entry(context, AuditAction.MEMBER_PIN_LOCKED_OUT, member.id, None)
    return InvalidPinError(
        remaining_attempt_count=remaining_attempt_count,
        retry_after_seconds=0 if remaining_attempt_count else LOCKOUT_DURATION.seconds,
    )


async def upgrade_pin_hash(context: Context, member: Member, password: str) -> None:
    """Hash the verified `password` with the current settings, unless the PIN was just changed."""
    pin_hash = await run_memory_intensive_call(password_hasher.hash, password)
    await context.db_session.execute(
        update(Member)
        .where(Member.id == member.id, Member.pin_hash == member.pin_hash)
        .values(pin_hash=pin_hash)
        .execution_options(synchronize_session=False)
    )


async def verify_pin(context: Context, member: Member, pin: str, *, workstation_id: UUID) -> None:
    """Count the attempt against the member, and against the till or device `workstation_id`.

    Both counters stay locked while the PIN is hashed, so simultaneous attempts run one by one.
    """
    counters = [
        await lock_attempt_counter(context, subject_id)
        for subject_id in sorted({member.id, workstation_id})
    ]
    lockout_seconds = max(count_remaining_seconds(context, row.locked_until) for row in counters)
    if lockout_seconds:
        raise PinLockoutError(retry_after_seconds=lockout_seconds)
    if member.pin_hash is None:
        raise PinNotSetError(member_id=member.id)
    password = derive_password(context, member, pin)
    try:
        await run_memory_intensive_call(password_hasher.verify, member.pin_hash, password)
    except VerifyMismatchError as error:
        raise record_failed_attempt(context, member, counters) from error
    if password_hasher.check_needs_rehash(member.pin_hash):
        await upgrade_pin_hash(context, member, password)
    for counter in counters:
        counter.failed_attempt_count = 0
