"""A member requests a deletion, an owner confirms or declines it, and a job carries it out."""

from typing import Any
from uuid import UUID

from sqlalchemy import func

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.core.permissions import Permission
from gatehouse.customers.models import Customer
from gatehouse.data_requests import anonymization
from gatehouse.data_requests.errors import DataRequestStatusError
from gatehouse.data_requests.models import DataRequest, DataRequestKind, DataRequestStatus
from gatehouse.data_requests.schemas import DeletionCreate, DeletionPreview
from gatehouse.documents.anonymization import count_customer_documents
from gatehouse.jobs.service import schedule_job
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.team.service import deactivate_member, lock_managed_member

ANONYMIZE_JOB = "data_requests.anonymize"


def record_event(context: Context, deletion: DataRequest, action: AuditAction) -> None:
    record_audit_entry(context, action, deletion.id, None)
    context.publish_change(Entity.DATA_REQUEST, deletion.id, None)


async def request_deletion(context: Context, request: DeletionCreate) -> DataRequest:
    """Returns the request that already awaits an owner, if there is one."""
    member_id = None if request.customer_id else context.actor.member_id
    if request.customer_id:
        context.actor.check_permission(Permission.CUSTOMER_EDIT)
        await context.get_record(Customer, request.customer_id)
    pending_deletion = await context.db_session.scalar(
        context.select_records(DataRequest).filter_by(
            kind=DataRequestKind.DELETION,
            status=DataRequestStatus.REQUESTED,
            customer_id=request.customer_id,
            member_id=member_id,
        )
    )
    if pending_deletion:
        return pending_deletion
    deletion = context.add_record(
        DataRequest(
            kind=DataRequestKind.DELETION,
            status=DataRequestStatus.REQUESTED,
            requested_by=context.actor.member_id,
            created_at=context.now,
            customer_id=request.customer_id,
            member_id=member_id,
        )
    )
    record_event(context, deletion, AuditAction.DATA_REQUEST_DELETION_REQUESTED)
    return deletion


async def get_deletion(context: Context, data_request_id: UUID, *, lock: bool) -> DataRequest:
    deletion = await context.get_record(DataRequest, data_request_id, lock=lock)
    if deletion.kind is not DataRequestKind.DELETION:
        raise NotFoundError(entity="Deletion", id=data_request_id)
    return deletion


async def preview_deletion(context: Context, data_request_id: UUID) -> DeletionPreview:
    customer_id = (await get_deletion(context, data_request_id, lock=False)).customer_id
    if customer_id is None:
        return DeletionPreview()
    is_upcoming = (Reservation.starts_at > context.now) & (
        Reservation.status != ReservationStatus.CANCELLED
    )
    result = await context.db_session.execute(
        context.select_records(Reservation)
        .with_only_columns(func.count(Reservation.id), func.count().filter(is_upcoming))
        .where(Reservation.customer_id == customer_id)
    )
    reservation_count, upcoming_count = result.one()
    erased_count, kept_count = await count_customer_documents(context, customer_id)
    return DeletionPreview(
        reservation_count=reservation_count,
        upcoming_reservation_count=upcoming_count,
        erased_document_count=erased_count,
        kept_document_count=kept_count,
    )


async def lock_pending_deletion(context: Context, data_request_id: UUID) -> DataRequest:
    deletion = await get_deletion(context, data_request_id, lock=True)
    if deletion.status is not DataRequestStatus.REQUESTED:
        raise DataRequestStatusError(status=deletion.status)
    return deletion


async def confirm_deletion(context: Context, data_request_id: UUID) -> None:
    deletion = await lock_pending_deletion(context, data_request_id)
    if deletion.member_id:
        # Deactivating here rather than in the job lets the request refuse the last owner.
        await deactivate_member(context, await lock_managed_member(context, deletion.member_id))
    deletion.status = DataRequestStatus.CONFIRMED
    schedule_job(context, ANONYMIZE_JOB, {"data_request_id": deletion.id})
    record_event(context, deletion, AuditAction.DATA_REQUEST_DELETION_CONFIRMED)


async def decline_deletion(context: Context, data_request_id: UUID) -> None:
    deletion = await lock_pending_deletion(context, data_request_id)
    deletion.status = DataRequestStatus.DECLINED
    deletion.completed_at = context.now
    record_event(context, deletion, AuditAction.DATA_REQUEST_DELETION_DECLINED)


async def run_deletion(context: Context, payload: dict[str, Any]) -> None:
    deletion = await get_deletion(context, UUID(payload["data_request_id"]), lock=True)
    if deletion.customer_id:
        await anonymization.anonymize_customer(context, deletion.customer_id)
    if deletion.member_id:
        await anonymization.anonymize_member(context, deletion.member_id)
    deletion.status = DataRequestStatus.DONE
    deletion.completed_at = context.now
    context.publish_change(Entity.DATA_REQUEST, deletion.id, None)
