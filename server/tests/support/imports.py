"""Uploads CSV files. `content` is text, which is sent as UTF-8, or bytes."""

from pathlib import Path

from tests.support.factories import get_json, get_reservation, read_json

SAMPLE_DIRECTORY = Path(__file__).parent.parent / "imports" / "samples"
RESERVATION_HEADER = "Reference;Name;Activity;Date;Time;Ticket type;Quantity;Total;Prepaid"


def read_sample(kind):
    return (SAMPLE_DIRECTORY / f"{kind}.csv").read_text("utf-8")


async def upload_csv(venue, path, content, **parameters):
    data = content.encode() if isinstance(content, str) else content
    return await venue.owner.post(path, params=parameters, files={"file": ("file.csv", data)})


async def post_import(venue, kind, content, path="/imports", **parameters):
    location_id = venue.location["id"]
    return await upload_csv(venue, path, content, kind=kind, locationId=location_id, **parameters)


async def import_csv(venue, kind, content, **parameters):
    return read_json(await post_import(venue, kind, content, **parameters))


async def preview_csv(venue, kind, content, **parameters):
    return read_json(await post_import(venue, kind, content, "/imports/preview", **parameters))


async def list_errors(venue, kind, content, **parameters):
    preview = await preview_csv(venue, kind, content, **parameters)
    return [(row["rowNumber"], row["code"], row["value"]) for row in preview["firstErrors"]]


def build_reservations_csv(*rows):
    """Each row is "reference;ticket type;quantity;total;prepaid", in the venue's slot."""
    lines = [row.replace(";", ";Zoé Lefèvre;Treetop;2027-07-10;14h;", 1) for row in rows]
    return "\n".join([RESERVATION_HEADER, *lines])


async def list_reservations(venue):
    page = await get_json(venue.owner, "/reservations", locationId=venue.location["id"])
    return [await get_reservation(venue, item) for item in page["items"]]


async def import_reservation(venue, *rows):
    await import_csv(venue, "reservations", build_reservations_csv(*rows))
    [reservation] = await list_reservations(venue)
    return reservation
