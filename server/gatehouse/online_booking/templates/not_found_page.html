{% extends "online_booking/templates/page.html" %}
{% from "online_booking/templates/emblem.html" import render_emblem %}
{% block title %}{{ t("online_booking.not_found_heading") }}{% endblock %}
{% block content %}
<div class="card">
{{ render_emblem("unavailable") }}
<h1>{{ t("online_booking.not_found_heading") }}</h1>
<p>{{ t("online_booking.not_found_text") }}</p>
</div>
{% endblock %}
