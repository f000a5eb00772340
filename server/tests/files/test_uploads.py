from io import BytesIO
from uuid import UUID

import pytest
from PIL import ExifTags, Image
from sqlalchemy import select

from gatehouse.files.models import StoredFile
from gatehouse.files.service import delete_unattached_files
from tests.support.factories import (
    create_activity,
    create_venue,
    get_invalid_fields,
    patch_record,
    read_json,
)

PDF_BYTES = b"%PDF-1.4\n%%EOF\n"


def build_image(size=(40, 20), image_format="png", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def upload_file(venue, content, kind="image", name="logo.png"):
    files = {"file": (name, content, "image/png")}
    return await venue.owner.post("/files", params={"kind": kind}, files=files)


async def set_logo(venue, stored_file):
    body = {"version": 1, "logoFileId": stored_file["id"]}
    return await venue.owner.patch("/organization", json=body)


async def fetch_image(server, stored_file):
    return await server.create_client().get(f"/images/{stored_file['id']}")


async def test_image_is_served_without_a_token(venue, server):
    stored_file = read_json(await upload_file(venue, build_image()))

    response = await fetch_image(server, stored_file)

    assert response.headers["Content-Type"] == "image/png"
    assert Image.open(BytesIO(response.content)).size == (40, 20)


async def test_photo_is_rotated_reduced_and_stripped_of_metadata(venue, server):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Claire"
    stored_file = read_json(await upload_file(venue, build_image((3200, 1600), "jpeg", exif=exif)))

    image = Image.open(BytesIO((await fetch_image(server, stored_file)).content))

    assert (image.size, dict(image.getexif())) == ((800, 1600), {})


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg xmlns='http://www.w3.org/2000/svg'/>", PDF_BYTES, build_image()[:-30]],
    ids=["empty", "svg", "pdf", "truncated"],
)
async def test_content_that_is_not_an_image_is_refused(venue, content):
    response = await upload_file(venue, content)

    assert (response.status_code, response.json()["code"]) == (415, "image_invalid")


@pytest.mark.parametrize("excess_bytes", [1, 100_000])
async def test_file_above_ten_megabytes_is_refused(venue, excess_bytes):
    response = await upload_file(venue, bytes(10 * 1024 * 1024 + excess_bytes))

    assert (response.status_code, response.json()["values"]) == (413, {"maxMegabytes": 10})


async def test_small_file_with_too_many_pixels_is_refused(venue):
    response = await upload_file(venue, build_image((8000, 8000), mode="1"))

    assert response.json()["code"] == "image_too_large"


async def test_request_without_a_file_names_the_field(venue):
    response = await venue.owner.post("/files", params={"kind": "image"}, json={})

    assert get_invalid_fields(response) == ["file"]


async def test_attachment_takes_its_media_type_from_its_content(venue):
    response = await upload_file(venue, PDF_BYTES, "attachment", name="order.png")

    assert read_json(response)["mediaType"] == "application/pdf"


async def test_path_separator_is_removed_from_the_file_name(venue):
    response = await upload_file(venue, PDF_BYTES, "attachment", name="orders/42.png")

    assert read_json(response)["name"] == "orders_42.png"


async def test_large_file_is_stored_although_its_connection_is_replaced(venue, server):
    content = PDF_BYTES + bytes(2 * 1024 * 1024)
    stored_file = read_json(await upload_file(venue, content, "attachment"))

    result = await server.execute_sql(
        select(StoredFile.content).where(StoredFile.id == UUID(stored_file["id"]))
    )

    assert result.scalar_one() == content


async def test_attachment_is_not_public(venue, server):
    stored_file = read_json(await upload_file(venue, build_image(), "attachment"))

    assert (await fetch_image(server, stored_file)).status_code == 404


async def test_image_of_another_organization_cannot_become_the_logo(venue, server):
    stored_file = read_json(await upload_file(await create_venue(server), build_image()))

    assert (await set_logo(venue, stored_file)).status_code == 404


async def test_cleanup_deletes_only_the_uploads_that_were_never_used(venue, server, clock):
    logo, unused_file = [read_json(await upload_file(venue, build_image())) for _ in range(2)]
    await set_logo(venue, logo)
    clock.advance_time(days=2)

    await server.run_operation(delete_unattached_files)

    assert (await fetch_image(server, logo)).status_code == 200
    assert (await fetch_image(server, unused_file)).status_code == 404


async def test_null_clears_the_logo(venue):
    await set_logo(venue, read_json(await upload_file(venue, build_image())))

    response = await venue.owner.patch("/organization", json={"version": 2, "logoFileId": None})

    assert read_json(response)["logoFileId"] is None


async def test_null_clears_the_photo_of_an_activity(venue):
    photo = read_json(await upload_file(venue, build_image()))
    activity = await create_activity(venue.owner, venue.location, photoFileId=photo["id"])

    response = await patch_record(venue, "activities", activity, photoFileId=None)

    assert read_json(response)["photoFileId"] is None
