"""Creates, migrates and drops databases on the PostgreSQL server of DATABASE_URL."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from gatehouse.core.settings import DatabaseSettings

REPOSITORY_DIRECTORY = Path(__file__).parents[3]


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", "postgresql:///gatehouse_dev")


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Start PostgreSQL, or set DATABASE_URL to its address: {reason}"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    config = Config(REPOSITORY_DIRECTORY / "server" / "alembic.ini")
    config.attributes["settings"] = DatabaseSettings(database_url=database_url)
    return config


def prepare_database(database_url: str, revision: str = "head") -> None:
    create_database_if_missing(database_url)
    command.upgrade(create_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database, migrated to `revision`, and drop it afterwards."""
    name = f"gatehouse_test_{secrets.token_hex(4)}"
    database_url = replace_database_name(get_database_url(), name)
    try:
        prepare_database(database_url, revision)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
