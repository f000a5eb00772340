from tests.support.factories import (
    create_location,
)


async def test_location_name_is_escaped_in_pages(online):
    location = await create_location(online.owner, name="<script>alert(1)</script>")

    page = await online.visitor.get(f"/book/{location['id']}")

    assert "<h1>&lt;script&gt;alert(1)&lt;/script&gt;</h1>" in page.text


async def test_unknown_link_shows_a_page_in_the_language_of_the_browser(online):
    page = await online.visitor.get("/pay/unknown", headers={"Accept-Language": "de, fr-FR;q=0.8"})

    assert (page.status_code, "Ce lien n’est pas valable" in page.text) == (404, True)
