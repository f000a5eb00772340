"""Index sales with a customer"""

from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    op.create_index(
        "ix_sales_with_customer",
        "sales",
        ["location_id", "created_at", "id"],
        unique=False,
        postgresql_where="customer_id IS NOT NULL",
    )
    op.drop_index(op.f("ix_sales_customer_id"), table_name="sales")
    op.create_index(
        op.f("ix_sales_customer_id_location_id"), "sales", ["customer_id", "location_id"]
    )
