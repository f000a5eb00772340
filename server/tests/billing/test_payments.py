import pytest
from sqlalchemy import delete, func, select, update
from sqlalchemy.exc import DBAPIError

from gatehouse.billing.models import Allocation, Payment
from tests.support.factories import (
    build_lines,
    build_payment,
    cancel_reservation,
    create_payment,
    create_reservation,
    get_reservation,
    patch_reservation,
    read_json,
)


@pytest.fixture
async def reservation(venue):
    """A total of 42.50, including 10% VAT."""
    return await create_reservation(venue, 1, 1)


async def sum_allocations(venue):
    """Return the cents on lines, the cents on overpayment, and the VAT."""
    amount_cents = func.sum(Allocation.amount_cents)
    result = await venue.server.execute_sql(
        select(
            func.coalesce(amount_cents.filter(Allocation.line_id.is_not(None)), 0),
            func.coalesce(amount_cents.filter(Allocation.line_id.is_(None)), 0),
            func.sum(Allocation.vat_cents),
        ).where(Allocation.location_id == venue.location["id"])
    )
    return tuple(result.one())


async def test_cash_records_the_share_and_returns_the_change(venue, reservation):
    payment = await create_payment(venue, reservation, 4250, tenderedCents=5000)

    assert (payment["amountCents"], payment["changeCents"]) == (4250, 750)


async def test_tendered_below_the_share_is_refused(venue, reservation):
    body = build_payment(reservation, 2000, tenderedCents=1500)

    response = await venue.owner.post("/payments", json=body)

    assert response.json()["code"] == "tendered_below_amount"


async def test_split_payment_settles_the_balance(venue, reservation):
    await create_payment(venue, reservation, 2000)
    await create_payment(venue, reservation, 2250, method="cheque")

    assert (await get_reservation(venue, reservation))["balanceCents"] == 0


async def test_payment_above_the_balance_is_refused(venue, reservation):
    response = await venue.owner.post("/payments", json=build_payment(reservation, 4251))

    assert response.json()["code"] == "amount_exceeds_balance"


async def test_vat_is_rounded_on_the_cumulative_amount(venue, reservation):
    for _ in range(10):
        await create_payment(venue, reservation, 425)

    assert await sum_allocations(venue) == (4250, 0, 386)


async def test_lower_total_moves_the_excess_to_overpayment(venue, reservation):
    await create_payment(venue, reservation, 4250)

    await patch_reservation(venue, reservation, lines=build_lines(venue, 1))

    assert await sum_allocations(venue) == (2500, 1750, 227)


async def test_higher_total_takes_from_overpayment(venue, reservation):
    await create_payment(venue, reservation, 4250)
    reduced = read_json(await patch_reservation(venue, reservation, lines=build_lines(venue, 1)))

    await patch_reservation(venue, reduced, lines=build_lines(venue, 2))

    assert await sum_allocations(venue) == (4250, 0, 386)


async def test_cancellation_reverses_revenue_and_vat(venue, reservation):
    await create_payment(venue, reservation, 3000)

    await cancel_reservation(venue, reservation)

    assert await sum_allocations(venue) == (0, 3000, 0)


async def test_database_refuses_to_change_a_succeeded_payment(venue, server, reservation):
    payment = await create_payment(venue, reservation, 100)

    with pytest.raises(DBAPIError, match="UPDATE is not allowed"):
        await server.execute_sql(
            update(Payment).where(Payment.id == payment["id"]).values(amount_cents=1)
        )


async def test_database_refuses_to_delete_an_allocation(venue, server, reservation):
    payment = await create_payment(venue, reservation, 100)

    with pytest.raises(DBAPIError, match="DELETE is not allowed"):
        await server.execute_sql(delete(Allocation).where(Allocation.payment_id == payment["id"]))
