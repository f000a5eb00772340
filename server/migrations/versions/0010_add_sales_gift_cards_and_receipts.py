"""Add sales, gift cards, receipts and refunds"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


BACKFILL = """
ALTER TABLE allocations DISABLE TRIGGER append_only;
ALTER TABLE payments DISABLE TRIGGER immutable_once_settled;

UPDATE allocations SET
    category = CASE WHEN line_id IS NULL THEN 'overpayment' ELSE 'service' END,
    is_reallocation = EXISTS (
        SELECT FROM allocations AS earlier
        WHERE earlier.payment_id = allocations.payment_id
            AND earlier.id <= allocations.id AND earlier.amount_cents < 0
    );
UPDATE payments SET
    kind = 'payment',
    bill_ids = ARRAY(SELECT bill_id FROM reservations WHERE id = payments.target_id);

SET CONSTRAINTS ALL IMMEDIATE;
ALTER TABLE allocations ENABLE TRIGGER append_only;
ALTER TABLE payments ENABLE TRIGGER immutable_once_settled;
ALTER TABLE allocations ALTER category SET NOT NULL, ALTER is_reallocation SET NOT NULL;
ALTER TABLE payments ALTER kind SET NOT NULL, ALTER bill_ids SET NOT NULL;
"""

IMMUTABILITY_TRIGGERS = """
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON gift_card_entries
FOR EACH ROW EXECUTE FUNCTION reject_change();

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON receipts
FOR EACH ROW EXECUTE FUNCTION reject_change();
"""


def upgrade() -> None:
    op.create_table(
        "gift_card_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("validity_months", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_gift_card_settings_organization_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gift_card_settings")),
        sa.UniqueConstraint("organization_id", name=op.f("uq_gift_card_settings_organization_id")),
    )
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.String(64), nullable=False),
        sa.Column("target_type", sa.String(64), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("till_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_receipts_location_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_receipts_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_receipts_organization_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["till_id"],
            ["tills.id"],
            name=op.f("fk_receipts_till_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
    )
    op.create_index(
        op.f("ix_receipts_location_id_number"), "receipts", ["location_id", "number"], unique=False
    )
    op.create_index(op.f("ix_receipts_target_id"), "receipts", ["target_id"], unique=False)
    op.create_table(
        "sales",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("till_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("bill_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("status", sa.String(64), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("discount_cents", sa.BigInteger(), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["bill_id"],
            ["bills.id"],
            name=op.f("fk_sales_bill_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customers.id"],
            name=op.f("fk_sales_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_sales_location_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_sales_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_sales_organization_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["receipt_id"],
            ["receipts.id"],
            name=op.f("fk_sales_receipt_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["till_id"],
            ["tills.id"],
            name=op.f("fk_sales_till_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales")),
    )
    op.create_index(op.f("ix_sales_bill_id"), "sales", ["bill_id"], unique=False)
    op.create_index(op.f("ix_sales_customer_id"), "sales", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_sales_location_id_created_at_id"),
        "sales",
        ["location_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_location_id_expires_at"),
        "sales",
        ["location_id", "expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_sales_receipt_id"), "sales", ["receipt_id"], unique=False)
    op.create_table(
        "gift_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("initial_cents", sa.BigInteger(), nullable=False),
        sa.Column("balance_cents", sa.BigInteger(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("line_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("balance_cents >= 0", name=op.f("ck_gift_cards_balance_not_negative")),
        sa.ForeignKeyConstraint(
            ["line_id"],
            ["lines.id"],
            name=op.f("fk_gift_cards_line_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_gift_cards_organization_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gift_cards")),
        sa.UniqueConstraint("code", name=op.f("uq_gift_cards_code")),
    )
    op.create_index(op.f("ix_gift_cards_line_id"), "gift_cards", ["line_id"], unique=False)
    op.create_table(
        "gift_card_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gift_card_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(64), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["gift_card_id"],
            ["gift_cards.id"],
            name=op.f("fk_gift_card_entries_gift_card_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_gift_card_entries_location_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_gift_card_entries_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_gift_card_entries_organization_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"],
            ["payments.id"],
            name=op.f("fk_gift_card_entries_payment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gift_card_entries")),
    )
    op.create_index(
        op.f("ix_gift_card_entries_gift_card_id"),
        "gift_card_entries",
        ["gift_card_id"],
        unique=False,
    )
    op.add_column("allocations", sa.Column("category", sa.String(64), nullable=True))
    op.add_column("allocations", sa.Column("is_reallocation", sa.Boolean(), nullable=True))
    op.add_column("lines", sa.Column("product_id", sa.Uuid(), nullable=True))
    op.add_column(
        "lines", sa.Column("repriced_qty", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.add_column(
        "lines", sa.Column("discount_cents", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.add_column("lines", sa.Column("discount_reason", sa.Text(), nullable=True))
    op.add_column(
        "lines", sa.Column("refunded_qty", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.add_column(
        "lines", sa.Column("refunded_cents", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.create_foreign_key(
        op.f("fk_lines_product_id"),
        "lines",
        "products",
        ["product_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.add_column("payments", sa.Column("bill_ids", postgresql.ARRAY(sa.Uuid()), nullable=True))
    op.add_column("payments", sa.Column("kind", sa.String(64), nullable=True))
    op.add_column(
        "payments", sa.Column("excess_cents", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.add_column("payments", sa.Column("original_payment_id", sa.Uuid(), nullable=True))
    op.add_column("payments", sa.Column("reason", sa.Text(), nullable=True))
    op.add_column("payments", sa.Column("gift_card_id", sa.Uuid(), nullable=True))
    op.add_column("payments", sa.Column("till_id", sa.Uuid(), nullable=True))
    op.add_column("payments", sa.Column("cash_session_id", sa.Uuid(), nullable=True))
    op.add_column("payments", sa.Column("receipt_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_payments_bill_ids"),
        "payments",
        ["bill_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_payments_cash_session_id"), "payments", ["cash_session_id"], unique=False
    )
    op.create_index(op.f("ix_payments_receipt_id"), "payments", ["receipt_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_payments_cash_session_id"),
        "payments",
        "cash_sessions",
        ["cash_session_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.create_foreign_key(
        op.f("fk_payments_till_id"),
        "payments",
        "tills",
        ["till_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.create_foreign_key(
        op.f("fk_payments_gift_card_id"),
        "payments",
        "gift_cards",
        ["gift_card_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.create_foreign_key(
        op.f("fk_payments_receipt_id"),
        "payments",
        "receipts",
        ["receipt_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.create_foreign_key(
        op.f("fk_payments_original_payment_id"),
        "payments",
        "payments",
        ["original_payment_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.add_column("reservations", sa.Column("sale_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_reservations_sale_id"), "reservations", ["sale_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_reservations_sale_id"),
        "reservations",
        "sales",
        ["sale_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.execute(BACKFILL)
    op.execute(IMMUTABILITY_TRIGGERS)
