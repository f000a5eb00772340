"""Index list filters"""

from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_index(
        op.f("ix_audit_entries_location_id_created_at"),
        "audit_entries",
        ["location_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_payments_refunds",
        "payments",
        ["location_id"],
        unique=False,
        postgresql_where="kind = 'refund'",
    )
    op.drop_index(op.f("ix_reservations_customer_id"), table_name="reservations")
    op.create_index(
        op.f("ix_reservations_customer_id_location_id_starts_at"),
        "reservations",
        ["customer_id", "location_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_location_id_total_cents_created_at"),
        "sales",
        ["location_id", "total_cents", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_till_id_created_at"), "sales", ["till_id", "created_at"], unique=False
    )
    op.create_index(
        "ix_sales_unpaid",
        "sales",
        ["location_id", "created_at"],
        unique=False,
        postgresql_where="status <> 'paid'",
    )
    op.create_index(
        "ix_stock_movements_manual",
        "stock_movements",
        ["location_id", "id"],
        unique=False,
        postgresql_where="kind <> 'sale'",
    )
