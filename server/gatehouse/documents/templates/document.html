{% extends "mail/templates/layout.html" %}
{% block heading %}{{ printout.title }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ t("documents.greeting", name=document.buyer.name) }}<br>{{ t("documents.mail_" ~ document.type) }}</p>
<table role="presentation" width="100%" cellpadding="4" cellspacing="0" style="margin:0 0 16px;padding:12px;border-radius:12px;background:{{ theme.BRAND_CONTAINER }}">
<tr style="font-weight:700;color:{{ theme.TEXT_HEADING }}"><td>{{ t("documents.total_gross") }}</td><td align="right">{{ printout.format_money(document.total_cents) }}</td></tr>
{% if document.balance_cents > 0 %}
<tr style="font-weight:700;color:{{ theme.PRICE_TEXT }}"><td>{{ t("documents.balance_due") }}</td><td align="right">{{ printout.format_money(document.balance_cents) }}</td></tr>
<tr><td>{{ t("documents.due_date") }}</td><td align="right">{{ printout.format_date(document.due_date) }}</td></tr>
{% endif %}
{% if document.valid_until %}
<tr><td>{{ t("documents.valid_until") }}</td><td align="right">{{ printout.format_date(document.valid_until) }}</td></tr>
{% endif %}
</table>
<p style="margin:0;font-size:13px;white-space:pre-line;color:{{ theme.TEXT_SECONDARY }}">{{ printout.seller.location_name }}<br>{{ printout.seller.location_address }}</p>
{% endblock %}
