"""What the domains contribute to the API and the worker. Importing it loads every model."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

from gatehouse.audit_log.router import router as audit_log_router
from gatehouse.auth import sign_in
from gatehouse.auth.approvals import delete_expired_approvals
from gatehouse.auth.router import router as auth_router
from gatehouse.billing.integrity import (
    check_bill_amounts,
    check_line_amounts,
    check_payment_amounts,
)
from gatehouse.booking_reminders import service as reminders
from gatehouse.cash_reports.integrity import check_journaled_records, check_payments_journaled
from gatehouse.cash_reports.router import router as cash_reports_router
from gatehouse.catalog.router import router as catalog_router
from gatehouse.checkout.admission_router import router as admission_router
from gatehouse.checkout.reservation_router import router as checkout_reservation_router
from gatehouse.checkout.router import router as checkout_router
from gatehouse.checkout.sale_router import router as checkout_sale_router
from gatehouse.core.context import Transaction
from gatehouse.core.health import router as health_router
from gatehouse.core.idempotency import delete_expired_idempotency_records
from gatehouse.core.integrity import IntegrityCheck
from gatehouse.core.rate_limits import delete_expired_rate_limit_counters
from gatehouse.customer_history.router import router as customer_history_router
from gatehouse.customers.router import router as customers_router
from gatehouse.daily_plan.router import router as daily_plan_router
from gatehouse.data_requests import deletions, exports
from gatehouse.data_requests.router import router as data_requests_router
from gatehouse.documents import mail as document_mail
from gatehouse.documents.integrity import check_credited_amounts, check_document_numbers
from gatehouse.documents.router import router as documents_router
from gatehouse.files.router import router as files_router
from gatehouse.files.service import delete_unattached_files
from gatehouse.gift_cards.integrity import check_gift_card_balances
from gatehouse.gift_cards.router import router as gift_cards_router
from gatehouse.imports.router import router as imports_router
from gatehouse.inventory.integrity import check_stock_quantities
from gatehouse.inventory.router import router as inventory_router
from gatehouse.jobs.queue import delete_consumed_broker_messages
from gatehouse.jobs.service import JobHandler, enqueue_due_jobs
from gatehouse.journal.integrity import check_journal_chains
from gatehouse.live.router import router as live_router
from gatehouse.location_archive.router import router as location_archive_router
from gatehouse.online_booking import gift_card_orders
from gatehouse.online_booking.limits import delete_expired_booking_clients
from gatehouse.online_booking.pages import router as pages_router
from gatehouse.online_booking.pay_pages import router as pay_pages_router
from gatehouse.online_booking.public_router import purchase_router
from gatehouse.online_booking.public_router import router as public_router
from gatehouse.online_booking.router import router as online_booking_router
from gatehouse.online_booking.self_service_router import router as self_service_router
from gatehouse.online_booking.webhook_router import router as webhook_router
from gatehouse.opening_hours.generation import extend_generated_slots
from gatehouse.opening_hours.router import router as opening_hours_router
from gatehouse.payment_links import links
from gatehouse.payment_links.router import router as payment_links_router
from gatehouse.pricing.router import router as pricing_router
from gatehouse.promotions.router import router as promotions_router
from gatehouse.receipts import mail as receipt_mail
from gatehouse.receipts.router import router as receipts_router
from gatehouse.reports.integrity import check_report_totals
from gatehouse.reports.refresh import refresh_report_totals
from gatehouse.reports.router import router as reports_router
from gatehouse.reservations import holds
from gatehouse.reservations import mail as reservation_mail
from gatehouse.reservations.integrity import check_booked_counts
from gatehouse.reservations.router import router as reservations_router
from gatehouse.resources.integrity import check_resource_flags
from gatehouse.resources.router import router as resources_router
from gatehouse.resources.slot_router import router as slot_creation_router
from gatehouse.sales.aggregate import EXPIRE_SALE_JOB, expire_sale, schedule_sale_expiries
from gatehouse.sales.router import router as sales_router
from gatehouse.shifts.router import router as shifts_router
from gatehouse.slot_cancellations import mail as cancellation_mail
from gatehouse.slot_cancellations.router import router as slot_cancellations_router
from gatehouse.team import invitations
from gatehouse.team.router import router as team_router
from gatehouse.tills.router import router as tills_router
from gatehouse.venues.router import router as venues_router

# A request is matched against the routers in turn, so the busiest come first.
ROUTERS = [
    reservations_router,
    checkout_reservation_router,
    checkout_sale_router,
    checkout_router,
    health_router,
    auth_router,
    live_router,
    files_router,
    venues_router,
    location_archive_router,
    team_router,
    audit_log_router,
    shifts_router,
    resources_router,
    slot_creation_router,
    customers_router,
    customer_history_router,
    catalog_router,
    opening_hours_router,
    pricing_router,
    inventory_router,
    daily_plan_router,
    tills_router,
    cash_reports_router,
    gift_cards_router,
    sales_router,
    documents_router,
    admission_router,
    receipts_router,
    reports_router,
    data_requests_router,
    slot_cancellations_router,
    promotions_router,
    imports_router,
    online_booking_router,
    payment_links_router,
    public_router,
    webhook_router,
    purchase_router,
    self_service_router,
    pages_router,
    pay_pages_router,
]

JOB_HANDLERS: dict[str, JobHandler] = {
    sign_in.SEND_CODE_JOB: sign_in.send_code,
    EXPIRE_SALE_JOB: expire_sale,
    exports.BUILD_EXPORT_JOB: exports.build_export,
    exports.ANNOUNCE_EXPORT_JOB: exports.announce_export,
    deletions.ANONYMIZE_JOB: deletions.run_deletion,
    receipt_mail.SEND_MAIL_JOB: receipt_mail.send_receipts_mail,
    document_mail.SEND_DOCUMENT_JOB: document_mail.send_document_mail,
    invitations.SEND_INVITATION_JOB: invitations.send_invitation,
    reservation_mail.SEND_MAIL_JOB: reservation_mail.send_reservation_mail,
    cancellation_mail.SEND_MAIL_JOB: cancellation_mail.send_cancellation_mail,
    holds.RELEASE_HOLDS_JOB: holds.run_release_job,
    links.SEND_LINK_JOB: links.send_link,
    reminders.SEND_REMINDER_JOB: reminders.send_reminder,
    gift_card_orders.SEND_GIFT_CARD_JOB: gift_card_orders.send_gift_card,
}

PERIODIC_TASKS: dict[Callable[[Transaction], Awaitable[None]], timedelta] = {
    enqueue_due_jobs: timedelta(seconds=10),
    schedule_sale_expiries: timedelta(minutes=1),
    delete_consumed_broker_messages: timedelta(minutes=10),
    extend_generated_slots: timedelta(minutes=1),
    refresh_report_totals: timedelta(minutes=1),
    exports.delete_expired_exports: timedelta(minutes=10),
    delete_unattached_files: timedelta(minutes=10),
    delete_expired_idempotency_records: timedelta(minutes=10),
    delete_expired_rate_limit_counters: timedelta(minutes=10),
    delete_expired_booking_clients: timedelta(minutes=10),
    reminders.schedule_reminders: timedelta(minutes=10),
    reminders.delete_past_reminders: timedelta(minutes=10),
    delete_expired_approvals: timedelta(minutes=10),
    sign_in.delete_expired_credentials: timedelta(minutes=10),
}

INTEGRITY_CHECKS: list[IntegrityCheck] = [
    check_journal_chains,
    check_journaled_records,
    check_payments_journaled,
    check_booked_counts,
    check_resource_flags,
    check_stock_quantities,
    check_line_amounts,
    check_bill_amounts,
    check_payment_amounts,
    check_gift_card_balances,
    check_document_numbers,
    check_credited_amounts,
    check_report_totals,
]
