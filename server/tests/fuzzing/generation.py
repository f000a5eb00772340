"""Builds plausible requests from the OpenAPI document, and mutates them."""

import json
import re
from base64 import urlsafe_b64decode, urlsafe_b64encode
from copy import deepcopy
from dataclasses import dataclass
from functools import reduce
from operator import getitem
from random import Random

from tests.fuzzing.records import Records
from tests.fuzzing.uploads import add_upload
from tests.fuzzing.values import CONTROL_TEXTS, FAR_DAYS, INTEGERS, VALUE_KINDS
from tests.support.tills import PIN

# Values that neither the schema nor a column of the same name suggests.
TEXTS_BY_NAME = {"pin": PIN, "percent": "10", "promoCode": "SUMMER"}
FALLBACK_TEXTS = ["Camille", "10:00", "123456", "#0073E6", "FR"]
NESTED_OPTIONAL_SHARE = 0.25
END_NAME_PATTERN = re.compile("^(end|to$|clos)|Until$|^due")


@dataclass
class GeneratedRequest:
    # The values of "path", "query" and "body".
    parts: dict
    # By the keys that lead to each value, such as ("body", "lines", 0, "qty").
    schemas: dict

    def get_value(self, keys):
        return reduce(getitem, keys, self.parts)

    def replace_values(self, values_by_keys):
        request = GeneratedRequest(deepcopy(self.parts), self.schemas)
        # Children first, since a replaced parent no longer has them.
        for keys in sorted(values_by_keys, key=len, reverse=True):
            request.get_value(keys[:-1])[keys[-1]] = values_by_keys[keys]
        return request

    def add_field(self, keys, source):
        """Return a copy that also has the value at `keys` of the request `source`."""
        schemas = {
            key: schema for key, schema in source.schemas.items() if key[: len(keys)] == keys
        }
        request = GeneratedRequest(self.parts, self.schemas | schemas)
        return request.replace_values({keys: source.get_value(keys)})


@dataclass
class RequestGenerator:
    document: dict
    records: Records
    tokens: list
    random: Random

    def generate_request(self, operation, optional_share):
        """`optional_share` is the probability that an optional top-level field is given."""
        parts = {}
        for location in ("path", "query"):
            parameters = [
                item for item in operation.get("parameters", []) if item["in"] == location
            ]
            parts[location] = {
                "properties": {item["name"]: item["schema"] for item in parameters},
                "required": [item["name"] for item in parameters if item["required"]],
            }
        contents = operation.get("requestBody", {}).get("content", {})
        if "application/json" in contents:
            parts["body"] = contents["application/json"]["schema"]
        request = GeneratedRequest({}, {})
        for part, schema in parts.items():
            request.parts[part] = self._generate_value(schema, (part,), request, optional_share)
        if "multipart/form-data" in contents:
            add_upload(request)
        return request

    def _resolve_schema(self, schema):
        if "$ref" in schema:
            name = schema["$ref"].rpartition("/")[2]
            return self._resolve_schema(self.document["components"]["schemas"][name])
        if options := schema.get("anyOf") or schema.get("oneOf"):
            non_null_options = [option for option in options if option.get("type") != "null"]
            return self._resolve_schema(self.random.choice(non_null_options))
        return schema

    def _generate_value(self, schema, keys, request, optional_share):
        name = next(key for key in reversed(keys) if isinstance(key, str))
        schema = self._resolve_schema(schema) | {"name": name}
        if keys not in (("path",), ("query",)):
            request.schemas[keys] = schema
        if "properties" in schema:
            values = {
                key: self._generate_value(child, (*keys, key), request, NESTED_OPTIONAL_SHARE)
                for key, child in schema["properties"].items()
                if key in schema.get("required", [])
                or (key != "cursor" and self.random.random() < optional_share)
            }
            return self._match_target(values)
        if schema.get("type") == "array":
            return [
                self._generate_value(schema["items"], (*keys, index), request, optional_share)
                for index in range(schema.get("minItems") or 1)
            ]
        return self._generate_scalar(schema, name)

    def _match_target(self, values):
        for type_key, id_key in (("targetType", "targetId"), ("target_type", "target_id")):
            if type_key in values and id_key in values:
                values[id_key] = self._choose_id(values[type_key])
        return values

    def _choose_id(self, name):
        """Prefers the oldest record, since the oldest of each table belong together."""
        ids = self.records.list_ids(name) or self.records.list_ids("lineId")
        return self.random.choice(ids[: self.random.choice([1, 3, len(ids)])])

    def _generate_scalar(self, schema, name):
        is_end = END_NAME_PATTERN.search(name)
        match schema:
            case {"const": value}:
                return value
            case {"enum": values}:
                return self.random.choice(values)
            case {"type": "boolean"}:
                return self.random.random() < 0.5
            case {"type": "integer" | "number"}:
                value = 500 if name.endswith("Cents") else self.random.choice([1, 1, 30])
                return int(min(max(value, schema.get("minimum", 0)), schema.get("maximum", value)))
            case {"format": "uuid"}:
                return self._choose_id(name)
            case {"format": "date"}:
                return "2027-07-14" if is_end else "2027-07-10"
            case {"format": "date-time"}:
                return "2027-07-10T18:00:00Z" if is_end else "2027-07-10T16:00:00Z"
            case {"format": "uri"}:
                return "https://example.org"
            case {"format": "email"}:
                return "guest@example.org"
        return self._generate_text(schema, name)

    def _generate_text(self, schema, name):
        if name == "token":
            return self.random.choice(self.tokens)
        if name in TEXTS_BY_NAME:
            return TEXTS_BY_NAME[name]
        if "Time" in name:
            return "18:00" if END_NAME_PATTERN.search(name) else "10:00"
        stored_texts = self.records.list_texts("code" if name == "giftCardCode" else name)
        for texts in (stored_texts, FALLBACK_TEXTS[:1], FALLBACK_TEXTS):
            if matches := [text for text in texts if re.search(schema.get("pattern", ""), text)]:
                return self.random.choice(matches)
        return ""

    def generate_mutations(self, request):
        """Yield, for each kind of bad value that applies, replacements for some of the values."""
        for list_values in VALUE_KINDS:
            options = {
                keys: values
                for keys, schema in request.schemas.items()
                if (values := list_values(schema, self.records))
            }
            if options:
                chosen_keys = self.random.sample(
                    list(options), self.random.randint(1, len(options))
                )
                yield {keys: self.random.choice(options[keys]) for keys in chosen_keys}
        if arrays := [keys for keys, schema in request.schemas.items() if "items" in schema]:
            keys = self.random.choice(arrays)
            item_count = self.random.choice([0, 2, request.schemas[keys].get("maxItems", 1000)])
            yield {keys: request.get_value(keys)[:1] * item_count}

    def generate_cursors(self, cursor):
        """Yield well-formed cursors whose sort key is out of range."""
        sort_key = json.loads(urlsafe_b64decode(cursor))
        far_instants = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
        for value in (CONTROL_TEXTS[1], INTEGERS[-1], FAR_DAYS[0], *far_instants):
            replaced_key = [value, *sort_key[1:]] if isinstance(sort_key, list) else value
            yield urlsafe_b64encode(json.dumps(replaced_key).encode()).decode()
