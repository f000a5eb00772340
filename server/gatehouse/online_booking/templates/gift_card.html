{% extends "mail/templates/layout.html" %}
{% from "mail/templates/components.html" import render_address with context %}
{% block heading %}{{ t("online_booking.gift_card_heading") }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ t("reservations.greeting", name=customer_name) }}<br>{{ t("online_booking.gift_card_instructions") }}</p>
<div style="margin:0 0 16px;padding:20px;border-radius:12px;background:{{ theme.BRAND_CONTAINER }};text-align:center">
{% if card.recipient_text %}
<div style="font-weight:700;color:{{ theme.TEXT_HEADING }}">{{ card.recipient_text }}</div>
{% endif %}
{% if card.message %}
<div style="font-style:italic">{{ card.message }}</div>
{% endif %}
<div style="font-size:36px;font-weight:800;color:{{ theme.PRICE_TEXT }}">{{ card.amount_text }}</div>
<div style="font-size:17px;font-weight:700;white-space:nowrap;color:{{ theme.TEXT_HEADING }}">{{ code }}</div>
<div style="font-size:13px">{{ card.validity_text }}</div>
</div>
<p style="margin:0 0 16px">{{ card.usage_text }}</p>
{{ render_address(location) }}
{% endblock %}
