{% extends "online_booking/templates/page.html" %}
{% block title %}{{ t("online_booking.not_found_heading") }}{% endblock %}
{% block content %}
<div class="card">
<h1>{{ t("online_booking.not_found_heading") }}</h1>
<p>{{ t("online_booking.not_found_text") }}</p>
</div>
{% endblock %}
