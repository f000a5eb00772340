from uuid import UUID

from fastapi import Response

from gatehouse.auth import pins, sessions, sign_in
from gatehouse.auth.dependencies import DeviceContext, MemberContext, PinContext
from gatehouse.auth.schemas import (
    CurrentMember,
    PinUpdate,
    SignInCodeRequest,
    SignInRequest,
    SignInResponse,
)
from gatehouse.core.routing import ClientAddress, RequestTransaction, create_router
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import get_organization

router = create_router("auth")


@router.post("/auth/code", status_code=202, response_class=Response)
async def request_sign_in_code(
    body: SignInCodeRequest, transaction: RequestTransaction, client_address: ClientAddress
) -> None:
    """Sends a sign-in code. The answer is the same for an unknown address."""
    await sign_in.request_code(transaction, body, client_address)


@router.post("/auth/verify")
async def verify_sign_in_code(
    body: SignInRequest, transaction: RequestTransaction, client_address: ClientAddress
) -> SignInResponse:
    return SignInResponse(token=await sign_in.verify_code(transaction, body, client_address))


@router.post("/auth/sign-out", status_code=204)
async def sign_out(context: DeviceContext) -> None:
    await sessions.revoke_current_token(context)


@router.get("/me")
async def get_current_member(context: MemberContext) -> CurrentMember:
    return CurrentMember.from_record(
        await context.db_session.get_one(Member, context.actor.member_id),
        permissions=sorted(context.actor.permissions),
        organization=await get_organization(context),
        till_id=context.actor.till_id,
        is_delegated=context.actor.is_delegated,
    )


@router.put("/members/{member_id}/pin", status_code=204)
async def set_member_pin(member_id: UUID, body: PinUpdate, context: PinContext) -> None:
    await pins.set_pin(context, member_id, body.pin)
