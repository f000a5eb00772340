"""Factories for the public API, and the provider's side of the payment protocol."""

from dataclasses import dataclass
from uuid import uuid4

from httpx import URL, AsyncClient
from standardwebhooks import Webhook

from gatehouse.core.codes import format_code
from gatehouse_dev.payment_provider import sign_event
from tests.support.factories import Venue, build_lines, get_json, post_json, read_json
from tests.support.sales import build_target

BUYER = {"name": "Zoé Martin", "email": "zoe@example.org", "language": "en"}


@dataclass
class OnlineVenue(Venue):
    """A venue that sells online, with a lead time of one hour and a payment provider."""

    visitor: AsyncClient
    provider: dict

    @property
    def public_path(self):
        return f"/public/locations/{self.location['id']}"


async def put_settings(venue, **values):
    path = f"/locations/{venue.location['id']}/online-booking"
    current = await get_json(venue.owner, path)
    del current["snippet"], current["pageUrl"]
    return await venue.owner.put(path, json=current | values)


async def put_provider(venue, **values):
    version = (await get_json(venue.owner, "/payment-provider"))["version"]
    body = {"version": version, "enabled": True, "checkoutUrl": "https://pay.example.org/start"}
    return await venue.owner.put("/payment-provider", json=body | values)


async def create_online_venue(venue):
    read_json(await put_settings(venue, enabled=True))
    provider = read_json(await put_provider(venue))
    return OnlineVenue(**vars(venue), visitor=venue.server.create_client(), provider=provider)


def build_booking(venue, adult_count=2, **values):
    body = {"slotId": venue.slot["id"], "lines": build_lines(venue, adult_count), "buyer": BUYER}
    return body | values


async def post_booking(venue, adult_count=2, *, client=None, **values):
    body = build_booking(venue, adult_count, **values)
    return await (client or venue.visitor).post(f"{venue.public_path}/bookings", json=body)


async def create_booking(venue, adult_count=2, **values):
    return read_json(await post_booking(venue, adult_count, **values))


async def get_booking(venue, booking):
    return await get_json(venue.visitor, f"/public/bookings/{booking['token']}")


async def redeem_gift_card(venue, booking, gift_card):
    path = f"/public/bookings/{booking['token']}/gift-card"
    return await post_json(venue.visitor, path, code=format_code(gift_card["code"]).lower())


async def find_reservation(venue, booking):
    """Return what staff see of a public booking."""
    parameters = {"locationId": venue.location["id"], "search": booking["ref"]}
    [summary] = (await get_json(venue.owner, "/reservations", **parameters))["items"]
    return await get_json(venue.owner, f"/reservations/{summary['id']}")


async def get_public_slot(venue):
    path = f"{venue.public_path}/activities/{venue.activity['id']}/slots"
    return (await get_json(venue.visitor, path, date=venue.slot["businessDate"]))["items"][0]


async def create_link(venue, record, **values):
    return await post_json(venue.owner, "/payments/link", **build_target(record) | values)


async def open_checkout(venue, payment):
    """Follow a public payment or a staff link to the provider, and return what it is asked."""
    response = await venue.visitor.get(payment.get("checkoutUrl") or f"{payment['url']}/checkout")
    parameters = dict(URL(response.headers["location"]).params)
    return Webhook(venue.provider["secret"]).verify(parameters["payload"], parameters)["data"]


def build_webhook(venue, checkout, event_type="payment.succeeded", secret=None, **values):
    """Return the arguments of the POST; sending them again is a replay."""
    data = checkout | {"externalRef": uuid4().hex} | values
    signer = Webhook(secret or venue.provider["secret"])
    body, headers = sign_event(signer, {"type": event_type, "data": data})
    return {"url": checkout["webhookUrl"], "content": body, "headers": headers}


async def send_webhook(venue, checkout, event_type="payment.succeeded", **values):
    return await venue.visitor.post(**build_webhook(venue, checkout, event_type, **values))


async def pay_online(venue, payment, **values):
    response = await send_webhook(venue, await open_checkout(venue, payment), **values)
    assert response.status_code == 204, response.text


async def list_link_refunds(venue):
    return (await get_json(venue.owner, "/link-refunds", locationId=venue.location["id"]))["items"]
