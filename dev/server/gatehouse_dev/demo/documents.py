"""Demo quotes and invoices in every state, written in date order so that their numbers are."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from gatehouse.billing.models import PaymentMethod, PaymentTargetType
from gatehouse.checkout.schemas import PaymentCreate
from gatehouse.checkout.service import take_payment
from gatehouse.core.context import Context
from gatehouse.core.permissions import Role
from gatehouse.customers.models import Customer
from gatehouse.customers.schemas import CustomerCreate
from gatehouse.customers.service import create_customer
from gatehouse.documents import crediting, workflow
from gatehouse.documents.drafting import create_draft
from gatehouse.documents.lines import list_document_lines
from gatehouse.documents.models import Document, DocumentType
from gatehouse.documents.schemas import (
    CreditedLine,
    CreditNoteCreate,
    DocumentConvert,
    DocumentCreate,
    DocumentRefuse,
    DocumentSend,
    FreeLine,
)
from gatehouse.documents.sending import send_document
from gatehouse.reservations.booking import create_staff_reservation
from gatehouse.reservations.schemas import LineQuantity, ReservationCreate, ReservationDetail
from gatehouse_dev.demo.scenario import Scenario
from gatehouse_dev.demo.venues import CASTLE, PARK

QUOTE, ORDER, INVOICE = DocumentType.QUOTE, DocumentType.PURCHASE_ORDER, DocumentType.INVOICE
# (label, quantity, unit price in cents, VAT rate)
SEMINAR = [
    ("Private hire of the park, half day", 1, 95000, "10"),
    ("Team challenge with a guide", 24, 1450, "20"),
    ("Picnic basket", 24, 1270, "10"),
]
OUTING = [("Canoe descent, club rate", 18, 1900, "10"), ("Shuttle back", 1, 6000, "10")]
RECEPTION = [("Orangery hire, evening", 1, 120000, "20"), ("Candlelit tour", 40, 900, "10")]
PICNICS = [("Picnic", 14, 650, "5.5")]


@dataclass
class DocumentFactory:
    """Acts as the manager, on the day `day_offset` from today."""

    scenario: Scenario
    day_offset: int

    @property
    def context(self) -> Context:
        instant = self.scenario.get_instant(self.day_offset, "11:20")
        return self.scenario.create_context(Role.MANAGER, instant)

    async def add_draft(
        self,
        document_type: DocumentType,
        customer: Customer,
        lines: list[tuple[str, int, int, str]],
        location_name: str = PARK,
        **values: Any,
    ) -> Document:
        request = DocumentCreate(
            type=document_type,
            location_id=self.scenario.locations[location_name].id,
            customer_id=customer.id,
            lines=[
                FreeLine(label=label, qty=qty, unit_cents=unit_cents, vat_rate=Decimal(vat_rate))
                for label, qty, unit_cents, vat_rate in lines
            ],
            **values,
        )
        return await create_draft(self.context, request)

    async def send_draft(self, draft: Document) -> Document:
        await send_document(self.context, draft.id, DocumentSend(version=draft.version))
        return draft

    async def convert_and_send(self, parent: Document, document_type: DocumentType) -> Document:
        request = DocumentConvert(version=parent.version, type=document_type)
        return await self.send_draft(
            await workflow.convert_document(self.context, parent.id, request)
        )

    async def record_transfer(self, invoice: Document, amount_cents: int) -> None:
        request = PaymentCreate(
            target_type=PaymentTargetType.INVOICE,
            target_id=invoice.id,
            method=PaymentMethod.TRANSFER,
            amount_cents=amount_cents,
            external_ref=f"VIR {invoice.number}",
        )
        await take_payment(self.context, request)

    async def credit_last_line(self, invoice: Document, amount_cents: int, note: str) -> None:
        line = (await list_document_lines(self.context, invoice.id))[-1]
        lines = [CreditedLine(id=line.id, amount_cents=amount_cents)]
        request = CreditNoteCreate(version=invoice.version, lines=lines, note=note)
        await crediting.credit_invoice(self.context, invoice.id, request)

    async def create_school_reservation(self, customer_id: UUID) -> ReservationDetail:
        adult, _, school_rate = self.scenario.ticket_types["Treetop course"]
        slot = next(
            slot
            for slot in reversed(self.scenario.slots["Treetop course"])
            if slot.capacity - slot.booked_count >= 14
        )
        lines = [
            LineQuantity(ticket_type_id=adult.id, qty=2),
            LineQuantity(ticket_type_id=school_rate.id, qty=12),
        ]
        request = ReservationCreate(
            slot_id=slot.id, customer_id=customer_id, lines=lines, awaits_quote=True
        )
        return await create_staff_reservation(self.context, request)


async def add_company(factory: DocumentFactory) -> Customer:
    request = CustomerCreate(
        name="Agathe Delmas",
        company="Ateliers Montignac",
        email="agathe.delmas@example.org",
        billing_address="18 avenue de la Gare\n24290 Montignac",
        siren="987654324",
        vat_number="FR14987654324",
    )
    return await create_customer(factory.context, request)


async def seed_documents(scenario: Scenario) -> None:
    school, studio, college, club = scenario.groups
    factory = DocumentFactory(scenario, -44)
    company = await add_company(factory)
    await factory.send_draft(await factory.add_draft(INVOICE, club, OUTING))

    factory = DocumentFactory(scenario, -21)
    refused = await factory.send_draft(await factory.add_draft(QUOTE, studio, SEMINAR[:2]))
    reception = await factory.send_draft(
        await factory.add_draft(INVOICE, studio, RECEPTION, CASTLE)
    )
    quote = await factory.add_draft(
        QUOTE,
        company,
        SEMINAR,
        prices_include_vat=False,
        service_date=scenario.get_date(-6),
        customer_reference="CDE-4471",
        note="Welcome at the lodge from 9:00. Closed shoes are required.",
    )
    await factory.send_draft(quote)

    factory = DocumentFactory(scenario, -12)
    await workflow.refuse_document(
        factory.context, refused.id, DocumentRefuse(version=refused.version)
    )
    order = await factory.convert_and_send(quote, ORDER)
    outing = await factory.send_draft(await factory.add_draft(INVOICE, college, OUTING))
    await factory.record_transfer(reception, reception.total_cents)

    factory = DocumentFactory(scenario, -5)
    seminar = await factory.convert_and_send(order, INVOICE)
    await factory.record_transfer(outing, outing.total_cents)

    factory = DocumentFactory(scenario, -2)
    await factory.credit_last_line(seminar, 2794, "Two picnic baskets were not delivered.")
    await factory.record_transfer(seminar, 60000)
    reservation = await factory.create_school_reservation(school.id)
    await factory.send_draft(
        await factory.add_draft(QUOTE, school, PICNICS, reservation_ids=[reservation.id])
    )

    factory = DocumentFactory(scenario, -1)
    accepted = await factory.send_draft(await factory.add_draft(QUOTE, club, OUTING))
    await workflow.accept_document(factory.context, accepted.id, accepted.version)
    await factory.add_draft(INVOICE, studio, SEMINAR[1:])
