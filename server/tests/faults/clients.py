"""Clients that behave as the app does: they retry with one key, and reconnect their socket."""

import asyncio
import json
from collections import defaultdict
from contextlib import suppress
from uuid import uuid4

from httpx import AsyncClient, TransportError
from websockets import WebSocketException, connect

from tests.support.factories import build_payment, build_reservation, generate_email, read_json
from tests.support.sales import build_product_line, build_sale, build_tender

TIMEOUT_SECONDS = 10
RETRY_DELAY_SECONDS = 0.2
MAX_PAUSE_SECONDS = 0.5


class RetryingClient(AsyncClient):
    async def request(self, method, url, *, headers=None, **options):
        headers = {"Idempotency-Key": str(uuid4())} | (headers or {})
        while True:
            with suppress(TransportError):
                response = await super().request(method, url, headers=headers, **options)
                # A 500 is returned: the server must recognize every fault of this test.
                if response.status_code != 503:
                    return response
            await asyncio.sleep(RETRY_DELAY_SECONDS)


def create_client(url, token):
    headers = {"Authorization": f"Bearer {token}"}
    return RetryingClient(base_url=url, headers=headers, timeout=TIMEOUT_SECONDS)


class Load:
    """Serves visitors until stopped, and remembers what the server acknowledged."""

    def __init__(self, random):
        self._random = random
        self.is_stopping = False
        self.visit_count = 0
        self.ids_by_table = defaultdict(list)
        self.scanned_codes = []
        self.emails = set()

    async def run_desk(self, shop):
        while not self.is_stopping:
            await self.serve_visitor(shop)
            self.visit_count += 1
            await asyncio.sleep(self._random.uniform(0, MAX_PAUSE_SECONDS))

    async def _create_record(self, shop, table, body):
        record = read_json(await shop.owner.post(f"/{table}", json=body))
        self.ids_by_table[table].append(record["id"])
        return record

    async def serve_visitor(self, shop):
        email = generate_email()
        customer = await self._create_record(
            shop, "customers", {"name": "Camille Roux", "email": email}
        )
        reservation = await self._create_record(
            shop, "reservations", build_reservation(shop, customerId=customer["id"])
        )
        self.emails.add(email)
        await self._create_record(
            shop, "payments", build_payment(reservation, 5000, tillId=shop.till["id"])
        )

        code = self._random.choice(reservation["tickets"])["code"]
        scan = await shop.owner.post(
            "/tickets/scan", json={"code": code, "locationId": shop.location["id"]}
        )
        assert read_json(scan)["result"] == "valid"
        self.scanned_codes.append(code)

        if self._random.random() < 0.5:
            body = build_sale(shop, [build_product_line(shop.mug)], build_tender("cash", 1200))
            sale = await self._create_record(shop, "sales", body)
            self.ids_by_table["payments"].append(sale["payments"][0]["id"])


class CustomerScreen:
    """Learns of customers only when its socket says so. Each is announced only once."""

    def __init__(self, client):
        self._client = client
        self.known_ids = set()

    async def follow_changes(self):
        url = str(self._client.base_url.copy_with(scheme="ws", path="/live"))
        token = self._client.headers["Authorization"].removeprefix("Bearer ")
        while True:
            with suppress(WebSocketException, OSError):
                async with connect(url, proxy=None) as websocket:
                    await websocket.send(json.dumps({"token": token}))
                    async for content in websocket:
                        await self._apply_message(json.loads(content))
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _apply_message(self, message):
        self.known_ids.update(change["id"] for change in message["changes"])
        parameters = {"limit": 200}
        while message["type"] == "refetch":
            page = read_json(await self._client.get("/customers", params=parameters))
            self.known_ids.update(customer["id"] for customer in page["items"])
            if page["nextCursor"] is None:
                return
            parameters["cursor"] = page["nextCursor"]
