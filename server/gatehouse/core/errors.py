"""Errors that reach API clients as RFC 9457 problem details."""

from typing import Any, ClassVar

from pydantic.alias_generators import to_camel


class ApiError(Exception):
    """A refusal with a stable `code`. Its keyword arguments are sent to the client as `values`.

    A subclass sets `code` and `template`, which is formatted with the keyword arguments.
    """

    code: ClassVar[str]
    template: ClassVar[str]
    status: ClassVar[int] = 409
    # True for refusals whose writes must persist, such as a failed attempt's counter.
    commits_transaction: ClassVar[bool] = False

    def __init__(self, **values: Any) -> None:
        super().__init__(self.template.format(**values))
        self.values = {to_camel(name): value for name, value in values.items()}


class InvalidFieldError(ApiError):
    """Input that passes the schema but conflicts with other fields or stored data."""

    code = "validation_failed"
    template = "{field}: {message}"
    status = 422


class UnauthenticatedError(ApiError):
    code = "unauthenticated"
    template = "bearer token is missing, expired or revoked"
    status = 401


class PermissionDeniedError(ApiError):
    code = "permission_denied"
    template = "member lacks permission={permission}"
    status = 403


class LocationDeniedError(ApiError):
    code = "location_denied"
    template = "member has no access to location_id={location_id}"
    status = 403


class NotFoundError(ApiError):
    code = "not_found"
    template = "{entity} with id={id} does not exist"
    status = 404


class VersionConflictError(ApiError):
    code = "version_conflict"
    template = "version={version} differs from current_version={current_version}"


def check_version(current_version: int, version: int) -> None:
    if version != current_version:
        raise VersionConflictError(version=version, current_version=current_version)
