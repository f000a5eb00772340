"""Index reallocations"""

from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_index(
        "ix_allocations_reallocations",
        "allocations",
        ["location_id"],
        unique=False,
        postgresql_where="is_reallocation",
    )
