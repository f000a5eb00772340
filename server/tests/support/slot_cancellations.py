from tests.support.factories import get_json, read_json


def get_cancellation_path(slot):
    return f"/slots/{slot['id']}/cancellation"


async def get_preview(venue, slot=None):
    return await get_json(venue.owner, f"{get_cancellation_path(slot or venue.slot)}-preview")


def build_decision(booking, action, destination=None):
    slot_id = destination["id"] if destination else None
    return {"reservationId": booking["reservationId"], "action": action, "slotId": slot_id}


def build_cancellation(preview, action="refund", destination=None, **values):
    """Applies `action` to every booking, unless `values` has `decisions`."""
    decisions = [build_decision(row, action, destination) for row in preview["bookings"]]
    return {"digest": preview["digest"], "reason": "weather", "decisions": decisions} | values


async def post_cancellation(
    venue, action="refund", destination=None, *, slot=None, preview=None, **values
):
    preview = preview or await get_preview(venue, slot)
    body = build_cancellation(preview, action, destination, **values)
    return await venue.owner.post(get_cancellation_path(slot or venue.slot), json=body)


async def cancel_slot(venue, action="refund", destination=None, **values):
    """Return the outcomes."""
    return read_json(await post_cancellation(venue, action, destination, **values))["outcomes"]


async def get_outcomes(venue):
    return (await get_json(venue.owner, get_cancellation_path(venue.slot)))["outcomes"]
