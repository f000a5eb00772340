"""Issues, resolves and revokes bearer tokens, and binds their devices to tills."""

from collections.abc import Collection
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update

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

SELECT_AUTHENTICATED_MEMBER = (
    select(Organization, Member, AuthSession)
    .join(Member, Member.organization_id == Organization.id)
    .join(AuthSession, AuthSession.member_id == Member.id)
    .where(
        AuthSession.id == bindparam("auth_session_id"),
        AuthSession.expires_at > bindparam("now"),
        Member.active,
    )
)


def derive_token_key(transaction: Transaction) -> jwt.Key:
    return jwt.Key.load(compute_signature(transaction.settings, "token_key", ""), ALGORITHM)


def issue_token(transaction: Transaction, member: Member) -> str:
    auth_session = AuthSession(
        organization_id=member.organization_id,
        member_id=member.id,
        expires_at=transaction.now + AUTH_SESSION_LIFETIME,
    )
    transaction.db_session.add(auth_session)
    claims = {"sub": str(member.id), "sid": str(auth_session.id)}
    return jwt.encode(claims, derive_token_key(transaction), ALGORITHM)


async def create_till_actor(
    transaction: Transaction, organization: Organization, auth_session: AuthSession
) -> Actor:
    """Act as the member who unlocked the till, or as nobody while it is locked."""
    location_id = auth_session.till_location_id
    assert location_id is not None
    locked_actor = Actor(
        organization_id=organization.id,
        member_id=None,
        permissions=frozenset(),
        location_ids=frozenset({location_id}),
        auth_session_id=auth_session.id,
        till_id=auth_session.till_id,
    )
    if auth_session.acting_member_id is None:
        return locked_actor
    member = await transaction.db_session.get_one(Member, auth_session.acting_member_id)
    if not member.works_at(location_id):
        return locked_actor
    permissions = create_member_actor(organization, member).permissions
    is_delegated = member.id != auth_session.member_id
    return replace(
        locked_actor,
        member_id=member.id,
        permissions=permissions - NON_DELEGABLE_PERMISSIONS if is_delegated else permissions,
        is_delegated=is_delegated,
    )


async def resolve_device(transaction: Transaction, token: str) -> Actor:
    """Reads the database on every call, so revocations and permission changes apply at once."""
    try:
        claims = jwt.decode(token, derive_token_key(transaction), algorithms=[ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError() from error
    auth_session_id = UUID(claims["sid"])
    result = await transaction.db_session.execute(
        SELECT_AUTHENTICATED_MEMBER, {"auth_session_id": auth_session_id, "now": transaction.now}
    )
    row = result.one_or_none()
    if row is None:
        raise UnauthenticatedError()
    if row.AuthSession.till_id:
        return await create_till_actor(transaction, row.Organization, row.AuthSession)
    return create_member_actor(row.Organization, row.Member, auth_session_id)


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
