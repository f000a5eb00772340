"""Issues, resolves and revokes bearer tokens, and binds their devices to tills."""

from collections.abc import Collection
from dataclasses import replace
from datetime import timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import jwt
from sqlalchemy import Row, bindparam, case, delete, select, update
from sqlalchemy.orm import aliased

from gatehouse.auth.errors import TillLockedError
from gatehouse.auth.models import AuthSession
from gatehouse.core.changes import Entity
from gatehouse.core.context import Actor, Context, Transaction
from gatehouse.core.errors import UnauthenticatedError
from gatehouse.core.permissions import NON_DELEGABLE_PERMISSIONS
from gatehouse.core.signing import compute_signature
from gatehouse.organizations.models import Member, Organization
from gatehouse.organizations.service import create_member_actor

AUTH_SESSION_LIFETIME = timedelta(days=30)
ALGORITHM = "HS256"

SignedInMember = aliased(Member)
# NULL while the device is locked.
ACTING_MEMBER_ID = case(
    (AuthSession.till_id.is_(None), AuthSession.member_id), else_=AuthSession.acting_member_id
)
SELECT_DEVICE = (
    select(
        Member,
        Organization.role_permission_overrides,
        AuthSession.organization_id,
        AuthSession.member_id.label("signed_in_member_id"),
        AuthSession.till_id,
        AuthSession.till_location_id,
    )
    .select_from(AuthSession)
    .join(SignedInMember, SignedInMember.id == AuthSession.member_id)
    .join(Organization, Organization.id == AuthSession.organization_id)
    .outerjoin(Member, Member.id == ACTING_MEMBER_ID)
    .where(
        AuthSession.id == bindparam("auth_session_id"),
        AuthSession.expires_at > bindparam("now"),
        SignedInMember.active,
    )
)


def derive_token_secret(transaction: Transaction) -> str:
    return compute_signature(transaction.settings, "token_key", "")


@lru_cache(maxsize=1024)
def decode_auth_session_id(token: str, secret: str) -> UUID:
    """Can be cached because expiry and revocation are in the database, not in the claims."""
    try:
        claims = jwt.decode(token, jwt.Key.load(secret, ALGORITHM), algorithms=[ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError() from error
    return UUID(claims["sid"])


def issue_token(transaction: Transaction, member: Member) -> str:
    auth_session = AuthSession(
        organization_id=member.organization_id,
        member_id=member.id,
        expires_at=transaction.now + AUTH_SESSION_LIFETIME,
    )
    transaction.db_session.add(auth_session)
    claims = {"sub": str(member.id), "sid": str(auth_session.id)}
    return jwt.encode(claims, jwt.Key.load(derive_token_secret(transaction), ALGORITHM), ALGORITHM)


def create_till_actor(device: Row[Any], auth_session_id: UUID) -> Actor:
    """Act as the member who unlocked the till, or as nobody while it is locked."""
    locked_actor = Actor(
        organization_id=device.organization_id,
        member_id=None,
        permissions=frozenset(),
        location_ids=frozenset({device.till_location_id}),
        auth_session_id=auth_session_id,
        till_id=device.till_id,
    )
    member: Member | None = device.Member
    if member is None or not member.works_at(device.till_location_id):
        return locked_actor
    permissions = create_member_actor(device, member).permissions
    is_delegated = member.id != device.signed_in_member_id
    return replace(
        locked_actor,
        member_id=member.id,
        permissions=permissions - NON_DELEGABLE_PERMISSIONS if is_delegated else permissions,
        is_delegated=is_delegated,
    )


async def resolve_device(transaction: Transaction, token: str) -> Actor:
    """Reads the database on every call, so revocations and permission changes apply at once."""
    auth_session_id = decode_auth_session_id(token, derive_token_secret(transaction))
    result = await transaction.db_session.execute(
        SELECT_DEVICE, {"auth_session_id": auth_session_id, "now": transaction.now}
    )
    device = result.one_or_none()
    if device is None:
        raise UnauthenticatedError()
    if device.till_id:
        return create_till_actor(device, auth_session_id)
    return create_member_actor(device, device.Member, auth_session_id)


def check_unlocked(actor: Actor) -> None:
    if actor.is_locked:
        raise TillLockedError(till_id=actor.till_id)


async def resolve_token(transaction: Transaction, token: str) -> Actor:
    actor = await resolve_device(transaction, token)
    check_unlocked(actor)
    return actor


async def revoke_current_token(context: Context) -> None:
    auth_session_id = context.actor.auth_session_id
    assert auth_session_id is not None
    await context.db_session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    context.publish_change(Entity.ACCESS, auth_session_id, None)


async def bind_device(
    context: Context, till_id: UUID | None, location_id: UUID | None, member_id: UUID | None
) -> None:
    """`member_id=None` locks the device; `till_id=None` returns it to the member who signed in."""
    auth_session_id = context.actor.auth_session_id
    assert auth_session_id is not None
    await context.db_session.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id)
        .values(till_id=till_id, till_location_id=location_id, acting_member_id=member_id)
    )
    context.publish_change(Entity.ACCESS, auth_session_id, None)


async def lock_devices_of_former_staff(
    context: Context, till_id: UUID, member_ids: Collection[UUID]
) -> None:
    auth_session_ids = await context.db_session.scalars(
        update(AuthSession)
        .where(AuthSession.till_id == till_id, AuthSession.acting_member_id.in_(member_ids))
        .values(acting_member_id=None)
        .returning(AuthSession.id)
    )
    for auth_session_id in auth_session_ids:
        context.publish_change(Entity.ACCESS, auth_session_id, None)
