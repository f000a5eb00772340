"""Partial updates of versioned records."""

from collections.abc import Set
from typing import Any, ClassVar, Protocol

from gatehouse.core.errors import check_version
from gatehouse.core.schemas import RequestModel, Version


class VersionedRecord(Protocol):
    version: Any


class UpdateRequest(RequestModel):
    """An omitted or null field is unchanged, except that null clears the `clearable_fields`."""

    clearable_fields: ClassVar[Set[str]] = frozenset()

    version: Version


def apply_update(
    record: VersionedRecord, request: UpdateRequest, exclude: Set[str] = frozenset()
) -> dict[str, Any]:
    """Write `request` to the locked `record`. Returns the previous values of the changed fields."""
    check_version(record.version, request.version)
    previous_values = {}
    for name in request.model_fields_set - exclude:
        value = getattr(request, name)
        is_set = value is not None or name in request.clearable_fields
        if is_set and value != getattr(record, name):
            previous_values[name] = getattr(record, name)
            setattr(record, name, value)
    record.version += 1
    return previous_values
