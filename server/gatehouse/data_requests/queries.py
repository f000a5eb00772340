from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Row, Select, func
from sqlalchemy.orm import aliased

from gatehouse.core.context import Context
from gatehouse.core.pagination import Page, create_page, decode_cursor
from gatehouse.core.permissions import Permission
from gatehouse.customers.models import Customer
from gatehouse.data_requests.models import DataRequest, DataRequestKind
from gatehouse.data_requests.schemas import DataRequestQuery, DataRequestResponse
from gatehouse.organizations.models import Member

CURSOR_ADAPTER = TypeAdapter(UUID)
Requester = aliased(Member)


def select_request_rows(context: Context) -> Select[Any]:
    return (
        context.select_records(DataRequest)
        .add_columns(Requester.display_name, func.coalesce(Customer.name, Member.display_name))
        .join(Requester, Requester.id == DataRequest.requested_by)
        .outerjoin(Customer, Customer.id == DataRequest.customer_id)
        .outerjoin(Member, Member.id == DataRequest.member_id)
    )


def build_response(row: Row[Any]) -> DataRequestResponse:
    data_request, requester_name, subject_name = row
    return DataRequestResponse.from_record(
        data_request, requester_name=requester_name, subject_name=subject_name
    )


async def get_data_request(context: Context, data_request_id: UUID) -> DataRequestResponse:
    rows = await context.db_session.execute(
        select_request_rows(context).where(DataRequest.id == data_request_id)
    )
    return build_response(rows.one())


async def list_data_requests(
    context: Context, query: DataRequestQuery
) -> Page[DataRequestResponse]:
    actor = context.actor
    statement = select_request_rows(context).where(DataRequest.kind == query.kind)
    if query.kind is DataRequestKind.ACCOUNTING_EXPORT:
        actor.check_permission(Permission.DATA_EXPORT)
        if actor.location_ids is not None:
            statement = statement.where(
                DataRequest.location_ids.contained_by(list(actor.location_ids))
            )
    elif not actor.has_permission(Permission.DATA_DELETE):
        statement = statement.where(DataRequest.requested_by == actor.member_id)
    if query.cursor:
        statement = statement.where(DataRequest.id < decode_cursor(query.cursor, CURSOR_ADAPTER))
    rows = await context.db_session.execute(
        statement.order_by(DataRequest.id.desc()).limit(query.limit + 1)
    )
    return create_page([build_response(row) for row in rows], query.limit, lambda item: item.id)
