{% extends "mail/templates/layout.html" %}
{% from "mail/templates/components.html" import render_address, render_button with context %}
{% block heading %}{{ t("slot_cancellations.%s_heading" % kind) }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ t("reservations.greeting", name=customer_name) }}<br>{{ t("slot_cancellations.%s" % cancellation.reason, **session) }}</p>
{% if cancellation.message %}
<p style="margin:0 0 16px;padding-left:12px;border-left:3px solid {{ theme.BRAND }};white-space:pre-line">{{ cancellation.message }}</p>
{% endif %}
{% for section in sections %}
{% set detail = section.view.detail %}
{% if section.is_moved %}
<div style="margin:0 0 16px;padding:16px;border-radius:12px;background:{{ theme.BRAND_CONTAINER }}">
<div>{{ t("slot_cancellations.booking_moved", ref=detail.ref) }}</div>
<div style="font-size:17px;font-weight:700;color:{{ theme.TEXT_HEADING }}">{{ localizer.format_date(detail.slot.business_date) }}, <span style="white-space:nowrap">{{ section.time_range }}</span></div>
</div>
{% if section.has_tickets %}
<p style="margin:0 0 16px">{{ t("slot_cancellations.tickets_attached") }}</p>
{{ render_button(section.view.page_url, t("reservations.view_booking")) }}
{% endif %}
{% else %}
<p style="margin:0 0 16px">{{ t("slot_cancellations.booking_cancelled", ref=detail.ref) }}
{% for name, amount_cents in section.refunds.items() %}
<br><strong style="color:{{ theme.TEXT_HEADING }}">{{ t("slot_cancellations.%s" % name, amount=localizer.format_money(amount_cents)) }}</strong>
{% endfor %}
{% if section.outcome.was_online_hold %}
<br>{{ t("slot_cancellations.late_payment") }}
{% endif %}
</p>
{% endif %}
{% if section.gift_card %}
<div style="margin:0 0 16px;padding:20px;border-radius:12px;background:{{ theme.BRAND_CONTAINER }};text-align:center">
<div style="font-weight:700;color:{{ theme.TEXT_HEADING }}">{{ t("slot_cancellations.gift_card") }}</div>
<div style="font-size:36px;font-weight:800;color:{{ theme.PRICE_TEXT }}">{{ localizer.format_money(section.gift_card.initial_cents) }}</div>
<div style="font-size:17px;font-weight:700;white-space:nowrap;color:{{ theme.TEXT_HEADING }}">{{ format_code(section.gift_card.code) }}</div>
<div style="font-size:13px">{{ t("online_booking.gift_card_validity", date=localizer.format_date(section.gift_card.expires_on)) }}</div>
</div>
<p style="margin:0 0 16px">{{ t("online_booking.gift_card_usage") }}</p>
{% endif %}
{% endfor %}
{{ render_address(location) }}
{% endblock %}
