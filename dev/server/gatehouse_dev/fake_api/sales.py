"""One open till and its sales, served from memory. Discounts, VAT and tickets are left out."""

from decimal import Decimal
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gatehouse.billing.models import LineKind, PaymentTargetType
from gatehouse.billing.schemas import LineResponse
from gatehouse.checkout.schemas import PaymentCreate
from gatehouse.core.clock import get_current_time, to_business_date
from gatehouse.core.database import generate_id
from gatehouse.core.pagination import Page
from gatehouse.sales.models import SaleStatus
from gatehouse.sales.schemas import (
    SaleCreate,
    SaleDetail,
    SaleLineInput,
    SalePreview,
    SalePreviewLine,
    SalePreviewRequest,
    SaleQuery,
)
from gatehouse.tills.schemas import TillResponse, TillStaff
from gatehouse_dev.fake_api.payments import create_payment, settle_sale
from gatehouse_dev.fake_api.store import TIMEZONE, FakeStore, Store

router = APIRouter()


def find_item(store: Store, line: SaleLineInput) -> tuple[LineKind, str, int, Decimal]:
    """Return the kind, label, unit price and VAT rate of what `line` sells."""
    if line.product_id:
        product = store.products[line.product_id]
        return LineKind.GOODS, product.name, product.price_cents, product.vat_rate
    for item in store.activity.ticket_types:
        if item.id == line.ticket_type_id:
            return LineKind.SERVICE, item.label, item.price_cents, item.vat_rate
    return LineKind.GIFT_CARD, "Gift card", line.gift_card_amount_cents or 0, Decimal(0)


def build_line(store: Store, line: SaleLineInput) -> LineResponse:
    kind, label, unit_cents, vat_rate = find_item(store, line)
    return LineResponse.from_record(
        line,
        id=generate_id(),
        kind=kind,
        label=label,
        unit_cents=unit_cents,
        vat_rate=vat_rate,
        total_cents=unit_cents * line.qty,
        discount_cents=0,
        discount_reason=None,
        promo_code=None,
        promo_cents=0,
        paid_cents=0,
        refunded_qty=0,
        refunded_cents=0,
    )


@router.get("/tills")
async def list_tills(store: FakeStore) -> Page[TillResponse]:
    return Page(items=[store.till])


@router.get("/tills/{till_id}/staff")
async def get_till_staff(store: FakeStore) -> TillStaff:
    """No member has a PIN, so the till never locks."""
    location = store.location
    return TillStaff(
        till_name=store.till.name, location_id=location.id, location_name=location.name, items=[]
    )


@router.post("/sales/preview")
async def preview_sale(body: SalePreviewRequest, store: FakeStore) -> SalePreview:
    lines = [
        SalePreviewLine.from_record(build_line(store, line), slot_id=line.slot_id, starts_at=None)
        for line in body.lines
    ]
    total_cents = sum(line.total_cents for line in lines)
    return SalePreview(
        lines=lines,
        subtotal_cents=total_cents,
        discount_cents=0,
        promo_code=None,
        promo_cents=0,
        total_cents=total_cents,
        vat=[],
    )


@router.post("/sales", status_code=201)
async def create_sale(body: SaleCreate, store: FakeStore) -> SaleDetail:
    lines = [build_line(store, line) for line in body.lines]
    total_cents = sum(line.total_cents for line in lines)
    customer = store.customers[body.customer_id] if body.customer_id else None
    now = get_current_time()
    sale = SaleDetail(
        id=generate_id(),
        location_id=store.location.id,
        till_id=store.till.id,
        till_name=store.till.name,
        member_id=store.member.id,
        member_name=store.member.display_name,
        customer_id=body.customer_id,
        customer_name=customer.name if customer else None,
        customer=customer,
        status=SaleStatus.OPEN,
        receipt_id=None,
        receipt_number=None,
        total_cents=total_cents,
        discount_cents=0,
        paid_cents=0,
        balance_cents=total_cents,
        refunded_cents=0,
        lines=lines,
        methods=[],
        payments=[],
        tickets=[],
        gift_cards=[],
        reservations=[],
        negative_stock_products=[],
        expires_at=None,
        business_date=to_business_date(now, TIMEZONE),
        created_at=now,
    )
    store.sales[sale.id] = sale
    for tender in body.payments:
        target = {"target_type": PaymentTargetType.SALE, "target_id": sale.id}
        await create_payment(PaymentCreate.model_validate(tender.model_dump() | target), store)
    settle_sale(store, sale)
    return sale


@router.get("/sales")
async def list_sales(query: Annotated[SaleQuery, Query()], store: FakeStore) -> Page[SaleDetail]:
    sales = reversed(store.sales.values())
    return Page(items=[sale for sale in sales if query.status in (None, sale.status)])


@router.get("/sales/{sale_id}")
async def get_sale(sale_id: UUID, store: FakeStore) -> SaleDetail:
    return store.sales[sale_id]


@router.post("/sales/{sale_id}/cancel")
async def cancel_sale(sale_id: UUID, store: FakeStore) -> SaleDetail:
    store.sales[sale_id].status = SaleStatus.CANCELLED
    return store.sales[sale_id]
