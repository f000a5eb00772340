from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import OrganizationRecord, Record
from gatehouse.core.permissions import Role
from gatehouse.core.schemas import Language


class Organization(Record):
    __tablename__ = "organizations"

    name: Mapped[str]
    language: Mapped[Language]
    # The seller's details on documents; empty until the owner enters them.
    legal_name: Mapped[str] = mapped_column(default="", server_default="")
    address: Mapped[str] = mapped_column(default="", server_default="")
    siren: Mapped[str] = mapped_column(default="", server_default="")
    vat_number: Mapped[str] = mapped_column(default="", server_default="")
    iban: Mapped[str] = mapped_column(default="", server_default="")
    bic: Mapped[str] = mapped_column(default="", server_default="")
    # `use_alter` breaks the cycle with `files.organization_id`.
    logo_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id", use_alter=True))
    version: Mapped[int] = mapped_column(default=1, server_default="1")
    # {role: {permission: allowed}}, for the permissions that differ from the role's defaults.
    role_permission_overrides: Mapped[dict[str, Any]] = mapped_column(default=dict)


class Location(OrganizationRecord):
    __tablename__ = "locations"
    __table_args__ = (Index(None, "organization_id"),)

    name: Mapped[str]
    timezone: Mapped[str]
    address: Mapped[str]
    # Where customers reach the venue; empty until entered.
    phone: Mapped[str] = mapped_column(default="", server_default="")
    email: Mapped[str] = mapped_column(default="", server_default="")
    archived: Mapped[bool] = mapped_column(default=False, server_default="false")
    version: Mapped[int] = mapped_column(default=1)


class Member(OrganizationRecord):
    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("email", "organization_id"),)

    display_name: Mapped[str]
    email: Mapped[str]
    # None follows the device's language.
    language: Mapped[Language | None]
    role: Mapped[Role]
    # Ignored for owners, who reach every location.
    location_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # {permission: allowed}; takes precedence over the role.
    permission_overrides: Mapped[dict[str, Any]] = mapped_column(default=dict)
    active: Mapped[bool] = mapped_column(default=True)
    pin_hash: Mapped[str | None]
    version: Mapped[int] = mapped_column(default=1)

    @property
    def has_pin(self) -> bool:
        return self.pin_hash is not None

    def works_at(self, location_id: UUID) -> bool:
        return self.active and (self.role is Role.OWNER or location_id in self.location_ids)
