"""Allow erasing receipt labels"""

from alembic import op

revision = "0017"
down_revision = "0016"


# A deletion request may replace the label of a receipt's line with a dash, and nothing else.
RECEIPT_TRIGGERS = """
CREATE FUNCTION is_label_erasure(old_lines jsonb, new_lines jsonb) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
    SELECT coalesce(bool_and(
        coalesce(new_line IN (old_line, old_line || '{"label": "—"}'), false)
    ), true)
    FROM ROWS FROM (jsonb_array_elements(old_lines), jsonb_array_elements(new_lines))
        AS pairs(old_line, new_line)
$$;

DROP TRIGGER append_only ON receipts;

CREATE TRIGGER never_deleted BEFORE DELETE ON receipts
FOR EACH ROW EXECUTE FUNCTION reject_change();

CREATE TRIGGER immutable BEFORE UPDATE ON receipts
FOR EACH ROW WHEN (
    to_jsonb(OLD) - 'lines' <> to_jsonb(NEW) - 'lines' OR NOT is_label_erasure(OLD.lines, NEW.lines)
) EXECUTE FUNCTION reject_change();
"""


def upgrade() -> None:
    op.execute(RECEIPT_TRIGGERS)
