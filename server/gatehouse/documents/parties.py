"""The seller's and buyer's details, which a document keeps as they were when it was sent."""

from typing import NamedTuple

from gatehouse.core.context import Context
from gatehouse.core.localization import Localizer
from gatehouse.core.schemas import Language, ResponseModel
from gatehouse.customers.models import Customer
from gatehouse.documents.models import Document, DocumentType
from gatehouse.documents.schemas import Buyer
from gatehouse.documents.settings import get_settings
from gatehouse.organizations.service import get_location, get_organization


class Seller(ResponseModel):
    name: str
    legal_name: str
    address: str
    siren: str
    vat_number: str
    iban: str
    bic: str
    location_name: str
    location_address: str
    terms: str
    vat_exemption_text: str


class Parties(NamedTuple):
    seller: Seller
    buyer: Buyer
    language: Language


async def build_parties(context: Context, document: Document) -> Parties:
    """Read the current details."""
    organization = await get_organization(context)
    location = await get_location(context, document.location_id)
    customer = await context.get_record(Customer, document.customer_id)
    settings = await get_settings(context)
    localizer = Localizer(customer.language or organization.language)
    if document.type is DocumentType.INVOICE:
        terms = settings.invoice_terms or localizer.translate_text("documents.invoice_terms")
    else:
        terms = settings.quote_terms or localizer.translate_text("documents.quote_terms")
    seller = Seller.from_record(
        organization,
        legal_name=organization.legal_name or organization.name,
        address=organization.address or location.address,
        location_name=location.name,
        location_address=location.address,
        terms=terms,
        vat_exemption_text=settings.vat_exemption_text,
    )
    return Parties(seller, Buyer.from_record(customer), localizer.language)


async def get_parties(context: Context, document: Document) -> Parties:
    """Return the frozen details, or the current ones for a draft."""
    if document.language is None:
        return await build_parties(context, document)
    return Parties(
        Seller.model_validate(document.seller),
        Buyer.model_validate(document.buyer),
        document.language,
    )
