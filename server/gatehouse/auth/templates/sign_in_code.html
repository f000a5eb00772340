{% extends "mail/templates/layout.html" %}
{% block heading %}{{ t("auth.code_heading") }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ t("auth.code_instructions") }}</p>
<p style="margin:0 0 16px;padding:16px;border-radius:12px;background:{{ theme.BRAND_CONTAINER }};color:{{ theme.TEXT_HEADING }};font-size:32px;font-weight:800;letter-spacing:8px;text-align:center">{{ code }}</p>
<p style="margin:0;font-size:13px;color:{{ theme.TEXT_SECONDARY }}">{{ t("auth.code_not_requested") }}</p>
{% endblock %}
