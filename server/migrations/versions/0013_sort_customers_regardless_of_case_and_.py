"""Sort customers regardless of case and accents"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column(
        "customers",
        sa.Column(
            "sort_name",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(name)",
            ),
            nullable=False,
        ),
    )
    op.drop_index(op.f("ix_customers_organization_id_name_id"), table_name="customers")
    op.create_index(
        op.f("ix_customers_organization_id_sort_name_id"),
        "customers",
        ["organization_id", "sort_name", "id"],
        unique=False,
    )
