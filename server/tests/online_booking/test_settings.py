import pytest
from pydantic import HttpUrl

from gatehouse.core.errors import InvalidFieldError
from gatehouse.online_booking.colors import build_theme, compute_contrast_ratio
from gatehouse.payment_links.provider import check_checkout_url
from tests.support.factories import create_venue, get_json, read_json
from tests.support.online_booking import put_provider, put_settings, send_webhook


async def test_new_location_sells_nothing_online(venue, server):
    location = await get_json(server.create_client(), f"/public/locations/{venue.location['id']}")

    assert (location["isEnabled"], location["activities"]) == (False, [])


async def test_stale_settings_are_refused(online):
    response = await put_settings(online, version=1)

    assert response.json()["code"] == "version_conflict"


@pytest.mark.parametrize(
    ("field", "value"),
    [("termsUrl", "javascript:alert(1)"), ("primaryColor", "red;}"), ("leadTimeMin", -1)],
)
async def test_invalid_setting_names_its_field(online, field, value):
    response = await put_settings(online, **{field: value})

    assert response.json()["errors"][0]["field"] == field


async def test_activity_of_another_organization_cannot_be_allowed(online, server):
    other_venue = await create_venue(server)

    response = await put_settings(online, activityIds=[other_venue.activity["id"]])

    assert response.status_code == 404


@pytest.mark.parametrize(
    "color", ["#FFFFFF", "#000000", "#FFFF00", "#777777", "#FFA500", "#FF0000"]
)
def test_text_is_readable_with_any_color(color):
    theme = build_theme(color, color)

    pairs = [
        (theme.on_primary, theme.primary),
        (theme.primary_text, theme.primary_container),
        (theme.accent_text, theme.accent_container),
        (theme.accent_text, "#FFFFFF"),
    ]
    assert min(compute_contrast_ratio(*pair) for pair in pairs) >= 4.5


async def test_secret_is_never_shown_again(online):
    saved_again = read_json(await put_provider(online))
    read_again = await get_json(online.owner, "/payment-provider")

    assert online.provider["secret"].startswith("whsec_")
    assert (saved_again["secret"], read_again["secret"]) == (None, None)


async def test_rotation_invalidates_the_previous_secret(online, checkout):
    await put_provider(online, rotateSecret=True)

    assert (await send_webhook(online, checkout)).status_code == 401


def test_plain_http_provider_is_refused_on_an_https_server(settings):
    https_settings = settings.model_copy(update={"public_url": HttpUrl("https://api.example.org")})

    with pytest.raises(InvalidFieldError):
        check_checkout_url(https_settings, HttpUrl("http://pay.example.org"))
