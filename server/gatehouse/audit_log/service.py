from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, or_, tuple_

from gatehouse.audit.models import AuditAction, AuditEntry
from gatehouse.audit_log.schemas import (
    SUBJECT_TYPES,
    AuditEntryResponse,
    AuditFilterOptions,
    AuditMember,
    AuditQuery,
    get_subject_type,
)
from gatehouse.audit_log.subjects import fetch_subjects
from gatehouse.core.context import Context
from gatehouse.core.database import disable_generic_plans
from gatehouse.core.pagination import Page, create_page, decode_cursor
from gatehouse.core.schemas import Instant
from gatehouse.organizations.models import Location, Member
from gatehouse.organizations.service import get_location
from gatehouse.team.queries import match_visible_members

CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])


def build_filters(context: Context, query: AuditQuery) -> list[ColumnElement[bool]]:
    filters = []
    if (location_ids := context.actor.location_ids) is not None:
        filters.append(
            or_(AuditEntry.location_id.is_(None), AuditEntry.location_id.in_(location_ids))
        )
    if query.location_id:
        filters.append(AuditEntry.location_id == query.location_id)
    if query.member_id:
        filters.append(AuditEntry.member_id == query.member_id)
    if query.subject_type:
        actions = [item for item in AuditAction if get_subject_type(item) == query.subject_type]
        filters.append(AuditEntry.action.in_(actions))
    if query.starts_at:
        filters.append(AuditEntry.created_at >= query.starts_at)
    if query.ends_at:
        filters.append(AuditEntry.created_at < query.ends_at)
    if query.cursor:
        sort_key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        filters.append(tuple_(AuditEntry.created_at, AuditEntry.id) < sort_key)
    return filters


async def list_audit_entries(context: Context, query: AuditQuery) -> Page[AuditEntryResponse]:
    await disable_generic_plans(context.db_session)
    if query.location_id:
        await get_location(context, query.location_id)
    result = await context.db_session.execute(
        context.select_records(AuditEntry)
        .add_columns(Location.name)
        .outerjoin(Location, Location.id == AuditEntry.location_id)
        .where(*build_filters(context, query))
        .order_by(AuditEntry.created_at.desc(), AuditEntry.id.desc())
        .limit(query.limit + 1)
    )
    rows = result.all()
    subjects = await fetch_subjects(context, [row.AuditEntry for row in rows])
    members = await context.db_session.scalars(context.select_records(Member))
    member_names = {member.id: member.display_name for member in members}
    items = [
        AuditEntryResponse.from_record(
            entry,
            subject=subjects.get(entry.subject_id),
            member_name=member_names.get(entry.member_id),
            approver_names=[member_names[UUID(id_)] for id_ in entry.details.get("approvedBy", [])],
            location_name=location_name,
            details=context.actor.filter_audit_details(entry.details),
        )
        for entry, location_name in rows
    ]
    return create_page(items, query.limit, lambda item: (item.created_at, item.id))


async def get_filter_options(context: Context) -> AuditFilterOptions:
    members = await context.db_session.scalars(
        context.select_records(Member)
        .where(match_visible_members(context))
        .order_by(Member.active.desc(), func.normalize_search_text(Member.display_name))
    )
    return AuditFilterOptions(
        members=[AuditMember.from_record(member) for member in members], subject_types=SUBJECT_TYPES
    )
