"""Bad and extreme values for a JSON schema, by kind."""

from uuid import UUID

INTEGERS = [0, -1, 2**31, 2**63 - 1, 2**63, -(2**63) - 1, 10**30]
NUMERIC_TEXTS = ["NaN", "Infinity", "1e999999", "1e-999999", "-0", "100", "99.999", "9" * 400]
FAR_DAYS = ["0001-01-01", "1999-12-31", "2000-01-01", "2099-12-31", "9999-12-31", "2027-02-30"]
FAR_TIMES = ["T00:00:00+23:59", "T23:59:59.999999-23:59", "T00:00:00Z", "T23:59:59Z"]
CLOCK_TIMES = ["00:00", "23:59", "24:00", "23:59:59.999999", "10:00Z", "10:00+02:00"]
CONTROL_TEXTS = ["\x00", "a\x00b", "a\r\nb: c", "\ud800", "\x1b\x85\u2028", "\uffff"]
ODD_TEXTS = ["", " ", "<b>&{0}%s", "\\", "%_'\"", "../..", "=?utf-8?q?=0A?=", "😀İß\u202eé", "١٢٣٤"]
ODD_URLS = ["https://[::1]:0/?a=%00#b", "https://é:😀@château.example/\x00", "javascript:0"]
ODD_EMAILS = ["é@château.fr", "a'{b}=?c?=@example.org", "a" * 64 + "@example.org", "A <a@b.fr>"]


def list_wrong_types(schema, records):
    return [None, True, 1.5, 7, "text", [], [None], [[]], {}, {"a": 1}, float("nan"), float("inf")]


def list_huge_numbers(schema, records):
    if schema.get("type") in ("integer", "number"):
        return INTEGERS
    return NUMERIC_TEXTS if is_free_text(schema) else []


def list_boundaries(schema, records):
    """The extremes that the schema accepts, which reach the use case."""
    if "maxLength" in schema:
        return [(text * schema["maxLength"])[: schema["maxLength"]] for text in ("W", "é ", "a\n")]
    return [int(schema[bound]) for bound in ("minimum", "maximum") if bound in schema]


def list_control_characters(schema, records):
    return CONTROL_TEXTS if schema.get("type") == "string" else []


def list_odd_texts(schema, records):
    if schema.get("format") == "email":
        return ODD_EMAILS
    if schema.get("format") == "uri":
        return ODD_URLS
    return ODD_TEXTS + CLOCK_TIMES[:2] if is_free_text(schema) else []


def list_far_dates(schema, records):
    if schema.get("format") == "date-time":
        return [day + time for day in FAR_DAYS for time in FAR_TIMES]
    if schema.get("format") == "date":
        return FAR_DAYS
    return CLOCK_TIMES if "Time" in schema["name"] else []


def list_foreign_ids(schema, records):
    """Ids of another organization, of another table, and of nothing."""
    if schema.get("format") != "uuid":
        return []
    foreign_ids = records.foreign_records.list_ids(schema["name"])[:2]
    return [*foreign_ids, *records.list_ids("customerId")[:1], str(UUID(int=0))]


def list_other_records(schema, records):
    """Records in another state, or of another activity or location."""
    if schema.get("format") == "uuid":
        return records.list_ids(schema["name"])
    return schema.get("enum", [True, False] if schema.get("type") == "boolean" else [])


def is_free_text(schema):
    return schema.get("type") == "string" and schema.keys().isdisjoint({"format", "enum", "const"})


VALUE_KINDS = [
    list_wrong_types,
    list_huge_numbers,
    list_boundaries,
    list_control_characters,
    list_odd_texts,
    list_far_dates,
    list_foreign_ids,
    list_other_records,
]
