import pytest
from sqlalchemy import text

CREATE_FAILING_TRIGGER = """
CREATE FUNCTION raise_sqlstate() RETURNS trigger LANGUAGE plpgsql
AS $$ BEGIN RAISE EXCEPTION USING ERRCODE = '{condition}'; END $$;

CREATE CONSTRAINT TRIGGER raise_sqlstate AFTER INSERT ON customers DEFERRABLE INITIALLY {timing}
FOR EACH ROW EXECUTE FUNCTION raise_sqlstate();
"""


@pytest.mark.parametrize(
    ("condition", "timing"),
    [("deadlock_detected", "IMMEDIATE"), ("serialization_failure", "DEFERRED")],
)
async def test_aborted_transaction_answers_503_and_can_be_retried(venue, server, condition, timing):
    request = {"json": {"name": "Noé"}, "headers": {"Idempotency-Key": "key"}}
    await server.execute_sql(
        text(CREATE_FAILING_TRIGGER.format(condition=condition, timing=timing))
    )
    try:
        aborted = await venue.owner.post("/customers", **request)
    finally:
        await server.execute_sql(text("DROP FUNCTION raise_sqlstate CASCADE"))

    retried = await venue.owner.post("/customers", **request)

    assert (aborted.status_code, aborted.json()["code"]) == (503, "database_unavailable")
    assert retried.status_code == 201
