from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import Base, LocationRecord, OrganizationRecord, create_foreign_key
from gatehouse.core.permissions import Permission


class SignInChallenge(Base):
    """The one outstanding sign-in code of an address.

    The code is never stored: it is a keyed hash of `nonce`, which needs SECRET_KEY to compute.
    """

    __tablename__ = "sign_in_challenges"

    email: Mapped[str] = mapped_column(primary_key=True)
    nonce: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(OrganizationRecord):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    member_id: Mapped[UUID] = create_foreign_key("members", index=True)
    expires_at: Mapped[datetime]
    # Set while the device is bound to a till.
    till_id: Mapped[UUID | None] = create_foreign_key("tills", index=True)
    till_location_id: Mapped[UUID | None] = create_foreign_key("locations")
    # The member who unlocked the till; None while it is locked.
    acting_member_id: Mapped[UUID | None] = create_foreign_key("members")


class PinAttemptCounter(Base):
    """The wrong PINs since the last right one or the last lockout."""

    __tablename__ = "pin_attempt_counters"

    # A member, a till, or the auth session of a device that is bound to no till.
    subject_id: Mapped[UUID] = mapped_column(primary_key=True)
    failed_attempt_count: Mapped[int]
    locked_until: Mapped[datetime | None]


class Approval(LocationRecord):
    """Lends one of the approver's permissions to one request of a member on a device."""

    __tablename__ = "approvals"

    auth_session_id: Mapped[UUID]
    member_id: Mapped[UUID] = create_foreign_key("members")
    approver_id: Mapped[UUID] = create_foreign_key("members")
    permission: Mapped[Permission]
    expires_at: Mapped[datetime]
    is_spent: Mapped[bool]
