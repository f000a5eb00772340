"""Index the holds of a slot"""

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    op.create_index(
        "ix_reservations_slot_id_hold_expires_at",
        "reservations",
        ["slot_id", "hold_expires_at"],
        postgresql_where=sa.text("status = 'pending'"),
    )
