"""Add report totals"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


TRIGGERS = """
CREATE FUNCTION mark_allocation_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- A backdated payment also changes the basket counts of its target's later days.
    INSERT INTO stale_report_days
    SELECT NEW.location_id, NEW.business_date
    UNION ALL
    SELECT later.location_id, later.business_date
    FROM payments AS payment
    JOIN payments AS sibling ON sibling.target_id = payment.target_id AND sibling.id <> payment.id
    JOIN allocations AS later ON later.payment_id = sibling.id
    WHERE payment.id = NEW.payment_id AND later.business_date > NEW.business_date;
    RETURN NULL;
END $$;

-- Deferred, because an allocation may be inserted before its payment.
CREATE CONSTRAINT TRIGGER mark_report_days AFTER INSERT ON allocations
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION mark_allocation_days();

CREATE FUNCTION mark_ticket_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO stale_report_days
    SELECT OLD.location_id, OLD.valid_date WHERE OLD.status = 'used'
    UNION ALL
    SELECT NEW.location_id, NEW.valid_date WHERE NEW.status = 'used';
    RETURN NULL;
END $$;

CREATE TRIGGER mark_report_days_on_insert AFTER INSERT ON tickets
FOR EACH ROW WHEN (NEW.status = 'used') EXECUTE FUNCTION mark_ticket_days();

CREATE TRIGGER mark_report_days AFTER DELETE OR UPDATE OF status, valid_date, used_at ON tickets
FOR EACH ROW EXECUTE FUNCTION mark_ticket_days();

CREATE FUNCTION mark_slot_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO stale_report_days
    SELECT OLD.location_id, OLD.business_date WHERE OLD.business_date IS NOT NULL
    UNION
    SELECT NEW.location_id, NEW.business_date WHERE NEW.business_date IS NOT NULL;
    RETURN NULL;
END $$;

CREATE TRIGGER mark_report_days
AFTER INSERT OR DELETE OR UPDATE OF business_date, status, capacity, booked_count ON slots
FOR EACH ROW EXECUTE FUNCTION mark_slot_days();

CREATE FUNCTION mark_activity_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO stale_report_days
    SELECT DISTINCT location_id, business_date FROM slots WHERE activity_id = NEW.id;
    RETURN NULL;
END $$;

CREATE TRIGGER mark_report_days AFTER UPDATE ON activities
FOR EACH ROW WHEN (OLD.admission <> NEW.admission) EXECUTE FUNCTION mark_activity_days();
"""

BACKFILL = """
INSERT INTO report_totals (location_id, start_date, measure, key, value, span)
WITH revenue AS (
    SELECT allocations.location_id, allocations.business_date, allocations.amount_cents,
        lines.product_id, ticket_types.activity_id, payments.method, payments.target_id,
        coalesce(reservations.source, CASE WHEN sales.id IS NULL THEN 'invoice' ELSE 'pos' END) AS source
    FROM allocations
    JOIN lines ON lines.id = allocations.line_id
    JOIN payments ON payments.id = allocations.payment_id
    LEFT JOIN ticket_types ON ticket_types.id = lines.ticket_type_id
    LEFT JOIN reservations ON reservations.bill_id = allocations.bill_id
    LEFT JOIN sales ON sales.bill_id = allocations.bill_id
    WHERE allocations.category IN ('goods', 'service')
), baskets AS (
    SELECT location_id, business_date,
        lag(business_date) OVER (PARTITION BY target_id ORDER BY business_date) AS previous_date
    FROM revenue WHERE amount_cents > 0 GROUP BY target_id, business_date, location_id
), visitors AS (
    SELECT location_id, valid_date, extract(hour FROM used_at AT TIME ZONE timezone)::integer AS hour,
        count(*) AS visitor_count
    FROM tickets JOIN locations ON locations.id = location_id
    WHERE status = 'used' GROUP BY 1, 2, 3
), totals (location_id, business_date, measure, key, value) AS (
    SELECT location_id, business_date, 'revenue', location_id::text, sum(amount_cents)
    FROM revenue GROUP BY 1, 2
    UNION ALL
    SELECT location_id, business_date, 'activity_revenue', activity_id::text, sum(amount_cents)
    FROM revenue WHERE product_id IS NULL GROUP BY 1, 2, activity_id
    UNION ALL
    SELECT location_id, business_date, 'product_revenue', product_id::text, sum(amount_cents)
    FROM revenue WHERE product_id IS NOT NULL GROUP BY 1, 2, product_id
    UNION ALL
    SELECT location_id, business_date, 'tender_revenue', method, sum(amount_cents)
    FROM revenue GROUP BY 1, 2, method
    UNION ALL
    SELECT location_id, business_date, 'source_revenue', source, sum(amount_cents)
    FROM revenue GROUP BY 1, 2, source
    UNION ALL
    SELECT location_id, business_date, 'baskets', to_char(previous_date, 'YYYY-MM-DD'), count(*)
    FROM baskets GROUP BY 1, 2, previous_date
    UNION ALL
    SELECT location_id, valid_date, 'visitors', '', sum(visitor_count) FROM visitors GROUP BY 1, 2
    UNION ALL
    SELECT location_id, valid_date, 'hourly_visitors', hour::text, visitor_count FROM visitors
    UNION ALL
    SELECT slots.location_id, business_date, 'capacity', key,
        sum(CASE WHEN key = 'offered' AND status = 'open' THEN slots.capacity ELSE booked_count END)
    FROM slots JOIN activities ON activities.id = activity_id, unnest(ARRAY['booked', 'offered']) AS key
    WHERE admission = 'timed' GROUP BY 1, 2, key
)
SELECT location_id, business_date, measure, coalesce(key, ''), value, 'day' FROM totals WHERE value <> 0;

INSERT INTO report_totals (location_id, start_date, measure, key, value, span)
SELECT location_id, date_trunc('month', start_date)::date, measure, key, sum(value), 'month'
FROM report_totals GROUP BY 1, 2, 3, 4;

ANALYZE report_totals;
"""


def upgrade() -> None:
    op.create_table(
        "report_totals",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("span", sa.String(64), nullable=False),
        sa.Column("measure", sa.String(64), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "location_id",
            "span",
            "measure",
            "start_date",
            "key",
            name=op.f("pk_report_totals"),
            postgresql_include=["value"],
        ),
    )
    op.create_table(
        "stale_report_days",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("stale_date", sa.Date(), nullable=False),
    )
    # The triggers come first: creating them locks out writes until the totals are filled.
    op.execute(TRIGGERS)
    op.execute(BACKFILL)
