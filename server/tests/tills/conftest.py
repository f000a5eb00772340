from dataclasses import dataclass

import pytest
from httpx import AsyncClient

from tests.support.factories import authenticate_member
from tests.support.tills import PIN, create_pin_member, create_till


@dataclass
class Workstation:
    """A till with two members, and a device on which the cashier signed in."""

    till: dict
    cashier: dict
    manager: dict
    device: AsyncClient

    async def lock(self):
        return await self.device.post(f"/tills/{self.till['id']}/lock")

    async def unlock(self, member, pin=PIN):
        body = {"memberId": member["id"], "pin": pin}
        return await self.device.post(f"/tills/{self.till['id']}/unlock", json=body)

    async def enter_wrong_pins(self, member, count):
        return [await self.unlock(member, "0000") for _ in range(count)]


@pytest.fixture
async def workstation(venue, server):
    cashier = await create_pin_member(venue, "cashier")
    manager = await create_pin_member(venue, "manager")
    till = await create_till(venue, memberIds=[cashier["id"], manager["id"]])
    return Workstation(till, cashier, manager, await authenticate_member(server, cashier))
