{% extends "mail/templates/layout.html" %}
{% from "mail/templates/components.html" import render_address, render_button with context %}
{% block heading %}{{ t("payment_links.link_heading") }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ t("payment_links.link_instructions", location=location.name) }}</p>
<p style="margin:0 0 16px;padding:16px;border-radius:12px;background:{{ theme.BRAND_CONTAINER }};color:{{ theme.PRICE_TEXT }};font-size:32px;font-weight:800;text-align:center">{{ amount }}</p>
{{ render_button(pay_url, t("payment_links.pay", amount=amount)) }}
<p style="margin:0 0 16px">{{ t("payment_links.link_validity", time=expiry_time) }}</p>
{{ render_address(location) }}
{% endblock %}
