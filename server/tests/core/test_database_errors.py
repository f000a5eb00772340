import pytest
from sqlalchemy import text

from tests.support.factories import build_reservation, create_reservation

CREATE_COLLIDING_TRIGGER = """
CREATE FUNCTION copy_ref() RETURNS trigger LANGUAGE plpgsql
AS $$ BEGIN NEW.ref = '{ref}'; RETURN NEW; END $$;

CREATE TRIGGER copy_ref BEFORE INSERT ON reservations FOR EACH ROW EXECUTE FUNCTION copy_ref();
"""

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


async def test_reference_collision_answers_503_and_can_be_retried(venue, server):
    request = {"json": build_reservation(venue), "headers": {"Idempotency-Key": "key"}}
    reference = (await create_reservation(venue))["ref"]
    await server.execute_sql(text(CREATE_COLLIDING_TRIGGER.format(ref=reference)))
    try:
        collided = await venue.owner.post("/reservations", **request)
    finally:
        await server.execute_sql(text("DROP FUNCTION copy_ref CASCADE"))

    retried = await venue.owner.post("/reservations", **request)

    assert (collided.status_code, retried.status_code) == (503, 201)
