{% extends "online_booking/templates/page.html" %}
{% from "online_booking/templates/emblem.html" import render_emblem %}
{% block title %}{{ t("online_booking.%s_heading" % state) }}{% endblock %}
{% block content %}
{% set amount = localizer.format_money(link.amount_cents) %}
<div class="card">
{{ render_emblem(state) }}
<h2>{{ t("online_booking.%s_heading" % state) }}</h2>
{% if state not in ("expired", "unavailable") %}
<p class="amount {{ state }}">{{ amount }}</p>
{% endif %}
<p>{{ t("online_booking.%s_text" % state) }}</p>
{% if state in ("ready", "failed") %}
<a class="button" href="{{ checkout_url }}">{{ t("payment_links.pay", amount=amount) }}</a>
<p class="note">{{ t("payment_links.link_validity", time=localizer.format_time(link.expires_at, location.timezone)) }}</p>
{% endif %}
{% if location.phone or location.email %}
<p class="note">{{ [location.phone, location.email] | select | join(" · ") }}</p>
{% endif %}
</div>
{% endblock %}
