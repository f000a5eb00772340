<!doctype html>
<html lang="{{ localizer.language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:{{ theme.BRAND_CONTAINER }};font:15px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:{{ theme.TEXT_PRIMARY }}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;background:{{ theme.SURFACE }};border-radius:16px;overflow:hidden">
<tr><td style="padding:18px 24px;background:{{ theme.BRAND }};color:{{ theme.ON_BRAND }};font-size:17px;font-weight:800">{{ organization.name }}</td></tr>
<tr><td style="padding:24px">
<h1 style="margin:0 0 12px;font-size:22px;line-height:1.3;color:{{ theme.TEXT_HEADING }}">{% block heading %}{% endblock %}</h1>
{% block content %}{% endblock %}
</td></tr>
</table>
</body>
</html>
