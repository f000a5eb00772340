{% extends "mail/templates/layout.html" %}
{% from "mail/templates/components.html" import render_address, render_button with context %}
{% block heading %}{{ t("reservations.%s_heading" % kind) }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ t("reservations.greeting", name=reservation.customer_name) }}<br>{{ t("reservations.%s_instructions" % kind) }}</p>
<div style="margin:0 0 16px;padding:16px;border-radius:12px;background:{{ theme.BRAND_CONTAINER }}">
<div style="font-size:17px;font-weight:700;color:{{ theme.TEXT_HEADING }}">{{ reservation.slot.activity_name }}</div>
<div{% if not has_tickets %} style="text-decoration:line-through"{% endif %}>{{ localizer.format_date(reservation.slot.business_date) }}, <span style="white-space:nowrap">{{ time_range }}</span></div>
<div>{{ t("reservations.reference", ref=reservation.ref) }}</div>
</div>
<table role="presentation" width="100%" cellpadding="4" cellspacing="0" style="margin:0 0 16px">
{% if has_tickets %}
{% for line in reservation.lines %}
<tr><td>{{ line.qty }} × {{ line.label }}</td><td align="right">{{ localizer.format_money(line.total_cents + line.promo_cents) }}</td></tr>
{% endfor %}
{% for code, lines in reservation.lines | selectattr("promo_cents") | groupby("promo_code") %}
<tr style="color:{{ theme.SUCCESS }}"><td>{{ t("reservations.promo_code", code=code) }}</td><td align="right">{{ localizer.format_money(-(lines | sum("promo_cents"))) }}</td></tr>
{% endfor %}
<tr style="font-weight:700;color:{{ theme.TEXT_HEADING }}"><td style="border-top:1px solid {{ theme.DIVIDER }}">{{ t("reservations.total") }}</td><td align="right" style="border-top:1px solid {{ theme.DIVIDER }}">{{ localizer.format_money(reservation.total_cents) }}</td></tr>
{% if reservation.paid_cents > 0 %}
<tr style="font-weight:700;color:{{ theme.SUCCESS }}"><td>{{ t("reservations.paid") }}</td><td align="right">{{ localizer.format_money(reservation.paid_cents) }}</td></tr>
{% endif %}
{% elif reservation.total_cents > 0 %}
<tr><td>{{ t("reservations.cancellation_fee") }}</td><td align="right">{{ localizer.format_money(reservation.total_cents) }}</td></tr>
{% endif %}
{% if reservation.balance_cents %}
<tr style="font-weight:700;color:{{ theme.PRICE_TEXT }}"><td>{{ t(balance_key) }}</td><td align="right">{{ localizer.format_money(reservation.balance_cents | abs) }}</td></tr>
{% endif %}
</table>
{% if has_tickets %}
{% if kept_deposit_cents %}
<p style="margin:0 0 16px;font-size:13px;color:{{ theme.TEXT_SECONDARY }}">{{ t("reservations.kept_deposit", amount=localizer.format_money(kept_deposit_cents)) }}</p>
{% endif %}
{{ render_button(page_url, t("reservations.view_booking")) }}
{% endif %}
{{ render_address(location) }}
{% endblock %}
