{% extends "mail/templates/layout.html" %}
{% block heading %}{{ t("team.invitation_heading") }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ t("team.greeting", name=member.display_name) }}<br>{{ t("team.invitation_introduction", name=organization.name) }}</p>
<p style="margin:0 0 8px">{{ t("team.invitation_instructions") }}</p>
<p style="margin:0 0 16px;padding:16px;border-radius:12px;background:{{ theme.BRAND_CONTAINER }};color:{{ theme.TEXT_HEADING }};font-size:17px;font-weight:700;text-align:center;word-break:break-all">{{ member.email }}</p>
<p style="margin:0 0 16px">{{ t("team.invitation_no_password") }}</p>
<p style="margin:0;font-size:13px;color:{{ theme.TEXT_SECONDARY }}">{{ t("team.invitation_unexpected") }}</p>
{% endblock %}
