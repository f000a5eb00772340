"""Add promo codes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.create_table(
        "promo_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("percent", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("amount_cents", sa.BigInteger(), nullable=True),
        sa.Column("starts_on", sa.Date(), nullable=True),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("activity_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("max_use_count", sa.BigInteger(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "(percent IS NULL) <> (amount_cents IS NULL)", name=op.f("ck_promo_codes_has_one_size")
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_promo_codes_location_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_promo_codes_organization_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_promo_codes")),
    )
    op.create_index(
        op.f("ix_promo_codes_location_id"), "promo_codes", ["location_id"], unique=False
    )
    op.create_index(
        op.f("ix_promo_codes_location_id_code"),
        "promo_codes",
        ["location_id", "code"],
        unique=True,
        postgresql_where=sa.text("NOT archived"),
    )
    op.add_column(
        "lines", sa.Column("promo_cents", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.add_column("lines", sa.Column("promo_code_id", sa.Uuid(), nullable=True))
    op.add_column("lines", sa.Column("promo_code", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_lines_promo_code_id"),
        "lines",
        ["promo_code_id"],
        unique=False,
        postgresql_where="promo_code_id IS NOT NULL",
    )
    op.create_foreign_key(
        op.f("fk_lines_promo_code_id"),
        "lines",
        "promo_codes",
        ["promo_code_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
    )
