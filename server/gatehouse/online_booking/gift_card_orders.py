"""Sells a gift card online, and delivers it once it is paid."""

import asyncio
from contextlib import suppress
from typing import Any
from uuid import UUID

from gatehouse.billing.models import Line, PaymentTargetType
from gatehouse.checkout.targets import SaleTarget
from gatehouse.core.codes import format_code
from gatehouse.core.context import Context
from gatehouse.core.localization import Localizer
from gatehouse.core.services import MailRejectedError
from gatehouse.core.settings import Settings
from gatehouse.core.signed_ids import sign_id
from gatehouse.customers.models import Customer
from gatehouse.gift_cards.models import GiftCard
from gatehouse.jobs.service import schedule_job
from gatehouse.mail.service import Attachment, send_mail
from gatehouse.online_booking.buyers import resolve_buyer
from gatehouse.online_booking.errors import NotSoldOnlineError
from gatehouse.online_booking.gift_card_pdf import PrintedGiftCard, render_gift_card_pdf
from gatehouse.online_booking.models import GiftCardOrder
from gatehouse.online_booking.public_schemas import GiftCardOrderCreate, PublicGiftCardOrder
from gatehouse.online_booking.settings import get_enabled_settings
from gatehouse.organizations.service import get_location, get_organization
from gatehouse.payment_links import links
from gatehouse.payment_links.provider import get_enabled_provider
from gatehouse.sales.building import build_sale
from gatehouse.sales.models import Sale
from gatehouse.sales.pricing import price_basket
from gatehouse.sales.schemas import Basket, SaleLineInput

ORDER_TOKEN_PURPOSE = "gift_card_order"
SEND_GIFT_CARD_JOB = "online_booking.send_gift_card"


def create_order_token(settings: Settings, order_id: UUID) -> str:
    return sign_id(settings, ORDER_TOKEN_PURPOSE, order_id)


async def create_order(
    context: Context, location_id: UUID, request: GiftCardOrderCreate
) -> GiftCardOrder:
    settings = await get_enabled_settings(context, location_id)
    if not settings.sells_gift_cards:
        raise NotSoldOnlineError(entity=GiftCard.__name__, id=location_id)
    await get_enabled_provider(context)
    location = await get_location(context, location_id)
    customer = await resolve_buyer(context, settings, request.buyer)
    basket = Basket(lines=[SaleLineInput(gift_card_amount_cents=request.amount_cents)])
    priced_lines = await price_basket(context, location, basket)
    aggregate = await build_sale(
        context, location, priced_lines, till_id=None, customer_id=customer.id
    )
    link = await links.add_link(
        context,
        location_id=location_id,
        target_type=PaymentTargetType.SALE,
        target_id=aggregate.sale.id,
        amount_cents=request.amount_cents,
        customer_id=customer.id,
        language=request.buyer.language,
    )
    links.postpone_expiry(SaleTarget.from_aggregate(aggregate), link)
    return context.add_record(
        GiftCardOrder(
            location_id=location_id,
            sale_id=aggregate.sale.id,
            customer_id=customer.id,
            language=request.buyer.language,
            **request.model_dump(exclude={"buyer"}),
        )
    )


async def find_order(context: Context, sale_id: UUID) -> GiftCardOrder | None:
    orders = await context.db_session.scalars(
        context.select_records(GiftCardOrder).where(GiftCardOrder.sale_id == sale_id)
    )
    return orders.first()


async def find_gift_card(context: Context, order: GiftCardOrder) -> GiftCard | None:
    gift_cards = await context.db_session.scalars(
        context.select_records(GiftCard)
        .join(Line, Line.id == GiftCard.line_id)
        .join(Sale, Sale.bill_id == Line.bill_id)
        .where(Sale.id == order.sale_id)
    )
    return gift_cards.first()


async def describe_order(context: Context, order: GiftCardOrder) -> PublicGiftCardOrder:
    return PublicGiftCardOrder(
        token=create_order_token(context.settings, order.id),
        amount_cents=order.amount_cents,
        payment=await links.find_visitor_payment(context, order.sale_id),
        gift_card=await find_gift_card(context, order),
    )


async def build_printed_card(
    context: Context, order: GiftCardOrder, gift_card: GiftCard
) -> PrintedGiftCard:
    localizer = Localizer(order.language)
    translate_text = localizer.translate_text
    expiry_date = localizer.format_date(gift_card.expires_on)
    return PrintedGiftCard(
        code=gift_card.code,
        title=translate_text("online_booking.gift_card"),
        issuer_name=(await get_organization(context)).name,
        amount_text=localizer.format_money(gift_card.initial_cents),
        recipient_text=order.recipient_name
        and translate_text("online_booking.gift_card_recipient", name=order.recipient_name),
        message=order.message,
        validity_text=translate_text("online_booking.gift_card_validity", date=expiry_date),
        usage_text=translate_text("online_booking.gift_card_usage"),
    )


async def render_gift_card_file(order: GiftCardOrder, card: PrintedGiftCard) -> Attachment:
    filename = Localizer(order.language).translate_text("online_booking.gift_card_filename")
    content = await asyncio.to_thread(render_gift_card_pdf, card)
    return Attachment(filename, "application/pdf", content)


async def schedule_gift_card_mail(context: Context, sale_id: UUID) -> None:
    if order := await find_order(context, sale_id):
        schedule_job(context, SEND_GIFT_CARD_JOB, {"order_id": order.id})


async def send_gift_card(context: Context, payload: dict[str, Any]) -> None:
    order = await context.get_record(GiftCardOrder, UUID(payload["order_id"]))
    customer = await context.get_record(Customer, order.customer_id)
    gift_card = await find_gift_card(context, order)
    if gift_card is None or customer.email is None:
        return
    localizer = Localizer(order.language)
    card = await build_printed_card(context, order, gift_card)
    location = await get_location(context, order.location_id)
    # The buyer also sees the card after paying, and staff find it on the sale.
    with suppress(MailRejectedError):
        await send_mail(
            context,
            recipient=customer.email,
            subject=localizer.translate_text(
                "online_booking.gift_card_subject", amount=card.amount_text
            ),
            reply_to=location.email,
            localizer=localizer,
            template_name="online_booking/templates/gift_card",
            variables={
                "card": card,
                "code": format_code(card.code),
                "customer_name": customer.name,
                "location": location,
            },
            attachments=[await render_gift_card_file(order, card)],
        )
