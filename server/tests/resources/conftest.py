import pytest

from tests.support.resources import add_activity, add_slot, create_resource, create_use


@pytest.fixture
async def arena(online):
    return await create_resource(online)


@pytest.fixture
async def laser_tag(online, arena):
    """Takes the only arena, with a slot from 14:00 to 15:00."""
    await create_use(online, arena, "slot")
    return online


@pytest.fixture
async def archery(laser_tag, arena):
    """Takes the same arena, with a slot from 14:30 to 15:30."""
    archery = await add_activity(laser_tag, "Archery")
    await create_use(archery, arena, "slot")
    return await add_slot(archery, "14:30")


@pytest.fixture
async def canoes(online):
    return await create_resource(online, "Canoes", 8)


@pytest.fixture
async def river(online, canoes):
    """Takes one of 8 canoes per person for two hours, with a departure at 13:00."""
    river = await add_activity(online, "River", durationMin=120)
    await create_use(river, canoes, "person")
    return await add_slot(river, "13:00")
