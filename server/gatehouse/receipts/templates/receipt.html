{% extends "mail/templates/layout.html" %}
{% block heading %}{{ t("receipts.mail_heading") }}{% endblock %}
{% block content %}
{% if has_attachment %}
<p style="margin:0 0 16px">{{ t("receipts.mail_attachment") }}</p>
{% endif %}
{% set bold = "font-weight:700;color:" ~ theme.TEXT_HEADING %}
{% for page in pages %}
<table role="presentation" width="100%" cellpadding="2" cellspacing="0" style="margin:0 0 16px;padding:14px;border:1px solid {{ theme.DIVIDER }};border-radius:12px;font-size:14px">
{% for block in page %}
{% if block.kind == "rule" %}
<tr><td colspan="2"><hr style="margin:6px 0;border:0;border-top:1px solid {{ theme.DIVIDER }}"></td></tr>
{% elif block.kind == "row" %}
<tr style="{{ bold if block.is_bold else "" }}"><td style="white-space:pre-wrap">{{ block.label }}</td><td align="right" valign="top" style="white-space:nowrap">{{ block.value }}</td></tr>
{% else %}
<tr><td colspan="2" align="{{ "center" if block.is_centered else "left" }}" style="white-space:pre-wrap;{{ "font-size:17px;" if block.style == "title" else "" }}{{ "color:" ~ theme.TEXT_SECONDARY if block.style == "normal" else bold }}">{{ block.text }}</td></tr>
{% endif %}
{% endfor %}
</table>
{% endfor %}
{% endblock %}
