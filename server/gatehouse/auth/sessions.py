"""Issues, resolves and revokes bearer tokens."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select

from gatehouse.auth.models import AuthSession
from gatehouse.core.changes import Entity
from gatehouse.core.context import Actor, Context, Transaction
from gatehouse.core.errors import UnauthenticatedError
from gatehouse.core.signing import compute_signature
from gatehouse.organizations.models import Member, Organization
from gatehouse.organizations.service import create_member_actor

AUTH_SESSION_LIFETIME = timedelta(days=30)
ALGORITHM = "HS256"

SELECT_AUTHENTICATED_MEMBER = (
    select(Organization, Member)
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


async def resolve_token(transaction: Transaction, token: str) -> Actor:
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
    return create_member_actor(row.Organization, row.Member, auth_session_id)


async def revoke_current_token(context: Context) -> None:
    auth_session_id = context.actor.auth_session_id
    assert auth_session_id is not None
    await context.db_session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    context.publish_change(Entity.ACCESS, auth_session_id, None)
