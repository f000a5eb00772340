from importlib import import_module
from typing import Literal

from alembic import context
from sqlalchemy import Enum, NullPool, create_engine

from gatehouse.core.database import Base
from gatehouse.core.settings import DatabaseSettings

import_module("gatehouse.registry")


def is_own_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Celery's broker creates and owns the kombu tables."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


def render_enum_as_string(
    item_type: str, item: object, _autogen_context: object
) -> str | Literal[False]:
    """Enums are stored as text, so adding a value needs no migration."""
    return "sa.String(64)" if item_type == "type" and isinstance(item, Enum) else False


# A caller in the same process can pass the settings instead of setting DATABASE_URL.
settings = context.config.attributes.get("settings") or DatabaseSettings()
with create_engine(settings.sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection,
        target_metadata=Base.metadata,
        include_name=is_own_object,
        render_item=render_enum_as_string,
    )
    with context.begin_transaction():
        context.run_migrations()
