from datetime import datetime

from sqlalchemy import Computed, Index
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import OrganizationRecord
from gatehouse.core.schemas import Language

SEARCH_TEXT_EXPRESSION = (
    "normalize_search_text(name || ' ' || coalesce(company, '') || ' ' || coalesce(email, '')"
    " || ' ' || regexp_replace(coalesce(phone, ''), '[^0-9]', '', 'g'))"
)


class Customer(OrganizationRecord):
    __tablename__ = "customers"
    __table_args__ = (
        Index(None, "organization_id", "sort_name", "id"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    company: Mapped[str | None]
    billing_address: Mapped[str | None]
    siren: Mapped[str | None]
    vat_number: Mapped[str | None]
    # The language of the customer's e-mails; None uses the organization's.
    language: Mapped[Language | None]
    search_text: Mapped[str] = mapped_column(Computed(SEARCH_TEXT_EXPRESSION), deferred=True)
    # Orders the list regardless of case, accents and the database's collation.
    sort_name: Mapped[str] = mapped_column(Computed("normalize_search_text(name)"), deferred=True)
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
