"""What the demo venue shows its customers: legal details, logo, descriptions and pictures."""

from gatehouse.catalog.schemas import ActivityUpdate
from gatehouse.core.permissions import Role
from gatehouse.files.models import FileKind
from gatehouse.files.service import store_file
from gatehouse.opening_hours.editing import update_activity
from gatehouse.organizations.service import get_organization
from gatehouse.venues.schemas import OrganizationUpdate
from gatehouse.venues.service import update_organization
from gatehouse_dev.demo.pictures import draw_landscape, draw_logo
from gatehouse_dev.demo.scenario import Scenario

# Each activity's description, and the palette of its picture.
PRESENTATIONS = {
    "Treetop course": (
        "Seven courses and twelve zip lines among the pines. From age 6; closed shoes required.",
        ["#7CC4F0", "#FDF0C8", "#8FC49A", "#3F8F5B", "#14532D"],
    ),
    "The Alchemist’s Room": (
        "One hour to find the formula in the forest laboratory. For 2 to 6 players.",
        ["#1E1B4B", "#B07CC6", "#6D4C9F", "#43307A", "#1C1440"],
    ),
    "Canoe descent": (
        "Nine kilometres of calm river, with the shuttle back. Everyone must be able to swim.",
        ["#4FB0E8", "#E6F7FF", "#7DBBC4", "#2F8CA3", "#0F4C63"],
    ),
    "Guided tour": (
        "The keep, the great hall and the ramparts, with eight centuries of stories.",
        ["#F59E6B", "#FDE8B8", "#D98E62", "#A55A3F", "#5C2E26"],
    ),
    "Gardens": (
        "Six hectares of terraces above the valley. Stay as long as you like.",
        ["#F7B7C8", "#FFF4E0", "#BBD68A", "#7FAE52", "#3F6B2E"],
    ),
}


async def seed_presentation(scenario: Scenario) -> None:
    context = scenario.create_context(Role.OWNER, scenario.get_instant(-58, "09:00"))
    logo = await store_file(context, "logo.png", draw_logo(), FileKind.IMAGE)
    await update_organization(
        context,
        OrganizationUpdate(
            version=(await get_organization(context)).version,
            legal_name="Vallée Aventures SAS",
            address="12 route des Grands Pins\n24200 Sarlat-la-Canéda",
            siren="123456782",
            vat_number="FR11123456782",
            iban="FR7630006000011234567890189",
            bic="AGRIFRPP",
            logo_file_id=logo.id,
        ),
    )
    for name, (description, palette) in PRESENTATIONS.items():
        activity = scenario.activities[name]
        photo = await store_file(
            context, "photo.jpg", draw_landscape(name, palette), FileKind.IMAGE
        )
        request = ActivityUpdate(
            version=activity.version, description=description, photo_file_id=photo.id
        )
        await update_activity(context, activity.id, request)
