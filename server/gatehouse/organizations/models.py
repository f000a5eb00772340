from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import OrganizationRecord, Record
from gatehouse.core.permissions import Role
from gatehouse.core.schemas import Language


class Organization(Record):
    __tablename__ = "organizations"

    name: Mapped[str]
    language: Mapped[Language]
    # {role: {permission: allowed}}, for the permissions that differ from the role's defaults.
    role_permission_overrides: Mapped[dict[str, Any]] = mapped_column(default=dict)


class Location(OrganizationRecord):
    __tablename__ = "locations"
    __table_args__ = (Index(None, "organization_id"),)

    name: Mapped[str]
    timezone: Mapped[str]
    address: Mapped[str]
    version: Mapped[int] = mapped_column(default=1)


class Member(OrganizationRecord):
    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("email", "organization_id"),)

    display_name: Mapped[str]
    email: Mapped[str]
    role: Mapped[Role]
    # Ignored for owners, who reach every location.
    location_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # {permission: allowed}; takes precedence over the role.
    permission_overrides: Mapped[dict[str, Any]] = mapped_column(default=dict)
    active: Mapped[bool] = mapped_column(default=True)
    version: Mapped[int] = mapped_column(default=1)
