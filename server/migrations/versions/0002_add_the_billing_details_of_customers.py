"""Add the billing details of customers"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("customers", sa.Column("billing_address", sa.Text(), nullable=True))
    op.add_column("customers", sa.Column("siren", sa.Text(), nullable=True))
    op.add_column("customers", sa.Column("vat_number", sa.Text(), nullable=True))
