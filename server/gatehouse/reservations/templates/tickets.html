{% extends "mail/templates/layout.html" %}
{% block heading %}{{ t("reservations.tickets_heading") }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ t("reservations.greeting", name=reservation.customer_name) }}<br>{{ t("reservations.tickets_instructions") }}</p>
<div style="margin:0 0 16px;padding:16px;border-radius:12px;background:{{ theme.BRAND_CONTAINER }}">
<div style="font-size:17px;font-weight:700;color:{{ theme.TEXT_HEADING }}">{{ reservation.slot.activity_name }}</div>
<div>{{ localizer.format_date(reservation.slot.business_date) }}, {{ time_range }}</div>
<div>{{ t("reservations.reference", ref=reservation.ref) }}</div>
</div>
<table role="presentation" width="100%" cellpadding="4" cellspacing="0" style="margin:0 0 16px">
{% for line in reservation.lines %}
<tr><td>{{ line.qty }} × {{ line.label }}</td><td align="right">{{ localizer.format_money(line.total_cents) }}</td></tr>
{% endfor %}
<tr style="font-weight:700;color:{{ theme.TEXT_HEADING }}"><td style="border-top:1px solid {{ theme.DIVIDER }}">{{ t("reservations.total") }}</td><td align="right" style="border-top:1px solid {{ theme.DIVIDER }}">{{ localizer.format_money(reservation.total_cents) }}</td></tr>
{% if reservation.balance_cents > 0 %}
<tr style="font-weight:700;color:{{ theme.PRICE_TEXT }}"><td>{{ t("reservations.balance_due") }}</td><td align="right">{{ localizer.format_money(reservation.balance_cents) }}</td></tr>
{% endif %}
</table>
<p style="margin:0;font-size:13px;white-space:pre-line;color:{{ theme.TEXT_SECONDARY }}">{{ location.name }}<br>{{ location.address }}</p>
{% endblock %}
