{% extends "mail/templates/layout.html" %}
{% block heading %}{{ subject }}{% endblock %}
{% block content %}
<p style="margin:0">{{ t("data_requests.ready_message", day_count=day_count) }}</p>
{% endblock %}
