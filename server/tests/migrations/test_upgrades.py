"""Upgrades data that older revisions wrote.

In data/, <revision>.sql holds the rows, <revision>.token the owner's bearer token, and
<revision>.responses.jsonl what the API of that revision answered.
"""

import json
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

import psycopg
import pytest
from sqlalchemy import select

from gatehouse.__main__ import verify_integrity
from gatehouse.application import create_app
from gatehouse.core.integrity import IntegrityViolationError
from gatehouse.core.services import Services
from gatehouse.jobs.models import Job
from gatehouse_dev.databases import create_temporary_database, prepare_database
from gatehouse_dev.fakes import FakeJobQueue, FakeMailer
from tests.support.factories import read_json
from tests.support.server import InProcessServer

DATA_DIRECTORY = Path(__file__).parent / "data"
REVISIONS = sorted(path.stem for path in DATA_DIRECTORY.glob("*.sql"))
RELEASED_REVISIONS = [revision for revision in REVISIONS if revision >= "0015"]
WRITTEN_AT = datetime(2027, 7, 10, 8, tzinfo=UTC)
SELECT_TABLE_NAMES = (
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
)


@dataclass
class Upgrade:
    revision: str
    database_url: str
    rows_before: dict
    rows_after: dict


def read_rows(database_url):
    with psycopg.connect(database_url) as connection:
        return {
            name: [row for (row,) in connection.execute(f"SELECT to_jsonb(t) FROM {name} t")]
            for (name,) in connection.execute(SELECT_TABLE_NAMES).fetchall()
        }


def list_differences(expected, actual, path=""):
    """List the values of `expected` that `actual` lacks. It may have more fields."""
    if path.endswith(".permissions"):
        # A release can add a permission to a role.
        return [f"{path}: lost {name}" for name in expected if name not in actual]
    if isinstance(expected, dict) and isinstance(actual, dict):
        pairs = [(key, value, actual.get(key, "<missing>")) for key, value in expected.items()]
    elif isinstance(expected, list) and isinstance(actual, list) and len(expected) == len(actual):
        pairs = [(index, value, actual[index]) for index, value in enumerate(expected)]
    else:
        return [] if expected == actual else [f"{path}: {expected!r} became {actual!r}"]
    return [
        difference
        for key, expected_value, actual_value in pairs
        for difference in list_differences(expected_value, actual_value, f"{path}.{key}")
    ]


@pytest.fixture
def upgrade(request):
    revision = request.param
    with create_temporary_database(revision) as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute((DATA_DIRECTORY / f"{revision}.sql").read_text())
        rows_before = read_rows(database_url)
        prepare_database(database_url)
        yield Upgrade(revision, database_url, rows_before, read_rows(database_url))


@pytest.fixture
async def server(upgrade, settings):
    services = Services(FakeMailer(), FakeJobQueue(), lambda: WRITTEN_AT)
    app = create_app(settings.model_copy(update={"database_url": upgrade.database_url}), services)
    yield InProcessServer(app)
    await app.state.engine.dispose()


@pytest.fixture
def owner(upgrade, server):
    """A device that signed in before the upgrade."""
    return server.create_client((DATA_DIRECTORY / f"{upgrade.revision}.token").read_text().strip())


@pytest.mark.parametrize("upgrade", REVISIONS, indirect=True)
def test_upgrade_keeps_every_stored_value(upgrade):
    lost_rows = [
        (table, row)
        for table, rows in upgrade.rows_before.items()
        for row in rows
        if all(list_differences(row, new_row) for new_row in upgrade.rows_after[table])
    ]

    assert upgrade.rows_before["reservations"]
    assert lost_rows == []


@pytest.mark.parametrize("upgrade", REVISIONS, indirect=True)
async def test_api_answers_as_it_did_before_the_upgrade(upgrade, owner):
    lines = (DATA_DIRECTORY / f"{upgrade.revision}.responses.jsonl").read_text().splitlines()

    differences = [
        difference
        for path, body in map(json.loads, lines)
        for difference in list_differences(body, read_json(await owner.get(path)), path)
    ]

    assert differences == [], "\n".join(differences)


@pytest.mark.parametrize("upgrade", RELEASED_REVISIONS, indirect=True)
async def test_queued_jobs_run_after_the_upgrade(upgrade, server):
    await server.run_due_jobs()

    failed_jobs = await server.execute_sql(select(Job.kind).where(Job.attempt_count > 0))
    assert failed_jobs.all() == []
    assert server.app.state.services.mailer.messages


@pytest.mark.parametrize("upgrade", RELEASED_REVISIONS, indirect=True)
async def test_upgraded_data_passes_verify_integrity(upgrade, server):
    # Raises IntegrityViolationError for the first bad record.
    await server.run_operation(verify_integrity)


@pytest.mark.parametrize("upgrade", ["0001"], indirect=True)
async def test_data_from_before_the_journal_lacks_only_its_entries(upgrade, server):
    with pytest.raises(IntegrityViolationError, match=r"\A.* has no matching journal entry\Z"):
        await server.run_operation(verify_integrity)
