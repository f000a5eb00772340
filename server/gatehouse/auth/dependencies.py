"""The dependency through which every staff route gets its context."""

from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gatehouse.auth.sessions import resolve_token
from gatehouse.core.context import Context
from gatehouse.core.errors import UnauthenticatedError
from gatehouse.core.idempotency import claim_idempotency_key
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import get_transaction

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def require_permission(*permissions: Permission) -> Any:
    """Annotates a `Context` parameter. The member must hold at least one of `permissions`."""

    async def authorize_request(request: Request, credentials: BearerCredentials) -> Context:
        if credentials is None:
            raise UnauthenticatedError()
        transaction = await get_transaction(request)
        actor = await resolve_token(transaction, credentials.credentials)
        if permissions and actor.permissions.isdisjoint(permissions):
            actor.check_permission(permissions[0])
        await claim_idempotency_key(transaction, request, scope=str(actor.auth_session_id))
        return transaction.bind_actor(actor)

    return Depends(authorize_request)


MemberContext = Annotated[Context, require_permission()]
