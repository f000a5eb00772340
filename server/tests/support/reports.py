"""Reads dashboards and exports."""

import csv

from tests.support.factories import (
    get_json,
    post_json,
    read_json,
)

TODAY = "2027-07-10"


async def get_dashboard(client, start_date=TODAY, end_date=None, **parameters):
    period = {"from": start_date, "to": end_date or start_date}
    return await get_json(client, "/dashboard", **period, **parameters)


async def request_export(client, start_date=TODAY, end_date=None, **values):
    body = {"kind": "accounting_export", "from": start_date, "to": end_date or start_date}
    return read_json(await client.post("/data-requests", json=body | values))


async def download_export(venue, file, *period, **values):
    export = await request_export(venue.owner, *period, **values)
    await venue.server.run_due_jobs()
    response = await venue.owner.get(f"/data-requests/{export['id']}/files/{file}")
    assert response.is_success, response.text
    return response.content


async def read_export_rows(venue, file, *period):
    content = await download_export(venue, file, *period)
    return list(csv.DictReader(content.decode("utf-8-sig").splitlines()))


async def request_deletion(client, **values):
    return await post_json(client, "/data-requests", kind="deletion", **values)


async def complete_deletion(venue, deletion):
    await post_json(venue.owner, f"/data-requests/{deletion['id']}/confirm")
    await venue.server.run_due_jobs()


async def get_takings_without_till(venue, business_date=TODAY):
    parameters = {"locationId": venue.location["id"], "date": business_date}
    return await get_json(venue.owner, "/takings-without-till", **parameters)
