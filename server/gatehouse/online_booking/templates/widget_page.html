{% extends "online_booking/templates/page.html" %}
{% block title %}{{ t("online_booking.purchase_title" if is_private else "online_booking.shop_title") }}{% endblock %}
{% block content %}
<script async src="{{ script_url }}" data-location="{{ location.id }}"{{ attributes | xmlattr }}></script>
<noscript><p class="card">{{ t("online_booking.script_required") }}</p></noscript>
{% endblock %}
