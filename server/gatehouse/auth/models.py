from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import Base, OrganizationRecord, create_foreign_key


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
