import asyncio
from uuid import uuid4

from gatehouse.core.database import create_engine
from gatehouse.live import hub


async def test_end_of_another_process_makes_clients_refetch(settings, monkeypatch):
    monkeypatch.setattr(hub, "POLL_SECONDS", 0.05)
    other_engine = create_engine(settings)
    await (await other_engine.connect()).close()
    live_hub = hub.LiveHub(settings.database_url)

    with live_hub.subscribe_to_organization(uuid4()) as subscription:
        async with asyncio.timeout(60), asyncio.TaskGroup() as tasks:
            listener = tasks.create_task(live_hub.run_forever())
            subscription.has_update.clear()
            await subscription.has_update.wait()
            subscription.has_update.clear()
            subscription.needs_refetch = False

            await other_engine.dispose()

            await subscription.has_update.wait()
            listener.cancel()

    assert subscription.needs_refetch
