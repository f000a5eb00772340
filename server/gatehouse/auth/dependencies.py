"""The dependencies through which staff routes get their context."""

from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gatehouse.auth.approvals import HEADER_NAME, apply_approvals, lock_approvals, spend_approvals
from gatehouse.auth.sessions import check_unlocked, resolve_device
from gatehouse.core.context import Context
from gatehouse.core.errors import UnauthenticatedError
from gatehouse.core.idempotency import claim_idempotency_key
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import get_transaction

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_device(request: Request, credentials: BearerCredentials) -> Context:
    if credentials is None:
        raise UnauthenticatedError()
    transaction = await get_transaction(request)
    return transaction.bind_actor(await resolve_device(transaction, credentials.credentials))


async def authenticate_member(request: Request, credentials: BearerCredentials) -> Context:
    context = await authenticate_device(request, credentials)
    check_unlocked(context.actor)
    return context


def require_permission(*permissions: Permission) -> Any:
    """Annotates a `Context` parameter. The member must hold at least one of `permissions`."""

    async def authorize_request(request: Request, credentials: BearerCredentials) -> Context:
        context = await authenticate_member(request, credentials)
        header = request.headers.get(HEADER_NAME)
        approvals = await lock_approvals(context, context.actor, header) if header else []
        actor = apply_approvals(context.actor, approvals)
        if permissions and actor.permissions.isdisjoint(permissions):
            actor.check_permission(permissions[0])
        await claim_idempotency_key(context, request, scope=str(actor.auth_session_id))
        # After the claim, so that a repeat gets the stored response for its spent approvals.
        spend_approvals(context, approvals)
        return context.bind_actor(actor)

    return Depends(authorize_request)


MemberContext = Annotated[Context, require_permission()]

# These two ignore Idempotency-Key, whose record would hold a fast hash of a body with a PIN.
PinContext = Annotated[Context, Depends(authenticate_member)]
# Also admits a locked device, whose actor has no member and no permission.
DeviceContext = Annotated[Context, Depends(authenticate_device)]
