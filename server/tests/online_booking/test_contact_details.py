import pytest

from tests.support.factories import get_json, read_json
from tests.support.online_booking import create_booking, put_settings

CONTACT = {"phone": "05 53 00 00 00", "email": "parc@example.org"}


async def patch_location(venue, version=1, **values):
    path = f"/locations/{venue.location['id']}"
    return await venue.owner.patch(path, json={"version": version} | values)


async def test_widget_gets_the_contact_details(online):
    await patch_location(online, **CONTACT)

    location = await get_json(online.visitor, online.public_path)

    assert {name: location[name] for name in CONTACT} == CONTACT


async def test_mail_shows_them_and_replies_go_to_the_venue(online, server, mailer):
    await patch_location(online, **CONTACT)
    await put_settings(online, paymentMode="on_site")
    await create_booking(online)

    await server.run_due_jobs()

    [message] = mailer.messages
    assert message["Reply-To"] == "parc@example.org"
    assert "Sarlat\n05 53 00 00 00\n" in message.get_body(("plain",)).get_content()


async def test_blank_value_clears_a_detail(venue):
    await patch_location(venue, **CONTACT)

    assert read_json(await patch_location(venue, version=2, phone=" "))["phone"] == ""


@pytest.mark.parametrize("field", ["phone", "email"])
async def test_invalid_detail_names_its_field(venue, field):
    response = await patch_location(venue, **{field: "ask at the desk"})

    assert response.json()["errors"][0]["field"] == field
