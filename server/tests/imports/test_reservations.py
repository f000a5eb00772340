import pytest

from tests.support.documents import issue_document
from tests.support.factories import (
    cancel_reservation,
    create_payment,
    create_reservation,
    create_slot,
    get_reservation,
    get_slot,
    patch_reservation,
    patch_slot,
    read_json,
    scan_ticket,
)
from tests.support.imports import (
    RESERVATION_HEADER,
    build_reservations_csv,
    import_csv,
    import_reservation,
    list_errors,
    list_reservations,
    post_import,
    preview_csv,
)
from tests.support.reports import get_dashboard, get_takings_without_till, read_export_rows
from tests.support.resources import create_resource, create_use, make_private
from tests.support.sales import (
    build_tender,
    correct_payment,
    list_tenders,
    post_refund,
    post_tender,
    refund_all_lines,
)


def list_line_totals(reservation):
    return [(line["label"], line["qty"], line["totalCents"]) for line in reservation["lines"]]


async def test_reservation_keeps_the_agreed_price(shop):
    reservation = await import_reservation(shop, "R1;Adult;2;44,00;", "R1;Child;3;40,00;")

    assert list_line_totals(reservation) == [("Adult", 2, 4400), ("Child", 3, 4000)]


async def test_total_above_its_unit_price_is_an_error(venue):
    content = "Name;Activity;Date;Rate;Qty;Unit price;Total\nZoé;Treetop;2027-07-10;Adult;2;22;84"

    assert await list_errors(venue, "reservations", content) == [(2, "total_exceeds_price", "84")]


async def test_reservation_takes_capacity_and_has_valid_tickets(shop):
    reservation = await import_reservation(shop, "R1;Adult;2;44;")

    assert (await get_slot(shop))["bookedCount"] == 2
    assert (await scan_ticket(shop, reservation["tickets"][0]["code"]))["result"] == "valid"


async def test_import_sends_no_mail(venue, mailer):
    content = (
        "Nom;Email;Activité;Date;Tarif;Qté;Total\nZoé;z@example.org;treetop;2027-07-10;ADULT;1;9"
    )

    await import_csv(venue, "reservations", content)
    await venue.server.run_due_jobs()

    assert mailer.messages == []


async def test_preview_names_the_row_that_exceeds_capacity_and_takes_none(venue):
    await create_reservation(venue, 5)
    content = build_reservations_csv("R1;Adult;3;60;", "R2;Adult;3;60;")

    [error] = (await preview_csv(venue, "reservations", content))["firstErrors"]

    assert (error["rowNumber"], error["code"]) == (3, "capacity_exceeded")
    assert (error["availableCount"], (await get_slot(venue))["bookedCount"]) == (2, 5)


async def test_second_party_of_a_private_slot_is_an_error(venue):
    await make_private(venue)
    content = build_reservations_csv("R1;Adult;2;60;", "R2;Adult;2;60;")

    errors = await list_errors(venue, "reservations", content)

    assert errors == [(3, "capacity_exceeded", "2027-07-10 14h")]


@pytest.mark.parametrize(("qty", "expected_status"), [(2, 201), (3, 409)])
async def test_import_stays_within_shared_resources(shop, qty, expected_status):
    await create_use(shop, await create_resource(shop, "Canoe", quantity=4), "person")
    content = build_reservations_csv("R1;Adult;2;60;", f"R2;Adult;{qty};60;")

    assert (await post_import(shop, "reservations", content)).status_code == expected_status


async def test_closed_slot_is_an_error(venue):
    await patch_slot(venue, status="closed")

    errors = await list_errors(venue, "reservations", build_reservations_csv("R1;Adult;1;20;"))

    assert errors == [(2, "slot_closed", "2027-07-10 14h")]


@pytest.mark.parametrize(
    ("rows", "expected_error"),
    [
        (["R1;Senior;1;20;"], (2, "unknown_ticket_type", "Senior")),
        (["R1;Adult;1;34;", "R1;Child;1;;"], (3, "missing", "")),
        (["R1;Adult;1;20;21"], (2, "prepaid_exceeds_total", "21")),
        (["R1;Adult;1;20;", "R1;Adult;1;20;"], (3, "repeated_ticket_type", "Adult")),
        (["R1;Adult;1;40;", "R1;Child;1;40;"], (3, "repeated_amount", "40")),
        (["R1;Adult;1;25;10", "R1;Child;1;15;10"], (3, "repeated_amount", "10")),
    ],
)
async def test_inconsistent_rows_are_errors(venue, rows, expected_error):
    content = build_reservations_csv(*rows)

    assert await list_errors(venue, "reservations", content) == [expected_error]


