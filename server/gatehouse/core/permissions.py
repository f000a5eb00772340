"""Roles, the actions that can be permitted, and each role's defaults."""

from collections.abc import Mapping
from enum import StrEnum


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    CASHIER = "cashier"
    STAFF = "staff"


class Permission(StrEnum):
    SLOT_VIEW = "slot.view"
    SLOT_MANAGE = "slot.manage"
    SLOT_CLOSE = "slot.close"

    RESERVATION_VIEW = "reservation.view"
    RESERVATION_CREATE = "reservation.create"
    RESERVATION_EDIT = "reservation.edit"
    RESERVATION_CANCEL = "reservation.cancel"
    RESERVATION_OVERRIDE_CAPACITY = "reservation.override_capacity"

    TICKET_SCAN = "ticket.scan"
    TICKET_UNDO_CHECK_IN = "ticket.undo_check_in"

    AMOUNT_VIEW = "amount.view"
    PAYMENT_TAKE = "payment.take"
    PAYMENT_REFUND = "payment.refund"
    SALE_CREATE = "sale.create"
    SALE_VIEW = "sale.view"
    SALE_DISCOUNT = "sale.discount"

    CASH_SESSION_OPERATE = "cash_session.operate"
    JOURNAL_VIEW = "journal.view"
    TILL_MANAGE = "till.manage"

    CUSTOMER_VIEW = "customer.view"
    CUSTOMER_EDIT = "customer.edit"

    DOCUMENT_MANAGE = "document.manage"

    INVENTORY_VIEW = "inventory.view"
    INVENTORY_MANAGE = "inventory.manage"

    CATALOG_MANAGE = "catalog.manage"
    LOCATION_MANAGE = "location.manage"
    ORGANIZATION_MANAGE = "organization.manage"
    ONLINE_BOOKING_MANAGE = "online_booking.manage"
    PAYMENT_PROVIDER_MANAGE = "payment_provider.manage"
    MEMBER_MANAGE = "member.manage"
    PERMISSION_MANAGE = "permission.manage"
    AUDIT_VIEW = "audit.view"

    DASHBOARD_VIEW = "dashboard.view"
    DASHBOARD_VIEW_NETWORK = "dashboard.view_network"
    DATA_EXPORT = "data.export"
    DATA_IMPORT = "data.import"
    DATA_DELETE = "data.delete"

    # Everyone's shifts; a member always sees their own.
    SCHEDULE_VIEW = "schedule.view"
    SCHEDULE_MANAGE = "schedule.manage"


STAFF_PERMISSIONS = frozenset(
    {
        Permission.SLOT_VIEW,
        Permission.RESERVATION_VIEW,
        Permission.TICKET_SCAN,
    }
)
CASHIER_PERMISSIONS = STAFF_PERMISSIONS | {
    Permission.RESERVATION_CREATE,
    Permission.RESERVATION_EDIT,
    Permission.RESERVATION_CANCEL,
    Permission.AMOUNT_VIEW,
    Permission.PAYMENT_TAKE,
    Permission.SALE_CREATE,
    Permission.SALE_VIEW,
    Permission.INVENTORY_VIEW,
    Permission.CASH_SESSION_OPERATE,
    Permission.CUSTOMER_VIEW,
    Permission.CUSTOMER_EDIT,
}
MANAGER_PERMISSIONS = CASHIER_PERMISSIONS | {
    Permission.SLOT_MANAGE,
    Permission.SLOT_CLOSE,
    Permission.SCHEDULE_VIEW,
    Permission.SCHEDULE_MANAGE,
    Permission.AUDIT_VIEW,
    Permission.DASHBOARD_VIEW,
    Permission.DASHBOARD_VIEW_NETWORK,
    Permission.RESERVATION_OVERRIDE_CAPACITY,
    Permission.TICKET_UNDO_CHECK_IN,
    Permission.INVENTORY_MANAGE,
    Permission.DOCUMENT_MANAGE,
    Permission.PAYMENT_REFUND,
    Permission.SALE_DISCOUNT,
    Permission.JOURNAL_VIEW,
    Permission.TILL_MANAGE,
    Permission.CATALOG_MANAGE,
    Permission.ONLINE_BOOKING_MANAGE,
}
DEFAULT_PERMISSIONS = {
    Role.OWNER: frozenset(Permission),
    Role.MANAGER: MANAGER_PERMISSIONS,
    Role.CASHIER: CASHIER_PERMISSIONS,
    Role.STAFF: STAFF_PERMISSIONS,
}

# What a manager's PIN can lend to one request.
APPROVABLE_PERMISSIONS = frozenset(
    {Permission.RESERVATION_OVERRIDE_CAPACITY, Permission.SALE_DISCOUNT, Permission.PAYMENT_REFUND}
)
# Staff, permission, import, export, deletion and provider rights need the member's own sign-in.
NON_DELEGABLE_PERMISSIONS = frozenset(
    permission
    for permission in Permission
    if permission.startswith(("member.", "permission.", "data.", "payment_provider."))
)


def resolve_permissions(
    role: Role, role_overrides: Mapping[str, bool], member_overrides: Mapping[str, bool]
) -> frozenset[Permission]:
    """Apply the overrides to the role's defaults. Owners always hold every permission."""
    defaults = DEFAULT_PERMISSIONS[role]
    if role is Role.OWNER:
        return defaults
    overrides = {**role_overrides, **member_overrides}
    return frozenset(
        permission for permission in Permission if overrides.get(permission, permission in defaults)
    )
