"""Add archived locations"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column(
        "locations", sa.Column("archived", sa.Boolean(), server_default="false", nullable=False)
    )
