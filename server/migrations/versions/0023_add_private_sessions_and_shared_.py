"""Add private sessions and shared resources"""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"

TRIGGER = """
CREATE TRIGGER mark_private_report_days AFTER UPDATE OF is_private ON slots
FOR EACH ROW WHEN (OLD.is_private <> NEW.is_private AND NEW.booked_count > 0)
EXECUTE FUNCTION mark_slot_days();
"""


def upgrade() -> None:
    op.create_table(
        "resource_uses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("basis", sa.String(64), nullable=False),
        sa.Column("quantity", sa.BigInteger(), nullable=False),
        sa.Column("reset_min", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["activity_id"],
            ["activities.id"],
            name=op.f("fk_resource_uses_activity_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_resource_uses_location_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_resource_uses_organization_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["resource_id"],
            ["resources.id"],
            name=op.f("fk_resource_uses_resource_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resource_uses")),
        sa.UniqueConstraint(
            "activity_id", "resource_id", name=op.f("uq_resource_uses_activity_id_resource_id")
        ),
    )
    op.create_index(
        op.f("ix_resource_uses_location_id"), "resource_uses", ["location_id"], unique=False
    )
    op.create_index(
        op.f("ix_resource_uses_resource_id"), "resource_uses", ["resource_id"], unique=False
    )
    op.add_column(
        "activities",
        sa.Column("is_private", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "activities",
        sa.Column("min_party_size", sa.BigInteger(), server_default="1", nullable=False),
    )
    op.add_column(
        "activities",
        sa.Column("uses_resources", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "resources", sa.Column("quantity", sa.BigInteger(), server_default="1", nullable=False)
    )
    op.add_column(
        "slots",
        sa.Column("is_private", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "slots", sa.Column("min_party_size", sa.BigInteger(), server_default="1", nullable=False)
    )
    op.add_column(
        "slots",
        sa.Column("uses_resources", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.execute(TRIGGER)
