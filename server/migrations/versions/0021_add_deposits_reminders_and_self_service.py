"""Add deposits, reminders and self-service"""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.create_table(
        "booking_reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_booking_reminders_organization_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservations.id"],
            name=op.f("fk_booking_reminders_reservation_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_reminders")),
        sa.UniqueConstraint(
            "reservation_id",
            "business_date",
            name=op.f("uq_booking_reminders_reservation_id_business_date"),
        ),
    )
    op.add_column("locations", sa.Column("phone", sa.Text(), server_default="", nullable=False))
    op.add_column("locations", sa.Column("email", sa.Text(), server_default="", nullable=False))
    op.add_column("reservations", sa.Column("deposit_cents", sa.BigInteger(), nullable=True))
    op.add_column(
        "reservations",
        sa.Column("keeps_deposit", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column("widget_settings", sa.Column("deposit_percent", sa.BigInteger(), nullable=True))
    op.add_column("widget_settings", sa.Column("deposit_cents", sa.BigInteger(), nullable=True))
    op.add_column(
        "widget_settings",
        sa.Column("keeps_deposit", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "widget_settings",
        sa.Column("sends_reminders", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column("widget_settings", sa.Column("move_cutoff_hours", sa.BigInteger(), nullable=True))
    op.add_column(
        "widget_settings", sa.Column("cancel_cutoff_hours", sa.BigInteger(), nullable=True)
    )
