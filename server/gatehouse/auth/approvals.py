"""A manager's PIN, entered on another member's device, permits one request."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from gatehouse.auth.errors import ApproverDeniedError, InvalidApprovalError
from gatehouse.auth.models import Approval
from gatehouse.auth.pins import list_location_members, verify_pin
from gatehouse.auth.schemas import ApprovalCreate, ApproverQuery
from gatehouse.core.context import Actor, Context, Transaction
from gatehouse.core.idempotency import RETENTION
from gatehouse.core.permissions import Permission
from gatehouse.organizations.models import Member, Organization
from gatehouse.organizations.service import create_member_actor, get_location, get_organization

HEADER_NAME = "Approval-Id"
# A discount is approved when it is put in the basket, and spent when the basket is paid.
APPROVAL_LIFETIME = timedelta(minutes=15)


def can_approve(
    organization: Organization, member: Member, permission: Permission, location_id: UUID
) -> bool:
    actor = create_member_actor(organization, member)
    return member.works_at(location_id) and actor.has_permission(permission)


async def list_approvers(context: Context, query: ApproverQuery) -> list[Member]:
    organization = await get_organization(context)
    return [
        member
        for member in await list_location_members(context, query.location_id)
        if member.has_pin and can_approve(organization, member, query.permission, query.location_id)
    ]


async def create_approval(context: Context, request: ApprovalCreate) -> Approval:
    actor = context.actor
    location = await get_location(context, request.location_id)
    approver = await context.get_record(Member, request.member_id)
    if not can_approve(await get_organization(context), approver, request.permission, location.id):
        raise ApproverDeniedError(member_id=approver.id, permission=request.permission)
    workstation_id = actor.till_id or actor.auth_session_id
    assert workstation_id is not None
    await verify_pin(context, approver, request.pin, workstation_id=workstation_id)
    return context.add_record(
        Approval(
            location_id=location.id,
            auth_session_id=actor.auth_session_id,
            member_id=actor.member_id,
            approver_id=approver.id,
            permission=request.permission,
            expires_at=context.now + APPROVAL_LIFETIME,
            is_spent=False,
        )
    )


async def lock_approvals(transaction: Transaction, actor: Actor, header: str) -> Sequence[Approval]:
    """Load the approvals that `header` lists. They must be this member's, on this device."""
    try:
        approval_ids = {UUID(value.strip()) for value in header.split(",")}
    except ValueError as error:
        raise InvalidApprovalError() from error
    result = await transaction.db_session.execute(
        select(Approval, Member, Organization)
        .join(Member, Member.id == Approval.approver_id)
        .join(Organization, Organization.id == Approval.organization_id)
        .where(
            Approval.id.in_(approval_ids),
            Approval.auth_session_id == actor.auth_session_id,
            Approval.member_id == actor.member_id,
        )
        .order_by(Approval.id)
        .with_for_update(of=Approval, key_share=True)
    )
    approvals = [
        approval
        for approval, approver, organization in result
        if can_approve(organization, approver, approval.permission, approval.location_id)
    ]
    if len(approvals) < len(approval_ids):
        raise InvalidApprovalError()
    return approvals


def apply_approvals(actor: Actor, approvals: Sequence[Approval]) -> Actor:
    """Add each approval's permission, and confine the actor to its location."""
    for approval in approvals:
        actor.check_location(approval.location_id)
        actor = replace(
            actor,
            permissions=actor.permissions | {approval.permission},
            location_ids=frozenset({approval.location_id}),
            approver_ids={**actor.approver_ids, approval.permission: approval.approver_id},
        )
    return actor


def spend_approvals(transaction: Transaction, approvals: Sequence[Approval]) -> None:
    """A refused request rolls this back, so its approvals can be used again."""
    for approval in approvals:
        if approval.is_spent or approval.expires_at <= transaction.now:
            raise InvalidApprovalError()
        approval.is_spent = True


async def delete_expired_approvals(transaction: Transaction) -> None:
    """A spent approval is kept as long as the request that spent it can be repeated."""
    await transaction.db_session.execute(
        delete(Approval).where(Approval.expires_at < transaction.now - RETENTION)
    )
