"""Creates records through the API, and returns their JSON."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from httpx import AsyncClient

from gatehouse.auth.sessions import issue_token
from gatehouse.organizations.models import Member
from gatehouse.organizations.schemas import OrganizationCreate
from gatehouse.organizations.service import create_organization
from tests.support.server import InProcessServer


@dataclass
class Venue:
    """An organization with one location, one activity of capacity 10, and one slot."""

    server: InProcessServer
    owner: AsyncClient
    owner_email: str
    location: dict
    activity: dict
    adult: dict
    child: dict
    slot: dict
    customer: dict


def generate_email():
    return f"{uuid4().hex}@example.org"


def read_json(response):
    assert response.is_success, response.text
    return response.json()


async def post_json(client, path, **body):
    return read_json(await client.post(path, json=body))


async def get_json(client, path, **parameters):
    return read_json(await client.get(path, params=parameters))


async def patch_record(venue, path, record, **values):
    body = {"version": record["version"]} | values
    return await venue.owner.patch(f"/{path}/{record['id']}", json=body)


def get_invalid_fields(response):
    assert response.status_code == 422, response.text
    return [error["field"] for error in response.json()["errors"]]


async def create_owner_client(server, email, organization_name="Vallée Aventures"):
    async def add_organization(transaction):
        request = OrganizationCreate(name=organization_name, owner_name="Claire", owner_email=email)
        return issue_token(transaction, await create_organization(transaction, request))

    return server.create_client(await server.run_operation(add_organization))


async def create_location(client, **values):
    defaults = {"name": "Parc des Cimes", "timezone": "Europe/Paris", "address": "Sarlat"}
    return await post_json(client, "/locations", **defaults | values)


async def create_activity(client, location, **values):
    defaults = {"name": "Treetop", "durationMin": 60, "capacity": 10, "onlineSellable": True}
    return await post_json(client, "/activities", locationId=location["id"], **defaults | values)


async def create_ticket_type(client, activity, **values):
    defaults = {"label": "Adult", "priceCents": 2500, "vatRate": "10"}
    return await post_json(client, "/ticket-types", activityId=activity["id"], **defaults | values)


async def create_slot(client, activity, starts_at, **values):
    return await post_json(
        client, "/slots", activityId=activity["id"], startsAt=starts_at, **values
    )


async def create_customer(client, **values):
    return await post_json(client, "/customers", **{"name": "Camille Roux"} | values)


async def create_venue(server, starts_at="2027-07-10T14:00:00+02:00"):
    owner_email = generate_email()
    owner = await create_owner_client(server, owner_email)
    location = await create_location(owner)
    activity = await create_activity(owner, location)
    return Venue(
        server,
        owner,
        owner_email,
        location,
        activity,
        adult=await create_ticket_type(owner, activity),
        child=await create_ticket_type(owner, activity, label="Child", priceCents=1750),
        slot=await create_slot(owner, activity, starts_at),
        customer=await create_customer(owner),
    )


async def create_member(venue, role, **values):
    defaults = {
        "displayName": role.title(),
        "email": generate_email(),
        "locationIds": [venue.location["id"]],
    }
    return await post_json(venue.owner, "/members", role=role, **defaults | values)


async def authenticate_member(server, member):
    async def add_token(transaction):
        record = await transaction.db_session.get_one(Member, UUID(member["id"]))
        return issue_token(transaction, record)

    return server.create_client(await server.run_operation(add_token))


async def create_member_client(venue, role, **values):
    return await authenticate_member(venue.server, await create_member(venue, role, **values))


def build_lines(venue, adult_count, child_count=0):
    return [
        {"ticketTypeId": venue.adult["id"], "qty": adult_count},
        {"ticketTypeId": venue.child["id"], "qty": child_count},
    ]


def build_reservation(venue, adult_count=2, child_count=0, **values):
    return {
        "slotId": venue.slot["id"],
        "customerId": venue.customer["id"],
        "lines": build_lines(venue, adult_count, child_count),
    } | values


async def post_reservation(venue, adult_count=2, child_count=0, **values):
    body = build_reservation(venue, adult_count, child_count, **values)
    return await venue.owner.post("/reservations", json=body)


async def create_reservation(venue, adult_count=2, child_count=0, **values):
    return read_json(await post_reservation(venue, adult_count, child_count, **values))


async def get_reservation(venue, reservation):
    return await get_json(venue.owner, f"/reservations/{reservation['id']}")


async def patch_reservation(venue, reservation, **values):
    return await patch_record(venue, "reservations", reservation, **values)


async def cancel_reservation(venue, reservation, **values):
    body = {"version": reservation["version"]} | values
    return await venue.owner.post(f"/reservations/{reservation['id']}/cancel", json=body)


async def get_slot(venue, slot=None):
    return await get_json(venue.owner, f"/slots/{(slot or venue.slot)['id']}")


async def patch_slot(venue, **values):
    return await venue.owner.patch(f"/slots/{venue.slot['id']}", json={"version": 1} | values)


def build_payment(reservation, amount_cents, **values):
    return {
        "targetType": "reservation",
        "targetId": reservation["id"],
        "method": "cash",
        "amountCents": amount_cents,
    } | values


async def create_payment(venue, reservation, amount_cents, **values):
    body = build_payment(reservation, amount_cents, **values)
    return await post_json(venue.owner, "/payments", **body)


async def scan_ticket(venue, code):
    return await post_json(venue.owner, "/tickets/scan", code=code, locationId=venue.location["id"])
