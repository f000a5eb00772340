"""FAULT_SEED, FAULT_ROUND_COUNT and FAULT_WORKER_COUNT change the run; so does BROKER_URL."""

import asyncio
import os
from dataclasses import replace
from datetime import UTC, datetime
from random import Random

import pytest
from sqlalchemy.ext.asyncio import create_async_engine

from gatehouse.application import create_app
from gatehouse.core.clock import get_current_time
from gatehouse.core.services import Services
from gatehouse.core.settings import Settings
from gatehouse_dev.fakes import FakeJobQueue, FakeMailer
from tests.faults.clients import CustomerScreen, Load, create_client
from tests.faults.deployment import run_deployment
from tests.support.factories import create_venue, patch_slot, read_json
from tests.support.processes import wait_until
from tests.support.sales import create_shop
from tests.support.server import InProcessServer

SEED = int(os.environ.get("FAULT_SEED", "1"))
ROUND_COUNT = int(os.environ.get("FAULT_ROUND_COUNT", "1"))
WORKER_COUNT = int(os.environ.get("FAULT_WORKER_COUNT", "1"))
DESK_COUNT = 4
SCREEN_COUNT = 2
# Each step waits for progress rather than for a duration; this only bounds a failure.
TIMEOUT_SECONDS = 300


async def wait_for_visits(load, visit_count=DESK_COUNT):
    expected_count = load.visit_count + visit_count
    await wait_until(lambda: load.visit_count >= expected_count, TIMEOUT_SECONDS)


async def wait_for_new_mail(deployment):
    recipients = deployment.smtp_server.recipients
    previous_count = len(recipients)
    await wait_until(lambda: len(recipients) > previous_count, TIMEOUT_SECONDS)


async def kill_api_process(deployment, load, random):
    process = random.choice(deployment.api_processes)
    process.kill_process()
    process.restart_process()


async def kill_workers(deployment, load, random):
    await wait_for_new_mail(deployment)
    for worker in deployment.workers:
        worker.kill_process()
    await wait_for_visits(load)
    for worker in deployment.workers:
        worker.restart_process()


async def cut_database_connections(deployment, load, random):
    await wait_for_new_mail(deployment)
    for _ in range(3):
        await deployment.cut_database_connections()
        await wait_for_visits(load, 1)


async def stop_smtp(deployment, load, random):
    smtp_server = deployment.smtp_server
    expected_count = smtp_server.refused_connection_count + DESK_COUNT
    smtp_server.is_available = False
    await wait_until(
        lambda: smtp_server.refused_connection_count >= expected_count, TIMEOUT_SECONDS
    )
    smtp_server.is_available = True


async def drop_responses(deployment, load, random):
    proxy = deployment.proxy
    expected_count = proxy.dropped_response_count + 30
    proxy.drop_share = 0.5
    await wait_until(lambda: proxy.dropped_response_count >= expected_count, TIMEOUT_SECONDS)
    proxy.drop_share = 0


FAULTS = [stop_smtp, kill_workers, kill_api_process, cut_database_connections, drop_responses]


async def wait_for_screens(screens, load):
    expected_ids = set(load.ids_by_table["customers"])
    await wait_until(
        lambda: all(expected_ids <= screen.known_ids for screen in screens), TIMEOUT_SECONDS
    )


async def run_faults(deployment, shop, random):
    load = Load(random)
    screens = [CustomerScreen(shop.owner) for _ in range(SCREEN_COUNT)]
    async with asyncio.TaskGroup() as tasks:
        screen_tasks = [tasks.create_task(screen.follow_changes()) for screen in screens]
        for _ in range(DESK_COUNT):
            tasks.create_task(load.run_desk(shop))
        for round_index in range(ROUND_COUNT):
            # SMTP comes first in the first round, so that its retry delay passes under load.
            for inject_fault in random.sample(FAULTS, len(FAULTS)) if round_index else FAULTS:
                await wait_for_visits(load)
                await inject_fault(deployment, load, random)
                await wait_for_visits(load)
                await wait_for_screens(screens, load)
        load.is_stopping = True
        for task in screen_tasks:
            task.cancel()
    return load


async def list_values(deployment, statement):
    return sorted(str(value) for (value,) in await deployment.query_database(statement))


@pytest.fixture
def log_path(tmp_path):
    print(f"The processes log to {tmp_path / 'processes.log'}")
    return tmp_path / "processes.log"


@pytest.fixture
async def deployment(log_path):
    async with run_deployment(Random(SEED), WORKER_COUNT, log_path) as deployment:
        yield deployment


@pytest.fixture
async def shop(deployment):
    """Its client calls an application in this process, which hands no job to the broker."""
    settings = Settings(**{name.lower(): value for name, value in deployment.environment.items()})
    app = create_app(settings, Services(FakeMailer(), FakeJobQueue(), get_current_time))
    app.state.engine = create_async_engine(settings.sqlalchemy_url, pool_pre_ping=True)
    venue = await create_venue(InProcessServer(app), starts_at=datetime.now(UTC).isoformat())
    read_json(await patch_slot(venue, capacity=100_000))
    yield await create_shop(venue)
    await app.state.engine.dispose()


async def test_acknowledged_work_survives_every_fault(deployment, shop, log_path):
    token = shop.owner.headers["Authorization"].removeprefix("Bearer ")
    async with create_client(deployment.url, token) as client:
        load = await run_faults(deployment, replace(shop, owner=client), Random(SEED))
    # Only beat can find this visitor's mail, so its arrival shows that beat has recovered.
    await load.serve_visitor(shop)

    print({table: len(ids) for table, ids in load.ids_by_table.items()})
    load.ids_by_table["customers"].append(shop.customer["id"])
    for table, ids in load.ids_by_table.items():
        assert await list_values(deployment, f"SELECT id FROM {table}") == sorted(ids), table
    used_codes = await list_values(deployment, "SELECT code FROM tickets WHERE status = 'used'")
    assert used_codes == sorted(load.scanned_codes)
    exit_status, output = await deployment.run_command("verify-integrity")
    assert exit_status == 0, output
    await wait_until(lambda: deployment.smtp_server.recipients == load.emails, TIMEOUT_SECONDS)
    log = log_path.read_text()
    assert [text for text in ("Camille", "@example.org", token, *used_codes) if text in log] == []
