import subprocess

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from gatehouse.application import create_app
from gatehouse_dev.databases import create_temporary_database
from tests.support.factories import create_venue, get_json
from tests.support.integrity import find_violations
from tests.support.processes import post_concurrently, run_python
from tests.support.sales import (
    build_family_lines,
    build_product_line,
    build_sale,
    build_tender,
    create_sale,
    create_shop,
    post_sale,
)
from tests.support.server import InProcessServer
from tests.support.tills import close_cash_session, post_cash_movement

IMMUTABLE_TABLES = ["journal_entries", "payments", "cash_sessions"]


@pytest.fixture
async def shop(venue):
    """Omits `assert_integrity`, because these tests corrupt rows on purpose."""
    return await create_shop(venue)


async def run_cash_session(shop):
    """Journal: 1 opening, 2 receipt, 3 payment, 4 cash movement, 5 closing."""
    await create_sale(shop, build_family_lines(shop), build_tender("cash", 4250))
    await post_cash_movement(shop, shop.till, "out", 500)
    await close_cash_session(shop, shop.till)


async def alter_rows(venue, statement):
    """Run `statement` on the venue's rows with the triggers off, as the tables' owner can."""

    async def run_without_triggers(transaction):
        execute = transaction.db_session.execute
        await execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
        for table in IMMUTABLE_TABLES:
            await execute(text(f"ALTER TABLE {table} DISABLE TRIGGER USER"))
        await execute(text(f"{statement} AND location_id = :id"), {"id": venue.location["id"]})
        for table in IMMUTABLE_TABLES:
            await execute(text(f"ALTER TABLE {table} ENABLE TRIGGER USER"))

    await venue.server.run_operation(run_without_triggers)


def run_verify_integrity(environment):
    arguments = ["-m", "gatehouse", "verify-integrity"]
    with run_python(environment, *arguments, stdout=subprocess.PIPE, text=True) as process:
        output, _ = process.communicate()
    return process.returncode, output


async def test_ordinary_day_has_no_violation(shop):
    await run_cash_session(shop)

    assert await find_violations(shop) == []


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE journal_entries SET amount_cents = 0",
        "DELETE FROM journal_entries",
        "TRUNCATE journal_entries",
    ],
)
async def test_database_refuses_changes_to_the_journal(shop, server, statement):
    with pytest.raises(DBAPIError, match="is not allowed"):
        await server.execute_sql(text(statement))


@pytest.mark.parametrize(
    ("statement", "expected_text"),
    [
        (
            "UPDATE journal_entries SET amount_cents = 250 WHERE sequence_number = 3",
            "sequence_number=3) does not match its signature",
        ),
        ("DELETE FROM journal_entries WHERE sequence_number = 2", "lacks sequence_number=2"),
        ("DELETE FROM journal_entries WHERE sequence_number = 5", "does not match its signed head"),
        ("UPDATE journal_heads SET perpetual_total_cents = 0 WHERE true", "signed head"),
        ("UPDATE payments SET method = 'cheque' WHERE true", "of kind=payment"),
        ("UPDATE cash_movements SET amount_cents = -5000 WHERE true", "of kind=cash_movement"),
        ("UPDATE cash_sessions SET opening_float_cents = 0 WHERE true", "of kind=opening"),
        ("UPDATE cash_sessions SET counted_cents = 0 WHERE true", "of kind=closing"),
        ("UPDATE slots SET booked_count = 3 WHERE true", "booked_count=3 but participant_count=2"),
        ("UPDATE bills SET paid_cents = 1 WHERE true", "has paid_cents=1"),
        ("UPDATE lines SET paid_cents = 1 WHERE true", "has paid_cents=1"),
    ],
)
async def test_altered_row_is_found(shop, statement, expected_text):
    await run_cash_session(shop)

    await alter_rows(shop, statement)

    assert expected_text in (await find_violations(shop))[0]


async def test_command_fails_only_once_a_journal_row_is_altered(server, settings, environment):
    with create_temporary_database() as database_url:
        own_settings = settings.model_copy(update={"database_url": database_url})
        app = create_app(own_settings, server.app.state.services)
        shop = await create_shop(await create_venue(InProcessServer(app)))
        await run_cash_session(shop)
        own_environment = environment | {"DATABASE_URL": database_url}
        first_exit_code, _ = run_verify_integrity(own_environment)

        await alter_rows(shop, "UPDATE journal_entries SET amount_cents = 1 WHERE kind = 'receipt'")
        second_exit_code, output = run_verify_integrity(own_environment)
        await app.state.engine.dispose()

    assert (first_exit_code, second_exit_code) == (0, 1)
    assert "sequence_number=2) does not match its signature" in output


async def test_journal_lists_a_day_newest_first(shop):
    await run_cash_session(shop)

    page = await get_json(shop.owner, "/journal", locationId=shop.location["id"], date="2027-07-10")

    kinds = [entry["kind"] for entry in page["items"]]
    assert kinds == ["closing", "cash_movement", "payment", "receipt", "opening"]


async def test_refused_sale_takes_no_receipt_number(shop):
    lines = [build_product_line(shop.mug)]
    await post_sale(shop, lines, build_tender("cash", 600), build_tender("cash", 9999))

    sale = await create_sale(shop, lines, build_tender("cash", 1200))

    assert sale["receiptNumber"] == 1


async def test_simultaneous_sales_get_gapless_receipt_numbers(live_venue, api_urls):
    shop = await create_shop(live_venue)

    bodies = [build_sale(shop, [{"giftCardAmountCents": 1000}], build_tender("cash", 1000))] * 12
    responses = await post_concurrently(api_urls, shop.owner, "/sales", bodies)

    numbers = sorted(response.json()["receiptNumber"] for response in responses)
    assert (numbers, await find_violations(shop)) == (list(range(1, 13)), [])
