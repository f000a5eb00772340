"""Add data requests"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0015"
down_revision = "0014"


# A deletion request may erase the two free-text columns of a settled payment, and nothing else.
PAYMENT_TRIGGERS = """
DROP TRIGGER immutable_once_settled ON payments;

CREATE TRIGGER never_deleted_once_settled BEFORE DELETE ON payments
FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION reject_change();

CREATE TRIGGER immutable_once_settled BEFORE UPDATE ON payments
FOR EACH ROW WHEN (
    OLD.status <> 'pending'
    AND NOT (
        to_jsonb(OLD) - 'reason' - 'external_ref' = to_jsonb(NEW) - 'reason' - 'external_ref'
        AND (NEW.reason IS NULL OR NEW.reason IS NOT DISTINCT FROM OLD.reason)
        AND (NEW.external_ref IS NULL OR NEW.external_ref IS NOT DISTINCT FROM OLD.external_ref)
    )
) EXECUTE FUNCTION reject_change();
"""


def upgrade() -> None:
    op.create_table(
        "data_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(64), nullable=False),
        sa.Column("status", sa.String(64), nullable=False),
        sa.Column("requested_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("location_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("language", sa.String(64), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customers.id"],
            name=op.f("fk_data_requests_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_data_requests_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_data_requests_organization_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["requested_by"],
            ["members.id"],
            name=op.f("fk_data_requests_requested_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_requests")),
    )
    op.create_index(
        op.f("ix_data_requests_organization_id_kind_id"),
        "data_requests",
        ["organization_id", "kind", "id"],
        unique=False,
    )
    op.create_table(
        "export_chunks",
        sa.Column("data_request_id", sa.Uuid(), nullable=False),
        sa.Column("file", sa.String(64), nullable=False),
        sa.Column("chunk_index", sa.BigInteger(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["data_request_id"],
            ["data_requests.id"],
            name=op.f("fk_export_chunks_data_request_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint(
            "data_request_id", "file", "chunk_index", name=op.f("pk_export_chunks")
        ),
    )
    op.add_column("idempotency_records", sa.Column("organization_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_tickets_location_id_valid_date_used_at"),
        "tickets",
        ["location_id", "valid_date", "used_at"],
        unique=False,
        postgresql_where=sa.text("status = 'used'"),
    )
    op.execute(PAYMENT_TRIGGERS)