async def test_time_without_a_slot_is_an_error(venue):
    content = f"{RESERVATION_HEADER}\nR1;Zoé;Treetop;2027-07-10;15:00;Adult;1;20;"

    errors = await list_errors(venue, "reservations", content)

    assert errors == [(2, "unknown_slot", "2027-07-10 15:00")]


async def test_past_reservation_is_skipped(venue):
    content = f"{RESERVATION_HEADER}\nR1;Zoé;Treetop;2027-07-09;14:00;Adult;1;20;"

    preview = await preview_csv(venue, "reservations", content)

    assert [row["reason"] for row in preview["skippedRows"]] == ["past"]


@pytest.mark.parametrize("row", ["R1;Adult;2;44;", ";Adult;2;44;"])
async def test_moved_reservation_is_not_imported_again(shop, row):
    reservation = await import_reservation(shop, row)
    slot = await create_slot(shop.owner, shop.activity, "2027-07-11T14:00:00+02:00")
    read_json(await patch_reservation(shop, reservation, slotId=slot["id"]))

    await import_csv(shop, "reservations", build_reservations_csv(row))

    assert len(await list_reservations(shop)) == 1


async def test_prepayment_lowers_the_balance(shop):
    reservation = await import_reservation(shop, "R1;Adult;2;44;20")

    assert (reservation["balanceCents"], list_tenders(reservation)) == (2400, [("prepaid", 2000)])


async def test_only_the_collected_balance_is_reported(shop):
    reservation = await import_reservation(shop, "R1;Adult;2;44;20")

    await create_payment(shop, reservation, 2400, method="transfer")

    takings = await get_takings_without_till(shop)
    assert (await get_dashboard(shop.owner))["revenueCents"] == 2400
    assert (takings["totalCents"], takings["revenueCents"], takings["vatCents"]) == (
        2400,
        2400,
        218,
    )
    assert [row["Gross"] for row in await read_export_rows(shop, "transactions")] == ["24.00"]


async def test_refund_of_a_prepayment_is_a_transfer_that_leaves_revenue_alone(shop):
    reservation = await import_reservation(shop, "R1;Adult;2;44;20")

    refund = await refund_all_lines(shop, reservation)

    takings = await get_takings_without_till(shop)
    assert list_tenders(refund) == [("transfer", -2000)]
    assert (takings["totalCents"], takings["overpaymentCents"]) == (-2000, -2000)
    assert (await get_dashboard(shop.owner))["revenueCents"] == takings["revenueCents"] == 0


async def test_cancellation_leaves_the_prepayment_to_refund(shop):
    reservation = await import_reservation(shop, "R1;Adult;2;44;20")

    cancelled = read_json(await cancel_reservation(shop, reservation, keptCents=500))
    read_json(await post_refund(shop, cancelled, amountCents=1500, method="cash", reason="Asked"))

    assert cancelled["balanceCents"] == -1500
    assert (await get_reservation(shop, reservation))["balanceCents"] == 0
    assert (await get_dashboard(shop.owner))["revenueCents"] == 0


async def test_invoice_deducts_the_prepayment(shop):
    reservation = await import_reservation(shop, "R1;Adult;2;44;20")

    invoice = await issue_document(
        shop, customerId=reservation["customer"]["id"], reservationIds=[reservation["id"]], lines=[]
    )

    assert invoice["balanceCents"] == 2400
    assert (await shop.owner.get(f"/documents/{invoice['id']}/pdf")).is_success


async def test_prepaid_is_refused_as_a_tender(venue):
    reservation = await create_reservation(venue)

    response = await post_tender(venue, reservation, build_tender("prepaid", 100))

    assert response.status_code == 422


async def test_prepayment_cannot_be_corrected_into_cash(shop):
    reservation = await import_reservation(shop, "R1;Adult;2;44;20")

    response = await correct_payment(shop, reservation["payments"][0], "cash")

    assert response.status_code == 409
