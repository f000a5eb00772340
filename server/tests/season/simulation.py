"""Adds a season's features to the till's random actions. No action overrides a limit."""

from dataclasses import dataclass, field, replace
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from gatehouse.reservations.private_page import create_booking_token
from tests.season.invariants import assert_nothing_is_oversold
from tests.support.documents import build_document, post_action
from tests.support.factories import (
    build_lines,
    build_reservation,
    get_json,
    get_reservation,
    patch_reservation,
    scan_ticket,
)
from tests.support.imports import RESERVATION_HEADER, post_import
from tests.support.online_booking import find_reservation, open_checkout, post_booking, send_webhook
from tests.support.sales import build_ticket_line
from tests.support.simulation import Simulation
from tests.support.slot_cancellations import build_decision, get_preview, post_cancellation

TERMS_BY_CODE = {
    "THIRD": {"percent": "33.33"},
    "FREE": {"percent": "100", "maxUseCount": 1},
    "FIXED": {"amountCents": 1999, "maxUseCount": 3},
}


@dataclass(kw_only=True)
class SeasonSimulation(Simulation):
    clock: object
    # One online venue per slot, whose `activity`, ticket types and `slot` are that slot's.
    venues: list
    # The (venue, checkout) pairs that visitors have opened and not paid.
    unpaid_checkouts: list = field(default_factory=list)
    visitor_count: int = 0

    def draw_venue(self, activity_id=None):
        """Each venue has a new visitor, so that the limits per client refuse nothing."""
        self.visitor_count += 1
        venues = [venue for venue in self.venues if activity_id in (None, venue.activity["id"])]
        visitor = self.shop.server.create_client(client_address=f"visitor-{self.visitor_count}")
        return replace(self.random.choice(venues), visitor=visitor)

    def draw_promo_code(self):
        return self.random.choice([None, None, "THIRD", *TERMS_BY_CODE])

    def draw_sale_options(self):
        return super().draw_sale_options() | {"promoCode": self.draw_promo_code()}

    def draw_line(self):
        if self.random.random() < 0.5:
            return super().draw_line()
        venue = self.draw_venue()
        return build_ticket_line(venue.adult, self.random.randint(1, 4), slotId=venue.slot["id"])

    async def draw_reservation(self):
        """Prefers one that is not cancelled."""
        for candidate in self.random.choices(self.reservations, k=3):
            reservation = await get_reservation(self.shop, candidate)
            if reservation["status"] != "cancelled":
                break
        return reservation

    def add_reservation(self, reservation):
        self.records.append(reservation)
        self.reservations.append(reservation)

    def get_public_path(self, reservation):
        settings = self.shop.server.app.state.settings
        return f"/public/bookings/{create_booking_token(settings, UUID(reservation['id']))}"

    async def book_party(self, venue, *counts):
        body = build_reservation(venue, *counts, promoCode=self.draw_promo_code())
        response = await self.shop.owner.post("/reservations", json=body)
        if response.is_success:
            self.add_reservation(response.json())
            await self.pay_in_parts(response.json(), 2)
        return response

    async def book_reservation(self):
        counts = self.random.randint(2, 4), self.random.randint(0, 2)
        return await self.book_party(self.draw_venue(), *counts)

    async def book_private_slot_twice(self):
        """Both parties would fit its capacity."""
        venue = self.random.choice([venue for venue in self.venues if venue.activity["isPrivate"]])
        for _ in range(2):
            self.record_outcome("book_private_slot", await self.book_party(venue, 2))

    async def edit_reservation(self):
        """Resizes or moves, possibly to another activity, for the total that was quoted."""
        reservation = await self.draw_reservation()
        venue = self.draw_venue(self.random.choice([None, reservation["slot"]["activityId"]]))
        changes = {
            "slotId": venue.slot["id"],
            "lines": build_lines(venue, self.random.randint(1, 4), self.random.randint(0, 2)),
            "keepPrice": self.random.random() < 0.3,
        }
        path = f"/reservations/{reservation['id']}/price-quote"
        quote = await self.shop.owner.post(path, json=changes)
        response = await patch_reservation(self.shop, reservation, **changes)
        if response.is_success:
            assert response.json()["totalCents"] == quote.json()["totalCents"]
        return response

    async def book_online(self):
        venue = self.draw_venue()
        count = self.random.randint(1, 5)
        response = await post_booking(venue, count, promoCode=self.draw_promo_code())
        if response.is_success:
            self.add_reservation(await find_reservation(venue, response.json()))
            if payment := response.json()["payment"]:
                self.unpaid_checkouts.append((venue, await open_checkout(venue, payment)))
                if self.random.random() < 0.5:
                    await self.confirm_checkout()
        return response

    async def confirm_checkout(self):
        if self.unpaid_checkouts:
            assert (await send_webhook(*self.unpaid_checkouts.pop())).status_code == 204

    async def expire_holds(self):
        """The worker is down, so the holds stay until a request releases them."""
        self.clock.advance_time(minutes=30)

    async def move_online(self):
        reservation = await self.draw_reservation()
        venue = self.draw_venue(reservation["slot"]["activityId"])
        path, slot = self.get_public_path(reservation), {"slotId": venue.slot["id"]}
        preview = await venue.visitor.get(f"{path}/move-preview", params=slot)
        if not preview.is_success:
            return preview
        body = slot | {"expectedTotalCents": preview.json()["totalCents"]}
        response = await venue.visitor.post(f"{path}/move", json=body)
        assert response.is_success, f"a previewed move was refused: {response.text}"
        return response

    async def cancel_online(self):
        visitor = self.draw_venue().visitor
        path = self.get_public_path(await self.draw_reservation())
        refund_cents = (await get_json(visitor, f"{path}/options"))["refundCents"]
        response = await visitor.post(f"{path}/cancel", json={"expectedRefundCents": refund_cents})
        if response.is_success:
            assert response.json()["balanceCents"] == -refund_cents
        return response

    def draw_decision(self, booking, activity_id):
        actions = booking["actions"]
        action = "keep" if "keep" in actions else self.random.choice(actions)
        destination = self.draw_venue(activity_id).slot if action == "move" else None
        return build_decision(booking, action, destination)

    async def cancel_slot(self):
        slot = (await self.draw_reservation())["slot"]
        preview = await get_preview(self.shop, slot)
        decisions = [self.draw_decision(row, slot["activityId"]) for row in preview["bookings"]]
        response = await post_cancellation(
            self.shop, slot=slot, preview=preview, decisions=decisions
        )
        if response.is_success:
            gift_cards = [outcome["giftCard"] for outcome in response.json()["outcomes"]]
            self.gift_card_codes += [gift_card["code"] for gift_card in gift_cards if gift_card]
        return response

    async def add_cancelled_slots_again(self):
        for venue in self.venues:
            if (await get_json(venue.owner, f"/slots/{venue.slot['id']}"))["status"] == "cancelled":
                body = {"activityId": venue.activity["id"], "startsAt": venue.slot["startsAt"]}
                self.record_outcome("add_slot", await venue.owner.post("/slots", json=body))

    async def import_reservation(self):
        venue, qty = self.draw_venue(), self.random.randint(2, 4)
        zone = ZoneInfo(venue.location["timezone"])
        start = datetime.fromisoformat(venue.slot["startsAt"]).astimezone(zone)
        row = (
            f"R{self.visitor_count};Zoé Lefèvre;{venue.activity['name']};{start:%Y-%m-%d;%H:%M}"
            f";Adult;{qty};70,01;{self.random.randint(0, 70)}"
        )
        response = await post_import(venue, "reservations", f"{RESERVATION_HEADER}\n{row}")
        if response.is_success:
            known_ids = {reservation["id"] for reservation in self.reservations}
            parameters = {"locationId": venue.location["id"], "search": "Lefèvre"}
            page = await get_json(venue.owner, "/reservations", **parameters)
            [reservation] = [item for item in page["items"] if item["id"] not in known_ids]
            self.add_reservation(reservation)
        return response

    async def invoice_reservation(self):
        reservation = await self.draw_reservation()
        prices = [{"lineId": line["id"], "unitCents": 1499} for line in reservation["lines"][:1]]
        body = build_document(
            self.shop,
            customerId=reservation["customerId"] or self.shop.customer["id"],
            reservationIds=[reservation["id"]],
            negotiatedPrices=self.random.choice([[], prices]),
        )
        draft = await self.shop.owner.post("/documents", json=body)
        return await post_action(self.shop, draft.json(), "send") if draft.is_success else draft

    async def check_in_participant(self):
        for ticket in (await self.draw_reservation())["tickets"][:1]:
            await scan_ticket(self.shop, ticket["code"])

    async def change_resource_quantity(self):
        page = await get_json(self.shop.owner, "/resources", locationId=self.shop.location["id"])
        [canoes] = [resource for resource in page["items"] if resource["name"] == "Canoes"]
        body = {"version": canoes["version"], "quantity": self.random.randint(6, 14)}
        return await self.shop.owner.patch(f"/resources/{canoes['id']}", json=body)

    def get_action_weights(self):
        return super().get_action_weights() | {
            self.book_reservation: 2,
            self.book_private_slot_twice: 2,
            self.book_online: 6,
            self.confirm_checkout: 2,
            self.expire_holds: 1,
            self.move_online: 5,
            self.cancel_online: 2,
            self.cancel_slot: 2,
            self.add_cancelled_slots_again: 3,
            self.import_reservation: 3,
            self.invoice_reservation: 2,
            self.check_in_participant: 1,
            self.change_resource_quantity: 1,
        }

    async def run_action(self, action):
        await super().run_action(action)
        await assert_nothing_is_oversold(self.shop, self.clock.now)
